import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import type { Point } from '../../geometry/bounds';
import { getFirstView } from '../queries/queries';
import { buildCreateNodeCommands, type NodeType } from './creation';

const model = buildModel({ elements: { Server: { type: 'Node', x: 0, y: 0 } } });

function createNode(type: NodeType, center: Point, targetId?: string) {
  const { commands, nodeId } = buildCreateNodeCommands(model, type, {
    viewId: getFirstView(model).id,
    center,
    targetId,
  });
  const result = applyOrThrow(model, commands);
  return { result, node: result.nodes.get(nodeId) };
}

it('centres a new element on the point, on the grid', () => {
  expect(createNode('Goal', { x: 473, y: 228 }).node).toMatchObject({ x: 400, y: 200 });
});

it('creates a note without an element', () => {
  expect(createNode('note', { x: 400, y: 200 }).result.elements.size).toBe(1);
});

it("keeps a nested node clear of its parent's name", () => {
  expect(createNode('Artifact', { x: 70, y: 30 }, 'Server-node').node).toMatchObject({
    x: 20,
    y: 40,
    parentId: 'Server-node',
  });
});

it('enlarges a parent that is too small for the new node', () => {
  const { result } = createNode('Artifact', { x: 70, y: 30 }, 'Server-node');

  expect(result.nodes.get('Server-node')).toMatchObject({ x: 0, y: 0, width: 180, height: 120 });
});

it.each(['group', 'Grouping'])('puts a %s around the element that it is dropped on', (type) => {
  const { result, node } = createNode(type, { x: 70, y: 30 }, 'Server-node');

  expect(result.nodes.get('Server-node')).toMatchObject({ parentId: node.id, width: 140 });
});

it('enlarges a dropped group around an element of which it covers most', () => {
  const { node } = createNode('group', { x: 220, y: 30 });

  expect(node).toMatchObject({ x: -20, width: 420 });
});
