import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { planMerge } from '../merge/planMerge';
import { describeStep } from '../wording/stepSummary';
import { applyCommands, findRejection } from './applyCommands';

const TABLE = {
  id: 't',
  name: 'Nodes',
  kind: 'table',
  elementTypes: [],
  columns: [{ kind: 'name' }],
};
const base = buildModel({ elements: { A: 'Node' } });
const saveTable = (model, fields = {}) =>
  applyOrThrow(model, [{ type: 'saveTable', table: { ...TABLE, ...fields } }]);

it('replaces the table that has the same id', () => {
  const model = saveTable(saveTable(base), { name: 'Estate' });

  expect(model.canvas.savedTables).toEqual([{ ...TABLE, name: 'Estate' }]);
});

it('changes nothing when the table is saved again', () => {
  const model = saveTable(base);

  expect(saveTable(model).canvas).toBe(model.canvas);
});

it('makes the name the first column', () => {
  const [table] = saveTable(base, { columns: [{ kind: 'type' }] }).canvas.savedTables;

  expect(table.columns).toEqual([{ kind: 'name' }, { kind: 'type' }]);
});

it('rejects a name over the limit', () => {
  const table = { ...TABLE, name: 'x'.repeat(121) };

  expect(findRejection(base, [{ type: 'saveTable', table }], 'pro').code).toBe('textTooLong');
});

it('names the deletion of a table for Undo', () => {
  const before = saveTable(base);
  const { model, diff } = applyCommands(before, [{ type: 'deleteTable', id: 't' }], 'pro');

  expect(describeStep(before, model, diff)).toBe('deleting the table “Nodes”');
});

it('keeps a later table when a version is restored', () => {
  const model = applyOrThrow(saveTable(base), [{ type: 'replaceContent', content: base }]);

  expect(model.canvas.savedTables).toEqual([TABLE]);
});

it('restores a deleted table with its version', () => {
  const model = applyOrThrow(base, [{ type: 'replaceContent', content: saveTable(base) }]);

  expect(model.canvas.savedTables).toEqual([TABLE]);
});

it('does not count the tables that a file lacks as a change', () => {
  const ours = saveTable(base);

  const { changes, conflicts } = planMerge({ ours, base: ours, theirs: base });

  expect([...changes, ...conflicts]).toEqual([]);
});
