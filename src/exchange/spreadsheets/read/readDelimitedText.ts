import Papa from 'papaparse';

import type { PausableTask } from '../../../tasks/pausableTask';
import { MAX_SHEET_COLUMN_COUNT, MAX_SHEET_ROW_NUMBER } from '../../limits';
import { createSheetRefusal } from '../../refusal';
import { DELIMITERS, EXCEL_LITERAL } from '../../sources/csvTable';
import { replaceControls } from '../../xml/controlCharacters';
import { findKnownHeader } from '../columns';
import { SPREADSHEET_ESCAPE } from '../formulaEscapes';
import { countFilledCells, normalizeCell, type Worksheet, type SheetRow } from '../sheet';
import { MAX_FILLED_ROW_COUNT } from './sheetSize';

const HEAD_LENGTH = 16 * 1024;
const CHUNK_LENGTH = 64 * 1024;
/** An empty row of a file that is read as one column, and so is not split at its delimiter. */
const ONLY_DELIMITERS = /^[,;|]*$/;

function readCell(text: string): string {
  if (text === '') return text;
  const cell = normalizeCell(replaceControls(text));
  return SPREADSHEET_ESCAPE.unescapeCell(cell.replace(EXCEL_LITERAL, '$1'));
}

/**
 * The delimiter that gives the widest known header, because a title above the header defeats Papa
 * Parse's own guess. The tab comes first, so that a single column keeps its commas.
 */
function findDelimiter(text: string): string {
  const head = text.slice(0, HEAD_LENGTH);
  const candidates = ['\t', ...DELIMITERS].flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(head, { delimiter, skipEmptyLines: 'greedy' });
    const header = findKnownHeader(data.map((cells, number) => ({ number, cells })));
    return header ? [{ delimiter, width: countFilledCells(header) }] : [];
  });
  const [widest] = candidates.sort((first, second) => second.width - first.width);
  if (widest) return widest.delimiter;
  const guess = Papa.parse(head, { delimitersToGuess: DELIMITERS, skipEmptyLines: 'greedy' });
  return guess.errors.some(({ type }) => type === 'Delimiter') ? '\t' : guess.meta.delimiter;
}

/** Reads CSV or pasted cells. Throws a RefusalError as soon as a limit is passed. */
export function* readDelimitedText(text: string): PausableTask<Worksheet> {
  // One file can mix line endings, and Papa Parse splits on only one kind. It also skips a byte
  // order mark at the start of its input without counting it, and joined files have several.
  const unifiedText = text.replace(/\r\n?/g, '\n').replace(/^\uFEFF+/gm, '');
  const delimiter = findDelimiter(unifiedText);
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  function addRow({ data, errors }: Papa.ParseStepResult<string[]>): void {
    rowNumber++;
    if (errors.length > 0) throw createSheetRefusal({ code: 'strayQuote', rowNumber });
    if (data.length > MAX_SHEET_COLUMN_COUNT) throw createSheetRefusal({ code: 'tooManyColumns' });
    const cells = data.map(readCell);
    const isEmpty = cells.length === 1 ? ONLY_DELIMITERS.test(cells.join()) : !cells.some(Boolean);
    if (!isEmpty) rows.push({ number: rowNumber, cells });
    if (rows.length > MAX_FILLED_ROW_COUNT || rowNumber > MAX_SHEET_ROW_NUMBER)
      throw createSheetRefusal({ code: 'tooManyRows' });
  }

  /** Reads the rows that start within CHUNK_LENGTH of `start`, and returns the index after them. */
  function readChunk(start: number): number {
    let end = unifiedText.length;
    Papa.parse<string[]>(unifiedText.slice(start), {
      delimiter,
      newline: '\n',
      // The fast mode splits the whole text before it reports the first row.
      fastMode: false,
      step(result, parser) {
        addRow(result);
        if (result.meta.cursor < CHUNK_LENGTH) return;
        end = start + result.meta.cursor;
        parser.abort();
      },
    });
    return end;
  }

  for (let start = 0; start < unifiedText.length; start = readChunk(start))
    yield start / unifiedText.length;
  return { name: '', rows };
}
