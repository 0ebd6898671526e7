import { concatenateLists } from '../lists';
import { memoizeByReference } from '../memoizeByReference';
import type { Collection, RecordGroup } from './types';

/** The key of the only group of a collection that has no `getGroupKey`. */
export const SOLE_GROUP_KEY = '';

const EMPTY_GROUP: RecordGroup<never> = new Map<string, never>();

export function getGroup<Item>(collection: Collection<Item>, groupKey: string): RecordGroup<Item> {
  return collection.get(groupKey) ?? EMPTY_GROUP;
}

/** Visits every group. Call `getGroup` where the group key is known. */
export function findRecord<Item>(collection: Collection<Item>, id: string): Item | undefined {
  for (const group of collection.values()) {
    const record = group.get(id);
    if (record !== undefined) return record;
  }
  return undefined;
}

/** In no defined order. Three times faster on Hermes than spreading `group.values()`. */
export function listGroupRecords<Item>(group: RecordGroup<Item>): Item[] {
  const records: Item[] = [];
  group.forEach((record) => records.push(record));
  return records;
}

/** In no defined order. */
export function listRecords<Item>(collection: Collection<Item>): Item[] {
  return concatenateLists([...collection.values()].map(listGroupRecords));
}

export function countRecords(collection: Collection<unknown>): number {
  let count = 0;
  collection.forEach((group) => (count += group.size));
  return count;
}

/** Returns a memoized selector of a group's records in the order of `compareItems`, a total order. */
export function createSortedSelector<Item>(
  compareItems: (left: Item, right: Item) => number,
): (group: RecordGroup<Item>) => readonly Item[] {
  return memoizeByReference((group: RecordGroup<Item>) => {
    const records = listGroupRecords(group);
    // Records mostly arrive in order, which Hermes's sort does not exploit.
    const isSorted = records.every(
      (record, index) => index === 0 || compareItems(records[index - 1] as Item, record) < 0,
    );
    return isSorted ? records : records.sort(compareItems);
  });
}
