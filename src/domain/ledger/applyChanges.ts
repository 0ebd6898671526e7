import type { TaxEstimate } from '../tax/types';
import { compareText } from '../text';
import { applyDebtUpdates } from './applyDebtUpdates';
import { applyOrderUpdates } from './applyOrderUpdates';
import { groupChanges } from './groupChanges';
import { updateSortedRecords } from './sortedRecords';
import type { Ledger, LedgerChange } from './types';

function compareTaxEstimates(left: TaxEstimate, right: TaxEstimate): number {
  return compareText(right.createdAt, left.createdAt) || compareText(right.id, left.id);
}

/**
 * Returns a new ledger that shares every untouched collection and record with `ledger`.
 * Every list has a total order, so replaying a log gives exactly the ledger that memory had.
 */
export function applyChanges(ledger: Ledger, changes: readonly LedgerChange[]): Ledger {
  const updates = groupChanges(changes);
  return {
    ...applyDebtUpdates(ledger, updates.customers, updates.entriesByCustomerId),
    ...applyOrderUpdates(ledger, updates.orders),
    taxEstimates: updateSortedRecords(
      ledger.taxEstimates,
      updates.taxEstimates,
      compareTaxEstimates,
    ),
    settings: updates.settings ?? ledger.settings,
  };
}
