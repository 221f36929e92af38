import { buildModel } from '../../test/support/modelBuilder';
import { applyCommand } from './commands/applyCommands';
import { createDraft } from './commands/draft';
import { findElementsByName, getRelationshipKey, isSameName } from './identity';

it.each([
  ['Web shop', ' web  SHOP ', true],
  ['Caf\u00e9', 'Cafe\u0301', true],
  ['Web shop', 'Web-shop', false],
  ['Release 1.1', 'Release 11', false],
  ['Café', 'Cafe', false],
])('compares the names "%s" and "%s"', (first, second, expected) => {
  expect(isSameName(first, second)).toBe(expected);
});

it('finds an element of a draft by its new name only', () => {
  const draft = createDraft(buildModel({ elements: { CRM: 'Node' } }), 'pro');

  applyCommand(draft, { type: 'updateElement', id: 'CRM', fields: { name: 'Sales' } });

  expect(findElementsByName(draft, 'CRM')).toHaveLength(0);
  expect(findElementsByName(draft, 'sales')).toHaveLength(1);
});

it.each([
  [{ type: 'flow', name: 'Orders' }, { name: ' orders' }, true],
  [{ type: 'flow' }, { name: 'orders' }, false],
  [{ type: 'flow' }, { type: 'serving' }, false],
  [{ type: 'flow' }, { sourceId: 'B', targetId: 'A' }, false],
  [{ type: 'flow' }, { accessType: 'read' }, true],
  [{ type: 'access' }, { accessType: 'access' }, true],
  [{ type: 'access', accessType: 'read' }, { accessType: 'write' }, false],
  [{ type: 'influence', influenceModifier: '+' }, { influenceModifier: '-' }, false],
  [{ type: 'association' }, { isDirected: false }, true],
  [{ type: 'association' }, { isDirected: true }, false],
] as const)('compares the relationship %j with its variant %j', (fields, variant, expected) => {
  const relationship = { sourceId: 'A', targetId: 'B', ...fields };

  const isEquivalent =
    getRelationshipKey(relationship) === getRelationshipKey({ ...relationship, ...variant });

  expect(isEquivalent).toBe(expected);
});
