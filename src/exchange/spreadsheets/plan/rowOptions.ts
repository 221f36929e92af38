import type { ElementType } from '../../../notation/elementTypes';
import type { RelationshipType } from '../../../notation/relationshipTypes';
import { findHeader, getHeaderType, matchColumns, type SheetColumn } from '../columns';
import type { Worksheet, SheetRow } from '../sheet';

/** How a sheet is to be read. The user can correct each of these. */
export interface RowOptions {
  sheet: Worksheet;
  /** Undefined when every row is data. */
  header: SheetRow | undefined;
  columns: readonly SheetColumn[];
  /** Of the rows that name none. Without it, such a row can only update an element. */
  elementType?: ElementType;
  /** Of the rows that name none. */
  relationshipType: RelationshipType;
  shouldEraseBlanks: boolean;
}

export function matchHeader(
  sheet: Worksheet,
  header: SheetRow | undefined,
): Pick<RowOptions, 'sheet' | 'header' | 'columns'> {
  return { sheet, header, columns: matchColumns(sheet.rows, header) };
}

export function createRowOptions(sheet: Worksheet, elementType?: ElementType): RowOptions {
  const matched = matchHeader(sheet, findHeader(sheet.rows));
  const nameTitle = matched.columns.find(({ role }) => role === 'name')?.title ?? '';
  return {
    ...matched,
    elementType: elementType ?? getHeaderType(nameTitle),
    relationshipType: 'association',
    shouldEraseBlanks: false,
  };
}

export function listDataRows({ sheet, header }: RowOptions): SheetRow[] {
  return sheet.rows.filter(({ number }) => number > (header?.number ?? 0));
}
