import { getDay, type Day } from '../domain/calendar';
import { getSignedAmount } from '../domain/debts/balance';
import { calculateHistory } from '../domain/debts/history';
import { getEntries } from '../domain/debts/lookup';
import { getDebtOverview } from '../domain/debts/overview';
import { getEntryKind, isBackDated } from '../domain/debts/types';
import type { Ledger } from '../domain/ledger/types';
import { sumAmounts } from '../domain/money';
import type { Worksheet } from '../domain/Worksheet';
import { translate } from '../locales/i18n';

/** An overpayment offsets nobody else's debt, so it has a column of its own. */
function splitBalance(balance: number): [owed: number, overpaid: number] {
  return balance < 0 ? [0, -balance] : [balance, 0];
}

/** Returns one worksheet of balances and one of every entry. */
export function createDebtBook(ledger: Ledger, today: Day): Worksheet[] {
  const { summaries, totalOutstanding } = getDebtOverview(ledger);
  const labels = translate('collection.debtBook', { returnObjects: true });
  const kindLabels = translate('debts.kinds', { returnObjects: true });

  const customerRows = summaries.map(({ customer, balance }) => [
    customer.name,
    customer.phone ?? '',
    ...splitBalance(balance),
    customer.dueDay === undefined ? '' : { day: customer.dueDay },
    customer.note,
  ]);
  const entryRows = summaries.flatMap(({ customer }) =>
    calculateHistory(getEntries(ledger, customer.id)).map(({ entry, balanceAfter }) => [
      customer.name,
      customer.phone ?? '',
      isBackDated(entry) ? { day: getDay(entry.occurredAt) } : { instant: entry.occurredAt },
      kindLabels[getEntryKind(entry)],
      getSignedAmount(entry),
      ...splitBalance(balanceAfter),
      entry.note,
    ]),
  );
  const totalOverpaid = sumAmounts(summaries, ({ balance }) => splitBalance(balance)[1]);
  return [
    {
      name: labels.customerSheet,
      columnWidths: [32, 16, 16, 16, 12, 40],
      rows: [
        [ledger.settings.shopName, labels.asOf, { day: today }],
        labels.balanceColumns,
        ...customerRows,
        [labels.totalRow, '', totalOutstanding, totalOverpaid],
      ],
    },
    {
      name: labels.entrySheet,
      columnWidths: [32, 16, 18, 12, 16, 16, 16, 40],
      rows: [labels.historyColumns, ...entryRows],
    },
  ];
}
