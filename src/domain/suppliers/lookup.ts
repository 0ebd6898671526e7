import { isInRange, type Instant, type InstantRange } from '../calendar';
import { summarizeEntries } from '../debts/balance';
import { compareEntries } from '../debts/entryOrder';
import type { EntryType } from '../debts/types';
import { createSortedSelector, findRecord, getGroup } from '../ledger/records';
import type { Ledger } from '../ledger/types';
import { concatenateLists } from '../lists';
import { UserFacingError } from '../UserFacingError';
import type { Supplier, SupplierEntry } from './types';

const sortEntries = createSortedSelector<SupplierEntry>(compareEntries);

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

/** Searches from the end, because most ranges are recent. `entries` is oldest first. */
function listEntriesSince(entries: readonly SupplierEntry[], start: Instant): SupplierEntry[] {
  let index = entries.length;
  while (index > 0 && (entries[index - 1] as SupplierEntry).occurredAt >= start) index--;
  return entries.slice(index);
}

/** Returns the entries of `type` of all suppliers, oldest first. */
export function listSupplierEntriesInRange(
  ledger: Ledger,
  type: EntryType,
  range: InstantRange,
): SupplierEntry[] {
  const lists = [...ledger.supplierEntries.values()].map((group) =>
    listEntriesSince(sortEntries(group), range.start).filter(
      (entry) => entry.type === type && isInRange(entry.occurredAt, range),
    ),
  );
  return concatenateLists(lists).sort(compareEntries);
}
