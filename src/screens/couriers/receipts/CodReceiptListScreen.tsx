import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText, RowAmountText } from '../../../components/AmountText';
import { AppText, Caption } from '../../../components/AppText';
import { IconCircle } from '../../../components/Avatar';
import { EmptyState } from '../../../components/EmptyState';
import { SplitRow } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/screen/Screen';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { ScreenList } from '../../../components/screen/ScreenList';
import { listCodReceipts } from '../../../domain/couriers/codReceipts';
import { formatMoney } from '../../../domain/money';
import { formatRelativeDay } from '../../../formatters/dateFormat';
import { useLedger } from '../../../hooks/useLedger';
import { useToday } from '../../../hooks/useToday';
import type { ScreenProps } from '../../../navigation/routes';

export function CodReceiptListScreen({ navigation }: ScreenProps<'CodReceipts'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const receipts = listCodReceipts(useLedger());
  return (
    <Screen>
      <BackHeader title={t('cod.receipt.listTitle')} />
      <ScreenList
        data={receipts}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyState
            icon="history"
            title={t('cod.receipt.emptyTitle')}
            message={t('cod.receipt.emptyMessage')}
          />
        }
        renderItem={({ item: { id, courier, day, amount, codTotal } }) => (
          <ListRow
            leading={<IconCircle icon="cash-check" tone="success" />}
            onPress={() => navigation.navigate('CodReceipt', { receiptId: id })}
          >
            <SplitRow
              trailing={
                <>
                  <RowAmountText color="success">{formatMoney(amount)}</RowAmountText>
                  <AmountText variant="caption" color="textSecondary">
                    {t('cod.receipt.codTotal', { amount: formatMoney(codTotal) })}
                  </AmountText>
                </>
              }
            >
              <AppText variant="emphasis">{courier}</AppText>
              <Caption>{formatRelativeDay(day, today)}</Caption>
            </SplitRow>
          </ListRow>
        )}
      />
    </Screen>
  );
}
