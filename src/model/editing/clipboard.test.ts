import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getFirstView } from '../queries/queries';
import type { Model } from '../records';
import { buildPasteCommands, copyItems } from './clipboard';

const source = buildModel({
  elements: { A: 'ApplicationComponent', B: 'ApplicationComponent', C: 'ApplicationComponent' },
  relationships: [
    ['A', 'flow', 'B'],
    ['B', 'flow', 'C'],
  ],
});

function pasteItems(from: Model, itemIds: string[], to: Model, viewId = getFirstView(to).id) {
  const content = copyItems(from, itemIds);
  if (!content) throw new Error(`itemIds ${itemIds.join()} hold no node`);
  const { commands, nodeIds } = buildPasteCommands(to, content, {
    viewId,
    position: { x: 1000, y: 500 },
  });
  return { model: applyOrThrow(to, commands), nodeIds };
}

function getNames(model: Model): string[] {
  return [...model.elements.values()].map(({ name }) => name);
}

it('copies nothing when only a connection is selected', () => {
  expect(copyItems(source, ['A-flow-B-connection'])).toBeUndefined();
});

it('names the copies of elements that the view already shows', () => {
  const once = pasteItems(source, ['A-node'], source).model;
  const twice = pasteItems(source, ['A-node'], once).model;

  expect(getNames(twice)).toEqual(['A', 'B', 'C', 'A (copy)', 'A (copy 2)']);
});

it('keeps the name of a copy within 120 characters', () => {
  const model = applyOrThrow(source, [
    { type: 'updateElement', id: 'A', fields: { name: 'x'.repeat(120) } },
  ]);

  expect(getNames(pasteItems(model, ['A-node'], model).model).at(-1)).toBe(
    `${'x'.repeat(113)} (copy)`,
  );
});

it('copies only the relationships between the copied nodes', () => {
  expect(pasteItems(source, ['A-node', 'B-node'], source).model.relationships.size).toBe(3);
});

it('shows the same elements and relationship on another view of the canvas', () => {
  const target = applyOrThrow(source, [{ type: 'createView', id: 'second' }]);

  const { model } = pasteItems(source, ['A-node', 'B-node'], target, 'second');

  expect([
    model.elements.size,
    model.relationships.size,
    model.nodes.size,
    model.connections.size,
  ]).toEqual([3, 2, 5, 3]);
});

it('creates the elements under their own names in another canvas', () => {
  const { model } = pasteItems(source, ['A-node', 'B-node'], buildModel());

  expect(getNames(model)).toEqual(['A', 'B']);
});

it('does not mistake an element of another canvas with the same id for the copied one', () => {
  const other = applyOrThrow(buildModel({ elements: { A: 'Goal' } }), [
    { type: 'deleteRecords', ids: ['A-node'] },
  ]);

  const { model } = pasteItems(source, ['A-node'], other);

  expect([...model.elements.values()].map(({ type }) => type)).toEqual([
    'Goal',
    'ApplicationComponent',
  ]);
});

it('pastes an element that was deleted after it was copied', () => {
  const target = applyOrThrow(source, [{ type: 'deleteRecords', ids: ['A'] }]);

  expect(getNames(pasteItems(source, ['A-node'], target).model)).toEqual(['B', 'C', 'A']);
});

it('moves joints along with the pasted nodes', () => {
  const bent = applyOrThrow(source, [
    { type: 'setJoints', connectionId: 'A-flow-B-connection', joints: [{ x: 220, y: 200 }] },
  ]);

  const { model } = pasteItems(bent, ['A-node', 'B-node'], buildModel());

  expect([...model.connections.values()].map(({ joints }) => joints)).toEqual([
    [{ x: 1180, y: 660 }],
  ]);
});

it('pastes a container with its children still nested', () => {
  const nested = applyOrThrow(source, [{ type: 'setParent', ids: ['B-node'], parentId: 'A-node' }]);

  const { model, nodeIds } = pasteItems(nested, ['A-node'], buildModel());

  expect([...model.nodes.values()].map(({ parentId }) => parentId)).toEqual([
    undefined,
    ...nodeIds,
  ]);
});

it('pastes a connection that ends on another connection', () => {
  const viewId = getFirstView(source).id;
  const linked = applyOrThrow(source, [
    {
      type: 'createRelationship',
      id: 'R',
      relationshipType: 'association',
      sourceId: 'C',
      targetId: 'A-flow-B',
    },
    {
      type: 'createConnection',
      id: 'R-connection',
      viewId,
      relationshipId: 'R',
      sourceId: 'C-node',
      targetId: 'A-flow-B-connection',
    },
  ]);

  const { model } = pasteItems(linked, ['A-node', 'B-node', 'C-node'], buildModel());

  expect([model.relationships.size, model.connections.size]).toEqual([3, 3]);
});
