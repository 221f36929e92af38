import type { RelationshipType } from '../../notation/relationshipTypes';
import { ACTION_PHRASES } from './actionVerbs';
import { addSuffixS, getPastParticiple, getPresentParticiple } from './inflection';
import {
  ACCESSES,
  AGGREGATES,
  ASSIGNS,
  ASSOCIATES,
  CONTAINS,
  FLOWS,
  HAS,
  POSITIVE_INFLUENCE,
  NEGATIVE_INFLUENCE,
  HOSTS,
  INFLUENCES,
  PERFORMS,
  READS,
  READS_AND_WRITES,
  REALIZES,
  reverseMeanings as reverse,
  SERVES,
  SPECIALIZES,
  TRIGGERS,
  USES,
  DEFAULT_MEANINGS,
  WRITES,
  type Meanings,
} from './meanings';
import { combinePhrases, PhraseTable, splitPhrases } from './phraseTable';

/** What a verb does with a second object: "sends orders to Billing", "stores orders in Postgres". */
export type VerbFrame = 'send' | 'receive' | 'read' | 'store' | 'offer' | 'host' | 'action';

export interface Verb {
  /** The base form, which starts the name of an activity. */
  phrase: string;
  meanings: Meanings;
  /** `participle` also covers adjectives and prepositions: "part of", "inside". */
  form: 'base' | 'thirdPerson' | 'participle';
  /** True for a word that is also a noun in names, or common outside architecture. */
  isAmbiguous: boolean;
  frame?: VerbFrame;
}

type Row = [phrases: string, meanings: Meanings, frame?: VerbFrame];

const IS_SERVED = reverse(SERVES);
const READS_FROM = [...READS, ...reverse(FLOWS)];
const WRITES_TO = [...WRITES, ...FLOWS];
const PROVIDES = [...REALIZES, ...CONTAINS, ...SERVES];
const HANDLES = [...ACCESSES, ...PERFORMS, ...SERVES];

const VERB_ROWS: Row[] = [
  ['serve, provide services to, provide a service to', SERVES],
  ['use, utilise, depend on, depend upon, rely on, make use of, work with, work in', USES],
  [combinePhrases('log, sign', 'in to, on to, in with, in through, in via'), IS_SERVED],
  ['authenticate against, authenticate with, authenticate through, sit in front of', IS_SERVED],
  ['sit behind', SERVES],
  ['consume', USES, 'receive'],
  ['realise, implement, fulfil, fulfill, satisfy, achieve', REALIZES],
  ['trigger, kick off, set off, initiate, lead to, precede, come before, happen before', TRIGGERS],
  ['follow, come after, happen after', reverse(TRIGGERS)],
  ['access, have access to', [...ACCESSES, ...IS_SERVED]],
  ['read, read from, look up, have read access to', READS_FROM, 'read'],
  ['write, write to, write into, have write access to', WRITES_TO, 'store'],
  ['influence, affect, motivate, have an influence on, have an impact on', INFLUENCES],
  ['contribute to, have a positive influence on, have a positive effect on', POSITIVE_INFLUENCE],
  [
    'hinder, harm, conflict with, have a negative influence on, have a negative effect on',
    NEGATIVE_INFLUENCE,
  ],
  ['flow to, flow into, go to, go into, report to, hand over to, replicate to, back up to', FLOWS],
  ['send, send to, deliver to, feed into', [...FLOWS, ...WRITES], 'send'],
  [
    'receive, receive from, receive a flow from, subscribe to, listen to',
    reverse(FLOWS),
    'receive',
  ],
  ['compose, consist of, comprise, contain, include, break down into', CONTAINS],
  ['belong to, fall under', reverse(CONTAINS)],
  ['aggregate', AGGREGATES],
  ['specialise, extend, inherit from', SPECIALIZES],
  ['generalise', reverse(SPECIALIZES)],
  ['perform, carry out, execute, act as, take on, work as, work on, assign to', PERFORMS],
  ['have the role of, play the role of, take care of', PERFORMS],
  [combinePhrases('run, live, sit', 'on, in, on top of, inside'), reverse(HOSTS)],
  ['relate to, associate with, associate to, work for', ASSOCIATES],
  ['connect to, connect with, link to, link with, plug into', DEFAULT_MEANINGS],
  [
    `talk to, talk with, speak to, ${combinePhrases('communicate, integrate, interact, interface, sync, synchronise', 'with')}`,
    [...FLOWS, ...ASSOCIATES],
  ],
];

const AMBIGUOUS_VERB_ROWS: Row[] = [
  ['support, enable, help, power, underpin', [...SERVES, ...REALIZES, ...POSITIVE_INFLUENCE]],
  ['call, need, require, invoke, hit, go through, build on', USES],
  ['provide, offer, expose, deliver', PROVIDES, 'offer'],
  ['meet, represent, address', REALIZES],
  ['start, cause, launch, result in', TRIGGERS],
  ['query, view', [...READS, ...IS_SERVED], 'read'],
  ['create, produce, generate, update, modify', [...WRITES, ...REALIZES, ...FLOWS], 'store'],
  ['store, save, keep, hold, record, log, persist, cache', [...WRITES, ...PERFORMS], 'store'],
  ['manage, maintain, keep track of', [...READS_AND_WRITES, ...PERFORMS, ...ASSOCIATES], 'action'],
  ['impact, drive', INFLUENCES],
  ['improve, increase', POSITIVE_INFLUENCE],
  ['reduce, decrease, hurt', NEGATIVE_INFLUENCE],
  [
    `feed, pass, push, transfer, forward, transmit, submit, publish, export, upload, post, stream, route, sync,
    exchange, email, notify, alert, inform, load, replicate, copy, ${combinePhrases('publish, push, export, sync, post, forward, route', 'to')}`,
    [...FLOWS, ...WRITES],
    'send',
  ],
  [
    'get, fetch, pull, retrieve, import, download, extract, ingest, pull from',
    READS_FROM,
    'receive',
  ],
  ['share', USES, 'send'],
  ['have', HAS],
  ['group, bundle, cover', AGGREGATES],
  ['play, fill, do, lead', PERFORMS],
  ['handle', HANDLES, 'action'],
  ['host, run', HOSTS, 'host'],
  ['own', [...PERFORMS, ...ASSOCIATES]],
  ['care about, worry about, contact, involve, connect, link', ASSOCIATES],
  [ACTION_PHRASES, [...ACCESSES, ...ASSOCIATES], 'action'],
];

const PARTICIPLE_ROWS: Row[] = [
  ['part of, a part of, contained in, included in, inside, within', reverse(CONTAINS)],
  ['a component of, a module of, a sub process of, a step in, a step of', reverse(CONTAINS)],
  [
    'composed of, made up of, made of, comprised of, split into, divided into, broken down into',
    CONTAINS,
  ],
  [
    'a member of, member of, grouped in, grouped under, aggregated in, aggregated into',
    reverse(AGGREGATES),
  ],
  ['located in, located at, based in, housed in', reverse([...AGGREGATES, ...PERFORMS])],
  ['an aggregation of', AGGREGATES],
  ['assigned to, assigned, allocated to', ASSIGNS],
  ['responsible for, in charge of, accountable for', PERFORMS],
  [combinePhrases('hosted, deployed, installed', 'on, in, to, at'), reverse(HOSTS)],
  [
    combinePhrases('stored, kept, held, saved, recorded, managed, maintained', 'in, on, to'),
    reverse([...PERFORMS, ...WRITES, ...CONTAINS]),
  ],
  ['dependent on, built on, built with, based on, backed by, done in, handled in', USES],
  ['used for, used in, behind', SERVES],
  ['in front of', IS_SERVED],
  [
    'sent to, passed to, forwarded to, pushed to, exported to, loaded into, backed up to, replicated to',
    FLOWS,
  ],
  [
    'a kind of, a type of, a sort of, a subtype of, a special case of, a specialisation of',
    SPECIALIZES,
  ],
  ['a generalisation of', reverse(SPECIALIZES)],
  ['a realisation of, an implementation of', REALIZES],
  ['associated with, associated to, related to, interested in', ASSOCIATES],
  ['concerned with, concerned about, worried about', ASSOCIATES],
  ['connected to, connected with, linked to, linked with, attached to', DEFAULT_MEANINGS],
  ['integrated with, synced with, synchronised with', [...FLOWS, ...ASSOCIATES]],
  ['read and written by, read and updated by, written and read by', reverse(READS_AND_WRITES)],
  ['positively influenced by, influenced positively by', reverse(POSITIVE_INFLUENCE)],
  ['negatively influenced by, influenced negatively by', reverse(NEGATIVE_INFLUENCE)],
];

/** Phrases whose first word is not the only one to be inflected. */
const COMPOUND_ROWS: [base: string, thirdPerson: string, meanings: Meanings][] = [
  [
    combinePhrases('read and, read from and', 'write, write to, update'),
    combinePhrases('reads and, reads from and', 'writes, writes to, updates'),
    READS_AND_WRITES,
  ],
  ['write and read', 'writes and reads, writes to and reads from', READS_AND_WRITES],
  ['create and update', 'creates and updates', WRITES],
  ['positively influence', 'positively influences, influences positively', POSITIVE_INFLUENCE],
  ['negatively influence', 'negatively influences, influences negatively', NEGATIVE_INFLUENCE],
  ['positively affect', 'positively affects, positively impacts', POSITIVE_INFLUENCE],
  ['negatively affect', 'negatively affects, negatively impacts', NEGATIVE_INFLUENCE],
];

type Entry = [phrases: string, verb: Verb];

function createEntry(phrase: string, meanings: Meanings, form: Verb['form']): Entry {
  return [phrase, { phrase, meanings, form, isAmbiguous: false }];
}

function conjugateRows(rows: Row[], isAmbiguous: boolean): Entry[] {
  return rows.flatMap(([phrases, meanings, frame]) =>
    splitPhrases(phrases).flatMap((phrase): Entry[] => {
      const inflectPhrase = (inflectWord: (word: string) => string) =>
        phrase.replace(/^\w+/, inflectWord);
      const verb = { phrase, meanings, isAmbiguous, frame };
      return [
        [phrase, { ...verb, form: 'base' }],
        [inflectPhrase(addSuffixS), { ...verb, form: 'thirdPerson' }],
        [inflectPhrase(getPresentParticiple), { ...verb, form: 'participle' }],
        createEntry(`${inflectPhrase(getPastParticiple)} by`, reverse(meanings), 'participle'),
      ];
    }),
  );
}

export const VERBS = new PhraseTable<Verb>([
  ...PARTICIPLE_ROWS.map(([phrases, meanings]) => createEntry(phrases, meanings, 'participle')),
  ...COMPOUND_ROWS.flatMap(([base, thirdPerson, meanings]) => [
    createEntry(base, meanings, 'base'),
    createEntry(thirdPerson, meanings, 'thirdPerson'),
  ]),
  createEntry('flows from', reverse(FLOWS), 'thirdPerson'),
  ...conjugateRows(VERB_ROWS, false),
  ...conjugateRows(AMBIGUOUS_VERB_ROWS, true),
]);

/** The verbs whose first meaning is `type`, as in "depends on". */
export function getRelationshipSynonyms(type: RelationshipType): string[] {
  return [...VERB_ROWS, ...AMBIGUOUS_VERB_ROWS]
    .filter(([, [meaning], frame]) => meaning?.type === type && frame !== 'action')
    .flatMap(([phrases]) => splitPhrases(phrases))
    .flatMap((phrase) => [phrase, phrase.replace(/^\w+/, addSuffixS)]);
}
