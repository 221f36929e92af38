import { formatUpdatedTime } from './formatUpdatedTime';

const NOW = new Date(2027, 0, 10, 14, 0).getTime();

it.each([
  [new Date(2027, 0, 10, 13, 59, 30), 'just now'],
  [new Date(2027, 0, 10, 13, 48), '12 min ago'],
  [new Date(2027, 0, 10, 11, 30), '2 h ago'],
  [new Date(2027, 0, 9, 23, 0), 'yesterday'],
  [new Date(2027, 0, 4), '4 Jan'],
  [new Date(2026, 11, 18), '18 Dec 2026'],
  [new Date(2027, 0, 10, 16, 0), '10 Jan'],
])('formats %s as "%s"', (date, expectedText) => {
  expect(formatUpdatedTime(date.getTime(), NOW)).toBe(expectedText);
});
