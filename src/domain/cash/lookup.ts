import type { Month } from '../calendar';
import { createSortedSelector, findRecord, getGroup } from '../ledger/records';
import type { Ledger } from '../ledger/types';
import { compareText } from '../text';
import { UserFacingError } from '../UserFacingError';
import type { CashEntry } from './types';

const sortEntries = createSortedSelector<CashEntry>(
  (left, right) =>
    compareText(left.day, right.day) ||
    compareText(left.createdAt, right.createdAt) ||
    compareText(left.id, right.id),
);

/** Oldest first. The result keeps its identity until the month changes. */
export function getCashEntries(ledger: Ledger, month: Month): readonly CashEntry[] {
  return sortEntries(getGroup(ledger.cashEntries, month));
}

export function requireCashEntry(ledger: Ledger, entryId: string): CashEntry {
  const entry = findRecord(ledger.cashEntries, entryId);
  if (entry === undefined) throw new UserFacingError('debts.errors.entryMissing');
  return entry;
}
