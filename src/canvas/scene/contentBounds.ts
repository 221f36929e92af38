import { containsBounds, expandBounds, getUnionBounds, type Bounds } from '../../geometry/bounds';
import type { RecordChange } from '../../model/history/diff';
import { getViewConnections, getViewNodes } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import type { ShapeIndex } from './shapeIndex';
import type { Shape } from './shapes';

/** The bounds around all shapes of a view. It builds only those that can lie outside its nodes. */
export function findContentBounds(
  model: Model,
  viewId: string,
  shapes: ShapeIndex,
): Bounds | undefined {
  const nodeBounds = getUnionBounds(getViewNodes(model, viewId));
  const parts = nodeBounds ? [nodeBounds] : [];
  getViewConnections(model, viewId).forEach(({ id, joints }) => {
    const jointBounds = joints.length > 0 ? getUnionBounds(joints) : undefined;
    const hasOuterJoint = !!jointBounds && !(nodeBounds && containsBounds(nodeBounds, jointBounds));
    const shape = hasOuterJoint ? shapes.get(id) : shapes.getBuiltShape(id);
    if (shape) parts.push(shape.bounds);
  });
  return getUnionBounds(parts);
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
