import { buildModel } from '../../../test/support/modelBuilder';
import { getValidTypes, isRelationshipAllowed } from './relationshipValidity';

function getTypesBetween(sourceType, targetType) {
  return getValidTypes(buildModel({ elements: { A: sourceType, B: targetType } }), {
    sourceId: 'A',
    targetId: 'B',
  });
}

it.each([
  ['BusinessActor', 'BusinessRole', 'assignment'],
  ['BusinessProcess', 'BusinessProcess', 'triggering'],
  ['ApplicationComponent', 'ApplicationService', 'realization'],
  ['ApplicationComponent', 'DataObject', 'access'],
  ['ApplicationService', 'BusinessProcess', 'serving'],
  ['Node', 'ApplicationComponent', 'serving'],
  ['Requirement', 'Goal', 'realization'],
  ['Driver', 'Goal', 'influence'],
])('offers from %s to %s first %s', (sourceType, targetType, expectedType) => {
  expect(getTypesBetween(sourceType, targetType)[0]).toBe(expectedType);
});

it('offers no flow from a business actor to a business role', () => {
  expect(getTypesBetween('BusinessActor', 'BusinessRole')).toEqual([
    'assignment',
    'serving',
    'triggering',
    'association',
  ]);
});

it('accepts an imported flow from a business actor to a business role', () => {
  const model = buildModel({ elements: { A: 'BusinessActor', B: 'BusinessRole' } });

  expect(isRelationshipAllowed(model, { type: 'flow', sourceId: 'A', targetId: 'B' })).toBe(true);
});

describe('at a junction', () => {
  const model = buildModel({
    elements: { A: 'BusinessProcess', J: 'AndJunction', B: 'BusinessProcess', Data: 'DataObject' },
    relationships: [['A', 'triggering', 'J']],
  });

  it('offers only the type that the junction already has', () => {
    expect(getValidTypes(model, { sourceId: 'J', targetId: 'B' })).toEqual(['triggering']);
  });

  it('offers nothing when that type is invalid between the joined elements', () => {
    expect(getValidTypes(model, { sourceId: 'J', targetId: 'Data' })).toEqual([]);
  });
});

it('offers only association from an element to a relationship', () => {
  const model = buildModel({
    elements: { A: 'Node', B: 'Node', Data: 'DataObject' },
    relationships: [['A', 'flow', 'B']],
  });

  expect(getValidTypes(model, { sourceId: 'Data', targetId: 'A-flow-B' })).toEqual(['association']);
});
