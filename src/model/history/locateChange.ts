import { getElementNodes, getRelationshipConnections } from '../queries/queries';
import type { Model } from '../records';
import { getAllChanges, type RecordDiff } from './diff';

interface ChangeLocation {
  viewId: string;
  /** The nodes and connections of that view that are changed or show a changed concept. */
  itemIds: string[];
}

/** Where `diff`, which produced `model`, can be seen: on `preferredViewId` if it changes that view. */
export function locateChange(
  model: Model,
  diff: RecordDiff,
  preferredViewId: string,
): ChangeLocation {
  const itemChanges = [...diff.nodes, ...diff.connections];
  const items = [
    ...itemChanges.flatMap(({ after }) => after ?? []),
    ...diff.elements.flatMap(({ id }) => getElementNodes(model, id)),
    ...diff.relationships.flatMap(({ id }) => getRelationshipConnections(model, id)),
  ];
  const addedView = diff.views.find(({ before }) => !before);
  const viewIds = [...items, ...itemChanges.flatMap(({ before }) => before ?? [])]
    .map(({ viewId }) => viewId)
    .filter((viewId) => model.views.has(viewId));
  const viewId =
    addedView?.id ?? viewIds.find((id) => id === preferredViewId) ?? viewIds[0] ?? preferredViewId;
  // A restored view opens where it was left.
  const shownItems = addedView ? [] : items.filter((item) => item.viewId === viewId);
  const shownIds = shownItems.map(({ id }) => id);
  // A connection that only follows its node can be far larger than the change.
  const nodeIds = shownIds.filter((id) => model.nodes.has(id));
  return { viewId, itemIds: nodeIds.length > 0 ? nodeIds : shownIds };
}

/** False for a removal, and for an edit of what the diagram does not show, such as a description. */
export function isChangeDrawn(diff: RecordDiff): boolean {
  if (getAllChanges(diff).some(({ after }) => !after)) return false;
  const hasItemChanged = [...diff.nodes, ...diff.connections].some(
    ({ before, after }) => !before || before.description === after?.description,
  );
  const hasLabelChanged = [...diff.elements, ...diff.relationships].some(
    ({ before, after }) => before?.name !== after?.name || before?.type !== after?.type,
  );
  return hasItemChanged || hasLabelChanged;
}
