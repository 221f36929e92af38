import { visitInTask, type PausableTask } from '../tasks/pausableTask';
import { getConceptId } from '../model/queries/queries';
import { findReferrers } from '../model/queries/references';
import type { Model, ViewConnection } from '../model/records';
import { describeNamed, describeRelationship } from './describeNode';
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

function isBetween(model: Model, connection: ViewConnection, sourceId: string, targetId: string) {
  const isItemOfConcept = (itemId: string | undefined, conceptId: string) =>
    itemId !== undefined && getConceptId(model, itemId) === conceptId;
  return (
    isItemOfConcept(connection.sourceId, sourceId) && isItemOfConcept(connection.targetId, targetId)
  );
}

/**
 * Reverses each connection that runs against its relationship, in place. One between the shapes of
 * other concepts is only reported: some tools draw a relationship to a part of its end.
 */
export function repairConnectionEnds(model: Model, log: NoticeLog): PausableTask {
  return visitInTask([...model.connections.values()], (connection) => {
    const relationship = model.relationships.get(connection.relationshipId);
    if (!relationship) return;
    const { sourceId, targetId } = relationship;
    if (isBetween(model, connection, sourceId, targetId)) return;

    const isReversed = isBetween(model, connection, targetId, sourceId);
    if (isReversed) reverseConnection(connection);
    const view = describeNamed('view', model.views.get(connection.viewId)?.name);
    log.addNotice(
      isReversed ? 'reversedConnection' : 'mismatchedConnection',
      `${describeRelationship(relationship, model.elements, model.relationships)} in ${view}`,
    );
  });
}

/**
 * The connections that Archi accepts only as plain lines: those whose ends are not their
 * relationship's, and those of a relationship that ends on such a connection.
 */
export function* findMismatchedConnectionIds(model: Model): PausableTask<Set<string>> {
  const ids = new Set<string>();
  yield* visitInTask([...model.connections.values()], (connection) => {
    const relationship = model.relationships.get(connection.relationshipId);
    if (relationship && !isBetween(model, connection, relationship.sourceId, relationship.targetId))
      ids.add(connection.id);
  });
  for (const id of ids) {
    for (const attached of findReferrers(model.connections, id)) {
      if (attached.relationshipId) ids.add(attached.id);
    }
  }
  return ids;
}
