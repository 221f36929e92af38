import { isListSeparator, isWord, type Token, type Tokens } from '../token';
import { DETERMINERS, NAMING_MARKERS } from '../vocabulary/functionWords';
import { FIXED_PAIRS, LINKING_WORDS } from '../vocabulary/nameWords';
import { createPhraseSet } from '../vocabulary/phraseTable';
import { STRENGTH, TYPE_WORDS } from '../vocabulary/typeWords';
import type { KnownNames } from './knownNames';
import { skipDeterminer } from './mention';

/** The words between two separators. It may turn out to be half a name, or several. */
export interface ListItem {
  tokens: Token[];
  /** The commas and "and" before the item. */
  separators: Token[];
}

const CONJUNCTIONS = createPhraseSet('and also, as well as, along with, together with, plus');

function getSeparatorLength(tokens: Tokens, index: number): number {
  // The "and" of "an and junction" separates nothing.
  const type = TYPE_WORDS.matchAt(tokens, index);
  const isAtEdge = index === 0 || index + (type?.length ?? 0) === tokens.length;
  if (type && (isAtEdge || isWord(tokens[index - 1], 'a', 'an'))) return 0;
  const conjunction = tokens[index]?.isCapitalized
    ? undefined
    : CONJUNCTIONS.matchAt(tokens, index);
  if (conjunction && index + conjunction.length < tokens.length) return conjunction.length;
  return isListSeparator(tokens[index]) ? 1 : 0;
}

/** True where a typed item follows a complete one with no separator: "actor Buyer role Seller". */
function startsTypedItem(tokens: Tokens, index: number, item: Tokens): boolean {
  const itemTypeIndex = skipDeterminer(item);
  const itemType = TYPE_WORDS.matchAt(item, itemTypeIndex);
  const isComplete = itemType
    ? itemTypeIndex + itemType.length < item.length
    : TYPE_WORDS.matchBefore(item) !== undefined;
  const isNameExpected = NAMING_MARKERS.matchBefore(item) ?? LINKING_WORDS.matchBefore(item);
  if (!isComplete || (isNameExpected && item.at(-1)?.key !== 'a')) return false;

  const typeIndex = skipDeterminer(tokens, index);
  const type = TYPE_WORDS.matchAt(tokens, typeIndex);
  if (!type) return !itemType && isWord(tokens[index], 'a', 'an');
  const looseIndex = typeIndex + type.length;
  if (NAMING_MARKERS.matchAt(tokens, looseIndex)) return true;
  if (looseIndex === tokens.length || isListSeparator(tokens[looseIndex])) return false;
  if (typeIndex > index) return DETERMINERS.matchAt(tokens, index)?.value === 0;
  if (tokens[index]?.isCapitalized) return false;
  if (type.value.strength === STRENGTH.full) return true;
  if (tokens[index - 1]?.isCapitalized && tokens[looseIndex]?.isCapitalized) return true;
  const isSureType = type.value.strength === STRENGTH.strong || type.value === itemType?.value;
  return isSureType && hasTypedLastItem(tokens, looseIndex);
}

/** "… and process Checkout" shows that the words before it are a list, not one name. */
function hasTypedLastItem(tokens: Tokens, startIndex: number): boolean {
  const andIndex = tokens.findIndex((token, index) => index > startIndex && isListSeparator(token));
  return andIndex !== -1 && TYPE_WORDS.matchAt(tokens, andIndex + 1) !== undefined;
}

/** Splits at commas, at "and" and before a new type, but never inside a known name. */
export function splitListItems(tokens: Tokens, names: KnownNames): ListItem[] {
  let item: ListItem = { tokens: [], separators: [] };
  const items = [item];
  for (let index = 0; index < tokens.length;) {
    const separatorLength = getSeparatorLength(tokens, index);
    if (
      item.tokens.length > 0 &&
      (separatorLength > 0 || startsTypedItem(tokens, index, item.tokens))
    ) {
      item = { tokens: [], separators: [] };
      items.push(item);
    }
    const length =
      separatorLength ||
      Math.max(
        names.getLengthAt(tokens, index),
        FIXED_PAIRS.matchAt(tokens, index)?.length ?? 0,
        TYPE_WORDS.matchAt(tokens, index)?.length ?? 1,
      );
    (separatorLength > 0 ? item.separators : item.tokens).push(
      ...tokens.slice(index, index + length),
    );
    index += length;
  }
  return items.filter(({ tokens: itemTokens }) => itemTokens.length > 0);
}

export function followsAnd(item: ListItem | undefined): boolean {
  return item?.separators.some(({ kind }) => kind === 'word') ?? false;
}

export function followsComma(item: ListItem | undefined): boolean {
  return item?.separators.some(({ kind }) => kind === 'comma') ?? false;
}

export function joinItems(first: ListItem, second: ListItem): ListItem {
  return { ...first, tokens: [...first.tokens, ...second.separators, ...second.tokens] };
}
