import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { MissingRecordScreen } from '../../../components/screen/MissingRecordScreen';
import { Screen } from '../../../components/screen/Screen';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { getCustomerBalance } from '../../../domain/debts/balance';
import { findCustomer, getEntries } from '../../../domain/debts/lookup';
import type { Customer } from '../../../domain/debts/types';
import { useLedgerValue } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import { BalanceHeader } from './BalanceHeader';
import { CustomerActions } from './CustomerActions';
import { CustomerHistoryRow } from './CustomerHistoryRow';
import { HistoryList } from './HistoryList';
import { useCustomerMenu } from './useCustomerMenu';

function CustomerDetail({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const entries = useLedgerValue((ledger) => getEntries(ledger, customer.id));
  const balance = useLedgerValue((ledger) => getCustomerBalance(ledger, customer.id));
  const openMenu = useCustomerMenu(customer, entries);
  return (
    <Screen>
      <BackHeader
        title={customer.name}
        actions={<IconButton icon="dots-horizontal" label={t('common.more')} onPress={openMenu} />}
      />
      <HistoryList
        entries={entries}
        header={
          <BalanceHeader
            title={t(balance < 0 ? 'debts.balance.overpaidLabel' : 'debts.balance.owedLabel')}
            balance={balance}
            account={customer}
          >
            <CustomerActions
              customer={customer}
              balance={balance}
              hasEntries={entries.length > 0}
            />
          </BalanceHeader>
        }
        emptyMessage={t('debts.detail.emptyMessage')}
        renderLine={(line) => <CustomerHistoryRow {...line} customer={customer} />}
      />
    </Screen>
  );
}

export function CustomerDetailScreen({ route }: ScreenProps<'CustomerDetail'>): ReactElement {
  const { t } = useTranslation();
  const customer = useLedgerValue((ledger) => findCustomer(ledger, route.params.customerId));
  if (customer === undefined) return <MissingRecordScreen title={t('debts.detail.missingTitle')} />;
  return <CustomerDetail customer={customer} />;
}
