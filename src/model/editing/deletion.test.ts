import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getFirstView } from '../queries/queries';
import type { Model } from '../records';
import { describeDeletion, planDeletion } from './deletion';

const model = buildModel({
  elements: { A: 'Node', B: 'Node', C: 'Node', D: 'Node' },
  relationships: [
    ['A', 'flow', 'B'],
    ['B', 'flow', 'C'],
  ],
});
const viewId = getFirstView(model).id;

function getQuestion(start: Model, ids: string[]) {
  return describeDeletion(start, planDeletion(start, viewId, ids));
}

it('deletes the element that a node shows', () => {
  expect(planDeletion(model, viewId, ['A-node']).recordIds).toEqual(['A']);
});

it('asks nothing for an element without relationships', () => {
  expect(getQuestion(model, ['D-node'])).toBeUndefined();
});

it('asks nothing when the relationships are selected too', () => {
  expect(getQuestion(model, ['A-node', 'A-flow-B-connection'])).toBeUndefined();
});

it('counts the relationships that go with an element', () => {
  expect(getQuestion(model, ['B-node'])).toEqual({
    title: 'Delete “B”?',
    message: 'Its 2 relationships will be deleted too.',
  });
});

it('counts a relationship between two deleted elements once', () => {
  expect(getQuestion(model, ['A-node', 'B-node'])?.message).toBe(
    'Their 2 relationships will be deleted too.',
  );
});

it('says that other views change', () => {
  const twoViews = applyOrThrow(model, [
    { type: 'duplicateView', id: 'copy', sourceViewId: viewId, name: 'Copy' },
  ]);

  expect(getQuestion(twoViews, ['D-node'])?.message).toBe('This also changes 1 other view.');
});
