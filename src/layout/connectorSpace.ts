import RBush, { type BBox } from 'rbush';

import { expandBounds, getUnionBounds, type Bounds } from '../geometry/bounds';
import { toIndexBox } from '../geometry/indexBox';
import { getSegments, type Segment } from '../geometry/polyline';
import type { Model } from '../model/records';
import { readLayoutGraph } from './layoutGraph';
import { getCurrentRoutes } from './routing/currentRoutes';

/** A line closer than this to a node looks attached to it. */
const CLEARANCE = 10;

/** True when the line through `segment` has corners of `bounds` on both of its sides. */
function separatesCorners([start, end]: Segment, { x, y, width, height }: Bounds): boolean {
  const getSide = (cornerX: number, cornerY: number) =>
    (end.x - start.x) * (cornerY - start.y) - (end.y - start.y) * (cornerX - start.x);
  const right = x + width;
  const bottom = y + height;
  const sides = [getSide(x, y), getSide(right, y), getSide(x, bottom), getSide(right, bottom)];
  return Math.min(...sides) < 0 && Math.max(...sides) > 0;
}

/** Returns a test for whether a node with the given bounds would lie on a connector of the view. */
export function createConnectorTest(model: Model, viewId: string): (bounds: Bounds) => boolean {
  const graph = readLayoutGraph(model, viewId);
  const drawn = graph.connections.filter((connection) => !graph.hiddenConnections.has(connection));
  const index = new RBush<BBox & { segment: Segment }>().load(
    [...getCurrentRoutes(graph, drawn).values()].flatMap(getSegments).flatMap((segment) => {
      const bounds = getUnionBounds(segment);
      return bounds ? [{ ...toIndexBox(bounds), segment }] : [];
    }),
  );
  return (bounds) => {
    const area = expandBounds(bounds, CLEARANCE);
    return index.search(toIndexBox(area)).some(({ segment }) => separatesCorners(segment, area));
  };
}
