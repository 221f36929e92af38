import { ELEMENT_DEFINITIONS, isJunctionType } from '../../notation/elementTypes';
import type { Command } from '../commands/command';
import {
  getAttachedConnections,
  getAttachedRelationships,
  getElementNodes,
} from '../queries/queries';
import { createTextMatcher } from '../queries/textSearch';
import type { Element, Model, ViewNode } from '../records';
import { planElementMerge } from './elementMerge';

const MAX_SUGGESTION_COUNT = 4;
const MIN_QUERY_LENGTH = 2;

/** True when this node and its connections are all of the element, so a merge needs no question. */
function isReplaceable(model: Model, node: ViewNode, element: Element): boolean {
  const drawnIds = new Set(
    getAttachedConnections(model, node.id).map((line) => line.relationshipId),
  );
  return (
    !isJunctionType(element.type) &&
    !element.nameTranslations?.others.length &&
    element.specializationId === undefined &&
    element.archi === undefined &&
    element.description === '' &&
    element.properties.length === 0 &&
    getElementNodes(model, element.id).length === 1 &&
    getAttachedRelationships(model, element.id).every(
      ({ id, sourceId, targetId }) => drawnIds.has(id) && sourceId !== targetId,
    )
  );
}

/** Other elements of the node's type whose name matches `text`, the shortest name first. */
export function findReuseSuggestions(model: Model, nodeId: string, text: string): Element[] {
  const node = model.nodes.get(nodeId);
  const element = node?.elementId === undefined ? undefined : model.elements.get(node.elementId);
  if (!node || !element || text.trim().length < MIN_QUERY_LENGTH) return [];
  if (!isReplaceable(model, node, element)) return [];

  const matchesText = createTextMatcher(text);
  const defaultName = ELEMENT_DEFINITIONS[element.type].label;
  const neighborIds = new Set(
    getAttachedRelationships(model, element.id).flatMap(({ sourceId, targetId }) => [
      sourceId,
      targetId,
    ]),
  );
  return [...model.elements.values()]
    .filter(({ id, type }) => type === element.type && id !== element.id && !neighborIds.has(id))
    .filter(({ name }) => name !== defaultName && matchesText(name))
    .sort((first, second) => first.name.length - second.name.length)
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Merges the node's element into `elementId`, which is one of `findReuseSuggestions`. */
export function buildReuseCommands(model: Model, nodeId: string, elementId: string): Command[] {
  const node = model.nodes.get(nodeId);
  if (node?.elementId === undefined) return [];
  return planElementMerge(model, node.viewId, elementId, [node.elementId]).commands;
}
