import { groupChanges } from './groupChanges';
import { getEntries } from './ledger';
import type { RecordUpdates } from './sortedRecords';
import type { Ledger, LedgerChange } from './types';

function invertUpdates<Item extends { readonly id: string }>(
  previousRecords: readonly Item[],
  updates: RecordUpdates<Item>,
  createPut: (record: Item) => LedgerChange,
  createDelete: (id: string) => LedgerChange,
): LedgerChange[] {
  const replacedRecords = previousRecords.filter((record) => updates.has(record.id));
  const replacedIds = new Set(replacedRecords.map((record) => record.id));
  const addedIds = [...updates.keys()].filter((id) => !replacedIds.has(id));
  return [...replacedRecords.map(createPut), ...addedIds.map(createDelete)];
}

/**
 * Returns the changes that undo `changes`, which were applied to `previousLedger`.
 * `nextOrderNumber` keeps its new value, so an order code is never reused.
 */
export function invertChanges(
  previousLedger: Ledger,
  changes: readonly LedgerChange[],
): LedgerChange[] {
  const updates = groupChanges(changes);
  const inverseChanges = [
    ...invertUpdates(
      [...previousLedger.customers.values()],
      updates.customers,
      (customer) => ({ type: 'putCustomer', customer }),
      (id) => ({ type: 'deleteCustomer', id }),
    ),
    ...[...updates.entriesByCustomerId].flatMap(([customerId, entryUpdates]) =>
      invertUpdates(
        getEntries(previousLedger, customerId),
        entryUpdates,
        (entry) => ({ type: 'putEntry', entry }),
        (id) => ({ type: 'deleteEntry', id, customerId }),
      ),
    ),
    ...invertUpdates(
      previousLedger.orders,
      updates.orders,
      (order) => ({ type: 'putOrder', order }),
      (id) => ({ type: 'deleteOrder', id }),
    ),
    ...invertUpdates(
      previousLedger.taxEstimates,
      updates.taxEstimates,
      (taxEstimate) => ({ type: 'putTaxEstimate', taxEstimate }),
      (id) => ({ type: 'deleteTaxEstimate', id }),
    ),
  ];
  if (updates.settings !== null) {
    const { nextOrderNumber } = updates.settings;
    inverseChanges.push({
      type: 'putSettings',
      settings: { ...previousLedger.settings, nextOrderNumber },
    });
  }
  return inverseChanges;
}
