import table from './fontAdvances.json';

export type FontWeight = 'regular' | 'medium' | 'bold';

/** In font sizes, for the characters that the table lacks. */
const DEFAULT_ADVANCE = 0.62;
const WIDE_ADVANCE = 1.04;
/** CJK, Hangul and emoji. */
const FIRST_WIDE_CHARACTER = '\u2e80';
/** Combining accents, joiners, direction marks and variation selectors. */
const ZERO_WIDTH_PATTERN = /[\u0300-\u036f]|[\u200b-\u200f]|[\ufe00-\ufe0f]/;

function indexAdvances(weight: FontWeight): ReadonlyMap<string, number> {
  return new Map(
    table.codePoints.map((codePoint, index) => [
      String.fromCodePoint(codePoint),
      (table[weight][index] ?? 0) / table.unitsPerEm,
    ]),
  );
}

const ADVANCES = {
  regular: indexAdvances('regular'),
  medium: indexAdvances('medium'),
  bold: indexAdvances('bold'),
};

function estimateAdvance(character: string): number {
  if (ZERO_WIDTH_PATTERN.test(character)) return 0;
  return character < FIRST_WIDE_CHARACTER ? DEFAULT_ADVANCE : WIDE_ADVANCE;
}

/**
 * The width of one line in Inter at a font size of 1, without kerning. It needs no font engine:
 * `npm run font-advances` writes the table.
 */
export function measureTextWidth(text: string, weight: FontWeight): number {
  const advances = ADVANCES[weight];
  let width = 0;
  for (const character of text) width += advances.get(character) ?? estimateAdvance(character);
  return width;
}

/** False when `measureTextWidth` has to estimate a character of the text. */
export function hasKnownWidth(text: string): boolean {
  return [...text].every((character) => ADVANCES.regular.has(character));
}
