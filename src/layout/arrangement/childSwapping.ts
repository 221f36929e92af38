import type { LayoutEdge, LayoutNode } from '../layoutGraph';
import type { PausableTask } from '../../tasks/pausableTask';
import { CellPlacement } from './cellPlacement';
import { CellTable } from './cellTable';
import { findComponents, type Vertex } from './siblingGraph';

const PASS_COUNT = 3;
/** The number of pairs grows with the square of this. */
const MAX_CHILD_COUNT = 30;
/** A negative tolerance rejects a swap that gains nothing. */
const TOLERANCE = -0.01;

function canSwap(first: Vertex, second: Vertex): boolean {
  return (
    first !== second &&
    first.node.bandIndex === second.node.bandIndex &&
    first.width === second.width &&
    first.height === second.height
  );
}

/**
 * A container's children are arranged before anything outside it. This swaps them afterwards where
 * that brings them closer to their neighbours outside. The `cells` of `nodes` must be absolute.
 */
export function* swapChildren(
  nodes: readonly LayoutNode[],
  edges: readonly LayoutEdge[],
): PausableTask {
  const components = findComponents(nodes, edges);
  const vertices = components.flatMap((component) => component.vertices);
  const table = new CellTable();
  const leavesByParent = new Map<LayoutNode, Vertex[]>();
  for (const vertex of vertices) {
    const { cells, children, parent } = vertex.node;
    vertex.x = cells.x;
    vertex.y = cells.y;
    if (children.length > 0) continue;
    table.addVertex(vertex);
    if (parent && parent.children.length <= MAX_CHILD_COUNT)
      leavesByParent.set(parent, [...(leavesByParent.get(parent) ?? []), vertex]);
  }
  const links = components.flatMap((component) => component.links);
  const placement = new CellPlacement({ vertices, links }, table, {
    x: 0,
    y: 0,
    width: Infinity,
    height: Infinity,
  });

  for (let pass = 0; pass < PASS_COUNT; pass++) {
    for (const leaves of leavesByParent.values()) {
      for (const vertex of leaves.filter((leaf) => leaf.links.length > 0)) {
        for (const swappedVertex of leaves.filter((leaf) => canSwap(vertex, leaf)))
          placement.tryMove(
            { vertex, x: swappedVertex.x, y: swappedVertex.y, swappedVertex },
            TOLERANCE,
          );
      }
      yield pass / PASS_COUNT;
    }
  }
  for (const { node, x, y } of vertices) node.cells = { ...node.cells, x, y };
}
