import {
  runSubtask,
  runTaskInSlices,
  throwIfAborted,
  type TaskControls,
} from '../tasks/pausableTask';
import { createEmptyModel } from '../model/defaults';
import { TABLE_NAMES, type Canvas, type Model, type TableName } from '../model/records';
import type { SqlConnection, SqlValue } from '../services/database';
import type { Database } from './database';
import { readImages } from './imageRepository';
import { queryRowIds, readRecords } from './recordReading';
import { ignoreDamage, type DamageListener } from './validation/damage';
import { parseRecord, type StoredRecordRow } from './validation/parseRecord';
import { isCanvas } from './validation/recordValidators';
import {
  createRepairTask,
  repairReferences,
  type LoadedTables,
} from './validation/repairReferences';

/** The fraction of the progress for reading rows. The rest is for `createRepairTask`. */
const READING_SHARE = 0.9;
const PROGRESS_INTERVAL_MS = 100;

interface RowFilter {
  condition: string;
  parameter: SqlValue;
}

function createCanvasReader(connection: SqlConnection, canvasId: string, onDamage: DamageListener) {
  return {
    async readCanvas(): Promise<Canvas> {
      const [row] = await connection.getRows<StoredRecordRow & { name: string }>(
        `SELECT id, name, ifnull(data, 'null') AS data
         FROM canvases LEFT JOIN canvas_details ON canvas_id = id WHERE id = ?`,
        [canvasId],
      );
      if (!row) throw new RangeError(`canvasId ${canvasId} has no row in canvases`);
      const canvas = parseRecord(row, 'canvas', isCanvas, onDamage);
      if (canvas) return canvas;
      onDamage({ kind: 'replaced', table: 'canvas' });
      return { ...createEmptyModel({ name: row.name }).canvas, id: canvasId };
    },

    /** In the order in which the records were stored. */
    listRowIds: (table: TableName, filter?: RowFilter) =>
      queryRowIds(
        connection,
        `SELECT rowid FROM ${table}
         WHERE canvas_id = ? AND ${filter?.condition ?? 'true'} ORDER BY rowid`,
        filter ? [canvasId, filter.parameter] : [canvasId],
      ),

    readTable: <Table extends TableName>(
      table: Table,
      rowIds: readonly number[],
      onBatchRead?: (rowCount: number) => void,
    ) => readRecords(connection, table, { sqlTable: table, rowIds }, { onDamage, onBatchRead }),
  };
}

/** Returns a function that takes the number of rows just read, and throws once `signal` aborts. */
function createProgressReporter(totalRowCount: number, { signal, onProgress }: TaskControls) {
  let readRowCount = 0;
  let reportTime = Date.now();
  return (rowCount: number): void => {
    throwIfAborted(signal);
    readRowCount += rowCount;
    if (Date.now() - reportTime < PROGRESS_INTERVAL_MS) return;
    reportTime = Date.now();
    onProgress?.((READING_SHARE * readRowCount) / totalRowCount);
  };
}

/**
 * Loads every valid record, and reports each other one to `onDamage`. It writes nothing, and rejects
 * once the signal in `controls` aborts.
 */
export function loadCanvas(
  database: Database,
  canvasId: string,
  onDamage = ignoreDamage,
  controls: TaskControls = {},
): Promise<Model> {
  return database.runTransaction(async (connection) => {
    const { readCanvas, listRowIds, readTable } = createCanvasReader(
      connection,
      canvasId,
      onDamage,
    );
    const canvas = await readCanvas();
    const rowIdsByTable = new Map<TableName, number[]>();
    for (const table of TABLE_NAMES) rowIdsByTable.set(table, await listRowIds(table));
    const rowCount = [...rowIdsByTable.values()].reduce((sum, { length }) => sum + length, 0);
    const reportRows = createProgressReporter(rowCount, controls);

    const entries = [];
    for (const [table, rowIds] of rowIdsByTable)
      entries.push([table, await readTable(table, rowIds, reportRows)]);
    const tables = Object.fromEntries(entries) as LoadedTables;
    await runTaskInSlices(
      runSubtask(createRepairTask(tables, onDamage), READING_SHARE, 1),
      controls,
    );
    throwIfAborted(controls.signal);
    return { canvas, ...tables, images: await readImages(connection, canvasId) };
  });
}

function createIdFilter(ids: readonly (string | undefined)[]): RowFilter {
  return { condition: 'id IN (SELECT value FROM json_each(?))', parameter: JSON.stringify(ids) };
}

/** Loads only the sound records that one view draws, for a thumbnail. */
export function loadViewExcerpt(
  database: Database,
  canvasId: string,
  viewId: string,
): Promise<Model> {
  // The operator ->> fails the whole query on a row that is not JSON.
  const viewFilter = {
    condition: `CASE WHEN json_valid(data) THEN data ->> 'viewId' = ? END`,
    parameter: viewId,
  };

  return database.runTransaction(async (connection) => {
    const { readCanvas, listRowIds, readTable } = createCanvasReader(
      connection,
      canvasId,
      ignoreDamage,
    );
    const readFiltered = async <Table extends TableName>(table: Table, filter?: RowFilter) =>
      readTable(table, await listRowIds(table, filter));
    const nodes = await readFiltered('nodes', viewFilter);
    const connections = await readFiltered('connections', viewFilter);
    const elementIds = [...nodes.values()].map((node) => node.elementId);
    const relationshipIds = [...connections.values()].map((item) => item.relationshipId);
    const tables: LoadedTables = {
      nodes,
      connections,
      elements: await readFiltered('elements', createIdFilter(elementIds)),
      relationships: await readFiltered('relationships', createIdFilter(relationshipIds)),
      views: await readFiltered('views'),
      folders: await readFiltered('folders'),
      specializations: await readFiltered('specializations'),
    };
    repairReferences(tables, ignoreDamage);
    const imageIds = [
      ...[...nodes.values()].map((node) => node.style?.imageId),
      ...[...tables.specializations.values()].map((specialization) => specialization.imageId),
    ];
    const images = await readImages(connection, canvasId, imageIds);
    return { canvas: await readCanvas(), ...tables, images };
  });
}
