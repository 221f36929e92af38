import type { RecordsByTable, TableName } from '../model/records';
import type { SqlConnection, SqlValue } from '../services/database';
import { BATCH_RECORD_COUNT } from './database';
import type { DamageListener } from './validation/damage';
import { parseRecord, type StoredRecordRow } from './validation/parseRecord';
import { RECORD_VALIDATORS } from './validation/recordValidators';

/** Rows of one SQL table, in the order in which they are read. */
interface RowSelection {
  sqlTable: TableName | 'version_records';
  rowIds: readonly number[];
}

/** The rowids that the query `sql` selects, in its order. They cross from native code as one value. */
export async function queryRowIds(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[],
): Promise<number[]> {
  const [row] = await connection.getRows<{ rowIds: string }>(
    `SELECT json_group_array(rowid) AS rowIds FROM (${sql})`,
    parameters,
  );
  return JSON.parse(row?.rowIds ?? '[]') as number[];
}

/** Reads BATCH_RECORD_COUNT rows per statement, so that parsing them never blocks the thread for long. */
export async function readRecords<Table extends TableName>(
  connection: SqlConnection,
  table: Table,
  { sqlTable, rowIds }: RowSelection,
  { onDamage, onBatchRead }: { onDamage: DamageListener; onBatchRead?(rowCount: number): void },
): Promise<Map<string, RecordsByTable[Table]>> {
  const records = new Map<string, RecordsByTable[Table]>();
  for (let start = 0; start < rowIds.length; start += BATCH_RECORD_COUNT) {
    const rows = await connection.getRows<StoredRecordRow>(
      `SELECT stored.id, stored.data FROM json_each(?) AS entry CROSS JOIN ${sqlTable} AS stored
       WHERE stored.rowid = entry.value ORDER BY entry.key`,
      [JSON.stringify(rowIds.slice(start, start + BATCH_RECORD_COUNT))],
    );
    for (const row of rows) {
      const record = parseRecord(row, table, RECORD_VALIDATORS[table], onDamage);
      if (record) records.set(row.id, record);
    }
    onBatchRead?.(rows.length);
  }
  return records;
}
