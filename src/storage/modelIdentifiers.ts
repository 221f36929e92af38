import type { Canvas } from '../model/records';
import type { Database } from './database';

/** The identifier that each stored canvas has in its files, without loading the canvases. */
export async function listModelIdentifiers(
  database: Database,
): Promise<Pick<Canvas, 'id' | 'exchangeId'>[]> {
  const rows = await database.runTransaction((connection) =>
    connection.getRows<{ id: string; exchangeId: string | null }>(
      `SELECT canvas_id AS id, data ->> 'exchangeId' AS exchangeId
       FROM canvas_details WHERE json_valid(data)`,
      [],
    ),
  );
  return rows.map(({ id, exchangeId }) => ({ id, exchangeId: exchangeId ?? undefined }));
}
