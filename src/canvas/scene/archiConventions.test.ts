import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getFirstView } from '../../model/queries/queries';
import { buildViewShapes } from './scene';
import { getFontSize, NODE_FONT_SIZE } from '../../model/appearance/fontSizes';
import { getLabelPoint } from './labelPosition';

const CONNECTION_ID = 'A-flow-B-connection';
const model = buildModel({
  elements: { A: { type: 'Node', x: 0, y: 0 }, B: { type: 'Node', x: 400, y: 100 } },
  relationships: [['A', 'flow', 'B']],
});

function getShape(source, id, originalFormat = 'archi') {
  const imported = { ...source, canvas: { ...source.canvas, originalFormat } };
  return buildViewShapes(imported, getFirstView(imported).id).get(id);
}

it.each([
  [
    'archi',
    [
      { x: 140, y: 60 },
      { x: 400, y: 100 },
    ],
  ],
  [
    'exchange',
    [
      { x: 140, y: 47.5 },
      { x: 400, y: 112.5 },
    ],
  ],
])('routes a diagonal connection of a canvas from %s along %j', (format, expectedRoute) => {
  expect(getShape(model, CONNECTION_ID, format).route).toEqual(expectedRoute);
});

it('puts a label on the middle joint', () => {
  const routed = applyOrThrow(model, [
    { type: 'setJoints', connectionId: CONNECTION_ID, joints: [{ x: 460, y: 20 }] },
  ]);
  expect(getLabelPoint(getShape(routed, CONNECTION_ID))).toEqual({ x: 460, y: 20 });
});

it("sets a name without a font in the size of Archi's default", () => {
  expect(getFontSize(getShape(model, 'A-node').style.font, NODE_FONT_SIZE)).toBe(12);
});

it.each([
  ['Segoe UI', 9, 12],
  ['Segoe UI', 12, 16],
  ['Lucida Grande', 12, 12],
  ['Lucida Grande', 18, 18],
])('draws %s at %d points as %d units', (name, size, expectedSize) => {
  expect(getFontSize({ name, size }, NODE_FONT_SIZE)).toBe(expectedSize);
});
