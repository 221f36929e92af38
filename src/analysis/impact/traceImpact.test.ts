import { applyOrThrow, buildModel, nestNode } from '../../../test/support/modelBuilder';
import { getFirstView } from '../../model/queries/queries';
import { runTask } from '../../tasks/pausableTask';
import { getImpactLink, getImpactPath, isFollowed } from './impactLinks';
import { DEFAULT_IMPACT_RULE } from './impactRule';
import { formatLinkReason, formatLinkSentence } from './impactWording';
import { prepareImpact } from './prepareImpact';
import { groupRelatedElements } from './relatedGroups';
import { traceImpact } from './traceImpact';

const CHAIN = buildModel({
  elements: {
    Server: 'Node',
    Billing: 'ApplicationComponent',
    Invoicing: 'ApplicationService',
    Shipping: 'BusinessProcess',
    Shop: 'ApplicationComponent',
  },
  relationships: [
    ['Server', 'serving', 'Billing'],
    ['Billing', 'realization', 'Invoicing'],
    ['Invoicing', 'serving', 'Shipping'],
    ['Billing', 'flow', 'Shop'],
  ],
});

function getDepths(model, subjectId, rule = {}) {
  const { entries } = traceImpact(model, subjectId, { ...DEFAULT_IMPACT_RULE, ...rule });
  return Object.fromEntries(entries.map(({ elementId, depth }) => [elementId, depth]));
}

function buildAccessModel(accessType) {
  const model = buildModel({
    elements: { App: 'ApplicationComponent', Data: 'DataObject' },
    relationships: [['App', 'access', 'Data']],
  });
  return applyOrThrow(model, [
    { type: 'updateRelationship', id: 'App-access-Data', fields: { accessType } },
  ]);
}

it('follows structure and serving from source to target', () => {
  expect(getDepths(CHAIN, 'Billing')).toEqual({ Invoicing: 1, Shipping: 2 });
});

it('follows them backwards for what an element needs', () => {
  expect(getDepths(CHAIN, 'Invoicing', { direction: 'needs' })).toEqual({ Billing: 1, Server: 2 });
});

it('stops at the maximum depth', () => {
  expect(getDepths(CHAIN, 'Server', { maxDepth: 2 })).toEqual({ Billing: 1, Invoicing: 2 });
});

it('follows a flow once that kind is on', () => {
  expect(getDepths(CHAIN, 'Billing', { kinds: ['flow'] })).toEqual({ Shop: 1 });
});

it.each([
  ['write', 'App', { Data: 1 }],
  ['write', 'Data', {}],
  ['read', 'App', {}],
  ['read', 'Data', { App: 1 }],
  ['readWrite', 'Data', { App: 1 }],
  ['access', 'Data', { App: 1 }],
])('over a %s access, %s affects %j', (accessType, subjectId, expectedDepths) => {
  expect(getDepths(buildAccessModel(accessType), subjectId, { kinds: ['access'] })).toEqual(
    expectedDepths,
  );
});

describe('a junction', () => {
  const model = buildModel({
    elements: { A: 'Node', J: 'AndJunction', B: 'Node', C: 'Node' },
    relationships: [
      ['A', 'serving', 'J'],
      ['J', 'serving', 'B'],
      ['J', 'serving', 'C'],
    ],
  });

  it('is neither listed nor counted', () => {
    expect(getDepths(model, 'A')).toEqual({ B: 1, C: 1 });
  });

  it('makes one step of the relationships on its two sides', () => {
    const [link] = getImpactPath(traceImpact(model, 'A', DEFAULT_IMPACT_RULE), 'C');

    expect([link.fromId, ...link.relationships.map(({ id }) => id)]).toEqual([
      'A',
      'A-serving-J',
      'J-serving-C',
    ]);
  });
});

it.each([
  [undefined, ['A-serving-B', 'A-serving-C', 'B-serving-C']],
  [1, ['A-serving-B', 'A-serving-C']],
])('with maxDepth %s, passes over %j', (maxDepth, expectedIds) => {
  const model = buildModel({
    elements: { A: 'Node', B: 'Node', C: 'Node' },
    relationships: [
      ['A', 'serving', 'B'],
      ['A', 'serving', 'C'],
      ['B', 'serving', 'C'],
      ['A', 'flow', 'B'],
    ],
  });
  const impact = traceImpact(model, 'A', { ...DEFAULT_IMPACT_RULE, maxDepth });

  const followed = [...model.relationships.values()].filter((item) => isFollowed(impact, item));

  expect(followed.map(({ id }) => id)).toEqual(expectedIds);
});

it('follows an edit of the relationships', () => {
  getDepths(CHAIN, 'Billing');

  const edited = applyOrThrow(CHAIN, [
    { type: 'deleteRecords', ids: ['Invoicing-serving-Shipping'] },
  ]);

  expect(getDepths(edited, 'Billing')).toEqual({ Invoicing: 1 });
});

it('ends at a cycle without listing the subject', () => {
  const model = buildModel({
    elements: { A: 'Node', B: 'Node' },
    relationships: [
      ['A', 'serving', 'B'],
      ['B', 'serving', 'A'],
    ],
  });

  expect(getDepths(model, 'A')).toEqual({ B: 1 });
});

it('keeps the impact in a model that was edited since', () => {
  getDepths(CHAIN, 'Billing');

  applyOrThrow(CHAIN, [{ type: 'deleteRecords', ids: ['Invoicing-serving-Shipping'] }]);

  expect(getDepths(CHAIN, 'Billing')).toEqual({ Invoicing: 1, Shipping: 2 });
});

describe('nesting', () => {
  const elements = { Host: 'Node', Part: 'SystemSoftware' } as const;
  const model = nestNode(buildModel({ elements }), 'Part-node', 'Host-node');

  it('counts an unrelated inner element as a part', () => {
    expect(getDepths(model, 'Host')).toEqual({ Part: 1 });
  });

  it('follows an edit of the nesting', () => {
    const unnested = buildModel({ elements });
    getDepths(unnested, 'Host');

    expect(getDepths(nestNode(unnested, 'Part-node', 'Host-node'), 'Host')).toEqual({ Part: 1 });
  });

  it('makes the part need its container', () => {
    expect(getDepths(model, 'Part', { direction: 'needs' })).toEqual({ Host: 1 });
  });

  it('yields to a relationship between the two', () => {
    const related = buildModel({ elements, relationships: [['Part', 'association', 'Host']] });

    expect(getDepths(nestNode(related, 'Part-node', 'Host-node'), 'Host')).toEqual({});
  });
});

describe('wording', () => {
  const impact = traceImpact(CHAIN, 'Billing', DEFAULT_IMPACT_RULE);

  it('explains an element by its whole path', () => {
    const path = getImpactPath(impact, 'Shipping');

    expect(path.map((link) => formatLinkSentence(CHAIN, impact, link))).toEqual([
      'Billing realizes Invoicing',
      'Invoicing serves Shipping',
    ]);
  });

  it('gives the last step as the reason', () => {
    const link = getImpactLink(impact.findEntry('Shipping'));

    expect(formatLinkReason(CHAIN, impact, link)).toBe('Served by Invoicing');
  });
});

describe('related elements', () => {
  const model = applyOrThrow(CHAIN, [
    { type: 'deleteRecords', ids: ['Server-node', 'Invoicing-node', 'Shop-node'] },
  ]);
  const groups = groupRelatedElements(model, getFirstView(model).id, ['Billing']);

  it('are grouped by the direction of the impact', () => {
    expect(groups.byDirection).toEqual([
      { label: 'What it affects', elementIds: ['Invoicing'] },
      { label: 'What it needs', elementIds: ['Server'] },
    ]);
  });

  it('are grouped by relationship', () => {
    expect(groups.byRelationship).toEqual([
      { label: 'Served by', elementIds: ['Server'] },
      { label: 'Realizes', elementIds: ['Invoicing'] },
      { label: 'Flows to', elementIds: ['Shop'] },
    ]);
  });
});

it('follows an edit to several relationships of one element after the model was indexed', () => {
  const leafIds = ['A', 'B', 'C', 'D', 'E'];
  const model = buildModel({
    elements: Object.fromEntries(['Hub', ...leafIds].map((id) => [id, 'Node'])),
    relationships: leafIds.map((id) => ['Hub', 'serving', id]),
  });
  runTask(prepareImpact(model));

  const edited = applyOrThrow(model, [
    { type: 'deleteRecords', ids: ['Hub-serving-A'] },
    { type: 'updateRelationship', id: 'Hub-serving-B', fields: { name: 'Hosts' } },
  ]);

  expect(getDepths(edited, 'Hub')).toEqual({ B: 1, C: 1, D: 1, E: 1 });
});
