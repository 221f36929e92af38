export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Bounds = Point & Size;

export const EMPTY_BOUNDS: Bounds = { x: 0, y: 0, width: 0, height: 0 };

export function getCenter(bounds: Bounds): Point {
  return { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
}

export function isSamePoint(first: Point, second: Point): boolean {
  return first.x === second.x && first.y === second.y;
}

export function translatePoint(point: Point, offset: Point): Point {
  return { x: point.x + offset.x, y: point.y + offset.y };
}

export function translateBounds({ x, y, width, height }: Bounds, offset: Point): Bounds {
  return { x: x + offset.x, y: y + offset.y, width, height };
}

export function getArea({ width, height }: Size): number {
  return width * height;
}

/** Copies the four bounds fields out of a wider record. */
export function pickBounds({ x, y, width, height }: Bounds): Bounds {
  return { x, y, width, height };
}

export function expandBounds(bounds: Bounds, margin: number): Bounds {
  return {
    x: bounds.x - margin,
    y: bounds.y - margin,
    width: bounds.width + 2 * margin,
    height: bounds.height + 2 * margin,
  };
}

export function containsPoint(bounds: Bounds, point: Point): boolean {
  return (
    point.x >= bounds.x &&
    point.x <= bounds.x + bounds.width &&
    point.y >= bounds.y &&
    point.y <= bounds.y + bounds.height
  );
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    containsPoint(outer, inner) &&
    containsPoint(outer, { x: inner.x + inner.width, y: inner.y + inner.height })
  );
}

/** Bounds that only touch do not overlap. */
export function isOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function getOverlapArea(first: Bounds, second: Bounds): number {
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  const width = right - Math.max(first.x, second.x);
  const height = bottom - Math.max(first.y, second.y);
  return width > 0 && height > 0 ? width * height : 0;
}

/** The smallest bounds around all items, or undefined when `items` is empty. */
export function getUnionBounds(items: Iterable<Point & Partial<Size>>): Bounds | undefined {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y, width = 0, height = 0 } of items) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + width);
    bottom = Math.max(bottom, y + height);
  }
  return left === Infinity
    ? undefined
    : { x: left, y: top, width: right - left, height: bottom - top };
}
