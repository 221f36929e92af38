import { getConceptId } from '../model/queries/queries';
import type { Model, ViewConnection } from '../model/records';
import { describeNamed, describeRelationship } from './describeNode';
import { findAnchoredLinks } from './read/findAnchoredLinks';
import type { NoticeLog } from './report';

function reverseConnection(connection: ViewConnection): void {
  const { sourceId, targetId, sourceAttachment, targetAttachment, joints } = connection;
  Object.assign(connection, {
    sourceId: targetId,
    targetId: sourceId,
    sourceAttachment: targetAttachment,
    targetAttachment: sourceAttachment,
    joints: [...joints].reverse(),
  });
}

/**
 * A connection must run between the ends of its relationship. One that runs the opposite way is
 * reversed, and one between other shapes becomes a plain line. Mutates the connections of `model`.
 */
export function repairConnectionEnds(model: Model, log: NoticeLog): void {
  // A connection comes after those that it ends on, whose repair can change what they show.
  for (const connection of findAnchoredLinks([...model.connections.values()], model.nodes)) {
    const relationship = model.relationships.get(connection.relationshipId);
    if (!relationship) continue;
    const sourceId = connection.sourceId && getConceptId(model, connection.sourceId);
    const targetId = connection.targetId && getConceptId(model, connection.targetId);
    if (sourceId === relationship.sourceId && targetId === relationship.targetId) continue;

    const isReversed = sourceId === relationship.targetId && targetId === relationship.sourceId;
    if (isReversed) reverseConnection(connection);
    else Object.assign(connection, { relationshipId: undefined, isNesting: undefined });
    const view = describeNamed('view', model.views.get(connection.viewId)?.name);
    log.addNotice(
      isReversed ? 'reversedConnection' : 'mismatchedConnection',
      `${describeRelationship(relationship, model.elements, model.relationships)} in ${view}`,
    );
  }
}
