import { ELEMENT_DEFINITIONS, isJunctionType } from '../../notation/elementTypes';
import type { RelationshipType } from '../../notation/relationshipTypes';
import { memoizeByKey } from '../collections/memoize';
import { findRejection } from '../commands/applyCommands';
import { createId } from '../ids';
import { getElementDisplayName, getElementNodes } from '../queries/queries';
import type { Model, Relationship, ViewNode } from '../records';
import { formatRelationshipSentence } from '../wording/recordSummary';
import { collectReferencedIds } from '../queries/references';
import {
  createJunctionReader,
  isAllowedFromJunctionSources,
  isRelationshipAllowed,
  type JunctionReader,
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

function isInvalid(model: Model, relationship: Relationship, junctions: JunctionReader): boolean {
  if (!isRelationshipAllowed(model, relationship)) return true;
  // A mixed junction has its own finding, and no single type to test across it.
  return (
    !isAllowedFromJunctionSources(model, relationship, junctions) &&
    junctions.getJoinedTypes(relationship.sourceId).length === 1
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
  const junctions = createJunctionReader(model);
  return [...model.relationships.values()]
    .filter((relationship) => isInvalid(model, relationship, junctions))
    .map((relationship) => ({
      rule: 'invalid-relationship',
      recordIds: [relationship.id],
      message: describeInvalidity(model, relationship),
      fix: findValidityFix(model, relationship),
    }));
}

export function findMixedJunctions(model: Model): Finding[] {
  const { getJoinedTypes } = createJunctionReader(model);
  return [...model.elements.values()]
    .filter((element) => isJunctionType(element.type) && getJoinedTypes(element.id).length > 1)
    .map((junction) => ({
      rule: 'mixed-junction',
      recordIds: [junction.id],
      message: `“${getElementDisplayName(junction)}” joins ${[...getJoinedTypes(junction.id)].sort().join(' and ')}. All relationships at a junction must have one type.`,
    }));
}

type NodesByViewId = ReadonlyMap<string, ViewNode>;

/** An element's first node on each view that shows it. */
function getNodesByViewId(model: Model, elementId: string): NodesByViewId {
  const nodes = new Map<string, ViewNode>();
  for (const node of getElementNodes(model, elementId)) {
    if (!nodes.has(node.viewId)) nodes.set(node.viewId, node);
  }
  return nodes;
}

function findDrawingFix(
  model: Model,
  relationship: Relationship,
  getNodes: (elementId: string) => NodesByViewId,
): Fix | undefined {
  const sources = getNodes(relationship.sourceId);
  const targets = getNodes(relationship.targetId);
  // One end can be on every view, so the views of the other are searched.
  for (const viewId of (sources.size <= targets.size ? sources : targets).keys()) {
    const source = sources.get(viewId);
    const target = targets.get(viewId);
    if (!source || !target) continue;
    return {
      label: `Draw it on ${model.views.get(viewId)?.name}`,
      commands: [
        {
          type: 'createConnection',
          id: createId(),
          viewId,
          relationshipId: relationship.id,
          sourceId: source.id,
          targetId: target.id,
        },
      ],
    };
  }
  return undefined;
}

export function findUnusedRelationships(model: Model): Finding[] {
  const getNodes = memoizeByKey((elementId) => getNodesByViewId(model, elementId));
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
      fix: findDrawingFix(model, relationship, getNodes),
    }));
}
