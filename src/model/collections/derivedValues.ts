import { PersistentMap, type MapChanges } from './persistentMap';

export interface TableUpdate<Item extends object> {
  previousTable: ReadonlyMap<string, Item>;
  table: PersistentMap<Item>;
  changes: MapChanges<Item>;
}

interface Derivation<Item extends object, Value> {
  create(table: ReadonlyMap<string, Item>): Value;
  /** The value for `table`, from that for `previousTable`. Undefined leaves it to `create`. */
  update(value: Value, tableUpdate: TableUpdate<Item>): Value | undefined;
}

/** Tables are immutable, so a value stays valid for as long as its table is reachable. */
const valuesByTable = new WeakMap<object, Map<Derivation<object, unknown>, unknown>>();

/**
 * Returns a getter for a value that depends on one table only, such as an index. The value is created
 * on first use, and from then on `updateTable` carries it to each following table.
 */
export function defineDerivedValue<Item extends object, Value extends object>(
  derivation: Derivation<Item, Value>,
): (table: ReadonlyMap<string, Item>) => Value {
  return (table) => {
    const values = valuesByTable.get(table);
    const cachedValue = values?.get(derivation) as Value | undefined;
    if (cachedValue) return cachedValue;
    const value = derivation.create(table);
    // `create` can have derived another value from the same table.
    valuesByTable.set(table, new Map(valuesByTable.get(table)).set(derivation, value));
    return value;
  };
}

/** Like the first use of a derived value, by a `task` that can pause. It does nothing after that use. */
export function* prepareDerivedValue<Item extends object, Value extends object>(
  derivation: Derivation<Item, Value>,
  table: ReadonlyMap<string, Item>,
  task: Generator<number, Value, void>,
): Generator<number, void, void> {
  if (valuesByTable.get(table)?.has(derivation)) return;
  const value = yield* task;
  valuesByTable.set(table, new Map(valuesByTable.get(table)).set(derivation, value));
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
