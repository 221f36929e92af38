import { measureLayoutQuality } from '../../test/support/layoutQuality';
import { applyOrThrow, buildModel } from '../../test/support/modelBuilder';
import { buildHubModel } from '../../test/support/routingModels';
import { getElementNodes, getFirstView, getViewConnections } from '../model/queries/queries';
import { addRoutingCommands, buildShowCommands } from './showOnView';

/** A row of three nodes, in which A flows past B to C. */
const row = buildModel({
  elements: { A: 'Node', B: 'Node', C: 'Node', D: 'Node' },
  relationships: [
    ['A', 'flow', 'C'],
    ['A', 'serving', 'D'],
    ['B', 'serving', 'D'],
    ['C', 'serving', 'D'],
  ],
});
const viewId = getFirstView(row).id;

function deleteRecords(model, ...ids) {
  return applyOrThrow(model, [{ type: 'deleteRecords', ids }]);
}

function showConcepts(model, conceptIds, options = {}) {
  return applyOrThrow(model, buildShowCommands(model, getFirstView(model).id, conceptIds, options));
}

function countRoutesThroughNodes(model) {
  return measureLayoutQuality(model, getFirstView(model).id).throughNodeCount;
}

it('routes a relationship around the node between its ends', () => {
  const model = showConcepts(deleteRecords(row, 'A-flow-C-connection', 'D'), ['A-flow-C']);

  expect(model.connections.size).toBe(1);
  expect(countRoutesThroughNodes(model)).toBe(0);
});

it('routes the relationships that an element brings', () => {
  const model = showConcepts(deleteRecords(row, 'A-flow-C', 'D-node'), ['D']);

  expect(model.connections.size).toBe(3);
  expect(countRoutesThroughNodes(model)).toBe(0);
});

it('brings the missing end of a relationship', () => {
  const model = showConcepts(deleteRecords(row, 'C-node'), ['A-flow-C']);

  expect(getElementNodes(model, 'C')).toHaveLength(1);
});

it('brings the relationship on which a relationship ends', () => {
  const linked = applyOrThrow(deleteRecords(row, 'A-flow-C-connection', 'D'), [
    {
      type: 'createRelationship',
      id: 'R',
      relationshipType: 'association',
      sourceId: 'B',
      targetId: 'A-flow-C',
    },
  ]);

  const connections = getViewConnections(showConcepts(linked, ['R']), viewId);

  expect(connections.map(({ relationshipId }) => relationshipId)).toEqual(['A-flow-C', 'R']);
});

it('changes nothing for what the view already shows', () => {
  expect(showConcepts(row, ['A', 'A-flow-C'])).toEqual(row);
});

it('keeps a new node off an existing connector', () => {
  const gap = deleteRecords(row, 'B-node', 'D');

  const model = showConcepts(gap, ['B'], { near: { x: 330, y: 70 } });

  expect(getElementNodes(model, 'B')).toMatchObject([{ x: 260, y: 160 }]);
});

it('lays out an empty view', () => {
  const empty = deleteRecords(row, 'A-node', 'B-node', 'C-node', 'D-node');

  const model = showConcepts(empty, ['A', 'B', 'C', 'D'], { near: { x: 5000, y: 5000 } });

  expect(Math.min(...[...model.nodes.values()].map(({ x }) => x))).toBe(60);
});

it('routes only the new connector of a hub', () => {
  const hub = buildHubModel(30);
  const ends = { sourceId: 'Hub-node', targetId: 'Extra-node' };

  const commands = addRoutingCommands(hub, [
    { type: 'createConnection', id: 'line', viewId: getFirstView(hub).id, ...ends },
  ]);

  expect(commands.at(-1)).toMatchObject({ nodes: [], connections: [{ id: 'line' }] });
});
