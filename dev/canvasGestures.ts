import { toCanvasBounds, toSurfacePoint } from '../src/canvas/camera/viewportMath';
import { getConnectHandlePoint } from '../src/canvas/gestures/handles';
import { DOUBLE_TAP_DISTANCE } from '../src/canvas/gestures/tapHandler';
import { buildViewShapes, createScene } from '../src/canvas/scene/scene';
import { getLabelPoint } from '../src/canvas/scene/labelPosition';
import { isContainerShape, type Shape } from '../src/canvas/scene/shapes';
import { getCenter, translatePoint, type Bounds, type Point } from '../src/geometry/bounds';
import { getDistance } from '../src/geometry/polyline';
import { getViewConnections, getViewNodes } from '../src/model/queries/queries';
import type { Model, Viewport } from '../src/model/records';

/** A container is touched on its header, because its centre can lie on a child. */
const HEADER_OFFSET = 12;

export interface CanvasSnapshot {
  model: Model;
  viewId: string;
  viewport: Viewport;
  /** The uncovered part of the surface. */
  visibleArea: Bounds;
  /** The surface's top-left corner in the coordinates that the touch functions take. */
  origin: Point;
}

/** What differs between Jest and a browser. */
export interface CanvasEnvironment {
  readSnapshot(): Promise<CanvasSnapshot>;
  tapAt(point: Point, tapCount: number): Promise<void>;
  longPressAt(point: Point): Promise<void>;
  dragBetween(from: Point, to: Point, options: { isAfterLongPress: boolean }): Promise<void>;
  waitForDoubleTapTimeout(): Promise<void>;
}

/** A canvas point, or a function that finds one. */
type Target = Point | ((snapshot: CanvasSnapshot) => Point);

function findNodeId({ model, viewId }: CanvasSnapshot, name: string): string {
  const node = getViewNodes(model, viewId).find(
    ({ elementId = '', label }) => (model.elements.get(elementId)?.name ?? label) === name,
  );
  if (!node) throw new Error(`the active view has no node with name ${name}`);
  return node.id;
}

function findShape({ model, viewId }: CanvasSnapshot, id: string): Shape {
  const shape = buildViewShapes(model, viewId).get(id);
  if (!shape) throw new Error(`the active view has no shape with id ${id}`);
  return shape;
}

function getTouchPoint(shape: Shape): Point {
  if (shape.kind === 'connection') return getLabelPoint(shape);
  const center = getCenter(shape.bounds);
  return isContainerShape(shape) ? { x: center.x, y: shape.bounds.y + HEADER_OFFSET } : center;
}

function locateNode(name: string, offset: Point = { x: 0, y: 0 }): Target {
  return (snapshot) =>
    translatePoint(getTouchPoint(findShape(snapshot, findNodeId(snapshot, name))), offset);
}

function locateConnection(sourceName: string, targetName: string): Target {
  return (snapshot) => {
    const connection = getViewConnections(snapshot.model, snapshot.viewId).find(
      ({ sourceId, targetId }) =>
        sourceId === findNodeId(snapshot, sourceName) &&
        targetId === findNodeId(snapshot, targetName),
    );
    if (!connection) throw new Error(`no connection leads from ${sourceName} to ${targetName}`);
    return getTouchPoint(findShape(snapshot, connection.id));
  };
}

function locateConnectHandle(name: string): Target {
  return (snapshot) => {
    const { model, viewId, viewport, visibleArea } = snapshot;
    const { bounds } = findShape(snapshot, findNodeId(snapshot, name));
    const scene = createScene(model, viewId);
    // The handle avoids labels, which listing the shapes places.
    scene.listShapes();
    return getConnectHandlePoint(bounds, {
      scene,
      zoom: viewport.zoom,
      visibleBounds: toCanvasBounds(viewport, visibleArea),
    });
  };
}

/** Touches in canvas coordinates, or by the name of an element or the label of a group or note. */
export function createCanvasGestures(environment: CanvasEnvironment) {
  let lastTapPoint: Point | undefined;

  async function toWindowPoint(target: Target): Promise<Point> {
    const snapshot = await environment.readSnapshot();
    const canvasPoint = typeof target === 'function' ? target(snapshot) : target;
    return translatePoint(toSurfacePoint(snapshot.viewport, canvasPoint), snapshot.origin);
  }

  async function tapTarget(target: Target, tapCount: number): Promise<void> {
    const point = await toWindowPoint(target);
    if (lastTapPoint && getDistance(lastTapPoint, point) <= DOUBLE_TAP_DISTANCE)
      await environment.waitForDoubleTapTimeout();
    await environment.tapAt(point, tapCount);
    lastTapPoint = point;
  }

  async function dragBetween(from: Target, to: Target, isAfterLongPress = false): Promise<void> {
    const [start, end] = [await toWindowPoint(from), await toWindowPoint(to)];
    await environment.dragBetween(start, end, { isAfterLongPress });
  }

  return {
    toWindowPoint,
    /** In window coordinates. `offset` is in canvas coordinates. */
    getNodePoint: (name: string, offset?: Point) => toWindowPoint(locateNode(name, offset)),
    readSnapshot: environment.readSnapshot,
    tapAt: (point: Point) => tapTarget(point, 1),
    doubleTapAt: (point: Point) => tapTarget(point, 2),
    longPressAt: async (point: Point) => environment.longPressAt(await toWindowPoint(point)),
    dragBetween: (from: Point, to: Point) => dragBetween(from, to),
    selectRectangle: (from: Point, to: Point) => dragBetween(from, to, true),
    tapNode: (name: string) => tapTarget(locateNode(name), 1),
    doubleTapNode: (name: string) => tapTarget(locateNode(name), 2),
    dragNode: (name: string, offset: Point) =>
      dragBetween(locateNode(name), locateNode(name, offset)),
    /** The node must be selected. */
    tapConnectHandle: (name: string) => tapTarget(locateConnectHandle(name), 1),
    /** The node must be selected. `target` is a name or a canvas point. */
    dragFromConnectHandle: (name: string, target: string | Point) =>
      dragBetween(
        locateConnectHandle(name),
        typeof target === 'string' ? locateNode(target) : target,
      ),
    tapConnection: (sourceName: string, targetName: string) =>
      tapTarget(locateConnection(sourceName, targetName), 1),
    doubleTapConnection: (sourceName: string, targetName: string) =>
      tapTarget(locateConnection(sourceName, targetName), 2),
  };
}
