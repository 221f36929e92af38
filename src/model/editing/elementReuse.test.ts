import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import type { Model } from '../records';
import { buildReuseCommands, findReuseSuggestions } from './elementReuse';

const model = buildModel({
  elements: {
    'Billing engine': 'ApplicationComponent',
    Billing: 'ApplicationComponent',
    'Billing team': 'BusinessActor',
    Shop: 'ApplicationComponent',
    New: 'ApplicationComponent',
  },
  relationships: [['Shop', 'flow', 'New']],
});

function getSuggestedNames(start: Model, text: string): string[] {
  return findReuseSuggestions(start, 'New-node', text).map(({ name }) => name);
}

function reuseBilling(start: Model) {
  return applyOrThrow(start, buildReuseCommands(start, 'New-node', 'Billing'));
}

it('suggests matching elements of the same type, the shortest name first', () => {
  expect(getSuggestedNames(model, 'bill')).toEqual(['Billing', 'Billing engine']);
});

it('does not suggest an element that the new one is related to', () => {
  expect(getSuggestedNames(model, 'shop')).toEqual([]);
});

it('suggests nothing for an element whose description would be lost', () => {
  const described = applyOrThrow(model, [
    { type: 'updateElement', id: 'New', fields: { description: 'Keep me' } },
  ]);

  expect(getSuggestedNames(described, 'bill')).toEqual([]);
});

it('shows the existing element where the new one was', () => {
  expect(reuseBilling(model).nodes.get('New-node')).toMatchObject({
    elementId: 'Billing',
    x: 920,
    y: 40,
  });
});

it('deletes the new element', () => {
  expect(reuseBilling(model).elements.has('New')).toBe(false);
});

it('moves the relationships to the existing element', () => {
  expect([...reuseBilling(model).relationships.values()]).toMatchObject([
    { sourceId: 'Shop', targetId: 'Billing' },
  ]);
});

it('does not duplicate a relationship that the existing element has', () => {
  const related = applyOrThrow(model, [
    {
      type: 'createRelationship',
      id: 'existing',
      relationshipType: 'flow',
      sourceId: 'Shop',
      targetId: 'Billing',
    },
  ]);

  expect([...reuseBilling(related).relationships.keys()]).toEqual(['existing']);
});

it('keeps the description and properties of a relationship that the existing element has too', () => {
  const fields = { description: 'Nightly', properties: [{ name: 'Format', value: 'CSV' }] };
  const related = applyOrThrow(model, [
    { type: 'updateRelationship', id: 'Shop-flow-New', fields },
    {
      type: 'createRelationship',
      id: 'existing',
      relationshipType: 'flow',
      sourceId: 'Shop',
      targetId: 'Billing',
    },
  ]);

  expect([...reuseBilling(related).relationships.values()]).toMatchObject([fields]);
});

it('keeps a write access beside a read access', () => {
  const accessing = applyOrThrow(
    buildModel({
      elements: {
        Billing: 'ApplicationComponent',
        New: 'ApplicationComponent',
        Bill: 'DataObject',
      },
      relationships: [
        ['Billing', 'access', 'Bill'],
        ['New', 'access', 'Bill'],
      ],
    }),
    [
      { type: 'updateRelationship', id: 'Billing-access-Bill', fields: { accessType: 'read' } },
      { type: 'updateRelationship', id: 'New-access-Bill', fields: { accessType: 'write' } },
    ],
  );

  expect([...reuseBilling(accessing).relationships.values()]).toMatchObject([
    { sourceId: 'Billing', accessType: 'read' },
    { sourceId: 'Billing', accessType: 'write' },
  ]);
});
