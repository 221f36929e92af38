import { defineTableIndex, type TableIndex } from '../model/collections/tableIndex';
import { getElementDisplayName } from '../model/queries/queries';
import type { Element, Model } from '../model/records';
import { normalizeText } from './token';

/**
 * Elements by a key that ignores what a recognizer cannot hear. It finds where a name ends in a
 * transcript, and is the fallback when no element has the exact name. It does not define identity.
 */
export type LooseIndex = TableIndex<Element>;

/** A leading minus sign or decimal point belongs to the number, unless it joins it to a word. */
const NUMBER_PATTERN = /(?:\B[-.])?\d+(?:[.,]\d+)*/g;

const getLooseKeyIndex = defineTableIndex<Element>((element) => [
  normalizeText(getElementDisplayName(element)),
]);

const getLastWordIndex = defineTableIndex<Element>(({ name }) => [
  name.slice(name.lastIndexOf(' ') + 1).toLowerCase(),
]);

export function getLooseIndex({ elements }: Model): LooseIndex {
  return getLooseKeyIndex(elements);
}

/** The elements whose name ends with the word `key`. */
export function getElementsByLastWord({ elements }: Model, key: string): readonly Element[] {
  return getLastWordIndex(elements).get(key) ?? [];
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
