type JsonObject = Readonly<Record<string, unknown>>;

/** The keys whose values differ: those defined in `first`, then those defined only in `second`. */
export function findChangedKeys(first: object, second: object): string[] {
  const keys: string[] = [];
  let sharedCount = 0;
  for (const key in first) {
    const value = (first as JsonObject)[key];
    if (value === undefined) continue;
    const otherValue = (second as JsonObject)[key];
    if (otherValue !== undefined) sharedCount += 1;
    if (value !== otherValue && !isSameValue(value, otherValue)) keys.push(key);
  }
  let definedCount = 0;
  for (const key in second) if ((second as JsonObject)[key] !== undefined) definedCount += 1;
  if (definedCount === sharedCount) return keys;
  for (const key in second) {
    if ((second as JsonObject)[key] !== undefined && (first as JsonObject)[key] === undefined)
      keys.push(key);
  }
  return keys;
}

/**
 * Deep equality of JSON values. Unlike fast-deep-equal, it takes an undefined key for an absent one,
 * so that a record in memory equals its stored copy.
 */
export function isSameValue(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (typeof first !== 'object' || typeof second !== 'object' || !first || !second) return false;
  if (!Array.isArray(first) || !Array.isArray(second))
    return findChangedKeys(first, second).length === 0;
  if (first.length !== second.length) return false;
  return first.length === 0 || first.every((item, index) => isSameValue(item, second[index]));
}
