import { getCenter, getUnionBounds } from '../geometry/bounds';
import type { LayoutGraph, LayoutNode } from './layoutGraph';

/** The unconnected notes among `roots` whose centre is above all the other `roots`. */
export function findTitles(graph: LayoutGraph, roots: readonly LayoutNode[]): LayoutNode[] {
  const connectedNodes = new Set(graph.edges.flatMap(({ source, target }) => [source, target]));
  const isUnconnectedNote = (node: LayoutNode) => node.isNote && !connectedNodes.has(node);
  const content = getUnionBounds(roots.filter((node) => !isUnconnectedNote(node)));
  if (!content) return [];
  return roots.filter((node) => isUnconnectedNote(node) && getCenter(node).y < content.y);
}
