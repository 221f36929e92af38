import type { Point } from '../../geometry/bounds';
import { findShapeAt } from '../scene/hitTesting';
import type { Shape } from '../scene/shapes';
import { startConnectDrag, startReconnectDrag } from './connectDrag';
import type { Drag, GestureContext } from './gestureContext';
import { findHandleAt, type Handle } from './handles';
import { startJointDrag } from './jointDrag';
import { startMoveDrag } from './moveDrag';
import { startResizeDrag } from './resizeDrag';

/** The result of hit testing when a pointer touched down. */
export interface Press {
  surfacePoint: Point;
  canvasPoint: Point;
  handle?: Handle;
  shape?: Shape;
  /** Absent when a drag from here pans the camera. */
  startDrag?: (context: GestureContext) => Drag;
}

function startHandleDrag(context: GestureContext, handle: Handle, start: Point): Drag {
  switch (handle.kind) {
    case 'connect':
      return startConnectDrag(context, handle.shape);
    case 'resize':
      return startResizeDrag(context, handle.shape, handle.corner, start);
    case 'joint':
    case 'segment':
      return startJointDrag(context, handle, start);
    case 'end':
      return startReconnectDrag(context, handle);
  }
}

export function createPress(
  context: GestureContext,
  surfacePoint: Point,
  canvasPoint: Point,
  isPanOnly: boolean,
): Press {
  const shape = findShapeAt(context.scene, canvasPoint, context.zoom);
  const press = { surfacePoint, canvasPoint, shape };
  if (isPanOnly || context.editor.isReadOnly) return press;

  const handle = findHandleAt(context, canvasPoint);
  if (handle)
    return { ...press, handle, startDrag: (next) => startHandleDrag(next, handle, canvasPoint) };
  const node = shape && context.scene.model.nodes.get(shape.id);
  return { ...press, startDrag: node && ((next) => startMoveDrag(next, node, canvasPoint)) };
}
