import { foldText } from './textSearch';

const NUMBER_WIDTH = 12;

function getSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

/**
 * Sorts alphabetically, ignoring case and accents, with "Step 2" before "Step 10". It compares
 * precomputed keys, because each Intl.Collator comparison is a native call on Hermes.
 */
export function sortByText<Item>(items: Iterable<Item>, getText: (item: Item) => string): Item[] {
  return Array.from(items, (item) => ({ item, key: getSortKey(getText(item)) }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ item }) => item);
}

/** Inserts `item` into `items`, which are in the order of `sortByText`, after those with an equal text. */
export function insertByText<Item>(
  items: Item[],
  item: Item,
  getText: (item: Item) => string,
): void {
  const key = getSortKey(getText(item));
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getSortKey(getText(items[middle] ?? item)) <= key) low = middle + 1;
    else high = middle;
  }
  items.splice(low, 0, item);
}

/** How often each text that is not blank occurs. */
export function countTexts(texts: readonly string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const text of texts) {
    if (text.trim() !== '') counts.set(text, (counts.get(text) ?? 0) + 1);
  }
  return counts;
}

/** The texts of `counts`, the most frequent first and ties in alphabetical order. */
export function rankByCount(counts: Iterable<[text: string, count: number]>): string[] {
  return sortByText(counts, ([text]) => text)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([text]) => text);
}

/** The distinct texts that are not blank, in the order of `rankByCount`. */
export function rankByFrequency(texts: readonly string[]): string[] {
  return rankByCount(countTexts(texts));
}
