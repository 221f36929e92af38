import {
  containsBounds,
  containsPoint,
  expandBounds,
  getCenter,
  type Bounds,
  type Point,
} from '../../geometry/bounds';
import { getDistance, getSegments, interpolatePoint } from '../../geometry/polyline';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { findLeastCovering, getNodeAndLabelObstacles } from '../scene/coveredArea';
import { isJunctionShape, type ConnectionShape, type NodeShape } from '../scene/shapes';
import type { GestureContext } from './gestureContext';

// Distances are in surface points, so that handles keep their size at every zoom.
export const SELECTION_MARGIN = 5;
const CONNECT_HANDLE_DISTANCES = [36, 22];
const HANDLE_HIT_RADIUS = MIN_TOUCH_SIZE / 2;
const MIN_SEGMENT_LENGTH = 36;
/** Inside the selected node, a handle's hit radius is at most this fraction of the node's shorter side. */
const INNER_HIT_RADIUS_FRACTION = 0.25;

export interface Corner {
  isLeft: boolean;
  isTop: boolean;
}

export type Handle = { point: Point } & (
  | { kind: 'connect'; shape: NodeShape }
  | { kind: 'resize'; shape: NodeShape; corner: Corner }
  /** `index` counts the inner points of the route. A segment's new joint is inserted there. */
  | { kind: 'joint' | 'segment'; shape: ConnectionShape; index: number }
  | { kind: 'end'; shape: ConnectionShape; end: 'source' | 'target' }
);

export function getHandleTarget(point: Point, zoom: number): Bounds {
  return expandBounds({ ...point, width: 0, height: 0 }, HANDLE_HIT_RADIUS / zoom);
}

/**
 * The visible position beside the node that covers the least of nodes and labels. Ties prefer right,
 * left, above, then below, and the larger gap. If none is visible, the handle is on the node, at the
 * edge of `visibleBounds`.
 */
export function getConnectHandlePoint(
  bounds: Bounds,
  { scene, zoom, visibleBounds }: Pick<GestureContext, 'scene' | 'zoom' | 'visibleBounds'>,
): Point {
  const center = getCenter(bounds);
  const right = bounds.x + bounds.width;
  const hitRadius = HANDLE_HIT_RADIUS / zoom;
  const distances = CONNECT_HANDLE_DISTANCES.map((distance) => distance / zoom);
  const getTarget = (point: Point) => getHandleTarget(point, zoom);
  const candidates = [
    ...distances.map((distance) => ({ x: right + distance, y: center.y })),
    ...distances.map((distance) => ({ x: bounds.x - distance, y: center.y })),
    ...distances.map((distance) => ({ x: center.x, y: bounds.y - distance })),
    ...distances.map((distance) => ({ x: center.x, y: bounds.y + bounds.height + distance })),
  ].filter((point) => containsBounds(visibleBounds, getTarget(point)));
  return (
    findLeastCovering(scene, candidates, getTarget, getNodeAndLabelObstacles) ?? {
      x: Math.min(right + hitRadius, visibleBounds.x + visibleBounds.width - hitRadius),
      y: center.y,
    }
  );
}

function getNodeHandles(shape: NodeShape, context: GestureContext): Handle[] {
  const { x, y, width, height } = shape.bounds;
  const margin = SELECTION_MARGIN / context.zoom;
  const corners = [true, false].flatMap((isTop) =>
    [true, false].map((isLeft) => ({ isLeft, isTop })),
  );
  const resizeHandles = corners.map((corner): Handle => {
    const point = {
      x: corner.isLeft ? x - margin : x + width + margin,
      y: corner.isTop ? y - margin : y + height + margin,
    };
    return { kind: 'resize', shape, corner, point };
  });
  const point = getConnectHandlePoint(shape.bounds, context);
  return [{ kind: 'connect', shape, point }, ...(isJunctionShape(shape) ? [] : resizeHandles)];
}

function getConnectionHandles(shape: ConnectionShape, zoom: number): Handle[] {
  const segments = getSegments(shape.route);
  const pointHandles = shape.route.map((point, index): Handle => {
    if (index === 0) return { kind: 'end', shape, end: 'source', point };
    if (index === segments.length) return { kind: 'end', shape, end: 'target', point };
    return { kind: 'joint', shape, index: index - 1, point };
  });
  const segmentHandles = segments.flatMap((segment, index): Handle[] =>
    segments.length === 1 || getDistance(...segment) * zoom >= MIN_SEGMENT_LENGTH
      ? [{ kind: 'segment', shape, index, point: interpolatePoint(...segment, 0.5) }]
      : [],
  );
  return [...segmentHandles, ...pointHandles];
}

/** Only a single selected item of an editable canvas has handles. */
export function getHandles(context: GestureContext): Handle[] {
  const { selectedIds, isReadOnly } = context.editor;
  const shape = context.scene.shapes.get(selectedIds[0]);
  if (!shape || selectedIds.length > 1 || isReadOnly || context.delegate.isAddingToSelection)
    return [];
  if (shape.kind === 'node') return getNodeHandles(shape, context);
  if (shape.isShownByNesting) return [];
  const handles = getConnectionHandles(shape, context.zoom);
  return shape.isRouteFixed ? handles.filter(({ kind }) => kind === 'end') : handles;
}

function getHitRadius({ shape }: Handle, point: Point, zoom: number): number {
  const hitRadius = HANDLE_HIT_RADIUS / zoom;
  if (shape.kind !== 'node' || !containsPoint(shape.bounds, point)) return hitRadius;
  const { width, height } = shape.bounds;
  return Math.min(hitRadius, Math.min(width, height) * INNER_HIT_RADIUS_FRACTION);
}

/** The nearest handle whose touch target contains `point`. */
export function findHandleAt(context: GestureContext, point: Point): Handle | undefined {
  return getHandles(context)
    .filter(
      (handle) => getDistance(handle.point, point) <= getHitRadius(handle, point, context.zoom),
    )
    .sort((first, second) => getDistance(first.point, point) - getDistance(second.point, point))[0];
}
