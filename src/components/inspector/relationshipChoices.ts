import type { Command } from '../../model/command';
import type { Model, Relationship } from '../../model/records';
import { getValidTypes } from '../../model/relationshipValidity';
import type { RelationshipType } from '../../notation/relationshipTypes';

export interface TypeChoice {
  /** The relationship as the choice would leave it. */
  result: Relationship;
  command: Command;
}

/** The types that the relationship can take in its direction, the most usual first. */
export function getTypeChoices(model: Model, relationship: Relationship): TypeChoice[] {
  return getValidTypes(model, relationship).map((type) => ({
    result: { ...relationship, type },
    command: { type: 'updateRelationship', id: relationship.id, relationshipType: type },
  }));
}

/** Only the present type when it is valid in the other direction, and otherwise every type that is. */
export function getReversalChoices(model: Model, relationship: Relationship): TypeChoice[] {
  const { id, sourceId, targetId } = relationship;
  const reversed = { ...relationship, sourceId: targetId, targetId: sourceId };
  const validTypes = getValidTypes(model, reversed);
  const types: RelationshipType[] = validTypes.includes(relationship.type)
    ? [relationship.type]
    : validTypes;
  return types.map((type) => ({
    result: { ...reversed, type },
    command: { type: 'reverseRelationship', id, relationshipType: type },
  }));
}
