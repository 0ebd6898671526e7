/** Several times faster on Hermes than `flat`. */
export function concatenateLists<Item>(lists: readonly (readonly Item[])[]): Item[] {
  return ([] as Item[]).concat(...lists);
}

export function addToGroup<Item, Key>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) addToGroup(groups, getKey(item), item);
  return groups;
}

/** Like `filter`, but stops after `limit` matches. */
export function filterUpTo<Item>(
  items: readonly Item[],
  limit: number,
  isMatch: (item: Item) => boolean,
): Item[] {
  const matches: Item[] = [];
  for (const item of items) {
    if (matches.length >= limit) break;
    if (isMatch(item)) matches.push(item);
  }
  return matches;
}
