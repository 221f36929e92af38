import { createEscaper, NAMED_REFERENCES } from '../exchange/xml/escapeXml';

/** For text and double-quoted attributes, in SVG and in HTML. */
export const escapeMarkup = createEscaper({ ...NAMED_REFERENCES, '>': '&gt;' });

/** No font is embedded, because Inter's three weights would add 1.4 MB to each file. */
export const FONT_STACK = 'Inter, Helvetica, Arial, Roboto, sans-serif';

export function formatNumber(value: number): string {
  return String(Math.round(value * 100) / 100);
}
