import { PersistentMap } from '../model/collections/persistentMap';
import type { RecordDiff } from '../model/history/diff';
import { TABLE_NAMES, type Model, type ModelRecord, type TableName } from '../model/records';
import type { SqlConnection } from '../services/database';
import type { Database } from './database';

/** The ids that must move to the end of `table`, in this order, for its rows to be in model order. */
function findOutOfOrderIds(model: Model, diff: RecordDiff, table: TableName): string[] {
  if (diff.orders?.[table]) return [...model[table].keys()];
  const addedIds = diff[table].filter(({ before }) => !before).map(({ id }) => id);
  if (addedIds.length === 0) return [];
  const trailingIds = PersistentMap.from<ModelRecord>(model[table])
    .getValuesFromFirstOf(addedIds)
    .map(({ id }) => id);
  return trailingIds.every((id, index) => id === addedIds[index]) ? [] : trailingIds;
}

function moveRowsToEnd(
  connection: SqlConnection,
  canvasId: string,
  table: TableName,
  ids: readonly string[],
): Promise<void> {
  // REPLACE gives a row a new rowid. CROSS JOIN fixes the join order: one index lookup per id.
  return connection.run(
    `REPLACE INTO ${table} (canvas_id, id, data)
     SELECT stored.canvas_id, stored.id, stored.data
     FROM json_each(?2) AS entry CROSS JOIN ${table} AS stored
     WHERE stored.canvas_id = ?1 AND stored.id = entry.value ORDER BY entry.key`,
    [canvasId, JSON.stringify(ids)],
  );
}

/**
 * Restores the rowid order, in which a canvas is loaded, to the table order of `model`. Call it
 * after saving `diff`, which produced `model`: an inserted row always gets the highest rowid, also
 * when Undo restores it.
 */
export function saveRowOrder(database: Database, model: Model, diff: RecordDiff): Promise<void> {
  return database.runTransaction(async (connection) => {
    for (const table of TABLE_NAMES) {
      const ids = findOutOfOrderIds(model, diff, table);
      if (ids.length > 0) await moveRowsToEnd(connection, model.canvas.id, table, ids);
    }
  });
}
