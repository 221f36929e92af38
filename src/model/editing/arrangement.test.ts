import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import type { Model } from '../records';
import {
  buildAlignCommands,
  buildDistributeCommands,
  buildSameSizeCommands,
  getOutermostNodes,
} from './arrangement';

const model = applyOrThrow(buildModel({ elements: { A: 'Node', B: 'Node', C: 'Node' } }), [
  {
    type: 'setGeometry',
    nodes: [
      { id: 'A-node', x: 0, y: 0, width: 100, height: 60 },
      { id: 'B-node', x: 125, y: 100, width: 200, height: 40 },
      { id: 'C-node', x: 500, y: 320, width: 100, height: 80 },
    ],
    connections: [],
  },
]);
const nodes = [...model.nodes.values()];

function getValues(result: Model, field: 'x' | 'y' | 'width' | 'height'): number[] {
  return [...result.nodes.values()].map((node) => node[field]);
}

it.each([
  ['left', 'x', [0, 0, 0]],
  ['center', 'x', [250, 200, 250]],
  ['right', 'x', [500, 400, 500]],
  ['top', 'y', [0, 0, 0]],
  ['middle', 'y', [170, 180, 160]],
  ['bottom', 'y', [340, 360, 320]],
] as const)('aligns to the %s of the selection', (alignment, axis, expected) => {
  const result = applyOrThrow(model, buildAlignCommands(nodes, alignment));

  expect(getValues(result, axis)).toEqual(expected);
});

it.each([
  ['x', [0, 200, 500]],
  ['y', [0, 170, 320]],
] as const)('distributes along %s with equal gaps', (axis, expected) => {
  const result = applyOrThrow(model, buildDistributeCommands(nodes, axis));

  expect(getValues(result, axis)).toEqual(expected);
});

it('gives nodes on and off the grid the largest width', () => {
  const result = applyOrThrow(model, buildSameSizeCommands(nodes));

  expect(getValues(result, 'width')).toEqual([200, 200, 200]);
});

it('gives nodes on and off the grid the largest height', () => {
  const result = applyOrThrow(model, buildSameSizeCommands(nodes));

  expect(getValues(result, 'height')).toEqual([80, 80, 80]);
});

it('leaves out a selected node that moves with its selected ancestor', () => {
  const nested = applyOrThrow(model, [
    { type: 'setParent', ids: ['B-node'], parentId: 'A-node' },
    { type: 'setParent', ids: ['C-node'], parentId: 'B-node' },
  ]);

  expect(getOutermostNodes(nested, ['C-node', 'A-node']).map(({ id }) => id)).toEqual(['A-node']);
});
