import {
  expandBounds,
  getUnionBounds,
  isOverlapping,
  pickBounds,
  type Bounds,
  type Point,
} from '../geometry/bounds';
import { getGridStep, roundUp, type GridSettings } from '../geometry/snapping';
import { CONTAINER_PADDING } from '../model/commands/containerBounds';
import { getHeaderHeight } from './arrangement/spacing';
import { FreeSpace } from './freeSpace';
import { listSubtrees, moveSubtrees, type LayoutGraph, type LayoutNode } from './layoutGraph';

/** A node that grows toward a sibling keeps this gap to it, or their previous gap if that is smaller. */
const RETAINED_GAP = 40;

const AXES = [
  { position: 'x', size: 'width' },
  { position: 'y', size: 'height' },
] as const;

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

function listSiblings(graph: LayoutGraph, block: readonly LayoutNode[]): LayoutNode[] {
  const members = new Set(block);
  const parent = block[0]?.parent;
  const candidates = parent?.children ?? [...graph.nodesById.values()];
  return candidates.filter((node) => node.parent === parent && !members.has(node));
}

/**
 * Makes room for bounds that grew from `before` to `after`. All `siblings` to the right shift by one
 * distance, and all below by another, so their rows and columns stay aligned. Returns those shifted.
 */
function shiftSiblings(
  siblings: readonly LayoutNode[],
  before: Bounds,
  after: Bounds,
  step: number,
): LayoutNode[] {
  const grown = { ...before };
  return AXES.flatMap(({ position, size }) => {
    const previousEnd = before[position] + before[size];
    const end = Math.max(previousEnd, after[position] + after[size]);
    grown[size] = end - before[position];
    const requiredArea = { ...grown, [size]: grown[size] + RETAINED_GAP };
    const following = siblings.filter((node) => node[position] >= previousEnd);
    const distance = following
      .filter((node) => isOverlapping(node, requiredArea))
      .map((node) => end + Math.min(node[position] - previousEnd, RETAINED_GAP) - node[position])
      .reduce((max, value) => Math.max(max, value), 0);
    if (distance === 0) return [];
    for (const node of listSubtrees(following)) node[position] += roundUp(distance, step);
    return following;
  });
}

/** Grows the ancestors of the siblings `movedNodes` to the right and down, each where it is. */
function growAncestors(graph: LayoutGraph, movedNodes: readonly LayoutNode[], step: number): void {
  const parent = movedNodes[0]?.parent;
  const content = getUnionBounds(movedNodes);
  if (!parent || !content) return;
  const before = pickBounds(parent);
  for (const { position, size } of AXES) {
    const requiredSize = content[position] + content[size] + CONTAINER_PADDING - parent[position];
    if (requiredSize > parent[size]) parent[size] = roundUp(requiredSize, step);
  }
  if (parent.width === before.width && parent.height === before.height) return;
  const shifted = shiftSiblings(listSiblings(graph, [parent]), before, parent, step);
  growAncestors(graph, [parent, ...shifted], step);
}

/**
 * Positions the arranged siblings `block`, which covered `previousBounds`. A block with a container
 * stays there, and its siblings make room. Any other block, and one that was interleaved with its
 * siblings, takes the nearest free position.
 */
export function fitSelection(
  graph: LayoutGraph,
  block: readonly LayoutNode[],
  previousBounds: Bounds,
  grid: GridSettings,
): void {
  const step = getGridStep(grid);
  const siblings = listSiblings(graph, block);
  const { width, height } = getUnionBounds(block) ?? previousBounds;
  const isInterleaved =
    block.length > 1 && siblings.some((sibling) => isOverlapping(sibling, previousBounds));
  if (isInterleaved || block.every(({ children }) => children.length === 0)) {
    const space = new FreeSpace(listSubtrees(siblings), grid);
    const preferred = { ...previousBounds, width, height };
    moveSubtrees(block, findPosition(space, preferred, block[0]?.parent));
    return growAncestors(graph, block, step);
  }
  const position = { x: roundUp(previousBounds.x, step), y: roundUp(previousBounds.y, step) };
  moveSubtrees(block, position);
  const shifted = shiftSiblings(siblings, previousBounds, { ...position, width, height }, step);
  growAncestors(graph, [...block, ...shifted], step);
}
