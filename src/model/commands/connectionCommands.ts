import { isSamePoint, type Point } from '../../geometry/bounds';
import { snapPoint } from '../../geometry/snapping';
import { allocateZIndex, hasRecord, type Draft } from './draft';
import { deriveId } from '../ids';
import type { ViewConnection, ViewNode } from '../records';
import { deleteRecords } from './deleteRecords';
import { getExistingNodes } from './containment';
import { validateNodeIds, validateViewItemTexts } from './nodeCommands';
import { changeRelationshipType, validateRelationship } from './relationshipCommands';
import { rejectMissingRecord, validateNewId, type CommandHandler } from './validation';

function findEndpoint(
  draft: Draft,
  id: string,
): { viewId: string; conceptId?: string } | undefined {
  const node = draft.nodes.get(id);
  if (node) return { viewId: node.viewId, conceptId: node.elementId };
  const connection = draft.connections.get(id);
  return connection && { viewId: connection.viewId, conceptId: connection.relationshipId };
}

export const createConnection: CommandHandler<'createConnection'> = (
  draft,
  { id, viewId, sourceId, targetId, relationshipId, fields = {} },
) => {
  const source = findEndpoint(draft, sourceId);
  const target = findEndpoint(draft, targetId);
  if (!source || !target) return rejectMissingRecord(source ? targetId : sourceId);
  if (source.viewId !== viewId || target.viewId !== viewId) return { code: 'invalidEndpoint' };
  if (relationshipId !== undefined) {
    const relationship = draft.relationships.get(relationshipId);
    if (!relationship) return rejectMissingRecord(relationshipId);
    if (relationship.sourceId !== source.conceptId || relationship.targetId !== target.conceptId)
      return { code: 'invalidEndpoint' };
  }
  const rejection = validateNewId(draft, id) ?? validateViewItemTexts(fields);
  if (rejection) return rejection;

  draft.connections.putRecord({
    id,
    viewId,
    relationshipId,
    sourceId,
    targetId,
    joints: [],
    zIndex: allocateZIndex(draft, viewId),
    label: fields.label ?? '',
    description: fields.description ?? '',
    style: fields.style,
  });
};

type ViewItem = ViewNode | ViewConnection;

function drawRelationship(
  draft: Draft,
  relationshipId: string,
  source: ViewItem,
  target: ViewItem,
): void {
  // A dry run and the real run must agree on the id, because a later command can refer to it.
  let id = deriveId(relationshipId, source.id, target.id);
  while (hasRecord(draft, id)) id = deriveId(id);
  const ends = { sourceId: source.id, targetId: target.id };
  createConnection(draft, { id, viewId: source.viewId, relationshipId, ...ends });
}

/** The first node or connection of the view that shows the element or relationship. */
function findViewItem(draft: Draft, viewId: string, conceptId: string): ViewItem | undefined {
  return [
    ...draft.nodes.findReferrers(conceptId),
    ...draft.connections.findReferrers(conceptId),
  ].find((item) => item.viewId === viewId);
}

function showNodeRelationships(draft: Draft, node: ViewNode, elementId: string): void {
  const { viewId } = node;
  const shownIds = new Set(
    draft.connections.findReferrers(node.id).map((connection) => connection.relationshipId),
  );
  for (const relationship of draft.relationships.findReferrers(elementId)) {
    const findEndNode = (endId: string) =>
      endId === elementId
        ? node
        : draft.nodes.findReferrers(endId).find((other) => other.viewId === viewId);
    const source = findEndNode(relationship.sourceId);
    const target = findEndNode(relationship.targetId);
    if (source && target && !shownIds.has(relationship.id))
      drawRelationship(draft, relationship.id, source, target);
  }
}

export const showRelationships: CommandHandler<'showRelationships'> = (draft, { nodeIds }) => {
  const rejection = validateNodeIds(draft, nodeIds);
  if (rejection) return rejection;

  for (const node of getExistingNodes(draft, nodeIds)) {
    if (node.elementId !== undefined) showNodeRelationships(draft, node, node.elementId);
  }
};

export const drawRelationships: CommandHandler<'drawRelationships'> = (draft, { viewId, ids }) => {
  const missingId = ids.find((id) => !draft.relationships.get(id));
  if (missingId !== undefined) return rejectMissingRecord(missingId);

  for (const { id, sourceId, targetId } of ids.flatMap((id) => draft.relationships.get(id) ?? [])) {
    const source = findViewItem(draft, viewId, sourceId);
    const target = findViewItem(draft, viewId, targetId);
    if (source && target && !findViewItem(draft, viewId, id))
      drawRelationship(draft, id, source, target);
  }
};

/** An attachment is kept only while the joint next to it is unchanged, so the end follows an edit. */
function keepAttachment(
  attachment: Point | undefined,
  before: Point | undefined,
  after: Point | undefined,
): Point | undefined {
  return before && after && isSamePoint(before, after) ? attachment : undefined;
}

export const setJoints: CommandHandler<'setJoints'> = (draft, parameters) => {
  const connection = draft.connections.get(parameters.connectionId);
  if (!connection) return rejectMissingRecord(parameters.connectionId);

  const joints = parameters.joints.map(
    (joint) =>
      connection.joints.find((existing) => isSamePoint(existing, joint)) ??
      snapPoint(joint, draft.canvas),
  );
  const { sourceId, targetId, sourceAttachment, targetAttachment } = connection;
  draft.connections.putRecord({
    ...connection,
    joints,
    // The attachment of a line without an end record is that end's only position.
    sourceAttachment: sourceId
      ? keepAttachment(sourceAttachment, connection.joints[0], joints[0])
      : sourceAttachment,
    targetAttachment: targetId
      ? keepAttachment(targetAttachment, connection.joints.at(-1), joints.at(-1))
      : targetAttachment,
  });
};

export const reconnect: CommandHandler<'reconnect'> = (
  draft,
  { connectionId, end, nodeId, relationshipType },
) => {
  const connection = draft.connections.get(connectionId);
  const node = draft.nodes.get(nodeId);
  if (!connection || !node) return rejectMissingRecord(connection ? nodeId : connectionId);
  if (node.viewId !== connection.viewId) return { code: 'invalidEndpoint' };

  const endField = `${end}Id` as const;
  const moveEnd = (moved: ViewConnection, endNodeId: string) =>
    draft.connections.putRecord({
      ...moved,
      [endField]: endNodeId,
      [`${end}Attachment`]: undefined,
    });
  const relationship =
    connection.relationshipId === undefined
      ? undefined
      : draft.relationships.get(connection.relationshipId);
  if (!relationship || relationship[endField] === node.elementId) {
    moveEnd(connection, nodeId);
    return undefined;
  }

  if (node.elementId === undefined) return { code: 'invalidEndpoint' };
  const updated = changeRelationshipType(
    { ...relationship, [endField]: node.elementId },
    relationshipType ?? relationship.type,
  );
  const rejection = validateRelationship(draft, updated);
  if (rejection) return rejection;

  draft.relationships.putRecord(updated);
  const endNodes = [node, ...draft.nodes.findReferrers(node.elementId)];
  const staleIds: string[] = [];
  for (const shown of draft.connections.findReferrers(relationship.id)) {
    const endNode = endNodes.find(({ viewId }) => viewId === shown.viewId);
    if (endNode) moveEnd(shown, endNode.id);
    else staleIds.push(shown.id);
  }
  return deleteRecords(draft, { ids: staleIds });
};
