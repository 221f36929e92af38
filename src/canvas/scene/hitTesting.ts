import { containsPoint, expandBounds, type Point } from '../../geometry/bounds';
import { getDistanceToPolyline } from '../../geometry/polyline';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import type { Scene } from './scene';
import { isContainerShape, isJunctionShape, type NodeShape, type Shape } from './shapes';

/** The maximum distance from a touch to a connection, in surface points. */
const CONNECTION_HIT_RADIUS = MIN_TOUCH_SIZE / 2;
const CONNECTION_HIT_RADIUS_IN_CONTAINER = 12;
/** The width of a node's border zone, in canvas units, that belongs to the node even on a connection. */
const NODE_BORDER_HIT_WIDTH = 12;
const CONNECTION_HIT_RADIUS_ON_NODE = 3;

function findShapesNear(scene: Scene, point: Point, hitRadius: number): Shape[] {
  return scene.findShapes(expandBounds({ ...point, width: 0, height: 0 }, hitRadius)).reverse();
}

function isNodeShape(shape: Shape): shape is NodeShape {
  return shape.kind === 'node';
}

function findNearestConnection(shapes: readonly Shape[], point: Point, hitRadius: number) {
  return shapes
    .filter((shape) => shape.kind === 'connection')
    .map((shape) => ({ shape, distance: getDistanceToPolyline(point, shape.route) }))
    .filter(({ distance }) => distance <= hitRadius)
    .sort((first, second) => first.distance - second.distance)[0]?.shape;
}

/** A node that is smaller than a touch target in both directions gets a larger one. */
function isInEnlargedTarget({ bounds }: NodeShape, point: Point, zoom: number): boolean {
  const margin = (MIN_TOUCH_SIZE / zoom - Math.max(bounds.width, bounds.height)) / 2;
  return margin > 0 && containsPoint(expandBounds(bounds, margin), point);
}

/** The shape that a touch at `point` hits. */
export function findShapeAt(scene: Scene, point: Point, zoom: number): Shape | undefined {
  const shapes = findShapesNear(scene, point, CONNECTION_HIT_RADIUS / zoom);
  const nodes = shapes.filter(isNodeShape);
  const node = nodes.find(({ bounds }) => containsPoint(bounds, point));
  if (node && !isContainerShape(node)) {
    const isOnBorder = !containsPoint(expandBounds(node.bounds, -NODE_BORDER_HIT_WIDTH), point);
    return isOnBorder
      ? node
      : (findNearestConnection(shapes, point, CONNECTION_HIT_RADIUS_ON_NODE) ?? node);
  }
  const hitRadius = node ? CONNECTION_HIT_RADIUS_IN_CONTAINER : CONNECTION_HIT_RADIUS;
  return (
    nodes.find((shape) => isInEnlargedTarget(shape, point, zoom)) ??
    findNearestConnection(shapes, point, hitRadius / zoom) ??
    node
  );
}

/** The nodes at `point` that can contain nodes, from top to bottom. */
export function findContainersAt(scene: Scene, point: Point): NodeShape[] {
  return findShapesNear(scene, point, 0)
    .filter(isNodeShape)
    .filter(({ nodeType }) => nodeType !== 'note' && nodeType !== 'viewReference')
    .filter((shape) => !isJunctionShape(shape) && containsPoint(shape.bounds, point));
}
