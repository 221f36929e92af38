import { ELEMENT_DEFINITIONS, isJunctionType } from '../../notation/elementTypes';
import type { RelationshipType } from '../../notation/relationshipTypes';
import { findRejection } from '../commands/applyCommands';
import { createId } from '../ids';
import { getElementDisplayName, getElementNodes } from '../queries/queries';
import type { Model, Relationship, ViewNode } from '../records';
import { formatRelationshipSentence } from '../wording/recordSummary';
import { collectReferencedIds } from '../queries/references';
import {
  getJoinedRelationships,
  isAllowedFromJunctionSources,
  isRelationshipAllowed,
} from '../commands/relationshipValidity';
import { findNestedAppearances } from '../queries/nestedRelationships';
import type { Finding, Fix } from './finding';

/** Often drawn the wrong way round. Reversing any other type would change what the model says. */
const REVERSIBLE_TYPES: readonly RelationshipType[] = [
  'access',
  'assignment',
  'realization',
  'serving',
];

function getJunctionTypes(model: Model, conceptId: string): string[] {
  return [...new Set(getJoinedRelationships(model, conceptId).map(({ type }) => type))].sort();
}

/** The first fix that the rules accept. One that would duplicate a relationship is not offered. */
function findValidityFix(model: Model, { id, type }: Relationship): Fix | undefined {
  const reversal: Fix = { label: 'Reverse it', commands: [{ type: 'reverseRelationship', id }] };
  const conversion: Fix = {
    label: 'Make it an association',
    commands: [{ type: 'updateRelationship', id, relationshipType: 'association' }],
  };
  const fixes = REVERSIBLE_TYPES.includes(type) ? [reversal, conversion] : [conversion];
  return fixes.find(({ commands }) => !findRejection(model, commands, 'pro'));
}

function isInvalid(model: Model, relationship: Relationship): boolean {
  if (!isRelationshipAllowed(model, relationship)) return true;
  // A mixed junction has its own finding, and no single type to test across it.
  return (
    !isAllowedFromJunctionSources(model, relationship) &&
    getJunctionTypes(model, relationship.sourceId).length === 1
  );
}

function getTypeLabel(model: Model, conceptId: string): string {
  const element = model.elements.get(conceptId);
  return element ? ELEMENT_DEFINITIONS[element.type].label.toLowerCase() : 'relationship';
}

function describeInvalidity(model: Model, relationship: Relationship): string {
  const { type, sourceId, targetId } = relationship;
  const source = isRelationshipAllowed(model, relationship)
    ? 'what leads into this junction'
    : getTypeLabel(model, sourceId);
  return `“${formatRelationshipSentence(model, relationship)}”: ArchiMate doesn't allow ${type} from ${source} to ${getTypeLabel(model, targetId)}.`;
}

export function findInvalidRelationships(model: Model): Finding[] {
  return [...model.relationships.values()]
    .filter((relationship) => isInvalid(model, relationship))
    .map((relationship) => ({
      rule: 'invalid-relationship',
      recordIds: [relationship.id],
      message: describeInvalidity(model, relationship),
      fix: findValidityFix(model, relationship),
    }));
}

export function findMixedJunctions(model: Model): Finding[] {
  return [...model.elements.values()]
    .filter(
      (element) => isJunctionType(element.type) && getJunctionTypes(model, element.id).length > 1,
    )
    .map((junction) => ({
      rule: 'mixed-junction',
      recordIds: [junction.id],
      message: `“${getElementDisplayName(junction)}” joins ${getJunctionTypes(model, junction.id).join(' and ')}. All relationships at a junction must have one type.`,
    }));
}

function findDrawingFix(model: Model, relationship: Relationship): Fix | undefined {
  const targetsByView = new Map<string, ViewNode>(
    getElementNodes(model, relationship.targetId).map((node) => [node.viewId, node]),
  );
  for (const { id: sourceId, viewId } of getElementNodes(model, relationship.sourceId)) {
    const target = targetsByView.get(viewId);
    if (!target) continue;
    return {
      label: `Draw it on ${model.views.get(viewId)?.name}`,
      commands: [
        {
          type: 'createConnection',
          id: createId(),
          viewId,
          relationshipId: relationship.id,
          sourceId,
          targetId: target.id,
        },
      ],
    };
  }
  return undefined;
}

export function findUnusedRelationships(model: Model): Finding[] {
  const drawnIds = collectReferencedIds(model.connections, ({ relationshipId }) => relationshipId);
  return [...model.relationships.values()]
    .filter(
      (relationship) =>
        !drawnIds.has(relationship.id) && findNestedAppearances(model, relationship).length === 0,
    )
    .map((relationship) => ({
      rule: 'unused-relationship',
      recordIds: [relationship.id],
      message: `“${formatRelationshipSentence(model, relationship)}” is in the model, but no view shows it.`,
      fix: findDrawingFix(model, relationship),
    }));
}
