import { defineDerivedValue, prepareDerivedValue, type TableUpdate } from './derivedValues';
import { PersistentMap } from './persistentMap';

interface Identified {
  id: string;
}

/** Records by key. A group is never empty and is in table order. The order of the keys is unspecified. */
export type TableIndex<Item> = ReadonlyMap<string, readonly Item[]>;

/** The distinct keys under which an index lists `record`. */
type KeySelector<Item> = (record: Item) => readonly string[];

const RECORDS_PER_STEP = 1000;

function addRecords<Item>(
  index: Map<string, Item[]>,
  records: Iterable<Item>,
  getKeys: KeySelector<Item>,
) {
  for (const record of records) {
    for (const key of getKeys(record)) {
      const group = index.get(key);
      if (group) group.push(record);
      else index.set(key, [record]);
    }
  }
  return index;
}

function* createIndexInSteps<Item>(table: ReadonlyMap<string, Item>, getKeys: KeySelector<Item>) {
  const index = new Map<string, Item[]>();
  const records = [...table.values()];
  for (let start = 0; start < records.length; start += RECORDS_PER_STEP) {
    yield start / records.length;
    addRecords(index, records.slice(start, start + RECORDS_PER_STEP), getKeys);
  }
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
    create: (table: Table): TableIndex<Item> => addRecords(new Map(), table.values(), getKeys),
    update: (index: TableIndex<Item>, tableUpdate: TableUpdate<Item>) =>
      updateIndex(index, tableUpdate, getKeys),
  };
  return Object.assign(defineDerivedValue(derivation), {
    /** Creates the index before its first use, and yields the share that is done. */
    prepareIndex: (table: Table) =>
      prepareDerivedValue(derivation, table, createIndexInSteps(table, getKeys)),
  });
}
