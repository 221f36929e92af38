import { formatName } from '../naming';
import { UNKNOWN_STATEMENT, type Mention, type Relation, type Statement } from '../statement';
import { isWord, type Tokens } from '../token';
import { NAMING_MARKERS, PRONOUNS, RELATIVE_PRONOUNS } from '../vocabulary/functionWords';
import { createPhraseSet } from '../vocabulary/phraseTable';
import { RELATIONSHIP_NOUNS, type Meaning, type Verb } from '../vocabulary/relationshipWords';
import type { KnownNames } from './knownNames';
import { createPronounMention, isKnownMention, parseTypeOnly, skipDeterminer } from './mention';
import { parseMentionList, parseNameList } from './mentionList';

const INSTRUMENT_PREPOSITIONS = createPhraseSet('with, using, via, as, by, through, of type');

/** Names that say nothing about what flows. */
const GENERIC_PAYLOADS = createPhraseSet('a flow, something, things, stuff');

export function parseReferences(tokens: Tokens, names: KnownNames): Mention[] {
  return parseMentionList(tokens, names, 'reference');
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
  const isKnown = (side: Tokens) =>
    parseReferences(side, names).every((mention) => isKnownMention(mention, names));
  let best: { sides: [Tokens, Tokens]; score: number } | undefined;
  for (const key of keys) {
    for (let index = 1; index < tokens.length - 1; index += 1) {
      if (!isWord(tokens[index], key)) continue;
      const sides: [Tokens, Tokens] = [tokens.slice(0, index), tokens.slice(index + 1)];
      const score = sides.filter(isKnown).length;
      if (score === 2) return sides;
      if (!best || score > best.score) best = { sides, score };
    }
    if (best) break;
  }
  return best?.sides;
}

function formatPayload(tokens: Tokens): string | undefined {
  if (GENERIC_PAYLOADS.matchAll(tokens)) return undefined;
  const startIndex = isWord(tokens[0], 'of') ? 1 : NAMING_MARKERS.skipForward(tokens);
  return formatName(tokens.slice(skipDeterminer(tokens, startIndex))) || undefined;
}

/** "Billing called orders": after a known name, the marker names the relationship. */
function splitTrailingName(tokens: Tokens, names: KnownNames): [Tokens, string | undefined] {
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

/** "a flow from A to B". */
export function parseNounRelation(tokens: Tokens, names: KnownNames): Relation | undefined {
  const nounIndex = skipDeterminer(tokens);
  const noun = RELATIONSHIP_NOUNS.matchAt(tokens, nounIndex);
  if (!noun) return undefined;
  const rest = tokens.slice(nounIndex + noun.length);
  const isNoun = isWord(rest[0], 'from', 'between', 'of') || NAMING_MARKERS.matchAt(rest, 0);
  return isNoun ? parseNamedEnds(rest, noun.value, names) : undefined;
}

export function parseSubjects(tokens: Tokens, names: KnownNames): Mention[] {
  if (tokens.length === 0) return [createPronounMention('previousSubject')];
  if (RELATIVE_PRONOUNS.matchAll(tokens)) return [createPronounMention('previousObject', tokens)];
  return parseReferences(tokens, names);
}

/** "CRM is an application component", or "Gold customer is a Customer". */
export function parseDefinition(subject: Tokens, object: Tokens, names: KnownNames): Statement {
  const typeWord = parseTypeOnly(object);
  const subjects = parseSubjects(subject, names);
  const [first] = subjects;
  const [elementType] = typeWord?.types ?? [];
  if (first?.pronoun && elementType) return { kind: 'changeType', mention: first, elementType };
  if (typeWord) return { kind: 'add', mentions: parseNameList(subject, typeWord, names) };
  const objects = parseReferences(object, names);
  if (!objects.every((mention) => isKnownMention(mention, names))) return UNKNOWN_STATEMENT;
  return { kind: 'relate', subjects, objects, meanings: [{ type: 'specialization' }] };
}

export function parseVerbRelation(
  subject: Tokens,
  verb: Verb,
  object: Tokens,
  names: KnownNames,
): Relation | undefined {
  if (verb.isSubjectPayload) {
    const relation = parseEnds(object, verb.meanings, names);
    if (relation) return { ...relation, name: formatPayload(subject) };
  }
  const subjects = parseSubjects(subject, names);
  const sides = names.has(object)
    ? undefined
    : splitAtPreposition(object, verb.prepositions, names);
  const objects = parseReferences(sides?.[1] ?? object, names);
  if (objects.length === 0) return undefined;
  if (verb.isSubjectPayload)
    return { subjects: objects, objects: subjects, meanings: verb.meanings };
  if (!sides) return { subjects, objects, meanings: verb.meanings };
  // "reads orders from Billing" is a flow when Billing is not an object that can be read.
  const flow: Meaning = { type: 'flow', isReversed: verb.prepositions.includes('from') };
  return { subjects, objects, meanings: [...verb.meanings, flow], name: formatPayload(sides[0]) };
}
