import { addViewCopy, applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getElementNodes, getViewConnections } from '../queries/queries';
import { getConfirmation } from '../wording/confirmation';
import {
  getChangeableTypes,
  planReconnection,
  planRelationshipTypeChange,
} from './relationshipChange';

describe('moving the end of a flow', () => {
  const oneView = buildModel({
    elements: { A: 'Node', B: 'Node', C: 'Node' },
    relationships: [['A', 'flow', 'B']],
  });
  const twoViews = addViewCopy(oneView);
  const copiedNodeId = getElementNodes(twoViews, 'C').find(({ viewId }) => viewId === 'copy').id;
  const withoutNewEnd = applyOrThrow(twoViews, [{ type: 'deleteRecords', ids: [copiedNodeId] }]);
  const moveEnd = (model) =>
    planReconnection(model, {
      connectionId: 'A-flow-B-connection',
      end: 'target',
      nodeId: 'C-node',
    });

  it.each([
    ['one view', oneView, undefined],
    ['a second view with the new end', twoViews, 'Its connector on “Copy” will move too.'],
    [
      'a second view without the new end',
      withoutNewEnd,
      'Its connector will be removed from “Copy”, where the new end is not shown.',
    ],
  ])('words the question for %s', (_, model, expectedMessage) => {
    expect(getConfirmation(model, [moveEnd(model)])?.message).toBe(expectedMessage);
  });

  it('moves its connection on a view that shows the new end', () => {
    const result = applyOrThrow(twoViews, moveEnd(twoViews).commands);

    expect(getViewConnections(result, 'copy')).toMatchObject([{ targetId: copiedNodeId }]);
  });
});

describe('a relationship at a junction', () => {
  const model = buildModel({
    elements: {
      A: 'BusinessProcess',
      Or: 'OrJunction',
      B: 'BusinessProcess',
      C: 'BusinessProcess',
    },
    relationships: [
      ['A', 'triggering', 'Or'],
      ['Or', 'triggering', 'B'],
      ['Or', 'triggering', 'C'],
    ],
  });
  const operation = planRelationshipTypeChange(model, 'Or-triggering-B', 'flow');

  it('can take a type that is valid across the junction', () => {
    expect(getChangeableTypes(model, model.relationships.get('Or-triggering-B'))).toContain('flow');
  });

  it('cannot take a type that is invalid across the junction', () => {
    expect(getChangeableTypes(model, model.relationships.get('Or-triggering-B'))).not.toContain(
      'access',
    );
  });

  it('changes type together with the others', () => {
    const { relationships } = applyOrThrow(model, operation.commands);

    expect([...relationships.values()].map(({ type }) => type)).toEqual(['flow', 'flow', 'flow']);
  });

  it('names the others first', () => {
    expect(getConfirmation(model, [operation])?.message).toBe(
      'All relationships at a junction have one type, so 2 more will change too:\n• A triggers Or\n• Or triggers C',
    );
  });
});
