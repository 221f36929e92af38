import isEqual from 'fast-deep-equal';

import type { Point } from '../../../geometry/bounds';
import { getViewConnections, getViewNodes } from '../../../model/queries/queries';
import { appendToGroup } from '../../../model/queries/references';
import type { ViewConnection, ViewNode } from '../../../model/records';
import { MAX_EXPORTED_NODE_DEPTHS } from '../../limits';
import { findAnchoredLinks } from '../../read/findAnchoredLinks';
import { createXmlNode, type XmlNode } from '../../xml/xmlNode';
import {
  convertToBendpoints,
  convertToJoints,
  listArchiJoints,
  getNodeCenter,
  OFFSET_NAMES,
  roundPoint,
  visitConnectionEnds,
  type Bendpoints,
} from '../bendpoints';
import { encodeConnection, encodeNode } from './encodeViewItem';
import { writeTag, type ArchiWriteContext } from './writeTag';

const MAX_NODE_DEPTH = MAX_EXPORTED_NODE_DEPTHS.archi;
const ORIGIN: Point = { x: 0, y: 0 };

function formatNonZero(value: number): string | undefined {
  return value === 0 ? undefined : String(value);
}

function writeBounds(node: ViewNode, parent: Point): XmlNode {
  const formatLength = (side: 'width' | 'height') =>
    node[side] === node.archi?.implicitSize?.[side]
      ? '-1'
      : String(Math.max(Math.round(node[side]), 1));
  return createXmlNode('bounds', {
    x: formatNonZero(Math.round(node.x) - Math.round(parent.x)),
    y: formatNonZero(Math.round(node.y) - Math.round(parent.y)),
    width: formatLength('width'),
    height: formatLength('height'),
  });
}

function writeBendpoint(offsets: Bendpoints[number]): XmlNode {
  const tag = createXmlNode('bendpoint');
  OFFSET_NAMES.forEach(
    (name, index) => (tag.attributes[name] = formatNonZero(offsets[index] ?? 0)),
  );
  return tag;
}

function computeBendpoints(nodes: ViewNode[], connections: ViewConnection[]) {
  const centers = new Map<string | undefined, Point>();
  for (const node of nodes) centers.set(node.id, roundPoint(getNodeCenter(node)));

  const bendpointsById = new Map<string, Bendpoints>();
  const anchored = findAnchoredLinks(connections, centers);
  visitConnectionEnds(anchored, centers, (connection, source, target) => {
    const joints = listArchiJoints(connection);
    const original = connection.archi?.bendpoints;
    const isUnchanged = original && isEqual(convertToJoints(original, source, target), joints);
    bendpointsById.set(
      connection.id,
      isUnchanged ? original : convertToBendpoints(joints, source, target),
    );
    return joints;
  });
  return bendpointsById;
}

/** The `child` tags of a view. A line that lacks an end is left out, with the lines that end on it. */
export function writeDiagram(viewId: string, context: ArchiWriteContext): XmlNode[] {
  const { model, formatId } = context;
  const byZIndex = (first: { zIndex: number }, second: { zIndex: number }) =>
    first.zIndex - second.zIndex;
  const nodes = getViewNodes(model, viewId).sort(byZIndex);
  const connections = getViewConnections(model, viewId).sort(byZIndex);
  const bendpointsById = computeBendpoints(nodes, connections);

  const nodesByParentId = new Map<string | undefined, ViewNode[]>();
  const connectionsBySourceId = new Map<string | undefined, ViewConnection[]>();
  const incomingIdsByTargetId = new Map<string | undefined, string[]>();
  for (const node of nodes) appendToGroup(nodesByParentId, node.parentId, node);
  for (const connection of connections) {
    if (!bendpointsById.has(connection.id)) continue;
    appendToGroup(connectionsBySourceId, connection.sourceId, connection);
    appendToGroup(incomingIdsByTargetId, connection.targetId, formatId(connection.id));
  }

  const formatReference = (id: string | undefined) => id && formatId(id);
  const formatIncomingIds = (id: string) => incomingIdsByTargetId.get(id)?.sort().join(' ');
  const writeConnections = (sourceId: string) =>
    connectionsBySourceId.get(sourceId)?.map(writeConnection) ?? [];

  function writeConnection(connection: ViewConnection): XmlNode {
    const { typeName, relationshipId, settings } = encodeConnection(connection, context);
    return writeTag('sourceConnection', {
      attributes: {
        'xsi:type': typeName,
        id: formatId(connection.id),
        name: settings.name,
        targetConnections: formatIncomingIds(connection.id),
        font: settings.font,
        fontColor: settings.fontColor,
        lineWidth: settings.lineWidth,
        lineColor: settings.lineColor,
        textPosition: settings.textPosition,
        source: formatReference(connection.sourceId),
        target: formatReference(connection.targetId),
        archimateRelationship: formatReference(relationshipId),
      },
      settings,
      record: connection,
      children: writeConnections(connection.id),
      trailingChildren: bendpointsById.get(connection.id)?.map(writeBendpoint),
    });
  }

  function writeNode(node: ViewNode, parent: Point, children: XmlNode[]): XmlNode {
    const { typeName, settings, referencedViewId } = encodeNode(node, context);
    return writeTag('child', {
      attributes: {
        'xsi:type': typeName,
        id: formatId(node.id),
        name: settings.name,
        targetConnections: formatIncomingIds(node.id),
        font: settings.font,
        fontColor: settings.fontColor,
        lineWidth: settings.lineWidth,
        lineColor: settings.lineColor,
        textAlignment: settings.textAlignment,
        fillColor: settings.fillColor,
        alpha: settings.alpha,
        borderColor: settings.borderColor,
        textPosition: settings.textPosition,
        borderType: settings.borderType,
        imagePath: settings.imagePath,
        imagePosition: settings.imagePosition,
        archimateElement: formatReference(node.elementId),
        model: formatReference(referencedViewId),
      },
      settings,
      record: node,
      leadingChildren: [writeBounds(node, parent)],
      children: [...writeConnections(node.id), ...children],
    });
  }

  function writeNodes(parentId: string | undefined, parent: Point, depth: number): XmlNode[] {
    const siblings = nodesByParentId.get(parentId) ?? [];
    if (depth < MAX_NODE_DEPTH)
      return siblings.map((node) => writeNode(node, parent, writeNodes(node.id, node, depth + 1)));
    for (const node of siblings) siblings.push(...(nodesByParentId.get(node.id) ?? []));
    return siblings.map((node) => writeNode(node, parent, []));
  }

  return writeNodes(undefined, ORIGIN, 1);
}
