import { getDayRange, type Day } from '../calendar';
import type { Ledger } from '../ledger/types';
import { entriesByMonth, requireCustomer } from './lookup';
import type { Customer, DebtEntry } from './types';

export interface CustomerEntry {
  readonly customer: Customer;
  readonly entry: DebtEntry;
}

/** Returns the day's entries of all customers, newest first. An opening balance is no trade. */
export function listDayEntries(ledger: Ledger, day: Day): CustomerEntry[] {
  return entriesByMonth
    .listRange(ledger.debtEntries, getDayRange(day))
    .filter(({ type }) => type !== 'opening')
    .reverse()
    .map((entry) => ({ customer: requireCustomer(ledger, entry.customerId), entry }));
}
