import type { IdMap } from '../ids';
import {
  getTable,
  mapTables,
  type Canvas,
  type Model,
  type RecordsByTable,
  type TableName,
} from '../records';

type MutableTables = {
  readonly [Table in TableName]: IdMap<RecordsByTable[Table]> & Map<string, RecordsByTable[Table]>;
};

/**
 * A merge's result while it is built. Its tables are mutated, so it must not reach a query that
 * caches an index per table.
 */
export interface WorkingModel extends MutableTables, Pick<Model, 'images'> {
  canvas: Canvas;
}

export function createWorkingModel(model: Model): WorkingModel {
  return {
    ...model,
    ...mapTables<MutableTables>(<Table extends TableName>(table: Table) => {
      const records = new Map<string, RecordsByTable[Table]>();
      for (const record of getTable(model, table).values()) records.set(record.id, record);
      return records as MutableTables[Table];
    }),
  };
}

export function putRecord<Table extends TableName>(
  tables: MutableTables,
  table: Table,
  record: RecordsByTable[Table],
): void {
  const records: Map<string, RecordsByTable[Table]> = tables[table];
  records.set(record.id, record);
}
