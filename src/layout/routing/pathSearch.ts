import type { BBox } from 'rbush';

import { isOverlapping } from '../../geometry/bounds';
import type { PausableTask } from '../../tasks/pausableTask';
import { MinHeap } from './minHeap';
import {
  getCutBox,
  sliceStrips,
  type TileLane,
  type Obstacle,
  type Strip,
  type Tile,
  type TileGrid,
} from './tileGrid';

// Costs are in units of length: a route takes a detour of 150 to save one bend.
const BEND_COST = 150;
const CROSSING_COST = 600;
/** Routes that share a tile in which one of them bends often have to cross somewhere. */
const SHARED_BEND_COST = 60;
const SHARED_LANE_COST = 10;
const OVER_CAPACITY_LANE_COST = 200;
/** Finite, so that a node that others enclose still gets a route. */
const OBSTACLE_COST = 100_000_000;
const OFF_CENTER_COST_PER_UNIT = 0.3;
const MIN_TRACK_SPACING = 12;
const MIN_CORNER_DISTANCE = 8;
const CORNER_ATTACHMENT_COST = 4 * BEND_COST;
const STEPS_PER_YIELD = 400;

export type Side = 'left' | 'top' | 'right' | 'bottom';

export interface PathEnd {
  node: Obstacle;
  sides: readonly Side[];
}

export interface RouteRequest {
  source: PathEnd;
  target: PathEnd;
}

/** The arrival at a tile. `sign` is 1 when moving right or down, and -1 otherwise. */
export interface Step {
  lane: TileLane;
  sign: number;
  cost: number;
  priority: number;
  previous: Step | undefined;
}

/** The cost of attaching in `strip`, which grows toward the corners of `node`. */
function getAttachmentCost(node: Obstacle, isHorizontal: boolean, strip: Strip): number {
  const halfSide = (isHorizontal ? node.height : node.width) / 2;
  const center = (isHorizontal ? node.y : node.x) + halfSide;
  const offset = Math.abs(strip.center - center);
  const isAtCorner = offset > halfSide - MIN_CORNER_DISTANCE;
  return offset * OFF_CENTER_COST_PER_UNIT + (isAtCorner ? CORNER_ATTACHMENT_COST : 0);
}

function getLaneCost({ strip, routeCount, proximityCost, tile }: TileLane): number {
  const trackCount = routeCount + tile.bendCount;
  if (trackCount === 0) return proximityCost;
  const excessCount = trackCount + 2 - (strip.end - strip.start) / MIN_TRACK_SPACING;
  return (
    proximityCost +
    routeCount * SHARED_LANE_COST +
    (excessCount > 0 ? excessCount * OVER_CAPACITY_LANE_COST : 0)
  );
}

/** One A* search over the lanes of the grid. */
export class PathSearch {
  private readonly queue = new MinHeap<Step>();
  private readonly targetBox: BBox;
  private readonly searchId: number;

  constructor(
    private readonly grid: TileGrid,
    private readonly request: RouteRequest,
    /** Above 1, the search is faster and can miss the cheapest route. */
    private readonly estimateWeight: number,
  ) {
    this.targetBox = getCutBox(request.target.node);
    this.searchId = grid.allocateSearchId();
  }

  /**
   * The steps from the first tile outside the source to the first tile inside the target, or
   * undefined when the search needs more than `maxStepCount` steps.
   */
  *findPath(maxStepCount: number): PausableTask<Step[] | undefined> {
    this.enqueueSourceExits();
    let step = this.queue.pop();
    for (let stepCount = 0; step && !this.isInTarget(step.lane.tile); stepCount++) {
      if (stepCount > maxStepCount) return undefined;
      if ((stepCount + 1) % STEPS_PER_YIELD === 0) yield 0;
      if (step.cost <= step.lane.bestCost) this.expandStep(step);
      step = this.queue.pop();
    }
    const path: Step[] = [];
    for (; step; step = step.previous) path.push(step);
    return path.reverse();
  }

  /** True when the first step in every direction enters another node. Ends this search. */
  isSourceEnclosed(): boolean {
    this.enqueueSourceExits();
    // The cost of a first step can be negative, so it is compared with half of the obstacle's.
    return (this.queue.pop()?.cost ?? 0) > OBSTACLE_COST / 2;
  }

  private isInTarget({ obstacles }: Tile): boolean {
    return obstacles.length > 0 && obstacles.includes(this.request.target.node);
  }

  private enqueueSourceExits(): void {
    const { node, sides } = this.request.source;
    const box = getCutBox(node);
    const columns = sliceStrips(this.grid.columns, box.minX, box.maxX);
    const rows = sliceStrips(this.grid.rows, box.minY, box.maxY);
    for (const side of sides) {
      const isHorizontal = side === 'left' || side === 'right';
      const sign = side === 'right' || side === 'bottom' ? 1 : -1;
      const border = (isHorizontal ? columns : rows).at(sign > 0 ? -1 : 0);
      if (!border) continue;
      for (const strip of isHorizontal ? rows : columns) {
        const [column, row] = isHorizontal ? [border, strip] : [strip, border];
        const cost = getAttachmentCost(node, isHorizontal, strip) - (border.end - border.start) / 2;
        this.enqueueStep(column, row, isHorizontal, sign, cost, undefined);
      }
    }
  }

  private expandStep(step: Step): void {
    const { lane, sign, cost } = step;
    const { tile, isHorizontal } = lane;
    const { column, row } = tile;
    const crossLane = isHorizontal ? tile.vertical : tile.horizontal;
    const straightCost = crossLane.routeCount * CROSSING_COST + tile.bendCount * SHARED_BEND_COST;
    this.enqueueStep(column, row, isHorizontal, sign, cost + straightCost, step);

    const sharedCount = lane.routeCount + crossLane.routeCount + tile.bendCount / 2;
    const bendCost = BEND_COST + sharedCount * SHARED_BEND_COST + getLaneCost(crossLane);
    this.enqueueStep(column, row, !isHorizontal, 1, cost + bendCost, step);
    this.enqueueStep(column, row, !isHorizontal, -1, cost + bendCost, step);
  }

  /** Queues the step from the tile at `column` and `row` to its neighbour. */
  private enqueueStep(
    column: Strip,
    row: Strip,
    isHorizontal: boolean,
    sign: number,
    costSoFar: number,
    previous: Step | undefined,
  ): void {
    const tile = isHorizontal
      ? this.grid.getTile(column.index + sign, row.index)
      : this.grid.getTile(column.index, row.index + sign);
    if (!tile) return;
    const lane = isHorizontal ? tile.horizontal : tile.vertical;
    const isVisited = lane.searchId === this.searchId;
    if (isVisited && lane.bestCost <= costSoFar) return;

    const along = isHorizontal ? tile.column : tile.row;
    const start = (isHorizontal ? column : row).center;
    const isArrival = this.isInTarget(tile);
    const cost = isArrival
      ? costSoFar +
        sign * ((sign > 0 ? along.start : along.end) - start) +
        this.getArrivalCost(lane, sign)
      : costSoFar + sign * (along.center - start) + getLaneCost(lane) + this.getObstacleCost(tile);
    if (cost === Infinity || (isVisited && lane.bestCost <= cost)) return;
    lane.searchId = this.searchId;
    lane.bestCost = cost;
    const priority = isArrival ? cost : cost + this.estimateRemainingCost(lane, sign);
    this.queue.push({ lane, sign, cost, priority, previous });
  }

  private getObstacleCost({ obstacles }: Tile): number {
    if (obstacles.length === 0) return 0;
    const { source, target } = this.request;
    if (obstacles.includes(source.node)) return Infinity;
    // A route cannot avoid a node that one of its ends is in.
    for (const obstacle of obstacles) {
      if (obstacle.isPassable) continue;
      if (!isOverlapping(obstacle, source.node) && !isOverlapping(obstacle, target.node))
        return OBSTACLE_COST;
    }
    return 0;
  }

  private getArrivalCost({ isHorizontal, strip }: TileLane, sign: number): number {
    const { node, sides } = this.request.target;
    const side = isHorizontal ? (sign > 0 ? 'left' : 'right') : sign > 0 ? 'top' : 'bottom';
    return sides.includes(side) ? getAttachmentCost(node, isHorizontal, strip) : Infinity;
  }

  /** The distance to the target, and the bends that the current heading makes unavoidable. */
  private estimateRemainingCost({ tile, isHorizontal }: TileLane, sign: number): number {
    const { minX, minY, maxX, maxY } = this.targetBox;
    const x = tile.column.center;
    const y = tile.row.center;
    const deltaX = x < minX ? minX - x : x > maxX ? maxX - x : 0;
    const deltaY = y < minY ? minY - y : y > maxY ? maxY - y : 0;
    const isOppositeDirection = sign * (isHorizontal ? deltaX : deltaY) < 0;
    const isAligned = (isHorizontal ? deltaY : deltaX) === 0;
    const bendCount = isOppositeDirection ? 2 : isAligned ? 0 : 1;
    const distance = (deltaX < 0 ? -deltaX : deltaX) + (deltaY < 0 ? -deltaY : deltaY);
    return distance * this.estimateWeight + bendCount * BEND_COST;
  }
}
