import {
  containsBounds,
  getUnionBounds,
  isOverlapping,
  type Bounds,
  type Point,
} from '../../geometry/bounds';
import { isContainerShape, type Shape } from '../scene/shapes';
import type { Drag, GestureContext } from './gestureContext';

/** A container must be enclosed, so that a rectangle inside it selects only its children. */
function isSelectedBy(rectangle: Bounds, shape: Shape): boolean {
  if (shape.kind !== 'node') return false;
  return isContainerShape(shape)
    ? containsBounds(rectangle, shape.bounds)
    : isOverlapping(rectangle, shape.bounds);
}

export function startRectangleDrag(
  { scene, editor, delegate }: GestureContext,
  start: Point,
): Drag {
  let enclosedShapes: Shape[] = [];
  return {
    update(point) {
      const rectangle = getUnionBounds([start, point]) ?? { ...start, width: 0, height: 0 };
      enclosedShapes = scene
        .findUnsortedShapes(rectangle)
        .filter((shape) => isSelectedBy(rectangle, shape));
      return {
        selectionRectangle: rectangle,
        outlines: enclosedShapes.map(({ bounds }) => bounds),
      };
    },
    commit() {
      const keptIds = delegate.isAddingToSelection ? editor.selectedIds : [];
      editor.setSelection([...new Set([...keptIds, ...enclosedShapes.map(({ id }) => id)])]);
    },
  };
}
