export interface Cache<Value> {
  getOrCreate(key: string, createValue: () => Value): Value;
}

/** Evicts the least recently used value beyond `maxSize`. */
export function createCache<Value>(
  maxSize: number,
  onEvict?: (value: Value) => void,
): Cache<Value> {
  const values = new Map<string, Value>();

  function evictOldestValue(): void {
    const [oldestEntry] = values;
    if (!oldestEntry) return;
    const [key, value] = oldestEntry;
    values.delete(key);
    onEvict?.(value);
  }

  return {
    getOrCreate(key, createValue) {
      const value = values.get(key) ?? createValue();
      // A Map iterates in insertion order, so inserting again marks the key as the most recent.
      values.delete(key);
      values.set(key, value);
      if (values.size > maxSize) evictOldestValue();
      return value;
    },
  };
}
