import type { Mention } from '../statement';
import { isWord, type Tokens } from '../token';
import {
  DETERMINERS,
  NAMING_MARKERS,
  PRONOUNS,
  TYPE_ADJECTIVES,
  TYPE_SUBSTITUTES,
  type Pronoun,
} from '../vocabulary/functionWords';
import { TYPE_WORD_COMPOUNDS } from '../vocabulary/nameWords';
import { STRENGTH, TYPE_WORDS, type TypeWord } from '../vocabulary/typeWords';
import type { KnownNames } from './knownNames';

type TypeAndName = Pick<Mention, 'typeWord' | 'typePosition' | 'nameTokens'>;

export function createPronounMention(pronoun: Pronoun, tokens: Tokens = []): Mention {
  return { tokens, phraseTokens: tokens, nameTokens: tokens, pronoun };
}

export function createNameMention(tokens: Tokens): Mention {
  return { tokens, phraseTokens: tokens, nameTokens: tokens };
}

/** The index after the determiner at `index`, and after adjectives that precede a type. */
export function skipDeterminer(tokens: Tokens, index = 0): number {
  const determiner = DETERMINERS.matchAt(tokens, index);
  const startIndex = index + (determiner?.length ?? 0);
  const typeIndex = TYPE_ADJECTIVES.skipForward(tokens, startIndex);
  const type = TYPE_WORDS.matchAt(tokens, typeIndex)?.value;
  // A number is a count only before a type that agrees with it. Otherwise it is part of a name.
  if (determiner?.value && type?.isPlural !== determiner.value > 1) return index;
  return type ? typeIndex : startIndex;
}

/** The type when `tokens` hold nothing else: "a business actor". */
export function parseTypeOnly(tokens: Tokens): TypeWord | undefined {
  return TYPE_WORDS.matchAll(tokens.slice(skipDeterminer(tokens)));
}

/** "an external business actor called Supplier": the last type before the marker counts. */
function splitAtNamingMarker(tokens: Tokens): TypeAndName | undefined {
  const markerIndex = tokens.findIndex((_, index) => NAMING_MARKERS.matchAt(tokens, index));
  if (markerIndex === -1) return undefined;
  const type = TYPE_WORDS.matchBefore(tokens, markerIndex) ?? TYPE_WORDS.matchAt(tokens, 0);
  const nameTokens = tokens.slice(NAMING_MARKERS.skipForward(tokens, markerIndex));
  return { typeWord: type?.value, typePosition: 'before', nameTokens };
}

/** A capital keeps the article: "The Hague". */
export function trimArticle(tokens: Tokens): Tokens {
  const isArticle = isWord(tokens[0], 'the', 'our') && !tokens[0]?.isCapitalized;
  return isArticle && tokens.length > 1 ? tokens.slice(1) : tokens;
}

/** "a role for the buyer", "the goal of reducing costs", "a goal to reduce costs". */
function skipNamePreposition(tokens: Tokens): Tokens {
  const [first, ...rest] = tokens;
  const isPreposition = isWord(first, 'for', 'of', 'to') && !first?.isCapitalized;
  return trimArticle(isPreposition && rest.length > 0 ? rest : tokens);
}

/** With a type word at both ends, the surer one is the type and the other is part of the name. */
function splitAtTypeWord(tokens: Tokens, hasDeterminer: boolean): TypeAndName {
  // In "app Event Store" the capital starts the name, so the type is not "app event".
  const startsName =
    (!tokens[0]?.isCapitalized && tokens[1]?.isCapitalized) ||
    (isWord(tokens[0], 'app', 'application') && TYPE_WORD_COMPOUNDS.matchAll(tokens.slice(1)));
  const shortType = startsName ? TYPE_WORDS.matchAt(tokens.slice(0, 1), 0) : undefined;
  const before = shortType ?? TYPE_WORDS.matchAt(tokens, 0);
  const after = TYPE_WORDS.matchBefore(tokens);
  const getScore = ({ strength }: TypeWord, index: number) =>
    strength - (tokens[index]?.isCapitalized ? 1.5 : 0);
  // "a product launch event" names the type last, and "product Launch event" names it first.
  const tieBreaker = hasDeterminer && before?.value.strength === STRENGTH.weak ? 0.25 : -0.25;
  const isAfter =
    after !== undefined &&
    after.length < tokens.length &&
    (!before ||
      (before.length < tokens.length &&
        before.value.strength < STRENGTH.full &&
        getScore(after.value, tokens.length - after.length) + tieBreaker >
          getScore(before.value, 0)));

  if (isAfter) {
    const nameTokens = tokens.slice(0, -after.length);
    return { typeWord: after.value, typePosition: 'after', nameTokens };
  }
  if (!before) return { nameTokens: tokens };
  const nameTokens = skipNamePreposition(tokens.slice(before.length));
  return { typeWord: before.value, typePosition: 'before', nameTokens };
}

export function parseMention(tokens: Tokens, names: KnownNames): Mention {
  const pronoun = PRONOUNS.matchAll(tokens);
  const isAcronym = tokens[0]?.text === 'IT' && names.has(tokens);
  if (pronoun && !isAcronym) return createPronounMention(pronoun, tokens);

  const substituteLength = TYPE_SUBSTITUTES.matchAt(tokens, 0)?.length ?? 0;
  const looseIndex = NAMING_MARKERS.skipForward(tokens, substituteLength);
  if (substituteLength > 0 && looseIndex > substituteLength && looseIndex < tokens.length)
    return { ...createNameMention(tokens.slice(looseIndex)), tokens, repeatsType: true };

  const startIndex = skipDeterminer(tokens);
  if (startIndex >= tokens.length) return createNameMention(tokens);
  const phraseTokens = tokens.slice(startIndex);
  return {
    tokens,
    phraseTokens,
    count: (startIndex > 0 && DETERMINERS.matchAt(tokens, 0)?.value) || undefined,
    ...(splitAtNamingMarker(phraseTokens) ?? splitAtTypeWord(phraseTokens, startIndex > 0)),
  };
}

export function hasDeterminer(mention: Mention): boolean {
  return mention.phraseTokens.length < mention.tokens.length;
}

export function hasNamingMarker({ phraseTokens }: Mention): boolean {
  return phraseTokens.some((_, index) => NAMING_MARKERS.matchAt(phraseTokens, index));
}

/** True when the mention is a pronoun or holds a known name. */
export function isKnownMention(mention: Mention, names: KnownNames): boolean {
  const { pronoun, tokens, phraseTokens, nameTokens } = mention;
  return !!pronoun || names.has(tokens) || names.has(phraseTokens) || names.has(nameTokens);
}

/** True when the type is stated too clearly to be part of a name. */
export function hasExplicitType(mention: Mention): boolean {
  const { typeWord, typePosition } = mention;
  if (!typeWord) return false;
  return (
    hasDeterminer(mention) ||
    hasNamingMarker(mention) ||
    (typePosition === 'before' && typeWord.strength > STRENGTH.weak)
  );
}
