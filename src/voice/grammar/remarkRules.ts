import { formatSentence } from '../naming';
import { createOmission, type Statement } from '../statement';
import { isWord, type Tokens } from '../token';
import {
  ADVERBIALS,
  CORRECTION_MARKERS,
  HEDGED_DELETIONS,
  INITIAL_QUESTION_OPENERS,
  NEGATIONS,
  QUESTION_OPENERS,
  RETRACTION_MARKERS,
} from '../vocabulary/functionWords';
import { combinePhrases, createPhraseSet, type PhraseTable } from '../vocabulary/phraseTable';
import { addCost, matchAny, matchSequence, type Rule } from './rule';
import { followsPause } from './sentence';

/** A deletion is not among these, because a description can say "to edit and delete orders". */
const COMMAND_STARTS = `${combinePhrases('and, then, and then, and also, now, okay, next', 'add, create, rename, connect, describe, set the, set its, arrange')},
  ${combinePhrases('add', 'a, an, another, app, application, business, node, actor, process')}`;

/** All words up to the next of `terminators`, or the end of the sentence. */
function matchRest(terminators: PhraseTable<true>, endsAtComma: boolean): Rule<Tokens> {
  return ({ tokens }, startIndex) => {
    let endIndex = startIndex;
    while (endIndex < tokens.length && !terminators.matchAt(tokens, endIndex)) {
      if (endsAtComma && tokens[endIndex]?.kind === 'comma') break;
      endIndex += 1;
    }
    return [
      { value: tokens.slice(startIndex, endIndex), endIndex, cost: (endIndex - startIndex) * 0.3 },
    ];
  };
}

/** The text of a note or a description, which may hold any word. */
export const FREE_TEXT = matchSequence(
  [matchRest(createPhraseSet(COMMAND_STARTS), false)],
  ([tokens]) => formatSentence(tokens) || undefined,
);

const REMARK_TERMINATORS = createPhraseSet(
  `${combinePhrases('and, now, okay, but, just', 'add, create')}, add a, add an, okay, anyway, we have`,
);

/** A condition also governs what follows its comma, so only a negation ends at one. */
const QUESTION_BODY = matchRest(REMARK_TERMINATORS, false);
const NEGATED_BODY = matchRest(REMARK_TERMINATORS, true);

/** Phrases that begin with a question word but start a statement. */
const CLEFT_OPENERS = createPhraseSet('what we, what i, what happens is, how it works is');

const UNSUPPORTED_COMMANDS = `undo, redo, zoom in, zoom out, make me a, tell me, show me, replace, move, resize,
  colour, color, paint, select, duplicate, copy, save, export, print, share`;

/** Speech that builds nothing, although it may hold the words of a command. */
export const REMARK = matchAny<Statement>(
  matchSequence([HEDGED_DELETIONS, QUESTION_BODY], () => createOmission('question'), -5),
  matchSequence(
    [QUESTION_OPENERS, QUESTION_BODY],
    () => createOmission('question'),
    (_, { tokens }, startIndex) => (CLEFT_OPENERS.matchAt(tokens, startIndex) ? Infinity : 1),
  ),
  addCost(
    matchSequence(
      [
        INITIAL_QUESTION_OPENERS,
        'the, our, a, an, this, that, it, is, are, uses, owns, we',
        QUESTION_BODY,
      ],
      () => createOmission('question'),
      1,
    ),
    (_, { isFirstClause }) => (isFirstClause ? 0 : Infinity),
  ),
  matchSequence(
    [
      '[i, we, let us, you]',
      '[do, should, must, will, can, would, am, are]',
      NEGATIONS,
      NEGATED_BODY,
    ],
    () => createOmission('negated'),
    4,
  ),
  matchSequence(
    ['there is no, there are no, we have no, because', NEGATED_BODY],
    () => createOmission('notUnderstood'),
    2,
  ),
  addCost(
    matchSequence([UNSUPPORTED_COMMANDS, NEGATED_BODY], () => createOmission('notUnderstood'), 3),
    (_, { isFirstClause }) => (isFirstClause ? 0 : Infinity),
  ),
  matchSequence(
    [ADVERBIALS],
    () => createOmission('ignoredDetail'),
    (_, input, startIndex) =>
      // The name of a goal or a requirement keeps its "every day".
      input.previousStatement?.kind === 'add' && !followsPause(input, startIndex) ? 6 : 0,
  ),
  matchSequence([RETRACTION_MARKERS], () => ({ kind: 'retract', isCertain: true }), -1),
  matchSequence(
    [`${CORRECTION_MARKERS}, no`],
    (_, tokens) => ({ kind: 'retract', isCertain: tokens.some((token) => isWord(token, 'no')) }),
    3,
  ),
);
