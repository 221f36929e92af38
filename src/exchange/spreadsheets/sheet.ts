export interface SheetRow {
  /** As a spreadsheet numbers it: from 1, and counting empty rows. */
  number: number;
  /** Trimmed, with line feeds as line breaks. */
  cells: readonly string[];
}

export interface Worksheet {
  /** Of a workbook's tab. Empty for CSV and pasted cells. */
  name: string;
  /** Without the empty rows. */
  rows: readonly SheetRow[];
}

export function normalizeCell(text: string): string {
  return text.trim().replace(/\r\n?/g, '\n');
}

export function countFilledCells({ cells }: SheetRow): number {
  return cells.filter(Boolean).length;
}
