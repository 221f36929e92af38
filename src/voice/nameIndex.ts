import { getElementDisplayName } from '../model/queries/queries';
import type { Element, Model } from '../model/records';
import { appendToGroup } from '../model/queries/references';
import { normalizeText } from './token';

export type NameIndex = ReadonlyMap<string, readonly Element[]>;

/** Tables are immutable, so the live preview indexes a model once, not once per word. */
const indexesByTable = new WeakMap<Model['elements'], NameIndex>();

export function getNameKey(element: Element): string {
  return normalizeText(getElementDisplayName(element));
}

export function getNameIndex(model: Model): NameIndex {
  const cachedIndex = indexesByTable.get(model.elements);
  if (cachedIndex) return cachedIndex;
  const index = new Map<string, Element[]>();
  for (const element of model.elements.values()) appendToGroup(index, getNameKey(element), element);
  indexesByTable.set(model.elements, index);
  return index;
}

/** `key`, then its plural or singular: recognizers often add or drop a final s. */
export function getKeyVariants(key: string): string[] {
  if (key.length < 4) return [key];
  return [key, key.endsWith('s') ? key.slice(0, -1) : `${key}s`];
}
