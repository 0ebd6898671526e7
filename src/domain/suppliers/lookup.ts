import type { InstantRange } from '../calendar';
import { summarizeEntries } from '../debts/balance';
import { compareEntries } from '../debts/entryOrder';
import type { EntryType } from '../debts/types';
import { MonthIndex } from '../ledger/MonthIndex';
import { createSortedSelector, findRecord, getGroup } from '../ledger/records';
import type { Ledger } from '../ledger/types';
import { UserFacingError } from '../UserFacingError';
import type { Supplier, SupplierEntry } from './types';

const sortEntries = createSortedSelector<SupplierEntry>(compareEntries);

export const supplierEntriesByMonth = new MonthIndex<SupplierEntry>(
  (entry) => entry.occurredAt,
  compareEntries,
);

export function findSupplier(ledger: Ledger, supplierId: string): Supplier | undefined {
  return findRecord(ledger.suppliers, supplierId);
}

export function requireSupplier(ledger: Ledger, supplierId: string): Supplier {
  const supplier = findSupplier(ledger, supplierId);
  if (supplier === undefined) throw new UserFacingError('suppliers.errors.supplierMissing');
  return supplier;
}

export function requireSupplierEntry(ledger: Ledger, entryId: string): SupplierEntry {
  const entry = findRecord(ledger.supplierEntries, entryId);
  if (entry === undefined) throw new UserFacingError('debts.errors.entryMissing');
  return entry;
}

/** Oldest first. */
export function getSupplierEntries(ledger: Ledger, supplierId: string): readonly SupplierEntry[] {
  return sortEntries(getGroup(ledger.supplierEntries, supplierId));
}

export function getSupplierBalance(ledger: Ledger, supplierId: string): number {
  return summarizeEntries(getGroup(ledger.supplierEntries, supplierId)).balance;
}

/** Returns the entries of `type` of all suppliers, oldest first. */
export function listSupplierEntriesInRange(
  ledger: Ledger,
  type: EntryType,
  range: InstantRange,
): SupplierEntry[] {
  return supplierEntriesByMonth
    .listRange(ledger.supplierEntries, range)
    .filter((entry) => entry.type === type);
}
