import {
  addViewCopy,
  applyOrThrow,
  buildModel,
  nestNode,
} from '../../../test/support/modelBuilder';
import { runChecks } from '../checks/runChecks';
import { getFirstView } from '../queries/queries';
import { getConfirmation } from '../wording/confirmation';
import { planTypeChange } from './typeChange';

function changeType(model, id, elementType) {
  const operation = planTypeChange(model, getFirstView(model).id, id, elementType);
  return {
    message: getConfirmation(model, [operation])?.message,
    result: applyOrThrow(model, operation.commands),
  };
}

const model = buildModel({
  elements: { CRM: 'ApplicationComponent', Sales: 'BusinessProcess' },
  relationships: [['CRM', 'serving', 'Sales']],
});

it('asks nothing when every relationship stays valid', () => {
  expect(changeType(model, 'CRM', 'ApplicationService').message).toBeUndefined();
});

it('names the relationships that would become invalid', () => {
  expect(changeType(model, 'CRM', 'DataObject').message).toBe(
    '1 relationship would be invalid, and will become an association:\n• CRM serves Sales',
  );
});

it('counts the relationships beyond the first six', () => {
  const names = [...'abcdefgh'];
  const hub = buildModel({
    elements: { Hub: 'Node', ...Object.fromEntries(names.map((name) => [name, 'Node'])) },
    relationships: names.map((name) => ['Hub', 'serving', name]),
  });

  expect(changeType(hub, 'Hub', 'Goal').message).toContain('• Hub serves f\n• and 2 more');
});

describe('an element that leads into a junction', () => {
  const process = buildModel({
    elements: { Knead: 'BusinessProcess', Or: 'OrJunction', Bake: 'BusinessProcess' },
    relationships: [
      ['Knead', 'triggering', 'Or'],
      ['Or', 'triggering', 'Bake'],
    ],
  });

  it('names the relationships beyond the junction', () => {
    expect(changeType(process, 'Knead', 'BusinessObject').message).toContain(
      'so 1 more will change too:\n• Or triggers Bake',
    );
  });

  it('leaves the junction valid', () => {
    expect(runChecks(changeType(process, 'Knead', 'BusinessObject').result)).toEqual([]);
  });
});

describe('two relationships that become the same association', () => {
  const twice = applyOrThrow(
    buildModel({
      elements: { A: 'Node', B: 'Node' },
      relationships: [
        ['A', 'serving', 'B'],
        ['A', 'flow', 'B'],
      ],
    }),
    [{ type: 'updateRelationship', id: 'A-flow-B', fields: { description: 'Nightly' } }],
  );

  it('become one, with the description of either', () => {
    expect([...changeType(twice, 'A', 'Goal').result.relationships.values()]).toMatchObject([
      { type: 'association', description: 'Nightly' },
    ]);
  });

  it('are drawn once', () => {
    expect(changeType(twice, 'A', 'Goal').result.connections.size).toBe(1);
  });

  it('are announced', () => {
    expect(changeType(twice, 'A', 'Goal').message).toContain('1 relationship would repeat another');
  });
});

it('asks before a junction shrinks shapes and releases their children', () => {
  const nested = addViewCopy(
    nestNode(buildModel({ elements: { Rack: 'Node', Disk: 'Device' } }), 'Disk-node', 'Rack-node'),
  );

  expect(changeType(nested, 'Rack', 'AndJunction').message).toBe(
    'Its 2 shapes will change size.\n\n“Disk” will no longer be inside it.\n\nThis also changes 1 other view.',
  );
});

it.each([
  ['#ffffb5', 'ApplicationProcess', undefined],
  ['#ffffb5', 'BusinessFunction', '#ffffb5'],
  ['#ff8080', 'ApplicationProcess', '#ff8080'],
])('turns the fill %s of a business process into, as %s, %s', (hex, elementType, expectedHex) => {
  const filled = applyOrThrow(model, [
    { type: 'updateViewItem', id: 'Sales-node', fields: { style: { fillColor: { hex } } } },
  ]);

  const { result } = changeType(filled, 'Sales', elementType);

  expect(result.nodes.get('Sales-node')?.style?.fillColor?.hex).toBe(expectedHex);
});

it('announces the specialization of a relationship that is merged into an association', () => {
  const parallel = buildModel({
    elements: { CRM: 'ApplicationComponent', Sales: 'BusinessProcess' },
    relationships: [
      ['CRM', 'serving', 'Sales'],
      ['CRM', 'association', 'Sales'],
    ],
  });
  const specialized = applyOrThrow(parallel, [
    { type: 'createSpecialization', id: 'api', conceptType: 'serving', name: 'API' },
    { type: 'setSpecialization', ids: ['CRM-serving-Sales'], specializationId: 'api' },
  ]);

  expect(changeType(specialized, 'CRM', 'DataObject').message).toContain(
    'will no longer be specialized as “API”',
  );
});
