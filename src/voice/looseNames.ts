import { getElementDisplayName } from '../model/queries/queries';
import { appendToGroup } from '../model/queries/references';
import type { Element, Model } from '../model/records';
import { normalizeText } from './token';

/**
 * Elements by a key that ignores what a recognizer cannot hear. It finds where a name ends in a
 * transcript, and is the fallback when no element has the exact name. It does not define identity.
 */
export type LooseIndex = ReadonlyMap<string, readonly Element[]>;

/** A leading minus sign or decimal point belongs to the number, unless it joins it to a word. */
const NUMBER_PATTERN = /(?:\B[-.])?\d+(?:[.,]\d+)*/g;

/** Tables are immutable, so the live preview indexes a model once, not once per word. */
const indexesByTable = new WeakMap<Model['elements'], LooseIndex>();

function getLooseKey(element: Element): string {
  return normalizeText(getElementDisplayName(element));
}

export function getLooseIndex(model: Model): LooseIndex {
  const cachedIndex = indexesByTable.get(model.elements);
  if (cachedIndex) return cachedIndex;
  const index = new Map<string, Element[]>();
  for (const element of model.elements.values())
    appendToGroup(index, getLooseKey(element), element);
  indexesByTable.set(model.elements, index);
  return index;
}

const lastWordIndexesByTable = new WeakMap<Model['elements'], LooseIndex>();

/** The elements whose name ends with the word `key`. */
export function getElementsByLastWord({ elements }: Model, key: string): readonly Element[] {
  let index = lastWordIndexesByTable.get(elements);
  if (!index) {
    const groups = new Map<string, Element[]>();
    for (const element of elements.values())
      appendToGroup(
        groups,
        element.name.slice(element.name.lastIndexOf(' ') + 1).toLowerCase(),
        element,
      );
    index = groups;
    lastWordIndexesByTable.set(elements, index);
  }
  return index.get(key) ?? [];
}

/** `key`, then its plural or singular: recognizers often add or drop a final s. */
export function getKeyVariants(key: string): string[] {
  if (key.length < 4) return [key];
  return [key, key.endsWith('s') ? key.slice(0, -1) : `${key}s`];
}

/** A loose key drops punctuation, so "1.1" and "11" have the same one. */
export function hasSameNumbers(firstText: string, secondText: string): boolean {
  const getNumbers = (text: string) => text.match(NUMBER_PATTERN)?.join(' ');
  return getNumbers(firstText) === getNumbers(secondText);
}
