import { isJunctionType } from '../../notation/elementTypes';
import { defineTableIndex } from '../collections/tableIndex';
import { getSpecialization } from '../folders/specializations';
import { findEquivalentRelationships } from '../identity';
import type { Element, Relationship, ViewConnection, ViewNode } from '../records';
import type { Draft } from './draft';
import { hasSettingConflict, mergeContent } from './mergeContent';
import { updateRepeatedName } from './nodeLabels';
import { rejectMissingRecord, type CommandHandler } from './validation';

const getNoteIndex = defineTableIndex<ViewNode>(({ conceptId }) => (conceptId ? [conceptId] : []));

function findNotesAbout(draft: Draft, conceptId: string): ViewNode[] {
  return draft.nodes.findIndexed(
    (nodes) => getNoteIndex(nodes).get(conceptId) ?? [],
    (node) => node.conceptId === conceptId,
  );
}

/** Moves the relationship ends on `oldId` to `newId`, and returns the ids of those relationships. */
function moveRelationshipEnds(draft: Draft, oldId: string, newId: string): string[] {
  const replaceId = (id: string) => (id === oldId ? newId : id);
  const relationships = draft.relationships.findReferrers(oldId);
  for (const relationship of relationships) {
    const [sourceId, targetId] = [
      replaceId(relationship.sourceId),
      replaceId(relationship.targetId),
    ];
    draft.relationships.putRecord({ ...relationship, sourceId, targetId });
  }
  return relationships.map(({ id }) => id);
}

/** True when `connection` holds no text, link or attachment, and would repeat a line of `relationshipId`. */
function isRedundant(draft: Draft, connection: ViewConnection, relationshipId: string): boolean {
  const { id, sourceId, targetId, label, description, properties, referencedViewId, style } =
    connection;
  return (
    label === '' &&
    description === '' &&
    !properties?.length &&
    referencedViewId === undefined &&
    !style?.labelExpression &&
    draft.connections.findReferrers(id).length === 0 &&
    draft.connections
      .findReferrers(relationshipId)
      .some((other) => other.sourceId === sourceId && other.targetId === targetId)
  );
}

function mergeRelationship(draft: Draft, kept: Relationship, duplicate: Relationship): void {
  draft.relationships.putRecord(mergeContent(kept, duplicate));
  draft.relationships.removeRecord(duplicate.id);
  for (const connection of draft.connections.findReferrers(duplicate.id)) {
    if (isRedundant(draft, connection, kept.id)) draft.connections.removeRecord(connection.id);
    else draft.connections.putRecord({ ...connection, relationshipId: kept.id });
  }
}

/** True when one relationship can hold the specializations and Archi settings of both. */
function canMergeRelationships(draft: Draft, kept: Relationship, duplicate: Relationship): boolean {
  const keptSpecialization = getSpecialization(draft, kept);
  const specialization = getSpecialization(draft, duplicate);
  const isSpecializationKept =
    !keptSpecialization || !specialization || keptSpecialization === specialization;
  return isSpecializationKept && !hasSettingConflict(kept, duplicate);
}

/** Merges each of the relationships `ids` into an equivalent one, if nothing is lost. The earliest id survives. */
export function mergeEquivalentRelationships(draft: Draft, ids: readonly string[]): void {
  const pendingIds = [...ids];
  for (let id = pendingIds.pop(); id !== undefined; id = pendingIds.pop()) {
    const duplicate = draft.relationships.get(id);
    if (!duplicate) continue;
    const kept = findEquivalentRelationships(draft, duplicate).find((other) =>
      canMergeRelationships(draft, other, duplicate),
    );
    if (!kept) continue;
    mergeRelationship(draft, kept, duplicate);
    pendingIds.push(...moveRelationshipEnds(draft, id, kept.id));
  }
}

/** Merged junctions would relate elements that neither of them related. */
export function canMergeElements(elements: readonly Element[]): boolean {
  return elements.every(({ type }) => type === elements[0]?.type && !isJunctionType(type));
}

export const mergeElements: CommandHandler<'mergeElements'> = (draft, { id, duplicateIds }) => {
  const element = draft.elements.get(id);
  const missingId = duplicateIds.find((duplicateId) => !draft.elements.get(duplicateId));
  if (!element || missingId !== undefined) return rejectMissingRecord(missingId ?? id);
  const duplicates = [...new Set(duplicateIds)]
    .filter((duplicateId) => duplicateId !== id)
    .flatMap((duplicateId) => draft.elements.get(duplicateId) ?? []);
  if (!canMergeElements([element, ...duplicates])) return { code: 'notMergeable' };

  draft.elements.putRecord(duplicates.reduce(mergeContent, element));
  const movedIds = duplicates.flatMap((duplicate) => {
    for (const node of draft.nodes.findReferrers(duplicate.id))
      draft.nodes.putRecord({
        ...updateRepeatedName(node, duplicate.name, element.name),
        elementId: id,
      });
    draft.elements.removeRecord(duplicate.id);
    return moveRelationshipEnds(draft, duplicate.id, id);
  });
  mergeEquivalentRelationships(draft, movedIds);

  for (const note of duplicates.flatMap((duplicate) => findNotesAbout(draft, duplicate.id)))
    draft.nodes.putRecord({ ...note, conceptId: id });
};
