import { summarizePlan } from '../../test/support/planSummary';
import { getRelationshipPhrase } from '../model/wording/wording';
import { buildModel } from '../../test/support/modelBuilder';
import { ELEMENT_DEFINITIONS, ELEMENT_TYPES, type ElementType } from '../notation/elementTypes';
import { RELATIONSHIP_TYPES, type RelationshipType } from '../notation/relationshipTypes';

const PLURAL_LABELS: Partial<Record<ElementType, string>> = {
  Capability: 'capabilities',
  Facility: 'facilities',
  CourseOfAction: 'courses of action',
  BusinessProcess: 'business processes',
  ApplicationProcess: 'application processes',
  TechnologyProcess: 'technology processes',
};

describe.each(ELEMENT_TYPES)('the type %s', (type) => {
  const label = ELEMENT_DEFINITIONS[type].label.toLowerCase();
  const plural = PLURAL_LABELS[type] ?? `${label}s`;

  it.each([
    `add ${label} alpha`,
    `I need a ${label} called Alpha`,
    `create the Alpha ${label}`,
    `add Alpha as a ${label}`,
    `Alpha is a ${label}`,
  ])('is added by "%s"', (transcript) => {
    expect(summarizePlan(transcript)).toBe(`${type}:Alpha`);
  });

  it('is added by its plural', () => {
    expect(summarizePlan(`add ${plural} Alpha, Beta and Gamma`)).toBe(
      `${type}:Alpha; ${type}:Beta; ${type}:Gamma`,
    );
  });

  it('starts a clause in unpunctuated speech', () => {
    expect(summarizePlan(`add node alpha create ${label} beta add node gamma`)).toBe(
      `Node:Alpha; ${type}:Beta; Node:Gamma`,
    );
  });
});

/** Every relationship type is valid between two groupings. */
const GROUPINGS = buildModel({ elements: { Alpha: 'Grouping', Beta: 'Grouping' } });

describe.each(RELATIONSHIP_TYPES)('the relationship %s', (type) => {
  it.each([
    `Alpha ${getRelationshipPhrase({ type }, 'outgoing')} Beta`,
    `add a ${type} from Alpha to Beta`,
    `create a ${type} relationship between alpha and beta`,
    `connect Alpha to Beta using ${type}`,
  ])('is added by "%s"', (transcript) => {
    expect(summarizePlan(transcript, GROUPINGS)).toBe(`Alpha >${type}> Beta`);
  });
});

const PHRASES_BY_RESULT: [label: RelationshipType | 'read' | 'write', phrases: string[]][] = [
  ['composition', ['Alpha contains Beta', 'Beta is part of Alpha', 'Alpha is made up of Beta']],
  ['aggregation', ['Beta is aggregated by Alpha', 'Alpha groups Beta']],
  ['assignment', ['Alpha performs Beta', 'Beta is performed by Alpha', 'assign Alpha to Beta']],
  [
    'realization',
    ['Alpha realises Beta', 'Beta is realised by Alpha', 'Beta is realized by Alpha'],
  ],
  ['serving', ['Beta is served by Alpha', 'Beta uses Alpha', 'Alpha is used by Beta']],
  ['access', ['Beta is accessed by Alpha', 'Alpha has access to Beta']],
  ['read', ['Alpha reads Beta', 'Alpha reads from Beta', 'Beta is read by Alpha']],
  ['write', ['Alpha writes to Beta', 'Alpha updates Beta', 'Beta is written by Alpha']],
  ['influence', ['Beta is influenced by Alpha', 'Alpha affects Beta']],
  ['triggering', ['Beta is triggered by Alpha', 'Beta follows Alpha', 'Alpha kicks off Beta']],
  ['flow', ['Beta receives a flow from Alpha', 'Beta flows from Alpha', 'Alpha feeds Beta']],
  [
    'specialization',
    ['Alpha specialises Beta', 'Beta is specialised by Alpha', 'Alpha is a kind of Beta'],
  ],
  ['association', ['Alpha is related to Beta', 'associate Alpha with Beta']],
];

describe.each(PHRASES_BY_RESULT)('%s from Alpha to Beta', (label, phrases) => {
  it.each(phrases)('is added by "%s"', (transcript) => {
    expect(summarizePlan(transcript, GROUPINGS)).toBe(`Alpha >${label}> Beta`);
  });
});
