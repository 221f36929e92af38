import type { Point } from '../../geometry/bounds';
import { listAncestry, type LayoutEdge, type LayoutNode } from '../layoutGraph';
import {
  DIRECTION_PREFERENCES,
  NO_PREFERENCE,
  type DirectionPreference,
} from '../relationshipDirection';

/** One of the siblings that are being arranged. All coordinates count cells. */
export interface Vertex {
  node: LayoutNode;
  x: number;
  y: number;
  width: number;
  height: number;
  /** The range of `y` that keeps the vertex in its band. */
  minY: number;
  maxY: number;
  /** The columns and rows that the longest chains of directed links from this vertex need. */
  chainLength: Point;
  links: Link[];
  neighbors: Vertex[];
}

/** An edge between two siblings or their descendants. */
export interface Link extends DirectionPreference {
  source: Vertex;
  target: Vertex;
  /** The cell at which the edge ends, relative to the top-left cell of the vertex. */
  sourceOffset: Point;
  targetOffset: Point;
  isFlow: boolean;
}

export interface Component {
  vertices: Vertex[];
  links: Link[];
}

/** Groups the edges by the innermost node that contains both ends; undefined is the top level. */
export function groupEdgesByContainer(
  edges: readonly LayoutEdge[],
): Map<LayoutNode | undefined, LayoutEdge[]> {
  const groups = new Map<LayoutNode | undefined, LayoutEdge[]>();
  for (const edge of edges) {
    const targetAncestry = listAncestry(edge.target);
    const container = listAncestry(edge.source).find((node) => targetAncestry.includes(node));
    if (container === edge.source || container === edge.target) continue;
    const group = groups.get(container) ?? [];
    group.push(edge);
    groups.set(container, group);
  }
  return groups;
}

/** The sibling that is or contains `end`, and the central cell of `end` within it. */
function findLinkEnd(end: LayoutNode, verticesByNode: Map<LayoutNode, Vertex>) {
  const offset = {
    x: Math.floor((end.cells.width - 1) / 2),
    y: Math.floor((end.cells.height - 1) / 2),
  };
  for (const node of listAncestry(end)) {
    const vertex = verticesByNode.get(node);
    if (vertex) return { vertex, offset };
    offset.x += node.cells.x;
    offset.y += node.cells.y;
  }
  return undefined;
}

function addLink(edge: LayoutEdge, verticesByNode: Map<LayoutNode, Vertex>): void {
  const source = findLinkEnd(edge.source, verticesByNode);
  const target = findLinkEnd(edge.target, verticesByNode);
  if (!source || !target) return;

  const sourceBand = source.vertex.node.bandIndex;
  const targetBand = target.vertex.node.bandIndex;
  const isBetweenBands =
    sourceBand !== undefined && targetBand !== undefined && sourceBand !== targetBand;
  const link: Link = {
    source: source.vertex,
    target: target.vertex,
    sourceOffset: source.offset,
    targetOffset: target.offset,
    ...(isBetweenBands && edge.type !== 'triggering'
      ? NO_PREFERENCE
      : DIRECTION_PREFERENCES[edge.type]),
    isFlow: edge.type === 'flow',
  };
  link.source.links.push(link);
  link.source.neighbors.push(link.target);
  link.target.links.push(link);
  link.target.neighbors.push(link.source);
}

/** Splits the siblings into connected components. Their descendants must already be arranged. */
export function findComponents(
  siblings: readonly LayoutNode[],
  edges: readonly LayoutEdge[],
): Component[] {
  const vertices = siblings.map((node): Vertex => {
    const { width, height } = node.cells;
    return {
      node,
      x: 0,
      y: 0,
      width,
      height,
      minY: 0,
      maxY: 0,
      chainLength: { x: width, y: height },
      links: [],
      neighbors: [],
    };
  });
  const verticesByNode = new Map(vertices.map((vertex) => [vertex.node, vertex]));
  for (const edge of edges) addLink(edge, verticesByNode);

  const unassigned = new Set(vertices);
  const components: Component[] = [];
  for (const start of unassigned) {
    const members = new Set([start]);
    for (const member of members) {
      unassigned.delete(member);
      for (const neighbor of member.neighbors) members.add(neighbor);
    }
    const links = [...members].flatMap((member) =>
      member.links.filter((link) => link.source === member),
    );
    components.push({ vertices: [...members], links });
  }
  return components;
}
