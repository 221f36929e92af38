import {
  addViewCopy,
  applyOrThrow,
  buildModel,
  nestNode,
} from '../../../test/support/modelBuilder';
import { getFirstView } from '../queries/queries';
import type { Model } from '../records';
import { getConfirmation } from '../wording/confirmation';
import { getAppearances } from '../wording/recordSummary';
import { planDeletion } from './deletion';
import { planWithoutView } from './operation';

const model = buildModel({
  elements: { A: 'Node', B: 'Node', C: 'Node', D: 'Node' },
  relationships: [
    ['A', 'flow', 'B'],
    ['B', 'flow', 'C'],
  ],
});
const viewId = getFirstView(model).id;

function getQuestion(start: Model, ids: string[]) {
  return getConfirmation(start, [planDeletion(start, getFirstView(start).id, ids)]);
}

it('deletes the element that a node shows', () => {
  expect(planDeletion(model, viewId, ['A-node']).intent.recordIds).toEqual(['A']);
});

it('asks nothing for an element without relationships', () => {
  expect(getQuestion(model, ['D-node'])).toBeUndefined();
});

it('asks nothing when the relationships are selected too', () => {
  expect(getQuestion(model, ['A-node', 'A-flow-B-connection'])).toBeUndefined();
});

it('counts the relationships that go with an element', () => {
  expect(getQuestion(model, ['B-node'])).toMatchObject({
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
  expect(getQuestion(addViewCopy(model), ['D-node'])?.message).toBe(
    'This also changes 1 other view.',
  );
});

it('names the views that change when none is on screen', () => {
  const operation = planWithoutView(model, (current, id) => planDeletion(current, id, ['D']));

  expect(getConfirmation(model, [operation])?.message).toBe(
    'This also changes the view “Main view”.',
  );
});

it('asks once for several deletions', () => {
  const operations = ['A', 'C'].map((id) => planDeletion(model, viewId, [id]));

  expect(getConfirmation(model, operations)).toMatchObject({
    title: 'Delete 2 items?',
    message: 'Their 2 relationships will be deleted too.',
  });
});

it('announces the links to a deleted view', () => {
  const linked = applyOrThrow(addViewCopy(model), [
    {
      type: 'createNode',
      id: 'link',
      viewId,
      content: { kind: 'note', referencedViewId: 'copy' },
      position: { x: 0, y: 400 },
    },
  ]);

  expect(getQuestion(linked, ['copy'])?.message).toContain(
    '1 link to it on other views will become a note.',
  );
});

describe('a relationship that only nesting shows', () => {
  const nested = applyOrThrow(
    nestNode(buildModel({ elements: { Rack: 'Node', Disk: 'Device' } }), 'Disk-node', 'Rack-node'),
    [
      {
        type: 'createRelationship',
        id: 'part',
        relationshipType: 'composition',
        sourceId: 'Rack',
        targetId: 'Disk',
      },
    ],
  );

  it('appears at the nested node', () => {
    expect(getAppearances(nested, 'part')).toMatchObject([{ id: 'Disk-node' }]);
  });

  it('is not deleted without a question', () => {
    expect(getQuestion(nested, ['part'])?.message).toBe(
      'On “Main view”, nesting stands for this relationship. The shapes stay nested.',
    );
  });
});
