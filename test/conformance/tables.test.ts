import { expect } from 'expect';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { buildMatrix, findIndirectPath } from '../../src/analysis/matrices/buildMatrix';
import { createMatrix, rankMatrixTypes } from '../../src/analysis/matrices/defaultMatrices';
import { buildTable } from '../../src/analysis/tables/buildTable';
import { listPropertyColumns } from '../../src/analysis/tables/defaultTables';
import { importModel } from '../../src/exchange/importModel';

const MODEL_DIRECTORY = path.join(process.env.REFERENCE_DIRECTORY, 'models');
const MATRIX_COUNT = 10;

for (const fileName of readdirSync(MODEL_DIRECTORY).filter((name) => name.endsWith('.xml'))) {
  const result = importModel(readFileSync(path.join(MODEL_DIRECTORY, fileName)));
  if (result.code === 'refused') continue;
  const { model } = result;

  test(`${fileName}: sorting by any property keeps every row`, () => {
    const query = { elementTypes: [], columns: listPropertyColumns(model, []) };
    const listIds = (sortOrder) =>
      buildTable(model, { ...query, sortOrder }).rows.map(({ element }) => element.id);

    for (const column of query.columns.slice(0, 10))
      expect(listIds({ column, isDescending: true }).sort()).toEqual(listIds(undefined).sort());
  });

  test(`${fileName}: an indirect cell has a path with a relationship of its type`, () => {
    for (const types of rankMatrixTypes(model).slice(0, MATRIX_COUNT)) {
      const query = createMatrix(model, types);
      const { rows, columns } = buildMatrix(model, query);
      const row = rows.find(({ cells }) => cells.includes('indirect'));
      if (!row) continue;
      const targetId = columns[row.cells.indexOf('indirect')].element.id;

      const steps = findIndirectPath(model, query, { sourceId: row.element.id, targetId });

      expect(steps.map(({ relationship }) => relationship.type)).toContain(query.relationshipType);
    }
  });
}
