import type { LedgerRecord } from './CollectionDefinition';
import { getDefinition, type CollectionName, type RecordOf } from './collections';
import { SOLE_GROUP_KEY } from './records';
import type { LedgerChange } from './types';

/** For code that serves every kind. `record` must be of the collection's kind. */
export function createPutChange(collection: CollectionName, record: LedgerRecord): LedgerChange {
  const groupKey = getDefinition(collection).getGroupKey?.(record) ?? SOLE_GROUP_KEY;
  return { collection, groupKey, id: record.id, record } as LedgerChange;
}

export function createDeleteChange(
  collection: CollectionName,
  groupKey: string,
  id: string,
): LedgerChange {
  return { collection, groupKey, id, record: null };
}

export function putRecord<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
): LedgerChange {
  return createPutChange(collection, record);
}

export function deleteRecord<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
): LedgerChange {
  return createDeleteChange(collection, putRecord(collection, record).groupKey, record.id);
}

/** Returns the first record that `changes` put into the collection. */
export function findPutRecord<Name extends CollectionName>(
  changes: readonly LedgerChange[],
  name: Name,
): RecordOf<Name> | undefined {
  const change = changes.find(({ collection, record }) => collection === name && record !== null);
  return change?.record as RecordOf<Name> | undefined;
}
