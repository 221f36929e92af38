import {
  expandBounds,
  getCenter,
  getUnionBounds,
  type Bounds,
  type Point,
} from '../../geometry/bounds';
import { locateOnPolyline } from '../../geometry/polyline';
import type { Style } from '../../model/appearance/style';
import type { Relationship } from '../../model/records';
import type { ElementType } from '../../notation/elementTypes';

/** Shapes hold everything that drawing and hit testing need, so neither reads the model. */
interface ShapeBase {
  id: string;
  bounds: Bounds;
  label: string;
  style?: Style;
  /** Compared entry by entry. A prefix is below its extensions, as a parent is below its children. */
  stackingOrder: readonly number[];
}

export interface NodeShape extends ShapeBase {
  kind: 'node';
  figure: ElementType | 'group' | 'note' | 'viewReference';
  /** The height above the topmost child. Absent for a node without children. */
  headerHeight?: number;
}

export type RelationshipNotation = Pick<Relationship, 'type' | 'accessType' | 'isDirected'>;

export interface ConnectionShape extends ShapeBase {
  kind: 'connection';
  route: readonly Point[];
  /** Absent for a plain line. */
  notation?: RelationshipNotation;
  /** The label's position, as a fraction of the route's length. */
  labelFraction: number;
  isForbidden: boolean;
  /** The nesting of its ends shows the relationship, so no line is drawn. */
  isShownByNesting: boolean;
}

export type Shape = NodeShape | ConnectionShape;

/** The largest size of a label that is drawn outside its shape. */
export const OUTER_LABEL_SIZE = { width: 150, height: 44 };
const MAX_ICON_SIZE = 40;
/** Covers stroke widths and markers. */
const EXTENT_MARGIN = 16;

export function isJunctionShape({ figure }: NodeShape): boolean {
  return figure === 'AndJunction' || figure === 'OrJunction';
}

/** Too small to hold its name, which is drawn below it. */
export function isIconShape({ bounds }: NodeShape): boolean {
  return bounds.width <= MAX_ICON_SIZE && bounds.height <= MAX_ICON_SIZE;
}

export function isDrawn(shape: Shape): boolean {
  return shape.kind === 'node' || !shape.isShownByNesting;
}

/** True for a node whose inside is mostly room for other nodes. */
export function isContainerShape(shape: Shape): boolean {
  return (
    shape.kind === 'node' &&
    (shape.headerHeight !== undefined || shape.figure === 'group' || shape.figure === 'Grouping')
  );
}

export function getLabelPoint(shape: ConnectionShape): Point {
  return locateOnPolyline(shape.route, shape.labelFraction).point;
}

/** Bounds that contain every pixel of the shape. */
export function getExtent(shape: Shape): Bounds {
  const extent = expandBounds(shape.bounds, EXTENT_MARGIN);
  if (!shape.label || (shape.kind === 'node' && !isIconShape(shape))) return extent;
  const { x, y } = shape.kind === 'node' ? getCenter(shape.bounds) : getLabelPoint(shape);
  const { width, height } = OUTER_LABEL_SIZE;
  const labelArea = { x: x - width / 2, y: y - height, width, height: 2 * height };
  return getUnionBounds([extent, expandBounds(labelArea, 2 * EXTENT_MARGIN)]) ?? extent;
}

/** Sorts from bottom to top. */
export function compareStacking(first: Shape, second: Shape): number {
  if (first.kind !== second.kind) return first.kind === 'node' ? -1 : 1;
  const sharedLength = Math.min(first.stackingOrder.length, second.stackingOrder.length);
  for (let index = 0; index < sharedLength; index += 1) {
    const difference = (first.stackingOrder[index] ?? 0) - (second.stackingOrder[index] ?? 0);
    if (difference !== 0) return difference;
  }
  return (
    first.stackingOrder.length - second.stackingOrder.length || (first.id < second.id ? -1 : 1)
  );
}
