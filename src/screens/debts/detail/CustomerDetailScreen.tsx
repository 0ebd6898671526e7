import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { MissingRecordScreen } from '../../../components/screen/MissingRecordScreen';
import { Screen } from '../../../components/screen/Screen';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SummaryCard } from '../../../components/SummaryCard';
import { getDay, type Day } from '../../../domain/calendar';
import { getCustomerBalance } from '../../../domain/debts/balance';
import { calculateHistory } from '../../../domain/debts/history';
import { findCustomer, getEntries } from '../../../domain/debts/lookup';
import type { Customer, DebtEntry } from '../../../domain/debts/types';
import { formatPhone } from '../../../domain/phone';
import { formatDayHeading } from '../../../formatters/dateFormat';
import { formatDueDay } from '../../../formatters/debtFormat';
import { useDialPhone } from '../../../hooks/useDialPhone';
import { useLedgerValue } from '../../../hooks/useLedger';
import { useToday } from '../../../hooks/useToday';
import type { ScreenProps } from '../../../navigation/routes';
import { CustomerActions } from './CustomerActions';
import { HistoryRow } from './HistoryRow';
import { useCustomerMenu } from './useCustomerMenu';

const NO_ENTRIES: readonly DebtEntry[] = [];

function BalanceHeader({
  customer,
  balance,
  today,
}: {
  customer: Customer;
  balance: number;
  today: Day;
}): ReactElement {
  const { t } = useTranslation();
  const dialPhone = useDialPhone();
  const { phone, dueDay, note } = customer;
  const phoneText = phone === null ? t('debts.noPhone') : formatPhone(phone);
  return (
    <Column>
      <SummaryCard
        title={t(balance < 0 ? 'debts.balance.overpaidLabel' : 'debts.balance.owedLabel')}
        amount={balance}
        pillText={phoneText}
        pillAction={
          phone === null
            ? undefined
            : {
                icon: 'phone',
                label: t('common.call', { phone: phoneText }),
                onPress: () => dialPhone(phone),
              }
        }
      />
      <CustomerActions customer={customer} balance={balance} />
      {dueDay ? (
        <Notice
          tone={dueDay <= today ? 'warning' : 'neutral'}
          icon="calendar-clock"
          message={formatDueDay(dueDay, today)}
        />
      ) : null}
      {note === '' ? null : <Notice tone="neutral" icon="note-text-outline" message={note} />}
    </Column>
  );
}

function CustomerDetail({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const entries = useLedgerValue((ledger) => getEntries(ledger, customer.id));
  // The balance and the buttons paint first, and the history follows them.
  const balance = useLedgerValue((ledger) => getCustomerBalance(ledger, customer.id));
  const listedEntries = useDeferredValue(entries, NO_ENTRIES);
  const history = calculateHistory(listedEntries).reverse();
  const openMenu = useCustomerMenu(customer, entries);

  return (
    <Screen>
      <BackHeader
        title={customer.name}
        actions={<IconButton icon="dots-horizontal" label={t('common.more')} onPress={openMenu} />}
      />
      <ScreenList
        data={history}
        keyExtractor={({ entry }) => entry.id}
        ListHeaderComponent={<BalanceHeader customer={customer} balance={balance} today={today} />}
        ListEmptyComponent={
          entries.length === 0 ? (
            <EmptyState
              title={t('debts.detail.emptyTitle')}
              message={t('debts.detail.emptyMessage')}
            />
          ) : null
        }
        renderItem={({ item, index }) => {
          // Days are compared per visible row, so a long history needs no grouping up front.
          const day = getDay(item.entry.occurredAt);
          const newerEntry = history[index - 1]?.entry;
          const isFirstOfDay = newerEntry === undefined || getDay(newerEntry.occurredAt) !== day;
          return (
            <>
              {isFirstOfDay ? (
                <Caption role="heading" weight="semiBold" style={{ marginTop: 16 }}>
                  {formatDayHeading(day, today)}
                </Caption>
              ) : null}
              <HistoryRow {...item} />
            </>
          );
        }}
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
