import { getMonth, getMonthRange, type Day } from '../../calendar';
import { calculateHistory, type HistoryLine } from '../history';
import type { DebtEntry } from '../types';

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
  const settledFlags = history.slice(0, -1).map(({ balanceAfter }) => balanceAfter <= 0);
  return settledFlags.lastIndexOf(true) + 1;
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

export function removeNotes(statement: Statement): Statement {
  const lines = statement.lines.map((line) => ({ ...line, entry: { ...line.entry, note: '' } }));
  return { ...statement, lines };
}

/** The earlier lines move into the opening balance, so the statement still adds up. */
export function keepLatestLines(statement: Statement, lineCount: number): Statement {
  const lastOmittedLine = statement.lines.at(-lineCount - 1);
  return {
    ...statement,
    openingBalance: lastOmittedLine?.balanceAfter ?? statement.openingBalance,
    lines: statement.lines.slice(-lineCount),
  };
}
