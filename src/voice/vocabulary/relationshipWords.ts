import type { AccessType, RelationshipType } from '../../notation/relationshipTypes';
import { addSuffixS, getPastParticiple, getPresentParticiple } from './inflection';
import { combinePhrases, PhraseTable, splitPhrases } from './phraseTable';

/** One reading of a verb. A verb with several takes the first that is valid for the pair. */
export interface Meaning {
  /** Undefined selects the most usual valid type. */
  type?: RelationshipType;
  /** True when the grammatical object is the relationship's source. */
  isReversed?: boolean;
  accessType?: AccessType;
  influenceModifier?: string;
}

export interface Verb {
  meanings: readonly Meaning[];
  /** `participle` also covers adjectives and prepositions: "part of", "inside". */
  form: 'base' | 'thirdPerson' | 'participle';
  /** True for a word that is also a noun in names: "Retail stores". */
  isAmbiguous: boolean;
  /** Separates what is transferred from the other end: "sends orders to Billing". */
  prepositions: readonly string[];
  /**
   * How the sentence differs from "subject verb object". `payloadFirst`: "orders flow from A to B".
   * `reciprocal`: "A and B are connected". `rename`: "A is now called B".
   */
  construction?: 'payloadFirst' | 'reciprocal' | 'rename';
}

type Row = [phrases: string, meanings: Meaning[], prepositions?: string];

const forward = (...types: RelationshipType[]): Meaning[] => types.map((type) => ({ type }));
const reverse = (meanings: readonly Meaning[]): Meaning[] =>
  meanings.map((meaning) => ({ ...meaning, isReversed: !meaning.isReversed }));

export const USUAL: Meaning[] = [{}];
export const ASSIGNS = [...forward('assignment'), ...reverse(forward('assignment'))];
export const FLOWS = forward('flow');
export const ASSOCIATES = forward('association');
const SERVES = forward('serving');
const REALIZES = forward('realization');
const TRIGGERS = forward('triggering');
const PERFORMS = forward('assignment');
const CONTAINS = forward('composition', 'aggregation');
const HOSTS = forward('assignment', 'serving', 'realization');
const ACCESSES: Meaning[] = [{ type: 'access', accessType: 'access' }];
const READS: Meaning[] = [{ type: 'access', accessType: 'read' }];
const WRITES: Meaning[] = [{ type: 'access', accessType: 'write' }];
const READS_AND_WRITES: Meaning[] = [{ type: 'access', accessType: 'readWrite' }];
const USES = [...reverse(SERVES), ...ACCESSES];
const HELPS: Meaning[] = [{ type: 'influence', influenceModifier: '+' }];
const HINDERS: Meaning[] = [{ type: 'influence', influenceModifier: '-' }];

const VERB_ROWS: Row[] = [
  ['serve, provide services to, provide a service to', SERVES],
  ['use, utilise, consume, depend on, depend upon, rely on, make use of', USES],
  ['realise, implement, fulfil, fulfill, satisfy, achieve', REALIZES],
  ['trigger, kick off, set off, initiate, lead to, precede', TRIGGERS],
  ['come before, happen before', TRIGGERS],
  ['follow, come after, happen after', reverse(TRIGGERS)],
  ['access, have access to', ACCESSES],
  ['read, read from, look up, have read access to', READS, 'from'],
  ['write, write to, write into, have write access to', WRITES, 'to, into'],
  ['influence, affect, motivate, have an influence on, have an impact on', forward('influence')],
  ['contribute to, have a positive influence on, have a positive effect on', HELPS],
  ['hinder, harm, conflict with, have a negative influence on, have a negative effect on', HINDERS],
  ['flow to, flow into', FLOWS],
  ['send, send to, deliver to, feed into', FLOWS, 'to, into'],
  ['receive, receive from, receive a flow from', reverse(FLOWS), 'from'],
  ['compose, consist of, comprise, contain, include', CONTAINS],
  ['belong to', reverse(CONTAINS)],
  ['aggregate', forward('aggregation')],
  ['specialise, extend, inherit from', forward('specialization')],
  ['generalise', reverse(forward('specialization'))],
  ['perform, carry out, execute, act as, take on, work as, work on, assign, assign to', PERFORMS],
  ['run on, run in, live on, sit on', reverse(HOSTS)],
  ['relate to, associate with, associate to', ASSOCIATES],
  ['connect to, connect with, link to, link with', USUAL],
  ['talk to, communicate with, integrate with, interact with', [...FLOWS, ...ASSOCIATES]],
];

const AMBIGUOUS_VERB_ROWS: Row[] = [
  ['support, enable, help', [...SERVES, ...REALIZES, ...HELPS]],
  ['call, need, require, invoke', USES],
  ['provide, offer, expose, deliver', forward('realization', 'composition', 'serving')],
  ['meet, represent', REALIZES],
  ['start, cause, launch', TRIGGERS],
  ['query, view', [...READS, ...reverse(SERVES)]],
  ['create, produce, generate, update, modify', [...WRITES, ...REALIZES]],
  ['store, save', [...WRITES, ...PERFORMS], 'in, to, into'],
  ['manage, maintain', [...READS_AND_WRITES, ...PERFORMS]],
  ['impact, drive', forward('influence')],
  ['improve, increase', HELPS],
  ['reduce, decrease, hurt', HINDERS],
  ['feed, pass, push, transfer, forward, transmit, submit, publish, export', FLOWS, 'to, into'],
  ['get, fetch, pull, retrieve, import', [...READS, ...reverse(FLOWS)], 'from'],
  ['have', forward('composition', 'aggregation', 'assignment', 'association')],
  ['group, bundle', forward('aggregation')],
  ['play, fill, handle, do', PERFORMS],
  ['host, run', HOSTS],
  ['own, care about', ASSOCIATES],
];

const PARTICIPLE_ROWS: Row[] = [
  ['part of, a part of, contained in, included in, inside, within', reverse(CONTAINS)],
  ['a component of, a module of, a sub process of, a step in, a step of', reverse(CONTAINS)],
  ['composed of, made up of, made of, comprised of, with a, with an', CONTAINS],
  ['a member of, member of, grouped in, grouped under', reverse(forward('aggregation'))],
  ['aggregated in, aggregated into, located in, located at', reverse(forward('aggregation'))],
  ['an aggregation of', forward('aggregation')],
  ['assigned to, assigned, allocated to', ASSIGNS],
  ['responsible for, in charge of', PERFORMS],
  ['hosted on, hosted in, deployed on, deployed to, deployed in, installed on', reverse(HOSTS)],
  ['stored in, stored on', [...reverse(PERFORMS), ...reverse(WRITES), ...reverse(CONTAINS)]],
  ['dependent on', USES],
  [
    'a kind of, a type of, a sort of, a subtype of, a special case of, a specialisation of',
    forward('specialization'),
  ],
  ['a generalisation of', reverse(forward('specialization'))],
  ['a realisation of, an implementation of', REALIZES],
  ['associated with, associated to, related to, interested in, concerned with', ASSOCIATES],
  ['connected to, connected with, linked to, linked with, attached to', USUAL],
  ['read and written by, read and updated by, written and read by', reverse(READS_AND_WRITES)],
  ['positively influenced by, influenced positively by', reverse(HELPS)],
  ['negatively influenced by, influenced negatively by', reverse(HINDERS)],
];

/** Phrases whose first word is not the only one to be inflected. */
const COMPOUND_ROWS: [base: string, thirdPerson: string, meanings: Meaning[]][] = [
  [
    combinePhrases('read and, read from and', 'write, write to, update'),
    combinePhrases('reads and, reads from and', 'writes, writes to, updates'),
    READS_AND_WRITES,
  ],
  ['write and read', 'writes and reads, writes to and reads from', READS_AND_WRITES],
  ['create and update', 'creates and updates', WRITES],
  ['positively influence', 'positively influences, influences positively', HELPS],
  ['negatively influence', 'negatively influences, influences negatively', HINDERS],
  ['positively affect', 'positively affects, positively impacts', HELPS],
  ['negatively affect', 'negatively affects, negatively impacts', HINDERS],
];

function createVerb(meanings: Meaning[], form: Verb['form']): Verb {
  return { meanings, form, isAmbiguous: false, prepositions: [] };
}

function conjugateRows(rows: Row[], isAmbiguous: boolean): [string, Verb][] {
  return rows.flatMap(([phrases, meanings, prepositions = '']) =>
    splitPhrases(phrases).flatMap((phrase): [string, Verb][] => {
      const [verb = '', ...particles] = phrase.split(' ');
      const rest = particles.join(' ');
      const active = { meanings, isAmbiguous, prepositions: splitPhrases(prepositions) };
      return [
        [phrase, { ...active, form: 'base' }],
        [`${addSuffixS(verb)} ${rest}`, { ...active, form: 'thirdPerson' }],
        [`${getPresentParticiple(verb)} ${rest}`, { ...active, form: 'participle' }],
        [`${getPastParticiple(verb)} ${rest} by`, createVerb(reverse(meanings), 'participle')],
      ];
    }),
  );
}

export const VERBS = new PhraseTable<Verb>([
  ...PARTICIPLE_ROWS.map(
    ([phrases, meanings]) => [phrases, createVerb(meanings, 'participle')] as const,
  ),
  ...COMPOUND_ROWS.flatMap(([base, thirdPerson, meanings]): [string, Verb][] => [
    [base, createVerb(meanings, 'base')],
    [thirdPerson, createVerb(meanings, 'thirdPerson')],
  ]),
  [
    'flow from, flows from, flow between, flows between, go from, goes from, is sent from, are sent from',
    { ...createVerb(FLOWS, 'thirdPerson'), construction: 'payloadFirst' },
  ],
  ['are connected, are linked', { ...createVerb(USUAL, 'base'), construction: 'reciprocal' }],
  [
    'are related, are associated',
    { ...createVerb(ASSOCIATES, 'base'), construction: 'reciprocal' },
  ],
  [
    combinePhrases('is, is now, should be', 'called, named, renamed, renamed to'),
    { ...createVerb([], 'thirdPerson'), construction: 'rename' },
  ],
  ...conjugateRows(VERB_ROWS, false),
  ...conjugateRows(AMBIGUOUS_VERB_ROWS, true),
]);

const GENERIC_NOUNS = 'relationship, relation, connection, connector, link, line, arrow';

const NOUN_ROWS: Row[] = [
  ['composition', forward('composition')],
  ['aggregation', forward('aggregation')],
  ['assignment', PERFORMS],
  ['realisation, realises', REALIZES],
  ['serving, serves, used by', SERVES],
  ['access', ACCESSES],
  ['read, read access', READS],
  ['write, write access', WRITES],
  ['read write, read write access, read and write access', READS_AND_WRITES],
  ['influence', forward('influence')],
  ['positive influence', HELPS],
  ['negative influence', HINDERS],
  ['triggering, trigger, triggers', TRIGGERS],
  ['flow, data flow, information flow', FLOWS],
  ['specialisation', forward('specialization')],
  ['association', ASSOCIATES],
];

export const RELATIONSHIP_NOUNS = new PhraseTable<readonly Meaning[]>([
  [`${GENERIC_NOUNS}, relationships, connections, links`, USUAL],
  ...NOUN_ROWS.map(
    ([phrases, meanings]) =>
      [`${phrases}, ${combinePhrases(phrases, GENERIC_NOUNS)}`, meanings] as const,
  ),
]);
