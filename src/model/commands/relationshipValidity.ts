import { isJunctionType } from '../../notation/elementTypes';
import { getCreatableTypes } from '../../notation/relationshipRanking';
import {
  getAllowedTypes,
  RELATIONSHIP_CONTAINERS,
  type EndpointType,
} from '../../notation/relationshipTable';
import type { RelationshipType } from '../../notation/relationshipTypes';
import { findTableReferrers, type Concepts } from './draft';
import type { Relationship } from '../records';

type End = 'sourceId' | 'targetId';

/** `id` names the relationship being changed, which then does not constrain its own junction. */
export type RelationshipEnds = Pick<Relationship, End> & { id?: string };

function getEndpointType(concepts: Concepts, id: string): EndpointType {
  return concepts.elements.get(id)?.type ?? 'Relationship';
}

function isJunction(concepts: Concepts, id: string): boolean {
  const element = concepts.elements.get(id);
  return element !== undefined && isJunctionType(element.type);
}

/** A Grouping, Location or Plateau can contain a junction without being one of the parties that it joins. */
function isContainmentOfJunction(
  concepts: Concepts,
  relationship: Pick<Relationship, End | 'type'>,
): boolean {
  return (
    (relationship.type === 'aggregation' || relationship.type === 'composition') &&
    RELATIONSHIP_CONTAINERS.includes(getEndpointType(concepts, relationship.sourceId)) &&
    isJunction(concepts, relationship.targetId)
  );
}

export function getJoinedRelationships(
  concepts: Concepts,
  junctionId: string,
  excludedId?: string,
): Relationship[] {
  if (!isJunction(concepts, junctionId)) return [];
  return findTableReferrers(concepts.relationships, junctionId).filter(
    (relationship) =>
      relationship.id !== excludedId && !isContainmentOfJunction(concepts, relationship),
  );
}

/** `relationships` and all that are joined to them through junctions, which must share their type. */
export function collectJoinedRelationships(
  concepts: Concepts,
  relationships: readonly Relationship[],
): Relationship[] {
  const relationshipsById = new Map(relationships.map((item) => [item.id, item]));
  const visitedEndIds = new Set<string>();
  for (const relationship of relationshipsById.values()) {
    if (isContainmentOfJunction(concepts, relationship)) continue;
    for (const endId of [relationship.sourceId, relationship.targetId]) {
      if (visitedEndIds.has(endId)) continue;
      visitedEndIds.add(endId);
      for (const joined of getJoinedRelationships(concepts, endId))
        relationshipsById.set(joined.id, joined);
    }
  }
  return [...relationshipsById.values()];
}

/** The types of the concepts that `ends[end]` stands for: itself, or those beyond its junctions. */
function resolveEndpointTypes(
  concepts: Concepts,
  ends: RelationshipEnds,
  end: End,
): EndpointType[] {
  const ids = new Set([ends[end]]);
  for (const id of ids) {
    for (const relationship of getJoinedRelationships(concepts, id, ends.id))
      ids.add(relationship[end]);
  }
  return [...ids].map((id) => getEndpointType(concepts, id));
}

/** The types that a new or changed relationship may have, the most usual first. */
export function getValidTypes(concepts: Concepts, ends: RelationshipEnds): RelationshipType[] {
  const joinedRelationships = [ends.sourceId, ends.targetId].flatMap((id) =>
    getJoinedRelationships(concepts, id, ends.id),
  );
  const sourceTypes = resolveEndpointTypes(concepts, ends, 'sourceId');
  const targetTypes = resolveEndpointTypes(concepts, ends, 'targetId');
  const isValidAcrossJunctions = (type: RelationshipType) =>
    joinedRelationships.every((relationship) => relationship.type === type) &&
    sourceTypes.every((source) =>
      targetTypes.every((target) => getCreatableTypes(source, target).includes(type)),
    );

  return getCreatableTypes(
    getEndpointType(concepts, ends.sourceId),
    getEndpointType(concepts, ends.targetId),
  ).filter(
    (type) => isContainmentOfJunction(concepts, { ...ends, type }) || isValidAcrossJunctions(type),
  );
}

/** True when the table allows an existing relationship between its two direct ends. */
export function isRelationshipAllowed(concepts: Concepts, relationship: Relationship): boolean {
  const sourceType = getEndpointType(concepts, relationship.sourceId);
  const targetType = getEndpointType(concepts, relationship.targetId);
  return getAllowedTypes(sourceType, targetType).includes(relationship.type);
}

/** True when the table allows a relationship that leaves a junction from every concept that feeds it. */
export function isAllowedFromJunctionSources(
  concepts: Concepts,
  relationship: Relationship,
): boolean {
  if (!isJunction(concepts, relationship.sourceId)) return true;
  const targetType = getEndpointType(concepts, relationship.targetId);
  return resolveEndpointTypes(concepts, relationship, 'sourceId').every((sourceType) =>
    getAllowedTypes(sourceType, targetType).includes(relationship.type),
  );
}
