import { PersistentMap } from '../model/collections/persistentMap';
import type { RecordDiff } from '../model/history/diff';
import { TABLE_NAMES, type Model, type ModelRecord, type TableName } from '../model/records';
import type { SqlConnection } from '../services/database';
import type { Database } from './database';

/** The ids that must move to the end of `table`, in this order, for its rows to be in model order. */
function findMisplacedIds(model: Model, diff: RecordDiff, table: TableName): string[] {
  if (diff.orders?.[table]) return [...model[table].keys()];
  const addedIds = diff[table].filter(({ before }) => !before).map(({ id }) => id);
  if (addedIds.length === 0) return [];
  const trailingIds = PersistentMap.from<ModelRecord>(model[table])
    .getValuesFromFirstOf(addedIds)
    .map(({ id }) => id);
  return trailingIds.every((id, index) => id === addedIds[index]) ? [] : trailingIds;
}

async function moveRowsToEnd(
  connection: SqlConnection,
  canvasId: string,
  table: TableName,
  ids: readonly string[],
): Promise<void> {
  const [row] = await connection.getRows<{ maxRowId: number }>(
    `SELECT max(rowid) AS maxRowId FROM ${table}`,
    [],
  );
  // CROSS JOIN fixes the join order: one index lookup per id.
  await connection.run(
    `UPDATE ${table} SET rowid = moved.new_row_id
     FROM (SELECT stored.rowid AS row_id, ?1 + 1 + entry.key AS new_row_id
           FROM json_each(?3) AS entry CROSS JOIN ${table} AS stored
           WHERE stored.canvas_id = ?2 AND stored.id = entry.value) AS moved
     WHERE ${table}.rowid = moved.row_id`,
    [row?.maxRowId ?? 0, canvasId, JSON.stringify(ids)],
  );
}

/**
 * A canvas is loaded and then exported in rowid order, and a written row is last. So after `diff`,
 * which produced `model`, is saved, this puts a restored or reordered record where `model` has it.
 */
export function saveRowOrder(database: Database, model: Model, diff: RecordDiff): Promise<void> {
  return database.runTransaction(async (connection) => {
    for (const table of TABLE_NAMES) {
      const ids = findMisplacedIds(model, diff, table);
      if (ids.length > 0) await moveRowsToEnd(connection, model.canvas.id, table, ids);
    }
  });
}
