import { formatUtcDate, parsePeriod, YEAR_PATTERN, type DateOrder } from './dates';
import { formatQuantity, hasThousandsPoint, parseQuantity, type DecimalSeparator } from './numbers';

export interface ValueParser {
  kind: 'number' | 'date' | 'text';
  /** False for dates, texts, and numbers in more than one unit, such as € and $. */
  isSummable: boolean;
  /** A number, or a date's UTC milliseconds. Undefined for a text that is not of this kind. */
  parse(text: string): number | undefined;
  /** As `parse`, but a month, quarter or year stands for its last day. */
  parseUpperLimit(text: string): number | undefined;
  /** Whether `text` is written as the other texts are, so that adding it needs no new parser. */
  isTypical(text: string): boolean;
  /** A parsed or computed value in the notation of the texts, such as "€2,702,000". */
  format(value: number): string;
}

/** One notation, with the values of the texts that it accepts. */
interface Reading extends ValueParser {
  valuesByText: ReadonlyMap<string, number>;
}

const TEXT_PARSER: ValueParser = {
  kind: 'text',
  isSummable: false,
  parse: () => undefined,
  parseUpperLimit: () => undefined,
  isTypical: (text) => createValueParser([text]).kind === 'text',
  format: String,
};

function readNumbers(texts: readonly string[], separator: DecimalSeparator): Reading {
  const valuesByText = new Map<string, number>();
  const units = new Set<string>();
  for (const text of texts) {
    const quantity = parseQuantity(text, separator);
    if (quantity) valuesByText.set(text, quantity.value);
    if (quantity?.unit) units.add(quantity.unit);
  }
  const [unit = ''] = units.size === 1 ? units : [];
  const parse = (text: string) =>
    valuesByText.get(text) ?? parseQuantity(text.trim(), separator)?.value;
  return {
    kind: 'number',
    isSummable: units.size <= 1,
    valuesByText,
    parse,
    parseUpperLimit: parse,
    isTypical(text) {
      if (separator === '.' && hasThousandsPoint(text.trim())) return false;
      const quantity = parseQuantity(text.trim(), separator);
      return units.size <= 1 && quantity !== undefined && ['', unit].includes(quantity.unit);
    },
    format: (value) => formatQuantity({ value, unit }, separator),
  };
}

function readDates(texts: readonly string[], order: DateOrder): Reading {
  const valuesByText = new Map<string, number>();
  for (const text of texts) {
    const time = parsePeriod(text, order)?.firstDay;
    if (time !== undefined) valuesByText.set(text, time);
  }
  const hasOnlyYears = [...valuesByText.keys()].every((text) => YEAR_PATTERN.test(text));
  return {
    kind: 'date',
    isSummable: false,
    valuesByText,
    parse: (text) => valuesByText.get(text) ?? parsePeriod(text.trim(), order)?.firstDay,
    parseUpperLimit: (text) => parsePeriod(text.trim(), order)?.lastDay,
    isTypical: (text) =>
      hasOnlyYears ? YEAR_PATTERN.test(text) : parsePeriod(text.trim(), order) !== undefined,
    format: (time) =>
      hasOnlyYears ? String(new Date(time).getUTCFullYear()) : formatUtcDate(time),
  };
}

/** In order of preference, for texts that several notations accept. */
function listReaders(texts: readonly string[]): (() => Reading)[] {
  const isCommaPreferred = texts.some(hasThousandsPoint);
  return [
    () => readDates(texts, 'dayFirst'),
    () => readNumbers(texts, isCommaPreferred ? ',' : '.'),
    () => readNumbers(texts, isCommaPreferred ? '.' : ','),
    () => readDates(texts, 'monthFirst'),
  ];
}

/**
 * The parser for all values of one property. "1.234" and "03/04/2027" are ambiguous alone, so the
 * notation is the one that accepts the most of `texts`. It must accept more than half of those that
 * are not blank, which lets a few "n/a" stand among numbers.
 */
export function createValueParser(texts: readonly string[]): ValueParser {
  const filledTexts = texts.map((text) => text.trim()).filter(Boolean);
  const candidates = [...new Set(filledTexts)].filter((text) => /\d/.test(text));
  let best = { parser: TEXT_PARSER, parsedCount: filledTexts.length / 2 };
  for (const read of listReaders(candidates)) {
    const parser = read();
    const { valuesByText } = parser;
    const parsedCount = filledTexts.filter((text) => valuesByText.has(text)).length;
    if (parsedCount > best.parsedCount) best = { parser, parsedCount };
    if (valuesByText.size === candidates.length) break;
  }
  return best.parser;
}

/** Equal for two texts that weigh the same in `createValueParser`. */
function getNotationKey(text: string): string {
  return JSON.stringify([
    hasThousandsPoint(text),
    YEAR_PATTERN.test(text),
    parsePeriod(text, 'dayFirst') !== undefined,
    parsePeriod(text, 'monthFirst') !== undefined,
    parseQuantity(text, '.')?.unit,
    parseQuantity(text, ',')?.unit,
  ]);
}

/** False when replacing the text `before` with `after` can give the texts another kind, notation or unit. */
export function keepsParser(parser: ValueParser, before: string, after: string): boolean {
  if (before === after) return true;
  if (after === '') return false;
  // `before` may be the only text that decided the notation.
  return before === ''
    ? parser.isTypical(after)
    : getNotationKey(before.trim()) === getNotationKey(after.trim());
}
