import type { Instant } from '../calendar';
import { deleteRecord, putRecord } from '../ledger/changes';
import type { RecordOf } from '../ledger/collections';
import type { Ledger, LedgerChange } from '../ledger/types';
import { updatePromise } from './duePromise';
import { compareEntries } from './entryOrder';
import { getEntries } from './lookup';
import type { Customer, DebtEntry } from './types';
import { fitWriteOffs } from './writeOffs';

/** Stores `customer` as changed at `now`. */
export function putUpdatedCustomer(customer: Customer, now: Instant): LedgerChange {
  return putRecord('customers', { ...customer, updatedAt: now });
}

/** Returns the changes that turn one account's `previousEntries` into `entries`. */
export function listEntryChanges<Name extends 'debtEntries' | 'supplierEntries'>(
  collection: Name,
  previousEntries: readonly RecordOf<Name>[],
  entries: readonly RecordOf<Name>[],
): LedgerChange[] {
  const storedEntries = new Set(previousEntries);
  const keptIds = new Set(entries.map(({ id }) => id));
  return [
    ...previousEntries
      .filter(({ id }) => !keptIds.has(id))
      .map((entry) => deleteRecord(collection, entry)),
    ...entries
      .filter((entry) => !storedEntries.has(entry))
      .map((entry) => putRecord(collection, entry)),
  ];
}

/**
 * Stores `customer` with `revisedEntries` as its whole history. Every correction goes through
 * here, so that the write-offs and the promised day stay true in the same commit.
 */
export function reviseAccount(
  ledger: Ledger,
  customer: Customer,
  revisedEntries: readonly DebtEntry[],
  now: Instant,
): LedgerChange[] {
  const previousEntries = getEntries(ledger, customer.id);
  const entries = fitWriteOffs(previousEntries, [...revisedEntries].sort(compareEntries));
  return [
    putUpdatedCustomer(updatePromise(customer, previousEntries, entries), now),
    ...listEntryChanges('debtEntries', previousEntries, entries),
  ];
}
