import type { Token, Tokens } from '../token';
import {
  ACTION_VERBS,
  HEAD_NOUNS,
  LINKING_WORDS,
  MODIFIERS,
  PROPER_SPELLINGS,
} from '../vocabulary/nameWords';
import type { KnownNames } from './knownNames';

const MAX_COMPOUND_LENGTH = 3;

function splitBefore(tokens: Tokens, isBoundary: (index: number) => boolean): Tokens[] {
  const items: Token[][] = [];
  tokens.forEach((token, index) => {
    if (index === 0 || isBoundary(index)) items.push([]);
    items.at(-1)?.push(token);
  });
  return items;
}

/** An acronym or an agent noun, which is usually a whole name: "CRM", "Buyer". */
function isStandaloneWord(token: Token | undefined): boolean {
  if (!token) return false;
  return !!PROPER_SPELLINGS.matchAll([token]) || /[a-z]{3}(er|or|ee|ant|ent)s?$/.test(token.key);
}

function isInsideCompound(tokens: Tokens, index: number): boolean {
  const [previous, current] = [tokens[index - 1], tokens[index]];
  return Boolean(
    HEAD_NOUNS.matchAt(tokens, index) ??
    MODIFIERS.matchBefore(tokens, index) ??
    LINKING_WORDS.matchAt(tokens, index) ??
    LINKING_WORDS.matchBefore(tokens, index) ??
    (/^\d/.test(current?.key ?? '') || (previous?.isCapitalized && !current?.isCapitalized)),
  );
}

/** True when `tokens` could be one name or several. */
export function hasPossibleBoundary(tokens: Tokens): boolean {
  return tokens.some((_, index) => index > 0 && !isInsideCompound(tokens, index));
}

/**
 * Divides the names before the "and" of a list that was spoken without commas. `lastItem` is the
 * name after the "and", and `itemCount` the number of names in `tokens` if the speaker stated it.
 */
export function splitNewNames(tokens: Tokens, lastItem: Tokens, itemCount?: number): Tokens[] {
  if (itemCount === 1) return [tokens];
  if (itemCount === tokens.length || tokens.every(({ key }) => key.length === 1))
    return splitBefore(tokens, () => true);

  const isVerbAt = (index: number) => ACTION_VERBS.matchAt(tokens, index) !== undefined;
  if (isVerbAt(0) && lastItem.length > 1)
    return splitBefore(tokens, (index) => isVerbAt(index) && !isVerbAt(index - 1));

  const items = splitBefore(tokens, (index) => !isInsideCompound(tokens, index));
  if (items.length === itemCount) return items;
  const itemLength = itemCount ? tokens.length / itemCount : lastItem.length;
  const hasOnlyWholeNames = items.every((item) =>
    item.length === 1 ? isStandaloneWord(item[0]) : item.length <= MAX_COMPOUND_LENGTH,
  );
  if (hasOnlyWholeNames && !itemCount) return items;
  // An acronym is a name by itself unless a word continues it: "dns email", but "dns server".
  const hasAcronym = items.some((item) => PROPER_SPELLINGS.matchAll(item));
  if (hasAcronym && !itemCount) return items;
  if (Number.isInteger(itemLength) && itemLength > 1 && tokens.length % itemLength === 0)
    return splitBefore(tokens, (index) => index % itemLength === 0);
  // A speaker who writes capitals would also have written the comma.
  const isCapitalizedPair = tokens.length === 2 && tokens.every((token) => token.isCapitalized);
  return isCapitalizedPair ? [tokens] : items;
}

/** Divides `tokens` into known names, or returns undefined when any word is left over. */
export function splitKnownNames(tokens: Tokens, names: KnownNames): Tokens[] | undefined {
  const items: Tokens[] = [];
  for (let index = 0; index < tokens.length;) {
    if (tokens[index]?.key === 'the' && names.getLengthAt(tokens, index) === 0) index += 1;
    const length = names.getLengthAt(tokens, index);
    if (length === 0) return undefined;
    items.push(tokens.slice(index, index + length));
    index += length;
  }
  return items;
}
