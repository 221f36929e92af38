import type { ElementType } from '../../notation/elementTypes';
import { isExcludedFromCreation } from '../../notation/relationshipTable';
import type { RelationshipType } from '../../notation/relationshipTypes';
import type { Command } from '../commands/command';
import { createId } from '../ids';
import {
  getAttachedConnections,
  getAttachedRelationships,
  getConceptDisplayName,
  getConceptId,
} from '../queries/queries';
import type { Model, Relationship } from '../records';
import { getValidTypes, type RelationshipEnds } from '../commands/relationshipValidity';

/** Two nodes or connections of one view. */
export interface ItemEnds {
  sourceId: string;
  targetId: string;
}

export interface EndSummary {
  name: string;
  /** Absent for an end that is a relationship or several elements. */
  elementType?: ElementType;
}

/** What the relationship picker shows for one direction. */
export interface RelationshipOptions {
  source: EndSummary;
  target: EndSummary;
  types: readonly RelationshipType[];
  reverseOnlyTypes: readonly RelationshipType[];
}

export function reverseEnds<Ends extends ItemEnds>(ends: Ends): Ends {
  return { ...ends, sourceId: ends.targetId, targetId: ends.sourceId };
}

/** Undefined when an end is a note, a group or a plain line, which only a plain line can join. */
export function getConceptEnds(model: Model, ends: ItemEnds): RelationshipEnds | undefined {
  const sourceId = getConceptId(model, ends.sourceId);
  const targetId = getConceptId(model, ends.targetId);
  return sourceId === undefined || targetId === undefined ? undefined : { sourceId, targetId };
}

export function summarizeEnd(model: Model, conceptId: string): EndSummary {
  return {
    name: getConceptDisplayName(model, conceptId),
    elementType: model.elements.get(conceptId)?.type,
  };
}

export function getRelationshipOptions(model: Model, ends: RelationshipEnds): RelationshipOptions {
  const source = summarizeEnd(model, ends.sourceId);
  const target = summarizeEnd(model, ends.targetId);
  const types = getValidTypes(model, ends);
  // The notation allows an excluded type in this direction, so calling it reverse-only would be wrong.
  const isExcluded = (type: RelationshipType) =>
    isExcludedFromCreation(
      type,
      source.elementType ?? 'Relationship',
      target.elementType ?? 'Relationship',
    );
  const reverseOnlyTypes = getValidTypes(model, reverseEnds(ends)).filter(
    (type) => !types.includes(type) && !isExcluded(type),
  );
  return { source, target, types, reverseOnlyTypes };
}

export function findRelationships(
  model: Model,
  { sourceId, targetId }: RelationshipEnds,
): Relationship[] {
  return getAttachedRelationships(model, sourceId).filter(
    (relationship) => relationship.sourceId === sourceId && relationship.targetId === targetId,
  );
}

/** True when another relationship has the ends, the type and the name of `changed`. */
export function isDuplicateRelationship(model: Model, changed: Relationship): boolean {
  return findRelationships(model, changed).some(
    ({ id, type, name }) => id !== changed.id && type === changed.type && name === changed.name,
  );
}

/**
 * Joins two view items, with a plain line when `type` is undefined. An existing relationship of
 * that type is drawn instead of duplicated. When it is already drawn between the two items, there
 * are no commands, unless it is labelled: two flows can carry different things.
 */
export function buildConnectCommands(
  model: Model,
  viewId: string,
  ends: ItemEnds,
  type?: RelationshipType,
): { commands: Command[]; connectionId: string } {
  const id = createId();
  const conceptEnds = getConceptEnds(model, ends);
  const buildConnection = (relationshipId?: string): Command => ({
    type: 'createConnection',
    id,
    viewId,
    ...ends,
    relationshipId,
  });
  if (!conceptEnds || !type) return { commands: [buildConnection()], connectionId: id };

  const findConnection = (relationship: Relationship) =>
    getAttachedConnections(model, ends.sourceId).find(
      ({ relationshipId, targetId }) =>
        relationshipId === relationship.id && targetId === ends.targetId,
    );
  const identical = findRelationships(model, conceptEnds).filter((other) => other.type === type);
  const undrawn = identical.find((relationship) => !findConnection(relationship));
  if (undrawn) return { commands: [buildConnection(undrawn.id)], connectionId: id };

  const unlabelled = identical.find(({ name }) => name === '');
  const drawn = unlabelled && findConnection(unlabelled);
  if (drawn) return { commands: [], connectionId: drawn.id };

  const relationshipId = createId();
  return {
    commands: [
      { type: 'createRelationship', id: relationshipId, relationshipType: type, ...conceptEnds },
      buildConnection(relationshipId),
    ],
    connectionId: id,
  };
}
