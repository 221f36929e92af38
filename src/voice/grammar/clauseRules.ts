import {
  createNameMention,
  createOmission,
  createPronounMention,
  getMentions,
  type Mentions,
  type Statement,
} from '../statement';
import { isWord } from '../token';
import { type GrammaticalNumber } from '../vocabulary/functionWords';
import { hasPluralEnding } from '../vocabulary/inflection';
import {
  AGGREGATES,
  ASSOCIATES,
  CONTAINS,
  HAS,
  HOSTS,
  reverseMeanings,
  SERVES,
  type Meanings,
} from '../vocabulary/meanings';
import { HOST_TYPES } from '../vocabulary/nounTypes';
import { createPhraseSet, PhraseTable } from '../vocabulary/phraseTable';
import { VERBS } from '../vocabulary/verbs';
import { buildRelations } from './buildRelations';
import { MENTION, MENTIONS } from './mentionRules';
import {
  isRecognized,
  isUsage,
  PREDICATE,
  RECOGNIZED_MENTIONS,
  type Predicate,
} from './predicateRules';
import { matchAny, matchSequence, matchTable, type Input, type Rule } from './rule';
import { followsPause } from './sentence';

const PREVIOUS_SUBJECT = [createPronounMention('previousSubject')];
const PREVIOUS_OBJECT = [createPronounMention('previousObject')];

export function createRelateStatement(
  subjects: Mentions,
  meanings: Meanings,
  objects: Mentions,
): Statement {
  return { kind: 'relate', relations: [{ subjects, objects, meanings }] };
}

export function createClause(subjects: Mentions, predicate: Predicate): Statement {
  if (predicate.isNegated) return createOmission('negated');
  return { kind: 'relate', relations: buildRelations(subjects, predicate) };
}

const COLLECTIVE_NOUNS = createPhraseSet(
  'staff, people, team, department, board, crew, data, management',
);

function getNumber(subjects: Mentions): GrammaticalNumber {
  const [{ pronoun, phraseTokens } = createNameMention([]), second] = subjects;
  if (second || pronoun === 'they') return 'plural';
  if (pronoun?.startsWith('previous') || COLLECTIVE_NOUNS.matchBefore(phraseTokens))
    return 'unknown';
  return hasPluralEnding(phraseTokens.at(-1)?.key ?? '') ? 'plural' : 'singular';
}

/**
 * The cost of a mismatch between the grammatical number of `subjects` and `number`. A name that
 * only looks plural ("Kubernetes hosts …") can take a singular verb.
 */
function getAgreementCost(subjects: Mentions, { number }: Predicate): number {
  const subjectNumber = getNumber(subjects);
  if (number === 'unknown' || subjectNumber === 'unknown' || number === subjectNumber) return 0;
  return subjectNumber === 'plural' && subjects.length === 1 ? 1 : 4;
}

/** Parses `subject` and a predicate, at a cost that depends on both. */
function matchClause(
  subject: Rule<Mentions>,
  getCost: (subjects: Mentions, predicate: Predicate, input: Input, startIndex: number) => number,
): Rule<Statement> {
  const parts = matchSequence(
    [subject, PREDICATE],
    (values) => values,
    ([subjects, predicate], input, startIndex) => getCost(subjects, predicate, input, startIndex),
  );
  return matchSequence([parts], ([[subjects, predicate]]) => createClause(subjects, predicate));
}

const FULL_CLAUSE = matchClause(MENTIONS, (subjects, predicate) =>
  predicate.isFinite ? getAgreementCost(subjects, predicate) : 5,
);

/** The start of "the CRM, which runs in the cloud, sends …". The rest is a clause without a subject. */
const EMBEDDED_CLAUSE = matchClause(
  matchSequence([MENTION, '[,]', 'which, that, who'], ([mentions]) => mentions),
  (subjects, { isFinite }, input) =>
    isFinite && input.isFirstClause && isRecognized(subjects, input) ? 1 : Infinity,
);

/** "we use Jira" states a fact, but "we should talk to finance" does not. */
const SPEAKER_CLAUSE = matchClause(
  matchSequence(['we, i'], () => []),
  (_, predicate, input) => {
    const { isFinite, verb, number, objects } = predicate;
    const isPresent = isFinite && (number === 'plural' || verb.form === 'participle');
    const isFact = isUsage(predicate) || (verb.frame !== undefined && isRecognized(objects, input));
    return isPresent && isFact && objects.every(({ pronoun }) => !pronoun) ? 0.5 : Infinity;
  },
);

const RELATIVE_CLAUSE = matchClause(
  matchSequence(['which, that, who'], () => PREVIOUS_OBJECT),
  (_, { isFinite }, { previousStatement }) => (isFinite && previousStatement ? -1.5 : Infinity),
);

/** Without a subject, "and uses …" continues the previous subject, and "hosted on …" describes the last name. */
const IMPLIED_SUBJECT: Rule<Mentions> = ({ tokens }, startIndex) => {
  const isCoordinated = tokens
    .slice(Math.max(startIndex - 2, 0), startIndex)
    .some(({ key }) => key === 'and');
  const isParticiple = VERBS.matchAt(tokens, startIndex)?.value.form === 'participle';
  const value = isParticiple && !isCoordinated ? PREVIOUS_OBJECT : PREVIOUS_SUBJECT;
  return [{ value, endIndex: startIndex, cost: 0 }];
};

const SUBJECTLESS_CLAUSE = matchClause(IMPLIED_SUBJECT, (_, predicate, input, startIndex) => {
  const { previousStatement: previous } = input;
  if (!previous || previous.kind === 'omit') return Infinity;
  if (!predicate.isFinite) return predicate.verb.isAmbiguous ? 2 : -1;
  const subjects = previous.kind === 'relate' ? previous.relations[0]?.subjects : undefined;
  if (!subjects)
    return predicate.verb.form !== 'base' && followsPause(input, startIndex) ? 1 : Infinity;
  const agreementCost = subjects.length > 0 ? getAgreementCost(subjects, predicate) : 0;
  return agreementCost + (followsPause(input, startIndex) ? 0 : 1.5);
});

const PREPOSITION_MEANINGS = new PhraseTable<Meanings>([
  ['with', HAS],
  ['on, on top of', reverseMeanings(HOSTS)],
  ['in, at', reverseMeanings([...AGGREGATES, ...HOSTS])],
  ['for', [...SERVES, ...ASSOCIATES]],
]);

/** "a server with Postgres on it", "a cluster in the London data centre". */
const PREPOSITIONAL_CLAUSE = matchAny(
  matchSequence(
    [matchTable(PREPOSITION_MEANINGS), RECOGNIZED_MENTIONS],
    ([meanings, objects]) => {
      const isHosted =
        meanings !== HAS && objects.every(({ likelyTypes }) => likelyTypes === HOST_TYPES);
      return createRelateStatement(
        PREVIOUS_OBJECT,
        isHosted ? reverseMeanings(HOSTS) : meanings,
        objects,
      );
    },
    (statement, { previousStatement, tokens }, startIndex) => {
      // In "an app for drivers and a portal", the portal is not part of the phrase.
      const startsNewItem = getMentions(statement)
        .slice(2)
        .some((mention) => isWord(mention.tokens[0], 'a', 'an'));
      if (startsNewItem && !isWord(tokens[startIndex], 'with')) return Infinity;
      return previousStatement && previousStatement.kind !== 'omit' ? 0.5 : Infinity;
    },
  ),
  matchSequence(['with', MENTIONS, '[running, installed]', 'on it, on them'], ([objects]) =>
    createRelateStatement(PREVIOUS_OBJECT, HOSTS, objects),
  ),
  matchSequence(['with', MENTIONS, 'in it, inside, inside it'], ([objects]) =>
    createRelateStatement(PREVIOUS_OBJECT, CONTAINS, objects),
  ),
);

/** A subject, stated or implied, with its predicate. */
export const VERB_CLAUSE = matchAny(
  FULL_CLAUSE,
  EMBEDDED_CLAUSE,
  SPEAKER_CLAUSE,
  RELATIVE_CLAUSE,
  SUBJECTLESS_CLAUSE,
  PREPOSITIONAL_CLAUSE,
);
