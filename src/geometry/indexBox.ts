import type { BBox } from 'rbush';

import type { Bounds } from './bounds';

/** The bounds in the form that a spatial index takes. */
export function toIndexBox({ x, y, width, height }: Bounds): BBox {
  return { minX: x, minY: y, maxX: x + width, maxY: y + height };
}
