import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getFirstView } from '../queries/queries';
import { applyCommands } from './applyCommands';
import type { Command } from './command';

const model = applyOrThrow(
  buildModel({
    name: 'Shop',
    elements: { A: 'Node', B: 'Node', C: 'Node' },
    relationships: [
      ['A', 'flow', 'B'],
      ['B', 'flow', 'A'],
      ['A', 'flow', 'C'],
      ['A', 'serving', 'B'],
    ],
  }),
  [
    {
      type: 'createRelationship',
      id: 'named',
      relationshipType: 'flow',
      sourceId: 'A',
      targetId: 'B',
      fields: { name: 'orders' },
    },
  ],
);

it.each<Command>([
  { type: 'createRelationship', id: 'new', relationshipType: 'flow', sourceId: 'A', targetId: 'B' },
  { type: 'updateRelationship', id: 'named', fields: { name: '' } },
  { type: 'updateRelationship', id: 'A-serving-B', relationshipType: 'flow' },
  { type: 'changeRelationshipTypes', ids: ['A-serving-B'], relationshipType: 'flow' },
  { type: 'reverseRelationship', id: 'B-flow-A' },
  { type: 'reconnect', connectionId: 'A-flow-C-connection', end: 'target', nodeId: 'B-node' },
])('rejects a $type that would duplicate a relationship', (command) => {
  expect(applyCommands(model, [command], 'pro')).toMatchObject({
    rejections: [{ code: 'duplicateRelationship', existingId: 'A-flow-B' }],
    diff: { relationships: [] },
  });
});

it('edits the description of an imported duplicate', () => {
  const duplicate = { ...model.relationships.get('A-flow-B'), id: 'duplicate' };
  const imported = {
    ...model,
    relationships: new Map([...model.relationships, ['duplicate', duplicate]]),
  };

  const result = applyOrThrow(imported, [
    { type: 'updateRelationship', id: 'duplicate', fields: { description: 'Nightly' } },
  ]);

  expect(result.relationships.get('duplicate')?.description).toBe('Nightly');
});

it('leaves the model unchanged when a command of an atomic batch is rejected', () => {
  const commands: Command[] = [
    { type: 'createElement', id: 'D', elementType: 'Node' },
    { type: 'reverseRelationship', id: 'B-flow-A' },
  ];

  expect(applyCommands(model, commands, 'pro', { isAtomic: true }).model).toBe(model);
});

it.each<Command>([
  { type: 'updateCanvas', fields: { name: ' ' } },
  { type: 'updateView', id: getFirstView(model).id, fields: { name: '' } },
])('keeps the name when $type sets a blank one', (command) => {
  expect(applyOrThrow(model, [command])).toEqual(model);
});
