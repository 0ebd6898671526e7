import type { Instant } from '../calendar';
import { sumAmounts } from '../money';
import { UserFacingError } from '../UserFacingError';
import { calculateHistory, type HistoryLine } from './history';
import type { DebtEntry } from './types';

// A write-off forgives debt and is no money, so it must never become the customer's credit. It
// answers for the balance from its own line until the account was next settled: an overpayment
// after that is the customer's own money. Every list of entries here is oldest first.

export function sumWriteOffs(entries: readonly DebtEntry[]): number {
  return sumAmounts(entries, ({ isWriteOff, amount }) => (isWriteOff ? amount : 0));
}

function listLinesFrom(history: readonly HistoryLine[], entryId: string): HistoryLine[] {
  const index = history.findIndex(({ entry }) => entry.id === entryId);
  return index < 0 ? [] : history.slice(index);
}

/** Returns the highest credit on the first of `lines` and on the others up to `end`. */
function getHighestCredit(lines: readonly HistoryLine[], end: Instant | undefined): number {
  return lines
    .filter(({ entry }, index) => index === 0 || end === undefined || entry.occurredAt <= end)
    .reduce((credit, { balanceAfter }) => Math.max(credit, -balanceAfter), 0);
}

/** Credit that was there before the correction is left alone. */
function calculateAddedCredit(
  writeOff: DebtEntry,
  previousHistory: readonly HistoryLine[],
  history: readonly HistoryLine[],
): number {
  const previousLines = listLinesFrom(previousHistory, writeOff.id);
  const lines = listLinesFrom(history, writeOff.id);
  const previousEnd = previousLines.find(({ balanceAfter }) => balanceAfter <= 0)?.entry;
  // The correction may have changed the day of the entry that settled the account.
  const end = history.find(({ entry }) => entry.id === previousEnd?.id)?.entry ?? previousEnd;
  return (
    getHighestCredit(lines, end?.occurredAt) -
    getHighestCredit(previousLines, previousEnd?.occurredAt)
  );
}

/** Shrinks or removes each write-off that the change from `previousEntries` made into credit. */
export function fitWriteOffs(
  previousEntries: readonly DebtEntry[],
  entries: readonly DebtEntry[],
): DebtEntry[] {
  const previousHistory = calculateHistory(previousEntries);
  let history = calculateHistory(entries);
  for (const writeOff of entries.filter(({ isWriteOff }) => isWriteOff)) {
    const addedCredit = calculateAddedCredit(writeOff, previousHistory, history);
    if (addedCredit <= 0) continue;
    const amount = writeOff.amount - addedCredit;
    const remainder = amount > 0 ? [{ ...writeOff, amount }] : [];
    history = calculateHistory(
      history.flatMap(({ entry }) => (entry === writeOff ? remainder : [entry])),
    );
  }
  return history.map(({ entry }) => entry);
}

/** For a change to a write-off itself, which is refused rather than shrunk. */
export function assertWriteOffsFit(
  previousEntries: readonly DebtEntry[],
  entries: readonly DebtEntry[],
): void {
  if (sumWriteOffs(fitWriteOffs(previousEntries, entries)) < sumWriteOffs(entries)) {
    throw new UserFacingError('debts.errors.writeOffAboveBalance');
  }
}
