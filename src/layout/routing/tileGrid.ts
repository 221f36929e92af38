import RBush, { type BBox } from 'rbush';

import type { Bounds } from '../../geometry/bounds';
import { NODE_FONT_SIZE } from '../../model/appearance/fontSizes';
import { estimateTextWidth } from '../labels/textMetrics';

/** Cuts lie on multiples of this, so that no strip is too narrow for a track. */
const CUT_STEP = 5;
/** The width of the strips around the whole diagram and at both sides of a wide empty space. */
const OUTER_STRIP_WIDTH = 60;
const MAX_UNDIVIDED_WIDTH = 200;
/** A segment closer than this to a node's border looks attached to it and cramps arrowheads. */
const MIN_CLEARANCE = 15;
const NEAR_BORDER_COST = 120;
/** Between one and two times BEND_COST of the path search. */
const NAME_CROSSING_COST = 250;
/** The strip at the top of a container that the first two lines of its name cover. */
const NAME_STRIP_HEIGHT = 32;

export interface Obstacle extends Bounds {
  children: readonly unknown[];
  name?: string;
  hasNameTab?: boolean;
  /** True for the end of one route that other routes may cross. */
  isPassable?: boolean;
}

/** A column or row of tiles, between two neighbouring cuts. */
export interface Strip {
  index: number;
  start: number;
  end: number;
  center: number;
}

/** A tile as a route crosses it along one axis. */
export interface TileLane {
  tile: Tile;
  isHorizontal: boolean;
  /** The row of a horizontal lane, or the column of a vertical one. */
  strip: Strip;
  /** The cost of running close to a border or through the name of a container. */
  proximityCost: number;
  /** How many routes go straight through. */
  routeCount: number;
  /** The lowest cost at which the search with `searchId` has reached this lane. */
  searchId: number;
  bestCost: number;
}

export class Tile {
  readonly horizontal: TileLane;
  readonly vertical: TileLane;
  /** How many routes bend here. */
  bendCount = 0;

  constructor(
    readonly column: Strip,
    readonly row: Strip,
    /** The nodes that cover this tile. */
    readonly obstacles: Obstacle[],
  ) {
    this.horizontal = createLane(this, true, row);
    this.vertical = createLane(this, false, column);
  }
}

function createLane(tile: Tile, isHorizontal: boolean, strip: Strip): TileLane {
  return {
    tile,
    isHorizontal,
    strip,
    proximityCost: 0,
    routeCount: 0,
    searchId: 0,
    bestCost: 0,
  };
}

/** The box of `bounds`, grown to the nearest cuts. */
export function getCutBox({ x, y, width, height }: Bounds): BBox {
  return {
    minX: Math.floor(x / CUT_STEP) * CUT_STEP,
    minY: Math.floor(y / CUT_STEP) * CUT_STEP,
    maxX: Math.ceil((x + Math.max(width, 1)) / CUT_STEP) * CUT_STEP,
    maxY: Math.ceil((y + Math.max(height, 1)) / CUT_STEP) * CUT_STEP,
  };
}

function createStrips(borders: readonly number[]): Strip[] {
  const sorted = [...new Set(borders)].sort((first, second) => first - second);
  const last = sorted.at(-1) ?? 0;
  const strips: Strip[] = [];
  let start = (sorted[0] ?? 0) - 2 * OUTER_STRIP_WIDTH;
  const cutAt = (end: number) => {
    strips.push({ index: strips.length, start, end, center: Math.floor((start + end) / 2) });
    start = end;
  };
  cutAt(start + OUTER_STRIP_WIDTH);
  for (const border of sorted) {
    if (border - start > MAX_UNDIVIDED_WIDTH) {
      cutAt(start + OUTER_STRIP_WIDTH);
      cutAt(border - OUTER_STRIP_WIDTH);
    }
    cutAt(border);
  }
  cutAt(last + OUTER_STRIP_WIDTH);
  cutAt(last + 2 * OUTER_STRIP_WIDTH);
  return strips;
}

/** The strips from the cut at `start` to the cut at `end`. */
export function sliceStrips(strips: readonly Strip[], start: number, end: number): Strip[] {
  return strips.filter((strip) => strip.start >= start && strip.end <= end);
}

/**
 * The plane, cut along every node border. A tile is therefore wholly inside or outside each node.
 * Tiles are created on first use, because their number grows with the square of the node count.
 */
export class TileGrid {
  readonly columns: Strip[];
  readonly rows: Strip[];
  private readonly tiles = new Map<number, Tile>();
  private readonly boxes = new RBush<BBox & { obstacle: Obstacle }>();
  private searchCount = 0;

  constructor(obstacles: readonly Obstacle[]) {
    const boxes = obstacles.map((obstacle) => ({ ...getCutBox(obstacle), obstacle }));
    this.columns = createStrips(boxes.flatMap(({ minX, maxX }) => [minX, maxX]));
    this.rows = createStrips(boxes.flatMap(({ minY, maxY }) => [minY, maxY]));
    this.boxes.load(boxes);
  }

  /** A lane's `bestCost` is valid only for its `searchId`, so no search has to clear the lanes. */
  allocateSearchId(): number {
    return ++this.searchCount;
  }

  /** Undefined outside the grid. */
  getTile(columnIndex: number, rowIndex: number): Tile | undefined {
    const column = this.columns[columnIndex];
    const row = this.rows[rowIndex];
    if (!column || !row) return undefined;
    const key = rowIndex * this.columns.length + columnIndex;
    let tile = this.tiles.get(key);
    if (!tile) this.tiles.set(key, (tile = this.createTile(column, row)));
    return tile;
  }

  private createTile(column: Strip, row: Strip): Tile {
    const x = column.center;
    const y = row.center;
    const tile = new Tile(column, row, []);
    const searchBounds = {
      minX: x - MIN_CLEARANCE,
      minY: y - MIN_CLEARANCE,
      maxX: x + MIN_CLEARANCE,
      maxY: y + MIN_CLEARANCE,
    };
    for (const { minX, minY, maxX, maxY, obstacle } of this.boxes.search(searchBounds)) {
      const isInside = x > minX && x < maxX && y > minY && y < maxY;
      const isInHeader = isInside && obstacle.children.length > 0 && y < minY + NAME_STRIP_HEIGHT;
      if (isInside) tile.obstacles.push(obstacle);
      if (isNear(x, minX) || isNear(x, maxX)) raiseCost(tile.vertical, NEAR_BORDER_COST);
      if (isNear(y, minY) || isNear(y, maxY) || isInHeader)
        raiseCost(tile.horizontal, NEAR_BORDER_COST);
      if (isInHeader && isInNameSpan(obstacle, x)) raiseCost(tile.vertical, NAME_CROSSING_COST);
    }
    return tile;
  }
}

function raiseCost(lane: TileLane, cost: number): void {
  lane.proximityCost = Math.max(lane.proximityCost, cost);
}

function isInNameSpan({ x, width, name = '', hasNameTab }: Obstacle, position: number): boolean {
  const nameWidth = estimateTextWidth(name, NODE_FONT_SIZE);
  const start = hasNameTab ? x : x + (width - nameWidth) / 2;
  return position > start && position < start + nameWidth;
}

function isNear(position: number, border: number): boolean {
  return Math.abs(position - border) < MIN_CLEARANCE;
}
