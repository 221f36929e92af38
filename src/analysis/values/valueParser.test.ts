import { createValueParser } from './valueParser';

function parseAll(texts) {
  const parser = createValueParser(texts);
  return texts.map((text) => parser.parse(text));
}

function parseDates(texts) {
  return parseAll(texts).map((time) => time && new Date(time).toISOString().slice(0, 10));
}

it.each([
  ['240000', 240000],
  ['240,000', 240000],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1 234 567', 1234567],
  ["1'200", 1200],
  ['0,125', 0.125],
  ['€ 17.250', 17250],
  ['17.250 EUR', 17250],
  ['17.500', 17500],
  ['99.999', 99.999],
  ['99.900%', 99.9],
  ['€1.125M', 1125000],
  ['€0.125', 0.125],
  [' -3.5 ', -3.5],
  ['-€40', -40],
  ['€1.1M', 1100000],
  ['40k EUR', 40000],
  ['12 %', 12],
])('parses "%s" as the number %d', (text, expected) => {
  expect(parseAll([text])).toEqual([expected]);
});

it.each(['1.2.3', '10.0.0.1', '12 apples', '3-5', 'v2', '31/02/2027', '1e5', ''])(
  'treats "%s" as text',
  (text) => {
    expect(createValueParser([text]).kind).toBe('text');
  },
);

it.each([
  ['2027-03-31', '2027-03-31'],
  ['2027-03-31T10:00:00Z', '2027-03-31'],
  ['2027-03', '2027-03-01'],
  ['31.03.2027', '2027-03-31'],
  ['03/04/2027', '2027-04-03'],
  ['31 Mar 2027', '2027-03-31'],
  ['March 31, 2027', '2027-03-31'],
  ['sept 2027', '2027-09-01'],
  ['Q3 2027', '2027-07-01'],
  ['2027-Q4', '2027-10-01'],
  ['2027', '2027-01-01'],
])('parses "%s" as the date %s', (text, expected) => {
  expect(parseDates([text])).toEqual([expected]);
});

it('takes the decimal separator from the unambiguous values', () => {
  expect(parseAll(['1.200', '3,5'])).toEqual([1200, 3.5]);
});

it('keeps the decimal point that most prices have', () => {
  expect(parseAll(['€1.259', '€1.5'])).toEqual([1.259, 1.5]);
});

it('takes the order of day and month from the unambiguous values', () => {
  expect(parseDates(['03/04/2027', '12/31/2027'])).toEqual(['2027-03-04', '2027-12-31']);
});

it('parses a year-like value among other numbers as a number', () => {
  expect(parseAll(['2000', '350'])).toEqual([2000, 350]);
});

it('allows a minority of texts among numbers', () => {
  expect(parseAll(['10', 'n/a', '', '20'])).toEqual([10, undefined, undefined, 20]);
});

it('counts a repeated number each time', () => {
  expect(parseAll(['Q3 2027', '€10', '€10'])).toEqual([undefined, 10, 10]);
});

it('treats a minority of numbers among texts as text', () => {
  expect(createValueParser(['10', 'High', 'Low']).kind).toBe('text');
});

it('does not sum numbers in different currencies', () => {
  expect(createValueParser(['€10', '$20']).isSummable).toBe(false);
});

it.each([
  [['€10', '20'], 2702000, '€2,702,000'],
  [['3,5 EUR'], -1200.5, '-1.200,5 EUR'],
  [['2026', '2027'], Date.UTC(2027, 5, 1), '2027'],
  [['2027-03-31'], Date.UTC(2027, 5, 1), '1 Jun 2027'],
])('formats in the notation of %j', (texts, value, expected) => {
  expect(createValueParser(texts).format(value)).toBe(expected);
});
