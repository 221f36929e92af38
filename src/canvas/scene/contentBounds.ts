import {
  containsBounds,
  containsPoint,
  expandBounds,
  getUnionBounds,
  type Bounds,
} from '../../geometry/bounds';
import type { RecordChange } from '../../model/history/diff';
import { getViewConnections, getViewNodes } from '../../model/queries/queries';
import type { Model, ViewConnection } from '../../model/records';
import type { ShapeIndex } from './shapeIndex';
import type { Shape } from './shapes';

/** The bounds around all shapes of a view. It builds only those that can lie outside its nodes. */
export function findContentBounds(
  model: Model,
  viewId: string,
  shapes: ShapeIndex,
): Bounds | undefined {
  const nodeBounds = getUnionBounds(getViewNodes(model, viewId));
  const hasOuterJoint = ({ joints }: ViewConnection) =>
    joints.length > 0 && joints.some((joint) => !nodeBounds || !containsPoint(nodeBounds, joint));
  const outerIds = getViewConnections(model, viewId)
    .filter(hasOuterJoint)
    .map(({ id }) => id);
  const parts = [...outerIds, ...shapes.routedIds].flatMap((id) => shapes.get(id)?.bounds ?? []);
  return getUnionBounds(parts.concat(nodeBounds ?? []));
}

/** False when the change lies strictly inside `content`, which then stays as it is. */
export function canChangeContentBounds(
  content: Bounds | undefined,
  { before, after }: RecordChange<Shape>,
): boolean {
  const interior = content && expandBounds(content, -1);
  return [before, after].some(
    (shape) => shape && !(interior && containsBounds(interior, shape.bounds)),
  );
}
