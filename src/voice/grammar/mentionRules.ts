import { createNameMention, createPronounMention, type Mention, type Mentions } from '../statement';
import { isWord, type Tokens } from '../token';
import { ACTIVITY_GERUNDS, ACTIVITY_VERBS, GOAL_VERBS } from '../vocabulary/actionVerbs';
import {
  CORRECTION_MARKERS,
  DETERMINERS,
  NAMING_MARKERS,
  PRONOUNS,
  TYPE_SUBSTITUTES,
} from '../vocabulary/functionWords';
import { hasPluralEnding } from '../vocabulary/inflection';
import { FIXED_COMPOUNDS, NON_ELEMENT_NOUNS } from '../vocabulary/nameWords';
import { findNounTypes, PROCESS_TYPES } from '../vocabulary/nounTypes';
import { TYPE_WORDS } from '../vocabulary/typeWords';
import { KNOWN_NAME, NEW_NAMES } from './nameRules';
import {
  addCost,
  matchAny,
  matchAnyWords,
  matchList,
  matchOptional,
  matchSequence,
  matchTable,
  matchWhere,
  type Rule,
} from './rule';
import { precedesSeparator, precedesType } from './sentence';
import {
  createTypeFirstRule,
  createTypeLastRule,
  createUnnamedRule,
  DETERMINER,
  SEPARATOR,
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

/** Passes a type to its neighbor: "two actors, one called Alice …", "Billing, an app". */
function shareTypes(mentions: Mentions): Mentions {
  const shared: Mention[] = [];
  for (const mention of mentions) {
    const previous = shared.at(-1);
    const isBareName = previous?.tokens.length === previous?.nameTokens.length;
    const isApposition = mention.nameTokens.length === 0 && isWord(mention.tokens[0], 'a', 'an');
    if (mention.repeatsType && previous?.typeWord) {
      if (previous.nameTokens.length === 0 && previous.typeWord.isPlural) shared.pop();
      shared.push({ ...mention, typeWord: previous.typeWord });
    } else if (previous && isBareName && isApposition && !previous.typeWord && !previous.pronoun) {
      shared.splice(-1, 1, { ...previous, typeWord: mention.typeWord });
    } else {
      shared.push(mention);
    }
  }
  return shared;
}

/** "three apps" in "three apps, a CRM, an ERP and a shop" announces the list and is no item of it. */
function dropListHeading(mentions: Mentions): Mentions {
  const [heading, ...items] = mentions;
  if (!heading || items.length < 2) return mentions;
  const isCategory =
    TYPE_WORDS.matchAll(heading.phraseTokens)?.isPlural &&
    heading.count === undefined &&
    hasDeterminerOrType([heading]);
  if (heading.count !== items.length && !isCategory) return mentions;
  const types = heading.typeWord?.types ?? heading.likelyTypes;
  const isOfCategory = items.every(
    ({ likelyTypes }) => !likelyTypes || likelyTypes.some((type) => types?.includes(type)),
  );
  return isOfCategory
    ? items.map((item) => ({ ...item, likelyTypes: item.likelyTypes ?? types }))
    : mentions;
}

function hasDeterminerOrType([mention]: Mentions): boolean {
  return (
    !!mention &&
    (mention.typeWord !== undefined || mention.tokens.length > mention.phraseTokens.length)
  );
}

/** Speech has no commas, so items may also stand side by side, provided that an "and" follows. */
function createListRule(group: Rule<Mentions>): Rule<Mentions> {
  const separated = matchSequence([SEPARATOR, group], ([, mentions]) => mentions, 0.5);
  const adjacent = addCost(group, (mentions, { tokens, words }, startIndex) => {
    if (hasDeterminerOrType(mentions)) return 0.5;
    // The "backend" of "a node backend" starts no item.
    return words[startIndex]?.isHeadNoun && !hasPluralEnding(tokens[startIndex - 1]?.key ?? '')
      ? 4
      : 1;
  });
  const items = matchWhere(precedesSeparator, matchList(adjacent, adjacent));
  const next = matchAny(
    separated,
    matchSequence([items, separated], ([middle, last]) => [...middle, ...last]),
    matchWhere(
      precedesType,
      addCost(group, ([mention]) =>
        mention?.typeWord && mention.nameTokens.length > 0 ? 1.5 : Infinity,
      ),
    ),
  );
  return matchAny(
    matchSequence(['[both]', matchList(group, next)], ([mentions]) =>
      dropListHeading(shareTypes(mentions)),
    ),
  );
}

export const MENTION = createGroupRule('description');
export const MENTIONS = createListRule(MENTION);
export const DECLARATIONS = createListRule(createGroupRule('command'));

export function createActivityMention(verbTokens: Tokens, objectTokens: Tokens = []): Mention {
  return { ...createNameMention([...verbTokens, ...objectTokens]), likelyTypes: PROCESS_TYPES };
}

/** "book an appointment" is the process "Book appointment". */
function createActivityRule(verb: Rule<unknown>): Rule<Mentions> {
  const verbTokens = matchSequence([verb], (_, tokens) => tokens);
  return matchAnyWords(
    matchSequence([verbTokens, DETERMINER, NEW_NAMES.untyped], ([tokens, , objectTokens]) => [
      createActivityMention(tokens, objectTokens),
    ]),
    matchSequence([verbTokens, '[it, them]'], ([tokens]) => [createActivityMention(tokens)], 2),
  );
}

export const ACTIVITY = createActivityRule(matchTable(ACTIVITY_VERBS));

/** "bake the pizza": the article shows that the unknown word before it is a verb. */
export const UNLISTED_ACTIVITY = createActivityRule(({ words }, startIndex) =>
  words[startIndex]?.wordClass === 'content' && words[startIndex + 1]?.wordClass === 'determiner'
    ? [{ value: true, endIndex: startIndex + 1, cost: 2 }]
    : [],
);

export const ACTIVITIES = createListRule(ACTIVITY);
export const GERUND_ACTIVITIES = createListRule(createActivityRule(matchTable(ACTIVITY_GERUNDS)));
