import type { RelationshipType } from '../../notation/relationshipTypes';
import { reverseConnection } from './connectionFollowing';
import type { Draft } from './draft';
import { findEquivalentRelationship, getRelationshipKey } from '../identity';
import type { Relationship } from '../records';
import type { Rejection } from './rejection';
import { createValidityTest, getValidTypes, hasValidType } from './relationshipValidity';
import {
  mergeFields,
  rejectMissingRecord,
  validateNewId,
  validateTexts,
  type CommandHandler,
} from './validation';

/** Sets the type and drops the attributes that belong to other types. */
export function changeRelationshipType(
  relationship: Relationship,
  type: RelationshipType,
): Relationship {
  const { accessType, influenceModifier, isDirected, ...common } = relationship;
  return {
    ...common,
    type,
    ...(type === 'access' && accessType && { accessType }),
    ...(type === 'influence' && influenceModifier && { influenceModifier }),
    ...(type === 'association' && isDirected && { isDirected }),
  };
}

function validateEnds(draft: Draft, { sourceId, targetId }: Relationship): Rejection | undefined {
  const missingId = [sourceId, targetId].find(
    (endId) => !draft.elements.get(endId) && !draft.relationships.get(endId),
  );
  return missingId === undefined ? undefined : rejectMissingRecord(missingId);
}

function validateType(draft: Draft, relationship: Relationship): Rejection | undefined {
  const { id, type, sourceId, targetId } = relationship;
  if (hasValidType(draft, relationship)) return undefined;
  const allowedTypes = getValidTypes(draft, relationship);
  const reverseAllowedTypes = getValidTypes(draft, { id, sourceId: targetId, targetId: sourceId });
  return { code: 'invalidRelationship', relationshipType: type, allowedTypes, reverseAllowedTypes };
}

function validateUniqueness(draft: Draft, relationship: Relationship): Rejection | undefined {
  const equivalent = findEquivalentRelationship(draft, relationship);
  return equivalent && { code: 'duplicateRelationship', existingId: equivalent.id };
}

/** For a relationship that is new, or whose type or ends changed. */
export function validateRelationship(
  draft: Draft,
  relationship: Relationship,
): Rejection | undefined {
  return (
    validateEnds(draft, relationship) ??
    validateType(draft, relationship) ??
    validateUniqueness(draft, relationship)
  );
}

export const createRelationship: CommandHandler<'createRelationship'> = (
  draft,
  { id, relationshipType: type, sourceId, targetId, fields = {} },
) => {
  const blank = { id, type, sourceId, targetId, name: '', description: '', properties: [] };
  const relationship = changeRelationshipType(mergeFields<Relationship>(blank, fields, ''), type);
  const rejection =
    validateNewId(draft, id) ?? validateTexts(fields) ?? validateRelationship(draft, relationship);
  if (rejection) return rejection;

  draft.relationships.putRecord(relationship);
};

export const updateRelationship: CommandHandler<'updateRelationship'> = (
  draft,
  { id, relationshipType, fields = {} },
) => {
  const relationship = draft.relationships.get(id);
  if (!relationship) return rejectMissingRecord(id);
  const updated = changeRelationshipType(
    mergeFields(relationship, fields, ''),
    relationshipType ?? relationship.type,
  );
  // An imported relationship that is invalid or a duplicate stays editable in its other fields.
  const hasSameKey = getRelationshipKey(updated) === getRelationshipKey(relationship);
  const rejection =
    validateTexts(fields, relationship) ??
    (updated.type === relationship.type ? undefined : validateType(draft, updated)) ??
    (hasSameKey ? undefined : validateUniqueness(draft, updated));
  if (rejection) return rejection;

  draft.relationships.putRecord(updated);
};

export const changeRelationshipTypes: CommandHandler<'changeRelationshipTypes'> = (
  draft,
  { ids, relationshipType },
) => {
  const missingId = ids.find((id) => !draft.relationships.get(id));
  if (missingId !== undefined) return rejectMissingRecord(missingId);
  const originals = ids
    .flatMap((id) => draft.relationships.get(id) ?? [])
    .filter(({ type }) => type !== relationshipType);
  const changed = originals.map((original) => changeRelationshipType(original, relationshipType));

  for (const relationship of changed) draft.relationships.putRecord(relationship);
  const isValid = createValidityTest(draft);
  const refused = changed.find((item) => !isValid(item) || validateUniqueness(draft, item));
  const rejection = refused && validateRelationship(draft, refused);
  if (rejection) for (const original of originals) draft.relationships.putRecord(original);
  return rejection;
};

export const reverseRelationship: CommandHandler<'reverseRelationship'> = (
  draft,
  { id, relationshipType },
) => {
  const relationship = draft.relationships.get(id);
  if (!relationship) return rejectMissingRecord(id);
  const reversed = changeRelationshipType(
    { ...relationship, sourceId: relationship.targetId, targetId: relationship.sourceId },
    relationshipType ?? relationship.type,
  );
  const rejection = validateRelationship(draft, reversed);
  if (rejection) return rejection;

  draft.relationships.putRecord(reversed);
  for (const connection of draft.connections.findReferrers(id))
    draft.connections.putRecord(reverseConnection(connection));
};
