import { formatDate, getDay, getTimeOfDay, type Day } from '../domain/calendar';
import { getSignedAmount } from '../domain/debts/balance';
import { calculateHistory } from '../domain/debts/history';
import { getEntries } from '../domain/debts/lookup';
import { getDebtOverview } from '../domain/debts/overview';
import { getEntryKind } from '../domain/debts/types';
import type { Ledger } from '../domain/ledger/types';
import type { Worksheet } from '../domain/Worksheet';
import { translate } from '../locales/i18n';

/** Returns one worksheet of balances and one of every entry. */
export function createDebtBook(ledger: Ledger, today: Day): Worksheet[] {
  const { summaries, totalOutstanding } = getDebtOverview(ledger);
  const labels = translate('collection.debtBook', { returnObjects: true });
  const kindLabels = translate('debts.kinds', { returnObjects: true });

  const customerRows = summaries.map(({ customer, balance }) => [
    customer.name,
    customer.phone ?? '',
    balance,
    formatDate(customer.dueDay ?? ''),
    customer.note,
  ]);
  const entryRows = summaries.flatMap(({ customer }) =>
    calculateHistory(getEntries(ledger, customer.id)).map(({ entry, balanceAfter }) => [
      customer.name,
      `${formatDate(getDay(entry.occurredAt))} ${getTimeOfDay(entry.occurredAt)}`,
      kindLabels[getEntryKind(entry)],
      getSignedAmount(entry),
      balanceAfter,
      entry.note,
    ]),
  );
  return [
    {
      name: labels.customerSheet,
      columnWidths: [32, 16, 16, 12, 40],
      rows: [
        [ledger.settings.shopName, labels.asOf, formatDate(today)],
        labels.customerColumns,
        ...customerRows,
        [labels.total, '', totalOutstanding],
      ],
    },
    {
      name: labels.entrySheet,
      columnWidths: [32, 18, 12, 16, 16, 40],
      rows: [labels.entryColumns, ...entryRows],
    },
  ];
}
