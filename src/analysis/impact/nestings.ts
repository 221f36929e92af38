import { defineDerivedValue } from '../../model/collections/derivedValues';
import { getAttachedRelationships } from '../../model/queries/queries';
import { appendToGroup } from '../../model/queries/references';
import type { Model, ViewNode } from '../../model/records';
import type { ImpactDirection } from './impactRule';

/** By element id: under `affects` the nearest elements drawn inside it, under `needs` those around it. */
type Nestings = Record<ImpactDirection, Map<string, string[]>>;

/** Visual groups are passed through. */
function collectNestings(nodes: Model['nodes']): Nestings {
  const nestings: Nestings = { affects: new Map(), needs: new Map() };
  for (const { elementId, parentId } of nodes.values()) {
    if (parentId === undefined || elementId === undefined) continue;
    let outer = nodes.get(parentId);
    while (outer && outer.elementId === undefined) outer = nodes.get(outer.parentId);
    if (outer?.elementId === undefined) continue;
    appendToGroup(nestings.affects, outer.elementId, elementId);
    appendToGroup(nestings.needs, elementId, outer.elementId);
  }
  return nestings;
}

function changesNesting(previous: ViewNode | undefined, node: ViewNode | undefined): boolean {
  if (previous?.parentId !== node?.parentId) return true;
  return previous !== undefined && node !== undefined && previous.elementId !== node.elementId;
}

export const getNestings = defineDerivedValue<ViewNode, Nestings>({
  create: collectNestings,
  update: (nestings, { previousTable, changes }) =>
    [...changes].some(([id, node]) => changesNesting(previousTable.get(id), node))
      ? undefined
      : nestings,
});

export function areRelated(model: Model, firstId: string, secondId: string): boolean {
  return getAttachedRelationships(model, firstId).some(
    ({ sourceId, targetId }) => sourceId === secondId || targetId === secondId,
  );
}
