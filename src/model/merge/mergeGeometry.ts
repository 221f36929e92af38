import type { Bounds } from '../../geometry/bounds';
import { followEndNodes, type BoundsChange } from '../commands/connectionFollowing';
import { findChangedFields } from '../comparison/fields';
import type { Model, ViewConnection, ViewNode } from '../records';
import type { Sides } from './planMerge';
import type { WorkingModel } from './workingModel';

/** Each side positions a node within its own copy of the parent, which the other side may have moved. */
function followParents(
  result: WorkingModel,
  nodes: readonly ViewNode[],
  getSource: (nodeId: string) => Model,
): void {
  const repositionedIds = new Set<string>();

  function repositionNode(node: ViewNode): ViewNode {
    const parent = result.nodes.get(node.parentId);
    const sourceParent = getSource(node.id).nodes.get(node.parentId);
    if (!parent || !sourceParent || repositionedIds.has(node.id))
      return result.nodes.get(node.id) ?? node;
    repositionedIds.add(node.id);
    const { x, y } = repositionNode(parent);
    if (x === sourceParent.x && y === sourceParent.y) return node;
    const moved = { ...node, x: node.x + x - sourceParent.x, y: node.y + y - sourceParent.y };
    result.nodes.set(node.id, moved);
    return moved;
  }

  for (const node of nodes) repositionNode(node);
}

function isSameBounds(first: Bounds, second: Bounds): boolean {
  return (['x', 'y', 'width', 'height'] as const).every((key) => first[key] === second[key]);
}

function getEndChanges(result: WorkingModel, side: Model, connection: ViewConnection) {
  return [connection.sourceId, connection.targetId].map((id): BoundsChange | undefined => {
    const before = side.nodes.get(id);
    const after = result.nodes.get(id);
    return before && after && !isSameBounds(before, after) ? { before, after } : undefined;
  });
}

/** A route that one side drew follows the nodes that the other side moved. */
function followEnds(result: WorkingModel, connection: ViewConnection, sides: Sides): void {
  const { joints, sourceAttachment, targetAttachment } = connection;
  if (joints.length === 0 && !sourceAttachment && !targetAttachment) return;
  const endChanges = [sides.ours, sides.theirs]
    .filter((side) => {
      const drawn = side.connections.get(connection.id);
      return (
        drawn && (drawn === connection || !findChangedFields(drawn, connection).includes('route'))
      );
    })
    .map((side) => getEndChanges(result, side, connection));
  const [changes] = endChanges;
  if (!changes || endChanges.some(([source, target]) => !source && !target)) return;
  const geometry = followEndNodes(connection, changes[0], changes[1]);
  result.connections.set(connection.id, { ...connection, ...geometry });
}

/** Fits the two sides' geometry together on `viewIds`. The nodes of `movedIds` have their position from `theirs`. */
export function mergeGeometry(
  result: WorkingModel,
  sides: Sides,
  viewIds: ReadonlySet<string>,
  movedIds: ReadonlySet<string>,
): void {
  const nodes = [...result.nodes.values()].filter(({ viewId }) => viewIds.has(viewId));
  followParents(result, nodes, (id) => (movedIds.has(id) ? sides.theirs : sides.ours));
  result.connections.forEach((connection) => {
    if (viewIds.has(connection.viewId)) followEnds(result, connection, sides);
  });
}
