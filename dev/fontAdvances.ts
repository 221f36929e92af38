import { FONT_FAMILIES } from '../src/theme/tokens';
import { loadHeadlessDrawingKit, readFontFile } from './headlessDrawingKit';

const UNITS_PER_EM = 1000;
/** First and last code points: Latin, Greek, Cyrillic, punctuation, currency, arrows, minus. */
const RANGES = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x391, 0x3a1],
  [0x3a3, 0x3ce],
  [0x400, 0x45f],
  [0x2013, 0x2026],
  [0x20ac, 0x20ac],
  [0x2190, 0x2194],
  [0x2212, 0x2212],
] as const;

/** The content of fontAdvances.json, measured by Skia in the fonts that the app ships. */
export async function measureFontAdvances() {
  const { Skia } = (await loadHeadlessDrawingKit()).api;
  const codePoints = RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );

  function measureFamily(family: string): number[] {
    const data = Skia.Data.fromBytes(readFontFile(family));
    const font = Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(data) ?? undefined, UNITS_PER_EM);
    return font
      .getGlyphWidths(font.getGlyphIDs(String.fromCodePoint(...codePoints)))
      .map(Math.round);
  }

  return {
    unitsPerEm: UNITS_PER_EM,
    codePoints,
    regular: measureFamily(FONT_FAMILIES.regular),
    medium: measureFamily(FONT_FAMILIES.medium),
    bold: measureFamily(FONT_FAMILIES.bold),
  };
}
