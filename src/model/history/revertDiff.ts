import isEqual from 'fast-deep-equal';

import { updateTable } from '../collections/derivedValues';
import { applyCommands } from '../commands/applyCommands';
import { getUpdatedIds } from '../editing/consequences';
import {
  applyDiff,
  compareModels,
  createDiff,
  getAllChanges,
  getChanges,
  invertDiff,
} from './diff';
import type { RecordChange, RecordDiff } from './diff';
import { detachNodes, findDisplacedNodes } from './displacedNodes';
import { findEquivalentRelationship } from '../identity';
import { findInvalidatedIds } from './invalidRelationships';
import { findTableName, getConceptId } from '../queries/queries';
import { getReferenceIds } from '../queries/references';
import { getTable, TABLE_NAMES, type Model, type ModelRecord, type ViewNode } from '../records';

export interface RevertibleChange {
  diff: RecordDiff;
  /** The result of `findRepairedIds` for `diff`. Those records may be invalid again after its reversal. */
  repairedIds?: readonly string[];
}

export interface Reversal {
  /** Applies to the model that was passed to revertDiff. */
  diff: RecordDiff;
  /** Records of the reverted diff that were edited afterwards. */
  editedIds: string[];
  /** Later records that cannot exist without the reverted ones, and so are removed too. */
  dependentIds: string[];
  /** Removed records that stay removed, because a record that they refer to is gone. */
  unrestorableIds: string[];
  /** Nodes that leave their parent, because they would lie outside it. */
  detachedIds: string[];
  /** Relationships that become associations, because their type would be invalid. */
  convertedIds: string[];
  /** Restored relationships that are equivalent to another one. */
  duplicateIds: string[];
}

function getDifferingFields<Item extends object>(first: Item, second: Item): (keyof Item)[] {
  const fields = Object.keys({ ...first, ...second });
  return (fields as (keyof Item)[]).filter((field) => !isEqual(first[field], second[field]));
}

/** Resets only the fields that the change set, so later edits of other fields survive. */
function revertFields<Item extends object>(current: Item, before: Item, after: Item): Item {
  const reverted = { ...current };
  for (const field of getDifferingFields(before, after)) reverted[field] = before[field];
  return getDifferingFields(current, reverted).length > 0 ? reverted : current;
}

/** Restores removed and updated records. Added records are left to the cascading delete. */
function getRestoringChanges<Item extends ModelRecord>(
  table: ReadonlyMap<string, Item>,
  changes: readonly RecordChange<Item>[],
): RecordChange<Item>[] {
  return changes.flatMap(({ id, before, after }) => {
    const current = table.get(id);
    if (before && !after && !current) return [{ id, after: before }];
    if (before && after && current) return [{ id, after: revertFields(current, before, after) }];
    return [];
  });
}

function hasValidAncestors(nodes: ReadonlyMap<string, ViewNode>, node: ViewNode): boolean {
  if (node.parentId !== undefined && !nodes.has(node.parentId)) return false;
  const ancestorIds = new Set([node.parentId]);
  for (const id of ancestorIds) {
    if (id !== undefined) ancestorIds.add(nodes.get(id)?.parentId);
  }
  return !ancestorIds.has(node.id);
}

/** A node outlives its parent and the view that it links to, so those references are cleared. */
function clearOptionalReferences(model: Model, changes: RecordDiff['nodes']): Model {
  let nodes: ReadonlyMap<string, ViewNode> = model.nodes;
  for (const { id } of changes) {
    const node = nodes.get(id);
    if (!node) continue;
    const parentId = hasValidAncestors(nodes, node) ? node.parentId : undefined;
    const isLinkValid = model.views.has(node.referencedViewId ?? node.viewId);
    if (parentId !== node.parentId || !isLinkValid) {
      const referencedViewId = isLinkValid ? node.referencedViewId : undefined;
      nodes = updateTable(nodes, new Map([[id, { ...node, parentId, referencedViewId }]]));
    }
  }
  return { ...model, nodes };
}

function restoreRecords(model: Model, diff: RecordDiff): Model {
  const canvas = diff.canvas && {
    before: model.canvas,
    after: revertFields(model.canvas, diff.canvas.before, diff.canvas.after),
  };
  const restored = applyDiff(
    model,
    createDiff(canvas, (table) =>
      getRestoringChanges(getTable(model, table), getChanges(diff, table)),
    ),
  );
  return clearOptionalReferences(restored, diff.nodes);
}

/** False when the connection's relationship was reversed or reconnected in the meantime. */
function hasMatchingEnds(model: Model, connectionId: string): boolean {
  const connection = model.connections.get(connectionId);
  const relationship = model.relationships.get(connection?.relationshipId);
  if (!connection || !relationship) return true;
  return (['sourceId', 'targetId'] as const).every(
    (end) => getConceptId(model, connection[end]) === relationship[end],
  );
}

/** The connections of `diff` whose ends differ from their relationship's in `after` but not in `before`. */
function findMismatchedIds(before: Model, after: Model, diff: RecordDiff): string[] {
  return diff.connections
    .map(({ id }) => id)
    .filter((id) => !hasMatchingEnds(after, id) && hasMatchingEnds(before, id));
}

/** Restoring removes no record, so only those of `diff` can refer to a missing one. */
function findDanglingIds(model: Model, diff: RecordDiff): string[] {
  return TABLE_NAMES.flatMap((table) =>
    diff[table]
      .flatMap(({ id }) => model[table].get(id) ?? [])
      .filter((record) => getReferenceIds(record).some((id) => !findTableName(model, id)))
      .map(({ id }) => id),
  );
}

function findRemovableIds(model: Model, diff: RecordDiff): string[] {
  const addedIds = getAllChanges(diff)
    .filter(({ id, before }) => !before && findTableName(model, id))
    // A standard folder cannot be deleted, also when a new record brought it along.
    .filter(({ id }) => !model.folders.get(id)?.section)
    .map(({ id }) => id);
  // A model needs one view, so added views stay when no other view is left.
  const hasOtherView = [...model.views.keys()].some((id) => !addedIds.includes(id));
  return [
    ...addedIds.filter((id) => hasOtherView || !model.views.has(id)),
    ...findDanglingIds(model, diff),
  ];
}

function findEditedIds(model: Model, diff: RecordDiff): string[] {
  return TABLE_NAMES.flatMap((table) =>
    diff[table].flatMap(({ id, after }) => {
      const current = model[table].get(id);
      const isEdited = current && after && getDifferingFields(current, after).length > 0;
      return isEdited ? [id] : [];
    }),
  );
}

/**
 * The irregular imported records that `diff` repaired or deleted to produce `model`: invalid
 * relationships, connections with other ends than their relationship, and nodes outside their parent.
 */
export function findRepairedIds(model: Model, diff: RecordDiff): string[] {
  const inverse = invertDiff(diff);
  const previousModel = applyDiff(model, inverse);
  return [
    ...findInvalidatedIds(model, previousModel, inverse),
    ...findMismatchedIds(model, previousModel, inverse),
    ...findDisplacedNodes(model, previousModel, inverse).map(({ id }) => id),
  ];
}

/**
 * Reverts one earlier diff on the current model and keeps the edits made since, as far as they can
 * stand without it. It compares records and needs no history, so it also works after a restart.
 */
export function revertDiff(model: Model, { diff, repairedIds = [] }: RevertibleChange): Reversal {
  const restored = restoreRecords(model, diff);
  const ids = [
    ...findRemovableIds(restored, diff),
    ...findMismatchedIds(model, restored, diff).filter((id) => !repairedIds.includes(id)),
  ];
  const pruned = applyCommands(restored, [{ type: 'deleteRecords', ids }], 'pro').model;
  const invalidIds = findInvalidatedIds(model, pruned, compareModels(model, pruned)).filter(
    (id) => !repairedIds.includes(id),
  );
  const converted = applyCommands(
    pruned,
    [{ type: 'convertToAssociations', ids: invalidIds }],
    'pro',
  ).model;
  const displacedNodes = findDisplacedNodes(model, converted, diff).filter(
    ({ id }) => !repairedIds.includes(id),
  );
  const reverted = detachNodes(converted, displacedNodes);

  const changes = getAllChanges(diff);
  const addedIds = new Set(changes.filter(({ before }) => !before).map(({ id }) => id));
  const reversalDiff = compareModels(model, reverted);
  return {
    diff: reversalDiff,
    editedIds: findEditedIds(model, diff),
    detachedIds: displacedNodes.map(({ id }) => id),
    dependentIds: getAllChanges(reversalDiff)
      .filter(({ id, after }) => !after && !addedIds.has(id))
      .map(({ id }) => id),
    unrestorableIds: changes
      .filter(({ id, after }) => !after && !findTableName(reverted, id))
      .map(({ id }) => id),
    convertedIds: getUpdatedIds(
      compareModels(pruned, reverted).relationships,
      (before, after) => before.type !== after.type,
    ),
    duplicateIds: reversalDiff.relationships
      .filter(({ after }) => after && findEquivalentRelationship(reverted, after))
      .map(({ id }) => id),
  };
}
