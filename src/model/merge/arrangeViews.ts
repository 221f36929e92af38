import type { Difference } from '../comparison/differences';
import { getPropertyName } from '../comparison/fields';
import { mergeGeometry } from './mergeGeometry';
import {
  mergeConnectionStacking,
  mergePropertyOrder,
  mergeStacking,
  mergeViewOrder,
  type OrderSources,
} from './mergeOrder';
import type { Sides } from './planMerge';
import type { WorkingModel } from './workingModel';

/** Fits the two sides' geometry and order together, wherever the `taken` differences touch them. */
export function arrangeViews(
  result: WorkingModel,
  sides: Sides,
  taken: readonly Difference[],
): void {
  const { ours, theirs } = sides;
  const collectIds = (isMatch: (difference: Difference) => boolean) =>
    new Set(taken.filter(isMatch).map(({ id }) => id));
  const collectViewIds = (ids: Iterable<string>) =>
    new Set(
      [...ids].flatMap((id) => (result.nodes.get(id) ?? result.connections.get(id))?.viewId ?? []),
    );
  const deletedIds = collectIds(({ kind }) => kind === 'deleted');
  const getSources = (isOrderTaken: boolean): OrderSources =>
    isOrderTaken
      ? { primary: theirs, secondary: ours, deletedIds }
      : { primary: ours, secondary: theirs, deletedIds };

  const movedIds = collectIds(
    ({ table, kind, field }) => table === 'nodes' && (kind === 'added' || field === 'position'),
  );
  const changedViewIds = collectViewIds(collectIds(({ kind }) => kind !== 'deleted'));
  mergeGeometry(result, sides, changedViewIds, movedIds);

  const restackedViewIds = collectIds(({ field }) => field === 'stacking');
  const insertedIds = [...movedIds].filter(
    (id) => !ours.nodes.has(id) || ours.nodes.get(id)?.parentId !== result.nodes.get(id)?.parentId,
  );
  for (const viewId of new Set([...restackedViewIds, ...collectViewIds(insertedIds)]))
    mergeStacking(result, viewId, getSources(restackedViewIds.has(viewId)));

  const reorderedViewIds = collectIds(({ field }) => field === 'connectionStacking');
  const addedIds = collectIds(({ table, kind }) => table === 'connections' && kind === 'added');
  for (const viewId of new Set([...reorderedViewIds, ...collectViewIds(addedIds)]))
    mergeConnectionStacking(result, viewId, getSources(reorderedViewIds.has(viewId)));

  const reorderedIds = collectIds(({ field }) => field === 'propertyOrder');
  for (const difference of taken) {
    const { id, field = '' } = difference;
    if (field === 'propertyOrder' || getPropertyName(field) !== undefined)
      mergePropertyOrder(result, difference, getSources(reorderedIds.has(id)));
  }

  const isViewOrderTaken = taken.some(({ field }) => field === 'viewOrder');
  if (isViewOrderTaken || result.views.size > ours.views.size)
    mergeViewOrder(result, getSources(isViewOrderTaken));
}
