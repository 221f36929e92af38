import { parseTextBlocks } from './textBlocks';

it.each(['\n', '\r\n', '\r'])('starts a paragraph after a blank line that ends in %j', (end) => {
  expect(parseTextBlocks(['One', 'Two', ' ', 'Three'].join(end))).toEqual([
    { text: 'One\nTwo' },
    { text: 'Three' },
  ]);
});

it.each([
  ['- Pay', '•'],
  ['* Pay', '•'],
  ['•\tPay', '•'],
  ['12. Pay', '12.'],
  ['b) Pay', 'b)'],
])('reads %j as a list item', (line, marker) => {
  expect(parseTextBlocks(line)).toMatchObject([{ text: 'Pay', marker }]);
});

it.each(['-5 degrees', '2.5 million', '*bold* <b>a</b> [x](y)'])('keeps %j as typed', (text) => {
  expect(parseTextBlocks(text)).toEqual([{ text }]);
});

it('nests an item that is indented further than the first', () => {
  const blocks = parseTextBlocks(' - A\n   - B\n - C');

  expect(blocks.map(({ isNested }) => isNested)).toEqual([false, true, false]);
});

it('continues an item on an indented line, and ends it at any other', () => {
  const blocks = parseTextBlocks('- A\n  more\nAfter');

  expect(blocks.map(({ text }) => text)).toEqual(['A\nmore', 'After']);
});
