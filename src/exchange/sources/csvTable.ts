import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';

import { RefusalError, type CsvTableKind } from '../refusal';
import { findUndecodableIndex } from '../invalidBytes';
import { ARCHI_ESCAPE } from '../spreadsheets/formulaEscapes';
import { replaceControls } from '../xml/controlCharacters';

export const DELIMITERS = [',', ';', '\t', '|'];
/** The header is looked for within this many bytes, below any title or comment rows. */
const HEADER_BYTE_COUNT = 2048;
/** Archi's "Excel compatible" option writes `="007"` to protect leading zeros and spaces. */
export const EXCEL_LITERAL = /^="([\s\S]*)"$/;

/** The columns that identify each file, in the order in which they are tried. */
const REQUIRED_COLUMNS: readonly (readonly [CsvTableKind, readonly string[]])[] = [
  ['relations', ['id', 'type', 'source', 'target']],
  ['elements', ['id', 'type', 'name']],
  ['properties', ['id', 'key', 'value']],
];

export interface CsvTable {
  kind: CsvTableKind;
  /** As the file spells them. */
  columnNames: string[];
  /** Each row's cells by lower-case column name. */
  rows: Map<string, string>[];
}

function getColumnKey(name: string): string {
  return name.trim().toLowerCase();
}

function findKind(row: readonly string[]): CsvTableKind | undefined {
  const keys = row.map(getColumnKey);
  return REQUIRED_COLUMNS.find(([, columns]) => columns.every((key) => keys.includes(key)))?.[0];
}

function readCell(text: string): string {
  return EXCEL_LITERAL.exec(text)?.[1] ?? ARCHI_ESCAPE.unescapeCell(text);
}

function parseRows(text: string, delimiter: string) {
  return Papa.parse<string[]>(text, { delimiter, comments: '#', skipEmptyLines: 'greedy' });
}

/** Undefined for a file that is not one of Archi's CSV files, which are known by their header. */
export function readCsvTable(bytes: Uint8Array): CsvTable | undefined {
  const head = legacyHookDecode(bytes.subarray(0, HEADER_BYTE_COUNT));
  if (head.trimStart().startsWith('<')) return undefined;
  const delimiter = DELIMITERS.find((candidate) => parseRows(head, candidate).data.some(findKind));
  if (!delimiter) return undefined;

  const text = replaceControls(legacyHookDecode(bytes));
  const { data, errors } = parseRows(text, delimiter);
  const headerIndex = data.findIndex(findKind);
  const columnNames = data[headerIndex] ?? [];
  const kind = findKind(columnNames);
  if (!kind) return undefined;
  if (findUndecodableIndex(bytes, text) !== undefined)
    throw new RefusalError({ code: 'legacyCsvEncoding', table: kind });
  if (errors[0])
    throw new RefusalError({ code: 'damagedCsv', table: kind, row: (errors[0].row ?? 0) + 1 });

  const keys = columnNames.map(getColumnKey);
  const rows = data.slice(headerIndex + 1).map((cells, index) => {
    if (cells.slice(keys.length).some((cell) => cell.trim()))
      throw new RefusalError({ code: 'damagedCsv', table: kind, row: headerIndex + index + 2 });
    return new Map(keys.map((key, column) => [key, readCell(cells[column] ?? '')]));
  });
  return { kind, columnNames, rows };
}
