/**
 * Caches `computeValue` for as long as its argument is alive. Ledger values are immutable and keep
 * their identity until they change, so the cache never needs invalidation.
 */
export function memoizeByReference<Key extends object, Value extends {}>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = computeValue(key);
    cache.set(key, value);
    return value;
  };
}

/** Like `memoizeByReference`, but keeps only the result for the latest `second` of each `first`. */
export function memoizeByReferences<First extends object, Second, Value>(
  computeValue: (first: First, second: Second) => Value,
): (first: First, second: Second) => Value {
  const cache = new WeakMap<First, { second: Second; value: Value }>();
  return (first, second) => {
    const cached = cache.get(first);
    if (cached !== undefined && cached.second === second) return cached.value;
    const value = computeValue(first, second);
    cache.set(first, { second, value });
    return value;
  };
}
