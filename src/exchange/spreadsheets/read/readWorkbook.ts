import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { logError } from '../../../logging/log';
import {
  MAX_SHEET_COLUMN_COUNT,
  MAX_SHEET_ROW_NUMBER,
  MAX_WORKBOOK_CELL_COUNT,
} from '../../limits';
import { createSheetRefusal, RefusalError } from '../../refusal';
import { listZipEntries } from '../../sources/zipArchive';
import { replaceControls } from '../../xml/controlCharacters';
import { normalizeCell, type Sheet } from '../sheet';
import { MAX_FILLED_ROW_COUNT } from './sheetSize';

const XML_PATH = /\.xml(\.rels)?$/;
/** The address of a row or a cell, and the rest of its tag. */
const ADDRESS = /<(?:\w+:)?(row|c)\s(?:[^<>]*?\s)?r\s*=\s*["']([^"'<>\d]*)([^"'<>]*)["']([^<>]*)>/g;
const LETTER_COUNT = 26;
const CHAR_CODE_BEFORE_A = 64;
/** Excel shows no more, and stores 0.1 + 0.2 as 0.30000000000000004. */
const SIGNIFICANT_DIGIT_COUNT = 15;

function getColumnNumber(letters: string): number {
  let number = 0;
  for (const letter of letters)
    number = number * LETTER_COUNT + letter.charCodeAt(0) - CHAR_CODE_BEFORE_A;
  return number;
}

/**
 * The cells that read-excel-file allocates for a part: it fills the whole rectangle up to the last
 * value, however far away. Throws a RefusalError for a part past the row or column limit.
 */
function countSpannedCells(xml: string): number {
  let [lastRowNumber, lastCellRowNumber, lastColumnNumber, filledRowCount] = [0, 0, 1, 0];
  for (const [, tagName, letters = '', digits, rest = ''] of xml.matchAll(ADDRESS)) {
    const rowNumber = Number(digits);
    if (!(rowNumber <= MAX_SHEET_ROW_NUMBER)) throw createSheetRefusal({ code: 'tooManyRows' });
    lastRowNumber = Math.max(lastRowNumber, rowNumber);
    if (tagName === 'row' || rest.endsWith('/')) continue;
    if (rowNumber !== lastCellRowNumber) filledRowCount++;
    if (filledRowCount > MAX_FILLED_ROW_COUNT) throw createSheetRefusal({ code: 'tooManyRows' });
    lastCellRowNumber = rowNumber;
    lastColumnNumber = Math.max(lastColumnNumber, getColumnNumber(letters));
  }
  if (lastColumnNumber > MAX_SHEET_COLUMN_COUNT)
    throw createSheetRefusal({ code: 'tooManyColumns' });
  return Math.max(lastRowNumber, lastCellRowNumber * lastColumnNumber);
}

/**
 * The workbook's XML parts as an uncompressed archive. read-excel-file would inflate them without a
 * limit, and a large one in a Web Worker, which Hermes lacks.
 */
function unpackWorkbook(bytes: Uint8Array): ArrayBuffer {
  const parts = listZipEntries(bytes)
    .filter(({ path }) => XML_PATH.test(path))
    .map(({ path, readBytes }) => [path, readBytes()] as const);
  const cellCount = parts.reduce(
    (sum, [, content]) => sum + countSpannedCells(legacyHookDecode(content)),
    0,
  );
  if (cellCount > MAX_WORKBOOK_CELL_COUNT) throw createSheetRefusal({ code: 'tooManyCells' });
  return zipSync(Object.fromEntries(parts), { level: 0 }).buffer;
}

/** A date becomes ISO 8601, with its time unless that is midnight. */
function formatCell(value: unknown): string {
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  if (value instanceof Date)
    return value
      .toISOString()
      .replace(/(T00:00:00)?\.\d+Z$/, '')
      .replace('T', ' ');
  return typeof value === 'string' ? normalizeCell(replaceControls(value)) : '';
}

/** Rejects with a RefusalError. A formula counts by its last calculated value. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(unpackWorkbook(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({ number: index + 1, cells: values.map(formatCell) }))
        .filter(({ cells }) => cells.some(Boolean)),
    }));
  } catch (error) {
    const code = error instanceof RefusalError ? error.refusal.code : undefined;
    if (code === 'spreadsheet') throw error;
    logError('Reading a workbook failed', error);
    throw createSheetRefusal({ code: code === 'expandsTooFar' ? code : 'damagedWorkbook' });
  }
}
