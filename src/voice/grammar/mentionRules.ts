import { createNameMention, createPronounMention, type Mentions } from '../statement';
import { isWord, type Tokens } from '../token';
import { GOAL_VERBS } from '../vocabulary/actionVerbs';
import {
  CORRECTION_MARKERS,
  DETERMINERS,
  NAMING_MARKERS,
  PRONOUNS,
  TYPE_SUBSTITUTES,
} from '../vocabulary/functionWords';
import { FIXED_COMPOUNDS, NON_ELEMENT_NOUNS } from '../vocabulary/nameWords';
import { findNounTypes } from '../vocabulary/nounTypes';
import { createListRule } from './listRules';
import { KNOWN_NAME, NEW_NAMES } from './nameRules';
import {
  addCost,
  matchAny,
  matchAnyWords,
  matchOptional,
  matchSequence,
  matchTable,
  matchWhere,
  type Rule,
} from './rule';
import {
  createTypeFirstRule,
  createTypeLastRule,
  createUnnamedRule,
  DETERMINER,
  TYPE,
  type Register,
} from './typedMentionRules';

const UNTYPED_NAME_COST = 2;

const PRONOUN = matchSequence(
  [matchTable(PRONOUNS)],
  ([pronoun], tokens): Mentions => [createPronounMention(pronoun, tokens)],
  (_, { tokens, words }, startIndex) =>
    isWord(tokens[startIndex], 'it') && words[startIndex]?.wordClass === 'content' ? 4 : 0.3,
);

/** A number before a singular is part of a name: "two factor authentication". */
function agreesWithCount(nameTokens: Tokens, count = 0): boolean {
  return count < 2 || /(s|people|staff)$/.test(nameTokens.at(-1)?.key ?? '');
}

/** "the CRM", "the CRM system". */
const KNOWN_MENTION = matchSequence(
  [DETERMINER, matchSequence([KNOWN_NAME, matchOptional(TYPE)], (_, tokens) => tokens)],
  ([count, nameTokens], tokens): Mentions | undefined =>
    agreesWithCount(nameTokens, count)
      ? [{ ...createNameMention(nameTokens), tokens, likelyTypes: findNounTypes(nameTokens) }]
      : undefined,
);

const UNTYPED_MENTION = matchSequence(
  [DETERMINER, NEW_NAMES.untyped],
  ([count, nameTokens], tokens): Mentions | undefined => {
    // "a new" is one determiner, so its second word starts no name.
    const startIndex = tokens.length - nameTokens.length;
    const determinerLength = DETERMINERS.matchAt(tokens, 0)?.length ?? 0;
    if (startIndex > 0 && startIndex < determinerLength) return undefined;
    if (!agreesWithCount(nameTokens, count)) return undefined;
    // The head of "part of the problem" is before the "of".
    const ofIndex = FIXED_COMPOUNDS.matchAt(nameTokens, 0)
      ? -1
      : nameTokens.findIndex((token) => isWord(token, 'of'));
    const headEndIndex = ofIndex === -1 ? nameTokens.length : ofIndex;
    const likelyTypes = findNounTypes(nameTokens) ?? findNounTypes(nameTokens, headEndIndex);
    const isNonElement =
      NON_ELEMENT_NOUNS.matchBefore(nameTokens, headEndIndex) && !nameTokens.at(-1)?.isCapitalized;
    if (isNonElement && !GOAL_VERBS.matchAt(nameTokens, 0) && (ofIndex > 0 || !likelyTypes))
      return undefined;
    const mention = { ...createNameMention(nameTokens), tokens, count: count || undefined };
    return [{ ...mention, likelyTypes }];
  },
  UNTYPED_NAME_COST,
);

/** "add a note" lacks its text, and with an inner article it is another request: "… and order a pizza". */
const UNTYPED_DECLARATION = addCost(UNTYPED_MENTION, ([mention]) =>
  mention?.nameTokens.some(
    (token, index) => isWord(token, 'a', 'an', 'the') || (index === 0 && isWord(token, 'note')),
  )
    ? Infinity
    : 2,
);

/** "a payment gateway called Stripe": the words before the marker suggest the type. */
const DESCRIBED_MENTION = matchSequence(
  [DETERMINER, NEW_NAMES.untyped, NAMING_MARKERS, NEW_NAMES.noun],
  ([, descriptionTokens, nameTokens], tokens): Mentions => [
    { ...createNameMention(nameTokens), tokens, likelyTypes: findNounTypes(descriptionTokens) },
  ],
  0.5,
);

const SUBSTITUTE_MENTION = matchSequence(
  [TYPE_SUBSTITUTES, NAMING_MARKERS, NEW_NAMES.noun],
  ([nameTokens], tokens): Mentions => [
    { ...createNameMention(nameTokens), tokens, repeatsType: true },
  ],
  -1,
);

/** A correction replaces the last mention's name, its type or both, and keeps what it does not state. */
function amendLastMention(mentions: Mentions, correction: Mentions): Mentions {
  const [previous, replacement] = [mentions.at(-1), correction[0]];
  if (!previous || !replacement) return mentions;
  const isUnnamed = replacement.nameTokens.length === 0;
  const amended = isUnnamed
    ? { ...createNameMention(previous.nameTokens), typeWord: replacement.typeWord }
    : {
        ...replacement,
        typeWord: replacement.typeWord ?? previous.typeWord,
        likelyTypes: replacement.likelyTypes ?? previous.likelyTypes,
      };
  return [...mentions.slice(0, -1), amended, ...correction.slice(1)];
}

export const CORRECTION = matchSequence(
  [
    `${CORRECTION_MARKERS}, no`,
    '[to, on, in, from, with, by, called, call it, it is, it is called]',
  ],
  () => true,
);

/** One noun phrase, which after a plural type names several elements, with its corrections. */
function createGroupRule(register: Register): Rule<Mentions> {
  const newGroup = matchAnyWords(
    createTypeFirstRule(register),
    createTypeLastRule(register),
    createUnnamedRule(register),
    SUBSTITUTE_MENTION,
    DESCRIBED_MENTION,
    register === 'command' ? UNTYPED_DECLARATION : UNTYPED_MENTION,
  );
  const group = matchAny(
    PRONOUN,
    register === 'command' ? addCost(KNOWN_MENTION, 2) : KNOWN_MENTION,
    newGroup,
  );
  const replacement = matchAny(UNTYPED_MENTION, addCost(createUnnamedRule('command'), -2), group);
  const amended = matchSequence([group, CORRECTION, replacement], ([mentions, , correction]) =>
    amendLastMention(mentions, correction),
  );
  const amendedTwice = matchSequence(
    [amended, CORRECTION, replacement],
    ([mentions, , correction]) => amendLastMention(mentions, correction),
  );
  return matchAny(
    group,
    matchWhere(({ hasCorrection }) => hasCorrection, matchAny(amended, amendedTwice)),
  );
}

export const MENTION = createGroupRule('description');
export const MENTIONS = createListRule(MENTION);
export const DECLARATIONS = createListRule(createGroupRule('command'));
