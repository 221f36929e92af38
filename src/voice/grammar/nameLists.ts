import { createNameMention, type Mention } from '../statement';
import { isListSeparator, isWord, type Token, type Tokens } from '../token';
import { ACTIVITY_VERBS } from '../vocabulary/actionVerbs';
import {
  FIXED_COMPOUNDS,
  HEAD_NOUNS,
  LINKING_WORDS,
  MODIFIERS,
  PROPER_SPELLINGS,
} from '../vocabulary/nameWords';
import { findNounTypes } from '../vocabulary/nounTypes';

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

/** Starts a name at each verb, except one that is the object of the verb before it: "receive order". */
function splitActivities(tokens: Tokens): Tokens[] {
  let startIndex = 0;
  return splitBefore(tokens, (index) => {
    const isObject =
      findNounTypes(tokens, index + 1) && (index === startIndex + 1 || index === tokens.length - 1);
    const isBoundary = ACTIVITY_VERBS.matchAt(tokens, index) !== undefined && !isObject;
    if (isBoundary) startIndex = index;
    return isBoundary;
  });
}

/** True when `tokens` could be one name or several. */
function hasPossibleBoundary(tokens: Tokens): boolean {
  return tokens.some((_, index) => index > 0 && !isInsideCompound(tokens, index));
}

/**
 * Divides the names before the "and" of a list that was spoken without commas. `lastItem` is the
 * name after the "and", and `itemCount` the number of names in `tokens` if the speaker stated it.
 */
function splitNewNames(tokens: Tokens, lastItem: Tokens, itemCount?: number): Tokens[] {
  if (itemCount === 1) return [tokens];
  if (itemCount === tokens.length || tokens.every(({ key }) => key.length === 1))
    return splitBefore(tokens, () => true);

  if (ACTIVITY_VERBS.matchAt(tokens, 0) && lastItem.length > 1) return splitActivities(tokens);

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

/** The words between two separators. It may turn out to be half a name, or several. */
interface ListItem {
  tokens: Token[];
  /** The comma and "and" before the item. */
  separators: Token[];
}

function splitItems(tokens: Tokens): ListItem[] {
  const items: ListItem[] = [];
  let item: ListItem = { tokens: [], separators: [] };
  let compoundEndIndex = 0;
  tokens.forEach((token, index) => {
    const compoundLength = FIXED_COMPOUNDS.matchAt(tokens, index)?.length ?? 0;
    compoundEndIndex = Math.max(compoundEndIndex, index + compoundLength);
    const isSeparator = isListSeparator(token) && index >= compoundEndIndex;
    // The article of "check the stock" is inside a name, and that of "the board the union" is not.
    const startsItem =
      isWord(token, 'the', 'our') &&
      findNounTypes(tokens, index) &&
      item.tokens.length > 0 &&
      !ACTIVITY_VERBS.matchAll(item.tokens);
    if ((isSeparator || startsItem) && item.tokens.length > 0) {
      items.push(item);
      item = { tokens: [], separators: [] };
    }
    const isArticle =
      item.tokens.length === 0 && isWord(token, 'the', 'our', 'to') && !token.isCapitalized;
    if (!isArticle) (isSeparator ? item.separators : item.tokens).push(token);
  });
  return [...items, item];
}

function followsComma({ separators }: ListItem): boolean {
  return separators.some(({ kind }) => kind === 'comma');
}

/** Joins the halves of "Sales and Marketing" wherever the list's own "and" is elsewhere. */
function joinInnerAnds(items: readonly ListItem[]): ListItem[] {
  if (!items.some(followsComma)) return [...items];
  const finalIndex = items.findLastIndex(followsComma);
  const hasSerialComma = items[finalIndex]?.separators.some(({ kind }) => kind === 'word');
  const joined: ListItem[] = [];
  items.forEach((item, index) => {
    const isFinalAnd = !hasSerialComma && index === finalIndex + 1;
    const previous = followsComma(item) || isFinalAnd ? undefined : joined.pop();
    joined.push(
      previous
        ? { ...previous, tokens: [...previous.tokens, ...item.separators, ...item.tokens] }
        : item,
    );
  });
  return joined;
}

/** The names that share a plural type: "Buyer, Seller and Broker". `count` is their stated number. */
export function splitNameList(tokens: Tokens, count?: number): Mention[] {
  const items = splitItems(tokens);
  const [first, ...rest] = items.length === count ? items : joinInnerAnds(items);
  if (!first) return [];
  const isUndelimitedList = !rest.some(followsComma) && rest.length <= 1;
  const firstNames = isUndelimitedList
    ? splitNewNames(first.tokens, rest[0]?.tokens ?? [], count && count - rest.length)
    : [first.tokens];
  const hasGuessedBoundary = isUndelimitedList && !count && hasPossibleBoundary(first.tokens);
  return [
    ...firstNames.map((name) => ({ ...createNameMention(name), hasGuessedBoundary })),
    ...rest.map((item) => createNameMention(item.tokens)),
  ];
}
