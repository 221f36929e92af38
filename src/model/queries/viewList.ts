import { appendNameSuffix } from '../templates/copyModel';
import { MAX_NAME_LENGTH } from '../limits';
import { getSortedViews } from './queries';
import type { Model, View } from '../records';
import { createTextMatcher } from './textSearch';
import { getViewElements } from './viewElements';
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

function findUnusedName(model: Model, formatName: (attempt: number) => string): string {
  const usedNames = new Set(Array.from(model.views.values(), (view) => view.name));
  let attempt = 1;
  while (usedNames.has(formatName(attempt))) attempt += 1;
  return formatName(attempt);
}

export function getNewViewName(model: Model): string {
  return findUnusedName(model, (attempt) => `View ${model.views.size + attempt}`);
}

/** "Overview copy", then "Overview copy 2". A long name is shortened to stay within the limit. */
export function getViewCopyName(model: Model, name: string): string {
  return findUnusedName(model, (attempt) => {
    const suffix = attempt === 1 ? ' copy' : ` copy ${attempt}`;
    return appendNameSuffix(name, suffix, MAX_NAME_LENGTH);
  });
}
