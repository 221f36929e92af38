import { runTask, visitInTask, type PausableTask } from '../../tasks/pausableTask';
import { defineDerivedValue, prepareDerivedValue, type TableUpdate } from './derivedValues';
import { PersistentMap } from './persistentMap';

interface Identified {
  id: string;
}

/** Records by key. A group is never empty and is in table order. The order of the keys is unspecified. */
export type TableIndex<Item> = ReadonlyMap<string, readonly Item[]>;

/** The distinct keys under which an index lists `record`. */
type KeySelector<Item> = (record: Item) => readonly string[];

function addRecord<Item>(index: Map<string, Item[]>, record: Item, keys: readonly string[]): void {
  for (const key of keys) {
    const group = index.get(key);
    if (group) group.push(record);
    else index.set(key, [record]);
  }
}

function* createIndexTask<Item>(
  table: ReadonlyMap<string, Item>,
  getKeys: KeySelector<Item>,
): PausableTask<TableIndex<Item>> {
  const index = new Map<string, Item[]>();
  yield* visitInTask([...table.values()], (record) => addRecord(index, record, getKeys(record)));
  return index;
}

/** The index in `group` at which the record `id` is or belongs, by binary search on the slots. */
function findGroupIndex<Item extends Identified>(
  group: readonly Item[],
  id: string,
  table: PersistentMap<Item>,
): number {
  const slot = table.getSlot(id) ?? Infinity;
  let low = 0;
  let high = group.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((table.getSlot(group[middle]?.id ?? id) ?? Infinity) < slot) low = middle + 1;
    else high = middle;
  }
  return low;
}

function updateIndex<Item extends Identified>(
  index: TableIndex<Item>,
  { previousTable, table, changes }: TableUpdate<Item>,
  getKeys: KeySelector<Item>,
): TableIndex<Item> {
  const groups = new Map<string, Item[]>();
  function getGroupCopy(key: string): Item[] {
    const group = groups.get(key) ?? index.get(key)?.slice() ?? [];
    groups.set(key, group);
    return group;
  }

  changes.forEach((record, id) => {
    const previous = previousTable.get(id);
    const previousKeys = previous ? getKeys(previous) : [];
    const keys = record ? getKeys(record) : [];
    for (const key of previousKeys) {
      if (keys.includes(key)) continue;
      const group = getGroupCopy(key);
      group.splice(findGroupIndex(group, id, table), 1);
    }
    if (!record) return;
    for (const key of keys) {
      const group = getGroupCopy(key);
      group.splice(findGroupIndex(group, id, table), previousKeys.includes(key) ? 1 : 0, record);
    }
  });

  const groupChanges = new Map<string, readonly Item[] | undefined>();
  groups.forEach((group, key) => groupChanges.set(key, group.length > 0 ? group : undefined));
  return PersistentMap.from(index).update(groupChanges);
}

/** Returns a getter for a table's index. An edit updates only the groups of the changed records. */
export function defineTableIndex<Item extends Identified>(getKeys: KeySelector<Item>) {
  type Table = ReadonlyMap<string, Item>;
  const derivation = {
    create: (table: Table) => runTask(createIndexTask(table, getKeys)),
    update: (index: TableIndex<Item>, tableUpdate: TableUpdate<Item>) =>
      updateIndex(index, tableUpdate, getKeys),
  };
  return Object.assign(defineDerivedValue(derivation), {
    /** Creates the index of `table` as a pausable task, so that its first use finds it cached. */
    prepareIndex: (table: Table) =>
      prepareDerivedValue(derivation, table, createIndexTask(table, getKeys)),
  });
}
