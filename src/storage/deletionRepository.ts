import {
  HEADER_COLUMNS,
  parseHeaderRow,
  type CanvasHeader,
  type HeaderRow,
} from './canvasRepository';
import type { Database } from './database';

export const RETENTION_DAY_COUNT = 30;

const DAY_MS = 24 * 60 * 60 * 1000;

export interface DeletedCanvas extends CanvasHeader {
  deletedAt: number;
}

/** The most recently deleted first. */
export async function listDeletedCanvases(database: Database): Promise<DeletedCanvas[]> {
  const rows = await database.runTransaction((connection) =>
    connection.getRows<HeaderRow & { deletedAt: number }>(
      `SELECT ${HEADER_COLUMNS}, deleted_at AS deletedAt
       FROM deleted_canvases JOIN canvases ON id = canvas_id ORDER BY deleted_canvases.rowid DESC`,
      [],
    ),
  );
  return rows.map((row) => ({ ...parseHeaderRow(row), deletedAt: row.deletedAt }));
}

/** Moves the canvas to Recently deleted. All of its rows stay. */
export function markCanvasDeleted(
  database: Database,
  canvasId: string,
  now: number,
): Promise<void> {
  return database.runTransaction((connection) =>
    connection.run(
      `INSERT OR REPLACE INTO deleted_canvases (canvas_id, deleted_at, checked_at, elapsed_ms)
       VALUES (?1, ?2, ?2, 0)`,
      [canvasId, now],
    ),
  );
}

export function unmarkCanvasDeleted(database: Database, canvasId: string): Promise<void> {
  return database.runTransaction((connection) =>
    connection.run('DELETE FROM deleted_canvases WHERE canvas_id = ?', [canvasId]),
  );
}

/** Removes those of the canvases that are in Recently deleted, with all of their rows. */
export function purgeCanvases(database: Database, canvasIds: readonly string[]): Promise<void> {
  return database.runTransaction((connection) =>
    connection.run(
      `DELETE FROM canvases WHERE id IN (SELECT value FROM json_each(?))
         AND id IN (SELECT canvas_id FROM deleted_canvases)`,
      [JSON.stringify(canvasIds)],
    ),
  );
}

/**
 * Adds the time since the previous call to each deleted canvas, and removes the expired ones.
 * A long gap cannot be told from a wrong clock, so a call adds or subtracts at most one day,
 * and a canvas expires one day late, which covers a jump that is not corrected.
 */
export function purgeExpiredCanvases(database: Database, now: number): Promise<void> {
  return database.runTransaction(async (connection) => {
    await connection.run(
      `UPDATE deleted_canvases
       SET elapsed_ms = elapsed_ms + max(-?2, min(?2, ?1 - checked_at)), checked_at = ?1`,
      [now, DAY_MS],
    );
    await connection.run(
      `DELETE FROM canvases
       WHERE id IN (SELECT canvas_id FROM deleted_canvases WHERE elapsed_ms >= ?)`,
      [(RETENTION_DAY_COUNT + 1) * DAY_MS],
    );
  });
}
