import fc from 'fast-check';

import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { containsBounds, getArea } from '../../geometry/bounds';
import { getFirstView } from '../queries/queries';
import { applyCommands } from './applyCommands';
import { containsBelowHeader } from './containerBounds';

const PARAMETERS = { seed: 20270111, numRuns: 150 };

const initialModel = buildModel({
  elements: Object.fromEntries([...'ABCDEFGH'].map((name) => [name, 'Node'])),
});
const viewId = getFirstView(initialModel).id;

const coordinate = fc.integer({ min: -300, max: 300 });
const length = fc.integer({ min: 20, max: 700 });
const editArbitrary = fc.record({
  kind: fc.nat(5),
  nodeIndex: fc.nat(),
  otherIndex: fc.nat(),
  x: coordinate,
  y: coordinate,
  width: length,
  height: length,
});

/** A geometric command near the nodes of `model`, and the id of the node that it changes. */
function buildEdit(model, newId, { kind, nodeIndex, otherIndex, x, y, width, height }) {
  const nodes = [...model.nodes.values()];
  const node = nodes[nodeIndex % nodes.length];
  const { id } = node;
  const position = { x: node.x + x, y: node.y + y };
  const command = [
    { type: 'createNode', id: newId, viewId, content: { kind: 'group' }, position },
    { type: 'moveNodes', ids: [id], offset: { x: x || 20, y }, isExact: true },
    { type: 'alignNodes', moves: [{ id, offset: { x: x || 20, y: 0 } }] },
    { type: 'resizeNode', id, bounds: { ...position, width, height } },
    { type: 'setNodeSize', ids: [id], size: { width, height } },
    { type: 'setParent', ids: [id], parentId: nodes[otherIndex % nodes.length].id },
  ][kind];
  return { command, changedId: command.type === 'createNode' ? newId : id };
}

function assertAfterEveryEdit(assertion) {
  const property = fc.property(fc.array(editArbitrary, { maxLength: 25, size: 'max' }), (edits) => {
    let before = initialModel;
    edits.forEach((edit, index) => {
      const { command, changedId } = buildEdit(before, `group-${index}`, edit);
      const { model } = applyCommands(before, [command], 'pro');
      assertion({ before, model, command, changedId });
      before = model;
    });
  });
  fc.assert(property, PARAMETERS);
}

it('keeps every child inside its parent and below its name', () => {
  assertAfterEveryEdit(({ model: { nodes } }) => {
    const uncontainedNodes = [...nodes.values()].filter(
      (node) => node.parentId && !containsBelowHeader(nodes.get(node.parentId), node),
    );

    expect(uncontainedNodes).toEqual([]);
  });
});

it('leaves no sibling hidden under the node that an edit changed', () => {
  assertAfterEveryEdit(({ before, model: { nodes }, changedId }) => {
    const changed = nodes.get(changedId);
    const hiddenSiblings = [...nodes.values()].filter(
      (node) =>
        changed !== before.nodes.get(changedId) &&
        node.parentId === changed.parentId &&
        getArea(node) < getArea(changed) &&
        containsBounds(changed, node),
    );

    expect(hiddenSiblings).toEqual([]);
  });
});

it('leaves a distant part of the view that breaks the rule as it is', () => {
  const distant = applyOrThrow(initialModel, [
    {
      type: 'createNode',
      id: 'far',
      viewId,
      content: { kind: 'group' },
      position: { x: 1e6, y: 0 },
    },
  ]).nodes.get('far');
  const uncontainedNode = { ...distant, id: 'uncontained', parentId: 'far', x: distant.x + 300 };

  assertAfterEveryEdit(({ before, command }) => {
    const nodes = new Map([...before.nodes, ['far', distant], ['uncontained', uncontainedNode]]);

    const { model } = applyCommands({ ...before, nodes }, [command], 'pro');

    expect(model.nodes.get('far')).toEqual(distant);
    expect(model.nodes.get('uncontained')).toEqual(uncontainedNode);
  });
});
