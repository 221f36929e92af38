import { getElementDisplayName } from '../../model/queries/queries';
import { insertByText } from '../../model/queries/sorting';
import { filterElements } from '../elements';
import { keepsParser } from '../values/valueParser';
import {
  createRowReader,
  getCellText,
  readTable,
  resolveColumn,
  type ResolvedColumn,
  type Table,
  type TableLayout,
  type TableRow,
  type TableSource,
} from './buildTable';

/** For more changes, reading the table again is faster. */
const MAX_CHANGED_ROW_COUNT = 200;

/** Of an added row there is no `before`, and of a removed one no `after`. */
interface RowChange {
  before?: TableRow;
  after?: TableRow;
}

function getRowName({ element }: TableRow): string {
  return getElementDisplayName(element);
}

/** Undefined when there are too many. Records are immutable, so an unchanged one is the same object. */
function findRowChanges(
  rowsById: ReadonlyMap<string, TableRow>,
  model: TableSource,
  { elementTypes, columns }: TableLayout,
): RowChange[] | undefined {
  const elements = filterElements(model, elementTypes);
  const changed = elements.filter((element) => rowsById.get(element.id)?.element !== element);
  if (changed.length > MAX_CHANGED_ROW_COUNT) return undefined;
  const readRow = createRowReader(model, columns);
  const changes: RowChange[] = changed.map((element) => ({
    before: rowsById.get(element.id),
    after: readRow(element),
  }));
  const addedCount = changes.filter(({ before }) => !before).length;
  if (rowsById.size + addedCount === elements.length) return changes;

  const keptIds = new Set(elements.map(({ id }) => id));
  for (const [id, before] of rowsById) if (!keptIds.has(id)) changes.push({ before });
  return changes.length > MAX_CHANGED_ROW_COUNT ? undefined : changes;
}

function applyRowChanges(previousRows: readonly TableRow[], changes: RowChange[]): TableRow[] {
  const rows = [...previousRows];
  for (const { before, after } of changes) {
    if (before && after && getRowName(before) === getRowName(after)) {
      rows[rows.indexOf(before)] = after;
      continue;
    }
    if (before) rows.splice(rows.indexOf(before), 1);
    if (after) insertByText(rows, after, getRowName);
  }
  return rows;
}

function keepsColumnParser({ parser }: ResolvedColumn, index: number, change: RowChange): boolean {
  const before = change.before ? getCellText(change.before, index) : '';
  const after = change.after ? getCellText(change.after, index) : '';
  return keepsParser(parser, before, after);
}

/** Returns `readTable` for one layout, which rereads only the rows that changed since its last call. */
export function createTableReader(layout: TableLayout): (model: TableSource) => Table {
  const hasViewCount = layout.columns.some(({ kind }) => kind === 'viewCount');
  let last: { nodes: TableSource['nodes']; table: Table } | undefined;
  let rowsById = new Map<string, TableRow>();

  function readAllRows(model: TableSource): Table {
    const table = readTable(model, layout);
    rowsById = new Map(table.rows.map((row) => [row.element.id, row]));
    return table;
  }

  function updateRows(table: Table, changes: RowChange[]): Table {
    if (changes.length === 0) return table;
    for (const { before, after } of changes) {
      if (after) rowsById.set(after.element.id, after);
      else if (before) rowsById.delete(before.element.id);
    }
    const rows = applyRowChanges(table.rows, changes);
    const columns = table.columns.map((column, index) =>
      changes.every((change) => keepsColumnParser(column, index, change))
        ? column
        : resolveColumn(column.definition, index, rows),
    );
    return { columns, rows };
  }

  return (model) => {
    const previous = hasViewCount && last?.nodes !== model.nodes ? undefined : last?.table;
    const changes = previous && findRowChanges(rowsById, model, layout);
    const table = previous && changes ? updateRows(previous, changes) : readAllRows(model);
    last = { nodes: model.nodes, table };
    return table;
  };
}
