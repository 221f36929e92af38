import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { runTaskInSlices, throwIfAborted } from '../../../tasks/pausableTask';
import { MAX_FILE_BYTE_COUNT } from '../../limits';
import { createSheetRefusal, RefusalError } from '../../refusal';
import { findUndecodableIndex } from '../../invalidBytes';
import { isZip } from '../../sources/zipArchive';
import { findHeader, findKnownHeader, isArchiPropertiesHeader } from '../columns';
import type { Worksheet } from '../sheet';
import { readDelimitedText } from './readDelimitedText';
import { readWorkbook } from './readWorkbook';
import { checkRowCount } from './sheetSize';

/** Includes the formats that are refused, so that they get a spreadsheet's advice. */
const SPREADSHEET_EXTENSION = /\.(csv|tsv|xlsx|xlsm|xls|ods|numbers)$/i;
/** An .xls file and an encrypted .xlsx file are both OLE compound files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** Markup, a PDF, or the run of NULs that binary data and UTF-16 without a byte order mark have. */
const FOREIGN_TEXT = /^\s*(<[?!a-z]|%PDF)|\0.?\0/i;

export interface Workbook {
  /** Those that have rows. */
  sheets: readonly Worksheet[];
  /** The first with a known header, because a cover sheet often comes before the data. */
  defaultSheet: Worksheet;
}

export function isSpreadsheetName(fileName: string): boolean {
  return SPREADSHEET_EXTENSION.test(fileName);
}

function decodeText(bytes: Uint8Array): string {
  if (COMPOUND_FILE_SIGNATURE.every((byte, index) => bytes[index] === byte))
    throw createSheetRefusal({ code: 'legacyWorkbook' });
  const text = legacyHookDecode(bytes);
  if (FOREIGN_TEXT.test(text)) throw createSheetRefusal({ code: 'notText' });
  const unreadableIndex = findUndecodableIndex(bytes, text);
  if (unreadableIndex === undefined) return text;
  const rowNumber = text.slice(0, unreadableIndex).split(/\r\n?|\n/).length;
  throw createSheetRefusal({ code: 'legacyEncoding', rowNumber });
}

async function readAllSheets(
  content: Uint8Array | string,
  signal?: AbortSignal,
): Promise<Worksheet[]> {
  if (content.length > MAX_FILE_BYTE_COUNT) throw createSheetRefusal({ code: 'tooLarge' });
  if (typeof content !== 'string' && isZip(content)) return readWorkbook(content);
  const text = typeof content === 'string' ? content : decodeText(content);
  const sheet = await runTaskInSlices(readDelimitedText(text), { signal });
  throwIfAborted(signal);
  return sheet ? [sheet] : [];
}

/** Reads the bytes of a CSV or .xlsx file, or pasted text. Rejects with a RefusalError, or on an abort. */
export async function readSheets(
  content: Uint8Array | string,
  signal?: AbortSignal,
): Promise<Workbook> {
  const sheets = (await readAllSheets(content, signal)).filter(({ rows }) => rows.length > 0);
  sheets.forEach(checkRowCount);
  const defaultSheet = sheets.find(({ rows }) => findKnownHeader(rows)) ?? sheets[0];
  if (!defaultSheet)
    throw createSheetRefusal({ code: typeof content === 'string' ? 'emptyClipboard' : 'noRows' });
  const header = findHeader(defaultSheet.rows);
  if (header && isArchiPropertiesHeader(header))
    throw new RefusalError({ code: 'partOfCsvSet', table: 'properties' });
  return { sheets, defaultSheet };
}
