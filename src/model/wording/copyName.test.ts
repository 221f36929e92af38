import { collectNameKeys, getCopyName } from './copyName';

function nameCopy(name, takenNames = [], maxLength = 120) {
  return getCopyName(
    name,
    collectNameKeys(takenNames.map((taken) => ({ name: taken }))),
    maxLength,
  );
}

it('appends "copy"', () => {
  expect(nameCopy('Shop')).toBe('Shop copy');
});

it('numbers further copies, whatever the case of the earlier ones', () => {
  expect(nameCopy('Shop', ['shop COPY', 'Shop copy 2'])).toBe('Shop copy 3');
});

it.each(['Shop copy', 'Shop (copy)'])('does not stack suffixes on "%s"', (name) => {
  expect(nameCopy(name, ['Shop', 'Shop copy'])).toBe('Shop copy 2');
});

it('stays within the limit', () => {
  expect(nameCopy('x'.repeat(120))).toBe(`${'x'.repeat(115)} copy`);
});

it.each(['😀', '👩🏽‍💻', '🇳🇱', 'e\u0301'])('does not cut through %s', (character) => {
  const name = `x${character}${character}`;

  expect(nameCopy(name, [], name.length + 4)).toBe(`x${character} copy`);
});
