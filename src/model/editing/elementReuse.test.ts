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
  const node = start.nodes.get('New-node');
  if (!node) throw new Error('the model has no node "New-node"');
  const { commands, nodeId } = buildReuseCommands(start, node, 'Billing');
  return { result: applyOrThrow(start, commands), nodeId };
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
  const { result, nodeId } = reuseBilling(model);

  expect(result.nodes.get(nodeId)).toMatchObject({ elementId: 'Billing', x: 920, y: 40 });
});

it('deletes the new element', () => {
  expect(reuseBilling(model).result.elements.has('New')).toBe(false);
});

it('moves the relationships to the existing element', () => {
  expect([...reuseBilling(model).result.relationships.values()]).toMatchObject([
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

  expect([...reuseBilling(related).result.relationships.keys()]).toEqual(['existing']);
});
