import {
  expandBounds,
  getCenter,
  getUnionBounds,
  type Bounds,
  type Point,
} from '../../geometry/bounds';
import type { LabelPlacement } from '../../layout/labels/labelCandidates';
import { ICON_NAME_SIZE, isIconSize } from '../../model/appearance/iconSize';
import type { LegendEntry } from '../../model/appearance/legendEntries';
import type { Style } from '../../model/appearance/style';
import type { DrawnType } from '../../model/appearance/styleDefaults';
import type { Image } from '../../model/records';
import { getLabelBox, isLabelDrawn } from './labelPosition';
import type { LineNotation } from './lineNotation';

/** Shapes hold everything that drawing and hit testing need, so neither reads the model. */
interface ShapeBase {
  id: string;
  bounds: Bounds;
  label: string;
  style?: Style;
  /** Compared entry by entry. A prefix is below its extensions, as a parent is below its children. */
  stackingOrder: readonly number[];
}

export interface ShapeImage {
  /** Absent when the imported file named an image that it did not contain. */
  record?: Image;
  /** A larger image is scaled down until its longer side has this length. */
  maxSize?: number;
}

export type ShapeLegendEntry = Omit<LegendEntry, 'imageId'> & { image?: ShapeImage };

export interface NodeShape extends ShapeBase {
  kind: 'node';
  nodeType: DrawnType;
  parentId?: string;
  /** Replaces the style's font size when a sibling's name needs a smaller one. */
  sharedFontSize?: number;
  image?: ShapeImage;
  /** The fill stands for a value, so it is drawn as its swatch is, also on a container. */
  hasHeatFill?: boolean;
  /** What a legend note lists instead of its label. */
  legendEntries?: readonly ShapeLegendEntry[];
  /** The height above the topmost child. Absent for a node without children. */
  headerHeight?: number;
}

export interface ConnectionShape extends ShapeBase {
  kind: 'connection';
  route: readonly Point[];
  /** True in a view with Manhattan routing, where joints have no effect. */
  isRouteFixed: boolean;
  line: LineNotation;
  /** A middle label's preferred position, as a fraction of the route's length. */
  labelFraction: number;
  /** Where the label avoids the view's other shapes. Absent for the preferred position. */
  labelPlacement?: LabelPlacement;
  isForbidden: boolean;
  isOnHeatMap?: boolean;
  /** The nesting of its ends shows the relationship, so no line is drawn. */
  isShownByNesting: boolean;
}

export type Shape = NodeShape | ConnectionShape;

/** The tab of a group, which grows with its name. */
export const TAB = { minWidth: 60, height: 22, padding: 8 };
/** Covers stroke widths and markers. */
export const EXTENT_MARGIN = 16;

export function isJunctionShape({ nodeType }: NodeShape): boolean {
  return nodeType === 'AndJunction' || nodeType === 'OrJunction';
}

/** True for a node that is too small for its name, which is drawn below it. */
export function isIconShape({ bounds, nodeType }: NodeShape): boolean {
  if (nodeType === 'note' || nodeType === 'group') return false;
  return isIconSize(bounds);
}

export function isDrawn(shape: Shape): boolean {
  return shape.kind === 'node' || !shape.isShownByNesting;
}

/** True for a group, a Grouping and any node with children. */
export function isContainerShape(shape: Shape): boolean {
  return (
    shape.kind === 'node' &&
    (shape.headerHeight !== undefined ||
      shape.nodeType === 'group' ||
      shape.nodeType === 'Grouping')
  );
}

/** The bounds of a label that is drawn outside the shape. */
export function getOuterLabelBox(shape: Shape): Bounds | undefined {
  if (!shape.label) return undefined;
  if (shape.kind === 'connection') return isLabelDrawn(shape) ? getLabelBox(shape).box : undefined;
  if (!isIconShape(shape)) return undefined;
  const { width, height } = ICON_NAME_SIZE;
  return {
    x: getCenter(shape.bounds).x - width / 2,
    y: shape.bounds.y + shape.bounds.height + 2,
    width,
    height,
  };
}

/** Bounds that contain every pixel of the shape. */
export function getExtent(shape: Shape): Bounds {
  const labelBox = getOuterLabelBox(shape);
  const bounds = labelBox && getUnionBounds([shape.bounds, labelBox]);
  return expandBounds(bounds ?? shape.bounds, EXTENT_MARGIN);
}

/** Sorts from bottom to top. */
export function compareStacking(first: Shape, second: Shape): number {
  if (first.kind !== second.kind) return first.kind === 'node' ? -1 : 1;
  const rootDifference = (first.stackingOrder[0] ?? 0) - (second.stackingOrder[0] ?? 0);
  if (rootDifference !== 0) return rootDifference;
  const sharedLength = Math.min(first.stackingOrder.length, second.stackingOrder.length);
  for (let index = 1; index < sharedLength; index += 1) {
    const difference = (first.stackingOrder[index] ?? 0) - (second.stackingOrder[index] ?? 0);
    if (difference !== 0) return difference;
  }
  return (
    first.stackingOrder.length - second.stackingOrder.length || (first.id < second.id ? -1 : 1)
  );
}
