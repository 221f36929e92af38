import { formatName } from '../naming';
import { type Relation, type Statement } from '../statement';
import { isWord } from '../token';
import { NAMING_MARKERS } from '../vocabulary/functionWords';
import {
  ASSIGNS,
  ASSOCIATES,
  FLOWS,
  RELATIONSHIP_NOUNS,
  DEFAULT_MEANINGS,
  type Meanings,
} from '../vocabulary/meanings';
import { combinePhrases, PhraseTable } from '../vocabulary/phraseTable';
import { formatPayloads } from './buildRelations';
import { createClause } from './clauseRules';
import { ADD, NEEDS } from './commandParts';
import { MENTION, MENTIONS } from './mentionRules';
import { NEW_NAMES } from './nameRules';
import { PREDICATE } from './predicateRules';
import { matchAny, matchList, matchOptional, matchSequence, matchTable } from './rule';
import { DETERMINER } from './typedMentionRules';

const CONNECT_VERBS = new PhraseTable<Meanings>([
  ['connect, link, link up, join, hook, hook up, wire, wire up, attach', DEFAULT_MEANINGS],
  ['assign', ASSIGNS],
  ['associate, relate', ASSOCIATES],
]);

const RELATIONSHIP_NOUN = matchSequence(
  [DETERMINER, matchTable(RELATIONSHIP_NOUNS)],
  ([, meanings]) => meanings,
);
const RELATIONSHIP_NAME = matchOptional(
  matchSequence([`${NAMING_MARKERS}, of`, NEW_NAMES.noun], ([tokens]) => formatName(tokens), -2),
);

/** "from A to B", "between A and B". Recognizers also write "to" as "two" and "too". */
export const ENDS = matchAny(
  matchSequence(
    ['[from]', MENTIONS, 'to, with, from, up to, up with, 2, two, too', MENTIONS],
    ([subjects, objects]) => ({ subjects, objects }),
  ),
  matchSequence(
    ['[between]', MENTION, 'and', MENTION],
    ([subjects, objects]) => ({ subjects, objects }),
    1,
  ),
);

export const NOUN_RELATION = matchSequence(
  [
    RELATIONSHIP_NOUN,
    RELATIONSHIP_NAME,
    matchSequence(
      [ENDS],
      ([ends], [first]) =>
        isWord(first, 'from', 'between')
          ? { ...ends, hasDirection: isWord(first, 'from') }
          : undefined,
      -1,
    ),
    RELATIONSHIP_NAME,
  ],
  ([meanings, name, ends, laterName]): Relation => ({ ...ends, meanings, name: name ?? laterName }),
);

export const CONNECTIONS = matchAny<Statement>(
  matchSequence(
    [
      matchTable(CONNECT_VERBS),
      matchList(
        matchSequence([ENDS], ([ends]) => [ends]),
        matchSequence(['and', ENDS], ([ends]) => [ends]),
      ),
      matchOptional(
        matchSequence(
          ['with, using, via, as, by, through, of type', RELATIONSHIP_NOUN],
          ([meanings]) => meanings,
          -1,
        ),
      ),
      RELATIONSHIP_NAME,
      '[together]',
    ],
    ([usualMeanings, pairs, meanings = usualMeanings, name]) => ({
      kind: 'relate',
      relations: pairs.map((ends) => ({ ...ends, meanings, name })),
    }),
  ),
  matchSequence(
    [matchTable(CONNECT_VERBS), 'them, the two, those, these, both, those two', '[together, up]'],
    ([meanings]) => ({ kind: 'chain', meanings }),
  ),
  matchSequence([matchOptional(ADD), '[there is]', NOUN_RELATION], ([, relation]) => ({
    kind: 'relate',
    relations: [relation],
  })),
  matchSequence(
    ['send', MENTIONS, 'from', MENTIONS, 'to', MENTIONS],
    ([payloads, subjects, objects]) => ({
      kind: 'relate',
      relations: [{ subjects, objects, meanings: FLOWS, name: formatPayloads(payloads) }],
    }),
  ),
  // "make Billing serve the customer", "I want the Web shop to use Billing".
  matchSequence(
    [
      `make, have, let, get, ${NEEDS}, i would like, we would like, ${combinePhrases('add a, create a', 'relationship, link where, relationship where')}`,
      MENTIONS,
      '[to]',
      PREDICATE,
    ],
    ([subjects, predicate]) => (predicate.isFinite ? createClause(subjects, predicate) : undefined),
    2,
  ),
  matchSequence(
    ['add', MENTIONS, PREDICATE],
    ([subjects, predicate]) => (predicate.isFinite ? createClause(subjects, predicate) : undefined),
    8,
  ),
);
