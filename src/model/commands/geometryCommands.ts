import { pickBounds, translatePoint, type Bounds } from '../../geometry/bounds';
import { snapPoint, snapValue } from '../../geometry/snapping';
import { followEndNodes, type BoundsChange } from './connectionFollowing';
import type { Draft } from './draft';
import type { ViewNode } from '../records';
import { getExistingNodes, validateNodeIds } from './nodeCommands';
import { rejectMissingRecord, type CommandHandler } from './validation';

export const MIN_NODE_SIZE = 20;

export function changeNodeBounds(
  draft: Draft,
  nodes: readonly ViewNode[],
  getBounds: (node: ViewNode) => Bounds,
): void {
  const changes = new Map<string | undefined, BoundsChange>();
  const connections = new Set(nodes.flatMap((node) => draft.connections.findReferrers(node.id)));
  for (const node of nodes) {
    const after = { ...node, ...getBounds(node) };
    changes.set(node.id, { before: node, after });
    draft.nodes.put(after);
  }
  for (const connection of connections) {
    if (
      connection.joints.length === 0 &&
      !connection.sourceAttachment &&
      !connection.targetAttachment
    )
      continue;
    const geometry = followEndNodes(
      connection,
      changes.get(connection.sourceId),
      changes.get(connection.targetId),
    );
    draft.connections.put({ ...connection, ...geometry });
  }
}

export const moveNodes: CommandHandler<'moveNodes'> = (draft, { ids, offset, isExact }) => {
  const rejection = validateNodeIds(draft, ids);
  const [anchor] = getExistingNodes(draft, ids);
  if (rejection || !anchor) return rejection;

  const destination = snapPoint(translatePoint(anchor, offset), draft.canvas);
  const appliedOffset = isExact
    ? offset
    : { x: destination.x - anchor.x, y: destination.y - anchor.y };
  if (appliedOffset.x === 0 && appliedOffset.y === 0) return;

  const subtreeIds = new Set(ids);
  for (const id of subtreeIds) {
    for (const child of draft.nodes.findReferrers(id)) subtreeIds.add(child.id);
  }
  changeNodeBounds(draft, getExistingNodes(draft, subtreeIds), (node) => ({
    ...pickBounds(node),
    ...translatePoint(node, appliedOffset),
  }));
};

export const resizeNode: CommandHandler<'resizeNode'> = (draft, { id, bounds }) => {
  const node = draft.nodes.get(id);
  if (!node) return rejectMissingRecord(id);

  // An edge that did not move is not snapped, so an off-grid node keeps its opposite corner.
  const snapEdge = (value: number, previous: number) =>
    value === previous ? value : snapValue(value, draft.canvas);
  const x = snapEdge(bounds.x, node.x);
  const y = snapEdge(bounds.y, node.y);
  const width = Math.max(snapEdge(bounds.x + bounds.width, node.x + node.width) - x, MIN_NODE_SIZE);
  const height = Math.max(
    snapEdge(bounds.y + bounds.height, node.y + node.height) - y,
    MIN_NODE_SIZE,
  );
  changeNodeBounds(draft, [node], () => ({ x, y, width, height }));
};

export const setGeometry: CommandHandler<'setGeometry'> = (draft, { nodes, connections }) => {
  const missing =
    nodes.find(({ id }) => !draft.nodes.get(id)) ??
    connections.find(({ id }) => !draft.connections.get(id));
  if (missing) return rejectMissingRecord(missing.id);

  for (const bounds of nodes) {
    const node = draft.nodes.get(bounds.id);
    if (node) draft.nodes.put({ ...node, ...pickBounds(bounds) });
  }
  for (const { id, joints, sourceAttachment, targetAttachment } of connections) {
    const connection = draft.connections.get(id);
    if (connection)
      draft.connections.put({ ...connection, joints, sourceAttachment, targetAttachment });
  }
};
