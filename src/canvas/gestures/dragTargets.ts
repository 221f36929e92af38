import type { Bounds, Point } from '../../geometry/bounds';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

const VALUES_PER_TARGET = 4;

/**
 * The rectangles in which a drag may edit instead of panning, for the UI thread, which has no scene: x, y,
 * width and height of each, in canvas coordinates. A typed array crosses threads as one copy.
 */
export type DragTargets = Float64Array;

export const NO_DRAG_TARGETS: DragTargets = new Float64Array(0);

const FAR_COORDINATE = 1e12;

/** A target that covers the whole canvas, so that no one-pointer drag pans. */
export const WHOLE_CANVAS_DRAG_TARGET: DragTargets = new Float64Array([
  -FAR_COORDINATE,
  -FAR_COORDINATE,
  2 * FAR_COORDINATE,
  2 * FAR_COORDINATE,
]);

export function buildDragTargets(
  nodes: readonly Bounds[],
  handlePoints: readonly Point[],
): DragTargets {
  const targets = nodes.concat(handlePoints.map(({ x, y }) => ({ x, y, width: 0, height: 0 })));
  const values = new Float64Array(targets.length * VALUES_PER_TARGET);
  targets.forEach(({ x, y, width, height }, targetIndex) => {
    const index = targetIndex * VALUES_PER_TARGET;
    values[index] = x;
    values[index + 1] = y;
    values[index + 2] = width;
    values[index + 3] = height;
  });
  return values;
}

/** As in hit testing, a target smaller than a touch target in both directions is enlarged. */
export function isOnDragTarget(targets: DragTargets, point: Point, zoom: number): boolean {
  'worklet';
  for (let index = 0; index < targets.length; index += VALUES_PER_TARGET) {
    const offsetX = point.x - (targets[index] ?? 0);
    const offsetY = point.y - (targets[index + 1] ?? 0);
    const width = targets[index + 2] ?? 0;
    const height = targets[index + 3] ?? 0;
    const margin = Math.max((MIN_TOUCH_SIZE / zoom - Math.max(width, height)) / 2, 0);
    const isInColumn = offsetX >= -margin && offsetX <= width + margin;
    if (isInColumn && offsetY >= -margin && offsetY <= height + margin) return true;
  }
  return false;
}
