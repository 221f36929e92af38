import fc from 'fast-check';

import { expandExpression, MAX_LABEL_LENGTH } from './expandExpression';

function expandWithValues(expression: string, values: Record<string, string> = {}): string {
  return expandExpression(expression, ({ name }) => new Map(Object.entries(values)).get(name));
}

it.each([
  ['${name}\\n(${empty})', 'Billing\n()'],
  ['${if:${name}:yes:no}', 'yes'],
  ['${if:${empty}:yes:no}', 'no'],
  ['${if:${empty}:yes}', ''],
  ['${if:${name}:Name\\: ${name}}', 'Name: Billing'],
  ['${if:${time}:at ${time}}', 'at 12:30'],
  ['${nvl:${empty}:unknown}', 'unknown'],
  ['${wordwrap:7:one two three}', 'one two\nthree'],
  ['${alias}', 'Billing'],
  ['${unknown:${name}}', '${unknown:Billing}'],
  ['a: {b} ${name', 'a: {b} ${name'],
])('expands %j to %j', (expression, expectedLabel) => {
  const values = { name: 'Billing', empty: '', time: '12:30', alias: '${name}' };
  expect(expandWithValues(expression, values)).toBe(expectedLabel);
});

it('stops expanding a value that refers to itself', () => {
  expect(expandWithValues('${name}', { name: 'x${name}' })).toBe('xxxxxx${name}');
});

it('reads at most 200 fields of a value that multiplies itself', () => {
  const readField = jest.fn(() => '${name}'.repeat(500));
  expandExpression('${name}', readField);
  expect(readField).toHaveBeenCalledTimes(200);
});

it('never exceeds the length limit', () => {
  const token = fc.constantFrom(
    '${name}',
    '${doc}',
    '${if:',
    '${nvl:',
    '${wordwrap:0:',
    ':',
    '}',
    '\\',
    'a b',
  );
  const text = fc.array(token, { maxLength: 60, size: 'max' }).map((tokens) => tokens.join(''));
  const property = fc.property(text, text, (expression, name) => {
    const label = expandWithValues(expression, { name, doc: 'word '.repeat(2000) });
    expect(label.length).toBeLessThanOrEqual(MAX_LABEL_LENGTH);
  });
  fc.assert(property, { seed: 20270110 });
});
