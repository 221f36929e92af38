import { ORDERED_TABLES, sortRecords } from '../../model/comparison/ordering';
import {
  mapTables,
  TABLE_NAMES,
  type Canvas,
  type Model,
  type RecordsByTable,
  type TableName,
} from '../../model/records';
import type { SqlConnection } from '../../services/database';
import { throwIfAborted } from '../../tasks/pausableTask';
import { BATCH_RECORD_COUNT } from '../database';
import { queryRowIds, readRecords } from '../recordReading';
import { ignoreDamage } from '../validation/damage';
import { parseRecord, type StoredRecordRow } from '../validation/parseRecord';
import { isCanvas, RECORD_VALIDATORS } from '../validation/recordValidators';
import type { LoadedTables } from '../validation/repairReferences';
import { listOrderedIds, listOrderRuns } from './recordOrder';

// A row of version_records belongs to every version from its start_sequence up to, and excluding,
// its end_sequence. A record that does not change is therefore stored once.

export interface VersionRow extends StoredRecordRow {
  tableName: TableName | 'canvas' | 'order';
}

/** The rows that only the earlier of two versions holds, and those that only the later one holds. */
export interface DifferingRows {
  earlierRows: VersionRow[];
  laterRows: VersionRow[];
}

export interface VersionKey {
  canvasId: string;
  sequence: number;
}

async function writeTable(
  connection: SqlConnection,
  { canvasId, sequence }: VersionKey,
  tableName: VersionRow['tableName'],
  records: readonly { id: string }[],
): Promise<void> {
  await connection.run(
    `UPDATE version_records SET end_sequence = ?3
     WHERE canvas_id = ?1 AND table_name = ?2 AND end_sequence IS NULL
       AND id NOT IN (SELECT value FROM json_each(?4))`,
    [canvasId, tableName, sequence, JSON.stringify(records.map(({ id }) => id))],
  );
  for (let index = 0; index < records.length; index += BATCH_RECORD_COUNT) {
    const batch = JSON.stringify(records.slice(index, index + BATCH_RECORD_COUNT));
    // CROSS JOIN fixes the join order: one index lookup per record of the batch.
    await connection.run(
      `UPDATE version_records SET end_sequence = ?3 WHERE rowid IN (
         SELECT stored.rowid FROM json_each(?4) AS record CROSS JOIN version_records AS stored
         WHERE stored.canvas_id = ?1 AND stored.table_name = ?2 AND stored.id = record.value ->> 'id'
           AND stored.end_sequence IS NULL AND stored.data <> record.value)`,
      [canvasId, tableName, sequence, batch],
    );
    await connection.run(
      `INSERT INTO version_records (canvas_id, table_name, id, start_sequence, data)
       SELECT ?1, ?2, record.value ->> 'id', ?3, record.value FROM json_each(?4) AS record
       WHERE NOT EXISTS (
         SELECT 1 FROM version_records AS stored
         WHERE stored.canvas_id = ?1 AND stored.table_name = ?2 AND stored.id = record.value ->> 'id'
           AND stored.end_sequence IS NULL)`,
      [canvasId, tableName, sequence, batch],
    );
  }
}

/** Writes the records in which `model` differs from the latest version, which `key` must follow. */
export async function writeVersionRecords(
  connection: SqlConnection,
  key: VersionKey,
  model: Model,
): Promise<void> {
  await writeTable(connection, key, 'canvas', [{ ...model.canvas, id: key.canvasId }]);
  for (const table of TABLE_NAMES)
    await writeTable(connection, key, table, [...model[table].values()]);
  await writeTable(connection, key, 'order', listOrderRuns(model));
}

export function deleteUnusedVersionRecords(
  connection: SqlConnection,
  canvasId: string,
): Promise<void> {
  return connection.run(
    `DELETE FROM version_records
     WHERE canvas_id = ?1 AND end_sequence IS NOT NULL AND NOT EXISTS (
       SELECT 1 FROM versions
       WHERE canvas_id = ?1 AND sequence >= start_sequence AND sequence < end_sequence)`,
    [canvasId],
  );
}

/** Matches the rows of the table ?3 in the version ?2 of the canvas ?1. */
const VERSION_TABLE_CONDITION = `canvas_id = ?1 AND table_name = ?3 AND start_sequence <= ?2
  AND (end_sequence IS NULL OR end_sequence > ?2)`;

/**
 * Leaves out the rows that are not valid records, and rejects once `signal` aborts. A version without
 * order rows has the order of first storage.
 */
export async function readVersionContent(
  connection: SqlConnection,
  { canvasId, sequence }: VersionKey,
  signal?: AbortSignal,
): Promise<VersionContent> {
  const readRows = (tableName: VersionRow['tableName']) =>
    connection.getRows<StoredRecordRow>(
      `SELECT id, data FROM version_records WHERE ${VERSION_TABLE_CONDITION}`,
      [canvasId, sequence, tableName],
    );
  const [canvasRow] = await readRows('canvas');
  const orderedIds = listOrderedIds((await readRows('order')).map(({ data }) => data));

  const entries = [];
  for (const table of TABLE_NAMES) {
    const rowIds = await queryRowIds(
      connection,
      `SELECT rowid FROM version_records AS stored WHERE ${VERSION_TABLE_CONDITION}
       ORDER BY (SELECT min(rowid) FROM version_records
                 WHERE canvas_id = ?1 AND table_name = ?3 AND id = stored.id)`,
      [canvasId, sequence, table],
    );
    const records = await readRecords(
      connection,
      table,
      { sqlTable: 'version_records', rowIds },
      { onDamage: ignoreDamage, onBatchRead: () => throwIfAborted(signal) },
    );
    const isOrdered = ORDERED_TABLES.some((orderedTable) => orderedTable === table);
    entries.push([table, isOrdered ? sortRecords(records, orderedIds) : records]);
  }
  return {
    canvas: canvasRow && parseRecord(canvasRow, 'canvas', isCanvas, ignoreDamage),
    tables: Object.fromEntries(entries) as LoadedTables,
  };
}

export async function readDifferingRows(
  connection: SqlConnection,
  canvasId: string,
  earlierSequence: number,
  laterSequence: number,
): Promise<DifferingRows> {
  const readRows = (indexName: string, condition: string) =>
    connection.getRows<VersionRow>(
      `SELECT table_name AS tableName, id, data FROM version_records INDEXED BY ${indexName}
       WHERE canvas_id = ?1 AND ${condition}`,
      [canvasId, earlierSequence, laterSequence],
    );
  return {
    earlierRows: await readRows(
      'version_records_by_end',
      'start_sequence <= ?2 AND end_sequence > ?2 AND end_sequence <= ?3',
    ),
    laterRows: await readRows(
      'version_records_by_start',
      'start_sequence > ?2 AND start_sequence <= ?3 AND (end_sequence IS NULL OR end_sequence > ?3)',
    ),
  };
}

/** A version before its references are repaired. `canvas` is absent when its row is unreadable. */
export interface VersionContent {
  canvas?: Canvas;
  tables: LoadedTables;
}

function parseTable<Table extends TableName>(rows: readonly VersionRow[], table: Table) {
  const records = new Map<string, RecordsByTable[Table]>();
  for (const row of rows) {
    if (row.tableName !== table) continue;
    const record = parseRecord(row, table, RECORD_VALIDATORS[table], ignoreDamage);
    if (record) records.set(row.id, record);
  }
  return records;
}

/** Leaves out the rows that are not valid records. */
export function parseVersionRows(rows: readonly VersionRow[]): VersionContent {
  const canvasRow = rows.find(({ tableName }) => tableName === 'canvas');
  return {
    canvas: canvasRow && parseRecord(canvasRow, 'canvas', isCanvas, ignoreDamage),
    tables: mapTables<LoadedTables>(
      <Table extends TableName>(table: Table) => parseTable(rows, table) as LoadedTables[Table],
    ),
  };
}

/** The earlier version, in new tables that share their unchanged records with `later`. */
export function deriveEarlierContent(
  later: VersionContent,
  { earlierRows, laterRows }: DifferingRows,
): VersionContent {
  const earlier = parseVersionRows(earlierRows);
  const tables = mapTables<LoadedTables>(<Table extends TableName>(table: Table) => {
    const records = new Map<string, RecordsByTable[Table]>(later.tables[table]);
    for (const { tableName, id } of laterRows) if (tableName === table) records.delete(id);
    earlier.tables[table].forEach((record, id) => records.set(id, record));
    return records as LoadedTables[Table];
  });
  return { canvas: earlier.canvas ?? later.canvas, tables };
}
