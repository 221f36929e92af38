import { getLayer } from '../../notation/elementTypes';
import { createNameMention, type Mentions, type Statement } from '../statement';
import { isWord } from '../token';
import { ACTIVITY_VERBS, GOAL_VERBS } from '../vocabulary/actionVerbs';
import { ASSOCIATES, SPECIALIZES } from '../vocabulary/meanings';
import { NON_ELEMENT_NOUNS } from '../vocabulary/nameWords';
import { findNounTypes } from '../vocabulary/nounTypes';
import type { TypeWord } from '../vocabulary/typeWords';
import { createRelateStatement } from './clauseRules';
import { MENTION, MENTIONS } from './mentionRules';
import { NEW_NAMES } from './nameRules';
import { RECOGNIZED_MENTIONS } from './predicateRules';
import { addCost, matchAny, matchList, matchSequence } from './rule';
import {
  createTypedMentions,
  DETERMINER,
  matchTypeThenNames,
  QUALIFIED_TYPE,
} from './typedMentionRules';

const IS = 'is, are, is now, will be, should be, would be';

/** False for the words after "is" in "the app is slow" and "the goal is unclear". */
function areNames({ types: [type], isPlural }: TypeWord, mentions: Mentions): boolean {
  if (mentions.some(({ nameTokens }) => NON_ELEMENT_NOUNS.matchAll(nameTokens))) return false;
  if (type && getLayer(type) === 'motivation') return true;
  return mentions.some(
    ({ nameTokens }) =>
      nameTokens[0]?.isCapitalized ||
      (isPlural && (findNounTypes(nameTokens) ?? ACTIVITY_VERBS.matchAt(nameTokens, 0))),
  );
}

export const DEFINITIONS = matchAny<Statement>(
  // "Billing is an application component", "Atlas is our main server".
  matchSequence([MENTIONS, IS, DETERMINER, QUALIFIED_TYPE], ([mentions, count, typeWord]) => {
    const [first] = mentions;
    if (count === undefined && !typeWord.isPlural) return undefined;
    const [elementType] = typeWord.types;
    if (first?.pronoun && elementType) return { kind: 'changeType', mention: first, elementType };
    return { kind: 'add', mentions: mentions.map((mention) => ({ ...mention, typeWord })) };
  }),
  // "the goal is to reduce costs", "our stakeholders are the board and the regulator".
  matchSequence(
    [
      DETERMINER,
      matchTypeThenNames(
        QUALIFIED_TYPE,
        matchSequence(['[here]', IS, '[,]', '[to, that, the, called, named]'], () => true),
      ),
    ],
    ([count, { typeWord, nameTokens }], tokens) => {
      if (count === undefined) return undefined;
      const mentions = createTypedMentions(typeWord, nameTokens, count);
      const isNamed = tokens.some((token) => isWord(token, 'called', 'named'));
      return isNamed || areNames(typeWord, mentions) ? { kind: 'add', mentions } : undefined;
    },
    -0.5,
  ),
  // "Salesforce is our CRM".
  matchSequence(
    [MENTION, 'is our, is the', NEW_NAMES.untyped],
    ([[mention], description]) => {
      const likelyTypes = findNounTypes(description);
      return mention && likelyTypes && { kind: 'add', mentions: [{ ...mention, likelyTypes }] };
    },
    1,
  ),
  // "our CRM is Salesforce".
  matchSequence(
    ['our, the', NEW_NAMES.untyped, 'is, is called', RECOGNIZED_MENTIONS],
    ([description, mentions]) => {
      const likelyTypes = findNounTypes(description);
      const isNamed = mentions.every(
        ({ tokens, nameTokens }) => tokens.length === nameTokens.length,
      );
      return likelyTypes && isNamed
        ? { kind: 'add', mentions: mentions.map((mention) => ({ ...mention, likelyTypes })) }
        : undefined;
    },
    3,
  ),
  // "Gold customer is a Customer".
  matchSequence(
    [
      MENTIONS,
      'is a, is an',
      addCost(MENTION, ([mention], { names }) =>
        mention && names.hasName(mention.tokens) ? 1 : Infinity,
      ),
    ],
    ([subjects, objects]) => createRelateStatement(subjects, SPECIALIZES, objects),
  ),
);

const GOAL_NAME = addCost(NEW_NAMES.sentence, (tokens) =>
  GOAL_VERBS.matchAt(tokens, 0) ? 0 : Infinity,
);
const GOAL = matchSequence([GOAL_NAME], ([tokens]): Mentions => [
  { ...createNameMention(tokens), likelyTypes: ['Goal'] },
]);

const GOALS = matchList(
  GOAL,
  matchSequence(['and', '[to]', GOAL], ([goals]) => goals),
);
const GOAL_INTRODUCTIONS =
  'want to, wants to, need to, needs to, aim to, aims to, would like to, are trying to, is trying to';

export const GOAL_STATEMENTS = matchAny<Statement>(
  matchSequence(
    ['we, i', '[also]', `${GOAL_INTRODUCTIONS}, must, have to`, GOALS],
    ([mentions]) => ({
      kind: 'add',
      mentions,
    }),
  ),
  matchSequence(
    [MENTIONS, GOAL_INTRODUCTIONS, GOALS],
    ([subjects, goals]) => createRelateStatement(subjects, ASSOCIATES, goals),
    -1,
  ),
);
