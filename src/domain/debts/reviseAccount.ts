import type { Instant } from '../calendar';
import { deleteRecord, putRecord } from '../ledger/changes';
import type { Ledger, LedgerChange } from '../ledger/types';
import { reopenPromise, settlePromise } from './duePromise';
import { compareEntries } from './entryOrder';
import { getEntries } from './lookup';
import type { Customer, DebtEntry } from './types';
import { fitWriteOffs } from './writeOffs';

/** Stores `customer` as changed at `now`. */
export function touchCustomer(customer: Customer, now: Instant): LedgerChange {
  return putRecord('customers', { ...customer, updatedAt: now });
}

function listEntryChanges(
  previousEntries: readonly DebtEntry[],
  entries: readonly DebtEntry[],
): LedgerChange[] {
  const storedEntries = new Set(previousEntries);
  const keptIds = new Set(entries.map(({ id }) => id));
  return [
    ...previousEntries
      .filter(({ id }) => !keptIds.has(id))
      .map((entry) => deleteRecord('debtEntries', entry)),
    ...entries
      .filter((entry) => !storedEntries.has(entry))
      .map((entry) => putRecord('debtEntries', entry)),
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
  const updatePromise = customer.dueDay === undefined ? reopenPromise : settlePromise;
  return [
    touchCustomer(updatePromise(customer, previousEntries, entries), now),
    ...listEntryChanges(previousEntries, entries),
  ];
}
