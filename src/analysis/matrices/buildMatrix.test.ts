import { buildModel } from '../../../test/support/modelBuilder';
import { formatStep } from '../tableWording';
import { buildMatrix, findIndirectPath } from './buildMatrix';
import { changeMatrixTypes, createMatrix } from './defaultMatrices';

const FUNCTIONS = Object.fromEntries([...'ABCD'].map((name) => [name, 'BusinessFunction']));

function createQuery(sourceType, relationshipType, targetType) {
  return { sourceType, relationshipType, targetType, isIndirectShown: true };
}

function getCell(elements, relationships, [sourceId, type, targetId]) {
  const query = createQuery(elements[sourceId], type, elements[targetId]);
  const { rows, columns } = buildMatrix(buildModel({ elements, relationships }), query);
  const columnIndex = columns.findIndex(({ element }) => element.id === targetId);
  return rows.find(({ element }) => element.id === sourceId).cells[columnIndex];
}

/** `chain` is such as "A composition B, B serving C", between business functions. */
function getFunctionCell(chain, cell) {
  const relationships = chain.split(', ').map((relationship) => relationship.split(' '));
  return getCell({ ...FUNCTIONS, J: 'AndJunction' }, relationships, cell.split(' '));
}

it.each([
  ['DR 1', 'A specialization B, B specialization C', 'A specialization C'],
  ['DR 2', 'A composition B, B composition C', 'A composition C'],
  ['DR 2', 'A composition B, B aggregation C, C composition D', 'A aggregation D'],
  ['DR 3', 'A composition B, B serving C', 'A serving C'],
  ['DR 4', 'A composition B, C serving B', 'C serving A'],
  ['DR 3 and 4', 'A composition B, B serving C, D aggregation C', 'A serving D'],
  ['DR 5', 'A composition B, B flow C', 'A flow C'],
  ['DR 5', 'A composition B, B triggering C', 'A triggering C'],
  ['DR 6', 'A composition B, C flow B', 'C flow A'],
  ['DR 7', 'A triggering B, B composition C', 'A triggering C'],
  ['DR 8', 'A triggering B, B triggering C', 'A triggering C'],
  ['a junction', 'A flow J, J flow B', 'A flow B'],
  ['a cycle', 'A triggering B, B triggering A, B triggering C', 'A triggering C'],
])('derives by %s: %s gives %s', (_, chain, cell) => {
  expect(getFunctionCell(chain, cell)).toBe('indirect');
});

it.each([
  ['A composition B, B aggregation C', 'A composition C'],
  ['A composition B, B composition C', 'A aggregation C'],
  ['A serving B, B serving C', 'A serving C'],
  ['A flow B, B flow C', 'A flow C'],
  ['A serving B, B composition C', 'A serving C'],
  ['A composition B, A serving C', 'B serving C'],
  ['A composition B, C triggering B', 'C triggering A'],
  ['A specialization B, B serving C', 'A serving C'],
  ['A composition B, B serving A', 'A serving A'],
  ['A flow J, B flow J, J flow C', 'A flow B'],
])('derives nothing from %s for %s', (chain, cell) => {
  expect(getFunctionCell(chain, cell)).toBeUndefined();
});

it('shows a relationship that is also derivable as direct', () => {
  expect(getFunctionCell('A composition B, B serving C, A serving C', 'A serving C')).toBe(
    'direct',
  );
});

it('shows an undirected association in both directions', () => {
  expect(getFunctionCell('A association B', 'B association A')).toBe('direct');
});

it('derives nothing that the relationship table forbids', () => {
  const elements = { Goal: 'Goal', Group: 'Grouping', Node: 'Node' };
  const relationships = [
    ['Goal', 'aggregation', 'Group'],
    ['Group', 'aggregation', 'Node'],
  ];

  expect(getCell(elements, relationships, ['Goal', 'aggregation', 'Node'])).toBeUndefined();
});

it('derives nothing through a domain of neither end', () => {
  const elements = { A: 'BusinessFunction', Skill: 'Capability', B: 'BusinessActor' };
  const relationships = [
    ['A', 'realization', 'Skill'],
    ['Skill', 'association', 'B'],
  ];

  expect(getCell(elements, relationships, ['A', 'association', 'B'])).toBeUndefined();
});

/** `chain` is such as "Node assignment Artifact realization DataObject". */
function getChainCell(chain, derivedType) {
  const words = chain.split(' ');
  const elements = { A: words[0], B: words[2], C: words[4] };
  const relationships = [
    ['A', words[1], 'B'],
    ['B', words[3], 'C'],
  ];
  return getCell(elements, relationships, ['A', derivedType, 'C']);
}

it.each([
  ['access', 'ApplicationComponent assignment ApplicationFunction access DataObject'],
  ['influence', 'ApplicationComponent realization Requirement influence Goal'],
  ['realization', 'Artifact realization DataObject realization BusinessObject'],
  ['realization', 'Deliverable realization ApplicationComponent realization Requirement'],
  ['realization', 'Deliverable realization ApplicationComponent realization Capability'],
  ['serving', 'Grouping aggregation ApplicationService serving BusinessProcess'],
  ['aggregation', 'Location aggregation Node composition Device'],
  ['specialization', 'DataObject specialization DataObject specialization DataObject'],
  ['composition', 'DataObject composition AndJunction composition DataObject'],
])('the restrictions allow %s from %s', (derivedType, chain) => {
  expect(getChainCell(chain, derivedType)).toBe('indirect');
});

it.each([
  ['realization', 'Plateau aggregation Grouping realization Requirement'],
  ['realization', 'Plateau aggregation Location realization Requirement'],
  ['realization', 'Plateau aggregation Grouping realization Capability'],
  ['aggregation', 'Plateau aggregation Node composition Device'],
  ['aggregation', 'Location aggregation Artifact composition Artifact'],
  ['composition', 'DataObject composition DataObject composition DataObject'],
  ['serving', 'Grouping aggregation Capability serving Capability'],
  ['access', 'BusinessRole assignment BusinessProcess access Grouping'],
  ['influence', 'Goal composition Goal influence Grouping'],
])('the restrictions forbid %s from %s', (derivedType, chain) => {
  expect(getChainCell(chain, derivedType)).toBeUndefined();
});

describe('a matrix of components and processes', () => {
  const model = buildModel({
    elements: {
      Billing: 'ApplicationComponent',
      Archive: 'ApplicationComponent',
      Invoicing: 'ApplicationService',
      Ship: 'BusinessProcess',
      Bill: 'BusinessProcess',
    },
    relationships: [
      ['Billing', 'serving', 'Bill'],
      ['Billing', 'realization', 'Invoicing'],
      ['Invoicing', 'serving', 'Ship'],
    ],
  });
  const query = createQuery('ApplicationComponent', 'serving', 'BusinessProcess');
  const getTotals = (lines) => lines.map(({ total }) => total);

  it('counts direct and indirect cells in the totals', () => {
    const { rows, columns } = buildMatrix(model, query);

    expect(getTotals(rows)).toEqual([0, 2]);
    expect(getTotals(columns)).toEqual([1, 1]);
  });

  it('leaves indirect cells out on request', () => {
    const { rows } = buildMatrix(model, { ...query, isIndirectShown: false });

    expect(rows[1].cells).toEqual(['direct', undefined]);
  });

  it('explains an indirect cell by its path', () => {
    const path = findIndirectPath(model, query, { sourceId: 'Billing', targetId: 'Ship' });

    expect(path.map((step) => formatStep(model, step))).toEqual([
      'Billing realizes Invoicing',
      'Invoicing serves Ship',
    ]);
  });

  it('replaces a relationship type that the new element types forbid', () => {
    const matrix = changeMatrixTypes(createMatrix(model), { targetType: 'DataObject' });

    expect(matrix.name).toBe('Application component accesses data object');
  });
});
