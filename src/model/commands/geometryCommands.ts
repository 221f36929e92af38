import isEqual from 'fast-deep-equal';

import {
  getUnionBounds,
  pickBounds,
  translateBounds,
  translatePoint,
  type Bounds,
  type Point,
} from '../../geometry/bounds';
import { snapPoint, snapValue } from '../../geometry/snapping';
import type { ViewNode } from '../records';
import { getRequiredBounds } from './containerBounds';
import { getExistingNodes, growAncestors, releaseNodes, restoreContainment } from './containment';
import type { Draft } from './draft';
import { writeNodeBounds } from './nodeBounds';
import { validateNodeIds, validateParent } from './nodeCommands';
import { rejectMissingRecord, type CommandHandler } from './validation';

export const MIN_NODE_SIZE = 20;

function getIds(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

/** Resizes `nodes`, none to less than its children and its name need. Their parents grow with them. */
export function changeNodeBounds(
  draft: Draft,
  nodes: readonly ViewNode[],
  getBounds: (node: ViewNode) => Bounds,
): void {
  writeNodeBounds(draft, nodes, (node) => {
    const bounds = getBounds(node);
    const required = getRequiredBounds(node, draft.nodes.findReferrers(node.id));
    return (required && getUnionBounds([bounds, required])) ?? bounds;
  });
  restoreContainment(draft, getIds(nodes));
}

/**
 * Moves each node by its offset, and its descendants with it. Returns the ids of the nodes that do
 * not lie within another of them.
 */
function translateSubtrees(draft: Draft, offsets: ReadonlyMap<string, Point>): string[] {
  const getChildIds = (id: string) => getIds(draft.nodes.findReferrers(id));
  const descendantIds = new Set([...offsets.keys()].flatMap(getChildIds));
  for (const id of descendantIds) for (const childId of getChildIds(id)) descendantIds.add(childId);
  const rootOffsets = [...offsets].filter(([id]) => !descendantIds.has(id));

  const subtreeOffsets = new Map(rootOffsets);
  for (const [id, offset] of subtreeOffsets)
    for (const childId of getChildIds(id)) subtreeOffsets.set(childId, offset);
  writeNodeBounds(draft, getExistingNodes(draft, subtreeOffsets.keys()), (node) =>
    translateBounds(node, subtreeOffsets.get(node.id) ?? { x: 0, y: 0 }),
  );
  return rootOffsets.map(([id]) => id);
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

  const rootIds = translateSubtrees(draft, new Map(ids.map((id) => [id, appliedOffset])));
  releaseNodes(draft, rootIds);
  restoreContainment(draft, rootIds, rootIds);
};

export const alignNodes: CommandHandler<'alignNodes'> = (draft, { moves }) => {
  const rejection = validateNodeIds(draft, getIds(moves));
  if (rejection) return rejection;

  const offsets = moves
    .filter(({ offset }) => offset.x !== 0 || offset.y !== 0)
    .map(({ id, offset }) => [id, offset] as const);
  if (offsets.length === 0) return;
  releaseNodes(draft, translateSubtrees(draft, new Map(offsets)));
  restoreContainment(draft, getIds(moves));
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
  const resized = { x, y, width, height };
  if (!isEqual(resized, pickBounds(node))) changeNodeBounds(draft, [node], () => resized);
};

export const setNodeSize: CommandHandler<'setNodeSize'> = (draft, { ids, size }) => {
  const rejection = validateNodeIds(draft, ids);
  if (rejection) return rejection;

  const { width, height } = size;
  const nodes = getExistingNodes(draft, new Set(ids)).filter(
    (node) => node.width !== width || node.height !== height,
  );
  changeNodeBounds(draft, nodes, ({ x, y }) => ({ x, y, width, height }));
};

export const setGeometry: CommandHandler<'setGeometry'> = (draft, { nodes, connections }) => {
  const missing =
    nodes.find(({ id }) => !draft.nodes.get(id)) ??
    connections.find(({ id }) => !draft.connections.get(id));
  if (missing) return rejectMissingRecord(missing.id);

  const newParentIds = new Map(nodes.map(({ id, parentId }) => [id, parentId]));
  const getParentId = (id: string) => newParentIds.get(id) ?? draft.nodes.get(id)?.parentId;
  const rejection = getExistingNodes(draft, newParentIds.keys())
    .map((node) => validateParent(draft, node, newParentIds.get(node.id), getParentId))
    .find(Boolean);
  if (rejection) return rejection;

  for (const { id, parentId, ...bounds } of nodes) {
    const node = draft.nodes.get(id);
    if (node)
      draft.nodes.putRecord({ ...node, ...pickBounds(bounds), ...(parentId && { parentId }) });
  }
  for (const { id, joints, sourceAttachment, targetAttachment } of connections) {
    const connection = draft.connections.get(id);
    if (connection)
      draft.connections.putRecord({ ...connection, joints, sourceAttachment, targetAttachment });
  }
  // The geometry can predate an edit, such as a child that was added while a layout ran.
  const children = nodes.flatMap(({ id }) => draft.nodes.findReferrers(id));
  growAncestors(draft, getIds([...nodes, ...children]));
};
