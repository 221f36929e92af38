import { updateTable } from '../collections/derivedValues';
import { PersistentMap } from '../collections/persistentMap';
import {
  getTable,
  mapTables,
  TABLE_NAMES,
  type Canvas,
  type Model,
  type ModelRecord,
  type RecordsByTable,
  type TableName,
  type Tables,
} from '../records';

/** An added record has no `before`, and a removed record has no `after`. */
export interface RecordChange<Item> {
  id: string;
  before?: Item;
  after?: Item;
}

export type TableChanges = {
  readonly [Table in TableName]: readonly RecordChange<RecordsByTable[Table]>[];
};

interface BeforeAfter<Value> {
  before: Value;
  after: Value;
}

/** The ids of a table, in order. They can include ids of removed records, which keep a position. */
export type OrderChange = BeforeAfter<readonly string[]>;

export interface RecordDiff extends TableChanges {
  readonly canvas?: BeforeAfter<Canvas>;
  /** Only for the tables that a merge or a restore reorders, and absent without any. */
  readonly orders?: { readonly [Table in TableName]?: OrderChange };
}

export const EMPTY_DIFF: RecordDiff = mapTables<TableChanges>(() => []);

/** `diff[table]` with the record type of a generic `table`, which plain indexing loses. */
export function getChanges<Table extends TableName>(
  diff: TableChanges,
  table: Table,
): readonly RecordChange<RecordsByTable[Table]>[] {
  return diff[table];
}

/** Builds a diff table by table. */
export function createDiff(
  canvas: RecordDiff['canvas'],
  getTableChanges: <Table extends TableName>(
    table: Table,
  ) => readonly RecordChange<RecordsByTable[Table]>[],
  getOrderChange: (table: TableName) => OrderChange | undefined = () => undefined,
): RecordDiff {
  const orders = TABLE_NAMES.map((table) => [table, getOrderChange(table)] as const).filter(
    ([, order]) => order,
  );
  return {
    canvas,
    ...(orders.length > 0 && { orders: Object.fromEntries(orders) }),
    ...mapTables<TableChanges>(
      <Table extends TableName>(table: Table) => getTableChanges(table) as TableChanges[Table],
    ),
  };
}

export function isDiffEmpty(diff: RecordDiff): boolean {
  return countChanges(diff) === 0;
}

/** Each record of a reordered table counts as a change. */
export function countChanges(diff: RecordDiff): number {
  return TABLE_NAMES.reduce(
    (count, table) => count + diff[table].length + (diff.orders?.[table]?.after.length ?? 0),
    diff.canvas ? 1 : 0,
  );
}

export function getAllChanges(diff: RecordDiff): RecordChange<ModelRecord>[] {
  return TABLE_NAMES.flatMap<RecordChange<ModelRecord>>((table) => diff[table]);
}

function invertChanges<Item>(changes: readonly RecordChange<Item>[]): RecordChange<Item>[] {
  return changes.map(({ id, before, after }) => ({ id, before: after, after: before }));
}

function invertPair<Value>(pair: BeforeAfter<Value> | undefined): BeforeAfter<Value> | undefined {
  return pair && { before: pair.after, after: pair.before };
}

export function invertDiff(diff: RecordDiff): RecordDiff {
  return createDiff(
    invertPair(diff.canvas),
    (table) => invertChanges(getChanges(diff, table)),
    (table) => invertPair(diff.orders?.[table]),
  );
}

function composePairs<Value>(pairs: readonly BeforeAfter<Value>[]): BeforeAfter<Value> | undefined {
  const before = pairs[0]?.before;
  const after = pairs.at(-1)?.after;
  return before && after && { before, after };
}

function composeChanges<Item>(changes: readonly RecordChange<Item>[]): RecordChange<Item>[] {
  const changesById = new Map<string, RecordChange<Item>>();
  for (const change of changes) {
    const earlier = changesById.get(change.id);
    changesById.set(change.id, earlier ? { ...earlier, after: change.after } : change);
  }
  return [...changesById.values()].filter(({ before, after }) => before !== after);
}

/** One diff with the effect of consecutive `diffs`. Changes that cancel out are dropped. */
export function composeDiffs(diffs: readonly RecordDiff[]): RecordDiff {
  if (diffs.length <= 1) return diffs[0] ?? EMPTY_DIFF;
  const canvas = composePairs(diffs.flatMap((diff) => diff.canvas ?? []));
  return createDiff(
    canvas?.before === canvas?.after ? undefined : canvas,
    (table) => composeChanges(diffs.flatMap((diff) => getChanges(diff, table))),
    (table) => composePairs(diffs.flatMap((diff) => diff.orders?.[table] ?? [])),
  );
}

function applyChanges<Item extends ModelRecord>(
  table: ReadonlyMap<string, Item>,
  changes: readonly RecordChange<Item>[],
  order: OrderChange | undefined,
): ReadonlyMap<string, Item> {
  const recordsById = new Map<string, Item | undefined>();
  for (const { id, after } of changes) recordsById.set(id, after);
  const changedTable = updateTable(table, recordsById);
  return order ? PersistentMap.from(changedTable).reorderKeys(order.after) : changedTable;
}

/** Takes time proportional to `diff`, not to `model`. An unchanged table keeps its identity. */
export function applyDiff(model: Model, diff: RecordDiff): Model {
  return {
    canvas: diff.canvas?.after ?? model.canvas,
    images: model.images,
    ...mapTables<Tables>(
      <Table extends TableName>(table: Table) =>
        applyChanges(
          getTable(model, table),
          getChanges(diff, table),
          diff.orders?.[table],
        ) as Tables[Table],
    ),
  };
}

/** The records of `table` that can differ from those of `other`. */
function getUnsharedRecords<Item extends ModelRecord>(
  table: ReadonlyMap<string, Item>,
  other: ReadonlyMap<string, Item>,
): Iterable<Item> {
  return table instanceof PersistentMap && other instanceof PersistentMap
    ? (table as PersistentMap<Item>).getUnsharedValues(other as PersistentMap<Item>)
    : table.values();
}

/** Records are compared by identity. */
export function compareTables<Item extends ModelRecord>(
  before: ReadonlyMap<string, Item>,
  after: ReadonlyMap<string, Item>,
): RecordChange<Item>[] {
  if (before === after) return [];
  // An edited table shares its storage with the cached copy of the plain table that it started from.
  const source = after instanceof PersistentMap ? PersistentMap.from(before) : before;
  const changes: RecordChange<Item>[] = [];
  for (const record of getUnsharedRecords(after, source)) {
    const previous = before.get(record.id);
    if (previous !== record) changes.push({ id: record.id, before: previous, after: record });
  }
  const addedCount = changes.filter((change) => !change.before).length;
  if (before.size + addedCount === after.size) return changes;
  for (const record of getUnsharedRecords(source, after)) {
    if (!after.has(record.id)) changes.push({ id: record.id, before: record });
  }
  return changes;
}

/** The diff that turns `before` into `after`. Records are compared by identity. */
export function compareModels(before: Model, after: Model): RecordDiff {
  const canvas =
    before.canvas === after.canvas ? undefined : { before: before.canvas, after: after.canvas };
  return createDiff(canvas, (table) =>
    compareTables(getTable(before, table), getTable(after, table)),
  );
}
