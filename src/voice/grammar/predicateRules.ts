import type { Mention, Mentions } from '../statement';
import { joinTexts, type Tokens } from '../token';
import {
  ADVERBIALS,
  ADVERBS,
  FORMS_OF_BE,
  MODALS,
  NAMING_MARKERS,
  NEGATIONS,
  type GrammaticalNumber,
} from '../vocabulary/functionWords';
import { APPLICATION_TYPES, PROCESS_TYPES } from '../vocabulary/nounTypes';
import { createPhraseSet, PhraseTable } from '../vocabulary/phraseTable';
import { VERBS, type VerbFrame, type Verb } from '../vocabulary/verbs';
import { ACTIVITIES, GERUND_ACTIVITIES } from './activityRules';
import { CORRECTION, MENTION, MENTIONS } from './mentionRules';
import { NEW_NAMES } from './nameRules';
import {
  addCost,
  matchAny,
  matchAnyWords,
  matchList,
  matchOptional,
  matchSequence,
  matchTable,
  type Input,
  type Rule,
} from './rule';

interface VerbGroup {
  verb: Verb;
  text: string;
  /** The number that the subject must have. */
  number: GrammaticalNumber;
  /** False for a participle without an auxiliary, which describes the words before it. */
  isFinite: boolean;
  isNegated: boolean;
}

/** The parts that may follow the object. */
interface Adjuncts {
  /** The process of "to book appointments" or "for invoicing". */
  purposes?: Mentions;
  /** The element of "through the portal". */
  instruments?: Mentions;
  /** Whom an action is for: "authenticates users for the portal". */
  beneficiaries?: Mentions;
  /** The relationship's name after "called". */
  nameTokens?: Tokens;
}

export interface Predicate extends VerbGroup, Adjuncts {
  objects: Mentions;
  /** What the verb's frame moves to or from `objects`: the "orders" of "sends orders to Billing". */
  payloads?: Mentions;
  /** What the verb also applies to: the "and invoices to Billing" of "sends orders to CRM and …". */
  conjunct?: Pick<Predicate, 'objects' | 'payloads' | 'purposes'>;
}

type Auxiliary = 'be' | 'modal' | 'negation' | 'adverb';

const AUXILIARY = matchSequence(
  [
    matchTable(
      new PhraseTable<Auxiliary>([
        [NEGATIONS, 'negation'],
        [FORMS_OF_BE, 'be'],
        [MODALS, 'modal'],
        [ADVERBS, 'adverb'],
      ]),
    ),
  ],
  ([auxiliary]) => [auxiliary],
);

const MAIN_VERB = addCost(matchTable(VERBS), ({ isAmbiguous }) => (isAmbiguous ? 0.7 : 0));

const NUMBERS_BY_FORM = { base: 'plural', thirdPerson: 'singular', participle: 'unknown' } as const;

const VERB_GROUP = matchAnyWords(
  matchSequence(
    [
      matchOptional(matchList(AUXILIARY, AUXILIARY)),
      matchAny(
        MAIN_VERB,
        matchSequence([MAIN_VERB, CORRECTION, MAIN_VERB], ([, , last]) => last),
        // "picks and packs the orders".
        matchSequence(
          [MAIN_VERB, 'and', MAIN_VERB],
          ([first, last]) => (first.frame && first.form === last.form ? last : undefined),
          1,
        ),
      ),
    ],
    ([auxiliaries = [], verb], tokens): VerbGroup | undefined => {
      const hasAuxiliary = auxiliaries.some((auxiliary) => auxiliary !== 'adverb');
      if (auxiliaries.includes('be') && verb.form !== 'participle') return undefined;
      if (auxiliaries.includes('modal') && verb.form === 'thirdPerson') return undefined;
      return {
        verb,
        text: joinTexts(tokens),
        number: hasAuxiliary ? 'unknown' : NUMBERS_BY_FORM[verb.form],
        isFinite: hasAuxiliary || verb.form !== 'participle',
        isNegated: auxiliaries.includes('negation'),
      };
    },
  ),
);

/** True when each mention is a known name, has a type, or has words that suggest one. */
export function isRecognized(mentions: Mentions, { names }: Input): boolean {
  return mentions.every(
    ({ pronoun, typeWord, likelyTypes, phraseTokens }) =>
      !!(pronoun ?? typeWord ?? likelyTypes) ||
      names.hasName(phraseTokens) ||
      phraseTokens[0]?.isCapitalized,
  );
}

/** Mentions after a preposition, which is as often followed by a remark: "in the morning". */
export const RECOGNIZED_MENTIONS = addCost(MENTIONS, (mentions, input) =>
  isRecognized(mentions, input) ? 0 : Infinity,
);

const FRAME_PREPOSITIONS: Record<VerbFrame, string> = {
  send: 'to, into, with, on to, over to, back to, out to',
  receive: 'from, out of',
  read: 'from, in, out of',
  store: 'in, into, to, on',
  offer: 'to, for',
  host: 'on, in',
  action: 'to',
};

const FRAME_TABLES = new Map(
  Object.entries(FRAME_PREPOSITIONS).map(([frame, phrases]) => [frame, createPhraseSet(phrases)]),
);

const PREPOSITION = matchSequence(
  [Object.values(FRAME_PREPOSITIONS).join(',')],
  (_, tokens) => tokens,
);

function acceptsPreposition({ verb }: VerbGroup, preposition: Tokens): boolean {
  return verb.frame !== undefined && !!FRAME_TABLES.get(verb.frame)?.matchAll(preposition);
}

const CORE_PREDICATE = matchAny<Predicate>(
  matchSequence([VERB_GROUP, MENTIONS], ([group, objects]) => ({ ...group, objects })),
  matchSequence(
    [VERB_GROUP, MENTIONS, PREPOSITION, MENTIONS],
    ([group, payloads, preposition, objects]) =>
      acceptsPreposition(group, preposition) ? { ...group, payloads, objects } : undefined,
    -0.5,
  ),
  // "sends Billing the invoice".
  matchSequence(
    [VERB_GROUP, MENTION, 'the, a, an', MENTION],
    ([group, objects, payloads]) =>
      group.verb.frame === 'send' ? { ...group, payloads, objects } : undefined,
    1.5,
  ),
);

/** True for "customers" and "the portal", but not for "billing". */
function canBeRecipient({ tokens, nameTokens, likelyTypes, pronoun }: Mention): boolean {
  const isSystem = likelyTypes === APPLICATION_TYPES && tokens.length > nameTokens.length;
  return pronoun !== undefined || !!likelyTypes?.includes('BusinessRole') || isSystem;
}

const BENEFICIARY = matchSequence(['for', MENTIONS], ([beneficiaries]): Adjuncts | undefined =>
  beneficiaries.every(canBeRecipient) ? { beneficiaries } : undefined,
);

const PURPOSE = matchAny<Adjuncts>(
  matchSequence(
    ['to, in order to, so they can, so that they can, where they, where they can', ACTIVITIES],
    ([purposes]) => ({ purposes }),
  ),
  matchSequence(['for, when', GERUND_ACTIVITIES], ([purposes]) => ({ purposes })),
  matchSequence(
    ['for', MENTIONS],
    ([mentions]) =>
      mentions.some(canBeRecipient)
        ? undefined
        : { purposes: mentions.map((mention) => ({ ...mention, likelyTypes: PROCESS_TYPES })) },
    1,
  ),
);

const MEDIA = createPhraseSet(ADVERBIALS);

/** "via email" names a medium, which is no element. */
const INSTRUMENT = matchSequence(
  ['through, via, using, over, by means of, with the help of', MENTIONS],
  ([instruments], tokens): Adjuncts | undefined =>
    MEDIA.matchAll(tokens) ? undefined : { instruments },
  -2,
);

/** After an action verb more prepositions introduce what it is done with: "book a room on the website". */
const ACTION_INSTRUMENT = matchSequence(
  ['with, in, on, at, from, against', RECOGNIZED_MENTIONS],
  ([instruments]): Adjuncts => ({ instruments }),
);

const RELATIONSHIP_NAME = matchSequence(
  [NAMING_MARKERS, NEW_NAMES.noun],
  ([nameTokens]): Adjuncts => ({ nameTokens }),
  1,
);

export function isUsage({ verb }: Predicate): boolean {
  return verb.meanings.some(({ type, isHosting }) => type === 'serving' && !isHosting);
}

function isAction({ verb, payloads }: Predicate): boolean {
  return !payloads && verb.frame !== undefined && verb.frame !== 'host';
}

const INTRANSITIVE_PREDICATE = matchSequence(
  [VERB_GROUP],
  ([group]): Predicate | undefined =>
    group.verb.frame === 'action' ? { ...group, objects: [] } : undefined,
  2,
);

function matchAdjunct(
  predicate: Rule<Predicate>,
  adjunct: Rule<Adjuncts>,
  accepts: (predicate: Predicate) => boolean = () => true,
): Rule<Predicate> {
  return matchSequence([predicate, adjunct], ([core, adjuncts]) =>
    accepts(core) ? { ...core, ...adjuncts } : undefined,
  );
}

const PREDICATE_WITH_PURPOSE = matchAny(matchAdjunct(CORE_PREDICATE, PURPOSE, isUsage));
const ACTION_PREDICATE = matchAny(CORE_PREDICATE, INTRANSITIVE_PREDICATE);

/** A verb with everything that follows it in its clause. */
export const PREDICATE = matchAny<Predicate>(
  CORE_PREDICATE,
  PREDICATE_WITH_PURPOSE,
  matchSequence(
    [PREDICATE_WITH_PURPOSE, 'and', MENTION, PURPOSE],
    ([predicate, objects, purpose]) => ({ ...predicate, conjunct: { objects, ...purpose } }),
    -1,
  ),
  matchSequence(
    [CORE_PREDICATE, 'and', MENTION, PREPOSITION, MENTION],
    ([predicate, payloads, preposition, objects]) =>
      predicate.payloads && acceptsPreposition(predicate, preposition)
        ? { ...predicate, conjunct: { payloads, objects } }
        : undefined,
  ),
  matchAdjunct(ACTION_PREDICATE, INSTRUMENT),
  matchAdjunct(ACTION_PREDICATE, ACTION_INSTRUMENT, isAction),
  matchAdjunct(CORE_PREDICATE, BENEFICIARY, isAction),
  matchAdjunct(CORE_PREDICATE, RELATIONSHIP_NAME),
);
