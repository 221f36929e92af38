import { getNameKey } from '../identity';
import { MAX_NAME_LENGTH } from '../limits';
import type { Model } from '../records';
import { collectNameKeys, getCopyName } from './copyName';

export function getNewViewName(model: Model): string {
  const takenKeys = collectNameKeys(model.views.values());
  let viewNumber = model.views.size + 1;
  while (takenKeys.has(getNameKey(`View ${viewNumber}`))) viewNumber += 1;
  return `View ${viewNumber}`;
}

export function getViewCopyName(model: Model, name: string): string {
  return getCopyName(name, collectNameKeys(model.views.values()), MAX_NAME_LENGTH);
}

/** `name` itself, unless a view has it already. */
export function getUniqueViewName(model: Model, name: string): string {
  const isTaken = collectNameKeys(model.views.values()).has(getNameKey(name));
  return isTaken ? getViewCopyName(model, name) : name;
}
