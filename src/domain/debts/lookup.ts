import { MonthIndex } from '../ledger/MonthIndex';
import { createSortedSelector, findRecord, getGroup, listGroupRecords } from '../ledger/records';
import type { Ledger, RecordGroup } from '../ledger/types';
import { memoizeByReference } from '../memoizeByReference';
import { UserFacingError } from '../UserFacingError';
import { compareEntries } from './entryOrder';
import type { Customer, DebtEntry } from './types';

export const sortEntries = createSortedSelector<DebtEntry>(compareEntries);

export const entriesByMonth = new MonthIndex<DebtEntry>(
  (entry) => entry.occurredAt,
  compareEntries,
);

/** Returns the customer's entries, oldest first. */
export function getEntries(ledger: Ledger, customerId: string): readonly DebtEntry[] {
  return sortEntries(getGroup(ledger.debtEntries, customerId));
}

/** Returns the entries of `entry`'s customer without `entry`, oldest first. */
export function listOtherEntries(ledger: Ledger, entry: DebtEntry): DebtEntry[] {
  return getEntries(ledger, entry.customerId).filter(({ id }) => id !== entry.id);
}

export function findCustomer(ledger: Ledger, customerId: string): Customer | undefined {
  return findRecord(ledger.customers, customerId);
}

export function requireCustomer(ledger: Ledger, customerId: string): Customer {
  const customer = findCustomer(ledger, customerId);
  if (customer === undefined) throw new UserFacingError('debts.errors.customerMissing');
  return customer;
}

export function requireEntry(ledger: Ledger, customerId: string, entryId: string): DebtEntry {
  const entry = getGroup(ledger.debtEntries, customerId).get(entryId);
  if (entry === undefined) throw new UserFacingError('debts.errors.entryMissing');
  return entry;
}

/** Oldest first. A merge or a second paper list can leave a customer with several. */
export function listOpeningEntries(ledger: Ledger, customerId: string): DebtEntry[] {
  return getEntries(ledger, customerId).filter(({ type }) => type === 'opening');
}

export const listLinkedEntries = memoizeByReference(
  (entries: RecordGroup<DebtEntry>): DebtEntry[] =>
    listGroupRecords(entries).filter((entry) => entry.orderId !== undefined),
);

const indexLinkedEntries = memoizeByReference(
  (debtEntries: Ledger['debtEntries']): Map<string | undefined, DebtEntry> =>
    new Map(
      [...debtEntries.values()].flatMap(listLinkedEntries).map((entry) => [entry.orderId, entry]),
    ),
);

/** Returns the debt that records the order's COD amount. */
export function findLinkedEntry(ledger: Ledger, orderId: string): DebtEntry | undefined {
  return indexLinkedEntries(ledger.debtEntries).get(orderId);
}
