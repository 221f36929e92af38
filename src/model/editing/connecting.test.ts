import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import type { RelationshipType } from '../../notation/relationshipTypes';
import { getFirstView } from '../queries/queries';
import type { Model } from '../records';
import { buildConnectCommands, getRelationshipOptions } from './connecting';

const model = buildModel({
  elements: { A: 'ApplicationComponent', B: 'ApplicationComponent' },
  relationships: [['A', 'flow', 'B']],
});
const viewId = getFirstView(model).id;

function countAfterConnecting(start: Model, targetId: string, type?: RelationshipType) {
  const { commands } = buildConnectCommands(start, viewId, { sourceId: 'A-node', targetId }, type);
  const result = applyOrThrow(start, commands);
  return { relationshipCount: result.relationships.size, connectionCount: result.connections.size };
}

describe('buildConnectCommands', () => {
  it('creates a relationship of another type with its connection', () => {
    expect(countAfterConnecting(model, 'B-node', 'serving')).toEqual({
      relationshipCount: 2,
      connectionCount: 2,
    });
  });

  it('draws an identical relationship that the view does not show', () => {
    const hidden = applyOrThrow(model, [{ type: 'deleteRecords', ids: ['A-flow-B-connection'] }]);

    expect(countAfterConnecting(hidden, 'B-node', 'flow')).toEqual({
      relationshipCount: 1,
      connectionCount: 1,
    });
  });

  it('returns the connection that already shows an identical relationship', () => {
    expect(
      buildConnectCommands(model, viewId, { sourceId: 'A-node', targetId: 'B-node' }, 'flow'),
    ).toEqual({
      commands: [],
      connectionId: 'A-flow-B-connection',
    });
  });

  it('adds a second flow beside a labelled one', () => {
    const labeled = applyOrThrow(model, [
      { type: 'updateRelationship', id: 'A-flow-B', fields: { name: 'orders' } },
    ]);

    expect(countAfterConnecting(labeled, 'B-node', 'flow')).toEqual({
      relationshipCount: 2,
      connectionCount: 2,
    });
  });

  it('draws a labelled flow that the view does not show', () => {
    const hidden = applyOrThrow(model, [
      { type: 'updateRelationship', id: 'A-flow-B', fields: { name: 'orders' } },
      { type: 'deleteRecords', ids: ['A-flow-B-connection'] },
    ]);

    expect(countAfterConnecting(hidden, 'B-node', 'flow').relationshipCount).toBe(1);
  });

  it('joins a note with a plain line', () => {
    const withNote = applyOrThrow(model, [
      {
        type: 'createNode',
        id: 'note',
        viewId,
        content: { kind: 'note' },
        position: { x: 0, y: 200 },
      },
    ]);

    expect(countAfterConnecting(withNote, 'note')).toEqual({
      relationshipCount: 1,
      connectionCount: 2,
    });
  });
});

describe('getRelationshipOptions', () => {
  it('lists the types that are valid only the other way', () => {
    const pair = buildModel({ elements: { A: 'DataObject', B: 'ApplicationComponent' } });

    expect(getRelationshipOptions(pair, { sourceId: 'A', targetId: 'B' })).toMatchObject({
      types: ['association'],
      reverseOnlyTypes: ['access'],
    });
  });

  it('does not mention flow from a business actor to a business role', () => {
    const pair = buildModel({ elements: { A: 'BusinessActor', B: 'BusinessRole' } });

    const { types, reverseOnlyTypes } = getRelationshipOptions(pair, {
      sourceId: 'A',
      targetId: 'B',
    });

    expect([...types, ...reverseOnlyTypes]).not.toContain('flow');
  });
});
