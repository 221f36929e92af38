import { pickBounds } from '../../geometry/bounds';
import { ELEMENT_DEFINITIONS } from '../../notation/elementTypes';
import type { Command } from '../commands/command';
import { createId } from '../ids';
import {
  getAttachedConnections,
  getAttachedRelationships,
  getChildNodes,
  getElementNodes,
} from '../queries/queries';
import type { Element, Model, ViewConnection, ViewNode } from '../records';
import { createTextMatcher } from '../queries/textSearch';
import { findRelationships } from './connecting';

const MAX_SUGGESTION_COUNT = 4;
const MIN_QUERY_LENGTH = 2;

/** True when the element holds nothing that replacing it would lose. */
function isReplaceable(model: Model, node: ViewNode, element: Element): boolean {
  const drawnIds = new Set(
    getAttachedConnections(model, node.id).map((line) => line.relationshipId),
  );
  return (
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
  const element = model.elements.get(node?.elementId ?? '');
  if (!node || !element || text.trim().length < MIN_QUERY_LENGTH) return [];
  if (!isReplaceable(model, node, element)) return [];

  const matchesText = createTextMatcher(text);
  const defaultName = ELEMENT_DEFINITIONS[element.type].label;
  const neighbourIds = new Set(
    getAttachedRelationships(model, element.id).flatMap(({ sourceId, targetId }) => [
      sourceId,
      targetId,
    ]),
  );
  return [...model.elements.values()]
    .filter(({ id, type }) => type === element.type && id !== element.id && !neighbourIds.has(id))
    .filter(({ name }) => name !== defaultName && matchesText(name))
    .sort((first, second) => first.name.length - second.name.length)
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Moves the connection to the new node, or draws the identical relationship that `elementId` has. */
function buildMoveEndCommand(
  model: Model,
  connection: ViewConnection,
  oldNodeId: string,
  { nodeId, elementId }: { nodeId: string; elementId: string },
): Command {
  const end = connection.sourceId === oldNodeId ? 'source' : 'target';
  const { sourceId = '', targetId = '', viewId } = connection;
  const relationship = model.relationships.get(connection.relationshipId ?? '');
  const identical =
    relationship &&
    findRelationships(model, { ...relationship, [`${end}Id`]: elementId }).find(
      ({ type, name }) => type === relationship.type && [name, ''].includes(relationship.name),
    );
  if (!identical) return { type: 'reconnect', connectionId: connection.id, end, nodeId };
  return {
    type: 'createConnection',
    id: createId(),
    viewId,
    relationshipId: identical.id,
    sourceId: end === 'source' ? nodeId : sourceId,
    targetId: end === 'target' ? nodeId : targetId,
  };
}

/** Replaces the node's element by the existing `elementId`, which takes over its connections. */
export function buildReuseCommands(
  model: Model,
  node: ViewNode,
  elementId: string,
): { commands: Command[]; nodeId: string } {
  const nodeId = createId();
  const { viewId, parentId, style } = node;
  const commands: Command[] = [
    {
      type: 'createNode',
      id: nodeId,
      viewId,
      content: { kind: 'element', elementId },
      position: node,
      parentId,
      fields: { style },
    },
    { type: 'setGeometry', nodes: [{ id: nodeId, ...pickBounds(node) }], connections: [] },
    { type: 'setParent', ids: getChildNodes(model, node.id).map(({ id }) => id), parentId: nodeId },
    ...getAttachedConnections(model, node.id).map((connection) =>
      buildMoveEndCommand(model, connection, node.id, { nodeId, elementId }),
    ),
    { type: 'deleteRecords', ids: [node.elementId ?? node.id] },
  ];
  return { commands, nodeId };
}
