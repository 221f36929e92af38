import { z } from 'zod';

import { EMPTY_DIFF, type RecordChange, type RecordDiff } from '../model/history/diff';
import {
  TABLE_NAMES,
  type Model,
  type ModelRecord,
  type TableName,
  type Viewports,
} from '../model/records';
import type { SqlConnection } from '../services/database';
import { BATCH_RECORD_COUNT, combineTransactions, type Database } from './database';
import { writeImages } from './imageRepository';
import { parseStoredJson } from './storedJson';
import { writeViewports } from './viewportRepository';

/** What the canvas list shows. Times are milliseconds since the epoch. */
export interface CanvasHeader {
  id: string;
  name: string;
  elementCount: number;
  activeViewId: string;
  isReading: boolean;
  /** Absent until the user has chosen views to present. */
  presentedViewIds?: readonly string[];
  createdAt: number;
  updatedAt: number;
}

export type HeaderRow = Omit<CanvasHeader, 'isReading' | 'presentedViewIds'> & {
  isReading: 0 | 1;
  presentedViewIds: string | null;
};

const VIEW_IDS_SCHEMA = z.array(z.string());

export const HEADER_COLUMNS = `id, name, element_count AS elementCount,
  active_view_id AS activeViewId, is_reading AS isReading, presented_view_ids AS presentedViewIds,
  created_at AS createdAt, updated_at AS updatedAt`;

export function parseHeaderRow({ isReading, presentedViewIds, ...row }: HeaderRow): CanvasHeader {
  return {
    ...row,
    isReading: isReading === 1,
    presentedViewIds: parseStoredJson(VIEW_IDS_SCHEMA, presentedViewIds),
  };
}

/** Without the canvases in Recently deleted. */
export async function listCanvasHeaders(database: Database): Promise<CanvasHeader[]> {
  const rows = await database.runTransaction((connection) =>
    connection.getRows<HeaderRow>(
      `SELECT ${HEADER_COLUMNS} FROM canvases
       WHERE id NOT IN (SELECT canvas_id FROM deleted_canvases)`,
      [],
    ),
  );
  return rows.map(parseHeaderRow);
}

/** A statement takes its rows as one JSON array, because every call crosses to native code. */
async function writeRecords(
  connection: SqlConnection,
  canvasId: string,
  table: TableName,
  records: readonly ModelRecord[],
): Promise<void> {
  for (let start = 0; start < records.length; start += BATCH_RECORD_COUNT) {
    // SQLite's grammar needs the WHERE clause between SELECT and ON CONFLICT.
    await connection.run(
      `INSERT INTO ${table} (canvas_id, id, data)
       SELECT ?, value ->> 'id', value FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET data = excluded.data`,
      [canvasId, JSON.stringify(records.slice(start, start + BATCH_RECORD_COUNT))],
    );
  }
}

async function writeChanges(
  connection: SqlConnection,
  canvasId: string,
  table: TableName,
  changes: readonly RecordChange<ModelRecord>[],
): Promise<void> {
  const removedIds = changes.filter(({ after }) => !after).map(({ id }) => id);
  if (removedIds.length > 0) {
    await connection.run(
      `DELETE FROM ${table} WHERE canvas_id = ? AND id IN (SELECT value FROM json_each(?))`,
      [canvasId, JSON.stringify(removedIds)],
    );
  }
  const records = changes.flatMap(({ after }) => after ?? []);
  await writeRecords(connection, canvasId, table, records);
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
         (id, name, element_count, active_view_id, is_reading, presented_view_ids, created_at,
          updated_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET name = excluded.name, element_count = excluded.element_count,
         active_view_id = excluded.active_view_id, is_reading = excluded.is_reading,
         presented_view_ids = excluded.presented_view_ids, updated_at = excluded.updated_at`,
      [
        header.id,
        header.name,
        header.elementCount,
        header.activeViewId,
        Number(header.isReading),
        header.presentedViewIds ? JSON.stringify(header.presentedViewIds) : null,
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
  const diff = { ...EMPTY_DIFF, canvas: { before: canvas, after: canvas } };
  return combineTransactions(database, async (transaction) => {
    await saveCanvasChanges(transaction, header, diff, viewports, model.images);
    await transaction.runTransaction(async (connection) => {
      for (const table of TABLE_NAMES)
        await writeRecords(connection, header.id, table, [...model[table].values()]);
    });
  });
}
