type JsonObject = Readonly<Record<string, unknown>>;

function isSameObject(first: JsonObject, second: JsonObject): boolean {
  for (const key in first) {
    if (first[key] !== second[key] && !isSameValue(first[key], second[key])) return false;
  }
  for (const key in second) {
    if (first[key] === undefined && second[key] !== undefined) return false;
  }
  return true;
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
