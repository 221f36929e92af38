import { formatName } from '../naming';
import type { Mention, Mentions, Relation } from '../statement';
import { createWordTokens } from '../token';
import { ACTIVITY_VERBS } from '../vocabulary/actionVerbs';
import {
  ACCESSES,
  FLOWS,
  HOSTS,
  PERFORMS,
  READS,
  reverseMeanings,
  SERVES,
  WRITES,
  type Meanings,
} from '../vocabulary/meanings';
import { DATA_STORE_TYPES, DATA_TYPES } from '../vocabulary/nounTypes';
import { createPhraseSet } from '../vocabulary/phraseTable';
import type { VerbFrame } from '../vocabulary/verbs';
import { createActivityMention } from './activityRules';
import type { Predicate } from './predicateRules';

/** Payloads that say nothing about what is transferred. */
const EMPTY_PAYLOADS = createPhraseSet('flow, things, stuff');
/** Payloads that can name a flow, but are too vague for an element. */
const GENERIC_PAYLOADS = createPhraseSet('data, information, records, flow, things, stuff');

function createRelation(subjects: Mentions, meanings: Meanings, objects: Mentions): Relation {
  return { subjects, objects, meanings };
}

function getTypes({ typeWord, likelyTypes }: Mention) {
  return typeWord?.types ?? likelyTypes ?? [];
}

export function formatPayloads(payloads: Mentions): string | undefined {
  const names = payloads
    .filter(({ pronoun, phraseTokens }) => !pronoun && !EMPTY_PAYLOADS.matchAll(phraseTokens))
    .map(({ phraseTokens }) => formatName(phraseTokens));
  return names.join(', ') || undefined;
}

/** The payload names the relationship between the subject and the object. */
function buildTransfer(
  subjects: Mentions,
  { objects, payloads = [] }: Predicate,
  meanings: Meanings,
) {
  return [{ ...createRelation(subjects, meanings, objects), name: formatPayloads(payloads) }];
}

/** The payload becomes an element, which both the subject and the store access. */
function buildStorage(subjects: Mentions, predicate: Predicate, access: Meanings): Relation[] {
  const { verb, objects, payloads = [] } = predicate;
  const isGeneric = payloads.every(
    ({ pronoun, phraseTokens }) => pronoun ?? GENERIC_PAYLOADS.matchAll(phraseTokens),
  );
  if (isGeneric)
    return [
      createRelation(subjects, [...verb.meanings.slice(0, 1), ...reverseMeanings(SERVES)], objects),
    ];
  const data = payloads.map((payload) => ({ ...payload, likelyTypes: DATA_TYPES }));
  return [
    createRelation(subjects, access, data),
    createRelation(objects, [...ACCESSES, ...PERFORMS, { type: 'aggregation' }], data),
  ];
}

function isDataStore({ objects }: Predicate): boolean {
  return objects.every(({ likelyTypes }) => likelyTypes === DATA_STORE_TYPES);
}

const FRAME_BUILDERS: Record<VerbFrame, (subjects: Mentions, predicate: Predicate) => Relation[]> =
  {
    send: (subjects, predicate) => buildTransfer(subjects, predicate, [...FLOWS, ...WRITES]),
    action: (subjects, predicate) => buildTransfer(subjects, predicate, FLOWS),
    receive: (subjects, predicate) =>
      buildTransfer(subjects, predicate, [...reverseMeanings(FLOWS), ...READS]),
    read: (subjects, predicate) =>
      isDataStore(predicate)
        ? buildStorage(subjects, predicate, READS)
        : buildTransfer(subjects, predicate, predicate.verb.meanings),
    store: (subjects, predicate) => buildStorage(subjects, predicate, WRITES),
    offer(subjects, { verb, objects, payloads = [] }) {
      // What the speaker's own organization offers is in the business layer.
      const offers =
        subjects.length > 0
          ? payloads
          : payloads.map((payload): Mention => ({ ...payload, likelyTypes: ['BusinessService'] }));
      return [
        createRelation(subjects, verb.meanings, offers),
        createRelation(offers, SERVES, objects),
      ];
    },
    host: (_, { objects, payloads = [] }) => [
      createRelation(payloads, reverseMeanings(HOSTS), objects),
    ],
  };

/** The subject performs the activities, and the tools serve them. */
export function buildActivity(
  subjects: Mentions,
  activities: Mentions,
  tools: Mentions,
): Relation[] {
  return [
    createRelation(subjects, [...PERFORMS, ...SERVES], activities),
    createRelation(tools, SERVES, activities),
  ];
}

/** True for "customers book tickets through the portal", where verb and object name a process. */
function isHumanActivity(subjects: Mentions, { verb, objects, payloads }: Predicate): boolean {
  const isHuman = subjects.every((subject) => {
    const types = getTypes(subject);
    return types.length > 0 ? types.includes('BusinessActor') : verb.form === 'base';
  });
  const hasSystemObject = objects.some(
    (object) => getTypes(object)[0] === 'ApplicationComponent' && object.nameTokens.length > 1,
  );
  const isActivityVerb =
    verb.form !== 'participle' && ACTIVITY_VERBS.matchAll(createWordTokens(verb.phrase));
  return isHuman && !!isActivityVerb && !payloads && !hasSystemObject;
}

function buildMainRelations(subjects: Mentions, predicate: Predicate): Relation[] {
  const { verb, objects, payloads, nameTokens } = predicate;
  if (payloads && verb.frame) return FRAME_BUILDERS[verb.frame](subjects, predicate);
  return [
    {
      ...createRelation(subjects, verb.meanings, objects),
      name: nameTokens && formatName(nameTokens),
    },
  ];
}

function buildClauseRelations(subjects: Mentions, predicate: Predicate): Relation[] {
  const { verb, objects, purposes, beneficiaries, instruments = [] } = predicate;
  const relations = buildMainRelations(subjects, predicate);
  if (beneficiaries) return [...relations, createRelation(subjects, SERVES, beneficiaries)];
  if (purposes) {
    const isSubjectUser = verb.meanings.some(
      ({ type, isReversed }) => type === 'serving' && isReversed,
    );
    const [users, tools] = isSubjectUser ? [subjects, objects] : [objects, subjects];
    return [...relations, ...buildActivity(users, purposes, tools)];
  }
  const isSpeakersAction = subjects.length === 0 && verb.frame === 'action';
  if (instruments.length === 0 && !isSpeakersAction) return relations;

  const usage = createRelation(subjects, reverseMeanings(SERVES), instruments);
  if (isHumanActivity(subjects, predicate)) {
    const verbTokens = createWordTokens(verb.phrase);
    const named = objects.filter(({ pronoun }) => !pronoun);
    const activities =
      named.length > 0
        ? named.map(({ phraseTokens }) => createActivityMention(verbTokens, phraseTokens))
        : [createActivityMention(verbTokens)];
    return [usage, ...buildActivity(subjects, activities, instruments)];
  }
  // In "sends notifications via Firebase" the object is what is sent.
  if (
    verb.frame === 'send' &&
    !predicate.payloads &&
    objects.every(({ likelyTypes }) => likelyTypes === DATA_TYPES)
  )
    return buildTransfer(
      subjects,
      { ...predicate, payloads: objects, objects: instruments },
      FLOWS,
    );
  const [first] = relations;
  const isRouted =
    first && instruments.length > 0 && (first.meanings[0]?.type ?? 'flow') === 'flow';
  if (!isRouted) return [...relations, usage];
  return [
    { ...first, objects: instruments },
    { ...first, subjects: instruments },
  ];
}

/** The relationships that one clause states. The first is that of its subject. */
export function buildRelations(subjects: Mentions, predicate: Predicate): Relation[] {
  const { text: verbText, verb, conjunct } = predicate;
  const predicates = conjunct ? [predicate, { ...predicate, ...conjunct }] : [predicate];
  return predicates
    .flatMap((part) => buildClauseRelations(subjects, part))
    .map((relation, index) =>
      index === 0 ? { ...relation, verbText, isAmbiguous: verb.isAmbiguous } : relation,
    );
}
