import { z } from 'zod';

import { buildMatrix } from '../../analysis/matrices/buildMatrix';
import { buildTable, getTotals } from '../../analysis/tables/buildTable';
import { getColumnKey, getColumnTitle } from '../../analysis/tables/columns';
import { isSameName } from '../../model/identity';
import { FIELD_COLUMN_KINDS, type TableColumn } from '../../model/savedTable';
import { formatCount } from '../../model/wording/wording';
import { RELATIONSHIP_TYPES } from '../../notation/relationshipTypes';
import { formatElement, formatReference, quoteText } from '../modelText';
import { ELEMENT_TYPE_NAME, resolveElementType } from './lookup';
import { formatPage, PAGE_PARAMETERS } from './paging';
import { createKeywordSchema, defineTool } from './tool';

const MAX_CELL_LENGTH = 400;

function toColumn(name: string): TableColumn {
  const kind = FIELD_COLUMN_KINDS.find((field) =>
    isSameName(getColumnTitle({ kind: field }), name),
  );
  return kind ? { kind } : { kind: 'property', name };
}

export const queryTableTool = defineTool({
  label: 'Query tables',
  description:
    'Lists elements with the given columns, filtered and sorted, and sums the numeric columns.',
  isEditing: false,
  schema: z.object({
    types: z.array(ELEMENT_TYPE_NAME).describe('Default: all').optional(),
    columns: z.array(z.string()).describe('Property names, Description, or Views for a count'),
    filters: z
      .array(
        z.object({
          column: z.string(),
          values: z.array(z.string()).describe('"" is a blank cell').optional(),
          min: z.string().optional(),
          max: z.string().optional(),
        }),
      )
      .optional(),
    sortBy: z.string().optional(),
    isDescending: z.boolean().optional(),
    ...PAGE_PARAMETERS,
  }),
  run(request, { batch: { model }, maxResultLength }) {
    const { types = [], columns, filters = [], sortBy, isDescending = false } = request;
    // A filter or sort order on a column that the table lacks would be ignored.
    const names = [...columns, ...filters.map(({ column }) => column), ...(sortBy ? [sortBy] : [])];
    const columnsByKey = new Map(names.map(toColumn).map((item) => [getColumnKey(item), item]));
    const table = buildTable(model, {
      elementTypes: types.map(resolveElementType),
      columns: [...columnsByKey.values()],
      filters: filters.map((filter) => ({ ...filter, column: toColumn(filter.column) })),
      sortOrder: sortBy ? { column: toColumn(sortBy), isDescending } : undefined,
    });
    const heading = [
      `${formatCount(table.rows.length, 'row')}.`,
      ...getTotals(table).map(({ column, sum }) => `Sum of ${quoteText(column.title)}: ${sum}.`),
      ['Element', ...table.columns.map(({ title }) => quoteText(title))].join(' | '),
    ].join('\n');
    const rows = table.rows.map(({ element, cells }) =>
      [
        formatElement(model, element),
        ...cells.map((cell) => quoteText(cell, MAX_CELL_LENGTH)),
      ].join(' | '),
    );
    return formatPage(heading, rows, request, maxResultLength);
  },
});

export const queryMatrixTool = defineTool({
  label: 'Query matrices',
  description:
    'For each element of sourceType, lists the elements of targetType that it has this relationship to: directly, or derived through a chain such as component, service, process.',
  isEditing: false,
  schema: z.object({
    sourceType: ELEMENT_TYPE_NAME,
    relationshipType: createKeywordSchema(RELATIONSHIP_TYPES),
    targetType: ELEMENT_TYPE_NAME,
    ...PAGE_PARAMETERS,
  }),
  run({ sourceType, relationshipType, targetType, ...page }, { batch, maxResultLength }) {
    const { model } = batch;
    const matrix = buildMatrix(model, {
      sourceType: resolveElementType(sourceType),
      relationshipType,
      targetType: resolveElementType(targetType),
      isIndirectShown: true,
    });
    const rows = matrix.rows.map(({ element, cells }) => {
      const targets = matrix.columns.flatMap((column, index) => {
        if (!cells[index]) return [];
        const suffix = cells[index] === 'indirect' ? ' (derived)' : '';
        return formatReference(model, column.element) + suffix;
      });
      return `${formatReference(model, element)}: ${targets.join(', ') || 'none'}`;
    });
    return formatPage(`${formatCount(rows.length, 'row')}.`, rows, page, maxResultLength);
  },
});
