import { listAncestry, type LayoutEdge, type LayoutGraph, type LayoutNode } from './layoutGraph';

/** A node has one parent, so the earlier type wins. */
const NESTING_TYPES = ['composition', 'aggregation'] as const;

/** The edges from a whole to its part that nesting can stand for. */
export function listPartEdges({ edges }: LayoutGraph): LayoutEdge[] {
  const candidates = edges.filter(
    ({ connection, source, target }) =>
      source.id === connection.sourceId &&
      target.id === connection.targetId &&
      source !== target &&
      !source.isJunction &&
      !target.isJunction,
  );
  return NESTING_TYPES.flatMap((type) => candidates.filter((edge) => edge.type === type));
}

/** False when `part` contains `whole`, or would have to leave its current container. */
function canNest(part: LayoutNode, whole: LayoutNode): boolean {
  const ancestry = listAncestry(whole);
  return !ancestry.includes(part) && (!part.parent || ancestry.includes(part.parent));
}

/** Makes each part a child of its first whole. With `selection`, both must be in it. */
export function nestParts(graph: LayoutGraph, selection?: ReadonlySet<LayoutNode>): void {
  const edges = listPartEdges(graph).filter(
    ({ source, target }) => !selection || (selection.has(source) && selection.has(target)),
  );
  const nestedParts = new Set(
    edges.filter(({ source, target }) => target.parent === source).map(({ target }) => target),
  );
  for (const { connection, source: whole, target: part } of edges) {
    if (!nestedParts.has(part) && canNest(part, whole)) {
      part.parent = whole;
      nestedParts.add(part);
    }
    if (part.parent === whole) graph.hiddenConnections.add(connection);
  }
  // In stacking order, as readLayoutGraph lists them, so that a second run gives the same result.
  for (const node of graph.nodesById.values()) node.children = [];
  for (const node of graph.nodesById.values()) node.parent?.children.push(node);
}
