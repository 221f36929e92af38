import { getNameKey } from '../../model/identity';
import { appendToGroup } from '../../model/queries/references';
import { sortByText } from '../../model/queries/sorting';
import { createTextMatcher } from '../../model/queries/textSearch';
import type { Element, Model } from '../../model/records';
import type { ColumnFilter, SortOrder, TableColumn, TableQuery } from '../../model/savedTable';
import { listElements } from '../elements';
import { createValueParser, type ValueParser } from '../values/valueParser';
import { canHoldAmounts, createCellReader, getColumnKey, getColumnTitle } from './columns';

export interface TableRow {
  element: Element;
  /** One text per column, as it is stored. */
  cells: readonly string[];
}

export interface ResolvedColumn {
  definition: TableColumn;
  key: string;
  title: string;
  /** Derived from all elements of the table's types, so that a filter does not change it. */
  parser: ValueParser;
  /** Whether the column has a total, and its integers are shown with separators. */
  hasAmounts: boolean;
}

export interface Table {
  columns: readonly ResolvedColumn[];
  rows: readonly TableRow[];
}

export type TableSource = Pick<Model, 'elements' | 'nodes'>;
export type TableLayout = Pick<TableQuery, 'elementTypes' | 'columns'>;

export function createRowReader(
  model: TableSource,
  columns: readonly TableColumn[],
): (element: Element) => TableRow {
  const readers = columns.map((column) => createCellReader(model, column));
  return (element) => ({ element, cells: readers.map((readCell) => readCell(element)) });
}

export function resolveColumn(
  definition: TableColumn,
  columnIndex: number,
  rows: readonly TableRow[],
): ResolvedColumn {
  const canHoldValues = definition.kind === 'property' || definition.kind === 'viewCount';
  const parser = createValueParser(
    canHoldValues ? rows.map((row) => getCellText(row, columnIndex)) : [],
  );
  return {
    definition,
    key: getColumnKey(definition),
    title: getColumnTitle(definition),
    parser,
    hasAmounts: parser.isSummable && canHoldAmounts(definition),
  };
}

/** All rows in order of name, before any filter. */
export function readTable(model: TableSource, { elementTypes, columns }: TableLayout): Table {
  const rows = listElements(model, elementTypes).map(createRowReader(model, columns));
  return { columns: columns.map((column, index) => resolveColumn(column, index, rows)), rows };
}

export function getCellText(row: TableRow, columnIndex: number): string {
  return row.cells[columnIndex] ?? '';
}

export function getColumnIndex({ columns }: Table, column: TableColumn): number {
  return columns.findIndex(({ key }) => key === getColumnKey(column));
}

/** A filter on a column that the table lacks passes every row. */
function createRowFilter(table: Table, filter: ColumnFilter): (row: TableRow) => boolean {
  const index = getColumnIndex(table, filter.column);
  const parser = table.columns[index]?.parser;
  if (!parser) return () => true;
  const valueKeys = filter.values && new Set(filter.values.map(getNameKey));
  const min = parser.parse(filter.min ?? '');
  const max = parser.parseUpperLimit(filter.max ?? '');
  return (row) => {
    const text = getCellText(row, index);
    if (valueKeys && !valueKeys.has(getNameKey(text))) return false;
    if (min === undefined && max === undefined) return true;
    const value = parser.parse(text);
    return value !== undefined && value >= (min ?? value) && value <= (max ?? value);
  };
}

/** In either direction: numbers or dates, then other texts, then blank cells. Ties keep their order. */
function sortRows(table: Table, rows: TableRow[], { column, isDescending }: SortOrder): TableRow[] {
  const index = getColumnIndex(table, column);
  const parser = table.columns[index]?.parser;
  if (!parser) return rows;
  if (column.kind === 'name') return isDescending ? rows.reverse() : rows;

  const valueRows: { row: TableRow; value: number }[] = [];
  const rowsByText = new Map<string, TableRow[]>();
  for (const row of rows) {
    const text = getCellText(row, index);
    const value = parser.parse(text);
    if (value === undefined) appendToGroup(rowsByText, text.trim(), row);
    else valueRows.push({ row, value: isDescending ? -value : value });
  }
  valueRows.sort((first, second) => first.value - second.value);
  const texts = sortByText([...rowsByText.keys()].filter(Boolean), (text) => text);
  if (isDescending) texts.reverse();
  const textRows = [...texts, ''].flatMap((text) => rowsByText.get(text) ?? []);
  return valueRows.map(({ row }) => row).concat(textRows);
}

/** `table` with the rows that pass the filters and contain `searchText`, in the query's order. */
export function arrangeTable(
  table: Table,
  { filters = [], sortOrder }: Pick<TableQuery, 'filters' | 'sortOrder'>,
  searchText = '',
): Table {
  const matchesSearch = createTextMatcher(searchText);
  const rowFilters = filters.map((filter) => createRowFilter(table, filter));
  if (searchText !== '') rowFilters.push((row) => matchesSearch(...row.cells));
  const rows = rowFilters.reduce((kept, passes) => kept.filter(passes), [...table.rows]);
  return { columns: table.columns, rows: sortOrder ? sortRows(table, rows, sortOrder) : rows };
}

export function buildTable(model: Model, query: TableQuery): Table {
  return arrangeTable(readTable(model, query), query);
}

interface ColumnTotal {
  column: ResolvedColumn;
  sum: number;
}

/** The sum of each property column that holds numbers in one unit. */
export function getTotals({ columns, rows }: Table): ColumnTotal[] {
  return columns.flatMap((column, index) => {
    if (!column.hasAmounts) return [];
    const sum = rows.reduce(
      (sum, row) => sum + (column.parser.parse(getCellText(row, index)) ?? 0),
      0,
    );
    return [{ column, sum }];
  });
}
