import type { ElementType } from '../../notation/elementTypes';
import type { Command } from '../commands/command';
import { findTableReferrers, type ModelOrDraft } from '../commands/draft';
import {
  findElementsByName,
  findEquivalentRelationship,
  findMatchingRelationships,
  type RelationshipIdentity,
} from '../identity';
import { createId } from '../ids';

/** The record that satisfies a request. `commands` create it, and are empty when it exists. */
export interface EnsuredRecord {
  id: string;
  isExisting: boolean;
  commands: Command[];
}

interface ElementRequest {
  type: ElementType;
  name: string;
  description?: string;
}

/** A new element, even if the model has one of this type and name. */
export function buildNewElement({ type, ...fields }: ElementRequest): EnsuredRecord {
  const id = createId();
  const commands: Command[] = [{ type: 'createElement', id, elementType: type, fields }];
  return { id, isExisting: false, commands };
}

/** The element of this type and name. An existing one keeps its description. */
export function ensureElement(concepts: ModelOrDraft, request: ElementRequest): EnsuredRecord {
  const existing = findElementsByName(concepts, request.name).find(
    ({ type }) => type === request.type,
  );
  return existing ? { id: existing.id, isExisting: true, commands: [] } : buildNewElement(request);
}

/**
 * The relationship equivalent to `request`. Failing that, one that matches the stated attributes and
 * is not yet drawn on `viewId`: connecting two elements on a second view shows their labelled flow,
 * and connecting them again adds another flow.
 */
export function ensureRelationship(
  concepts: ModelOrDraft,
  viewId: string,
  request: RelationshipIdentity,
): EnsuredRecord {
  const isUndrawn = ({ id }: { id: string }) =>
    !findTableReferrers(concepts.connections, id).some((line) => line.viewId === viewId);
  const existing =
    findEquivalentRelationship(concepts, request) ??
    findMatchingRelationships(concepts, request).find(isUndrawn);
  if (existing) return { id: existing.id, isExisting: true, commands: [] };

  const id = createId();
  const { type: relationshipType, sourceId, targetId, ...fields } = request;
  const commands: Command[] = [
    { type: 'createRelationship', id, relationshipType, sourceId, targetId, fields },
  ];
  return { id, isExisting: false, commands };
}
