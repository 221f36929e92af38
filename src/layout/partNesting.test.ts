import { applyLayout } from '../../test/support/layoutDriver';
import { buildModel, nestNode } from '../../test/support/modelBuilder';
import { findRejection } from '../model/commands/applyCommands';
import type { Model } from '../model/records';

const ELEMENTS = { A: 'Capability', B: 'Capability', C: 'Capability' } as const;
const NESTED = { algorithm: 'nested' } as const;

function buildCapabilities(relationships): Model {
  return buildModel({ elements: ELEMENTS, relationships });
}

function getParentId(model: Model, name: string): string | undefined {
  return model.nodes.get(`${name}-node`)?.parentId;
}

const HIERARCHY = buildCapabilities([
  ['A', 'composition', 'B'],
  ['B', 'aggregation', 'C'],
]);

it.each([
  ['composition', 'B', 'A-node'],
  ['aggregation', 'C', 'B-node'],
])('nests the part of a %s in its whole', (_type, name, expectedParentId) => {
  expect(getParentId(applyLayout(HIERARCHY, NESTED), name)).toBe(expectedParentId);
});

it('gives no route to a relationship that the nesting stands for', () => {
  const { connections } = applyLayout(HIERARCHY, NESTED);

  expect(connections.get('A-composition-B-connection')?.sourceAttachment).toBeUndefined();
});

it('prefers the whole that is composed of a shared part', () => {
  const model = buildCapabilities([
    ['A', 'aggregation', 'C'],
    ['B', 'composition', 'C'],
  ]);

  expect(getParentId(applyLayout(model, NESTED), 'C')).toBe('B-node');
});

it('leaves the connection that closes a cycle a line', () => {
  const model = buildCapabilities([
    ['A', 'composition', 'B'],
    ['B', 'composition', 'A'],
  ]);

  expect(getParentId(applyLayout(model, NESTED), 'A')).toBeUndefined();
});

it('leaves a part in the container that the user put it in', () => {
  const model = nestNode(buildCapabilities([['A', 'composition', 'B']]), 'B-node', 'C-node');

  expect(getParentId(applyLayout(model, NESTED), 'B')).toBe('C-node');
});

it('nests no unselected part', () => {
  const result = applyLayout(HIERARCHY, { ...NESTED, nodeIds: ['A-node', 'B-node'] });

  expect(getParentId(result, 'C')).toBeUndefined();
});

it('rejects geometry that nests two nodes in each other', () => {
  const bounds = { x: 0, y: 0, width: 100, height: 100 };
  const nodes = [
    { ...bounds, id: 'A-node', parentId: 'B-node' },
    { ...bounds, id: 'B-node', parentId: 'A-node' },
  ];

  expect(
    findRejection(HIERARCHY, [{ type: 'setGeometry', nodes, connections: [] }], 'pro'),
  ).toEqual({ code: 'invalidParent' });
});
