import type { Instant } from '../calendar';
import type { DebtEntry } from '../debts/types';
import { memoizeByReference } from '../memoizeByReference';
import type { Ledger } from './types';

export interface RecordCounts {
  readonly customerCount: number;
  readonly entryCount: number;
  readonly orderCount: number;
  readonly taxEstimateCount: number;
}

export function countRecordsByKind(ledger: Ledger): RecordCounts {
  let entryCount = 0;
  ledger.entriesByCustomerId.forEach((entries) => {
    entryCount += entries.length;
  });
  return {
    customerCount: ledger.customers.size,
    entryCount,
    orderCount: ledger.orders.length,
    taxEstimateCount: ledger.taxEstimates.length,
  };
}

/** Settings are not counted. */
export function countRecords(ledger: Ledger): number {
  return Object.values(countRecordsByKind(ledger)).reduce((sum, count) => sum + count, 0);
}

const getLatestCreation = memoizeByReference((entries: readonly DebtEntry[]): Instant =>
  entries.reduce((latest, entry) => (entry.createdAt > latest ? entry.createdAt : latest), ''),
);

/** Tells whether a record that still exists was created or edited after `instant`. */
export function hasChangedSince(ledger: Ledger, instant: Instant): boolean {
  return (
    ledger.orders.some((order) => order.updatedAt > instant) ||
    ledger.taxEstimates.some((estimate) => estimate.createdAt > instant) ||
    [...ledger.customers.values()].some((customer) => customer.updatedAt > instant) ||
    [...ledger.entriesByCustomerId.values()].some((entries) => getLatestCreation(entries) > instant)
  );
}
