import type { Point } from './bounds';

export interface GridSettings {
  snapToGrid: boolean;
  gridSize: number;
}

/** The grid size, or 1 with snapping off. */
export function getGridStep({ snapToGrid, gridSize }: GridSettings): number {
  return snapToGrid ? gridSize : 1;
}

export function roundUp(value: number, step: number): number {
  // Adding 0 turns -0 into 0.
  return Math.ceil(value / step) * step + 0;
}

/** Rounds to the grid, or with snapping off to an integer, which is what the exchange format stores. */
export function snapValue(value: number, grid: GridSettings): number {
  const step = getGridStep(grid);
  // Adding 0 turns -0 into 0.
  return Math.round(value / step) * step + 0;
}

export function snapPoint(point: Point, grid: GridSettings): Point {
  return { x: snapValue(point.x, grid), y: snapValue(point.y, grid) };
}
