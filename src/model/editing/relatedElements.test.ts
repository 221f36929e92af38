import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getFirstView } from '../queries/queries';
import { findHiddenNeighbourIds, getRelatableTypes } from './relatedElements';

it('finds the neighbours in both directions that the view does not show', () => {
  const model = applyOrThrow(
    buildModel({
      elements: { A: 'Node', B: 'Node', C: 'Node', D: 'Node', E: 'Node' },
      relationships: [
        ['A', 'flow', 'B'],
        ['C', 'flow', 'A'],
        ['A', 'flow', 'D'],
        ['B', 'flow', 'E'],
      ],
    }),
    [{ type: 'deleteRecords', ids: ['B-node', 'C-node', 'E-node'] }],
  );

  expect(findHiddenNeighbourIds(model, getFirstView(model).id, ['A-node'])).toEqual(['B', 'C']);
});

it("puts the types of the source's layer first", () => {
  expect(getRelatableTypes('ApplicationService').specificTypes[0]).toBe('ApplicationComponent');
});

it('sets apart the types that only an association can join', () => {
  expect(getRelatableTypes('ApplicationService').associationOnlyTypes).toContain('Gap');
});
