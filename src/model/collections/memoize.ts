/** Returns `compute` with its result per key cached. */
export function memoizeByKey<Value extends object>(
  compute: (key: string) => Value,
): (key: string) => Value {
  const valuesByKey = new Map<string, Value>();
  return (key) => {
    const value = valuesByKey.get(key) ?? compute(key);
    valuesByKey.set(key, value);
    return value;
  };
}
