import { buildModel } from '../../../../test/support/modelBuilder';
import { getTypeChangeConfirmation } from './elementTypeChange';

const model = buildModel({
  elements: { CRM: 'ApplicationComponent', Sales: 'BusinessProcess' },
  relationships: [['CRM', 'serving', 'Sales']],
});

it('asks nothing when every relationship stays valid', () => {
  expect(getTypeChangeConfirmation(model, 'pro', 'CRM', 'ApplicationService')).toBeUndefined();
});

it('names the relationships that would become invalid', () => {
  expect(getTypeChangeConfirmation(model, 'pro', 'CRM', 'DataObject')?.message).toBe(
    '1 relationship would become invalid:\n\n• CRM serves Sales\n\nIt will become an association.',
  );
});

it('counts the relationships beyond the first eight', () => {
  const names = [...'abcdefghij'];
  const hub = buildModel({
    elements: { Hub: 'Node', ...Object.fromEntries(names.map((name) => [name, 'Node'])) },
    relationships: names.map((name) => ['Hub', 'serving', name]),
  });

  expect(getTypeChangeConfirmation(hub, 'pro', 'Hub', 'Goal')?.message).toContain(
    '• Hub serves h\n• and 2 more',
  );
});
