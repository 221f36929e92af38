import { getUnionBounds } from '../../geometry/bounds';
import { ELEMENT_SIZE } from '../../model/defaults';
import { listSubtrees, type LayoutEdge, type LayoutNode } from '../layoutGraph';
import { runSubtask, type PausableTask } from '../../tasks/pausableTask';
import { assignCoordinates } from './coordinates';
import { groupEdgesByContainer } from './siblingGraph';
import { CONNECTED_GAP } from './spacing';

/** Bounds the work for a leaf of extreme size; its columns or rows grow instead. */
const MAX_LEAF_SPAN = 12;

/** The share of a layout's progress that comes before the routing. */
export const ARRANGEMENT_SHARE = 0.5;

export interface Arrangement {
  /** Gives each sibling its `cells`, counted from (0, 0), given their sizes and the edges among them. */
  arrangeSiblings(siblings: readonly LayoutNode[], edges: readonly LayoutEdge[]): PausableTask;
  /** Improves a nested arrangement as a whole, once all `cells` are absolute. */
  refineNested?(nodes: readonly LayoutNode[], edges: readonly LayoutEdge[]): PausableTask;
}

function getSpan(size: number, cellSize: number): number {
  const span = Math.round((size + CONNECTED_GAP) / (cellSize + CONNECTED_GAP));
  return Math.min(Math.max(span, 1), MAX_LEAF_SPAN);
}

function getMedianBandIndex(nodes: readonly LayoutNode[]): number | undefined {
  const bandIndexes = nodes.flatMap(({ bandIndex }) => bandIndex ?? []).sort((a, b) => a - b);
  return bandIndexes[Math.floor((bandIndexes.length - 1) / 2)];
}

/**
 * Arranges the sibling `roots` and everything in them on one table of cells, innermost containers
 * first, and sets their bounds relative to (0, 0).
 */
export function* arrangeNodes(
  roots: readonly LayoutNode[],
  allEdges: readonly LayoutEdge[],
  { arrangeSiblings, refineNested }: Arrangement,
  step: number,
): PausableTask {
  const nodes = listSubtrees(roots);
  const members = new Set(nodes);
  const edges = allEdges.filter(({ source, target }) => members.has(source) && members.has(target));
  const edgesByContainer = groupEdgesByContainer(edges);
  yield 0;
  let arrangedCount = 0;

  function arrangeLevel(siblings: readonly LayoutNode[]): PausableTask {
    const task = arrangeSiblings(siblings, edgesByContainer.get(siblings[0]?.parent) ?? []);
    const start = arrangedCount / nodes.length;
    arrangedCount += siblings.length;
    return runSubtask(task, start, arrangedCount / nodes.length);
  }

  for (const node of [...nodes].reverse()) {
    if (node.children.length > 0) yield* arrangeLevel(node.children);
    const childCells = getUnionBounds(node.children.map(({ cells }) => cells));
    node.cells.width = childCells?.width ?? getSpan(node.width, ELEMENT_SIZE.width);
    node.cells.height = childCells?.height ?? getSpan(node.height, ELEMENT_SIZE.height);
    node.bandIndex ??= getMedianBandIndex(node.children);
  }
  yield* arrangeLevel(roots);

  for (const parent of nodes) {
    for (const { cells } of parent.children) {
      cells.x += parent.cells.x;
      cells.y += parent.cells.y;
    }
  }
  const drawnEdges = [...edgesByContainer.values()].flat();
  if (refineNested && nodes.length > roots.length)
    yield* runSubtask(refineNested(nodes, drawnEdges), 1, 1);
  const loops = edges.filter(({ source, target }) => source === target);
  yield 1;
  assignCoordinates(nodes, [...drawnEdges, ...loops], step);
  yield 1;
}
