import { PersistentMap } from '../../src/model/collections/persistentMap';

function isMap(value: unknown): value is ReadonlyMap<string, unknown> {
  return value instanceof Map || value instanceof PersistentMap;
}

/** Makes `toEqual` compare a PersistentMap as a Map: by its entries, in any order. */
function compareTables(first: unknown, second: unknown, testers) {
  const hasPersistentMap = first instanceof PersistentMap || second instanceof PersistentMap;
  if (!hasPersistentMap || !isMap(first) || !isMap(second)) return undefined;
  return this.equals(new Map(first), new Map(second), testers);
}

expect.addEqualityTesters([compareTables]);
