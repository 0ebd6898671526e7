/**
 * Caches `compute` for as long as its argument is alive. Ledger values are immutable and keep
 * their identity until they change, so the cache never needs invalidation.
 */
export function memoizeByReference<Key extends object, Value extends {}>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
