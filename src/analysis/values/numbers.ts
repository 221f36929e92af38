export type DecimalSeparator = '.' | ',';

export interface Quantity {
  value: number;
  /** A currency sign or code, "%", or an empty string. */
  unit: string;
}

const UNIT = '[€$£¥₹%]|EUR|USD|GBP|CHF|JPY|CAD|AUD|SEK|NOK|DKK|PLN|INR|CNY';
const QUANTITY_PATTERN = new RegExp(
  `^([-−+]?)(${UNIT})?\\s?([-−]?)(\\d(?:[\\d.,'’\\s]*\\d)?)\\s?([kKM]?)\\s?(${UNIT})?$`,
);
const PLAIN_INTEGER_PATTERN = /^\d+$/;
const DIGIT_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d+|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)(?:\.(\d+))?$/,
  ',': /^(\d+|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d+))?$/,
};
const EXPONENTS: Record<string, number> = { '': 0, k: 3, K: 3, M: 6 };

/** Reads "240,000", "€1.2M", "-3.5" or "12 %". `text` must be trimmed. */
export function parseQuantity(text: string, separator: DecimalSeparator): Quantity | undefined {
  if (PLAIN_INTEGER_PATTERN.test(text)) return { value: Number(text), unit: '' };
  const match = QUANTITY_PATTERN.exec(text);
  if (!match) return undefined;
  const [, leadingSign, prefix, innerSign, digits = '', multiplier = '', suffix] = match;
  const [, integer, fraction = '0'] = DIGIT_PATTERNS[separator].exec(digits) ?? [];
  if (integer === undefined) return undefined;
  const magnitude = Number(`${integer.replace(/\D/g, '')}.${fraction}e${EXPONENTS[multiplier]}`);
  const isNegative = /[-−]/.test(`${leadingSign}${innerSign}`);
  return { value: isNegative ? -magnitude : magnitude, unit: prefix ?? suffix ?? '' };
}

/** True for "€ 17.250" and "17.500": no price has three decimals, and no fraction ends in two zeros. */
export function hasThousandsPoint(text: string): boolean {
  if (!/\.\d{3}(?!\d|\s?[kKM%])/.test(text)) return false;
  const quantity = parseQuantity(text, ',');
  return quantity !== undefined && (quantity.unit !== '' || text.endsWith('00'));
}

export function formatQuantity({ value, unit }: Quantity, separator: DecimalSeparator): string {
  const precision = Math.abs(value) < 1 ? { maximumSignificantDigits: 3 } : {};
  const digits = Math.abs(value).toLocaleString(separator === '.' ? 'en-GB' : 'de-DE', {
    maximumFractionDigits: 2,
    ...precision,
  });
  const sign = value < 0 ? '-' : '';
  if (unit === '%') return `${sign}${digits}%`;
  return unit.length > 1 ? `${sign}${digits} ${unit}` : `${sign}${unit}${digits}`;
}
