import { translate } from '../../locales/i18n';
import { getDay, getMonth, getMonthRange, type Day } from '../calendar';
import { formatDate } from '../dateFormat';
import { formatMoney } from '../money';
import { formatBalance, formatSignedAmount } from './debtFormat';
import { calculateHistory, type HistoryLine } from './history';
import { getEntryKind, type DebtEntry } from './types';

export const STATEMENT_RANGES = ['sinceSettled', 'thisMonth', 'all'] as const;
export type StatementRange = (typeof STATEMENT_RANGES)[number];

export interface Statement {
  readonly openingBalance: number;
  /** Oldest first. */
  readonly lines: readonly HistoryLine[];
  readonly closingBalance: number;
}

function findStartIndex(history: HistoryLine[], range: StatementRange, today: Day): number {
  if (range === 'all') return 0;
  if (range === 'thisMonth') {
    const { start } = getMonthRange(getMonth(today));
    return history.filter(({ entry }) => entry.occurredAt < start).length;
  }
  // The last line is skipped, so that a customer who has just paid sees what was settled.
  const earlierBalances = history.slice(0, -1).map(({ balanceAfter }) => balanceAfter);
  return earlierBalances.lastIndexOf(0) + 1;
}

export function createStatement(
  entries: readonly DebtEntry[],
  range: StatementRange,
  today: Day,
): Statement {
  const history = calculateHistory(entries);
  const startIndex = findStartIndex(history, range, today);
  return {
    openingBalance: history[startIndex - 1]?.balanceAfter ?? 0,
    lines: history.slice(startIndex),
    closingBalance: history.at(-1)?.balanceAfter ?? 0,
  };
}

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
