import fc from 'fast-check';

import { DARK_COLORS, LIGHT_COLORS } from '../../../theme/colors';
import type { NodeShape } from '../../scene/shapes';
import { getContrast } from '../colorMath';
import { getNodeStyle } from './nodeStyles';

const NODE: NodeShape = {
  kind: 'node',
  id: 'node',
  nodeType: 'BusinessActor',
  label: 'Customer',
  bounds: { x: 0, y: 0, width: 120, height: 55 },
  stackingOrder: [0],
};

const hexArbitrary = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('keeps a label readable on any imported fill in the %s theme', (_, colors) => {
  const property = fc.property(hexArbitrary, hexArbitrary, (fillHex, fontHex) => {
    const style = { fillColor: { hex: fillHex }, font: { color: { hex: fontHex } } };
    const { label, fill } = getNodeStyle({ ...NODE, style }, colors);
    expect(getContrast(label.color, fill)).toBeGreaterThanOrEqual(4.5);
  });
  fc.assert(property, { seed: 20270110 });
});

it('applies the opacity of an imported fill', () => {
  const style = { fillColor: { hex: '#ff0000', opacity: 50 } };
  expect(getNodeStyle({ ...NODE, style }, LIGHT_COLORS).fill).toBe('#ff000080');
});

it('leaves a Grouping unfilled', () => {
  expect(getNodeStyle({ ...NODE, nodeType: 'Grouping' }, LIGHT_COLORS).fill).toBeUndefined();
});

function getLightStyle(style) {
  return getNodeStyle({ ...NODE, style }, LIGHT_COLORS);
}

it('applies an opacity to the default fill', () => {
  expect(getLightStyle({ fillColor: { opacity: 50 } }).fill).toBe('#FFF6BD80');
});

it.each([LIGHT_COLORS, DARK_COLORS])("draws Archi's default fill like no fill", (colors) => {
  const style = { fillColor: { hex: '#ffffb5' } };
  expect(getNodeStyle({ ...NODE, style }, colors)).toEqual(getNodeStyle(NODE, colors));
});

it('draws a pale fill as a dark tone of its hue in the dark theme', () => {
  const style = { fillColor: { hex: '#ffcccc' } };
  expect(getNodeStyle({ ...NODE, style }, DARK_COLORS).fill).toBe('#482430');
});

it('keeps the hue of a text colour that needs more contrast', () => {
  expect(getLightStyle({ font: { color: { hex: '#ff0000' } } }).label.color).toBe('#cc0000');
});

it.each([{ lineStyle: 'none' }, { figure: 'borderless' }])('draws no outline for %j', (style) => {
  expect(getLightStyle(style).stroke).toBeUndefined();
});

it('ignores the stated line colour while the outline is derived from the fill', () => {
  const style = { lineColor: { hex: '#0000ff', opacity: 50 }, isLineColorDerived: true };
  expect(getLightStyle(style).stroke.color).toBe('#9C861880');
});

it('starts a gradient with the fill at the stated side', () => {
  expect(getLightStyle({ fillColor: { hex: '#ffab57' }, gradientSide: 'right' }).fill).toEqual({
    start: { x: 120, y: 0 },
    end: { x: 0, y: 0 },
    colors: ['#ffab57', '#fff4e9'],
  });
});
