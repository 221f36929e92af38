import {
  containsBounds,
  getCenter,
  getUnionBounds,
  translatePoint,
  type Bounds,
  type Point,
} from '../../geometry/bounds';
import type { Command } from '../../model/command';
import type { ViewNode } from '../../model/records';
import { appendToGroup } from '../../model/references';
import { findContainersAt } from '../scene/hitTesting';
import { getLineage } from '../scene/nodeShape';
import type { Scene } from '../scene/scene';

const PARENT_PADDING = 20;
const PARENT_HEADER_HEIGHT = 40;

export interface Move {
  /** The moving nodes whose parent does not move. */
  roots: readonly ViewNode[];
  /** The roots and their descendants. */
  movingIds: ReadonlySet<string>;
  offset: Point;
}

export function translateBounds({ x, y, width, height }: Bounds, offset: Point): Bounds {
  return { ...translatePoint({ x, y }, offset), width, height };
}

/** One node can be dropped on any node that is no smaller. Several only nest where they fit. */
export function findDropParentId(scene: Scene, node: ViewNode, move: Move): string | undefined {
  const bounds = translateBounds(node, move.offset);
  const canTakeNode = (container: Bounds) =>
    move.roots.length === 1
      ? container.width * container.height >= bounds.width * bounds.height
      : containsBounds(container, bounds) && !containsBounds(bounds, container);
  return findContainersAt(scene, getCenter(bounds)).find(
    ({ id, bounds: container }) =>
      !move.movingIds.has(id) && (id === node.parentId || canTakeNode(container)),
  )?.id;
}

/** The roots that the drop gives another parent, by that parent's id. */
export function findParentChanges(scene: Scene, move: Move): Map<string | undefined, ViewNode[]> {
  const changes = new Map<string | undefined, ViewNode[]>();
  for (const node of move.roots) {
    const parentId = findDropParentId(scene, node, move);
    if (parentId !== node.parentId) appendToGroup(changes, parentId, node);
  }
  return changes;
}

/** Enlarges the parent, and then its ancestors, until each has room for the child and its own name. */
export function buildGrowthCommands(scene: Scene, parentId: string, child: Bounds): Command[] {
  const parent = scene.model.nodes.get(parentId);
  const commands: Command[] = [];
  let content = child;
  for (const ancestor of parent ? getLineage(scene.model, parent) : []) {
    const body = {
      ...ancestor,
      y: ancestor.y + PARENT_PADDING,
      height: ancestor.height - PARENT_PADDING,
    };
    if (containsBounds(body, content)) break;
    const padded = {
      x: content.x - PARENT_PADDING,
      y: content.y - PARENT_HEADER_HEIGHT,
      width: content.width + 2 * PARENT_PADDING,
      height: content.height + PARENT_HEADER_HEIGHT + PARENT_PADDING,
    };
    content = getUnionBounds([ancestor, padded]) ?? padded;
    commands.push({ type: 'resizeNode', id: ancestor.id, bounds: content });
  }
  return commands;
}
