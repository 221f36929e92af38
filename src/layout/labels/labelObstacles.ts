import type { BBox } from 'rbush';

import {
  expandBounds,
  getOverlapArea,
  getUnionBounds,
  type Bounds,
  type Point,
} from '../../geometry/bounds';
import { toIndexBox } from '../../geometry/indexBox';
import {
  getDistance,
  getSegmentBounds,
  getSegments,
  interpolatePoint,
  intersectsSegment,
  type Segment,
} from '../../geometry/polyline';
import { NODE_FONT_SIZE } from '../../model/appearance/fontSizes';
import { ICON_NAME_FONT_SIZE, ICON_NAME_SIZE, isIconSize } from '../../model/appearance/iconSize';
import { estimateTextWidth, getWrappedSize, measureText } from './textMetrics';

export const MARKER_LENGTH = 14;
const MARKER_HALF_WIDTH = 4.5;
/** Two labels closer than this read as one text. */
const LABEL_SPACING = { x: 9, y: 3 };
const CONTAINER_NAME_HEIGHT = 22;
const CONTAINER_NAME_MARGIN = 8;

/** In the unit of a candidate's cost. `perArea` is for each square unit that the label covers. */
const COLLISION_COSTS = {
  label: { fixed: 1500, perArea: 4 },
  marker: { fixed: 600, perArea: 2 },
  name: { fixed: 400, perArea: 1 },
  node: { fixed: 300, perArea: 1 },
  line: { fixed: 90, perArea: 0 },
  border: { fixed: 25, perArea: 0 },
};

export type ObstacleKind = keyof typeof COLLISION_COSTS;

/** Something that a label should not cover. */
export interface LabelObstacle extends BBox {
  kind: ObstacleKind;
  /** The node or connection that it belongs to. */
  ownerId: string;
  bounds: Bounds;
  /** For a line or a border, which fills only the diagonal of `bounds`. */
  segment?: Segment;
}

export interface ObstacleNode {
  id: string;
  bounds: Bounds;
  label: string;
  /** A label can lie inside a container, away from its name. */
  isContainer: boolean;
  /** True when a container's name is at the left, and false when it is centred. */
  hasNameTab: boolean;
}

function createObstacle(
  kind: ObstacleKind,
  ownerId: string,
  bounds: Bounds,
  segment?: Segment,
): LabelObstacle {
  const { minX, minY, maxX, maxY } = toIndexBox(bounds);
  return { minX, minY, maxX, maxY, kind, ownerId, bounds, segment };
}

/** A placed label, with the spacing that other labels keep from it. */
export function createLabelObstacle(id: string, { x, y, width, height }: Bounds): LabelObstacle {
  return createObstacle('label', id, {
    x: x - LABEL_SPACING.x,
    y: y - LABEL_SPACING.y,
    width: width + 2 * LABEL_SPACING.x,
    height: height + 2 * LABEL_SPACING.y,
  });
}

function createSegmentObstacles(kind: ObstacleKind, ownerId: string, points: readonly Point[]) {
  return getSegments(points).map((segment) =>
    createObstacle(kind, ownerId, getSegmentBounds(segment), segment),
  );
}

function getIconNameBounds({ bounds, label }: ObstacleNode): Bounds {
  const size = getWrappedSize(measureText(label), ICON_NAME_FONT_SIZE, ICON_NAME_SIZE.width);
  return { ...size, x: bounds.x + (bounds.width - size.width) / 2, y: bounds.y + bounds.height };
}

function getContainerNameBounds({ bounds, label, hasNameTab }: ObstacleNode): Bounds {
  const textWidth = estimateTextWidth(label, NODE_FONT_SIZE);
  const width = Math.min(textWidth + 2 * CONTAINER_NAME_MARGIN, bounds.width);
  const x = hasNameTab ? bounds.x : bounds.x + (bounds.width - width) / 2;
  return { x, y: bounds.y, width, height: Math.min(CONTAINER_NAME_HEIGHT, bounds.height) };
}

function hasOuterName({ bounds, label, isContainer }: ObstacleNode): boolean {
  return !isContainer && label !== '' && isIconSize(bounds);
}

/** Bounds around all obstacles of `node`. */
export function getNodeExtent(node: ObstacleNode): Bounds {
  if (!hasOuterName(node)) return node.bounds;
  return getUnionBounds([node.bounds, getIconNameBounds(node)]) ?? node.bounds;
}

export function listNodeObstacles(node: ObstacleNode): LabelObstacle[] {
  const { id, bounds } = node;
  if (!node.isContainer) {
    const body = createObstacle('node', id, bounds);
    return hasOuterName(node)
      ? [body, createObstacle('name', id, getIconNameBounds(node))]
      : [body];
  }
  const { minX, minY, maxX, maxY } = toIndexBox(bounds);
  const outline = [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
    { x: minX, y: minY },
  ];
  const borders = createSegmentObstacles('border', id, outline);
  return node.label
    ? [...borders, createObstacle('name', id, getContainerNameBounds(node))]
    : borders;
}

/** The area of an arrowhead, diamond or dot at `tip`, on the segment to `inner`. */
function getMarkerBounds(tip: Point, inner: Point): Bounds {
  const length = getDistance(tip, inner) || 1;
  const start = interpolatePoint(tip, inner, MARKER_HALF_WIDTH / length);
  const end = interpolatePoint(tip, inner, (MARKER_LENGTH - MARKER_HALF_WIDTH) / length);
  return expandBounds(getSegmentBounds([start, end]), MARKER_HALF_WIDTH);
}

/** Each segment, and both ends, whether or not the relationship's type draws a marker there. */
export function listRouteObstacles(id: string, route: readonly Point[]): LabelObstacle[] {
  const markers = [route.slice(0, 2), route.slice(-2).reverse()].flatMap(([tip, inner]) =>
    tip && inner ? [createObstacle('marker', id, getMarkerBounds(tip, inner))] : [],
  );
  return [...createSegmentObstacles('line', id, route), ...markers];
}

/** An integer, so that a sum does not depend on the order of its terms. 0 without a collision. */
export function getCollisionCost(labelBounds: Bounds, obstacle: LabelObstacle): number {
  const { fixed, perArea } = COLLISION_COSTS[obstacle.kind];
  if (obstacle.segment) return intersectsSegment(labelBounds, obstacle.segment) ? fixed : 0;
  const area = getOverlapArea(labelBounds, obstacle.bounds);
  return area > 0 ? fixed + Math.round(area * perArea) : 0;
}
