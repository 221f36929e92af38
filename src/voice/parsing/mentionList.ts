import type { Mention } from '../statement';
import type { Tokens } from '../token';
import { DEFINITE_ARTICLES } from '../vocabulary/functionWords';
import { HEAD_NOUNS } from '../vocabulary/nameWords';
import { STRENGTH, type TypeWord } from '../vocabulary/typeWords';
import { dropAccidentalType, shareTypes } from './adjustTypes';
import { hasPossibleBoundary, splitKnownNames, splitNewNames } from './bareList';
import type { KnownNames } from './knownNames';
import { followsAnd, followsComma, joinItems, splitListItems, type ListItem } from './listItems';
import {
  createNameMention,
  hasDeterminer,
  hasNamingMarker,
  isKnownMention,
  parseMention,
  trimArticle,
} from './mention';

/** A declaration introduces its names. A reference prefers the known ones. */
export type ListRole = 'declaration' | 'reference';

function createTypedMention(nameTokens: Tokens, typeWord: TypeWord): Mention {
  return { ...createNameMention(trimArticle(nameTokens)), typeWord, typePosition: 'before' };
}

/** Joins the halves of "Sales and Marketing" wherever the list's own "and" is elsewhere. */
function joinInnerAnds(items: readonly ListItem[]): ListItem[] {
  if (!items.some(followsComma)) return [...items];
  const finalIndex = items.findLastIndex(followsComma);
  const hasSerialComma = followsAnd(items[finalIndex]);
  const joined: ListItem[] = [];
  items.forEach((item, index) => {
    const isFinalAnd = !hasSerialComma && index === finalIndex + 1;
    const previous = followsComma(item) || isFinalAnd ? undefined : joined.pop();
    joined.push(previous ? joinItems(previous, item) : item);
  });
  return joined;
}

/** The names that share one type: "Buyer, Seller and Broker". */
function parseNames(items: readonly ListItem[], typeWord: TypeWord, count?: number): Mention[] {
  const [first, ...rest] = items.length === count ? items : joinInnerAnds(items);
  if (!first) return [];
  const [last] = rest;
  const isBareList = !rest.some(followsComma) && rest.length <= 1;
  const firstNames = isBareList
    ? splitNewNames(first.tokens, last?.tokens ?? [], count && count - rest.length)
    : [first.tokens];
  const isGuessed = isBareList && !count && hasPossibleBoundary(first.tokens);
  return [
    ...firstNames.map((tokens) => ({ ...createTypedMention(tokens, typeWord), isGuessed })),
    ...rest.map(({ tokens }) => createTypedMention(tokens, typeWord)),
  ];
}

export function parseNameList(tokens: Tokens, typeWord: TypeWord, names: KnownNames): Mention[] {
  const items = splitListItems(tokens, names);
  if (typeWord.isPlural || items.some(followsComma)) return parseNames(items, typeWord);
  return items.length === 0 ? [] : [createTypedMention(items.reduce(joinItems).tokens, typeWord)];
}

/** False for the rest of a name or of a list that `head` began: "… and Customer service". */
function startsOwnGroup(mention: Mention, head: Mention): boolean {
  const { typeWord, typePosition, phraseTokens, nameTokens } = mention;
  if (mention.pronoun || mention.repeatsType || hasNamingMarker(mention)) return true;
  if (hasDeterminer(mention)) {
    const isNameExpected = head.typeWord?.isPlural || head.nameTokens.length === 0;
    return !!typeWord || !isNameExpected || !DEFINITE_ARTICLES.matchAt(mention.tokens, 0);
  }
  if (!typeWord || nameTokens.length === 0) return typeWord?.strength === STRENGTH.full;
  if (typeWord.strength === STRENGTH.full) return true;
  if (typePosition === 'after' || phraseTokens[0]?.isCapitalized) return false;
  if (typeWord.strength === STRENGTH.strong || typeWord.isPlural) return true;
  if (HEAD_NOUNS.matchAll(nameTokens) && !nameTokens[0]?.isCapitalized) return false;
  return !head.typeWord?.isPlural || !!nameTokens[0]?.isCapitalized;
}

/** "business roles Buyer, Seller and Broker", or "capability Research and Development". */
function parseTypeFirstGroup(
  head: Mention,
  typeWord: TypeWord,
  followers: readonly ListItem[],
  names: KnownNames,
): Mention[] {
  const isNamed = head.nameTokens.length > 0;
  const first: ListItem = { tokens: [...head.nameTokens], separators: [] };
  const items = isNamed ? [first, ...followers] : followers;
  if (items.length === 0) return [head];
  const hasComma = items.slice(1).some(followsComma);
  if (typeWord.isPlural || (hasComma && items.some(followsAnd)))
    return parseNames(items, typeWord, head.count);

  const commaIndex = items.findIndex((item, index) => index > 0 && followsComma(item));
  const nameItems = hasComma ? items.slice(0, commaIndex) : items;
  const others = items.slice(nameItems.length).map(({ tokens }) => parseMention(tokens, names));
  if (isNamed && nameItems.length === 1) return [head, ...others];
  return [createTypedMention(nameItems.reduce(joinItems).tokens, typeWord), ...others];
}

/** "the Buyer and Seller roles", or "a Research and Development capability". */
function parseTypeLastGroup(items: readonly ListItem[], names: KnownNames): Mention[] {
  const mention = parseMention(items.reduce(joinItems).tokens, names);
  if (!mention.typeWord?.isPlural) return [mention];
  return parseNameList(mention.nameTokens, mention.typeWord, names);
}

export function parseMentionList(tokens: Tokens, names: KnownNames, role: ListRole): Mention[] {
  const items = splitListItems(tokens, names);
  const parsed = items.map((item) => parseMention(item.tokens, names));
  const isReference = (mention: Mention) =>
    role === 'reference' &&
    isKnownMention(mention, names) &&
    (!mention.typeWord?.isPlural || names.has(mention.phraseTokens));
  const findIndexAfter = (startIndex: number, predicate: (mention: Mention) => boolean) => {
    const index = parsed.findIndex((mention, other) => other > startIndex && predicate(mention));
    return index === -1 ? parsed.length : index;
  };

  const mentions: Mention[] = [];
  let endIndex = 0;
  parsed.forEach((head, index) => {
    if (index < endIndex) return;
    endIndex = index + 1;
    const knownNames =
      role === 'reference' && followsAnd(items[index + 1]) && !isReference(head)
        ? splitKnownNames(head.tokens, names)
        : undefined;
    const typedIndex = findIndexAfter(index, (next) => !!next.typeWord || hasDeterminer(next));
    const typed = parsed[typedIndex];
    const isSharedType =
      typed?.typePosition === 'after' &&
      !hasDeterminer(typed) &&
      !names.has(typed.phraseTokens) &&
      (typed.typeWord?.isPlural || !isReference(head));

    if (knownNames) {
      mentions.push(...knownNames.map(createNameMention));
    } else if (!head.typeWord && !head.pronoun && isSharedType) {
      endIndex = typedIndex + 1;
      mentions.push(...parseTypeLastGroup(items.slice(index, endIndex), names));
    } else if (head.typeWord && head.typePosition === 'before' && !isReference(head)) {
      const isList = head.typeWord.isPlural;
      endIndex = findIndexAfter(
        index,
        (next) => startsOwnGroup(next, head) || (!isList && isReference(next)),
      );
      const followers = items.slice(index + 1, endIndex);
      mentions.push(...parseTypeFirstGroup(head, head.typeWord, followers, names));
    } else {
      mentions.push(head);
    }
  });
  return role === 'reference' ? mentions.map(dropAccidentalType) : shareTypes(mentions);
}
