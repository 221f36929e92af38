import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getFirstView } from './queries';
import { describeLocation } from '../wording/recordSummary';
import { createRecordMatcher, findRecords, getExcerpt } from './findRecords';

const baseModel = buildModel({
  elements: {
    Billing: 'ApplicationComponent',
    Intake: 'ApplicationService',
    'Self service': 'BusinessProcess',
    'Service desk': 'BusinessActor',
    Service: 'Goal',
  },
  relationships: [['Billing', 'realization', 'Intake']],
});
const viewId = getFirstView(baseModel).id;
const model = applyOrThrow(baseModel, [
  { type: 'updateElement', id: 'Billing', fields: { description: 'Bills each service.' } },
  { type: 'updateRelationship', id: 'Billing-realization-Intake', fields: { name: 'nightly' } },
  {
    type: 'createNode',
    id: 'note',
    viewId,
    content: { kind: 'note' },
    position: { x: 0, y: 400 },
    fields: { label: 'Ask legal (a+b)' },
  },
]);

function findIds(query: string): string[] {
  return findRecords(model, query).map(({ recordId }) => recordId);
}

it('ranks an exact name, a prefix, a name, a type and a description in that order', () => {
  expect(findIds('service')).toEqual([
    'Service',
    'Service desk',
    'Self service',
    'Intake',
    'Billing',
  ]);
});

it('requires every term, in any field', () => {
  expect(findIds('actor service')).toEqual(['Service desk']);
});

it.each([
  ['a relationship by its name', 'nightly', ['Billing-realization-Intake']],
  ['a view by its name', 'main', [viewId]],
  ['a note by its text, taken literally', '(a+b', ['note']],
  ['nothing for a blank query', '  ', []],
])('finds %s', (_, query, expected) => {
  expect(findIds(query)).toEqual(expected);
});

it('returns the description when the match depends on it', () => {
  expect(findRecords(model, 'bills')).toEqual([
    { recordId: 'Billing', matchedDetails: 'Bills each service.' },
  ]);
});

it('starts an excerpt at a word shortly before the match', () => {
  const description = 'Raises an invoice for every shipped order and\ntracks its payment.';

  expect(getExcerpt(description, 'PAYMENT')).toBe('…shipped order and tracks its payment.');
});

it('names the only view that shows a result', () => {
  expect(describeLocation(model, 'Billing')).toBe('Main view');
});

it('counts the views when several show a result', () => {
  const copied = applyOrThrow(model, [
    { type: 'duplicateView', id: 'copy', sourceViewId: viewId, name: 'Copy' },
  ]);

  expect(describeLocation(copied, 'Billing')).toBe('2 views');
});

it('says when no view shows a result', () => {
  const removed = applyOrThrow(model, [{ type: 'deleteRecords', ids: ['Billing-node'] }]);

  expect(describeLocation(removed, 'Billing')).toBe('Not in any view');
});

it('finds an element by a property, and returns the property', () => {
  const owned = applyOrThrow(model, [
    {
      type: 'updateElement',
      id: 'Billing',
      fields: { description: '', properties: [{ name: 'Owner', value: 'Treasury' }] },
    },
  ]);

  expect(findRecords(owned, 'treasury')).toEqual([
    { recordId: 'Billing', matchedDetails: 'Owner: Treasury' },
  ]);
});

it.each([
  ['', ['Main view', 'Overview', 'Costs']],
  ['OVER', ['Overview']],
  ['layered', ['Overview']],
  ['board', ['Costs']],
  ['missing', []],
])('matches the views for the query "%s"', (query, expectedNames) => {
  const { views } = applyOrThrow(buildModel(), [
    { type: 'createView', id: 'a', fields: { name: 'Overview', viewpoint: 'Layered' } },
    { type: 'createView', id: 'b', fields: { name: 'Costs', description: 'For the board' } },
  ]);

  const matches = [...views.values()].filter(createRecordMatcher(query));

  expect(matches.map(({ name }) => name)).toEqual(expectedNames);
});

it.each([
  ['shop ledger', ['Shop-flow-Ledger']],
  ['ledger flow', ['Shop-flow-Ledger']],
  ['shop', ['Shop']],
])('finds a relationship by more than the name of one end: "%s"', (query, expected) => {
  const shopModel = buildModel({
    elements: { Shop: 'Node', Ledger: 'Node' },
    relationships: [['Shop', 'flow', 'Ledger']],
  });

  expect(findRecords(shopModel, query).map(({ recordId }) => recordId)).toEqual(expected);
});

const GERMAN = { index: 0, others: [{ language: 'de', text: 'Abrechnung' }] };

it.each([
  ['name', { description: '', nameTranslations: GERMAN }, 'Abrechnung'],
  ['description', { description: 'Bills', descriptionTranslations: GERMAN }, 'Bills · Abrechnung'],
  [
    'property',
    { description: '', properties: [{ name: 'Area', value: 'Bills', valueTranslations: GERMAN }] },
    'Area: Bills · Abrechnung',
  ],
])('finds an element by another language of its %s', (_, fields, matchedDetails) => {
  const translated = applyOrThrow(model, [{ type: 'updateElement', id: 'Billing', fields }]);

  expect(findRecords(translated, 'abrechnung')).toEqual([{ recordId: 'Billing', matchedDetails }]);
});

it('finds an element by its specialization', () => {
  const specialized = applyOrThrow(model, [
    { type: 'createSpecialization', id: 'api', conceptType: 'ApplicationService', name: 'API' },
    { type: 'setSpecialization', ids: ['Intake'], specializationId: 'api' },
  ]);

  expect(findRecords(specialized, 'api')).toEqual([
    { recordId: 'Intake', matchedDetails: 'Specialization: API' },
  ]);
});

it('finds a relationship by its name together with an end', () => {
  expect(findIds('nightly intake')).toEqual(['Billing-realization-Intake']);
});
