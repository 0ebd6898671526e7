/** Maps a record id to its new value, or to null for a deletion. */
export type RecordUpdates<Item> = Map<string, Item | null>;

type Comparator<Item> = (left: Item, right: Item) => number;

interface Identified {
  readonly id: string;
}

/** Returns the index of the first record that does not sort before `item`. */
function findInsertionIndex<Item>(
  records: readonly Item[],
  item: Item,
  compare: Comparator<Item>,
): number {
  let low = 0;
  let high = records.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(records[middle] as Item, item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function removeRecord<Item extends Identified>(
  records: readonly Item[],
  id: string,
): readonly Item[] {
  const index = records.findIndex((record) => record.id === id);
  return index < 0 ? records : records.slice(0, index).concat(records.slice(index + 1));
}

/** Finds the record that has the sort key of `item`. */
export function findSortedRecord<Item>(
  records: readonly Item[],
  item: Item,
  compare: Comparator<Item>,
): Item | undefined {
  const record = records[findInsertionIndex(records, item, compare)];
  return record !== undefined && compare(record, item) === 0 ? record : undefined;
}

/** Replaces the record that has the sort key of `item`, or else inserts `item`. */
export function putSortedRecord<Item>(
  records: readonly Item[],
  item: Item,
  compare: Comparator<Item>,
): Item[] {
  // On Hermes, `concat` copies several times faster than a spread or `slice`.
  const updatedRecords = records.concat();
  const replacedCount = findSortedRecord(records, item, compare) === undefined ? 0 : 1;
  updatedRecords.splice(findInsertionIndex(records, item, compare), replacedCount, item);
  return updatedRecords;
}

/** Records mostly arrive in order, which Hermes's sort does not exploit. */
function listSortedPuts<Item>(updates: RecordUpdates<Item>, compare: Comparator<Item>): Item[] {
  const items: Item[] = [];
  let isSorted = true;
  updates.forEach((item) => {
    if (item === null) return;
    isSorted &&= items.length === 0 || compare(items[items.length - 1] as Item, item) <= 0;
    items.push(item);
  });
  return isSorted ? items : items.sort(compare);
}

function mergeSorted<Item>(left: Item[], right: Item[], compare: Comparator<Item>): Item[] {
  const merged: Item[] = [];
  let leftIndex = 0;
  for (const rightItem of right) {
    while (leftIndex < left.length && compare(left[leftIndex] as Item, rightItem) < 0) {
      merged.push(left[leftIndex++] as Item);
    }
    merged.push(rightItem);
  }
  return merged.concat(left.slice(leftIndex));
}

/** Applies `updates` in linear time. `compare` must be a total order, and `records` sorted by it. */
export function updateSortedRecords<Item extends Identified>(
  records: readonly Item[],
  updates: RecordUpdates<Item>,
  compare: Comparator<Item>,
): readonly Item[] {
  const [firstUpdate] = updates;
  if (firstUpdate === undefined) return records;
  if (updates.size === 1) {
    // Most actions change one record, which needs neither hashing nor a merge.
    const [id, item] = firstUpdate;
    const otherRecords = removeRecord(records, id);
    return item === null ? otherRecords : putSortedRecord(otherRecords, item, compare);
  }
  const putRecords = listSortedPuts(updates, compare);
  const keptRecords = records.filter((record) => !updates.has(record.id));
  return keptRecords.length === 0 ? putRecords : mergeSorted(keptRecords, putRecords, compare);
}
