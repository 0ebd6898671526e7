/** Maps a record id to its new value, or to null for a deletion. */
export type RecordUpdates<Item> = Map<string, Item | null>;

type Comparator<Item> = (left: Item, right: Item) => number;

// Records mostly arrive in order, and Hermes's sort does not exploit that.
function sortUnlessSorted<Item>(items: Item[], compare: Comparator<Item>): Item[] {
  const isSorted = items.every(
    (item, index) => index === 0 || compare(items[index - 1] as Item, item) <= 0,
  );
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
export function updateSortedRecords<Item extends { readonly id: string }>(
  records: readonly Item[],
  updates: RecordUpdates<Item>,
  compare: Comparator<Item>,
): readonly Item[] {
  if (updates.size === 0) return records;
  const putRecords = sortUnlessSorted(
    Array.from(updates.values()).filter((record) => record !== null),
    compare,
  );
  const keptRecords = records.filter((record) => !updates.has(record.id));
  return keptRecords.length === 0 ? putRecords : mergeSorted(keptRecords, putRecords, compare);
}
