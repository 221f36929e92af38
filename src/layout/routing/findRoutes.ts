import { getCenter, type Bounds, type Point } from '../../geometry/bounds';
import { runSubtask, type LayoutTask } from '../layoutTask';
import { avoidFixedRoutes } from './fixedRoutes';
import { PathSearch, type RouteRequest, type Step } from './pathSearch';
import { splitIntoSegments, type Segment } from './segments';
import { TileGrid, type Obstacle } from './tileGrid';
import { assignTracks } from './tracks';

/** Up to this many routes get a thorough search, and a second one that knows all other routes. */
const MAX_THOROUGH_ROUTE_COUNT = 120;

/** When a search exceeds its steps, the next and greedier one takes over. */
const FAST_SEARCHES = [
  { estimateWeight: 5, maxStepCount: 800 },
  { estimateWeight: 40, maxStepCount: 500 },
  { estimateWeight: 1000, maxStepCount: Infinity },
];
const THOROUGH_SEARCHES = [{ estimateWeight: 1, maxStepCount: 4000 }, ...FAST_SEARCHES];
const SEARCH_SHARE = 0.9;

interface Route {
  request: RouteRequest;
  distance: number;
  path: Step[];
}

function getDistance({ source, target }: RouteRequest): number {
  const start = getCenter(source.node);
  const end = getCenter(target.node);
  return Math.abs(end.x - start.x) + Math.abs(end.y - start.y);
}

function* findPath(grid: TileGrid, request: RouteRequest, isThorough: boolean): LayoutTask<Step[]> {
  for (const { estimateWeight, maxStepCount } of isThorough ? THOROUGH_SEARCHES : FAST_SEARCHES) {
    const path = yield* new PathSearch(grid, request, estimateWeight).findPath(maxStepCount);
    if (path) return path;
  }
  return [];
}

/** Adds the path to the counts of its tiles, or with a `change` of -1 removes it. */
function updateTileCounts(path: readonly Step[], change: number): void {
  for (const { lane, previous } of path) {
    if (previous?.lane.isHorizontal === lane.isHorizontal) previous.lane.routeCount += change;
    else if (previous) previous.lane.tile.bendCount += change;
  }
}

function isSharingTiles(path: readonly Step[]): boolean {
  return path.some(
    ({ lane: { tile } }) =>
      tile.horizontal.routeCount + tile.vertical.routeCount + tile.bendCount > 1,
  );
}

/** The point at which `segment` meets the side of `node` that faces in the direction of `sign`. */
function getAttachment(node: Bounds, { isHorizontal, track }: Segment, sign: number): Point {
  return isHorizontal
    ? { x: Math.round(sign > 0 ? node.x + node.width : node.x), y: track }
    : { x: track, y: Math.round(sign > 0 ? node.y + node.height : node.y) };
}

function listPoints({ source, target }: RouteRequest, segments: readonly Segment[]): Point[] {
  return segments.flatMap((segment) => {
    const { previous, next, isHorizontal, track, sign } = segment;
    const end = !next
      ? getAttachment(target.node, segment, -sign)
      : isHorizontal
        ? { x: next.track, y: track }
        : { x: track, y: next.track };
    return previous ? [end] : [getAttachment(source.node, segment, sign), end];
  });
}

/** For each request, the points of an orthogonal route that does not run on top of `fixedRoutes`. */
export function* findRoutes(
  obstacles: readonly Obstacle[],
  requests: readonly RouteRequest[],
  fixedRoutes: readonly (readonly Point[])[],
): LayoutTask<Point[][]> {
  const grid = new TileGrid(obstacles);
  yield 0;
  const routes = requests.map((request): Route => ({
    request,
    distance: getDistance(request),
    path: [],
  }));
  // Short routes have the fewest alternatives, so they go first.
  const shortestFirst = [...routes].sort((first, second) => first.distance - second.distance);
  const isThorough = routes.length <= MAX_THOROUGH_ROUTE_COUNT;
  const searchOrder = isThorough ? [...shortestFirst, ...shortestFirst] : shortestFirst;
  for (const [index, route] of searchOrder.entries()) {
    const progress = (SEARCH_SHARE * index) / searchOrder.length;
    yield progress;
    if (route.path.length > 0 && !isSharingTiles(route.path)) continue;
    updateTileCounts(route.path, -1);
    route.path = yield* runSubtask(findPath(grid, route.request, isThorough), progress, progress);
    updateTileCounts(route.path, 1);
  }

  const segmentLists: Segment[][] = [];
  for (const [index, { path }] of routes.entries()) {
    segmentLists.push(splitIntoSegments(path, index));
    yield SEARCH_SHARE;
  }
  const segments = segmentLists.flat();
  yield* runSubtask(assignTracks(segments), SEARCH_SHARE, 1);
  if (fixedRoutes.length > 0) avoidFixedRoutes(segments, fixedRoutes, grid);
  return requests.map((request, index) => listPoints(request, segmentLists[index] ?? []));
}
