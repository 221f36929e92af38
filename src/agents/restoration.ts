import type { Operation } from '../model/editing/operation';
import { composeDiffs, EMPTY_DIFF } from '../model/history/diff';
import { revertDiff, type RevertibleChange } from '../model/history/revertDiff';
import { findEquivalentRelationship } from '../model/identity';
import type { Model, Relationship } from '../model/records';
import type { ChatMessage } from './chat';
import { getRequestBatches } from './requestState';
import { getAddedRecords } from './tools/pendingBatch';

/** What Keep restores: the relationships that earlier batches deleted from the kept elements. */
export interface Restoration {
  change: RevertibleChange;
  relationshipCount: number;
}

export function getDeletedIds(operations: readonly Operation[]): string[] {
  return operations.flatMap(({ intent }) => (intent.kind === 'delete' ? intent.recordIds : []));
}

/** `ids`, with the ids of the `relationships` that end on them directly or through one another. */
function collectAttachedIds(ids: readonly string[], relationships: readonly Relationship[]) {
  const attachedIds = new Set(ids);
  for (const endId of attachedIds) {
    for (const { id, sourceId, targetId } of relationships) {
      if (sourceId === endId || targetId === endId) attachedIds.add(id);
    }
  }
  return attachedIds;
}

/** Undefined when the latest request of `messages` deleted no restorable relationship of what `operations` delete. */
export function findRestoration(
  model: Model,
  messages: readonly ChatMessage[],
  operations: readonly Operation[],
): Restoration | undefined {
  const deletedIds = getDeletedIds(operations);
  if (deletedIds.length === 0) return undefined;
  const batches = getRequestBatches(messages);
  const requestDiff = composeDiffs(batches.flatMap(({ diff }) => diff ?? []));
  const removals = requestDiff.relationships.filter(
    ({ before, after }) => before && !after && !findEquivalentRelationship(model, before),
  );
  const attachedIds = collectAttachedIds(
    deletedIds,
    removals.flatMap(({ before }) => before ?? []),
  );
  const change: RevertibleChange = {
    diff: {
      ...EMPTY_DIFF,
      relationships: removals.filter(({ id }) => attachedIds.has(id)),
      connections: requestDiff.connections.filter(
        ({ before, after }) =>
          !after && before?.relationshipId && attachedIds.has(before.relationshipId),
      ),
    },
    repairedIds: batches.flatMap(({ repairedIds = [] }) => repairedIds),
  };
  const relationshipCount = getAddedRecords(revertDiff(model, change).diff.relationships).length;
  return relationshipCount > 0 ? { change, relationshipCount } : undefined;
}
