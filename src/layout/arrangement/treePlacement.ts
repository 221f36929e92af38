import { groupByBand } from './bandRows';
import { listSuccessors } from './chains';
import type { Component, Vertex } from './siblingGraph';

/** A wider tree is easier to read when it is folded like any other graph. */
const MAX_TREE_WIDTH = 10;

function listChildren(vertex: Vertex): Vertex[] {
  return listSuccessors(vertex, 'y').map((successor) => successor.vertex);
}

/** The vertices, parents first, when the component is one hierarchy with a single root. */
function listHierarchy({ vertices, links }: Component): Vertex[] | undefined {
  if (links.length !== vertices.length - 1 || groupByBand(vertices).length > 1) return undefined;
  const children = new Set(vertices.flatMap(listChildren));
  if (children.size !== links.length) return undefined;
  const hierarchy = new Set(vertices.filter((vertex) => !children.has(vertex)));
  for (const parent of hierarchy) for (const child of listChildren(parent)) hierarchy.add(child);
  return [...hierarchy];
}

/** Places a pure hierarchy level by level, each parent over the middle of its children. */
export function tryPlacingAsTree(component: Component): boolean {
  const hierarchy = listHierarchy(component);
  if (!hierarchy) return false;

  const subtreeWidths = new Map<Vertex, number>();
  const getSubtreeWidth = (vertex: Vertex) => subtreeWidths.get(vertex) ?? 0;
  for (const vertex of [...hierarchy].reverse()) {
    const childrenWidth = listChildren(vertex).reduce(
      (sum, child) => sum + getSubtreeWidth(child),
      0,
    );
    if (childrenWidth > MAX_TREE_WIDTH) return false;
    subtreeWidths.set(vertex, Math.max(vertex.width, childrenWidth));
  }

  // Until the loop reaches a vertex, its `x` is the left edge of its subtree.
  for (const vertex of hierarchy) {
    let left = vertex.x;
    for (const child of listChildren(vertex)) {
      child.x = left;
      child.y = vertex.y + vertex.height;
      left += getSubtreeWidth(child);
    }
    vertex.x += Math.floor((getSubtreeWidth(vertex) - vertex.width) / 2);
  }
  return true;
}
