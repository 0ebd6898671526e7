import {
  getDay,
  getMonth,
  isInRange,
  type Instant,
  type InstantRange,
  type Month,
} from '../calendar';
import { addToGroup, concatenateLists } from '../lists';
import { memoizeByReference } from '../memoizeByReference';
import { completeTask, type SlicedTask } from '../SlicedTask';
import type { LedgerRecord } from './CollectionDefinition';
import { getGroup } from './records';
import type { Collection } from './types';

type MonthLists<Item> = ReadonlyMap<Month, readonly Item[]>;

const NO_RECORDS: readonly never[] = [];

/**
 * Lists a collection's records by the month of an instant, across its groups. It moves from one
 * version of the collection to the next by reading only the groups that differ.
 */
export class MonthIndex<Item extends LedgerRecord> {
  private collection: Collection<Item> = new Map();
  private lists: MonthLists<Item> = new Map();
  private readonly sortList: (records: readonly Item[]) => readonly Item[];

  /** A record whose instant is null is left out. `compare` is a total order, oldest first. */
  constructor(
    private readonly getInstant: (record: Item) => Instant | null,
    compare: (left: Item, right: Item) => number,
  ) {
    this.sortList = memoizeByReference((records: readonly Item[]) => [...records].sort(compare));
  }

  /** Oldest first. The result keeps its identity until a record of the month changes. */
  listMonth(collection: Collection<Item>, month: Month): readonly Item[] {
    return this.sortList(this.getLists(collection).get(month) ?? NO_RECORDS);
  }

  /** Oldest first. */
  listRange(collection: Collection<Item>, range: InstantRange): Item[] {
    const firstMonth = getMonth(getDay(range.start));
    const lastMonth = getMonth(getDay(range.end));
    const isListed = (record: Item): boolean => isInRange(this.getInstant(record) ?? '', range);
    const lists = [...this.getLists(collection).keys()]
      .filter((month) => month >= firstMonth && month <= lastMonth)
      .sort()
      .map((month) => {
        const records = this.listMonth(collection, month);
        return month === firstMonth || month === lastMonth ? records.filter(isListed) : records;
      });
    return concatenateLists(lists);
  }

  /** Indexes and sorts in slices, and passes each month's list to `visitMonth`. */
  *warmUp(
    collection: Collection<Item>,
    visitMonth?: (records: readonly Item[]) => void,
  ): SlicedTask<void> {
    const lists = yield* this.updateLists(collection);
    for (const records of lists.values()) {
      const sortedRecords = this.sortList(records);
      visitMonth?.(sortedRecords);
      yield 0;
    }
  }

  private getLists(collection: Collection<Item>): MonthLists<Item> {
    return collection === this.collection ? this.lists : completeTask(this.updateLists(collection));
  }

  /** Another update can run while this one pauses, so it reads and writes the state only once. */
  private *updateLists(collection: Collection<Item>): SlicedTask<MonthLists<Item>> {
    const previousCollection = this.collection;
    const lists = new Map(this.lists);
    const removals = yield* this.groupDifference(previousCollection, collection);
    const additions = yield* this.groupDifference(collection, previousCollection);
    removals.forEach((records, month) => {
      const removedRecords = new Set(records);
      lists.set(month, lists.get(month)?.filter((record) => !removedRecords.has(record)) ?? []);
    });
    additions.forEach((records, month) => lists.set(month, records.concat(lists.get(month) ?? [])));
    this.collection = collection;
    this.lists = lists;
    return lists;
  }

  /** Groups the records that `collection` holds and `other` does not. */
  private *groupDifference(
    collection: Collection<Item>,
    other: Collection<Item>,
  ): SlicedTask<Map<Month, Item[]>> {
    const lists = new Map<Month, Item[]>();
    for (const groupKey of collection.keys()) {
      const group = getGroup(collection, groupKey);
      const otherGroup = getGroup(other, groupKey);
      if (group === otherGroup) continue;
      group.forEach((record, id) => {
        const instant = otherGroup.get(id) === record ? null : this.getInstant(record);
        if (instant !== null) addToGroup(lists, getMonth(getDay(instant)), record);
      });
      yield 0;
    }
    return lists;
  }
}
