import { z } from 'zod';

import type { Viewport, Viewports } from '../model/records';
import type { SqlConnection } from '../services/database';
import type { Database } from './database';
import { parseStoredJson } from './storedJson';

const VIEWPORT_SCHEMA = z.object({ x: z.number(), y: z.number(), zoom: z.number().positive() });

/** An unreadable row is left out, so its view opens zoomed to fit. */
export async function loadViewports(database: Database, canvasId: string): Promise<Viewports> {
  const rows = await database.runTransaction((connection) =>
    connection.getRows<{ id: string; data: string }>(
      'SELECT id, data FROM viewports WHERE canvas_id = ?',
      [canvasId],
    ),
  );
  const viewports = new Map<string, Viewport>();
  for (const { id, data } of rows) {
    const viewport = parseStoredJson(VIEWPORT_SCHEMA, data);
    if (viewport) viewports.set(id, viewport);
  }
  return viewports;
}

export async function writeViewports(
  connection: SqlConnection,
  canvasId: string,
  viewports: Viewports,
): Promise<void> {
  if (viewports.size === 0) return;
  await connection.run(
    `INSERT OR REPLACE INTO viewports (canvas_id, id, data)
     SELECT ?, value ->> 0, value -> 1 FROM json_each(?)`,
    [canvasId, JSON.stringify([...viewports])],
  );
}
