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

export interface RecordDiff extends TableChanges {
  readonly canvas?: { before: Canvas; after: Canvas };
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
): RecordDiff {
  return {
    canvas,
    ...mapTables<TableChanges>(
      <Table extends TableName>(table: Table) => getTableChanges(table) as TableChanges[Table],
    ),
  };
}

export function isDiffEmpty(diff: RecordDiff): boolean {
  return !diff.canvas && TABLE_NAMES.every((table) => diff[table].length === 0);
}

export function getAllChanges(diff: RecordDiff): RecordChange<ModelRecord>[] {
  return TABLE_NAMES.flatMap<RecordChange<ModelRecord>>((table) => diff[table]);
}

function invertChanges<Item>(changes: readonly RecordChange<Item>[]): RecordChange<Item>[] {
  return changes.map(({ id, before, after }) => ({ id, before: after, after: before }));
}

export function invertDiff(diff: RecordDiff): RecordDiff {
  const canvas = diff.canvas && { before: diff.canvas.after, after: diff.canvas.before };
  return createDiff(canvas, (table) => invertChanges(getChanges(diff, table)));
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
  const canvasChanges = diffs.flatMap(({ canvas }) => canvas ?? []);
  const before = canvasChanges[0]?.before;
  const after = canvasChanges.at(-1)?.after;
  return createDiff(before && after && before !== after ? { before, after } : undefined, (table) =>
    composeChanges(diffs.flatMap((diff) => getChanges(diff, table))),
  );
}

/** An unchanged table keeps its identity, which selectors and indexes rely on. */
function applyChanges<Item>(
  table: ReadonlyMap<string, Item>,
  changes: readonly RecordChange<Item>[],
): ReadonlyMap<string, Item> {
  if (changes.length === 0) return table;
  const changedTable = new Map(table);
  for (const { id, after } of changes) {
    if (after) changedTable.set(id, after);
    else changedTable.delete(id);
  }
  return changedTable;
}

export function applyDiff(model: Model, diff: RecordDiff): Model {
  return {
    canvas: diff.canvas?.after ?? model.canvas,
    images: model.images,
    ...mapTables<Tables>(
      <Table extends TableName>(table: Table) =>
        applyChanges(getTable(model, table), getChanges(diff, table)) as Tables[Table],
    ),
  };
}

function compareTables<Item>(
  before: ReadonlyMap<string, Item>,
  after: ReadonlyMap<string, Item>,
): RecordChange<Item>[] {
  if (before === after) return [];
  const changes: RecordChange<Item>[] = [];
  after.forEach((record, id) => {
    const previous = before.get(id);
    if (previous !== record) changes.push({ id, before: previous, after: record });
  });
  before.forEach((record, id) => {
    if (!after.has(id)) changes.push({ id, before: record });
  });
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
