import { formatFindingCounts } from './findingCounts';

it.each([
  [[], 'No issues'],
  [['mixed-junction'], '1 error'],
  [['unused-element', 'empty-view'], 'No errors · 2 suggestions'],
  [['invalid-relationship', 'mixed-junction', 'empty-view'], '2 errors · 1 suggestion'],
])('counts the findings %j as "%s"', (rules, expected) => {
  expect(formatFindingCounts(rules.map((rule) => ({ rule })))).toBe(expected);
});
