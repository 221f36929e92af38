export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const MONTHS_PER_QUARTER = 3;

/** A number outside this range is more likely an amount than a year. */
export const YEAR_PATTERN = /^(?:19[89]\d|20\d\d)$/;

/** The first day of the period. Undefined for a date that does not exist, such as 31 February. */
function getTime(year?: string, month?: string | number, day = '1'): number | undefined {
  const date = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  const exists = date.getUTCMonth() === Number(month) - 1 && date.getUTCDate() === Number(day);
  return exists ? date.getTime() : undefined;
}

function getMonthNumber(name = ''): number {
  return MONTH_NAMES.findIndex((month) => month.toLowerCase().startsWith(name.toLowerCase())) + 1;
}

function getQuarterTime(year?: string, quarter?: string): number | undefined {
  return getTime(year, (Number(quarter) - 1) * MONTHS_PER_QUARTER + 1);
}

const DATE_FORMATS: [RegExp, (groups: string[], order: DateOrder) => number | undefined][] = [
  [
    /^(\d{4})([-/.])(\d\d?)\2(\d\d?)(?:[T ]\d\d:\d\d.*)?$/,
    ([year, , month, day]) => getTime(year, month, day),
  ],
  [/^(\d{4})[-/](\d\d)$/, ([year, month]) => getTime(year, month)],
  [
    /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})$/,
    ([first, second, year], order) =>
      order === 'dayFirst' ? getTime(year, second, first) : getTime(year, first, second),
  ],
  [/^(\d\d?)[-/](\d{4})$/, ([month, year]) => getTime(year, month)],
  [
    /^(?:(\d\d?)[- ])?([a-z]{3,9})\.?[- ](\d{4})$/i,
    ([day, month, year]) => getTime(year, getMonthNumber(month), day),
  ],
  [
    /^([a-z]{3,9})\.? (\d\d?),? (\d{4})$/i,
    ([month, day, year]) => getTime(year, getMonthNumber(month), day),
  ],
  [/^Q([1-4])[-/ ]?(\d{4})$/i, ([quarter, year]) => getQuarterTime(year, quarter)],
  [/^(\d{4})[-/ ]?Q([1-4])$/i, ([year, quarter]) => getQuarterTime(year, quarter)],
];

/**
 * The UTC milliseconds at which a day, month, quarter or year starts. `text` must be trimmed.
 * Date.parse is not used, because Hermes and V8 disagree on everything but ISO dates.
 */
export function parseDate(text: string, order: DateOrder): number | undefined {
  if (!/\d{4}/.test(text)) return undefined;
  if (YEAR_PATTERN.test(text)) return getTime(text, 1);
  for (const [pattern, readGroups] of DATE_FORMATS) {
    const match = pattern.exec(text);
    if (match) return readGroups(match.slice(1), order);
  }
  return undefined;
}

/** "31 Mar 2027". */
export function formatDate(time: number): string {
  const date = new Date(time);
  const month = MONTH_NAMES[date.getUTCMonth()]?.slice(0, 3);
  return `${date.getUTCDate()} ${month} ${date.getUTCFullYear()}`;
}
