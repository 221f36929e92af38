import { applyOrThrow, buildModel, buildModelOfSize } from '../../../test/support/modelBuilder';
import { applyCommands } from './applyCommands';
import { isDiffEmpty } from '../history/diff';
import { getFirstView, getViewConnections, getViewNodes } from '../queries/queries';

const servingModel = buildModel({
  elements: { CRM: 'ApplicationComponent', Sales: 'BusinessProcess', Order: 'DataObject' },
  relationships: [['CRM', 'serving', 'Sales']],
});
const viewId = getFirstView(servingModel).id;

function getRejection(model, command, tier = 'pro') {
  return applyCommands(model, [command], tier).rejections[0];
}

describe('a batch', () => {
  it('applies the other commands when one is rejected', () => {
    const { model } = applyCommands(
      servingModel,
      [
        { type: 'updateElement', id: 'missing', fields: { name: 'X' } },
        { type: 'updateElement', id: 'CRM', fields: { name: 'ERP' } },
      ],
      'pro',
    );

    expect(model.elements.get('CRM').name).toBe('ERP');
  });

  it('has an empty diff when it changes no value', () => {
    const { diff } = applyCommands(
      servingModel,
      [{ type: 'updateElement', id: 'CRM', fields: { name: 'CRM' } }],
      'pro',
    );

    expect(isDiffEmpty(diff)).toBe(true);
  });

  it('gives the connections that it draws the same ids as its dry run', () => {
    const model = applyOrThrow(servingModel, [
      { type: 'deleteRecords', ids: ['CRM-serving-Sales-connection'] },
    ]);
    const commands = [{ type: 'showRelationships', nodeIds: ['CRM-node'] }];

    expect(applyOrThrow(model, commands).connections).toEqual(
      applyOrThrow(model, commands).connections,
    );
  });

  it('rejects an id that another table already uses', () => {
    expect(getRejection(servingModel, { type: 'createView', id: 'CRM' })).toEqual({
      code: 'duplicateId',
      recordId: 'CRM',
    });
  });
});

describe('the free tier', () => {
  it('rejects the 26th element', () => {
    expect(
      getRejection(
        buildModelOfSize(25),
        { type: 'createElement', id: 'new', elementType: 'Node' },
        'free',
      ),
    ).toEqual({ code: 'elementLimitReached', maxElementCount: 25 });
  });

  it('rejects a Pro-only type', () => {
    expect(
      getRejection(
        servingModel,
        { type: 'createElement', id: 'new', elementType: 'Plateau' },
        'free',
      ),
    ).toEqual({ code: 'elementTypeLocked', elementType: 'Plateau' });
  });

  it('edits an imported element of a Pro-only type', () => {
    const { model } = applyCommands(
      buildModel({ elements: { Today: 'Plateau' } }),
      [{ type: 'updateElement', id: 'Today', fields: { name: 'Baseline' } }],
      'free',
    );

    expect(model.elements.get('Today').name).toBe('Baseline');
  });
});

describe('texts', () => {
  it("reverts a blank name to the type's label", () => {
    const model = applyOrThrow(servingModel, [
      { type: 'updateElement', id: 'CRM', fields: { name: '  ' } },
    ]);

    expect(model.elements.get('CRM').name).toBe('Application component');
  });

  it('rejects a name of 121 characters', () => {
    expect(
      getRejection(servingModel, {
        type: 'updateElement',
        id: 'CRM',
        fields: { name: 'x'.repeat(121) },
      }),
    ).toEqual({ code: 'textTooLong', field: 'name', maxLength: 120 });
  });

  it('accepts an edit that does not lengthen an imported name over the limit', () => {
    const elements = new Map(servingModel.elements).set('CRM', {
      ...servingModel.elements.get('CRM'),
      name: 'x'.repeat(200),
    });

    const model = applyOrThrow({ ...servingModel, elements }, [
      { type: 'updateElement', id: 'CRM', fields: { name: 'y'.repeat(199) } },
    ]);

    expect(model.elements.get('CRM').name).toHaveLength(199);
  });
});

describe('relationships', () => {
  it('rejects a forbidden type and lists the valid ones', () => {
    expect(
      getRejection(servingModel, {
        type: 'createRelationship',
        id: 'new',
        relationshipType: 'access',
        sourceId: 'Order',
        targetId: 'CRM',
      }),
    ).toEqual({
      code: 'invalidRelationship',
      relationshipType: 'access',
      allowedTypes: ['association'],
      reverseAllowedTypes: ['access', 'association'],
    });
  });

  it('drops the access type when the type changes', () => {
    const model = applyOrThrow(servingModel, [
      {
        type: 'createRelationship',
        id: 'new',
        relationshipType: 'access',
        sourceId: 'CRM',
        targetId: 'Order',
        fields: { accessType: 'read' },
      },
      { type: 'updateRelationship', id: 'new', relationshipType: 'association' },
    ]);

    expect(model.relationships.get('new')).not.toHaveProperty('accessType');
  });

  it('reverses the joints with the relationship', () => {
    const model = applyOrThrow(servingModel, [
      {
        type: 'setJoints',
        connectionId: 'CRM-serving-Sales-connection',
        joints: [
          { x: 100, y: 200 },
          { x: 300, y: 200 },
        ],
      },
      { type: 'reverseRelationship', id: 'CRM-serving-Sales' },
    ]);

    expect(model.connections.get('CRM-serving-Sales-connection')).toMatchObject({
      sourceId: 'Sales-node',
      joints: [
        { x: 300, y: 200 },
        { x: 100, y: 200 },
      ],
    });
  });

  it('rejects a type change that would invalidate a relationship', () => {
    expect(
      getRejection(servingModel, {
        type: 'changeElementType',
        id: 'CRM',
        elementType: 'DataObject',
      }),
    ).toEqual({ code: 'relationshipsWouldBeInvalid', relationshipIds: ['CRM-serving-Sales'] });
  });

  it('converts an invalidated relationship to an association on request', () => {
    const model = applyOrThrow(servingModel, [
      {
        type: 'changeElementType',
        id: 'CRM',
        elementType: 'DataObject',
        shouldConvertRelationships: true,
      },
    ]);

    expect(model.relationships.get('CRM-serving-Sales').type).toBe('association');
  });

  it('draws the existing relationships of a node that returns to the view', () => {
    const model = applyOrThrow(servingModel, [
      { type: 'deleteRecords', ids: ['CRM-node'] },
      {
        type: 'createNode',
        id: 'new',
        viewId,
        content: { kind: 'element', elementId: 'CRM' },
        position: { x: 0, y: 0 },
      },
      { type: 'showRelationships', nodeIds: ['new', 'Sales-node'] },
    ]);

    expect(getViewConnections(model, viewId)).toMatchObject([
      { sourceId: 'new', targetId: 'Sales-node' },
    ]);
  });
});

describe('geometry', () => {
  it('snaps a moved node to the grid', () => {
    const model = applyOrThrow(servingModel, [
      { type: 'moveNodes', ids: ['CRM-node'], offset: { x: 73, y: 7 } },
    ]);

    expect(model.nodes.get('CRM-node')).toMatchObject({ x: 120, y: 40 });
  });

  it('rounds to whole units with snapping off', () => {
    const model = applyOrThrow(servingModel, [
      { type: 'updateCanvas', fields: { snapToGrid: false } },
      { type: 'moveNodes', ids: ['CRM-node'], offset: { x: 73.4, y: 7 } },
    ]);

    expect(model.nodes.get('CRM-node')).toMatchObject({ x: 113, y: 47 });
  });

  it('moves a child with its parent', () => {
    const model = applyOrThrow(servingModel, [
      { type: 'setParent', ids: ['Sales-node'], parentId: 'CRM-node' },
      { type: 'moveNodes', ids: ['CRM-node'], offset: { x: 0, y: 100 } },
    ]);

    expect(model.nodes.get('Sales-node').y).toBe(140);
  });

  it('rejects nesting a node in its own child', () => {
    const model = applyOrThrow(servingModel, [
      { type: 'setParent', ids: ['Sales-node'], parentId: 'CRM-node' },
    ]);

    expect(
      getRejection(model, { type: 'setParent', ids: ['CRM-node'], parentId: 'Sales-node' }),
    ).toEqual({ code: 'invalidParent' });
  });
});

describe('deleting', () => {
  it("deletes an element's relationships with it", () => {
    expect(
      applyOrThrow(servingModel, [{ type: 'deleteRecords', ids: ['CRM'] }]).relationships.size,
    ).toBe(0);
  });

  it('keeps the relationship when only a node is removed', () => {
    expect(
      applyOrThrow(servingModel, [{ type: 'deleteRecords', ids: ['CRM-node'] }]).relationships.size,
    ).toBe(1);
  });

  it('keeps the children of a removed node on the view', () => {
    const model = applyOrThrow(servingModel, [
      { type: 'setParent', ids: ['Sales-node'], parentId: 'CRM-node' },
      { type: 'deleteRecords', ids: ['CRM-node'] },
    ]);

    expect(getViewNodes(model, viewId).map(({ id, parentId }) => [id, parentId])).toEqual([
      ['Sales-node', undefined],
      ['Order-node', undefined],
    ]);
  });

  it('rejects deleting the last view', () => {
    expect(getRejection(servingModel, { type: 'deleteRecords', ids: [viewId] })).toEqual({
      code: 'lastView',
    });
  });
});
