import fc from 'fast-check';

import { addViewCopy, applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { applyCommands } from '../commands/applyCommands';
import { getRelationshipKey } from '../identity';
import { findDanglingReferences } from '../queries/integrity';
import { getFirstView } from '../queries/queries';
import { getConfirmation } from '../wording/confirmation';
import { planElementMerge } from './elementMerge';

const model = buildModel({
  elements: { A: 'Node', B: 'Node', C: 'Node', Client: 'Node', Goal: 'Goal' },
  relationships: [
    ['A', 'flow', 'Client'],
    ['B', 'flow', 'Client'],
    ['C', 'serving', 'Client'],
  ],
});

function planMerge(start, duplicateIds = ['B', 'C']) {
  return planElementMerge(start, getFirstView(start).id, 'A', duplicateIds);
}

function applyElementMerge(start, duplicateIds?) {
  return applyOrThrow(start, planMerge(start, duplicateIds).commands);
}

function setElementFields(fieldsById) {
  return applyOrThrow(
    model,
    Object.entries(fieldsById).map(([id, fields]) => ({ type: 'updateElement', id, fields })),
  );
}

it('shows the kept element in the nodes of the duplicates', () => {
  expect(applyElementMerge(model).nodes.get('C-node')).toEqual({
    ...model.nodes.get('C-node'),
    elementId: 'A',
  });
});

it('moves the relationships and merges the equivalent ones', () => {
  expect([...applyElementMerge(model).relationships.values()]).toMatchObject([
    { id: 'A-flow-Client', sourceId: 'A' },
    { id: 'C-serving-Client', sourceId: 'A' },
  ]);
});

it('keeps the connection of a merged relationship', () => {
  expect(applyElementMerge(model).connections.get('B-flow-Client-connection')?.relationshipId).toBe(
    'A-flow-Client',
  );
});

it('moves a relationship that ends on a merged relationship', () => {
  const annotated = applyOrThrow(model, [
    {
      type: 'createRelationship',
      id: 'why',
      relationshipType: 'association',
      sourceId: 'Goal',
      targetId: 'B-flow-Client',
    },
  ]);

  expect(applyElementMerge(annotated).relationships.get('why')?.targetId).toBe('A-flow-Client');
});

it('joins the distinct descriptions', () => {
  const described = setElementFields({
    A: { description: 'Old' },
    B: { description: 'New' },
    C: { description: 'Old' },
  });

  expect(applyElementMerge(described).elements.get('A')?.description).toBe('Old\n\nNew');
});

it('joins descriptions beyond the limit for new text', () => {
  const described = setElementFields({
    A: { description: 'a'.repeat(4000) },
    B: { description: 'b'.repeat(4000) },
  });

  expect(applyElementMerge(described).elements.get('A')?.description).toHaveLength(8002);
});

it('keeps every distinct property value', () => {
  const owned = setElementFields({
    A: { properties: [{ name: 'Owner', value: 'IT' }] },
    B: { properties: [{ name: 'Owner', value: 'Sales' }] },
    C: { properties: [{ name: 'owner', value: 'IT' }] },
  });

  expect(applyElementMerge(owned).elements.get('A')?.properties).toEqual([
    { name: 'Owner', value: 'IT' },
    { name: 'Owner', value: 'Sales' },
  ]);
});

it('joins descriptions per language', () => {
  const translated = setElementFields({
    A: { description: 'Old', descriptionTranslations: { language: 'en', index: 0, others: [] } },
    B: {
      description: 'Nieuw',
      descriptionTranslations: {
        language: 'nl',
        index: 0,
        others: [{ language: 'en', text: 'New' }],
      },
    },
  });

  expect(applyElementMerge(translated).elements.get('A')).toMatchObject({
    description: 'Old\n\nNew',
    descriptionTranslations: { language: 'en', others: [{ language: 'nl', text: 'Nieuw' }] },
  });
});

it('takes the translations of the same name', () => {
  const nameTranslations = { language: 'en', index: 0, others: [{ language: 'nl', text: 'Een' }] };

  const result = applyElementMerge(setElementFields({ B: { name: 'a', nameTranslations } }));

  expect(result.elements.get('A')).toMatchObject({ name: 'A', nameTranslations });
});

it('asks nothing for an unrelated element of the same name on the same view', () => {
  const modelWithDuplicateName = setElementFields({ C: { name: 'A' } });

  expect(
    getConfirmation(modelWithDuplicateName, [planMerge(modelWithDuplicateName, ['C'])]),
  ).toBeUndefined();
});

it('announces lost names, merged relationships and other views', () => {
  const twoViews = addViewCopy(model);

  expect(getConfirmation(twoViews, [planMerge(twoViews, ['B'])])).toMatchObject({
    title: 'Merge 1 element into “A”?',
    message:
      'The name of “B” differs, and will be lost.\n\n1 relationship would repeat another, and will be merged with it. Descriptions and properties are kept.\n\nThis also changes 1 other view.',
  });
});

it('announces a relationship between the merged elements', () => {
  expect(planMerge(model, ['Client']).consequences).toContainEqual({
    kind: 'relationshipsLooped',
    recordIds: ['A-flow-Client'],
  });
});

it('takes the first specialization and announces a second', () => {
  const specialized = setElementFields({
    B: { specializationId: 'cloud' },
    C: { specializationId: 'rack' },
  });

  expect(planMerge(specialized).consequences).toContainEqual({
    kind: 'specializationsLost',
    recordIds: ['C'],
  });
});

function setFields(start, table, fieldsById) {
  const records = [...start[table]].map(([id, record]) => [id, { ...record, ...fieldsById[id] }]);
  return { ...start, [table]: new Map(records) };
}

it('replaces a label that repeats the name of a duplicate', () => {
  const labeled = setFields(model, 'nodes', { 'B-node': { label: 'B' } });

  expect(applyElementMerge(labeled).nodes.get('B-node').label).toBe('A');
});

describe('uninterpreted Archi content', () => {
  const createTag = (name) => ({ name, attributes: {}, children: [] });
  const extended = setFields(model, 'elements', {
    A: { archi: { settings: { '#owner': 'IT' }, children: [createTag('audit')] } },
    B: { archi: { settings: { '#cost': '5' }, children: [createTag('audit'), createTag('plan')] } },
    C: { archi: { settings: { '#owner': 'HR' } } },
  });

  it('is combined', () => {
    expect(applyElementMerge(extended, ['B']).elements.get('A').archi).toEqual({
      settings: { '#owner': 'IT', '#cost': '5' },
      children: [createTag('audit'), createTag('plan')],
    });
  });

  it('is announced as lost where a value differs', () => {
    expect(planMerge(extended).consequences).toContainEqual({
      kind: 'settingsLost',
      recordIds: ['C'],
    });
  });
});

describe('equivalent relationships', () => {
  const createSpecialization = (id) => [id, { id, name: id, conceptType: 'flow' }];
  const specializations = new Map(['batch', 'stream'].map(createSpecialization));

  it.each([
    ['specializations', { specializationId: 'batch' }, { specializationId: 'stream' }],
    [
      'Archi settings',
      { archi: { settings: { '#rate': '1' } } },
      { archi: { settings: { '#rate': '2' } } },
    ],
  ])('both stay when their %s differ', (_, first, second) => {
    const start = setFields({ ...model, specializations }, 'relationships', {
      'A-flow-Client': first,
      'B-flow-Client': second,
    });

    expect([...applyElementMerge(start, ['B']).relationships.values()].slice(0, 2)).toMatchObject([
      first,
      second,
    ]);
  });

  it('pass a specialization on to the one that has none', () => {
    const start = setFields({ ...model, specializations }, 'relationships', {
      'B-flow-Client': { specializationId: 'stream' },
    });

    expect(
      applyElementMerge(start, ['B']).relationships.get('A-flow-Client').specializationId,
    ).toBe('stream');
  });
});

it('rejects elements of different types', () => {
  expect(applyCommands(model, planMerge(model, ['Goal']).commands, 'pro').rejections).toEqual([
    { code: 'notMergeable' },
  ]);
});

it('leaves any model sound, without duplicates and with every relationship description', () => {
  const idArbitrary = fc.constantFrom('A', 'B', 'C', 'D');
  const relationshipsArbitrary = fc.uniqueArray(
    fc.tuple(idArbitrary, fc.constantFrom('flow', 'serving'), idArbitrary),
    { selector: String },
  );
  fc.assert(
    fc.property(relationshipsArbitrary, fc.array(idArbitrary), (relationships, duplicateIds) => {
      const built = buildModel({
        elements: { A: 'Node', B: 'Node', C: 'Node', D: 'Node' },
        relationships,
      });
      const ids = [...built.relationships.keys()];
      const start = applyOrThrow(
        built,
        ids.map((id) => ({ type: 'updateRelationship', id, fields: { description: id } })),
      );

      const result = applyElementMerge(start, duplicateIds);

      const merged = [...result.relationships.values()];
      expect(findDanglingReferences(result)).toEqual([]);
      expect(new Set(merged.map(getRelationshipKey)).size).toBe(merged.length);
      expect(merged.flatMap(({ description }) => description.split('\n\n')).sort()).toEqual(
        ids.sort(),
      );
    }),
    { seed: 11, numRuns: 200 },
  );
});

it('points an imported note about a duplicate at the element that stays', () => {
  const note = {
    ...model.nodes.get('B-node'),
    id: 'note',
    kind: 'note',
    elementId: undefined,
    conceptId: 'B',
  };
  const start = { ...model, nodes: new Map([...model.nodes, ['note', note]]) };

  expect(applyElementMerge(start).nodes.get('note').conceptId).toBe('A');
});
