import {
  TABLE_NAMES,
  type Canvas,
  type Model,
  type ModelRecord,
  type RecordsByTable,
  type TableName,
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

export const EMPTY_DIFF: RecordDiff = {
  elements: [],
  relationships: [],
  views: [],
  nodes: [],
  connections: [],
};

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
  return {
    canvas: diff.canvas && { before: diff.canvas.after, after: diff.canvas.before },
    elements: invertChanges(diff.elements),
    relationships: invertChanges(diff.relationships),
    views: invertChanges(diff.views),
    nodes: invertChanges(diff.nodes),
    connections: invertChanges(diff.connections),
  };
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
    elements: applyChanges(model.elements, diff.elements),
    relationships: applyChanges(model.relationships, diff.relationships),
    views: applyChanges(model.views, diff.views),
    nodes: applyChanges(model.nodes, diff.nodes),
    connections: applyChanges(model.connections, diff.connections),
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
  return {
    canvas:
      before.canvas === after.canvas ? undefined : { before: before.canvas, after: after.canvas },
    elements: compareTables(before.elements, after.elements),
    relationships: compareTables(before.relationships, after.relationships),
    views: compareTables(before.views, after.views),
    nodes: compareTables(before.nodes, after.nodes),
    connections: compareTables(before.connections, after.connections),
  };
}
