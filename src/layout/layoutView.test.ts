import { applyLayout, getNodeBounds, listRows } from '../../test/support/layoutDriver';
import { applyOrThrow, buildModel, buildModelOfSize } from '../../test/support/modelBuilder';
import { getFirstView } from '../model/queries/queries';
import type { Model } from '../model/records';
import { computeLayout } from './layoutView';

function buildChain(type: 'triggering' | 'flow'): Model {
  return buildModel({
    elements: {
      D: 'BusinessProcess',
      B: 'BusinessProcess',
      A: 'BusinessProcess',
      C: 'BusinessProcess',
    },
    relationships: [
      ['C', type, 'D'],
      ['A', type, 'B'],
      ['B', type, 'C'],
    ],
  });
}

function nestNodes(model: Model, parentName: string, childNames: string[]): Model {
  const ids = childNames.map((name) => `${name}-node`);
  return applyOrThrow(model, [{ type: 'setParent', ids, parentId: `${parentName}-node` }]);
}

describe('layered layout', () => {
  it('stacks the bands from motivation to implementation', () => {
    const model = buildModel({
      elements: {
        Project: 'WorkPackage',
        Server: 'Node',
        CRM: 'ApplicationComponent',
        Clerk: 'BusinessRole',
        Selling: 'Capability',
        Growth: 'Goal',
      },
    });

    expect(listRows(applyLayout(model)).flat()).toEqual([
      'Growth',
      'Selling',
      'Clerk',
      'CRM',
      'Server',
      'Project',
    ]);
  });

  it.each(['triggering', 'flow'] as const)('lines a %s chain up from left to right', (type) => {
    expect(listRows(applyLayout(buildChain(type)))).toEqual([['A', 'B', 'C', 'D']]);
  });

  it('draws a hierarchy level by level', () => {
    const model = buildModel({
      elements: {
        Root: 'Capability',
        A: 'Capability',
        B: 'Capability',
        A1: 'Capability',
        A2: 'Capability',
      },
      relationships: [
        ['Root', 'composition', 'A'],
        ['Root', 'composition', 'B'],
        ['A', 'composition', 'A1'],
        ['A', 'composition', 'A2'],
      ],
    });

    expect(listRows(applyLayout(model))).toEqual([['Root'], ['A', 'B'], ['A1', 'A2']]);
  });

  it('packs unconnected elements into a square', () => {
    expect(listRows(applyLayout(buildModelOfSize(9))).map((row) => row.length)).toEqual([3, 3, 3]);
  });

  it('joins neighbours with a straight line between the middles of their sides', () => {
    expect(applyLayout(buildChain('flow')).connections.get('A-flow-B-connection')).toMatchObject({
      sourceAttachment: { x: 200, y: 90 },
      joints: [],
      targetAttachment: { x: 260, y: 90 },
    });
  });

  it('widens the gap under a connection label', () => {
    const model = applyOrThrow(buildChain('flow'), [
      { type: 'updateRelationship', id: 'A-flow-B', fields: { name: 'signed contract' } },
    ]);

    expect(getNodeBounds(applyLayout(model), 'B').x).toBe(320);
  });

  it('leaves an empty view as it is', () => {
    const model = buildModel();

    expect(computeLayout(model, getFirstView(model).id, { algorithm: 'layered' })).toEqual({
      type: 'setGeometry',
      nodes: [],
      connections: [],
    });
  });

  describe('of a parent with a child', () => {
    const flat = buildModel({
      elements: { Suite: 'ApplicationComponent', Billing: 'ApplicationComponent' },
      relationships: [['Suite', 'composition', 'Billing']],
    });
    const model = applyLayout(nestNodes(flat, 'Suite', ['Billing']));

    it('fits the parent around the child', () => {
      expect(getNodeBounds(model, 'Suite')).toEqual({ x: 60, y: 60, width: 180, height: 120 });
    });

    it("leaves room for the parent's name", () => {
      expect(getNodeBounds(model, 'Billing').y).toBe(100);
    });

    it('gives their relationship no route', () => {
      expect(model.connections.get('Suite-composition-Billing-connection')).toMatchObject({
        sourceAttachment: undefined,
        joints: [],
      });
    });
  });
});

describe('a note', () => {
  function layOutWithNoteAt(y: number): Model {
    const model = buildChain('flow');
    const viewId = getFirstView(model).id;
    const position = { x: 300, y };
    const content = { kind: 'note' } as const;
    return applyLayout(
      applyOrThrow(model, [{ type: 'createNode', id: 'note', viewId, content, position }]),
    );
  }

  it('stays at the top when it is above everything, as a title is', () => {
    expect(listRows(layOutWithNoteAt(-400))).toEqual([['note'], ['A', 'B', 'C', 'D']]);
  });

  it('goes below the bands from anywhere else', () => {
    expect(listRows(layOutWithNoteAt(2000))).toEqual([['A', 'B', 'C', 'D'], ['note']]);
  });
});

describe('grid layout', () => {
  it('groups by layer, then by type, then by name', () => {
    const model = buildModel({
      elements: {
        CRM: 'ApplicationComponent',
        'Step 10': 'BusinessProcess',
        Clerk: 'BusinessRole',
        'Step 2': 'BusinessProcess',
      },
    });

    expect(listRows(applyLayout(model, { algorithm: 'grid' }))).toEqual([
      ['Clerk', 'Step 2', 'Step 10'],
      ['CRM'],
    ]);
  });
});

describe('layout of a selection', () => {
  const model = buildModel({
    elements: {
      B: { type: 'BusinessProcess', x: 400, y: 400 },
      A: { type: 'BusinessProcess', x: 400, y: 800 },
      C: { type: 'BusinessProcess', x: 1000, y: 0 },
      D: { type: 'BusinessProcess', x: 1400, y: 300 },
    },
    relationships: [
      ['A', 'triggering', 'B'],
      ['C', 'triggering', 'D'],
    ],
  });
  const result = applyLayout(model, { algorithm: 'layered', nodeIds: ['A-node', 'B-node'] });

  it("starts at the selection's top-left corner", () => {
    expect(getNodeBounds(result, 'A')).toMatchObject({ x: 400, y: 400 });
  });

  it('leaves the connections between other nodes as they are', () => {
    const id = 'C-triggering-D-connection';

    expect(result.connections.get(id)).toBe(model.connections.get(id));
  });
});

describe('tidying connectors', () => {
  const tidyConnectors = (model: Model) => applyLayout(model, { algorithm: 'connectors' });
  const row = buildModel({
    elements: {
      A: { type: 'BusinessProcess', x: 0, y: 100 },
      B: { type: 'BusinessProcess', x: 200, y: 100 },
      C: { type: 'BusinessProcess', x: 400, y: 100 },
      Below: { type: 'BusinessObject', x: 100, y: 300 },
    },
    relationships: [
      ['A', 'flow', 'B'],
      ['B', 'flow', 'A'],
      ['A', 'flow', 'C'],
    ],
  });

  it('leads a route around a node with two bends', () => {
    expect(tidyConnectors(row).connections.get('A-flow-C-connection')?.joints).toHaveLength(2);
  });

  it('gives parallel connections their own attachments', () => {
    const { connections } = tidyConnectors(row);

    expect(connections.get('A-flow-B-connection')?.sourceAttachment).toEqual({ x: 140, y: 118 });
    expect(connections.get('B-flow-A-connection')?.targetAttachment).toEqual({ x: 140, y: 142 });
  });

  it("leads a self-loop around its node's top-right corner", () => {
    const model = buildModel({
      elements: { A: { type: 'BusinessProcess', x: 400, y: 100 } },
      relationships: [['A', 'flow', 'A']],
    });

    expect(tidyConnectors(model).connections.get('A-flow-A-connection')?.joints).toEqual([
      { x: 470, y: 70 },
      { x: 570, y: 70 },
      { x: 570, y: 130 },
    ]);
  });

  it('ends a connection on the middle of another', () => {
    const model = applyOrThrow(row, [
      {
        type: 'createConnection',
        id: 'line',
        viewId: getFirstView(row).id,
        sourceId: 'Below-node',
        targetId: 'B-flow-A-connection',
      },
    ]);

    expect(tidyConnectors(model).connections.get('line')).toMatchObject({
      sourceAttachment: { x: 170, y: 300 },
      joints: [],
      targetAttachment: { x: 170, y: 142 },
    });
  });
});
