import { isJunctionType, type ElementType } from '../../notation/elementTypes';
import { dryRunCommands } from '../commands/applyCommands';
import type { Command } from '../commands/command';
import { getAttachedRelationships } from '../queries/queries';
import type { Model } from '../records';
import {
  getOtherViewIds,
  getRemovedRecords,
  getUnspecializedIds,
  getUpdatedIds,
} from './consequences';
import { getAffectedIds, listConsequences, type Operation } from './operation';

/** Changes an element's type. Relationships that the new type forbids become associations. */
export function planTypeChange(
  model: Model,
  activeViewId: string,
  id: string,
  elementType: ElementType,
): Operation {
  const commands: Command[] = [
    { type: 'changeElementType', id, elementType, shouldConvertRelationships: true },
  ];
  const { diff } = dryRunCommands(model, commands, 'pro');
  const merged = getRemovedRecords(diff.relationships);
  const mergedIds = merged.map((relationship) => relationship.id);
  const convertedIds = [
    ...getUpdatedIds(diff.relationships, (before, after) => before.type !== after.type),
    ...mergedIds,
  ];
  const attachedIds = new Set(getAttachedRelationships(model, id).map((attached) => attached.id));
  const resizedNodeIds = getUpdatedIds(
    diff.nodes,
    (before, after) =>
      before.elementId === id && (before.width !== after.width || before.height !== after.height),
  );
  const reparentedIds = getUpdatedIds(
    diff.nodes,
    (before, after) => before.parentId !== after.parentId,
  );
  const isResizeUnseen = resizedNodeIds.some(
    (nodeId) => model.nodes.get(nodeId)?.viewId !== activeViewId,
  );
  return {
    intent: { kind: 'changeElementType', recordIds: [id], elementType },
    commands,
    consequences: listConsequences({
      relationshipsConverted: convertedIds.filter((changedId) => attachedIds.has(changedId)),
      junctionRelationshipsChanged: convertedIds.filter((changedId) => !attachedIds.has(changedId)),
      relationshipsMerged: mergedIds,
      nodesResized: isResizeUnseen || reparentedIds.length > 0 ? resizedNodeIds : [],
      nodesUnnested: isJunctionType(elementType) ? reparentedIds : [],
      specializationsRemoved: [
        ...getUnspecializedIds(diff),
        ...merged
          .filter(({ specializationId }) => specializationId)
          .map((relationship) => relationship.id),
      ],
      otherViewsChanged: isResizeUnseen ? getOtherViewIds(diff, activeViewId) : [],
    }),
  };
}

/** The relationships that a planned type change turns into associations. */
export function getConvertedIds(operation: Operation): string[] {
  return [
    ...getAffectedIds(operation, 'relationshipsConverted'),
    ...getAffectedIds(operation, 'junctionRelationshipsChanged'),
  ];
}
