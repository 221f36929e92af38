import RBush, { type BBox } from 'rbush';

import { containsBounds, expandBounds, type Bounds, type Point } from '../geometry/bounds';
import { toIndexBox } from '../geometry/indexBox';
import { snapPoint, type GridSettings } from '../geometry/snapping';
import { listRingOffsets } from './ringSearch';

/** The smallest gap to a neighbour. A connector's arrowhead fits into it. */
const MIN_NODE_GAP = 39;
/** The gap between bounds that are one pitch apart. */
export const PITCH_GAP = 60;
const FINE_STEPS_PER_PITCH = 4;

interface SearchOptions {
  /** Tries only whole pitches from the preferred position, which forms rows and columns. */
  isAligned?: boolean;
  isAllowed?(bounds: Bounds): boolean;
}

function getSearchStep({ width, height }: Bounds, stepsPerPitch: number): Point {
  return { x: (width + PITCH_GAP) / stepsPerPitch, y: (height + PITCH_GAP) / stepsPerPitch };
}

/** The parts of a view that nodes do not occupy. */
export class FreeSpace {
  private readonly occupied = new RBush<BBox>();

  constructor(
    occupiedBounds: readonly Bounds[],
    private readonly grid: GridSettings,
  ) {
    this.occupied.load(occupiedBounds.map(toIndexBox));
  }

  markOccupied(bounds: Bounds): void {
    this.occupied.insert(toIndexBox(bounds));
  }

  /** The snapped top-left corner nearest to that of `preferred` at which it touches no node. */
  findPosition(preferred: Bounds, { isAligned = false, isAllowed }: SearchOptions = {}): Point {
    const step = getSearchStep(preferred, isAligned ? 1 : FINE_STEPS_PER_PITCH);
    for (let radius = 0; ; radius++) {
      const position = this.searchRing(preferred, step, radius, isAllowed);
      if (position) return position;
    }
  }

  /** Like findPosition, but undefined when `area` has no room. */
  findPositionWithin(
    preferred: Bounds,
    area: Bounds,
    isAllowed: SearchOptions['isAllowed'] = () => true,
  ): Point | undefined {
    const step = getSearchStep(preferred, FINE_STEPS_PER_PITCH);
    const maxRadius = Math.max(area.width / step.x, area.height / step.y);
    const isInArea = (bounds: Bounds) => containsBounds(area, bounds) && isAllowed(bounds);
    for (let radius = 0; radius <= maxRadius; radius++) {
      const position = this.searchRing(preferred, step, radius, isInArea);
      if (position) return position;
    }
    return undefined;
  }

  private searchRing(
    preferred: Bounds,
    step: Point,
    radius: number,
    isAllowed: SearchOptions['isAllowed'] = () => true,
  ): Point | undefined {
    for (const offset of listRingOffsets(radius)) {
      const { x, y } = snapPoint(
        { x: preferred.x + offset.x * step.x, y: preferred.y + offset.y * step.y },
        this.grid,
      );
      const bounds = { x, y, width: preferred.width, height: preferred.height };
      if (
        isAllowed(bounds) &&
        !this.occupied.collides(toIndexBox(expandBounds(bounds, MIN_NODE_GAP)))
      )
        return { x, y };
    }
    return undefined;
  }
}
