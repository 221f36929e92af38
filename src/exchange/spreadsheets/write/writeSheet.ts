import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/universal-single-thread';

import { replaceControls } from '../../xml/controlCharacters';
import { SPREADSHEET_ESCAPE } from '../formulaEscapes';
import { normalizeCell } from '../sheet';
import type { CellGrid } from './tableCells';

/** Without it Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const MAX_SHEET_NAME_LENGTH = 31;
const FORBIDDEN_IN_SHEET_NAME = /[[\]:*?/\\'"&<>]/g;
/** In characters. */
const COLUMN_WIDTHS = { min: 10, max: 50, padding: 2 };

/**
 * Every text is quoted, so that a spreadsheet that splits on semicolons finds no formula inside one.
 * It is escaped as an import reads it, without the whitespace around it.
 */
export function writeCsv(grid: CellGrid): string {
  const rows = grid.map((cells) =>
    cells.map((cell) =>
      typeof cell === 'string' ? SPREADSHEET_ESCAPE.escapeCell(normalizeCell(cell)) : cell,
    ),
  );
  const text = Papa.unparse(rows, { quotes: (cell) => typeof cell === 'string' && cell !== '' });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

function formatSheetName(title: string): string {
  const name = replaceControls(title).replace(FORBIDDEN_IN_SHEET_NAME, ' ').trim();
  return name.slice(0, MAX_SHEET_NAME_LENGTH).replace(/[\uD800-\uDBFF]$/, '') || 'Table';
}

function getColumnWidth(grid: CellGrid, columnIndex: number): number {
  const { min, max, padding } = COLUMN_WIDTHS;
  const width = grid.reduce(
    (widest, cells) => Math.max(widest, String(cells[columnIndex] ?? '').length + padding),
    min,
  );
  return Math.min(width, max);
}

/** A text is stored as a string cell, which is never a formula. The header and first column stay in view. */
export async function writeWorkbook(grid: CellGrid, title: string): Promise<Uint8Array> {
  const rows = grid.map((cells, rowIndex) =>
    cells.map((cell) => {
      if (cell === '') return null;
      if (typeof cell === 'number') return cell;
      const value = replaceControls(cell);
      return rowIndex === 0 ? { value, fontWeight: 'bold' as const } : value;
    }),
  );
  const file = writeXlsxFile(rows, {
    sheet: formatSheetName(title),
    columns: grid[0]?.map((_, index) => ({ width: getColumnWidth(grid, index) })),
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
  });
  return new Uint8Array(await file.toArrayBuffer());
}
