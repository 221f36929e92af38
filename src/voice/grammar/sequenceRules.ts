import { createNameMention, type Mentions, type Relation, type Statement } from '../statement';
import { isWord } from '../token';
import { CONTAINS, reverseMeanings, TRIGGERS } from '../vocabulary/meanings';
import { VERBS } from '../vocabulary/verbs';
import { ACTIVITIES, ACTIVITY, UNLISTED_ACTIVITY } from './activityRules';
import { createRelateStatement } from './clauseRules';
import { MENTION, MENTIONS } from './mentionRules';
import { NEW_NAMES } from './nameRules';
import { matchAny, matchList, matchSequence, matchTable } from './rule';

function createChain(steps: Mentions): Relation[] {
  return steps.slice(1).map((step, index) => ({
    subjects: steps.slice(index, index + 1),
    objects: [step],
    meanings: TRIGGERS,
  }));
}

const THEN = matchSequence(
  [
    '[,]',
    '[and]',
    'then, then comes, after that, finally, followed by, next, ends with, finishes with',
  ],
  () => true,
);
const STEP = matchAny(
  matchSequence(['[we]', matchAny(ACTIVITY, UNLISTED_ACTIVITY)], ([mentions]) => mentions, 1),
  MENTION,
);
const STEPS = matchList(
  STEP,
  matchSequence([THEN, STEP], ([, mentions]) => mentions),
);

/** "an order is placed" is the event "Order placed". */
const EVENT = matchSequence(['[a, an, the]', NEW_NAMES.sentence], ([tokens]): Mentions => [
  {
    ...createNameMention(
      tokens.filter((token) => !isWord(token, 'is', 'are', 'has', 'have', 'been', 'gets')),
    ),
    likelyTypes: ['BusinessEvent'],
  },
]);
const STARTS = 'starts, begins, is started, is triggered, kicks off, kicks in, runs';

/** Sentences that put processes and events in order. */
export const SEQUENCES = matchAny<Statement>(
  // "first we receive the application, then we check the documents".
  matchSequence(['first, we first, we', STEPS], ([steps]) =>
    steps.length > 1 && steps.some(({ likelyTypes }) => likelyTypes?.includes('BusinessProcess'))
      ? { kind: 'relate', relations: createChain(steps) }
      : undefined,
  ),
  // "the order process starts with Receive order, then Check stock".
  matchSequence(
    [MENTION, 'starts with, begins with, goes, is, consists of', '[,]', '[first]', STEPS],
    ([subjects, steps], tokens) =>
      steps.length > 1 || tokens.some(({ key }) => key === 'with')
        ? {
            kind: 'relate',
            relations: [{ subjects, objects: steps, meanings: CONTAINS }, ...createChain(steps)],
          }
        : undefined,
  ),
  matchSequence(
    ['when, once, whenever, as soon as', EVENT, '[,]', MENTION, STARTS],
    ([events, objects]) => createRelateStatement(events, TRIGGERS, objects),
  ),
  matchSequence(
    [
      'when, once, whenever, as soon as',
      EVENT,
      '[,]',
      'it triggers, that triggers, this triggers, it starts, we start',
      MENTIONS,
    ],
    ([events, objects]) => createRelateStatement(events, TRIGGERS, objects),
  ),
  matchSequence(
    ['when, once, whenever, as soon as, after', EVENT, '[,]', 'we', ACTIVITIES],
    ([events, objects]) => createRelateStatement(events, TRIGGERS, objects),
  ),
  matchSequence(
    [MENTION, STARTS, 'when, once, whenever, as soon as', EVENT],
    ([subjects, events]) => createRelateStatement(subjects, reverseMeanings(TRIGGERS), events),
  ),
  matchSequence(
    [
      '[with]',
      'each, each one, each step, each of them, each of which, every step, one',
      matchTable(VERBS),
      'the next, the next one, the next step, the other, another',
    ],
    ([{ meanings }]) => ({ kind: 'chain', meanings }),
    -3,
  ),
  matchSequence(
    ['in that order, in sequence, one after the other, one after another'],
    () => ({ kind: 'chain', meanings: TRIGGERS }),
    -2,
  ),
);
