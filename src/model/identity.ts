import { defineTableIndex } from './collections/tableIndex';
import { findCommonReferrers, type ModelOrDraft } from './commands/draft';
import { getElementDisplayName } from './queries/queries';
import { NON_ASCII_CHARACTER } from './queries/textSearch';
import type { Element, Model, Relationship } from './records';

/** The fields that decide whether two relationships are the same. */
export type RelationshipIdentity = Pick<
  Relationship,
  'type' | 'sourceId' | 'targetId' | 'accessType' | 'influenceModifier' | 'isDirected'
> & { name?: string };

/** Any run of whitespace but a single space, so that most names need no replacement. */
const IRREGULAR_WHITESPACE = /\s\s+|[^\S ]/g;

/** What trimming and lower case alone do not normalize. */
const IRREGULAR_TEXT = /[^ -~]| {2}/;

/** Equal for names that differ only in case, whitespace or Unicode normalization form. */
export function getNameKey(name: string): string {
  if (!IRREGULAR_TEXT.test(name)) return name.trim().toLowerCase();
  const key = name.trim().replace(IRREGULAR_WHITESPACE, ' ').toLowerCase();
  return NON_ASCII_CHARACTER.test(key) ? key.normalize('NFC') : key;
}

export function isSameName(firstName: string, secondName: string): boolean {
  return firstName === secondName || getNameKey(firstName) === getNameKey(secondName);
}

/** Equal for duplicate elements. Elements of different types can share a name. */
export function getElementKey({ type, name }: Pick<Element, 'type' | 'name'>): string {
  return `${type} ${getNameKey(name)}`;
}

const getNameIndex = defineTableIndex<Element>((element) => [
  getNameKey(getElementDisplayName(element)),
]);

/** The elements of any type whose display name is `name`. */
export function findElementsByName({ elements }: ModelOrDraft, name: string): readonly Element[] {
  const key = getNameKey(name);
  const findIndexed = (table: Model['elements']) => getNameIndex(table).get(key) ?? [];
  if (!('findIndexed' in elements)) return findIndexed(elements);
  return elements.findIndexed(
    findIndexed,
    (element) => getNameKey(getElementDisplayName(element)) === key,
  );
}

/** Equal for equivalent relationships. An attribute that belongs to another type is ignored. */
export function getRelationshipKey(relationship: RelationshipIdentity): string {
  const { type, sourceId, targetId, name = '' } = relationship;
  return JSON.stringify([
    type,
    sourceId,
    targetId,
    getNameKey(name),
    type === 'access' && (relationship.accessType ?? 'access'),
    type === 'influence' && getNameKey(relationship.influenceModifier ?? ''),
    type === 'association' && (relationship.isDirected ?? false),
  ]);
}

/** The relationships of any type from `sourceId` to `targetId`. */
export function findRelationshipsBetween(
  { relationships }: ModelOrDraft,
  { sourceId, targetId }: Pick<Relationship, 'sourceId' | 'targetId'>,
): Relationship[] {
  return findCommonReferrers(relationships, sourceId, targetId).filter(
    (other) => other.sourceId === sourceId && other.targetId === targetId,
  );
}

/** The equivalent relationships other than the one with `relationship.id`. */
export function findEquivalentRelationships(
  concepts: ModelOrDraft,
  relationship: RelationshipIdentity & { id?: string },
): Relationship[] {
  return findRelationshipsBetween(concepts, relationship).filter(
    (other) =>
      other.id !== relationship.id &&
      getRelationshipKey(other) === getRelationshipKey(relationship),
  );
}

export function findEquivalentRelationship(
  concepts: ModelOrDraft,
  relationship: RelationshipIdentity & { id?: string },
): Relationship | undefined {
  return findEquivalentRelationships(concepts, relationship)[0];
}

/** The relationships that are equivalent to `request` in the attributes that it states. */
export function findMatchingRelationships(
  concepts: ModelOrDraft,
  request: RelationshipIdentity,
): Relationship[] {
  return findRelationshipsBetween(concepts, request).filter((other) => {
    const completedRequest = {
      ...request,
      name: request.name ?? other.name,
      accessType: request.accessType ?? other.accessType,
      influenceModifier: request.influenceModifier ?? other.influenceModifier,
      isDirected: request.isDirected ?? other.isDirected,
    };
    return getRelationshipKey(completedRequest) === getRelationshipKey(other);
  });
}
