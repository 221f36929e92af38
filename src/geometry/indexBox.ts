import type { BBox } from 'rbush';

import type { Bounds } from './bounds';

/** The bounds in the form that a spatial index takes. */
export function toIndexBox({ x, y, width, height }: Bounds): BBox {
  return { minX: x, minY: y, maxX: x + width, maxY: y + height };
}

/** True when the boxes share a point, which is the test that a spatial index applies. */
export function areBoxesTouching(first: BBox, second: BBox): boolean {
  return (
    first.minX <= second.maxX &&
    second.minX <= first.maxX &&
    first.minY <= second.maxY &&
    second.minY <= first.maxY
  );
}
