import { isJunctionType } from '../../notation/elementTypes';
import { getCreatableTypes } from '../../notation/relationshipRanking';
import {
  getAllowedTypes,
  RELATIONSHIP_CONTAINERS,
  type EndpointType,
} from '../../notation/relationshipTable';
import type { RelationshipType } from '../../notation/relationshipTypes';
import { memoizeByKey } from '../collections/memoize';
import { findTableReferrers, type ModelOrDraft } from './draft';
import type { Relationship } from '../records';

type End = 'sourceId' | 'targetId';

/** `id` names the relationship being changed, which then does not constrain its own junction. */
export type RelationshipEnds = Pick<Relationship, End> & { id?: string };

function getEndpointType(concepts: ModelOrDraft, id: string): EndpointType {
  return concepts.elements.get(id)?.type ?? 'Relationship';
}

function isJunction(concepts: ModelOrDraft, id: string): boolean {
  const element = concepts.elements.get(id);
  return element !== undefined && isJunctionType(element.type);
}

/** A Grouping, Location or Plateau can contain a junction without being one of the parties that it joins. */
function isContainmentOfJunction(
  concepts: ModelOrDraft,
  relationship: Pick<Relationship, End | 'type'>,
): boolean {
  return (
    (relationship.type === 'aggregation' || relationship.type === 'composition') &&
    RELATIONSHIP_CONTAINERS.includes(getEndpointType(concepts, relationship.sourceId)) &&
    isJunction(concepts, relationship.targetId)
  );
}

function getJoinedRelationships(
  concepts: ModelOrDraft,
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
  concepts: ModelOrDraft,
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

/** The types at a relationship's end and behind its junctions. No list has duplicates. */
export interface JunctionReader {
  /** The types of the relationships at a junction. Empty for any other concept. */
  getJoinedTypes(conceptId: string): RelationshipType[];
  /** The concept's own type, and the types of all concepts that lead into it through junctions. */
  getSourceTypes(conceptId: string): EndpointType[];
  getTargetTypes(conceptId: string): EndpointType[];
}

/**
 * Reads each junction once, so that testing all its relationships takes linear time. The reader is
 * valid until `concepts` changes, and ignores the relationship `excludedId`.
 */
export function createJunctionReader(concepts: ModelOrDraft, excludedId?: string): JunctionReader {
  function resolveEndpointTypes(conceptId: string, end: End): EndpointType[] {
    const ids = new Set([conceptId]);
    const types = new Set<EndpointType>();
    for (const id of ids) {
      types.add(getEndpointType(concepts, id));
      for (const relationship of getJoinedRelationships(concepts, id, excludedId))
        ids.add(relationship[end]);
    }
    return [...types];
  }
  return {
    getJoinedTypes: memoizeByKey((id) => [
      ...new Set(getJoinedRelationships(concepts, id, excludedId).map(({ type }) => type)),
    ]),
    getSourceTypes: memoizeByKey((id) => resolveEndpointTypes(id, 'sourceId')),
    getTargetTypes: memoizeByKey((id) => resolveEndpointTypes(id, 'targetId')),
  };
}

function isTypeValid(
  concepts: ModelOrDraft,
  relationship: Pick<Relationship, End | 'type'>,
  junctions: JunctionReader,
): boolean {
  const { type, sourceId, targetId } = relationship;
  const isCreatable = (source: EndpointType, target: EndpointType) =>
    getCreatableTypes(source, target).includes(type);
  if (isContainmentOfJunction(concepts, relationship))
    return isCreatable(getEndpointType(concepts, sourceId), getEndpointType(concepts, targetId));

  const targetTypes = junctions.getTargetTypes(targetId);
  return (
    [sourceId, targetId].every((id) =>
      junctions.getJoinedTypes(id).every((joinedType) => joinedType === type),
    ) &&
    junctions
      .getSourceTypes(sourceId)
      .every((source) => targetTypes.every((target) => isCreatable(source, target)))
  );
}

/** The types that a new or changed relationship may have, the most usual first. */
export function getValidTypes(concepts: ModelOrDraft, ends: RelationshipEnds): RelationshipType[] {
  const { id, sourceId, targetId } = ends;
  const types = getCreatableTypes(
    getEndpointType(concepts, sourceId),
    getEndpointType(concepts, targetId),
  );
  if (!isJunction(concepts, sourceId) && !isJunction(concepts, targetId)) return [...types];
  const junctions = createJunctionReader(concepts, id);
  return types.filter((type) => isTypeValid(concepts, { type, sourceId, targetId }, junctions));
}

/** Whether getValidTypes includes the type of `relationship`, which can be new or changed. */
export function hasValidType(concepts: ModelOrDraft, relationship: Relationship): boolean {
  return isTypeValid(concepts, relationship, createJunctionReader(concepts, relationship.id));
}

/**
 * Returns a test of whether getValidTypes includes a relationship's type. It is valid until
 * `concepts` changes.
 */
export function createValidityTest(
  concepts: ModelOrDraft,
): (relationship: Relationship) => boolean {
  const junctions = createJunctionReader(concepts);
  return (relationship) => isTypeValid(concepts, relationship, junctions);
}

/** True when the table allows an existing relationship between its two direct ends. */
export function isRelationshipAllowed(concepts: ModelOrDraft, relationship: Relationship): boolean {
  const sourceType = getEndpointType(concepts, relationship.sourceId);
  const targetType = getEndpointType(concepts, relationship.targetId);
  return getAllowedTypes(sourceType, targetType).includes(relationship.type);
}

/** True when the table allows a relationship that leaves a junction from every concept that feeds it. */
export function isAllowedFromJunctionSources(
  concepts: ModelOrDraft,
  relationship: Relationship,
  junctions: JunctionReader,
): boolean {
  if (!isJunction(concepts, relationship.sourceId)) return true;
  const targetType = getEndpointType(concepts, relationship.targetId);
  return junctions
    .getSourceTypes(relationship.sourceId)
    .every((sourceType) => getAllowedTypes(sourceType, targetType).includes(relationship.type));
}
