import fc from 'fast-check';

import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { applyCommands } from '../commands/applyCommands';
import {
  buildAppearanceCommands,
  buildResetStyleCommands,
  copyItemStyle,
  getSharedAppearance,
} from './appearanceEditing';

const CONNECTION_ID = 'A-flow-B-connection';
const plainModel = buildModel({
  elements: { A: 'Node', B: 'Node' },
  relationships: [['A', 'flow', 'B']],
});

function withStyle(style, id = 'A-node', model = plainModel) {
  return applyOrThrow(model, [{ type: 'updateViewItem', id, fields: { style } }]);
}

function changeStyle(model, change, id = 'A-node') {
  const changed = applyOrThrow(model, buildAppearanceCommands(model, [id], change));
  return (changed.nodes.get(id) ?? changed.connections.get(id)).style;
}

it('keeps the rest of a style when it changes one setting', () => {
  const model = withStyle({
    lineWidth: 2,
    fillColor: { opacity: 50 },
    font: { name: 'Arial', styles: ['underline'] },
  });
  expect(changeStyle(model, { fillHex: '#7db8ff', isBold: true })).toEqual({
    lineWidth: 2,
    fillColor: { hex: '#7db8ff', opacity: 50 },
    font: { name: 'Arial', styles: ['bold', 'underline'] },
  });
});

it('removes a style whose last setting is cleared', () => {
  expect(
    changeStyle(withStyle({ fillColor: { hex: '#7db8ff' } }), { fillHex: undefined }),
  ).toBeUndefined();
});

it('stops deriving the outline once a line colour is chosen', () => {
  const model = withStyle({ lineColor: { hex: '#111111' }, isLineColorDerived: true });
  expect(changeStyle(model, { lineHex: '#111111' })).toEqual({ lineColor: { hex: '#111111' } });
});

it('gives a relationship no fill and no line style', () => {
  const change = { fillHex: '#7db8ff', lineStyle: 'dotted', lineWidth: 3 };
  expect(changeStyle(plainModel, change, CONNECTION_ID)).toEqual({ lineWidth: 3 });
});

it("gives an element no note's figure", () => {
  expect(changeStyle(plainModel, { figure: 'borderless' })).toBeUndefined();
});

it('builds no command for a change without effect', () => {
  expect(
    buildAppearanceCommands(plainModel, ['A-node'], { fillHex: undefined, isBold: false }),
  ).toEqual([]);
});

it("drops an element node's own label when its label is chosen", () => {
  const model = applyOrThrow(plainModel, [
    { type: 'updateViewItem', id: 'A-node', fields: { label: 'Old' } },
  ]);
  const changed = applyOrThrow(
    model,
    buildAppearanceCommands(model, ['A-node'], { labelExpression: undefined }),
  );
  expect(changed.nodes.get('A-node').label).toBe('');
});

it('rejects a label expression of more than 4,000 characters', () => {
  const commands = buildAppearanceCommands(plainModel, ['A-node'], {
    labelExpression: 'x'.repeat(4001),
  });
  expect(applyCommands(plainModel, commands, 'pro').rejections[0].code).toBe('textTooLong');
});

it('pastes a style over every setting except what the label says', () => {
  const source = withStyle({ fillColor: { hex: '#7db8ff' }, labelExpression: '${type}' });
  const model = withStyle({ lineWidth: 3, labelExpression: '${doc}' }, 'B-node', source);
  expect(changeStyle(model, copyItemStyle(model, 'A-node'), 'B-node')).toEqual({
    fillColor: { hex: '#7db8ff' },
    labelExpression: '${doc}',
  });
});

it('resets a style and keeps the image', () => {
  const model = withStyle({ figure: 'symbol', font: { size: 20 }, imageId: 'logo' });
  const reset = applyOrThrow(model, buildResetStyleCommands(model, ['A-node']));
  expect(reset.nodes.get('A-node').style).toEqual({ imageId: 'logo' });
});

it('reports only the settings in which a selection differs as mixed', () => {
  const model = withStyle({ fillColor: { hex: '#7db8ff' }, textAlignment: 'center' });
  expect([...getSharedAppearance(model, ['A-node', 'B-node', CONNECTION_ID]).mixedNames]).toEqual([
    'fillHex',
  ]);
});

it('shows every chosen value as the shared one', () => {
  const changeArbitrary = fc.record(
    {
      fillHex: fc.constant('#7db8ff'),
      fillOpacity: fc.nat(100),
      lineHex: fc.constant('#111111'),
      lineOpacity: fc.nat(100),
      textHex: fc.constant('#222222'),
      fontSize: fc.integer({ min: 6, max: 40 }),
      isBold: fc.boolean(),
      isItalic: fc.boolean(),
      isIconVisible: fc.boolean(),
      figure: fc.constantFrom('box', 'symbol'),
    },
    { requiredKeys: [] },
  );
  const property = fc.property(changeArbitrary, changeArbitrary, (first, second) => {
    const ids = ['A-node', 'B-node'];
    const styled = withStyle(changeStyle(plainModel, first));
    const model = applyOrThrow(styled, buildAppearanceCommands(styled, ids, second));
    expect(getSharedAppearance(model, ids).values).toMatchObject(second);
  });
  fc.assert(property, { seed: 20270110 });
});
