// A write changes one or two of some thousand items. These visit only those.

type Comparator<Item> = (left: Item, right: Item) => number;

/** Past this many changed items, sorting again is faster than moving each. */
const MAX_MOVED_ITEM_COUNT = 20;

function findInsertionIndex<Item>(
  items: readonly Item[],
  item: Item,
  compareItems: Comparator<Item>,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareItems(items[middle] as Item, item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function compareByIndex<Item extends {}>(
  previousItems: readonly Item[],
  items: readonly Item[],
): { removedItems: Item[]; addedItems: Item[] } {
  const removedItems: Item[] = [];
  const addedItems: Item[] = [];
  const length = Math.max(items.length, previousItems.length);
  for (let index = 0; index < length; index++) {
    const previousItem = previousItems[index];
    const item = items[index];
    if (item === previousItem) continue;
    if (previousItem !== undefined) removedItems.push(previousItem);
    if (item !== undefined) addedItems.push(item);
  }
  return { removedItems, addedItems };
}

/**
 * Returns a function that sorts by `compareItems`, a total order. It starts from its previous result,
 * and moves only the items that differ from the previous input at their index.
 */
export function createIncrementalSort<Item extends {}>(
  compareItems: Comparator<Item>,
): (items: readonly Item[]) => readonly Item[] {
  let previousItems: readonly Item[] = [];
  let sortedItems: Item[] = [];
  return (items) => {
    const { removedItems, addedItems } = compareByIndex(previousItems, items);
    previousItems = items;
    if (removedItems.length + addedItems.length > MAX_MOVED_ITEM_COUNT) {
      sortedItems = [...items].sort(compareItems);
      return sortedItems;
    }
    sortedItems = [...sortedItems];
    for (const item of removedItems)
      sortedItems.splice(findInsertionIndex(sortedItems, item, compareItems), 1);
    for (const item of addedItems)
      sortedItems.splice(findInsertionIndex(sortedItems, item, compareItems), 0, item);
    return sortedItems;
  };
}

/**
 * Returns a function that selects the distinct items that match, in no defined order. While `key`
 * stays the same, it tests only the items that differ from the previous input at their index.
 */
export function createIncrementalFilter<Item extends {}>(
  createMatcher: (key: string) => (item: Item) => boolean,
): (items: readonly Item[], key: string) => ReadonlySet<Item> {
  let previous: { items: readonly Item[]; key: string; matches: Set<Item> } | undefined;
  return (items, key) => {
    const base = previous?.key === key ? previous : undefined;
    const { removedItems, addedItems } = compareByIndex(base?.items ?? [], items);
    const matches = new Set(base?.matches);
    removedItems.forEach((item) => matches.delete(item));
    addedItems.filter(createMatcher(key)).forEach((item) => matches.add(item));
    previous = { items, key, matches };
    return matches;
  };
}
