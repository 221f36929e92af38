import { buildMatrix } from '../../../analysis/matrices/buildMatrix';
import { buildTable } from '../../../analysis/tables/buildTable';
import type { ValueParser } from '../../../analysis/values/valueParser';
import { getElementDisplayName } from '../../../model/queries/queries';
import type { Model } from '../../../model/records';
import type { MatrixQuery, SavedTable, TableQuery } from '../../../model/savedTable';
import { ELEMENT_DEFINITIONS } from '../../../notation/elementTypes';
import { RELATIONSHIP_DEFINITIONS } from '../../../notation/relationshipTypes';
import { formatPropertyHeader } from '../columns';

/** The first row is the header. */
export type CellGrid = (string | number)[][];

/** A number that a spreadsheet shows and saves with the same digits. A sign keeps a value text. */
const PLAIN_NUMBER = /^(0|[1-9]\d{0,9})(\.\d{0,4}[1-9])?$/;
const MATRIX_MARKS = { direct: 'Direct', indirect: 'Indirect' };

/** False for "1.234" in a column whose points separate thousands. A year counts as a number. */
function isPlainNumber(text: string, parser: ValueParser | undefined): boolean {
  return (
    PLAIN_NUMBER.test(text) && (parser?.kind === 'date' || parser?.parse(text) === Number(text))
  );
}

/** The type and the id are always written, so that the file can update a canvas or start one. */
function listElementCells(model: Model, query: TableQuery): CellGrid {
  const { columns, rows } = buildTable(model, query);
  const hasType = columns.some(({ definition }) => definition.kind === 'type');
  const header = columns.map(({ definition, title }) =>
    definition.kind === 'property' ? formatPropertyHeader(title) : title,
  );
  return [
    [...header, ...(hasType ? [] : ['Type']), 'ID'],
    ...rows.map(({ element, cells }) => [
      ...cells.map((text, index) =>
        isPlainNumber(text, columns[index]?.parser) ? Number(text) : text,
      ),
      ...(hasType ? [] : [ELEMENT_DEFINITIONS[element.type].label]),
      element.id,
    ]),
  ];
}

function listMatrixCells(model: Model, query: MatrixQuery): CellGrid {
  const { columns, rows } = buildMatrix(model, query);
  const caption = [
    ELEMENT_DEFINITIONS[query.sourceType].label,
    RELATIONSHIP_DEFINITIONS[query.relationshipType].phrase,
    ELEMENT_DEFINITIONS[query.targetType].label,
  ].join(' ');
  return [
    [caption, ...columns.map(({ element }) => getElementDisplayName(element)), 'Total'],
    ...rows.map(({ element, cells, total }) => [
      getElementDisplayName(element),
      ...cells.map((cell) => (cell ? MATRIX_MARKS[cell] : '')),
      total,
    ]),
    ['Total', ...columns.map(({ total }) => total), ''],
  ];
}

/** With the table's filters and sort order. */
export function listTableCells(model: Model, table: SavedTable): CellGrid {
  return table.kind === 'table' ? listElementCells(model, table) : listMatrixCells(model, table);
}
