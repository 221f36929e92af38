import type { Command } from '../src/model/commands/command';
import type { Model } from '../src/model/records';
import type { SavedTable } from '../src/model/savedTable';
import type { ElementType } from '../src/notation/elementTypes';
import { applyOrThrow, buildModel } from '../test/support/modelBuilder';

const PROPERTY_NAMES = ['Owner', 'Lifecycle', 'Cost'];

/** The values of PROPERTY_NAMES. A name is also the id. */
const APPLICATIONS = {
  Billing: ['Finance IT', 'Phase out', '240000'],
  CRM: ['Sales', 'Active', '410000'],
  'Data warehouse': ['Analytics', 'Active', '320000'],
  'Fleet planner': ['Logistics', 'Planned', '60000'],
  'HR portal': ['People', 'Active', '85000'],
  'Label printing': ['Logistics', 'End of life', '12000'],
  Ledger: ['Finance IT', 'Phase out', '505000'],
  'Payment gateway': ['Finance IT', 'Planned', '130000'],
  'Returns desk': ['Support', 'Active', '45000'],
  'Stock control': ['Logistics', 'Active', '275000'],
  'Web shop': ['Digital', 'Active', '620000'],
};

const PROCESSES = [
  'Take order',
  'Handle order',
  'Pick and pack',
  'Ship order',
  'Send invoice',
  'Chase late payers',
  'Handle return',
  'Hire staff',
];

const TABLES: SavedTable[] = [
  {
    id: 'applications',
    name: 'Applications',
    kind: 'table',
    elementTypes: ['ApplicationComponent'],
    columns: [
      { kind: 'name' },
      ...PROPERTY_NAMES.map((name) => ({ kind: 'property', name }) as const),
      { kind: 'viewCount' },
    ],
  },
  {
    id: 'support',
    name: 'Application support',
    kind: 'matrix',
    sourceType: 'ApplicationComponent',
    relationshipType: 'serving',
    targetType: 'BusinessProcess',
    isIndirectShown: true,
  },
];

function assignType(names: string[], type: ElementType): Record<string, ElementType> {
  return Object.fromEntries(names.map((name) => [name, type]));
}

/** Applications with properties and the processes that they serve, with a table and a matrix. */
export function createPortfolioModel(): Model {
  const model = buildModel({
    name: 'Order to delivery',
    elements: {
      ...assignType(Object.keys(APPLICATIONS), 'ApplicationComponent'),
      ...assignType(['Invoicing', 'Ordering'], 'ApplicationService'),
      ...assignType(PROCESSES, 'BusinessProcess'),
    },
    relationships: [
      ['Billing', 'serving', 'Send invoice'],
      ['Billing', 'realization', 'Invoicing'],
      ['Ledger', 'composition', 'Billing'],
      ['Invoicing', 'serving', 'Ship order'],
      ['Invoicing', 'serving', 'Chase late payers'],
      ['CRM', 'serving', 'Take order'],
      ['CRM', 'serving', 'Chase late payers'],
      ['Fleet planner', 'serving', 'Ship order'],
      ['Label printing', 'serving', 'Pick and pack'],
      ['Label printing', 'serving', 'Ship order'],
      ['Payment gateway', 'serving', 'Take order'],
      ['Returns desk', 'serving', 'Handle return'],
      ['Stock control', 'serving', 'Pick and pack'],
      ['Handle order', 'composition', 'Pick and pack'],
      ['Web shop', 'realization', 'Ordering'],
      ['Ordering', 'serving', 'Take order'],
    ],
  });
  return applyOrThrow(model, [
    ...Object.entries(APPLICATIONS).map(([id, values]): Command => {
      const properties = PROPERTY_NAMES.map((name, index) => ({
        name,
        value: values[index] ?? '',
      }));
      return { type: 'updateElement', id, fields: { properties } };
    }),
    ...TABLES.map((table): Command => ({ type: 'saveTable', table })),
  ]);
}
