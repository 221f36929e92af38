import { RELATIONSHIP_TYPES, type RelationshipType } from '../../notation/relationshipTypes';
import { dryRunCommands, findRejection } from '../commands/applyCommands';
import type { Command, CommandParameters } from '../commands/command';
import { collectJoinedRelationships, getValidTypes } from '../commands/relationshipValidity';
import type { Model, Relationship } from '../records';
import {
  getNestingViewIds,
  getOtherViewIds,
  getRemovedRecords,
  getUnspecializedIds,
} from './consequences';
import { listConsequences, type Operation } from './operation';

/** The ids of `relationship` and of the relationships that must share `type` with it. */
function getIdsToChange(model: Model, relationship: Relationship, type: RelationshipType) {
  if (getValidTypes(model, relationship).includes(type)) return [relationship.id];
  return collectJoinedRelationships(model, [relationship])
    .filter((joined) => joined.type !== type)
    .map(({ id }) => id);
}

/** The types that `relationship` can take, alone or with all relationships at its junctions. */
export function getChangeableTypes(model: Model, relationship: Relationship): RelationshipType[] {
  const validTypes = getValidTypes(model, relationship);
  const ids = collectJoinedRelationships(model, [relationship]).map(({ id }) => id);
  if (ids.length === 1) return validTypes;
  const sharedTypes = RELATIONSHIP_TYPES.filter(
    (relationshipType) =>
      !findRejection(model, [{ type: 'changeRelationshipTypes', ids, relationshipType }], 'pro'),
  );
  return [...new Set([...validTypes, ...sharedTypes])];
}

/** Changes a relationship's type. All relationships at a junction have one type, so they follow. */
export function planRelationshipTypeChange(
  model: Model,
  id: string,
  type: RelationshipType,
): Operation {
  const relationship = model.relationships.get(id);
  const ids = relationship ? getIdsToChange(model, relationship, type) : [id];
  const commands: Command[] = [{ type: 'changeRelationshipTypes', ids, relationshipType: type }];
  return {
    intent: { kind: 'changeRelationshipType', recordIds: [id], type },
    commands,
    consequences: listConsequences({
      junctionRelationshipsChanged: ids.filter((changedId) => changedId !== id),
      specializationsRemoved: getUnspecializedIds(dryRunCommands(model, commands, 'pro').diff),
    }),
  };
}

/** The relationship with its new end. Undefined when only a line or a connection's node changes. */
export function getReconnectedRelationship(
  model: Model,
  { connectionId, end, nodeId }: CommandParameters['reconnect'],
): Relationship | undefined {
  const relationshipId = model.connections.get(connectionId)?.relationshipId;
  const elementId = model.nodes.get(nodeId)?.elementId;
  if (relationshipId === undefined || elementId === undefined) return undefined;
  const relationship = model.relationships.get(relationshipId);
  return relationship && relationship[`${end}Id`] !== elementId
    ? { ...relationship, [`${end}Id`]: elementId }
    : undefined;
}

/** Moves one end of a connection, and with it the end of its relationship in every view. */
export function planReconnection(
  model: Model,
  parameters: CommandParameters['reconnect'],
): Operation {
  const { connectionId } = parameters;
  const commands: Command[] = [{ type: 'reconnect', ...parameters }];
  const intent = { kind: 'reconnect', recordIds: [connectionId] } as const;
  const connection = model.connections.get(connectionId);
  if (!connection) return { intent, commands, consequences: [] };

  const { diff } = dryRunCommands(model, commands, 'pro');
  const losingViewIds = getRemovedRecords(diff.connections).map(({ viewId }) => viewId);
  const changedViewIds = getOtherViewIds(diff, connection.viewId);
  return {
    intent,
    commands,
    consequences: listConsequences({
      connectionsRemoved: losingViewIds,
      connectionsMoved: changedViewIds.filter((viewId) => !losingViewIds.includes(viewId)),
      nestingUnexplained: getNestingViewIds(
        model,
        diff.relationships.map(({ id }) => id),
      ),
    }),
  };
}
