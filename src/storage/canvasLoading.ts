import { createEmptyModel } from '../model/defaults';
import {
  TABLE_NAMES,
  type Canvas,
  type Model,
  type RecordsByTable,
  type TableName,
} from '../model/records';
import type { SqlConnection, SqlValue } from '../services/database';
import type { Database } from './database';
import { readImages } from './imageRepository';
import { ignoreDamage, type DamageListener } from './validation/damage';
import { parseRecord, type StoredRecordRow } from './validation/parseRecord';
import { isCanvas, RECORD_VALIDATORS } from './validation/recordValidators';
import { repairReferences, type LoadedTables } from './validation/repairReferences';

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

    async readTable<Table extends TableName>(table: Table, filter?: RowFilter) {
      const rows = await connection.getRows<StoredRecordRow>(
        `SELECT id, data FROM ${table} WHERE canvas_id = ? AND ${filter?.condition ?? 'true'} ORDER BY rowid`,
        filter ? [canvasId, filter.parameter] : [canvasId],
      );
      const records = new Map<string, RecordsByTable[Table]>();
      for (const row of rows) {
        const record = parseRecord(row, table, RECORD_VALIDATORS[table], onDamage);
        if (record) records.set(row.id, record);
      }
      return records;
    },
  };
}

/** Loads everything that is sound, and reports each other record to `onDamage`. It writes nothing. */
export function loadCanvas(
  database: Database,
  canvasId: string,
  onDamage = ignoreDamage,
): Promise<Model> {
  return database.runTransaction(async (connection) => {
    const { readCanvas, readTable } = createCanvasReader(connection, canvasId, onDamage);
    const canvas = await readCanvas();
    const entries = [];
    for (const table of TABLE_NAMES) entries.push([table, await readTable(table)]);
    const tables = Object.fromEntries(entries) as LoadedTables;
    repairReferences(tables, onDamage);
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
    const { readCanvas, readTable } = createCanvasReader(connection, canvasId, ignoreDamage);
    const nodes = await readTable('nodes', viewFilter);
    const connections = await readTable('connections', viewFilter);
    const elementIds = [...nodes.values()].map((node) => node.elementId);
    const relationshipIds = [...connections.values()].map((item) => item.relationshipId);
    const tables: LoadedTables = {
      nodes,
      connections,
      elements: await readTable('elements', createIdFilter(elementIds)),
      relationships: await readTable('relationships', createIdFilter(relationshipIds)),
      views: await readTable('views'),
      folders: await readTable('folders'),
      specializations: await readTable('specializations'),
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
