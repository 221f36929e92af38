import {
  addViewCopy,
  applyOrThrow,
  buildModel,
  nestNode,
} from '../../../test/support/modelBuilder';
import { setProperties } from '../editing/propertyEditing';
import { getFirstView } from '../queries/queries';
import { describeConflict, describeRemovedConnections } from '../wording/conflictWording';
import { applyMerge } from './applyMerge';
import { planMerge } from './planMerge';

function setProperty(model, name, value) {
  return applyOrThrow(model, setProperties(model, 'Billing', [{ name, value }]));
}

const BASE = setProperty(
  buildModel({
    elements: { Shop: 'ApplicationComponent', Billing: 'ApplicationComponent', Server: 'Node' },
    relationships: [['Server', 'serving', 'Shop']],
  }),
  'Owner',
  'Finance',
);
const VIEW_ID = getFirstView(BASE).id;

const applyEdits = (...commands) => applyOrThrow(BASE, commands);
const updateShop = (fields) => ({ type: 'updateElement', id: 'Shop', fields });
const deleteRecord = (id) => ({ type: 'deleteRecords', ids: [id] });
const createRelationship = (relationshipType, sourceId, targetId) => ({
  type: 'createRelationship',
  id: 'link',
  relationshipType,
  sourceId,
  targetId,
});

function mergeModels(ours, theirs, base = BASE) {
  const plan = planMerge({ ours, theirs, base });
  return {
    ...applyMerge(plan, plan.changes),
    plan,
    conflicts: plan.conflicts.map((conflict) => describeConflict(plan, conflict)),
    takeAll: () => applyMerge(plan, [...plan.changes, ...plan.conflicts]).model,
  };
}

describe('with a base', () => {
  it('combines changes to different fields of one element', () => {
    const { model, conflicts } = mergeModels(
      applyEdits(updateShop({ name: 'Web shop' })),
      applyEdits(updateShop({ description: 'Sells bread.' })),
    );

    expect(conflicts).toEqual([]);
    expect(model.elements.get('Shop')).toMatchObject({
      name: 'Web shop',
      description: 'Sells bread.',
    });
  });

  it('combines changes to different properties', () => {
    const { model } = mergeModels(
      setProperty(BASE, 'Owner', 'Finance IT'),
      setProperty(BASE, 'Cost', '12'),
    );

    expect(model.elements.get('Billing').properties).toEqual([
      { name: 'Owner', value: 'Finance IT' },
      { name: 'Cost', value: '12' },
    ]);
  });

  it('reports a property that both sides changed, with all three values', () => {
    const { conflicts } = mergeModels(
      setProperty(BASE, 'Owner', 'Finance IT'),
      setProperty(BASE, 'Owner', 'Shared services'),
    );

    expect(conflicts).toEqual([
      {
        title: 'Billing',
        detail: 'Owner was Finance',
        ours: 'Finance IT',
        theirs: 'Shared services',
      },
    ]);
  });

  it('sees no conflict in the same change on both sides', () => {
    const { plan } = mergeModels(
      applyEdits(updateShop({ name: 'A' })),
      applyEdits(updateShop({ name: 'A' })),
    );

    expect(plan).toMatchObject({ changes: [], conflicts: [] });
  });

  it('keeps an element that the file deletes and that was connected to here', () => {
    const ours = applyEdits(createRelationship('serving', 'Server', 'Billing'));
    const { model, conflicts } = mergeModels(ours, applyEdits(deleteRecord('Server')));

    expect(conflicts).toMatchObject([{ title: 'Server', ours: 'Keep it', theirs: 'Deleted' }]);
    expect(model).toEqual(ours);
  });

  it('deletes that element with the local relationship when the file wins', () => {
    const ours = applyEdits(createRelationship('serving', 'Server', 'Billing'));

    expect(mergeModels(ours, applyEdits(deleteRecord('Server'))).takeAll().relationships.size).toBe(
      0,
    );
  });

  it('brings back a deleted element that the file edited, with its relationships and node', () => {
    const theirs = applyEdits(updateShop({ name: 'Web shop' }));
    const { conflicts, takeAll } = mergeModels(applyEdits(deleteRecord('Shop')), theirs);

    expect(conflicts).toMatchObject([{ title: 'Web shop', ours: 'Deleted' }]);
    expect(takeAll()).toMatchObject({ elements: theirs.elements });
    expect(takeAll().connections).toEqual(theirs.connections);
  });

  it('moves a node that the file nests along with the parent that was moved here', () => {
    const base = applyOrThrow(BASE, [
      { type: 'resizeNode', id: 'Server-node', bounds: { x: 480, y: 40, width: 400, height: 300 } },
    ]);
    const offset = { x: 0, y: 600 };
    const ours = applyOrThrow(base, [{ type: 'moveNodes', ids: ['Server-node'], offset }]);
    const theirs = applyOrThrow(base, [
      {
        type: 'createNode',
        id: 'note',
        viewId: VIEW_ID,
        content: { kind: 'note' },
        position: { x: 520, y: 120 },
        parentId: 'Server-node',
      },
    ]);

    expect(mergeModels(ours, theirs, base).model.nodes.get('note')).toMatchObject({
      x: 520,
      y: 720,
    });
  });

  it("breaks the cycle when each side nests the other's parent", () => {
    const merged = mergeModels(
      nestNode(BASE, 'Shop-node', 'Billing-node'),
      nestNode(BASE, 'Billing-node', 'Shop-node'),
    ).takeAll();
    const parentIds = ['Shop-node', 'Billing-node'].map((id) => merged.nodes.get(id).parentId);

    expect(parentIds).toContain(undefined);
  });

  it("turns a relationship that the file's new type forbids into an association", () => {
    const { model, convertedIds } = mergeModels(
      applyEdits(createRelationship('composition', 'Billing', 'Shop')),
      applyEdits({ type: 'changeElementType', id: 'Billing', elementType: 'Goal' }),
    );

    expect(convertedIds).toEqual(['link']);
    expect(model.relationships.get('link').type).toBe('association');
  });

  it('keeps one view when each side deletes another', () => {
    const base = addViewCopy(BASE);
    const [ours, theirs] = ['copy', VIEW_ID].map((id) => applyOrThrow(base, [deleteRecord(id)]));

    expect([...mergeModels(ours, theirs, base).model.views.keys()]).toEqual([VIEW_ID]);
  });

  it("keeps a relationship's end when the new end is not accepted", () => {
    const position = { x: 0, y: 400 };
    const content = { kind: 'element', elementId: 'Cloud' };
    const connectionId = 'Server-serving-Shop-connection';
    const theirs = applyEdits(
      { type: 'createElement', id: 'Cloud', elementType: 'Node' },
      { type: 'createNode', id: 'Cloud-node', viewId: VIEW_ID, content, position },
      { type: 'reconnect', connectionId, end: 'source', nodeId: 'Cloud-node' },
    );
    const { plan } = mergeModels(BASE, theirs);
    const accepted = plan.changes.filter(({ kind }) => kind !== 'added');

    expect(applyMerge(plan, accepted).model.connections).toEqual(BASE.connections);
  });

  it.each([
    ['swapped ends', { sourceId: 'Shop-node', targetId: 'Server-node' }],
    ['an end on another element', { targetId: 'Billing-node' }],
  ])('leaves an imported connection with %s as it is', (_, ends) => {
    const id = 'Server-serving-Shop-connection';
    const base = {
      ...BASE,
      connections: new Map([[id, { ...BASE.connections.get(id), ...ends }]]),
    };
    const theirs = applyOrThrow(base, [updateShop({ name: 'Web shop' })]);

    expect(mergeModels(base, theirs, base).model.connections).toEqual(base.connections);
  });

  it("keeps an element's folder when the file moves it to one that was deleted here", () => {
    const base = applyEdits(
      { type: 'createFolder', id: 'old', fields: { name: 'Old' } },
      { type: 'createFolder', id: 'new', fields: { name: 'New' } },
      { type: 'moveToFolder', ids: ['Shop'], folderId: 'old' },
    );
    const ours = applyOrThrow(base, [deleteRecord('new')]);
    const theirs = applyOrThrow(base, [{ type: 'moveToFolder', ids: ['Shop'], folderId: 'new' }]);

    expect(mergeModels(ours, theirs, base).model.elements.get('Shop').folderId).toBe('old');
  });
});

describe.each(['ours', 'theirs'])(
  'a connector that %s drew for a reconnected relationship',
  (side) => {
    const relationshipId = 'Server-serving-Shop';
    const reconnected = applyEdits({
      type: 'reconnect',
      connectionId: `${relationshipId}-connection`,
      end: 'target',
      nodeId: 'Billing-node',
    });

    function mergeNewView(elementIds) {
      const drawn = applyEdits(
        { type: 'createView', id: 'new', fields: { name: 'New' } },
        ...elementIds.map((elementId, index) => ({
          type: 'createNode',
          id: `new-${elementId}`,
          viewId: 'new',
          content: { kind: 'element', elementId },
          position: { x: 300 * index, y: 0 },
        })),
        {
          type: 'createConnection',
          id: 'drawn',
          viewId: 'new',
          relationshipId,
          sourceId: 'new-Server',
          targetId: 'new-Shop',
        },
      );
      return side === 'ours' ? mergeModels(drawn, reconnected) : mergeModels(reconnected, drawn);
    }

    it('follows it when the view shows the new end', () => {
      const { model } = mergeNewView(['Server', 'Shop', 'Billing']);

      expect(model.connections.get('drawn').targetId).toBe('new-Billing');
    });

    it('is reported as removed when the view lacks the new end', () => {
      const { plan, removedConnections } = mergeNewView(['Server', 'Shop']);

      expect(describeRemovedConnections(plan, removedConnections)).toEqual({
        title: '1 connector will be left out',
        detail: expect.stringMatching(/^“Server.*Shop” on New\./),
      });
    });
  },
);

describe('without a base', () => {
  function mergeWithoutBase(ours, theirs) {
    const plan = planMerge({ ours, theirs });
    return { plan, model: applyMerge(plan, plan.changes).model };
  }

  it('takes a property that only the file has', () => {
    const theirs = setProperty(BASE, 'Cost', '12');

    expect(mergeWithoutBase(BASE, theirs).model.elements).toEqual(theirs.elements);
  });

  it('keeps a description that the file lacks', () => {
    const { plan } = mergeWithoutBase(
      applyEdits(updateShop({ description: 'Sells bread.' })),
      BASE,
    );

    expect(plan).toMatchObject({ changes: [], conflicts: [] });
  });

  it('reports a different name as a conflict', () => {
    const { plan } = mergeWithoutBase(BASE, applyEdits(updateShop({ name: 'Web shop' })));

    expect(describeConflict(plan, plan.conflicts[0])).toEqual({
      title: 'Shop',
      detail: 'Name',
      ours: 'Shop',
      theirs: 'Web shop',
    });
  });
});

describe('the order of properties', () => {
  const withProperties = (...names) => {
    const properties = names.map((name) => ({ name, value: 'x' }));
    const billing = { ...BASE.elements.get('Billing'), properties };
    return { ...BASE, elements: new Map(BASE.elements).set('Billing', billing) };
  };
  const listNames = ({ elements }) => elements.get('Billing').properties.map(({ name }) => name);
  const base = withProperties('A', 'B');

  it('follows the file, and keeps a property that was added here', () => {
    const { model } = mergeModels(withProperties('A', 'B', 'C'), withProperties('B', 'A'), base);

    expect(listNames(model)).toEqual(['B', 'C', 'A']);
  });

  it('stays as it is here when the file only adds a property', () => {
    const { model } = mergeModels(withProperties('B', 'A'), withProperties('C', 'A', 'B'), base);

    expect(listNames(model)).toEqual(['C', 'B', 'A']);
  });
});
