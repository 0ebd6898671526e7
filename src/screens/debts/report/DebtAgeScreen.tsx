import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/screen/Screen';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SummaryCard } from '../../../components/SummaryCard';
import { calculateDebtAges } from '../../../domain/debts/reports/debtAge';
import { useLedger } from '../../../hooks/useLedger';
import { useToday } from '../../../hooks/useToday';
import type { ScreenProps } from '../../../navigation/routes';
import { CustomerRowContent } from '../overview/CustomerRowContent';

export function DebtAgeScreen({ route, navigation }: ScreenProps<'DebtAge'>): ReactElement {
  const { band } = route.params;
  const { t } = useTranslation();
  const ledger = useLedger();
  const today = useToday();
  const bandTotal = calculateDebtAges(ledger, today)[band];
  const debtors = [...bandTotal.debtors].sort((left, right) => right.amount - left.amount);
  return (
    <Screen>
      <BackHeader title={t('collection.report.ageTitle')} />
      <ScreenList
        data={debtors}
        keyExtractor={({ summary }) => summary.customer.id}
        ListHeaderComponent={
          <SummaryCard
            title={t('collection.report.bandTotal', {
              band: t(`collection.report.bands.${band}`).toLowerCase(),
            })}
            amount={bandTotal.amount}
            pillText={t('common.customerCount', { customerCount: debtors.length })}
          />
        }
        ListEmptyComponent={<EmptyState title={t('collection.report.bandEmpty')} />}
        renderItem={({ item: { summary, amount } }) => (
          <ListRow
            leading={<Avatar name={summary.customer.name} />}
            onPress={() =>
              navigation.navigate('CustomerDetail', { customerId: summary.customer.id })
            }
          >
            <CustomerRowContent {...summary} balance={amount} today={today} />
          </ListRow>
        )}
      />
    </Screen>
  );
}
