import { countElementsByType } from '../../../analysis/elements';
import { createMatrix, rankMatrixTypes } from '../../../analysis/matrices/defaultMatrices';
import { createTable } from '../../../analysis/tables/defaultTables';
import { formatMatrixTypes, formatTableTypes } from '../../../analysis/tableWording';
import { sortByText } from '../../../model/queries/sorting';
import { createTextMatcher } from '../../../model/queries/textSearch';
import type { Model } from '../../../model/records';
import type { SavedTable } from '../../../model/savedTable';
import { formatCount } from '../../../model/wording/wording';

const SUGGESTED_TABLE_COUNT = 6;
const SUGGESTED_MATRIX_COUNT = 4;

export interface TableListRow {
  key: string;
  kind: SavedTable['kind'] | 'heading';
  title: string;
  detail?: string;
  saved?: SavedTable;
  /** Of a suggestion. */
  createTable?(): SavedTable;
}

function formatTypes(table: SavedTable): string {
  return table.kind === 'table' ? formatTableTypes(table.elementTypes) : formatMatrixTypes(table);
}

export function listSavedRows({ canvas }: Model): TableListRow[] {
  return sortByText(canvas.savedTables ?? [], ({ name }) => name).map((saved) => {
    const types = formatTypes(saved);
    const detail = types === saved.name ? undefined : types;
    return { key: saved.id, kind: saved.kind, title: saved.name, detail, saved };
  });
}

/** Tables of the most frequent types and relationships, except those that are saved already. */
export function listSuggestedRows(model: Model): TableListRow[] {
  const savedTitles = new Set(model.canvas.savedTables?.map(formatTypes));
  const tables = [...countElementsByType(model)].map(([type, count]) => ({
    kind: 'table' as const,
    title: formatTableTypes([type]),
    detail: formatCount(count, 'element'),
    createTable: () => createTable(model, type),
  }));
  const matrices = rankMatrixTypes(model).map((types) => ({
    kind: 'matrix' as const,
    title: formatMatrixTypes(types),
    createTable: () => createMatrix(model, types),
  }));
  return [...tables.slice(0, SUGGESTED_TABLE_COUNT), ...matrices.slice(0, SUGGESTED_MATRIX_COUNT)]
    .filter(({ title }) => !savedTitles.has(title))
    .map((row) => ({ ...row, key: row.title }));
}

/** The rows that match `query`, under the title of each section that has any. */
export function filterListRows(
  rowsBySection: Record<string, readonly TableListRow[]>,
  query: string,
): TableListRow[] {
  const matchesQuery = createTextMatcher(query);
  return Object.entries(rowsBySection).flatMap(([title, rows]): TableListRow[] => {
    const matches = rows.filter((row) => matchesQuery(row.title, row.detail ?? ''));
    return matches.length === 0 ? [] : [{ key: title, kind: 'heading', title }, ...matches];
  });
}
