import { UNKNOWN_STATEMENT, type Mention, type Relation, type Statement } from '../statement';
import { isWord, joinTexts, type Tokens } from '../token';
import { RELATIVE_PRONOUNS } from '../vocabulary/functionWords';
import { ACTION_VERBS } from '../vocabulary/nameWords';
import { createPhraseSet } from '../vocabulary/phraseTable';
import type { Meaning, Verb } from '../vocabulary/relationshipWords';
import type { VerbAnchor } from './anchor';
import type { KnownNames } from './knownNames';
import { createPronounMention, parseTypeOnly, skipDeterminer } from './mention';
import { parseNameList } from './mentionList';
import {
  formatPayload,
  isKnownList,
  parseEnds,
  parseReferences,
  splitAtPreposition,
  splitTrailingName,
} from './parseRelation';

const ADJUNCT_MARKERS = createPhraseSet(
  'for, via, through, over, when, whenever, because, every, during, in order to, if',
);

export function parseSubjects(tokens: Tokens, names: KnownNames): Mention[] {
  if (tokens.length === 0) return [createPronounMention('previousSubject')];
  if (RELATIVE_PRONOUNS.matchAll(tokens)) return [createPronounMention('previousObject', tokens)];
  return parseReferences(tokens, names);
}

/** "CRM is an application component", or "Gold customer is a Customer". */
function parseDefinition(subject: Tokens, object: Tokens, names: KnownNames): Statement {
  const typeWord = parseTypeOnly(object);
  const subjects = parseSubjects(subject, names);
  const [first] = subjects;
  const [elementType] = typeWord?.types ?? [];
  if (first?.pronoun && elementType) return { kind: 'changeType', mention: first, elementType };
  if (typeWord) return { kind: 'add', mentions: parseNameList(subject, typeWord, names) };
  if (object.length === 0 || !isKnownList(object, names)) return UNKNOWN_STATEMENT;
  const objects = parseReferences(object, names);
  return { kind: 'relate', subjects, objects, meanings: [{ type: 'specialization' }] };
}

/** Splits "the Web shop to place orders" after the known name. */
function splitAdjunct(object: Tokens, names: KnownNames): [Tokens, string | undefined] {
  const index = object.findIndex(
    (token, other) =>
      (ADJUNCT_MARKERS.matchAt(object, other) ??
        (isWord(token, 'to') && ACTION_VERBS.matchAt(object, other + 1))) &&
      names.hasNameBefore(object, other),
  );
  if (index === -1 || isKnownList(object, names)) return [object, undefined];
  return [object.slice(0, index), joinTexts(object.slice(index))];
}

/** "Orders flow from Shop to Billing", or "Billing flows from Shop". */
function parsePayloadFirst(subject: Tokens, verb: Verb, object: Tokens, names: KnownNames) {
  const relation = parseEnds(object, verb.meanings, names);
  if (relation) return { ...relation, name: formatPayload(subject) };
  const subjects = parseReferences(object, names);
  return { subjects, objects: parseSubjects(subject, names), meanings: verb.meanings };
}

/** "the invoice to Billing" or "Billing the invoice", as what is transferred and the other end. */
function splitTransfer(
  object: Tokens,
  prepositions: readonly string[],
  names: KnownNames,
): [Tokens, Tokens] | undefined {
  if (names.has(object)) return undefined;
  const sides = splitAtPreposition(object, prepositions, names);
  if (sides || !prepositions.includes('to')) return sides;
  const looseIndex = skipDeterminer(object);
  const payloadIndex = looseIndex + names.getLengthAt(object, looseIndex);
  const hasRecipientFirst =
    payloadIndex > looseIndex && isWord(object[payloadIndex], 'the', 'a', 'an');
  return hasRecipientFirst
    ? [object.slice(payloadIndex), object.slice(0, payloadIndex)]
    : undefined;
}

function parseVerbRelation(
  subject: Tokens,
  verb: Verb,
  object: Tokens,
  names: KnownNames,
): Relation {
  if (verb.construction === 'payloadFirst') return parsePayloadFirst(subject, verb, object, names);
  const { meanings, prepositions } = verb;
  const subjects = parseSubjects(subject, names);
  const sides = splitTransfer(object, prepositions, names);
  const [named, ignoredText] = splitAdjunct(sides?.[1] ?? object, names);
  const [objectTokens, name] = splitTrailingName(named, names);
  const relation = {
    subjects,
    objects: parseReferences(objectTokens, names),
    meanings,
    ignoredText,
  };
  if (!sides) return { ...relation, name };
  // "reads orders from Billing" is a flow when Billing is not an object that can be read.
  const flow: Meaning = { type: 'flow', isReversed: prepositions.includes('from') };
  return { ...relation, meanings: [...meanings, flow], name: formatPayload(sides[0]) };
}

/** Parses a clause that a verb anchors. */
export function parseSentence(
  subject: Tokens,
  { verb, isUnsupported }: VerbAnchor,
  object: Tokens,
  names: KnownNames,
): Statement {
  if (isUnsupported) return UNKNOWN_STATEMENT;
  if (!verb) return parseDefinition(subject, object, names);
  if (verb.construction === 'rename') {
    const [mention, ...others] = parseSubjects(subject, names);
    const isComplete = mention && others.length === 0 && object.length > 0;
    return isComplete ? { kind: 'rename', mention, nameTokens: object } : UNKNOWN_STATEMENT;
  }
  const relation =
    verb.construction === 'reciprocal'
      ? object.length === 0 && parseEnds(subject, verb.meanings, names)
      : parseVerbRelation(subject, verb, object, names);
  return relation && relation.objects.length > 0
    ? { kind: 'relate', ...relation }
    : UNKNOWN_STATEMENT;
}
