import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getPluralLabel } from '../tableWording';
import { changeElementTypes, createTable } from './defaultTables';
import { addColumn, moveColumn, removeColumn } from './queryEditing';

const NAME = { kind: 'name' };
const COST = { kind: 'property', name: 'Cost' };
const VIEWS = { kind: 'viewCount' };
const query = { elementTypes: [], columns: [NAME, COST, VIEWS] };
const model = applyOrThrow(buildModel({ elements: { A: 'Goal', B: 'Node', C: 'Node' } }), [
  { type: 'updateElement', id: 'B', fields: { properties: [{ name: 'Cost', value: '5' }] } },
]);

it('does not add a column twice', () => {
  expect(addColumn(query, { kind: 'property', name: 'cost' })).toBe(query);
});

it('moves a column', () => {
  expect(moveColumn(query, 1, 2).columns).toEqual([NAME, VIEWS, COST]);
});

it('removes the filter and the sort order with their column', () => {
  const arranged = {
    ...query,
    filters: [{ column: COST, min: '1' }],
    sortOrder: { column: COST, isDescending: true },
  };

  expect(removeColumn(arranged, COST)).toEqual({ ...query, columns: [NAME, VIEWS], filters: [] });
});

it('starts a table with the most frequent type and its properties', () => {
  expect(createTable(model)).toMatchObject({ name: 'Nodes', columns: [NAME, COST, VIEWS] });
});

it('lets a default name and default columns follow the types', () => {
  expect(changeElementTypes(model, createTable(model), ['Goal'])).toMatchObject({
    name: 'Goals',
    columns: [NAME, { kind: 'description' }, VIEWS],
  });
});

it('keeps a chosen name and chosen columns when the types change', () => {
  const choices = { name: 'Estate', columns: [NAME, COST] };

  expect(changeElementTypes(model, { ...createTable(model), ...choices }, ['Goal'])).toMatchObject(
    choices,
  );
});

it.each([
  ['Capability', 'Capabilities'],
  ['BusinessProcess', 'Business processes'],
  ['SystemSoftware', 'System software'],
])('gives %s the plural "%s"', (type, expected) => {
  expect(getPluralLabel(type)).toBe(expected);
});
