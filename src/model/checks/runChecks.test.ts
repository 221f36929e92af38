import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { createEmptyModel } from '../defaults';
import { getFirstView } from '../queries/queries';
import { buildStarterModel } from '../templates/starterModel';
import { TEMPLATES } from '../templates/templates';
import { runChecks } from './runChecks';

const validModel = buildModel({
  elements: {
    CRM: 'ApplicationComponent',
    Portal: 'ApplicationComponent',
    Order: 'DataObject',
    J: 'OrJunction',
  },
  relationships: [
    ['CRM', 'access', 'Order'],
    ['CRM', 'flow', 'J'],
    ['J', 'flow', 'Portal'],
  ],
});

/** Changes a relationship without the commands' rules, as an import can. */
function overwriteRelationship(id, changes) {
  return {
    ...validModel,
    relationships: new Map(validModel.relationships).set(id, {
      ...validModel.relationships.get(id),
      ...changes,
    }),
  };
}

function editModel(...commands) {
  return applyOrThrow(validModel, commands);
}

const FAULTY_MODELS = {
  'invalid-relationship': overwriteRelationship('CRM-access-Order', { type: 'triggering' }),
  'mixed-junction': overwriteRelationship('J-flow-Portal', { type: 'serving' }),
  'duplicate-element': editModel({ type: 'updateElement', id: 'Portal', fields: { name: 'crm' } }),
  'unused-element': editModel({ type: 'createElement', id: 'Spare', elementType: 'Node' }),
  'unused-relationship': editModel({ type: 'deleteRecords', ids: ['CRM-access-Order-connection'] }),
  'empty-view': editModel({ type: 'createView', id: 'Empty' }),
  'viewpoint-violation': applyOrThrow(validModel, [
    { type: 'createView', id: 'Goals', fields: { viewpoint: 'Motivation' } },
    {
      type: 'createNode',
      id: 'outsideViewpoint',
      viewId: 'Goals',
      content: { kind: 'element', elementId: 'CRM' },
      position: { x: 0, y: 0 },
    },
    {
      type: 'createNode',
      id: 'note',
      viewId: 'Goals',
      content: { kind: 'note' },
      position: { x: 0, y: 200 },
    },
  ]),
  'nesting-without-relationship': editModel({
    type: 'setParent',
    ids: ['Portal-node'],
    parentId: 'CRM-node',
  }),
};

const getRules = (model) => runChecks(model).map(({ rule }) => rule);

it('finds nothing in a sound model', () => {
  expect(runChecks(validModel)).toEqual([]);
});

it('finds nothing in a new canvas', () => {
  expect(runChecks(createEmptyModel())).toEqual([]);
});

it.each(Object.keys(FAULTY_MODELS))('finds %s and nothing else', (rule) => {
  expect(getRules(FAULTY_MODELS[rule])).toEqual([rule]);
});

it.each([
  'invalid-relationship',
  'unused-element',
  'unused-relationship',
  'empty-view',
  'viewpoint-violation',
  'nesting-without-relationship',
])('clears %s with its fix', (rule) => {
  const [{ fix }] = runChecks(FAULTY_MODELS[rule]);

  expect(getRules(applyOrThrow(FAULTY_MODELS[rule], fix.commands))).toEqual([]);
});

it('counts a relationship that nesting shows as used', () => {
  const model = editModel(
    { type: 'deleteRecords', ids: ['CRM-access-Order-connection'] },
    { type: 'moveNodes', ids: ['CRM-node', 'Order-node'], offset: { x: 0, y: 400 } },
    { type: 'setParent', ids: ['Order-node'], parentId: 'CRM-node' },
  );

  expect(getRules(model)).toEqual([]);
});

it('finds a type that is invalid across a junction', () => {
  const elements = new Map(validModel.elements).set('Portal', {
    ...validModel.elements.get('Portal'),
    type: 'Capability',
  });

  expect(runChecks({ ...validModel, elements })).toMatchObject([
    { rule: 'invalid-relationship', recordIds: ['J-flow-Portal'] },
  ]);
});

it('recognises a viewpoint in the spelling of another tool', () => {
  const model = editModel({
    type: 'updateView',
    id: getFirstView(validModel).id,
    fields: { viewpoint: 'information_structure' },
  });

  expect(getRules(model)).toEqual(['viewpoint-violation', 'viewpoint-violation']);
});

it.each(TEMPLATES.map((template) => [template.name, template]))(
  'finds nothing in the template %s',
  (_, template) => {
    expect(runChecks(buildStarterModel(template))).toEqual([]);
  },
);

it('names both types in the finding of an invalid relationship', () => {
  expect(runChecks(FAULTY_MODELS['invalid-relationship'])[0].message).toBe(
    "“CRM triggers Order”: ArchiMate doesn't allow triggering from application component to data object.",
  );
});

it('does not offer to swap the whole and the part of an invalid composition', () => {
  const model = buildModel({
    elements: { Host: 'Node', Site: 'Location' },
    relationships: [['Host', 'association', 'Site']],
  });
  const [relationship] = model.relationships.values();
  const relationships = new Map([[relationship.id, { ...relationship, type: 'composition' }]]);

  expect(runChecks({ ...model, relationships })[0].fix.label).toBe('Make it an association');
});

it('reports a nesting once when several views have it', () => {
  const model = FAULTY_MODELS['nesting-without-relationship'];
  const sourceViewId = getFirstView(model).id;

  const copied = applyOrThrow(model, [
    { type: 'duplicateView', id: 'copy', sourceViewId, name: 'Copy' },
  ]);

  expect(getRules(copied)).toEqual(['nesting-without-relationship']);
});

it.each(['aggregation', 'composition'] as const)(
  'accepts the %s of a junction by a plateau',
  (type) => {
    const model = buildModel({
      elements: {
        Knead: 'BusinessProcess',
        Or: 'OrJunction',
        Bake: 'BusinessProcess',
        Now: 'Plateau',
      },
      relationships: [
        ['Knead', 'triggering', 'Or'],
        ['Or', 'triggering', 'Bake'],
        ['Now', type, 'Or'],
      ],
    });

    expect(runChecks(model)).toEqual([]);
  },
);
