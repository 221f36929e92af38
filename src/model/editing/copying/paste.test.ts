import { applyOrThrow, buildModel, buildModelOfSize } from '../../../../test/support/modelBuilder';
import { applyCommands } from '../../commands/applyCommands';
import { getFirstView, getViewConnections } from '../../queries/queries';
import type { Model } from '../../records';
import { copyItems } from './clipboard';
import { buildPasteCommands } from './paste';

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

  expect(getNames(twice)).toEqual(['A', 'B', 'C', 'A copy', 'A copy 2']);
});

it('keeps the name of a copy within 120 characters', () => {
  const model = applyOrThrow(source, [
    { type: 'updateElement', id: 'A', fields: { name: 'x'.repeat(120) } },
  ]);

  expect(getNames(pasteItems(model, ['A-node'], model).model).at(-1)).toBe(
    `${'x'.repeat(115)} copy`,
  );
});

it('copies only the relationships between the copied nodes', () => {
  expect(pasteItems(source, ['A-node', 'B-node'], source).model.relationships.size).toBe(3);
});

it('shows the same elements and relationship on another view of the canvas', () => {
  const target = applyOrThrow(source, [{ type: 'createView', id: 'second' }]);

  const { model } = pasteItems(source, ['A-node', 'B-node'], target, 'second');

  expect(model.elements.size).toBe(3);
  expect(model.relationships.size).toBe(2);
  expect(model.nodes.size).toBe(5);
  expect(model.connections.size).toBe(3);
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

  expect(model.relationships.size).toBe(3);
  expect(model.connections.size).toBe(3);
});

/** Changes a record as an imported file can, without any rule. */
function importRecord(model, table, id, fields) {
  const records = new Map(model[table]).set(id, { ...model[table].get(id), ...fields });
  return { ...model, [table]: records };
}

it("carries a shape's image into another canvas", () => {
  const image = { id: 'images/logo.png', mediaType: 'image/png', bytes: new Uint8Array([1]) };
  const styled = importRecord(source, 'nodes', 'A-node', { style: { imageId: image.id } });
  const illustrated = { ...styled, images: new Map([[image.id, image]]) };

  const { model } = pasteItems(illustrated, ['A-node'], buildModel());

  expect([...model.images.values()]).toEqual([image]);
});

describe('after the relationship changed', () => {
  function pasteAfter(command) {
    const target = applyOrThrow(source, [command, { type: 'createView', id: 'second' }]);
    const { model } = pasteItems(source, ['A-node', 'B-node'], target, 'second');
    return { target, model, connections: getViewConnections(model, 'second') };
  }

  it('draws a reversed relationship in its new direction', () => {
    const { model, connections } = pasteAfter({ type: 'reverseRelationship', id: 'A-flow-B' });

    expect(
      connections.map(({ relationshipId, sourceId }) => [
        relationshipId,
        model.nodes.get(sourceId).elementId,
      ]),
    ).toEqual([['A-flow-B', 'B']]);
  });

  it.each([
    { type: 'reverseRelationship', id: 'A-flow-B' },
    { type: 'reconnect', connectionId: 'A-flow-B-connection', end: 'target', nodeId: 'C-node' },
    { type: 'deleteRecords', ids: ['A-flow-B'] },
  ])('adds no relationship to the model after $type', (command) => {
    const { target, model } = pasteAfter(command);

    expect(model.relationships).toEqual(target.relationships);
  });
});

it('relates no copy to an element whose type changed after it was copied', () => {
  const target = applyOrThrow(source, [
    { type: 'deleteRecords', ids: ['A-flow-B', 'A-node'] },
    { type: 'changeElementType', id: 'A', elementType: 'Goal' },
  ]);

  const { model } = pasteItems(source, ['A-node', 'B-node'], target);

  expect(model.relationships).toEqual(target.relationships);
});

it('copies a relationship that the table forbids', () => {
  const imported = importRecord(source, 'relationships', 'A-flow-B', { type: 'access' });

  const { model } = pasteItems(imported, ['A-node', 'B-node'], buildModel());

  expect([...model.relationships.values()]).toMatchObject([{ type: 'access' }]);
});

it('copies a description that is over the limit', () => {
  const description = 'x'.repeat(9000);
  const imported = importRecord(source, 'elements', 'A', { description });

  const { model } = pasteItems(imported, ['A-node'], buildModel());

  expect([...model.elements.values()]).toMatchObject([{ description }]);
});

it('keeps the name in another canvas that already has it', () => {
  const other = buildModel({ elements: { A: 'ApplicationComponent' } });

  expect(getNames(pasteItems(source, ['A-node'], other).model)).toEqual(['A', 'A']);
});

it('copies a relationship that only nesting shows', () => {
  const nested = applyOrThrow(source, [
    { type: 'setParent', ids: ['B-node'], parentId: 'A-node' },
    {
      type: 'createRelationship',
      id: 'R',
      relationshipType: 'composition',
      sourceId: 'A',
      targetId: 'B',
    },
  ]);

  const { model } = pasteItems(nested, ['A-node'], buildModel());

  expect([...model.relationships.values()].map(({ type }) => type)).toEqual([
    'composition',
    'flow',
  ]);
});

it("brings an element's specialization into another canvas", () => {
  const specialization = { id: 'saas', name: 'SaaS', conceptType: 'ApplicationComponent' };
  const imported = importRecord(
    importRecord(source, 'specializations', 'saas', specialization),
    'elements',
    'A',
    { specializationId: 'saas' },
  );

  const { model } = pasteItems(imported, ['A-node'], buildModel());

  const [{ specializationId }] = model.elements.values();
  expect(model.specializations.get(specializationId).name).toBe('SaaS');
});

it("refuses a paste that would pass the free tier's limit", () => {
  const target = buildModelOfSize(24);
  const placement = { viewId: getFirstView(target).id, position: { x: 2000, y: 0 } };
  const content = copyItems(source, ['A-node', 'B-node']);

  const { commands } = buildPasteCommands(target, content, placement);

  expect(applyCommands(target, commands, 'free').rejections).toEqual([
    { code: 'elementLimitReached', maxElementCount: 25 },
  ]);
});
