import { getSortedViews, getViewNodes } from '../queries/queries';
import { appendToGroup } from '../queries/references';
import type { Model, ViewNode } from '../records';

/** The nodes of a view from back to front. */
export function getStackedNodes(model: Model, viewId: string): ViewNode[] {
  return getViewNodes(model, viewId).sort((first, second) => first.zIndex - second.zIndex);
}

function isAscending(numbers: readonly number[]): boolean {
  return numbers.every((number, index) => number >= (numbers[index - 1] ?? number));
}

/** True when the views that both models have are in another order. */
export function isViewOrderChanged(before: Model, after: Model): boolean {
  return !isAscending(
    getSortedViews(after).flatMap(({ id }) => before.views.get(id)?.sortIndex ?? []),
  );
}

/** True when nodes that are siblings in both models are stacked in another order. */
export function isStackingChanged(before: Model, after: Model, viewId: string): boolean {
  const zIndexesByParentId = new Map<string | undefined, number[]>();
  for (const { id, parentId } of getStackedNodes(after, viewId)) {
    const previous = before.nodes.get(id);
    if (previous && previous.parentId === parentId)
      appendToGroup(zIndexesByParentId, parentId, previous.zIndex);
  }
  return ![...zIndexesByParentId.values()].every(isAscending);
}
