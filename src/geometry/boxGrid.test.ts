import fc from 'fast-check';

import { BoxGrid } from './boxGrid';
import { areBoxesTouching, toIndexBox } from './indexBox';

const position = fc.integer({ min: -12, max: 12 }).map((step) => step * 128);
const length = fc.constantFrom(0, 1, 128, 256, 300, 512, 5000);
const boxArbitrary = fc
  .record({ x: position, y: position, width: length, height: length })
  .map(toIndexBox);

it('finds the same items as a test of each', () => {
  const boxes = fc.array(boxArbitrary, { maxLength: 80, size: 'max' });
  const property = fc.property(boxes, boxArbitrary, (items, area) => {
    const grid = new BoxGrid();
    for (const item of items) grid.insert(item);

    const found = grid.search(area).map((item) => items.indexOf(item));

    expect(found.sort((first, second) => first - second)).toEqual(
      items.flatMap((item, index) => (areBoxesTouching(item, area) ? [index] : [])),
    );
  });
  fc.assert(property, { seed: 3, numRuns: 200 });
});

it('does not find a removed item', () => {
  const grid = new BoxGrid();
  const item = { minX: 0, minY: 0, maxX: 10, maxY: 10 };
  grid.insert(item);

  grid.remove(item);

  expect(grid.search(item)).toEqual([]);
});
