import { findNestedAppearances } from '../../model/queries/nestedRelationships';
import {
  getAttachedRelationships,
  getChildNodes,
  getElementNodes,
  getViewConnections,
} from '../../model/queries/queries';
import type { Model, Relationship, ViewNode } from '../../model/records';
import { getViewElements } from '../../model/queries/viewElements';
import type { ElementType } from '../../notation/elementTypes';

/** A plateau also holds what its members of these types hold. */
const COMPOSITE_TYPES: readonly (ElementType | undefined)[] = ['Grouping', 'Location', 'Plateau'];

function isContainment({ type }: Relationship): boolean {
  return type === 'aggregation' || type === 'composition';
}

function listNestedElementIds(model: Model, node: ViewNode): string[] {
  return getChildNodes(model, node.id).flatMap((child) => [
    ...(child.elementId === undefined ? [] : [child.elementId]),
    ...listNestedElementIds(model, child),
  ]);
}

function listPartIds(model: Model, elementId: string): string[] {
  const containedIds = getAttachedRelationships(model, elementId)
    .filter((relationship) => relationship.sourceId === elementId && isContainment(relationship))
    .map(({ targetId }) => targetId);
  const nodes = getElementNodes(model, elementId);
  return [...containedIds, ...nodes.flatMap((node) => listNestedElementIds(model, node))];
}

function isPlateau(model: Model, id: string): boolean {
  return model.elements.get(id)?.type === 'Plateau';
}

function listRelationshipsAmong(model: Model, ids: ReadonlySet<string>): Relationship[] {
  return [...ids].flatMap((id) =>
    getAttachedRelationships(model, id).filter(
      ({ sourceId, targetId }) => sourceId === id && ids.has(targetId),
    ),
  );
}

/** A relationship that some plateau aggregates belongs to no other, though it holds both ends. */
function isClaimedByPlateau(model: Model, { id }: Relationship): boolean {
  return getAttachedRelationships(model, id).some(
    (relationship) => isContainment(relationship) && isPlateau(model, relationship.sourceId),
  );
}

function collectPlateauContent(model: Model, plateauId: string): Set<string> {
  const reachedIds = new Set([plateauId]);
  for (const id of reachedIds) {
    if (!COMPOSITE_TYPES.includes(model.elements.get(id)?.type)) continue;
    for (const partId of listPartIds(model, id)) reachedIds.add(partId);
  }
  const memberIds = new Set([...reachedIds].filter((id) => !isPlateau(model, id)));
  const impliedIds = listRelationshipsAmong(model, memberIds)
    .filter((relationship) => !isClaimedByPlateau(model, relationship))
    .map(({ id }) => id);
  return new Set([...memberIds, ...impliedIds]);
}

function collectViewContent(model: Model, viewId: string): Set<string> {
  const elementIds = new Set(getViewElements(model, viewId).map(({ id }) => id));
  const drawnIds = getViewConnections(model, viewId).flatMap((line) => line.relationshipId ?? []);
  const nestedIds = listRelationshipsAmong(model, elementIds)
    .filter((relationship) =>
      findNestedAppearances(model, relationship).some((node) => node.viewId === viewId),
    )
    .map(({ id }) => id);
  return new Set([...elementIds, ...drawnIds, ...nestedIds]);
}

/** The ids of the elements and relationships that the view or plateau `scopeId` holds. */
export function collectScopeContent(model: Model, scopeId: string): Set<string> {
  return model.views.has(scopeId)
    ? collectViewContent(model, scopeId)
    : collectPlateauContent(model, scopeId);
}
