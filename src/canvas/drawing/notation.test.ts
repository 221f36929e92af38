import fc from 'fast-check';

import { DARK_COLORS, LIGHT_COLORS } from '../../theme/colors';
import type { NodeShape } from '../scene/shapes';
import { getContrast } from './colorMath';
import { getMarkers } from './drawRelationshipLine';
import { getNodeStyle } from './shapeStyles';

const NODE: NodeShape = {
  kind: 'node',
  id: 'node',
  figure: 'BusinessActor',
  label: 'Customer',
  bounds: { x: 0, y: 0, width: 120, height: 55 },
  stackingOrder: [0],
};

const hexArbitrary = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

it.each([
  ['access', ['none', 'none']],
  ['read', ['smallOpenArrow', 'none']],
  ['write', ['none', 'smallOpenArrow']],
  ['readWrite', ['smallOpenArrow', 'smallOpenArrow']],
] as const)('gives the access type %s the markers %j', (accessType, expectedMarkers) => {
  expect(getMarkers({ type: 'access', accessType })).toEqual(expectedMarkers);
});

it('gives a directed association a half arrowhead', () => {
  expect(getMarkers({ type: 'association', isDirected: true })).toEqual(['none', 'halfArrow']);
});

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('keeps a label readable on any imported fill in the %s theme', (_, colors) => {
  const property = fc.property(hexArbitrary, hexArbitrary, (fillHex, fontHex) => {
    const style = { fillColor: { hex: fillHex }, font: { color: { hex: fontHex } } };
    const { label } = getNodeStyle({ ...NODE, style }, colors);
    expect(getContrast(label.color, fillHex)).toBeGreaterThanOrEqual(4.5);
  });
  fc.assert(property, { seed: 20270110 });
});

it('applies the opacity of an imported fill', () => {
  const style = { fillColor: { hex: '#ff0000', opacity: 50 } };
  expect(getNodeStyle({ ...NODE, style }, LIGHT_COLORS).fill).toBe('#ff000080');
});

it('leaves a Grouping unfilled', () => {
  expect(getNodeStyle({ ...NODE, figure: 'Grouping' }, LIGHT_COLORS).fill).toBeUndefined();
});
