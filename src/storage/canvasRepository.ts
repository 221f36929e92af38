import { compareModels, type RecordChange, type RecordDiff } from '../model/history/diff';
import { findDanglingReferences } from '../model/queries/integrity';
import {
  createEmptyTables,
  TABLE_NAMES,
  type Canvas,
  type Model,
  type ModelRecord,
  type RecordsByTable,
  type TableName,
  type Tables,
  type Viewports,
} from '../model/records';
import type { SqlConnection, SqlValue } from '../services/database';
import type { Database } from './database';
import { readImages, writeImages } from './imageRepository';
import { writeViewports } from './viewportRepository';

/** What the canvas list shows. Times are milliseconds since the epoch. */
export interface CanvasHeader {
  id: string;
  name: string;
  elementCount: number;
  activeViewId: string;
  isReading: boolean;
  createdAt: number;
  updatedAt: number;
}

export async function listCanvasHeaders(database: Database): Promise<CanvasHeader[]> {
  const rows = await database.runTransaction((connection) =>
    connection.getRows<Omit<CanvasHeader, 'isReading'> & { isReading: 0 | 1 }>(
      `SELECT id, name, element_count AS elementCount, active_view_id AS activeViewId,
         is_reading AS isReading, created_at AS createdAt, updated_at AS updatedAt
       FROM canvases`,
      [],
    ),
  );
  return rows.map((row) => ({ ...row, isReading: row.isReading === 1 }));
}

/** Each statement takes all its rows as one JSON array, because every call crosses to native code. */
async function writeChanges(
  connection: SqlConnection,
  canvasId: string,
  table: TableName,
  changes: readonly RecordChange<ModelRecord>[],
): Promise<void> {
  const removedIds = changes.filter(({ after }) => !after).map(({ id }) => id);
  const records = changes.flatMap(({ after }) => after ?? []);
  if (removedIds.length > 0) {
    await connection.run(
      `DELETE FROM ${table} WHERE canvas_id = ? AND id IN (SELECT value FROM json_each(?))`,
      [canvasId, JSON.stringify(removedIds)],
    );
  }
  if (records.length > 0) {
    // SQLite's grammar needs the WHERE clause between SELECT and ON CONFLICT.
    await connection.run(
      `INSERT INTO ${table} (canvas_id, id, data)
       SELECT ?, value ->> 'id', value FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET data = excluded.data`,
      [canvasId, JSON.stringify(records)],
    );
  }
}

/** Writes the header, the rows that `diff` changes, `viewports` and `images`, in one transaction. */
export function saveCanvasChanges(
  database: Database,
  header: CanvasHeader,
  diff: RecordDiff,
  viewports: Viewports = new Map(),
  images: Model['images'] = new Map(),
): Promise<void> {
  return database.runTransaction(async (connection) => {
    await connection.run(
      `INSERT INTO canvases
         (id, name, element_count, active_view_id, is_reading, created_at, updated_at)
       VALUES (?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET name = excluded.name, element_count = excluded.element_count,
         active_view_id = excluded.active_view_id, is_reading = excluded.is_reading,
         updated_at = excluded.updated_at`,
      [
        header.id,
        header.name,
        header.elementCount,
        header.activeViewId,
        Number(header.isReading),
        header.createdAt,
        header.updatedAt,
      ],
    );
    if (diff.canvas) {
      await connection.run(
        'INSERT OR REPLACE INTO canvas_details (canvas_id, data) VALUES (?, ?)',
        [header.id, JSON.stringify(diff.canvas.after)],
      );
    }
    for (const table of TABLE_NAMES) await writeChanges(connection, header.id, table, diff[table]);
    await writeViewports(connection, header.id, viewports);
    await writeImages(connection, header.id, images);
  });
}

/** Writes a canvas that the database does not have yet. */
export function saveCanvas(
  database: Database,
  header: CanvasHeader,
  model: Model,
  viewports?: Viewports,
): Promise<void> {
  const { canvas } = model;
  const additions = compareModels({ canvas, ...createEmptyTables() }, model);
  return saveCanvasChanges(
    database,
    header,
    { ...additions, canvas: { before: canvas, after: canvas } },
    viewports,
    model.images,
  );
}

async function readCanvas(connection: SqlConnection, canvasId: string): Promise<Canvas> {
  const [row] = await connection.getRows<{ data: string }>(
    'SELECT data FROM canvas_details WHERE canvas_id = ?',
    [canvasId],
  );
  if (!row) throw new RangeError(`canvasId ${canvasId} has no row in canvas_details`);
  return JSON.parse(row.data) as Canvas;
}

async function readTable<Table extends TableName>(
  connection: SqlConnection,
  canvasId: string,
  table: Table,
  filter?: { condition: string; parameter: SqlValue },
): Promise<Map<string, RecordsByTable[Table]>> {
  const rows = await connection.getRows<{ id: string; data: string }>(
    `SELECT id, data FROM ${table} WHERE canvas_id = ? AND ${filter?.condition ?? 'true'} ORDER BY rowid`,
    filter ? [canvasId, filter.parameter] : [canvasId],
  );
  return new Map(
    rows.map((row) => {
      const record = JSON.parse(row.data) as RecordsByTable[Table] | null;
      if (record?.id !== row.id)
        throw new TypeError(`row ${row.id} of ${table} holds no record with that id`);
      return [row.id, record];
    }),
  );
}

async function readTables(connection: SqlConnection, canvasId: string): Promise<Tables> {
  const entries = [];
  for (const table of TABLE_NAMES)
    entries.push([table, await readTable(connection, canvasId, table)]);
  return Object.fromEntries(entries) as Tables;
}

/** Rejects when a row is corrupt. The stored rows are left as they are. */
export function loadCanvas(database: Database, canvasId: string): Promise<Model> {
  return database.runTransaction(async (connection) => {
    const model: Model = {
      canvas: await readCanvas(connection, canvasId),
      ...(await readTables(connection, canvasId)),
      images: await readImages(connection, canvasId),
    };
    const [dangling] = findDanglingReferences(model);
    if (dangling)
      throw new RangeError(
        `record ${dangling.recordId} refers to missing record ${dangling.missingId}`,
      );
    return model;
  });
}

/** Loads only the records that one view draws, for a thumbnail. */
export function loadViewExcerpt(
  database: Database,
  canvasId: string,
  viewId: string,
): Promise<Model> {
  const viewFilter = { condition: `data ->> 'viewId' = ?`, parameter: viewId };
  const createIdFilter = (ids: (string | undefined)[]) => ({
    condition: 'id IN (SELECT value FROM json_each(?))',
    parameter: JSON.stringify(ids),
  });

  return database.runTransaction(async (connection) => {
    const nodes = await readTable(connection, canvasId, 'nodes', viewFilter);
    const connections = await readTable(connection, canvasId, 'connections', viewFilter);
    const elementIds = [...nodes.values()].map((node) => node.elementId);
    const relationshipIds = [...connections.values()].map((item) => item.relationshipId);
    const specializations = await readTable(connection, canvasId, 'specializations');
    const imageIds = [
      ...[...nodes.values()].map((node) => node.style?.imageId),
      ...[...specializations.values()].map((specialization) => specialization.imageId),
    ];
    return {
      specializations,
      folders: await readTable(connection, canvasId, 'folders'),
      images: await readImages(connection, canvasId, imageIds),
      canvas: await readCanvas(connection, canvasId),
      elements: await readTable(connection, canvasId, 'elements', createIdFilter(elementIds)),
      relationships: await readTable(
        connection,
        canvasId,
        'relationships',
        createIdFilter(relationshipIds),
      ),
      views: await readTable(connection, canvasId, 'views'),
      nodes,
      connections,
    };
  });
}

export function deleteCanvas(database: Database, canvasId: string): Promise<void> {
  return database.runTransaction((connection) =>
    connection.run('DELETE FROM canvases WHERE id = ?', [canvasId]),
  );
}
