import { addViewCopy, applyOrThrow, buildModel } from '../../test/support/modelBuilder';
import { analyzeGap } from '../analysis/gaps/analyzeGap';
import { isOverlapping, pickBounds } from '../geometry/bounds';
import { getFirstView, getViewConnections, getViewNodes } from '../model/queries/queries';
import { addRetiredItems } from './retiredItems';

const ORIGINAL = addViewCopy(
  buildModel({
    elements: { Kept: 'Node', Old: 'Node' },
    relationships: [['Old', 'serving', 'Kept']],
  }),
);
const TARGET_ID = getFirstView(ORIGINAL).id;
const REDUCED = applyOrThrow(ORIGINAL, [{ type: 'deleteRecords', ids: ['Old-node'] }]);
const OLD_BOUNDS = pickBounds(ORIGINAL.nodes.get('Old-node'));

function showRetired(model) {
  const shown = addRetiredItems(
    model,
    analyzeGap(model, { baselineId: 'copy', targetId: TARGET_ID }),
  );
  return {
    retiredNode: getViewNodes(shown, TARGET_ID).find(({ elementId }) => elementId === 'Old'),
    connections: getViewConnections(shown, TARGET_ID),
  };
}

it('shows a retired element on the target where the baseline has it', () => {
  expect(pickBounds(showRetired(REDUCED).retiredNode)).toEqual(OLD_BOUNDS);
});

it('moves it aside when the target has another node there', () => {
  const model = applyOrThrow(REDUCED, [
    {
      type: 'createNode',
      id: 'note',
      viewId: TARGET_ID,
      content: { kind: 'note' },
      position: OLD_BOUNDS,
    },
  ]);

  expect(isOverlapping(showRetired(model).retiredNode, model.nodes.get('note'))).toBe(false);
});

it("draws a retired relationship to the target's node of a kept element", () => {
  const { retiredNode, connections } = showRetired(REDUCED);

  expect(connections).toMatchObject([{ sourceId: retiredNode.id, targetId: 'Kept-node' }]);
});
