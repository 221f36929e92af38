import RBush, { type BBox } from 'rbush';

import { expandBounds, type Bounds } from '../geometry/bounds';
import { toIndexBox } from '../geometry/indexBox';
import {
  getSegmentBounds,
  getSegments,
  intersectsSegment,
  type Segment,
} from '../geometry/polyline';
import type { Model } from '../model/records';
import { readLayoutGraph } from './layoutGraph';
import { getCurrentRoutes } from './routing/currentRoutes';

/** A line closer than this to a node looks attached to it. */
const MIN_CONNECTOR_DISTANCE = 10;

/** Returns a test for whether a node with the given bounds would lie on a connector of the view. */
export function createConnectorTest(model: Model, viewId: string): (bounds: Bounds) => boolean {
  const graph = readLayoutGraph(model, viewId);
  const drawn = graph.connections.filter((connection) => !graph.hiddenConnections.has(connection));
  const index = new RBush<BBox & { segment: Segment }>().load(
    [...getCurrentRoutes(graph, drawn).values()]
      .flatMap(getSegments)
      .map((segment) => ({ ...toIndexBox(getSegmentBounds(segment)), segment })),
  );
  return (bounds) => {
    const area = expandBounds(bounds, MIN_CONNECTOR_DISTANCE);
    return index.search(toIndexBox(area)).some(({ segment }) => intersectsSegment(area, segment));
  };
}
