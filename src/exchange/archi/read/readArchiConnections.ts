import isEqual from 'fast-deep-equal';

import type { Point } from '../../../geometry/bounds';
import type { ViewConnection } from '../../../model/records';
import { describeNamed, describeRelationship } from '../../describeNode';
import { findAnchoredLinks } from '../../read/findAnchoredLinks';
import type { XmlNode } from '../../xml/xmlNode';
import {
  convertToBendpoints,
  convertToJoints,
  getNodeCenter,
  visitConnectionEnds,
  type Bendpoints,
} from '../bendpoints';
import { omitUndefined } from '../codecs/codec';
import { CANVAS_CONNECTION_TYPE_NAME, getTypeName } from '../vocabulary';
import { describeItem, queueConnections, readItemId, readLinkedViewId } from './diagramScope';
import type { DiagramScope } from './diagramScope';
import { readCoordinate } from './readArchiNodes';
import { decodeContent, splitTag, type TagStructure } from './readTag';

const CONNECTION_STRUCTURE: TagStructure = {
  references: ['source', 'target', 'archimateRelationship', 'relationship', 'targetConnections'],
  childNames: ['bendpoint', 'sourceConnection'],
};

interface Candidate {
  sourceFileId: string | undefined;
  targetFileId: string | undefined;
  bendpoints: Bendpoints;
  describeConnection(): string;
}

function readBendpoints(tags: readonly XmlNode[], onInvalid: () => void): Bendpoints {
  return tags.map(({ attributes: { startX, startY, endX, endY } }) => [
    readCoordinate(startX, onInvalid),
    readCoordinate(startY, onInvalid),
    readCoordinate(endX, onInvalid),
    readCoordinate(endY, onInvalid),
  ]);
}

/** Reads each connection but for its ends, which can be later connections. */
function readCandidates(scope: DiagramScope): Map<ViewConnection, Candidate> {
  const { log, view } = scope;
  const candidates = new Map<ViewConnection, Candidate>();
  // The list grows during the loop, since a connection can contain connections.
  for (const { tag, ownerFileId } of scope.connectionTags) {
    const content = splitTag(tag, CONNECTION_STRUCTURE);
    queueConnections(tag, content, scope);
    const { source, target, name } = tag.attributes;
    const relationshipId = tag.attributes.archimateRelationship ?? tag.attributes.relationship;
    const relationship = scope.relationships.get(relationshipId);
    const describeConnection = () =>
      relationship
        ? `${describeRelationship(relationship, scope.elements, scope.relationships)} in ${describeNamed('view', view.name)}`
        : describeItem('connector', name, scope);
    if (relationshipId && !relationship) {
      log.addNotice('danglingConnection', describeConnection());
      continue;
    }

    const referencedViewId = readLinkedViewId(tag, content, describeConnection, scope);
    const codec = relationship ? scope.codecs.relationshipConnection : scope.codecs.line;
    const connection: ViewConnection = omitUndefined({
      id: readItemId(tag, describeConnection, scope),
      viewId: view.id,
      relationshipId,
      referencedViewId,
      zIndex: scope.viewNodes.size + candidates.size,
      joints: [],
      properties: content.properties.length > 0 ? content.properties : undefined,
      ...decodeContent(content, codec, describeConnection, log),
    });
    if (!relationship && CANVAS_CONNECTION_TYPE_NAME.endsWith(`:${getTypeName(tag)}`))
      connection.archi = { ...connection.archi, typeName: CANVAS_CONNECTION_TYPE_NAME };
    candidates.set(connection, {
      sourceFileId: source ?? ownerFileId,
      targetFileId: target,
      bendpoints: readBendpoints(content.childrenByName.get('bendpoint') ?? [], () =>
        log.addNotice('repairedValue', `a joint of ${describeConnection()}`),
      ),
      describeConnection,
    });
  }
  return candidates;
}

/** Must run after the view's nodes are read. */
export function readArchiConnections(scope: DiagramScope): ViewConnection[] {
  const candidates = readCandidates(scope);
  for (const [connection, { sourceFileId, targetFileId }] of candidates) {
    connection.sourceId = scope.itemIdsByFileId.get(sourceFileId);
    connection.targetId = scope.itemIdsByFileId.get(targetFileId);
  }
  const resolved = [...candidates.keys()].filter(({ sourceId, targetId }) => sourceId && targetId);
  const anchored = findAnchoredLinks(resolved, scope.viewNodes);

  const centers = new Map<string | undefined, Point>();
  for (const node of scope.viewNodes.values()) centers.set(node.id, getNodeCenter(node));
  visitConnectionEnds(anchored, centers, (connection, source, target) => {
    const bendpoints = candidates.get(connection)?.bendpoints ?? [];
    if (bendpoints.length === 0) return connection.joints;
    connection.joints = convertToJoints(bendpoints, source, target);
    if (!isEqual(bendpoints, convertToBendpoints(connection.joints, source, target)))
      connection.archi = { ...connection.archi, bendpoints };
    return connection.joints;
  });

  for (const [connection, { describeConnection }] of candidates) {
    if (!anchored.has(connection)) scope.log.addNotice('danglingConnection', describeConnection());
  }
  return [...candidates.keys()].filter((connection) => anchored.has(connection));
}
