import RBush, { type BBox } from 'rbush';

import { containsBounds, expandBounds, type Bounds, type Point } from '../geometry/bounds';
import { snapPoint, type GridSettings } from '../geometry/snapping';
import { listRingOffsets } from './ringSearch';

/** The smallest gap to a neighbour. A connector's arrowhead fits into it. */
const CLEARANCE = 39;
const MIN_SEARCH_STEP = 20;
const SEARCH_STEPS_PER_SIDE = 4;

function toBox({ x, y, width, height }: Bounds): BBox {
  return { minX: x, minY: y, maxX: x + width, maxY: y + height };
}

/** The parts of a view that nodes do not occupy. */
export class FreeSpace {
  private readonly occupied = new RBush<BBox>();

  constructor(
    occupiedBounds: readonly Bounds[],
    private readonly grid: GridSettings,
  ) {
    this.occupied.load(occupiedBounds.map(toBox));
  }

  occupy(bounds: Bounds): void {
    this.occupied.insert(toBox(bounds));
  }

  /** The snapped top-left corner nearest to that of `preferred` at which it touches no node. */
  findPosition(preferred: Bounds, isAllowed: (bounds: Bounds) => boolean = () => true): Point {
    for (let radius = 0; ; radius++) {
      const position = this.searchRing(preferred, radius, isAllowed);
      if (position) return position;
    }
  }

  /** Like findPosition, but undefined when `area` has no room. */
  findPositionWithin(preferred: Bounds, area: Bounds): Point | undefined {
    const maxRadius = Math.max(area.width, area.height) / MIN_SEARCH_STEP;
    for (let radius = 0; radius <= maxRadius; radius++) {
      const position = this.searchRing(preferred, radius, (bounds) => containsBounds(area, bounds));
      if (position) return position;
    }
    return undefined;
  }

  private searchRing(
    preferred: Bounds,
    radius: number,
    isAllowed: (bounds: Bounds) => boolean,
  ): Point | undefined {
    const stepX = Math.max(MIN_SEARCH_STEP, (preferred.width + CLEARANCE) / SEARCH_STEPS_PER_SIDE);
    const stepY = Math.max(MIN_SEARCH_STEP, (preferred.height + CLEARANCE) / SEARCH_STEPS_PER_SIDE);
    for (const offset of listRingOffsets(radius)) {
      const position = snapPoint(
        { x: preferred.x + offset.x * stepX, y: preferred.y + offset.y * stepY },
        this.grid,
      );
      const bounds = { ...preferred, ...position };
      if (isAllowed(bounds) && !this.occupied.collides(toBox(expandBounds(bounds, CLEARANCE))))
        return position;
    }
    return undefined;
  }
}
