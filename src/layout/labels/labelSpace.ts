import { getCenter, type Point } from '../../geometry/bounds';
import { getDistance, getSegments, interpolatePoint } from '../../geometry/polyline';
import { roundUp } from '../../geometry/snapping';
import type { LayoutGraph, LayoutNode } from '../layoutGraph';
import type { Routes } from '../routing/currentRoutes';
import { layOutLabels } from './labelLayout';
import type { ObstacleKind } from './labelObstacles';

const INSERTED_SPACE = 40;
/** A label that covers only a line or a border can still be read. */
const ILLEGIBLE_COLLISIONS: readonly ObstacleKind[] = ['label', 'marker', 'name', 'node'];

/** The routes among `routes` whose label has no legible position. */
export function findLabelCollisionRoutes(graph: LayoutGraph, routes: Routes): (readonly Point[])[] {
  const lines = graph.edges.flatMap(({ connection, label }) => {
    const { id, style } = connection;
    const route = routes.get(id);
    const isDrawn = route?.length && !graph.hiddenConnections.has(connection);
    return isDrawn ? [{ id, route, label, style, labelFraction: 0.5 }] : [];
  });
  const nodes = [...graph.nodesById.values()].map((node) => ({
    id: node.id,
    bounds: node,
    label: node.name,
    isContainer: node.children.length > 0,
    hasNameTab: node.hasNameTab,
  }));
  const layout = layOutLabels([...nodes, ...lines]);
  return lines
    .filter(({ id }) =>
      layout.getResult(id)?.collisions.some((kind) => ILLEGIBLE_COLLISIONS.includes(kind)),
    )
    .map(({ route }) => route);
}

/** Shifts what lies beyond `cuts`, by `distance` for each. A container that spans a cut grows. */
function insertSpace(
  nodes: readonly LayoutNode[],
  axis: keyof Point,
  cuts: readonly number[],
  distance: number,
): void {
  const size = axis === 'x' ? 'width' : 'height';
  const getShift = (position: number) => distance * cuts.filter((cut) => cut < position).length;
  for (const node of nodes) {
    // A leaf is centred in its cells, so its centre keeps it in line with the others.
    const isLeaf = node.children.length === 0;
    const shift = getShift(isLeaf ? getCenter(node)[axis] : node[axis]);
    if (!isLeaf) node[size] += getShift(node[axis] + node[size]) - shift;
    node[axis] += shift;
  }
}

/** Moves the nodes apart, so that the longest segment of each of `routes` becomes longer. */
export function lengthenRoutes(
  graph: LayoutGraph,
  routes: readonly (readonly Point[])[],
  step: number,
): void {
  const nodes = [...graph.nodesById.values()];
  const longestSegments = routes.flatMap((route) =>
    getSegments(route)
      .sort((first, second) => getDistance(...second) - getDistance(...first))
      .slice(0, 1),
  );
  for (const axis of ['x', 'y'] as const) {
    const cuts = longestSegments
      .filter(([start, end]) => start[axis] !== end[axis])
      .map(([start, end]) => interpolatePoint(start, end, 0.5)[axis]);
    insertSpace(nodes, axis, [...new Set(cuts)], roundUp(INSERTED_SPACE, step));
  }
}
