import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getFirstView } from '../queries/queries';
import { getLengthHint } from '../../components/inspector/text/lengthHint';
import { buildUpdateCommand } from './recordEditing';
import { getRecordText } from './recordText';

const baseModel = buildModel({
  elements: { A: 'Node', B: 'Node' },
  relationships: [['A', 'serving', 'B']],
});
const viewId = getFirstView(baseModel).id;
const model = applyOrThrow(baseModel, [
  { type: 'createNode', id: 'note', viewId, content: { kind: 'note' }, position: { x: 0, y: 0 } },
]);

describe.each(['name', 'description'] as const)('the %s', (field) => {
  it.each([
    ['the canvas', model.canvas.id],
    ['a view', viewId],
    ['an element', 'A'],
    ['a relationship', 'A-serving-B'],
    ['a note', 'note'],
  ])('of %s reads back as written', (_, id) => {
    const updated = applyOrThrow(model, [buildUpdateCommand(model, id, { [field]: 'New' })]);

    expect(getRecordText(updated, id, field).text).toBe('New');
  });
});

it('keeps the other languages of a text that is edited', () => {
  const nameTranslations = { index: 0, others: [{ language: 'de', text: 'Knoten' }] };
  const updated = applyOrThrow(model, [
    buildUpdateCommand(model, 'A', { nameTranslations }),
    buildUpdateCommand(model, 'A', { name: 'Server' }),
  ]);

  expect(getRecordText(updated, 'A', 'name').translations?.others).toEqual([
    { language: 'de', text: 'Knoten' },
  ]);
});

it.each([
  [20, undefined],
  [110, '110 of 120 characters'],
  [121, expect.stringContaining('kept whole')],
])('gives a text of %i characters the hint %s', (length, expected) => {
  expect(getLengthHint(length, 120)).toEqual(expected);
});
