import { MAX_SHEET_ROW_COUNT } from '../../limits';
import { createSheetRefusal } from '../../refusal';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from '../columns';
import type { Worksheet } from '../sheet';

/** A reader stops here, before it knows how many rows are the header and its title. */
export const MAX_FILLED_ROW_COUNT = MAX_SHEET_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

/** Throws a RefusalError for more than MAX_SHEET_ROW_COUNT rows below the header. */
export function checkRowCount({ rows }: Worksheet): void {
  const header = findHeader(rows);
  const dataRowCount = rows.length - (header ? rows.indexOf(header) + 1 : 0);
  if (dataRowCount > MAX_SHEET_ROW_COUNT) throw createSheetRefusal({ code: 'tooManyRows' });
}
