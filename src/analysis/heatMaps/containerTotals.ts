import type { Aggregation } from '../../model/appearance/style';
import { getChildNodes, getViewNodes } from '../../model/queries/queries';
import type { Model, ViewNode } from '../../model/records';

/**
 * The sum or average of each container's parts, by node id. Each element counts once, and a nested
 * container counts through its own parts, unless none of those has a value.
 */
export function getContainerTotals(
  model: Model,
  viewId: string,
  aggregation: Aggregation,
  getValue: (node: ViewNode) => number | undefined,
): Map<string, number> {
  const totals = new Map<string, number>();

  function collectValues(node: ViewNode): [elementId: string | undefined, value: number][] {
    const partValues = new Map(getChildNodes(model, node.id).flatMap(collectValues));
    if (partValues.size === 0) {
      const value = getValue(node);
      return value === undefined ? [] : [[node.elementId, value]];
    }
    const sum = [...partValues.values()].reduce((total, value) => total + value, 0);
    totals.set(node.id, aggregation === 'sum' ? sum : sum / partValues.size);
    return [...partValues];
  }

  for (const node of getViewNodes(model, viewId)) {
    if (node.parentId === undefined) collectValues(node);
  }
  return totals;
}
