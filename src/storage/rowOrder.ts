import { PersistentMap } from '../model/collections/persistentMap';
import type { RecordDiff } from '../model/history/diff';
import { TABLE_NAMES, type Model, type ModelRecord, type TableName } from '../model/records';
import type { SqlConnection } from '../services/database';
import type { Database } from './database';

interface StoredTable {
  connection: SqlConnection;
  canvasId: string;
  table: TableName;
}

/** The record `id` belongs `distance` positions before the record `nextId`, which was stored earlier. */
interface RowPosition {
  id: string;
  nextId: string;
  distance: number;
}

async function moveRowsToEnd({ connection, canvasId, table }: StoredTable, ids: readonly string[]) {
  // REPLACE gives a row a new rowid. CROSS JOIN fixes the join order: one index lookup per id.
  await connection.run(
    `REPLACE INTO ${table} (canvas_id, id, data)
     SELECT stored.canvas_id, stored.id, stored.data
     FROM json_each(?2) AS entry CROSS JOIN ${table} AS stored
     WHERE stored.canvas_id = ?1 AND stored.id = entry.value ORDER BY entry.key`,
    [canvasId, JSON.stringify(ids)],
  );
}

/** Resolves with false when one of the required rowids is in use. That row then stays where it is. */
async function moveRowsToFreeRowIds(
  { connection, canvasId, table }: StoredTable,
  positions: readonly RowPosition[],
): Promise<boolean> {
  // Without MATERIALIZED, SQLite scans the whole table.
  await connection.run(
    `WITH move AS MATERIALIZED (
       SELECT stored.rowid AS old_rowid, next.rowid - (entry.value ->> 'distance') AS new_rowid
       FROM json_each(?2) AS entry CROSS JOIN ${table} AS stored CROSS JOIN ${table} AS next
       WHERE stored.canvas_id = ?1 AND stored.id = entry.value ->> 'id'
         AND next.canvas_id = ?1 AND next.id = entry.value ->> 'nextId')
     UPDATE OR IGNORE ${table} SET rowid = move.new_rowid FROM move
     WHERE ${table}.rowid = move.old_rowid`,
    [canvasId, JSON.stringify(positions)],
  );
  const [moved] = await connection.getRows<{ rowCount: number }>(
    'SELECT changes() AS rowCount',
    [],
  );
  return moved?.rowCount === positions.length;
}

/** The positions of the `addedIds` that precede an earlier record in `ids`, and the ids after the last such record. */
function locateAddedIds(ids: readonly string[], addedIds: ReadonlySet<string>) {
  const positions: RowPosition[] = [];
  const pendingIds: string[] = [];
  for (const id of ids) {
    if (addedIds.has(id)) pendingIds.push(id);
    else if (pendingIds.length > 0)
      pendingIds.splice(0).forEach((addedId, index, { length }) => {
        positions.push({ id: addedId, nextId: id, distance: length - index });
      });
  }
  return { positions, lastIds: pendingIds };
}

async function saveTableOrder(stored: StoredTable, model: Model, diff: RecordDiff): Promise<void> {
  const { table } = stored;
  if (diff.orders?.[table]) return moveRowsToEnd(stored, [...model[table].keys()]);
  const addedIds = diff[table].filter(({ before }) => !before).map(({ id }) => id);
  if (addedIds.length === 0) return;
  const trailingIds = PersistentMap.from<ModelRecord>(model[table])
    .getValuesFromFirstOf(addedIds)
    .map(({ id }) => id);
  if (trailingIds.every((id, index) => id === addedIds[index])) return;

  // The rowids that a deletion freed are usually still free when Undo restores the records.
  const { positions, lastIds } = locateAddedIds(trailingIds, new Set(addedIds));
  const hasFreeRowIds = await moveRowsToFreeRowIds(stored, positions);
  await moveRowsToEnd(stored, hasFreeRowIds ? lastIds : trailingIds);
}

/**
 * Restores the rowid order, in which a canvas is loaded, to the table order of `model`. Call it after
 * saving `diff`, which produced `model`: an inserted row always gets the highest rowid, also when
 * Undo restores it.
 */
export function saveRowOrder(database: Database, model: Model, diff: RecordDiff): Promise<void> {
  return database.runTransaction(async (connection) => {
    for (const table of TABLE_NAMES)
      await saveTableOrder({ connection, canvasId: model.canvas.id, table }, model, diff);
  });
}
