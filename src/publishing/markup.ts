import { createEscaper, NAMED_REFERENCES } from '../exchange/xml/escapeXml';

/** For text and double-quoted attributes, in SVG and in HTML. */
export const escapeMarkup = createEscaper({ ...NAMED_REFERENCES, '>': '&gt;' });

/** No font is embedded. The fallbacks are narrower than Inter, so a line that was fitted still fits. */
export const FONT_STACK = 'Inter, Helvetica, Arial, Roboto, sans-serif';

export function formatNumber(value: number): string {
  return String(Math.round(value * 100) / 100);
}
