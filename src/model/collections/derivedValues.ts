import type { PausableTask } from '../../tasks/pausableTask';
import { PersistentMap, type MapChanges } from './persistentMap';

export interface TableUpdate<Item extends object> {
  previousTable: ReadonlyMap<string, Item>;
  table: PersistentMap<Item>;
  changes: MapChanges<Item>;
}

interface Derivation<Item extends object, Value> {
  create(table: ReadonlyMap<string, Item>): Value;
  /**
   * Derives the value of `table` from that of `previousTable`. After undefined, the next use calls
   * `create`.
   */
  update(value: Value, tableUpdate: TableUpdate<Item>): Value | undefined;
}

/** Tables are immutable, so a value stays valid for as long as its table is reachable. */
const valuesByTable = new WeakMap<object, Map<Derivation<object, unknown>, unknown>>();

function cacheValue(table: object, derivation: Derivation<object, unknown>, value: unknown): void {
  valuesByTable.set(table, (valuesByTable.get(table) ?? new Map()).set(derivation, value));
}

/**
 * Returns a getter for a value that depends on one table only, such as an index. The value is created
 * on first use, and from then on `updateTable` carries it to each following table.
 */
export function defineDerivedValue<Item extends object, Value extends object>(
  derivation: Derivation<Item, Value>,
): (table: ReadonlyMap<string, Item>) => Value {
  return (table) => {
    const cachedValue = valuesByTable.get(table)?.get(derivation) as Value | undefined;
    if (cachedValue) return cachedValue;
    const value = derivation.create(table);
    cacheValue(table, derivation, value);
    return value;
  };
}

/** Caches the result of `task` as the value of `derivation` for `table`, unless one is cached. */
export function* prepareDerivedValue<Item extends object, Value extends object>(
  derivation: Derivation<Item, Value>,
  table: ReadonlyMap<string, Item>,
  task: PausableTask<Value>,
): PausableTask {
  if (valuesByTable.get(table)?.has(derivation)) return;
  cacheValue(table, derivation, yield* task);
}

/** A new table with `changes`. Without changes it is `previousTable`, which selectors rely on. */
export function updateTable<Item extends object>(
  previousTable: ReadonlyMap<string, Item>,
  changes: MapChanges<Item>,
): ReadonlyMap<string, Item> {
  if (changes.size === 0) return previousTable;
  const table = PersistentMap.from(previousTable).update(changes);
  const previousValues = valuesByTable.get(previousTable);
  // When most records change, creating a value again is cheaper than updating it.
  if (!previousValues || changes.size > table.size / 2) return table;

  const values = new Map<Derivation<object, unknown>, unknown>();
  previousValues.forEach((previousValue, derivation) => {
    const value = derivation.update(previousValue, { previousTable, table, changes });
    if (value) values.set(derivation, value);
  });
  valuesByTable.set(table, values);
  return table;
}
