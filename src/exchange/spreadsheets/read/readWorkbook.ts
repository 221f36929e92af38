import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { Zip, type ZipInputFile } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { runTaskInSlices, type PausableTask } from '../../../tasks/pausableTask';
import { logError } from '../../../logging/log';
import {
  MAX_SHEET_COLUMN_COUNT,
  MAX_SHEET_ROW_NUMBER,
  MAX_WORKBOOK_CELL_COUNT,
} from '../../limits';
import { createSheetRefusal, RefusalError } from '../../refusal';
import { listZipEntries, type ZipEntry } from '../../sources/zipArchive';
import { replaceControls } from '../../xml/controlCharacters';
import { normalizeCell, type Worksheet } from '../sheet';
import { MAX_FILLED_ROW_COUNT } from './sheetSize';

const XML_PATH = /\.xml(\.rels)?$/;
/** Parts that hold no cell value. A calculation chain or a pivot cache can be as large as the sheets. */
const UNUSED_PATH =
  /^(docProps|customXml)\/|^xl\/(calcChain\.xml$|(theme|pivotCache|pivotTables|drawings|charts|externalLinks)\/)/;
/** The address of a row or a cell, and the rest of its tag. */
const ADDRESS = /<(?:\w+:)?(row|c)\s(?:[^<>]*?\s)?r\s*=\s*["']([^"'<>\d]*)([^"'<>]*)["']([^<>]*)>/g;
const LETTER_COUNT = 26;
const CHAR_CODE_BEFORE_A = 64;
/** Excel shows no more, and stores 0.1 + 0.2 as 0.30000000000000004. */
const SIGNIFICANT_DIGIT_COUNT = 15;

interface Part extends ZipEntry {
  content: Uint8Array<ArrayBuffer>;
}

function getColumnNumber(letters: string): number {
  let number = 0;
  for (let index = 0; index < letters.length; index++)
    number = number * LETTER_COUNT + letters.charCodeAt(index) - CHAR_CODE_BEFORE_A;
  return number;
}

/**
 * The cells that read-excel-file allocates for a part: it fills the whole rectangle up to the last
 * value, however far away. Throws a RefusalError for a part past the row or column limit.
 */
function countSpannedCells(xml: string): number {
  let [lastRowNumber, lastCellRowNumber, lastColumnNumber, filledRowCount] = [0, 0, 1, 0];
  for (const match of xml.matchAll(ADDRESS)) {
    // Without a JIT, array destructuring allocates an iterator per cell.
    const { 1: tagName, 2: letters = '', 3: digits, 4: rest = '' } = match;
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

/** fflate's zipSync would compute each checksum again, which takes as long as inflating. */
function storeParts(parts: readonly Part[]): ArrayBuffer {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const { path, checksum, content } of parts) {
    const file: ZipInputFile = {
      filename: path,
      size: content.length,
      crc: checksum,
      compression: 0,
    };
    archive.add(file);
    file.ondata?.(null, content, true);
  }
  archive.end();

  const bytes = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes.buffer;
}

/**
 * The workbook's XML parts as an uncompressed archive. read-excel-file would inflate them without a
 * limit, and a large one in a Web Worker, which Hermes lacks.
 */
function* unpackWorkbook(bytes: Uint8Array): PausableTask<ArrayBuffer> {
  const parts: Part[] = [];
  let cellCount = 0;
  for (const entry of listZipEntries(bytes)) {
    if (!XML_PATH.test(entry.path) || UNUSED_PATH.test(entry.path)) continue;
    const content = yield* entry.createReadTask();
    parts.push({ ...entry, content });
    cellCount += countSpannedCells(legacyHookDecode(content));
  }
  if (cellCount > MAX_WORKBOOK_CELL_COUNT) throw createSheetRefusal({ code: 'tooManyCells' });
  return storeParts(parts);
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
export async function readWorkbook(bytes: Uint8Array): Promise<Worksheet[]> {
  try {
    const sheets = await readXlsxFile(await runTaskInSlices(unpackWorkbook(bytes)));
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
