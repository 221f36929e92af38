import { getViewNodes } from '../../model/queries/queries';
import type { Model, ViewNode } from '../../model/records';

/** The nodes of a view from top to bottom, and from left to right within a row. */
export function getNodesInReadingOrder(model: Model, viewId: string): ViewNode[] {
  return getViewNodes(model, viewId).sort(
    (first, second) => first.y - second.y || first.x - second.x,
  );
}
