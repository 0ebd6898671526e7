import type { LedgerRecord } from './CollectionDefinition';
import { getGroup } from './records';
import { putSettings } from './settings';
import type { Ledger, LedgerChange } from './types';

function invertChange(previousLedger: Ledger, change: LedgerChange): LedgerChange {
  if (change.collection === 'settings') {
    const { nextOrderNumber } = change.record;
    return putSettings({ ...previousLedger.settings, nextOrderNumber });
  }
  const group = getGroup<LedgerRecord>(previousLedger[change.collection], change.groupKey);
  return { ...change, record: group.get(change.id) ?? null } as LedgerChange;
}

/**
 * Returns the changes that undo `changes`, which were applied to `previousLedger`.
 * `nextOrderNumber` keeps its new value, so an order code is never reused.
 */
export function invertChanges(
  previousLedger: Ledger,
  changes: readonly LedgerChange[],
): LedgerChange[] {
  return changes.map((change) => invertChange(previousLedger, change));
}
