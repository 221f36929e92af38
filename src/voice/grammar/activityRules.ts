import { createNameMention, type Mention, type Mentions } from '../statement';
import { type Tokens } from '../token';
import { ACTIVITY_GERUNDS, ACTIVITY_VERBS } from '../vocabulary/actionVerbs';
import { PROCESS_TYPES } from '../vocabulary/nounTypes';
import { createListRule } from './listRules';
import { NEW_NAMES } from './nameRules';
import { matchAnyWords, matchSequence, matchTable, type Rule } from './rule';
import { DETERMINER } from './typedMentionRules';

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
