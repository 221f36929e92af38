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

/** The UTC milliseconds at which the first and the last day of a period start. */
interface Period {
  firstDay: number;
  lastDay: number;
}

function getMonths(
  year: string | undefined,
  month: number,
  monthCount: number,
): Period | undefined {
  if (!(month >= 1 && month <= MONTH_NAMES.length)) return undefined;
  return {
    firstDay: Date.UTC(Number(year), month - 1, 1),
    lastDay: Date.UTC(Number(year), month - 1 + monthCount, 0),
  };
}

/** A month, or one day of it. Undefined for a date that does not exist, such as 31 February. */
function getPeriod(year?: string, month?: string | number, day?: string): Period | undefined {
  const period = getMonths(year, Number(month), 1);
  if (!period || day === undefined) return period;
  const time = Date.UTC(Number(year), Number(month) - 1, Number(day));
  const exists = time >= period.firstDay && time <= period.lastDay;
  return exists ? { firstDay: time, lastDay: time } : undefined;
}

function getMonthNumber(name = ''): number {
  return MONTH_NAMES.findIndex((month) => month.toLowerCase().startsWith(name.toLowerCase())) + 1;
}

function getQuarter(year?: string, quarter?: string): Period | undefined {
  return getMonths(year, (Number(quarter) - 1) * MONTHS_PER_QUARTER + 1, MONTHS_PER_QUARTER);
}

const DATE_FORMATS: [RegExp, (groups: string[], order: DateOrder) => Period | undefined][] = [
  [
    /^(\d{4})([-/.])(\d\d?)\2(\d\d?)(?:[T ]\d\d:\d\d.*)?$/,
    ([year, , month, day]) => getPeriod(year, month, day),
  ],
  [/^(\d{4})[-/](\d\d)$/, ([year, month]) => getPeriod(year, month)],
  [
    /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})$/,
    ([first, second, year], order) =>
      order === 'dayFirst' ? getPeriod(year, second, first) : getPeriod(year, first, second),
  ],
  [/^(\d\d?)[-/](\d{4})$/, ([month, year]) => getPeriod(year, month)],
  [
    /^(?:(\d\d?)[- ])?([a-z]{3,9})\.?[- ](\d{4})$/i,
    ([day, month, year]) => getPeriod(year, getMonthNumber(month), day),
  ],
  [
    /^([a-z]{3,9})\.? (\d\d?),? (\d{4})$/i,
    ([month, day, year]) => getPeriod(year, getMonthNumber(month), day),
  ],
  [/^Q([1-4])[-/ ]?(\d{4})$/i, ([quarter, year]) => getQuarter(year, quarter)],
  [/^(\d{4})[-/ ]?Q([1-4])$/i, ([year, quarter]) => getQuarter(year, quarter)],
];

/**
 * Reads a day, a month, a quarter or a year. `text` must be trimmed.
 * Date.parse is not used, because Hermes and V8 disagree on everything but ISO dates.
 */
export function parsePeriod(text: string, order: DateOrder): Period | undefined {
  if (!/\d{4}/.test(text)) return undefined;
  if (YEAR_PATTERN.test(text)) return getMonths(text, 1, MONTH_NAMES.length);
  for (const [pattern, readGroups] of DATE_FORMATS) {
    const match = pattern.exec(text);
    if (match) return readGroups(match.slice(1), order);
  }
  return undefined;
}

/** "31 Mar 2027". */
export function formatUtcDate(time: number): string {
  const date = new Date(time);
  const month = MONTH_NAMES[date.getUTCMonth()]?.slice(0, 3);
  return `${date.getUTCDate()} ${month} ${date.getUTCFullYear()}`;
}
