import { getDayRange, type Day } from '../calendar';
import type { Ledger } from '../ledger/types';
import { compareEntries } from './entryOrder';
import { requireCustomer } from './lookup';
import { listEntriesByRange } from './reports/debtFlow';
import type { Customer, DebtEntry } from './types';

export interface CustomerEntry {
  readonly customer: Customer;
  readonly entry: DebtEntry;
}

/** Returns the day's entries of all customers, newest first. An opening balance is no trade. */
export function listDayEntries(ledger: Ledger, day: Day): CustomerEntry[] {
  const [entries = []] = listEntriesByRange(
    ledger,
    [getDayRange(day)],
    ({ type }) => type !== 'opening',
  );
  return entries
    .sort((left, right) => compareEntries(right, left))
    .map((entry) => ({ customer: requireCustomer(ledger, entry.customerId), entry }));
}
