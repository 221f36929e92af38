import { applyCommands } from '../src/model/commands/applyCommands';
import type { Command, RelationshipFields } from '../src/model/commands/command';
import { createEmptyModel } from '../src/model/defaults';
import { getFirstView } from '../src/model/queries/queries';
import type { Model } from '../src/model/records';
import type { ElementType } from '../src/notation/elementTypes';
import type { RelationshipType } from '../src/notation/relationshipTypes';

const LONG_NAME = 'Product catalogue and price list management for all sales channels';
const NOTE_ID = 'note';

const ELEMENTS: [name: string, type: ElementType, x: number, y: number, owner?: string][] = [
  ['Sales', 'Grouping', 0, 0],
  ['Web shop', 'ApplicationComponent', 20, 40, 'Digital'],
  [LONG_NAME, 'DataObject', 200, 120],
  ['Billing', 'ApplicationComponent', 20, 280, 'Finance IT'],
  ['Ledger', 'ApplicationComponent', 260, 280, 'Finance IT'],
  ['Invoice', 'DataObject', 160, 420],
  ['Reminders', 'ApplicationComponent', 480, 420, 'Operations'],
];

const RELATIONSHIPS: [
  source: string,
  type: RelationshipType,
  target: string,
  RelationshipFields,
][] = [
  ['Sales', 'composition', 'Web shop', {}],
  ['Web shop', 'access', LONG_NAME, { accessType: 'readWrite' }],
  ['Web shop', 'serving', 'Billing', {}],
  ['Billing', 'flow', 'Web shop', { name: 'status' }],
  ['Billing', 'flow', 'Ledger', { name: 'postings' }],
  ['Ledger', 'flow', 'Billing', { name: 'balances' }],
  ['Ledger', 'triggering', 'Ledger', { name: 'closing' }],
  ['Ledger', 'association', 'Reminders', { isDirected: true }],
  ['Reminders', 'access', 'Invoice', { accessType: 'read' }],
  ['Invoice', 'association', 'Billing flow Ledger', {}],
];

/** One view with the figures and routes that the sample model lacks, coloured by a property. */
export function createNotationModel(): Model {
  const model = createEmptyModel({ name: 'Figures and routes' });
  const viewId = getFirstView(model).id;
  const commands: Command[] = [
    ...ELEMENTS.flatMap(([id, elementType, x, y, value], index): Command[] => [
      {
        type: 'createElement',
        id,
        elementType,
        fields: { name: id, properties: value ? [{ name: 'Owner', value }] : [] },
      },
      {
        type: 'createNode',
        id: `${id} item`,
        viewId,
        content: { kind: 'element', elementId: id },
        position: { x, y },
        parentId: index > 0 && y < 200 ? 'Sales item' : undefined,
      },
    ]),
    ...RELATIONSHIPS.flatMap(([sourceId, relationshipType, targetId, fields]): Command[] => {
      const id = `${sourceId} ${relationshipType} ${targetId}`;
      const ends = { sourceId: `${sourceId} item`, targetId: `${targetId} item` };
      return [
        { type: 'createRelationship', id, relationshipType, sourceId, targetId, fields },
        { type: 'createConnection', id: `${id} item`, viewId, relationshipId: id, ...ends },
      ];
    }),
    {
      type: 'createNode',
      id: NOTE_ID,
      viewId,
      content: { kind: 'note' },
      position: { x: 480, y: 200 },
      fields: { label: 'Replaced next year' },
    },
    { type: 'createConnection', id: 'line', viewId, sourceId: NOTE_ID, targetId: 'Reminders item' },
    { type: 'updateView', id: viewId, fields: { colorPropertyName: 'Owner' } },
  ];
  return applyCommands(model, commands, 'pro').model;
}
