import fc from 'fast-check';

import { buildColoredModel, buildStatusCommand } from '../../../test/support/heatMapModel';
import { applyCommands } from '../../model/commands/applyCommands';
import { listChanges } from '../../model/comparison/changes';
import { applyDiff, invertDiff } from '../../model/history/diff';
import { getFirstView } from '../../model/queries/queries';
import { getHeatMap } from './heatMap';
import { keepCategoryColors } from './keepCategoryColors';

const MODEL = buildColoredModel(['Finance', 'Sales', '']);

const applyEdit = (model, command) =>
  keepCategoryColors(model, applyCommands(model, [command], 'pro'));
const chooseColor = (model, value, hex) =>
  applyEdit(model, { type: 'setCategoryColor', propertyName: 'status', value, hex }).model;

function getHexesByLabel(model) {
  const { entries } = getHeatMap(model, getFirstView(model).id).legend;
  return Object.fromEntries(entries.map(({ label, hex }) => [label, hex]));
}

it('gives a new value a free colour and recolours no other', () => {
  expect(getHexesByLabel(applyEdit(MODEL, buildStatusCommand('Audit', 2)).model)).toEqual({
    Audit: '#7fd68d',
    Finance: '#7db8ff',
    Sales: '#ffab57',
  });
});

it('keeps colours stable and distinct through any edits', () => {
  const edit = fc.tuple(fc.constantFrom('', ...'abcdefgh'), fc.nat(5));
  const property = fc.property(fc.array(edit, { maxLength: 15 }), (edits) => {
    let model = buildColoredModel([...'hgfhhg']);
    for (const [value, index] of edits) {
      const before = getHexesByLabel(model);
      model = applyEdit(model, buildStatusCommand(value, index)).model;
      const after = getHexesByLabel(model);
      expect({ ...after, ...before }).toEqual({ ...before, ...after });
      expect(new Set(Object.values(after)).size).toBe(Object.keys(after).length);
    }
  });
  fc.assert(property, { seed: 20270110 });
});

it('stores the colours in the diff of the edit, so that Undo removes them', () => {
  const { model, diff } = applyEdit(MODEL, buildStatusCommand('Audit', 2));

  expect(applyDiff(model, invertDiff(diff)).canvas).toBe(MODEL.canvas);
});

it('stores nothing for an edit that leaves the categories as they are', () => {
  expect(applyEdit(MODEL, buildStatusCommand('Finance', 2)).diff.canvas).toBeUndefined();
});

it('uses a chosen colour whatever the letter case, and recolours no other value', () => {
  expect(getHexesByLabel(chooseColor(MODEL, 'FINANCE', '#b694f5'))).toEqual({
    Finance: '#b694f5',
    Sales: '#ffab57',
  });
});

it('returns to an automatic colour when the choice is cleared', () => {
  const model = chooseColor(chooseColor(MODEL, 'Finance', '#b694f5'), 'Finance', undefined);

  expect(getHexesByLabel(model).Finance).toBe('#7db8ff');
});

it('remembers a chosen colour while no element has the value', () => {
  const cleared = applyEdit(
    chooseColor(MODEL, 'Sales', '#b694f5'),
    buildStatusCommand('', 1),
  ).model;

  expect(getHexesByLabel(applyEdit(cleared, buildStatusCommand('Sales', 2)).model).Sales).toBe(
    '#b694f5',
  );
});

it('keeps a chosen colour when a version or a merge replaces the content', () => {
  const chosen = chooseColor(MODEL, 'Sales', '#b694f5');

  const { model } = applyEdit(chosen, { type: 'replaceContent', content: MODEL });

  expect(getHexesByLabel(model).Sales).toBe('#b694f5');
});

it('lists a chosen colour as no change of the model', () => {
  expect(listChanges(MODEL, chooseColor(MODEL, 'Sales', '#b694f5'))).toEqual([]);
});
