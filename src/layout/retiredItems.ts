import type { GapAnalysis } from '../analysis/gaps/analyzeGap';
import {
  containsBounds,
  isOverlapping,
  isSamePoint,
  translateBounds,
  translatePoint,
  type Point,
} from '../geometry/bounds';
import { updateTable } from '../model/collections/derivedValues';
import { getChildNodes, getViewConnections, getViewNodes } from '../model/queries/queries';
import type { Model, ViewConnection, ViewNode } from '../model/records';
import { FreeSpace } from './freeSpace';

/** The target view's first node of each element. */
type NodesByElementId = ReadonlyMap<string | undefined, ViewNode>;

function listAncestors(model: Model, node: ViewNode): ViewNode[] {
  const parent = model.nodes.get(node.parentId);
  return parent ? [parent, ...listAncestors(model, parent)] : [];
}

/** Where the target has room for `node`: as in the baseline, relative to a kept container, or else nearby. */
function findPosition(
  model: Model,
  node: ViewNode,
  occupiedNodes: readonly ViewNode[],
  targetNodes: NodesByElementId,
): Point {
  const ancestors = listAncestors(model, node);
  const container = ancestors.find(({ elementId }) => targetNodes.has(elementId));
  const kept = container && targetNodes.get(container.elementId);
  const offset = kept ? { x: kept.x - container.x, y: kept.y - container.y } : { x: 0, y: 0 };
  const preferred = { ...node, ...translatePoint(node, offset) };
  const isOwnContainer = ({ kind, elementId }: ViewNode) =>
    kind !== 'note' && ancestors.some((ancestor) => ancestor.elementId === elementId);
  const isFree = occupiedNodes.every(
    (other) =>
      !isOverlapping(other, preferred) ||
      (isOwnContainer(other) && containsBounds(other, preferred)),
  );
  return isFree ? preferred : new FreeSpace(occupiedNodes, model.canvas).findPosition(preferred);
}

/** The baseline's nodes of retired elements, moved onto the target with their retired descendants. */
function moveRetiredNodes(model: Model, gap: GapAnalysis, targetNodes: NodesByElementId) {
  const retiredIds = new Set<string | undefined>(gap.idsByStatus.retired);
  const isRetired = (node: ViewNode | undefined) => retiredIds.has(node?.elementId);
  const occupiedNodes = getViewNodes(model, gap.targetId);
  const movedNodes = new Map<string, ViewNode>();

  function moveSubtree(node: ViewNode, offset: Point, parentId?: string): void {
    const moved = { ...node, ...translatePoint(node, offset), viewId: gap.targetId, parentId };
    movedNodes.set(node.id, moved);
    for (const child of getChildNodes(model, node.id).filter(isRetired))
      moveSubtree(child, offset, node.id);
  }

  for (const node of getViewNodes(model, gap.baselineId)) {
    if (!isRetired(node) || isRetired(model.nodes.get(node.parentId))) continue;
    const { x, y } = findPosition(model, node, occupiedNodes, targetNodes);
    const offset = { x: x - node.x, y: y - node.y };
    const bounds = translateBounds(node, offset);
    const keptParent = targetNodes.get(model.nodes.get(node.parentId)?.elementId);
    const isInside = keptParent && containsBounds(keptParent, bounds);
    moveSubtree(node, offset, isInside ? keptParent.id : undefined);
    occupiedNodes.push({ ...node, ...bounds });
  }
  return movedNodes;
}

/** A connection keeps its joints only where both ends stand as in the baseline. */
function moveRetiredConnections(
  model: Model,
  gap: GapAnalysis,
  findNode: (baselineNode: ViewNode) => ViewNode | undefined,
): Map<string, ViewConnection> {
  const retiredIds = new Set<string | undefined>(gap.idsByStatus.retired);
  const movedConnections = new Map<string, ViewConnection>();
  for (const connection of getViewConnections(model, gap.baselineId)) {
    const source = model.nodes.get(connection.sourceId);
    const target = model.nodes.get(connection.targetId);
    const movedSource = source && findNode(source);
    const movedTarget = target && findNode(target);
    if (!movedSource || !movedTarget || !retiredIds.has(connection.relationshipId)) continue;
    const isUnmoved = isSamePoint(source, movedSource) && isSamePoint(target, movedTarget);
    movedConnections.set(connection.id, {
      ...connection,
      ...(!isUnmoved && { joints: [], sourceAttachment: undefined, targetAttachment: undefined }),
      viewId: gap.targetId,
      sourceId: movedSource.id,
      targetId: movedTarget.id,
    });
  }
  return movedConnections;
}

/**
 * For a gap between two views: a model in which the baseline's retired nodes and connections stand on
 * the target view, under their own ids. It is only for drawing, because the baseline is left broken.
 */
export function addRetiredItems(model: Model, gap: GapAnalysis): Model {
  const elementNodes = getViewNodes(model, gap.targetId).filter(({ kind }) => kind === 'element');
  const targetNodes = new Map(elementNodes.reverse().map((node) => [node.elementId, node]));
  const nodes = moveRetiredNodes(model, gap, targetNodes);
  const findNode = ({ id, elementId }: ViewNode) => nodes.get(id) ?? targetNodes.get(elementId);
  return {
    ...model,
    nodes: updateTable(model.nodes, nodes),
    connections: updateTable(model.connections, moveRetiredConnections(model, gap, findNode)),
  };
}
