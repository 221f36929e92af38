import { getNameKey } from '../identity';
import { MAX_NAME_LENGTH } from '../limits';
import { getSortedViews } from './queries';
import type { Model, View } from '../records';
import { createTextMatcher } from './textSearch';
import { getViewElements } from './viewElements';
import { collectNameKeys, getCopyName } from '../wording/copyName';
import { formatCount } from '../wording/wording';

/** The views whose name, viewpoint or description matches `query`, in the model's order. */
export function searchViews(model: Model, query: string): View[] {
  const matches = createTextMatcher(query);
  return getSortedViews(model).filter(({ name, viewpoint = '', description }) =>
    matches(name, viewpoint, description),
  );
}

/** "13 elements". An element that is drawn twice counts once. */
export function formatViewSize(model: Model, viewId: string): string {
  return formatCount(getViewElements(model, viewId).length, 'element');
}

export function getNewViewName(model: Model): string {
  const takenKeys = collectNameKeys(model.views.values());
  let viewNumber = model.views.size + 1;
  while (takenKeys.has(getNameKey(`View ${viewNumber}`))) viewNumber += 1;
  return `View ${viewNumber}`;
}

export function getViewCopyName(model: Model, name: string): string {
  return getCopyName(name, collectNameKeys(model.views.values()), MAX_NAME_LENGTH);
}
