import { getOffsets, getRange, getRevealOffset } from './gridWindow';

const offsets = getOffsets([100, 50, 50, 200]);

it.each([
  [-160, 90, { start: 0, end: 1 }],
  [120, 170, { start: 1, end: 3 }],
  [390, 900, { start: 3, end: 4 }],
])('finds the items that overlap %d to %d', (from, to, expected) => {
  expect(getRange(offsets, from, to)).toEqual(expected);
});

it('finds no item in an empty grid', () => {
  expect(getRange(getOffsets([]), -160, 500)).toEqual({ start: 0, end: 0 });
});

it.each([
  ['before', 0, 0],
  ['inside', 2, 90],
  ['after', 3, 180],
])('scrolls the least distance to an item %s the viewport', (_, index, expected) => {
  expect(getRevealOffset(offsets, index, 90, 220)).toBe(expected);
});
