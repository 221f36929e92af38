import {
  containsBounds,
  expandBounds,
  getUnionBounds,
  type Bounds,
  type Point,
} from '../geometry/bounds';
import type { GridSettings } from '../geometry/snapping';
import { CONTAINER_PADDING, getHeaderHeight } from './arrangement/spacing';
import { FreeSpace } from './freeSpace';
import { listSubtrees, type LayoutGraph, type LayoutNode } from './layoutGraph';

/** Moves `roots` and their descendants so that the top-left corner of all is at `position`. */
export function moveSubtrees(roots: readonly LayoutNode[], position: Point): void {
  const { x, y } = getUnionBounds(roots) ?? position;
  for (const node of listSubtrees(roots)) {
    node.x += position.x - x;
    node.y += position.y - y;
  }
}

/** The part of `container` below its name and inside its padding. */
function getContentBounds(container: LayoutNode): Bounds {
  const inner = expandBounds(container, -CONTAINER_PADDING);
  const top = container.y + getHeaderHeight(container);
  return { ...inner, y: top, height: inner.y + inner.height - top };
}

/** The free position nearest to `preferred`: inside `parent`, or else where it can grow to the right and down. */
function findPosition(space: FreeSpace, preferred: Bounds, parent: LayoutNode | undefined): Point {
  if (!parent) return space.findPosition(preferred);
  const content = getContentBounds(parent);
  return (
    space.findPositionWithin(preferred, content) ??
    space.findPosition(preferred, { isAllowed: ({ x, y }) => x >= content.x && y >= content.y })
  );
}

/**
 * Moves the arranged siblings `roots`, as one block, to the free position nearest to `origin`. A
 * parent that has to grow for them is then fitted among its own siblings in the same way.
 */
export function fitSelection(
  graph: LayoutGraph,
  roots: readonly LayoutNode[],
  origin: Point,
  grid: GridSettings,
): void {
  moveSubtrees(roots, origin);
  let block = roots;
  for (let bounds = getUnionBounds(block); bounds; bounds = getUnionBounds(block)) {
    const parent = block[0]?.parent;
    const members = new Set(block);
    const siblings = [...graph.nodesById.values()].filter(
      (node) => node.parent === parent && !members.has(node),
    );
    const position = findPosition(new FreeSpace(listSubtrees(siblings), grid), bounds, parent);
    moveSubtrees(block, position);
    if (!parent || containsBounds(getContentBounds(parent), { ...bounds, ...position })) return;

    parent.width = Math.max(parent.width, position.x + bounds.width + CONTAINER_PADDING - parent.x);
    parent.height = Math.max(
      parent.height,
      position.y + bounds.height + CONTAINER_PADDING - parent.y,
    );
    block = [parent];
  }
}
