import type { ViewConnection, ViewNode } from '../../model/records';
import { appendToGroup } from '../../model/queries/references';
import { normalizeTypeName } from '../schema/typeNames';
import { findChild, findChildren, type XmlNode } from '../xml/xmlNode';
import { findAnchoredLinks } from './findAnchoredLinks';
import { readPoint, readViewItem, type ViewScope } from './viewScope';

/** Returns undefined for a connection that shows a missing relationship. */
function readConnection(
  tag: XmlNode,
  zIndex: number,
  scope: ViewScope,
): ViewConnection | undefined {
  const { relationshipRef } = tag.attributes;
  const relationship = scope.concepts.relationshipsByFileId.get(relationshipRef);
  if (relationshipRef && !relationship) return undefined;

  const sourceTag = findChild(tag, 'sourceAttachment');
  const targetTag = findChild(tag, 'targetAttachment');
  const isNesting = normalizeTypeName(tag.attributes['xsi:type']) === 'nestingrelationship';
  return Object.assign(readViewItem(tag, zIndex, scope), {
    relationshipId: relationship?.id,
    isNesting: (relationship && isNesting) || undefined,
    joints: findChildren(tag, 'bendpoint').map((bendpoint) => readPoint(bendpoint, scope)),
    sourceAttachment: sourceTag && readPoint(sourceTag, scope),
    targetAttachment: targetTag && readPoint(targetTag, scope),
  });
}

function groupByElementId(nodes: ReadonlyMap<string, ViewNode>) {
  const nodeIdsByElementId = new Map<string | undefined, string[]>();
  for (const node of nodes.values()) {
    if (node.elementId) appendToGroup(nodeIdsByElementId, node.elementId, node.id);
  }
  return nodeIdsByElementId;
}

/**
 * Generated files often name an element, or nothing, where a connection must name a node. The
 * resolver returns undefined for a line without that end, and null for an end that it cannot find.
 */
function createEndResolver(nodes: ReadonlyMap<string, ViewNode>, scope: ViewScope) {
  let nodeIdsByElementId: Map<string | undefined, string[]> | undefined;

  return (tag: XmlNode, end: 'source' | 'target', conceptId: string | undefined) => {
    const reference = tag.attributes[end];
    if (!reference && !conceptId) return undefined;
    const itemId = reference && scope.itemIdsByFileId.get(reference);
    if (itemId) return itemId;

    nodeIdsByElementId ??= groupByElementId(nodes);
    const [nodeId, ...otherIds] = nodeIdsByElementId.get(conceptId ?? reference) ?? [];
    if (!nodeId || otherIds.length > 0) return null;
    const subject = scope.context.describeTag(tag, scope.viewTag);
    scope.context.log.addNotice('repairedConnection', `the ${end} of ${subject}`);
    return nodeId;
  };
}

export function readConnections(
  nodes: ReadonlyMap<string, ViewNode>,
  scope: ViewScope,
): ViewConnection[] {
  const reportDangling = (tag: XmlNode) =>
    scope.context.log.addNotice(
      'danglingConnection',
      scope.context.describeTag(tag, scope.viewTag),
    );

  const candidates = new Map<ViewConnection, XmlNode>();
  for (const tag of findChildren(scope.viewTag, 'connection')) {
    const connection = readConnection(tag, nodes.size + candidates.size, scope);
    if (connection) candidates.set(connection, tag);
    else reportDangling(tag);
  }

  // An end can be a later connection, so ends are resolved once all ids are registered.
  const resolveEnd = createEndResolver(nodes, scope);
  const resolved: ViewConnection[] = [];
  candidates.forEach((tag, connection) => {
    const relationship = scope.concepts.relationships.get(connection.relationshipId);
    const sourceId = resolveEnd(tag, 'source', relationship?.sourceId);
    const targetId = resolveEnd(tag, 'target', relationship?.targetId);
    if (sourceId !== null && targetId !== null)
      resolved.push(Object.assign(connection, { sourceId, targetId }));
  });

  const anchored = findAnchoredLinks(resolved, nodes);
  candidates.forEach((tag, connection) => {
    if (!anchored.has(connection)) reportDangling(tag);
  });
  return resolved.filter((connection) => anchored.has(connection));
}
