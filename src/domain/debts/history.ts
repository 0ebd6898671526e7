import { addAmounts } from '../money';
import { getSignedAmount } from './balance';
import { getEntryKind, type AccountEntry, type DebtEntry, type EntryKind } from './types';

export interface HistoryLine<Entry extends AccountEntry = DebtEntry> {
  readonly entry: Entry;
  readonly balanceAfter: number;
}

const RECENT_AMOUNT_COUNT = 4;

/** Pairs each entry with the running balance, in the order of `entries`: oldest first. */
export function calculateHistory<Entry extends AccountEntry>(
  entries: readonly Entry[],
): HistoryLine<Entry>[] {
  let balanceAfter = 0;
  return entries.map((entry) => {
    balanceAfter = addAmounts(balanceAfter, getSignedAmount(entry));
    return { entry, balanceAfter };
  });
}

/** Returns the latest distinct amounts of `kind`, newest first. */
export function listRecentAmounts(entries: readonly AccountEntry[], kind: EntryKind): number[] {
  const amounts = new Set<number>();
  for (let index = entries.length - 1; index >= 0 && amounts.size < RECENT_AMOUNT_COUNT; index--) {
    const entry = entries[index] as AccountEntry;
    if (getEntryKind(entry) === kind) amounts.add(entry.amount);
  }
  return [...amounts];
}
