import type { AccessType, RelationshipType } from '../../notation/relationshipTypes';
import { combinePhrases, PhraseTable } from './phraseTable';

/** One reading of a verb. A verb with several takes the first that is valid for the pair. */
export interface Meaning {
  /** Undefined selects the most usual valid type. */
  type?: RelationshipType;
  /** True when the grammatical object is the relationship's source. */
  isReversed?: boolean;
  accessType?: AccessType;
  influenceModifier?: string;
  /** True when the source is infrastructure on which the target runs. */
  isHosting?: boolean;
}

export type Meanings = readonly Meaning[];

function createMeanings(...types: RelationshipType[]): Meanings {
  return types.map((type) => ({ type }));
}

export function reverseMeanings(meanings: Meanings): Meanings {
  return meanings.map((meaning) => ({ ...meaning, isReversed: !meaning.isReversed }));
}

export const DEFAULT_MEANINGS: Meanings = [{}];
export const FLOWS = createMeanings('flow');
export const ASSOCIATES = createMeanings('association');
export const SERVES = createMeanings('serving');
export const REALIZES = createMeanings('realization');
export const TRIGGERS = createMeanings('triggering');
export const PERFORMS = createMeanings('assignment');
export const INFLUENCES = createMeanings('influence');
export const AGGREGATES = createMeanings('aggregation');
export const SPECIALIZES = createMeanings('specialization');
export const CONTAINS = createMeanings('composition', 'aggregation');
export const HAS = [...CONTAINS, ...PERFORMS, ...ASSOCIATES];
export const ASSIGNS = [...PERFORMS, ...reverseMeanings(PERFORMS)];
export const HOSTS = [...PERFORMS, ...SERVES, ...REALIZES].map((meaning): Meaning => ({
  ...meaning,
  isHosting: true,
}));
export const ACCESSES: Meanings = [{ type: 'access', accessType: 'access' }];
export const READS: Meanings = [{ type: 'access', accessType: 'read' }];
export const WRITES: Meanings = [{ type: 'access', accessType: 'write' }];
export const READS_AND_WRITES: Meanings = [{ type: 'access', accessType: 'readWrite' }];
export const USES = [...reverseMeanings(SERVES), ...ACCESSES];
export const POSITIVE_INFLUENCE: Meanings = [{ type: 'influence', influenceModifier: '+' }];
export const NEGATIVE_INFLUENCE: Meanings = [{ type: 'influence', influenceModifier: '-' }];

const GENERIC_NOUNS = 'relationship, relation, connection, connector, link, line, arrow';

const NOUN_ROWS: [phrases: string, meanings: Meanings][] = [
  ['composition', createMeanings('composition')],
  ['aggregation', AGGREGATES],
  ['assignment', PERFORMS],
  ['realisation, realises', REALIZES],
  ['serving, serves, used by', SERVES],
  ['access', ACCESSES],
  ['read, read access', READS],
  ['write, write access', WRITES],
  ['read write, read write access, read and write access', READS_AND_WRITES],
  ['influence', INFLUENCES],
  ['positive influence', POSITIVE_INFLUENCE],
  ['negative influence', NEGATIVE_INFLUENCE],
  ['triggering, trigger, triggers', TRIGGERS],
  ['flow, data flow, information flow', FLOWS],
  ['specialisation', SPECIALIZES],
  ['association', ASSOCIATES],
];

export const RELATIONSHIP_NOUNS = new PhraseTable<Meanings>([
  [`${GENERIC_NOUNS}, relationships, connections, links, integration`, DEFAULT_MEANINGS],
  ...NOUN_ROWS.map(
    ([phrases, meanings]) =>
      [`${phrases}, ${combinePhrases(phrases, GENERIC_NOUNS)}`, meanings] as const,
  ),
]);
