import { getCenter, type Bounds, type Point } from '../../geometry/bounds';
import { runSubtask, type PausableTask } from '../../tasks/pausableTask';
import { findChannelPath } from './channelPath';
import { avoidFixedRoutes } from './fixedRoutes';
import { PathSearch, type RouteRequest, type Step } from './pathSearch';
import { splitIntoSegments, type RouteSegment } from './segments';
import { TileGrid, type Obstacle } from './tileGrid';
import { assignTracks } from './tracks';

/** Up to this many routes start with an exact search, and get a second pass that counts all other routes. */
const MAX_EXACT_SEARCH_ROUTE_COUNT = 120;
/**
 * Above MAX_EXACT_SEARCH_ROUTE_COUNT routes of a greater mean `distance` than this, a search cannot
 * avoid crossings and only adds bends. Such routes use findChannelPath.
 */
const MAX_MEAN_DISTANCE_FOR_SEARCH = 2000;
/** A route with a smaller `distance` is always searched, because it can be straight. */
const MIN_CHANNEL_ROUTE_DISTANCE = 400;

/** When a search exceeds its steps, the next and greedier one takes over. */
const FAST_SEARCHES = [
  { estimateWeight: 5, maxStepCount: 800 },
  { estimateWeight: 40, maxStepCount: 500 },
];
const EXACT_SEARCHES = [{ estimateWeight: 1, maxStepCount: 4000 }, ...FAST_SEARCHES];
/** The last search heads straight for the target, and its steps grow with the width of the grid. */
const GREEDY_ESTIMATE_WEIGHT = 1000;
const MIN_GREEDY_STEP_COUNT = 2000;
const GREEDY_STEPS_PER_STRIP = 6;
const SEARCH_SHARE = 0.9;

interface Route {
  request: RouteRequest;
  /** True when `request` has its ends swapped, so that `path` starts at the real target. */
  isReversed: boolean;
  distance: number;
  path: Step[];
}

function getDistance({ source, target }: RouteRequest): number {
  const start = getCenter(source.node);
  const end = getCenter(target.node);
  return Math.abs(end.x - start.x) + Math.abs(end.y - start.y);
}

function* findPath(
  grid: TileGrid,
  request: RouteRequest,
  isExactSearch: boolean,
): PausableTask<Step[]> {
  const stripCount = grid.columns.length + grid.rows.length;
  const greedySearch = {
    estimateWeight: GREEDY_ESTIMATE_WEIGHT,
    maxStepCount: MIN_GREEDY_STEP_COUNT + GREEDY_STEPS_PER_STRIP * stripCount,
  };
  const searches = [...(isExactSearch ? EXACT_SEARCHES : FAST_SEARCHES), greedySearch];
  for (const { estimateWeight, maxStepCount } of searches) {
    const path = yield* new PathSearch(grid, request, estimateWeight).findPath(maxStepCount);
    if (path) return path;
  }
  return [];
}

/**
 * A search for a target that other nodes enclose visits every free tile before it crosses one of
 * them. From the enclosed end it is short. With both ends enclosed, the path can stay empty.
 */
function* updatePath(grid: TileGrid, route: Route, isExactSearch: boolean): PausableTask {
  if (!route.isReversed) {
    const reversed = { source: route.request.target, target: route.request.source };
    // An exact search would use all of its `maxStepCount` before it fails on an enclosed target.
    const isEnclosed = isExactSearch && new PathSearch(grid, reversed, 1).isSourceEnclosed();
    route.path = isEnclosed ? [] : yield* findPath(grid, route.request, isExactSearch);
    if (route.path.length > 0) return;
    route.request = reversed;
    route.isReversed = true;
  }
  route.path = yield* findPath(grid, route.request, isExactSearch);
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
function getAttachment(node: Bounds, { isHorizontal, track }: RouteSegment, sign: number): Point {
  return isHorizontal
    ? { x: Math.round(sign > 0 ? node.x + node.width : node.x), y: track }
    : { x: track, y: Math.round(sign > 0 ? node.y + node.height : node.y) };
}

function listPoints({ source, target }: RouteRequest, segments: readonly RouteSegment[]): Point[] {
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

/** For each request, the points of an orthogonal route that does not run on top of `fixedRoutes`, or none when every search exceeds its `maxStepCount`. */
export function* findRoutes(
  obstacles: readonly Obstacle[],
  requests: readonly RouteRequest[],
  fixedRoutes: readonly (readonly Point[])[],
): PausableTask<Point[][]> {
  const grid = new TileGrid(obstacles);
  yield 0;
  const routes = requests.map((request): Route => ({
    request,
    isReversed: false,
    distance: getDistance(request),
    path: [],
  }));
  // Short routes have the fewest alternatives, so they go first.
  const shortestFirst = [...routes].sort((first, second) => first.distance - second.distance);
  const isExactSearch = routes.length <= MAX_EXACT_SEARCH_ROUTE_COUNT;
  const meanDistance = routes.reduce((sum, { distance }) => sum + distance, 0) / routes.length;
  const followsChannels = !isExactSearch && meanDistance > MAX_MEAN_DISTANCE_FOR_SEARCH;
  const searchOrder = isExactSearch ? [...shortestFirst, ...shortestFirst] : shortestFirst;
  for (const [index, route] of searchOrder.entries()) {
    const progress = (SEARCH_SHARE * index) / searchOrder.length;
    yield progress;
    if (route.path.length > 0 && !isSharingTiles(route.path)) continue;
    updateTileCounts(route.path, -1);
    const isLong = followsChannels && route.distance > MIN_CHANNEL_ROUTE_DISTANCE;
    const channelPath = isLong ? findChannelPath(grid, route.request) : undefined;
    if (channelPath) route.path = channelPath;
    else yield* runSubtask(updatePath(grid, route, isExactSearch), progress, progress);
    updateTileCounts(route.path, 1);
  }

  const segmentLists: RouteSegment[][] = [];
  for (const [index, { path }] of routes.entries()) {
    segmentLists.push(splitIntoSegments(path, index));
    yield SEARCH_SHARE;
  }
  const segments = segmentLists.flat();
  yield* runSubtask(assignTracks(segments), SEARCH_SHARE, 1);
  if (fixedRoutes.length > 0) avoidFixedRoutes(segments, fixedRoutes, grid);
  return routes.map(({ request, isReversed }, index) => {
    const points = listPoints(request, segmentLists[index] ?? []);
    return isReversed ? points.reverse() : points;
  });
}
