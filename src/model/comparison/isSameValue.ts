type JsonObject = Readonly<Record<string, unknown>>;

function isSameObject(first: JsonObject, second: JsonObject): boolean {
  let definedCount = 0;
  for (const key in first) {
    const value = first[key];
    if (value !== second[key] && !isSameValue(value, second[key])) return false;
    if (value !== undefined) definedCount += 1;
  }
  for (const key in second) {
    if (second[key] !== undefined) definedCount -= 1;
  }
  return definedCount === 0;
}

/**
 * Deep equality of JSON values. Unlike fast-deep-equal, it takes an undefined key for an absent one,
 * so that a record in memory equals its stored copy.
 */
export function isSameValue(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (typeof first !== 'object' || typeof second !== 'object' || !first || !second) return false;
  if (!Array.isArray(first) || !Array.isArray(second))
    return isSameObject(first as JsonObject, second as JsonObject);
  if (first.length !== second.length) return false;
  return first.length === 0 || first.every((item, index) => isSameValue(item, second[index]));
}
