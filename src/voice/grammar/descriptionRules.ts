import { type Statement } from '../statement';
import { isWord } from '../token';
import { ADVERBS } from '../vocabulary/functionWords';
import {
  ASSOCIATES,
  FLOWS,
  reverseMeanings,
  SERVES,
  DEFAULT_MEANINGS,
  WRITES,
} from '../vocabulary/meanings';
import { combinePhrases } from '../vocabulary/phraseTable';
import { ACTIVITIES } from './activityRules';
import { buildActivity, formatPayloads } from './buildRelations';
import { createRelateStatement, VERB_CLAUSE } from './clauseRules';
import { GOAL_STATEMENTS, DEFINITIONS } from './definitionRules';
import { MENTION, MENTIONS } from './mentionRules';
import { RECOGNIZED_MENTIONS } from './predicateRules';
import { matchAny, matchSequence } from './rule';
import { SEQUENCES } from './sequenceRules';

const POSSESSION = `${combinePhrases('we, i', 'have, have got, also have, have also got, still have, already have, currently have, now have, run, also run')},
  there is, there are, there is also, there are also, there will be, we are using, we got,
  what we have is, what we have got is, what we need is,
  ${combinePhrases(combinePhrases('our, the', 'architecture, landscape, stack, setup, tech stack'), 'has, is, consists of, includes')},
  ${combinePhrases('i want to, we want to, let us, i would like to', 'model, describe, show')}`;

const FLOW_VERB = 'flow, flows, go, goes, is sent, are sent, is passed, are passed, moves, move';

/** Sentences that describe the architecture. */
export const DESCRIPTION = matchAny<Statement>(
  matchSequence([POSSESSION, MENTIONS], ([mentions]) => ({ kind: 'add', mentions })),
  // A list that a clause about one of its items interrupted: "… that runs on Atlas, and a portal".
  matchSequence(
    [RECOGNIZED_MENTIONS],
    ([mentions]): Statement => ({ kind: 'add', mentions }),
    (_, { previousStatement, tokens }, startIndex) =>
      previousStatement?.kind === 'relate' &&
      isWord(tokens[startIndex - 1], 'and') &&
      isWord(tokens[startIndex], 'a', 'an')
        ? 2
        : Infinity,
  ),
  // "the ETL job loads data from the ERP into the data lake".
  matchSequence(
    [
      MENTIONS,
      'loads, moves, copies, transfers, syncs, pulls, routes, passes, sends',
      MENTIONS,
      'from',
      MENTIONS,
      'to, into',
      MENTIONS,
    ],
    ([subjects, payloads, sources, targets]) => ({
      kind: 'relate',
      relations: [
        {
          subjects,
          objects: sources,
          meanings: reverseMeanings(FLOWS),
          name: formatPayloads(payloads),
        },
        {
          subjects,
          objects: targets,
          meanings: [...FLOWS, ...WRITES],
          name: formatPayloads(payloads),
        },
      ],
    }),
  ),
  VERB_CLAUSE,
  DEFINITIONS,
  GOAL_STATEMENTS,
  // "the portal lets patients book appointments".
  matchSequence(
    [MENTIONS, 'lets, allows, enables, helps, let, allow', MENTIONS, '[to]', ACTIVITIES],
    ([tools, users, activities]) => ({
      kind: 'relate',
      relations: [
        { subjects: tools, objects: users, meanings: SERVES },
        ...buildActivity(users, activities, tools),
      ],
    }),
  ),
  matchSequence(
    [MENTIONS, 'is where we keep, is where we store', MENTIONS],
    ([subjects, objects]) => createRelateStatement(subjects, WRITES, objects),
  ),
  SEQUENCES,
  // "orders flow from the Web shop to Billing".
  matchSequence(
    [MENTIONS, FLOW_VERB, 'from, between', MENTIONS, 'to, into, and', MENTIONS],
    ([payloads, subjects, objects]) => ({
      kind: 'relate',
      relations: [{ subjects, objects, meanings: FLOWS, name: formatPayloads(payloads) }],
    }),
    -1,
  ),
  matchSequence(
    [
      MENTIONS,
      'communicate, talk to each other, are connected, are integrated, exchange data',
      'through, via, over, using',
      MENTIONS,
    ],
    ([subjects, objects]) => createRelateStatement(subjects, reverseMeanings(SERVES), objects),
  ),
  matchSequence(
    [
      MENTION,
      'and',
      MENTION,
      `[${ADVERBS}]`,
      'are connected, are linked, are related, are associated, are integrated, talk to each other',
    ],
    ([subjects, objects], tokens) => {
      const isAssociation = ['related', 'associated'].includes(tokens.at(-1)?.key ?? '');
      return createRelateStatement(
        subjects,
        isAssociation ? ASSOCIATES : DEFAULT_MEANINGS,
        objects,
      );
    },
  ),
);
