import { applyChanges } from '../ledger/applyChanges';
import { createDeleteChange, createPutChange } from '../ledger/changes';
import type { LedgerRecord } from '../ledger/CollectionDefinition';
import { COLLECTION_NAMES, getDefinition, type CollectionName } from '../ledger/collections';
import { findInvalidField } from '../ledger/fieldRules';
import { raiseOrderNumber } from '../ledger/keepOrderNumber';
import { listRecords } from '../ledger/records';
import type { Ledger, LedgerChange } from '../ledger/types';
import { forEachInSteps, type SlicedTask } from '../SlicedTask';
import { createFaultFinder } from './createFaultFinder';

function* planRemovals(ledger: Ledger): SlicedTask<LedgerChange[]> {
  const recordsById = new Map<string, LedgerRecord>();
  const hasRecord = (name: CollectionName, id: string): boolean => recordsById.has(`${name}/${id}`);
  for (const name of COLLECTION_NAMES) {
    yield* forEachInSteps(listRecords<LedgerRecord>(ledger[name]), (record) => {
      recordsById.set(`${name}/${record.id}`, record);
    });
  }

  const removals: LedgerChange[] = [];
  for (const name of COLLECTION_NAMES) {
    const findFault = createFaultFinder(name, ledger, hasRecord);
    yield* forEachInSteps(listRecords<LedgerRecord>(ledger[name]), (record) => {
      // A record that moved to another group is in both when the deletion was on a lost page.
      const isValid =
        recordsById.get(`${name}/${record.id}`) === record &&
        findInvalidField(getDefinition(name).fields, record) === undefined &&
        findFault(record) === undefined;
      if (isValid) return;
      removals.push(createDeleteChange(name, createPutChange(name, record).groupKey, record.id));
    });
  }
  return removals;
}

/** Turns a ledger that was read with pages missing into one whose backup restores. */
export function* removeInvalidRecords(ledger: Ledger): SlicedTask<Ledger> {
  const removals = yield* planRemovals(ledger);
  // A removal can leave other records without their parent.
  if (removals.length > 0) return yield* removeInvalidRecords(applyChanges(ledger, removals));
  return yield* raiseOrderNumber(ledger);
}
