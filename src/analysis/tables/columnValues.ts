import { getNameKey } from '../../model/identity';
import type { TableColumn } from '../../model/savedTable';
import { arrangeTable, getCellText, getColumnIndex, type Table } from './buildTable';

export interface ColumnValue {
  /** The first spelling among the cells. Empty for blank cells. */
  text: string;
  key: string;
  rowCount: number;
}

/** The distinct values of a column in ascending order. Spellings of one name count as one. */
export function listColumnValues(table: Table, column: TableColumn): ColumnValue[] {
  const columnIndex = getColumnIndex(table, column);
  const { rows } = arrangeTable(table, { sortOrder: { column, isDescending: false } });
  const valuesByKey = new Map<string, ColumnValue>();
  for (const row of rows) {
    const text = getCellText(row, columnIndex).trim();
    const key = getNameKey(text);
    const value = valuesByKey.get(key);
    if (value) value.rowCount++;
    else valuesByKey.set(key, { text, key, rowCount: 1 });
  }
  return [...valuesByKey.values()];
}
