import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getFirstView } from '../queries/queries';

const flat = buildModel({
  elements: {
    A: { type: 'Node', x: 100, y: 100 },
    B: { type: 'Node', x: 260, y: 100 },
    Far: { type: 'Node', x: 800, y: 100 },
  },
});

function addGroup(model, position, id = 'group') {
  const viewId = getFirstView(model).id;
  return applyOrThrow(model, [
    { type: 'createNode', id, viewId, content: { kind: 'group' }, position },
  ]);
}

/** A 360 x 200 group at 60, 40 that holds A and B. */
const grouped = addGroup(flat, { x: 60, y: 40 });

/** Changes a node as an imported file can, without any rule. */
function importNode(model, id, fields) {
  return { ...model, nodes: new Map(model.nodes).set(id, { ...model.nodes.get(id), ...fields }) };
}

function listChildIds(model, parentId) {
  return [...model.nodes.values()].filter((node) => node.parentId === parentId).map(({ id }) => id);
}

function moveNode(model, id, x, y) {
  return applyOrThrow(model, [{ type: 'moveNodes', ids: [id], offset: { x, y } }]);
}

function resizeNode(model, id, bounds) {
  return applyOrThrow(model, [{ type: 'resizeNode', id, bounds }]);
}

describe('a container', () => {
  it('takes in the nodes that it is created around', () => {
    expect(listChildIds(grouped, 'group')).toEqual(['A-node', 'B-node']);
  });

  it('takes in the nodes that it is moved around', () => {
    const model = moveNode(addGroup(flat, { x: 60, y: 440 }), 'group', 0, -400);

    expect(listChildIds(model, 'group')).toEqual(['A-node', 'B-node']);
  });

  it('takes in the nodes that it is enlarged around', () => {
    const model = resizeNode(flat, 'A-node', { x: 100, y: 40, width: 340, height: 200 });

    expect(listChildIds(model, 'A-node')).toEqual(['B-node']);
  });

  it('makes room for its name above the nodes that it takes in', () => {
    const model = resizeNode(flat, 'A-node', { x: 100, y: 100, width: 340, height: 200 });

    expect(model.nodes.get('A-node')).toMatchObject({ y: 60, height: 240 });
  });

  it('goes behind a node that it covers in part', () => {
    const { nodes } = addGroup(flat, { x: 900, y: 40 });

    expect(nodes.get('group').zIndex).toBeLessThan(nodes.get('Far-node').zIndex);
  });

  it('cannot be shrunk over its children or its name', () => {
    const model = resizeNode(grouped, 'group', { x: 200, y: 100, width: 40, height: 40 });

    expect(model.nodes.get('group')).toMatchObject({ x: 80, y: 60, width: 340, height: 120 });
  });
});

describe('a child', () => {
  it('leaves its parent when its centre does', () => {
    expect(listChildIds(moveNode(grouped, 'B-node', 0, 400), 'group')).toEqual(['A-node']);
  });

  it('enlarges its parent when it is moved over the border', () => {
    const model = moveNode(grouped, 'B-node', 60, 0);

    expect(model.nodes.get('group')).toMatchObject({ x: 60, width: 420 });
  });

  it('enlarges every ancestor when it is resized', () => {
    const nested = applyOrThrow(addGroup(grouped, { x: 60, y: 300 }, 'outer'), [
      { type: 'setParent', ids: ['group'], parentId: 'outer' },
    ]);

    const model = resizeNode(nested, 'B-node', { x: 260, y: 100, width: 340, height: 60 });

    expect(model.nodes.get('group')).toMatchObject({ x: 60, width: 560 });
    expect(model.nodes.get('outer')).toMatchObject({ x: 40, width: 600 });
  });

  it('enlarges its parent when it gets the size of a larger node', () => {
    const model = applyOrThrow(grouped, [
      { type: 'setNodeSize', ids: ['B-node'], size: { width: 300, height: 60 } },
    ]);

    expect(model.nodes.get('group')).toMatchObject({ x: 60, width: 520 });
  });

  it('leaves its parent when it is aligned with a node outside', () => {
    const model = applyOrThrow(grouped, [
      { type: 'alignNodes', moves: [{ id: 'B-node', offset: { x: 540, y: 100 } }] },
    ]);

    expect(listChildIds(model, 'group')).toEqual(['A-node']);
  });
});

describe('an imported view that breaks the rule', () => {
  const modelWithOverflow = importNode(grouped, 'B-node', { x: 340 });

  it('stays as it is when another node changes', () => {
    expect(moveNode(modelWithOverflow, 'A-node', 0, 20).nodes.get('group')).toBe(
      modelWithOverflow.nodes.get('group'),
    );
  });

  it('keeps its shape when the container moves', () => {
    const { nodes } = moveNode(modelWithOverflow, 'group', 0, 400);

    expect(nodes.get('group')).toMatchObject({ width: 360 });
    expect(nodes.get('B-node')).toMatchObject({ x: 340, y: 500, parentId: 'group' });
  });

  it('is repaired where the user edits it', () => {
    expect(moveNode(modelWithOverflow, 'B-node', 0, 20).nodes.get('group').width).toBe(440);
  });

  it('keeps a node that is only drawn on a group apart from it when both move', () => {
    const model = applyOrThrow(importNode(grouped, 'B-node', { parentId: undefined }), [
      { type: 'moveNodes', ids: ['group', 'B-node'], offset: { x: 0, y: 400 } },
    ]);

    expect(listChildIds(model, 'group')).toEqual(['A-node']);
  });
});
