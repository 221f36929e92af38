import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { findNestedAppearances, isConnectionShownByNesting } from './nestedRelationships';

/** X is related to Y, and one of them is nested in the other. */
function buildNestedModel(type, outerName) {
  const innerName = outerName === 'X' ? 'Y' : 'X';
  const model = applyOrThrow(
    buildModel({
      elements: { X: 'ApplicationComponent', Y: 'ApplicationComponent' },
      relationships: [['X', type, 'Y']],
    }),
    [{ type: 'setParent', ids: [`${innerName}-node`], parentId: `${outerName}-node` }],
  );
  return {
    model,
    relationship: model.relationships.get(`X-${type}-Y`),
    connection: model.connections.get(`X-${type}-Y-connection`),
  };
}

it.each([
  ['composition', 'X', true],
  ['aggregation', 'X', true],
  ['realization', 'X', true],
  ['specialization', 'Y', true],
  ['composition', 'Y', false],
  ['flow', 'X', false],
  ['flow', 'Y', false],
  ['triggering', 'X', false],
  ['serving', 'Y', false],
  ['association', 'X', false],
])('hides a %s from X to Y inside %s: %s', (type, outerName, isHidden) => {
  const { model, connection } = buildNestedModel(type, outerName);

  expect(isConnectionShownByNesting(model, connection)).toBe(isHidden);
});

it('finds the inner node that shows a composition', () => {
  const { model, relationship } = buildNestedModel('composition', 'X');

  expect(findNestedAppearances(model, relationship)).toMatchObject([{ id: 'Y-node' }]);
});

it('finds no appearance of a flow in the nesting of its ends', () => {
  const { model, relationship } = buildNestedModel('flow', 'X');

  expect(findNestedAppearances(model, relationship)).toEqual([]);
});
