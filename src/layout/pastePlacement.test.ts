import { applyOrThrow, buildModel } from '../../test/support/modelBuilder';
import { copyItems } from '../model/editing/copying/clipboard';
import { findDuplicatePlacement } from './pastePlacement';

function placeDuplicate(containerWidth: number) {
  const model = applyOrThrow(
    buildModel({
      elements: {
        Sales: { type: 'Grouping', x: 0, y: 0 },
        Shop: { type: 'ApplicationComponent', x: 20, y: 40 },
      },
    }),
    [
      { type: 'setParent', ids: ['Shop-node'], parentId: 'Sales-node' },
      {
        type: 'resizeNode',
        id: 'Sales-node',
        bounds: { x: 0, y: 0, width: containerWidth, height: 120 },
      },
    ],
  );
  const content = copyItems(model, ['Shop-node']);
  return content && findDuplicatePlacement(content, undefined);
}

it("puts a duplicate beside the original in the original's container", () => {
  expect(placeDuplicate(400)).toMatchObject({ parentId: 'Sales-node', position: { y: 40 } });
});

it('puts a duplicate outside a container that is full', () => {
  expect(placeDuplicate(180)).not.toHaveProperty('parentId');
});
