import type { Model } from '../records';
import { getAppearances } from '../wording/recordSummary';
import type { Change } from './changes';

/** The ids of the views of `model` that show the change, each with the items to bring on screen. */
export function listChangeLocations(
  model: Model,
  { subject, differences }: Change,
): { viewId: string; itemIds: string[] }[] {
  if (subject.table !== 'views')
    return getAppearances(model, subject.id).map(({ viewId, id }) => ({ viewId, itemIds: [id] }));
  const itemIds = differences
    .filter(({ kind, table }) => kind === 'changed' && table !== 'views')
    .map(({ id }) => id);
  return model.views.has(subject.id)
    ? [{ viewId: subject.id, itemIds: [...new Set(itemIds)] }]
    : [];
}

/** Undefined for a change that no view shows. */
export function locateReviewedChange(model: Model, change: Change, preferredViewId?: string) {
  const locations = listChangeLocations(model, change);
  return locations.find(({ viewId }) => viewId === preferredViewId) ?? locations[0];
}
