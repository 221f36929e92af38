import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getFirstView } from '../queries/queries';
import { findRelatedElementIds, getRelatableTypes } from './relatedElements';

it('finds the neighbors in both directions that the view does not show', () => {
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

  expect(findRelatedElementIds(model, getFirstView(model).id, ['A-node'])).toEqual(['B', 'C']);
});

it("leaves out the neighbors that the view's viewpoint does not allow", () => {
  const shown = buildModel({
    elements: { CRM: 'ApplicationComponent', Lead: 'DataObject', Server: 'Node' },
    relationships: [
      ['CRM', 'access', 'Lead'],
      ['Server', 'serving', 'CRM'],
    ],
  });
  const viewId = getFirstView(shown).id;
  const model = applyOrThrow(shown, [
    { type: 'deleteRecords', ids: ['Lead-node', 'Server-node'] },
    { type: 'updateView', id: viewId, fields: { viewpoint: 'Application Cooperation' } },
  ]);

  expect(findRelatedElementIds(model, viewId, ['CRM-node'])).toEqual(['Lead']);
});

it("puts the types of the source's layer first", () => {
  expect(getRelatableTypes('ApplicationService').specificTypes[0]).toBe('ApplicationComponent');
});

it('sets apart the types that only an association can join', () => {
  expect(getRelatableTypes('ApplicationService').associationOnlyTypes).toContain('Gap');
});
