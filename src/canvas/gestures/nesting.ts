import {
  containsBounds,
  getCenter,
  getArea,
  translateBounds,
  type Bounds,
  type Point,
} from '../../geometry/bounds';
import type { ViewNode } from '../../model/records';
import { appendToGroup } from '../../model/queries/references';
import { findContainersAt } from '../scene/hitTesting';
import { listSelfAndAncestors } from '../scene/nodeShape';
import type { Scene } from '../scene/scene';

export interface NodeMove {
  /** The moving nodes whose parent does not move. */
  roots: readonly ViewNode[];
  /** The roots and their descendants. */
  movingIds: ReadonlySet<string>;
  offset: Point;
}

/** The new parent of `node`: a current ancestor, a node at least as large, or for several nodes one that contains them. */
export function findDropParentId(scene: Scene, node: ViewNode, move: NodeMove): string | undefined {
  const bounds = translateBounds(node, move.offset);
  const canContainNode = (container: Bounds) =>
    move.roots.length === 1
      ? getArea(container) >= getArea(bounds)
      : containsBounds(container, bounds) && !containsBounds(bounds, container);
  const selfAndAncestorIds = listSelfAndAncestors(scene.model, node).map(({ id }) => id);
  return findContainersAt(scene, getCenter(bounds)).find(
    ({ id, bounds: container }) =>
      !move.movingIds.has(id) && (selfAndAncestorIds.includes(id) || canContainNode(container)),
  )?.id;
}

/** The roots that the drop gives another parent, by that parent's id. */
export function findParentChanges(
  scene: Scene,
  move: NodeMove,
): Map<string | undefined, ViewNode[]> {
  const changes = new Map<string | undefined, ViewNode[]>();
  for (const node of move.roots) {
    const parentId = findDropParentId(scene, node, move);
    if (parentId !== node.parentId) appendToGroup(changes, parentId, node);
  }
  return changes;
}
