import { formatName } from '../naming';
import type { Mention, Relation } from '../statement';
import { isWord, type Tokens } from '../token';
import { NAMING_MARKERS, PRONOUNS } from '../vocabulary/functionWords';
import { createPhraseSet } from '../vocabulary/phraseTable';
import { RELATIONSHIP_NOUNS, type Meaning } from '../vocabulary/relationshipWords';
import type { KnownNames } from './knownNames';
import { createPronounMention, isKnownMention, skipDeterminer } from './mention';
import { parseMentionList } from './mentionList';

const INSTRUMENT_PREPOSITIONS = createPhraseSet('with, using, via, as, by, through, of type');

/** Names that say nothing about what flows. */
const GENERIC_PAYLOADS = createPhraseSet('a flow, something, things, stuff');

export function parseReferences(tokens: Tokens, names: KnownNames): Mention[] {
  return parseMentionList(tokens, names, 'reference');
}

export function isKnownList(tokens: Tokens, names: KnownNames): boolean {
  return parseReferences(tokens, names).every((mention) => isKnownMention(mention, names));
}

/**
 * Splits at one of `keys`. A name can hold such a word too ("Order to cash"), so the split with the
 * most known names on its sides is taken, and of those the one at the earliest key.
 */
export function splitAtPreposition(
  tokens: Tokens,
  keys: readonly string[],
  names: KnownNames,
): [Tokens, Tokens] | undefined {
  let best: { sides: [Tokens, Tokens]; score: number } | undefined;
  for (const key of keys) {
    for (let index = 1; index < tokens.length - 1; index += 1) {
      if (!isWord(tokens[index], key)) continue;
      const sides: [Tokens, Tokens] = [tokens.slice(0, index), tokens.slice(index + 1)];
      const score = sides.filter((side) => isKnownList(side, names)).length;
      if (score === 2) return sides;
      if (!best || score > best.score) best = { sides, score };
    }
    if (best) break;
  }
  return best?.sides;
}

export function formatPayload(tokens: Tokens): string | undefined {
  if (GENERIC_PAYLOADS.matchAll(tokens)) return undefined;
  const startIndex = isWord(tokens[0], 'of') ? 1 : NAMING_MARKERS.skipForward(tokens);
  const endIndex = isWord(tokens.at(-1), 'on', 'over', 'back') ? -1 : undefined;
  return formatName(tokens.slice(skipDeterminer(tokens, startIndex), endIndex)) || undefined;
}

/** "Billing called orders": after a known name, the marker names the relationship. */
export function splitTrailingName(tokens: Tokens, names: KnownNames): [Tokens, string | undefined] {
  const index = tokens.findLastIndex((_, other) => NAMING_MARKERS.matchAt(tokens, other));
  if (index < 1 || !names.hasNameBefore(tokens, index)) return [tokens, undefined];
  return [tokens.slice(0, index), formatPayload(tokens.slice(index))];
}

/** "… with a flow relationship". */
function splitTrailingNoun(tokens: Tokens): [Tokens, readonly Meaning[] | undefined] {
  const noun = RELATIONSHIP_NOUNS.matchBefore(tokens);
  if (!noun) return [tokens, undefined];
  const nounIndex = tokens.length - noun.length;
  const phraseIndex = nounIndex - (isWord(tokens[nounIndex - 1], 'a', 'an') ? 1 : 0);
  const preposition = INSTRUMENT_PREPOSITIONS.matchBefore(tokens, phraseIndex);
  if (!preposition) return [tokens, undefined];
  return [tokens.slice(0, phraseIndex - preposition.length), noun.value];
}

/** "A to B", "from A to B", "between A and B" or "them", with an optional type and name. */
export function parseEnds(
  body: Tokens,
  defaultMeanings: readonly Meaning[],
  names: KnownNames,
): Relation | undefined {
  const [unnamed, name] = splitTrailingName(body, names);
  const [untyped, meanings = defaultMeanings] = splitTrailingNoun(unnamed);
  const tokens = untyped.slice(
    isWord(untyped[0], 'from', 'between', 'up') ? 1 : 0,
    isWord(untyped.at(-1), 'together', 'up') ? -1 : undefined,
  );
  if (PRONOUNS.matchAll(tokens) === 'lastGroup') {
    const subjects = [createPronounMention('secondLast', tokens)];
    return { subjects, objects: [createPronounMention('last', tokens)], meanings, name };
  }
  const mentions = parseReferences(tokens, names);
  const isKnownPair = mentions.length === 2 && mentions.every((one) => names.has(one.phraseTokens));
  if (isKnownPair)
    return { subjects: mentions.slice(0, 1), objects: mentions.slice(1), meanings, name };

  const sides = splitAtPreposition(tokens, ['to', 'with', 'from', 'and', '2', 'two', 'too'], names);
  if (!sides) return undefined;
  const [subjects = [], objects = []] = sides.map((side) =>
    parseReferences(isWord(side.at(-1), 'up') ? side.slice(0, -1) : side, names),
  );
  return { subjects, objects, meanings, name };
}

/** "orders from A to B": what precedes "from" or "between" names the relationship. */
export function parseNamedEnds(
  tokens: Tokens,
  meanings: readonly Meaning[],
  names: KnownNames,
): Relation | undefined {
  const endsIndex = tokens.findIndex((token) => isWord(token, 'from', 'between'));
  if (endsIndex === -1) return undefined;
  const relation = parseEnds(tokens.slice(endsIndex), meanings, names);
  const name = formatPayload(tokens.slice(0, endsIndex));
  return relation && { ...relation, name: name ?? relation.name };
}

/** The "a flow" of "a flow from A to B", at `index`. */
export function matchRelationshipNoun(tokens: Tokens, index: number) {
  const nounIndex = skipDeterminer(tokens, index);
  const noun = RELATIONSHIP_NOUNS.matchAt(tokens, nounIndex);
  if (!noun) return undefined;
  const endIndex = nounIndex + noun.length;
  const hasEnds =
    isWord(tokens[endIndex], 'from', 'between', 'of') || NAMING_MARKERS.matchAt(tokens, endIndex);
  return hasEnds ? { meanings: noun.value, endIndex } : undefined;
}

export function parseNounRelation(tokens: Tokens, names: KnownNames): Relation | undefined {
  const noun = matchRelationshipNoun(tokens, 0);
  return noun && parseNamedEnds(tokens.slice(noun.endIndex), noun.meanings, names);
}
