import { getDayRange, isInRange, type Day } from '../calendar';
import type { Ledger } from '../ledger/types';
import { compareEntries } from './entryOrder';
import { getDebtOverview } from './overview';
import type { Customer, DebtEntry } from './types';

export interface CustomerEntry {
  readonly customer: Customer;
  readonly entry: DebtEntry;
}

/** Returns the day's entries of all customers, newest first. An opening balance is no trade. */
export function listDayEntries(ledger: Ledger, day: Day): CustomerEntry[] {
  const range = getDayRange(day);
  return getDebtOverview(ledger)
    .summaries.filter(({ lastEntryAt }) => lastEntryAt !== null && lastEntryAt >= range.start)
    .flatMap(({ customer, entries }) =>
      [...entries.values()]
        .filter((entry) => entry.type !== 'opening' && isInRange(entry.occurredAt, range))
        .map((entry) => ({ customer, entry })),
    )
    .sort((left, right) => compareEntries(right.entry, left.entry));
}
