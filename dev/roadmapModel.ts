import type { Command } from '../src/model/commands/command';
import { getFirstView } from '../src/model/queries/queries';
import type { Model } from '../src/model/records';
import { applyOrThrow, buildModel } from '../test/support/modelBuilder';

/** Domain, Lifecycle and Cost. A name is also the id. */
const APPLICATIONS = {
  Billing: ['Finance', 'Phase out', '€240,000'],
  Ledger: ['Finance', 'End of life', '€505,000'],
  'Cloud ERP': ['Finance', 'Planned', '€130,000'],
  CRM: ['Sales', 'Active', '€410,000'],
  'Web shop': ['Sales', 'Active', '€620,000'],
  'Mobile app': ['Sales', 'Planned', '€60,000'],
} as const;
const DOMAINS = ['Finance', 'Sales'];
const PLATEAUS = {
  Today: ['Billing', 'Ledger', 'CRM', 'Web shop'],
  'Target 2028': ['Cloud ERP', 'CRM', 'Web shop', 'Mobile app'],
};

function buildApplicationCommands([id, [domain, lifecycle, cost]]: [
  string,
  readonly [string, string, string],
]): Command[] {
  const properties = [
    { name: 'Lifecycle', value: lifecycle },
    { name: 'Cost', value: cost },
  ];
  return [
    { type: 'updateElement', id, fields: { properties } },
    { type: 'setParent', ids: [`${id}-node`], parentId: `${domain}-node` },
  ];
}

function buildPlateauCommands([id, memberIds]: [string, string[]]): Command[] {
  return [
    { type: 'createElement', id, elementType: 'Plateau', fields: { name: id } },
    ...memberIds.map((targetId): Command => ({
      type: 'createRelationship',
      id: `${id}-aggregation-${targetId}`,
      relationshipType: 'aggregation',
      sourceId: id,
      targetId,
    })),
  ];
}

/** Applications with a lifecycle and a cost in two groupings, two plateaus, and a target view. */
export function createRoadmapModel(): Model {
  const domains = DOMAINS.map((name, index) => [
    name,
    { type: 'Grouping', x: 40, y: 40 + index * 220 },
  ]);
  const applications = Object.keys(APPLICATIONS).map((name, index) => [
    name,
    {
      type: 'ApplicationComponent',
      x: 60 + (index % 3) * 200,
      y: 100 + Math.floor(index / 3) * 220,
    },
  ]);
  const model = buildModel({
    name: 'Roadmap',
    elements: Object.fromEntries([...domains, ...applications]),
    relationships: [
      ['Billing', 'flow', 'Ledger'],
      ['CRM', 'flow', 'Billing'],
      ['CRM', 'serving', 'Web shop'],
      ['Web shop', 'serving', 'Mobile app'],
      ['Mobile app', 'flow', 'Cloud ERP'],
    ],
  });
  const viewId = getFirstView(model).id;
  return applyOrThrow(model, [
    ...Object.entries(APPLICATIONS).flatMap(buildApplicationCommands),
    ...Object.entries(PLATEAUS).flatMap(buildPlateauCommands),
    {
      type: 'updateElement',
      id: 'Sales',
      fields: { properties: [{ name: 'Lifecycle', value: 'Active' }] },
    },
    { type: 'duplicateView', id: 'target', sourceViewId: viewId, name: 'To-be' },
    { type: 'deleteRecords', ids: ['Mobile app-node'] },
  ]);
}
