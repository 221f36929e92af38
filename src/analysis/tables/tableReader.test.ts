import fc from 'fast-check';

import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { formatTableSummary } from '../tableWording';
import { readTable } from './buildTable';
import { buildCellCommands } from './cellEditing';
import { createTableReader } from './tableReader';

const COST = { kind: 'property', name: 'Cost' };
const LAYOUT = { elementTypes: ['Node'], columns: [{ kind: 'name' }, COST, { kind: 'viewCount' }] };
const MODEL = buildModel({ elements: { A: 'Node', B: 'Node', C: 'Node', Other: 'Device' } });

function editCell(model, id, column, text) {
  return applyOrThrow(model, buildCellCommands(model, id, column, text));
}

function describeTable(table) {
  return {
    cells: table.rows.map(({ cells }) => cells),
    kinds: table.columns.map(({ parser }) => parser.kind),
    summary: formatTableSummary(table, table.rows.length),
  };
}

it('keeps the rows that an edit does not touch', () => {
  const readEditedTable = createTableReader(LAYOUT);
  const [firstRow] = readEditedTable(MODEL).rows;

  const { rows } = readEditedTable(editCell(MODEL, 'B', COST, '10'));

  expect(rows[0]).toBe(firstRow);
});

it('gives the table that a complete read gives, after any edits', () => {
  const id = fc.constantFrom('A', 'B', 'C', 'D', 'Other');
  const cost = fc.constantFrom('', '€10', '€2.5', '$3', 'High', 'Q3 2027');
  const edit = fc.tuple(id, fc.constantFrom('cost', 'cost', 'name', 'toggle'), cost, fc.nat(99));

  function applyEdit(model, [id, kind, text, number]) {
    if (!model.elements.has(id))
      return applyOrThrow(model, [
        { type: 'createElement', id, elementType: 'Node', fields: { name: id } },
      ]);
    if (kind === 'toggle') return applyOrThrow(model, [{ type: 'deleteRecords', ids: [id] }]);
    if (kind === 'name') return editCell(model, id, { kind }, `${number} ${id}`);
    return editCell(model, id, COST, text);
  }

  fc.assert(
    fc.property(fc.array(edit, { maxLength: 20, size: 'max' }), (edits) => {
      const readEditedTable = createTableReader(LAYOUT);
      let model = MODEL;
      for (const nextEdit of edits) {
        model = applyEdit(model, nextEdit);

        expect(describeTable(readEditedTable(model))).toEqual(
          describeTable(readTable(model, LAYOUT)),
        );
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
