import type { Point } from './bounds';

export interface GridSettings {
  snapToGrid: boolean;
  gridSize: number;
}

/** Rounds to the grid, or with snapping off to an integer, which is what the exchange format stores. */
export function snapValue(value: number, { snapToGrid, gridSize }: GridSettings): number {
  const step = snapToGrid ? gridSize : 1;
  // Adding 0 turns -0 into 0.
  return Math.round(value / step) * step + 0;
}

export function snapPoint(point: Point, grid: GridSettings): Point {
  return { x: snapValue(point.x, grid), y: snapValue(point.y, grid) };
}
