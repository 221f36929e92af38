import fc from 'fast-check';

import { isOverlapping } from '../../geometry/bounds';
import type { LabelLayoutItem } from './labelItems';
import { LabelLayout, layOutLabels } from './labelLayout';

function createLine(id: string, [x1, y1, x2, y2]: number[], label = 'pays', style = {}) {
  const route = [
    { x: x1, y: y1 },
    { x: x2, y: y2 },
  ];
  return { id, route, label, style, labelFraction: 0.5 };
}

function createNode(id: string, [x, y, width, height]: number[]) {
  return { id, bounds: { x, y, width, height }, label: id, isContainer: false, hasNameTab: false };
}

/** A layout with no label placed, which reads `items` as they change. */
function createLayout(items: Map<string, LabelLayoutItem>): LabelLayout {
  return new LabelLayout({ findItems: () => [...items.values()], getItem: (id) => items.get(id) });
}

const RIGHTWARD = [0, 0, 400, 0];
const DOWNWARD = [0, 0, 0, 400];

it.each([
  ['above a horizontal line', RIGHTWARD, {}, { x: 187, y: -18 }],
  ['on a vertical line', DOWNWARD, {}, { x: -13, y: 193.5 }],
  ['at the source', RIGHTWARD, { labelPosition: 'source' }, { x: 19, y: -18 }],
  ['at the target', DOWNWARD, { labelPosition: 'target' }, { x: 5, y: 368 }],
  ['at its anchor', DOWNWARD, { labelAnchor: 'left' }, { x: -31, y: 193.5 }],
])('places a label %s', (_, points, style, expectedPosition) => {
  const layout = layOutLabels([createLine('line', points, 'pays', style)]);

  expect(layout.getResult('line').bounds).toEqual({ ...expectedPosition, width: 26, height: 13 });
});

it.each([
  ['horizontal', [0, 0, 100, 0], [100, 12, 0, 12]],
  ['vertical', [0, 0, 0, 60], [24, 60, 24, 0]],
  ['diagonal', [0, 0, 100, 100], [108, 92, 8, -8]],
])('separates the labels of a %s two-way flow', (_, there, back) => {
  const layout = layOutLabels([
    createLine('there', there, 'Stock levels'),
    createLine('back', back, 'Stock requests'),
  ]);

  expect(isOverlapping(layout.getResult('there').bounds, layout.getResult('back').bounds)).toBe(
    false,
  );
});

it('places the sign of an influence beside a vertical line', () => {
  const layout = layOutLabels([createLine('line', DOWNWARD, '−')]);

  expect(layout.getResult('line').placement.anchor).toBe('right');
});

it('wraps a label that is wider than the gap between its nodes', () => {
  const layout = layOutLabels([
    createNode('A', [-140, -40, 140, 80]),
    createNode('B', [60, -40, 140, 80]),
    createLine('line', [0, 0, 60, 0], 'Stock requests'),
  ]);

  expect(layout.getResult('line').bounds.height).toBe(26);
});

it("moves a label off another connection's arrowhead", () => {
  const layout = layOutLabels([
    createLine('line', RIGHTWARD),
    createLine('other', [200, -200, 200, -5], ''),
  ]);

  expect(layout.getResult('line').collisions).toEqual([]);
});

describe('a label whose style states its position', () => {
  const stated = createLine('stated', RIGHTWARD, 'pays', { labelAnchor: 'top' });

  it('stays there when only a line crosses it', () => {
    const layout = layOutLabels([stated, createLine('other', [200, -200, 200, 200], '')]);

    expect(layout.getResult('stated').placement).toMatchObject({ fraction: 0.5, anchor: 'top' });
  });

  it('leaves a node that covers that position', () => {
    const layout = layOutLabels([stated, createNode('A', [150, -70, 100, 60])]);

    expect(layout.getResult('stated').collisions).toEqual([]);
  });
});

describe('an update', () => {
  it('places only the labels near the change again', () => {
    const lines = [0, 1, 2].map((row) => createLine(`line-${row}`, [0, row * 200, 400, row * 200]));
    const items = new Map(lines.map((line) => [line.id, line]));
    const layout = createLayout(items);
    layout.updateItems([...items.keys()]);
    layout.placeLabels();

    items.set('A', createNode('A', [150, 130, 100, 60]));
    layout.updateItems(['A']);

    expect(layout.placeLabels()).toEqual(['line-1']);
  });

  it('gives the same result as placing all labels', () => {
    const coordinates = fc.array(
      fc.nat(8).map((cell) => cell * 20),
      { minLength: 4, maxLength: 4 },
    );
    const itemArbitrary = fc.oneof(
      fc
        .tuple(fc.nat(7), coordinates, fc.constantFrom('', 'pays', 'signed contract'))
        .map(([index, points, label]) => createLine(`line-${index}`, points, label)),
      fc
        .tuple(fc.nat(2), coordinates)
        .map(([index, bounds]) => createNode(`node-${index}`, bounds)),
    );
    const edits = fc.array(fc.tuple(itemArbitrary, fc.nat(4)), { maxLength: 25, size: 'max' });
    const property = fc.property(edits, (steps) => {
      const items = new Map<string, LabelLayoutItem>();
      const layout = createLayout(items);
      for (const [item, editKind] of steps) {
        const isRemoved = editKind === 0;
        if (isRemoved) items.delete(item.id);
        else items.set(item.id, item);
        layout.updateItems([item.id]);
        layout.placeLabels(editKind);
      }
      layout.placeLabels();
      const expected = layOutLabels([...items.values()]);
      for (const id of items.keys())
        expect(layout.getResult(id)?.placement).toEqual(expected.getResult(id)?.placement);
    });
    fc.assert(property, { seed: 7, numRuns: 40 });
  });
});
