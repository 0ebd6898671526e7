import { formatDate, getDay, type Day } from '../domain/calendar';
import type { Statement } from '../domain/debts/reports/statement';
import { getEntryKind, type DebtEntry } from '../domain/debts/types';
import { formatMoney } from '../domain/money';
import { translate } from '../locales/i18n';
import { formatBalance, formatSignedAmount } from './debtFormat';

const KIND_LABELS = translate('debts.kinds', { returnObjects: true });

function formatEntryTitle(entry: DebtEntry): string {
  const note = entry.note === '' ? '' : ` (${entry.note.replace(/\s+/g, ' ')})`;
  return `${formatDate(getDay(entry.occurredAt))} ${KIND_LABELS[getEntryKind(entry)]}${note}`;
}

interface StatementHeading {
  readonly shopName: string;
  readonly customerName: string;
  readonly today: Day;
}

/** Takes the customer's name and not the record, so the private note cannot reach the text. */
export function formatStatement(statement: Statement, heading: StatementHeading): string {
  const entryLines = statement.lines.map(
    ({ entry }) => `${formatEntryTitle(entry)}: ${formatSignedAmount(entry)}`,
  );
  return [
    heading.shopName,
    translate('collection.statement.textTitle', {
      name: heading.customerName,
      date: formatDate(heading.today),
    }),
    `${translate('collection.statement.opening')}: ${formatMoney(statement.openingBalance)}`,
    ...entryLines,
    `${translate('collection.statement.closing')}: ${formatMoney(statement.closingBalance)}`,
    statement.closingBalance > 0 ? '' : formatBalance(statement.closingBalance),
  ]
    .filter((line) => line !== '')
    .join('\n');
}
