import { getStackedNodes } from '../comparison/ordering';
import { getSortedViews } from '../queries/queries';
import { appendToGroup } from '../queries/references';
import type { Model, ViewNode } from '../records';
import type { WorkingModel } from './workingModel';

export interface OrderSources {
  /** Decides the order of the records that both sides have. */
  primary: Model;
  secondary: Model;
  /** Still in the result, but about to be deleted. */
  deletedIds: ReadonlySet<string>;
}

/** The ids that only `ids` has, by the shared id that precedes them. */
function collectRuns(ids: readonly string[], otherIds: ReadonlySet<string>) {
  const runsByAnchorId = new Map<string | undefined, string[]>();
  let anchorId: string | undefined;
  for (const id of ids) {
    if (otherIds.has(id)) anchorId = id;
    else appendToGroup(runsByAnchorId, anchorId, id);
  }
  return runsByAnchorId;
}

/**
 * The shared ids in the order of `primaryIds`, each followed by what follows it in only one list.
 * Two such runs are ordered by id, so that it does not matter which side is merged into which.
 */
function mergeSequences(primaryIds: readonly string[], secondaryIds: readonly string[]): string[] {
  const secondarySet = new Set(secondaryIds);
  const runs = [
    collectRuns(primaryIds, secondarySet),
    collectRuns(secondaryIds, new Set(primaryIds)),
  ];
  const compareRuns = ([first = '']: string[], [second = '']: string[]) =>
    first < second ? -1 : 1;
  const listFollowers = (anchorId?: string) =>
    runs
      .map((runsById) => runsById.get(anchorId) ?? [])
      .sort(compareRuns)
      .flat();
  return [
    ...listFollowers(),
    ...primaryIds.filter((id) => secondarySet.has(id)).flatMap((id) => [id, ...listFollowers(id)]),
  ];
}

/** Numbers the views anew. */
export function mergeViewOrder(
  result: WorkingModel,
  { primary, secondary, deletedIds }: OrderSources,
): void {
  const listIds = (model: Model) =>
    getSortedViews(model)
      .map(({ id }) => id)
      .filter((id) => result.views.has(id) && !deletedIds.has(id));
  const [primaryIds, secondaryIds] = [listIds(primary), listIds(secondary)];
  // The views of another model go after ours, so that the canvas keeps its first view.
  const isOtherModel = !secondaryIds.some((id) => primary.views.has(id));
  const ids = isOtherModel
    ? [...primaryIds, ...secondaryIds]
    : mergeSequences(primaryIds, secondaryIds);
  ids
    .flatMap((id) => result.views.get(id) ?? [])
    .forEach((view, sortIndex) => result.views.set(view.id, { ...view, sortIndex }));
}

function groupSiblingIds(result: WorkingModel, nodes: readonly ViewNode[]) {
  const idsByParentId = new Map<string | undefined, string[]>();
  for (const { id, parentId } of nodes) {
    const merged = result.nodes.get(id);
    const keptParentId = result.nodes.has(parentId) ? parentId : undefined;
    if (merged && merged.parentId === keptParentId) appendToGroup(idsByParentId, keptParentId, id);
  }
  return idsByParentId;
}

/** Numbers the view's nodes anew. */
export function mergeStacking(
  result: WorkingModel,
  viewId: string,
  { primary, secondary, deletedIds }: OrderSources,
): void {
  const listNodes = (model: Model) =>
    getStackedNodes(model, viewId).filter(({ id }) => !deletedIds.has(id));
  const primaryIds = groupSiblingIds(result, listNodes(primary));
  const secondaryIds = groupSiblingIds(result, listNodes(secondary));
  let zIndex = 0;

  function numberChildren(parentId: string | undefined): void {
    const ids = mergeSequences(primaryIds.get(parentId) ?? [], secondaryIds.get(parentId) ?? []);
    for (const node of ids.flatMap((id) => result.nodes.get(id) ?? [])) {
      result.nodes.set(node.id, { ...node, zIndex });
      zIndex += 1;
      numberChildren(node.id);
    }
  }

  numberChildren(undefined);
}
