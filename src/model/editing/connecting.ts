import type { ElementType } from '../../notation/elementTypes';
import { isExcludedFromCreation } from '../../notation/relationshipTable';
import type { RelationshipType } from '../../notation/relationshipTypes';
import type { Command } from '../commands/command';
import { createId } from '../ids';
import { getAttachedConnections, getConceptDisplayName, getConceptId } from '../queries/queries';
import type { Model } from '../records';
import { getValidTypes, type RelationshipEnds } from '../commands/relationshipValidity';
import { ensureRelationship } from './ensure';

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

export function getRelationshipOptions(
  model: Model,
  ends: RelationshipEnds,
  types = getValidTypes(model, ends),
): RelationshipOptions {
  const source = summarizeEnd(model, ends.sourceId);
  const target = summarizeEnd(model, ends.targetId);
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

/**
 * Joins two view items, with a plain line when `type` is undefined. There are no commands when an
 * equivalent relationship is already drawn between the two items.
 */
export function buildConnectCommands(
  model: Model,
  viewId: string,
  ends: ItemEnds,
  type?: RelationshipType,
): { commands: Command[]; connectionId: string } {
  const conceptEnds = getConceptEnds(model, ends);
  const relationship =
    conceptEnds && type && ensureRelationship(model, viewId, { ...conceptEnds, type });
  const relationshipId = relationship?.id;
  const drawn =
    relationship &&
    getAttachedConnections(model, ends.sourceId).find(
      (line) => line.relationshipId === relationshipId && line.targetId === ends.targetId,
    );
  if (drawn) return { commands: [], connectionId: drawn.id };

  const id = createId();
  const connection: Command = { type: 'createConnection', id, viewId, ...ends, relationshipId };
  return { commands: [...(relationship?.commands ?? []), connection], connectionId: id };
}
