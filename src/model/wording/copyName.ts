import { getNameKey, isSameName } from '../identity';

/** " copy" or " copy 2", also in the parentheses that other tools put around it. */
const COPY_SUFFIX = / (copy( \d+)?|\(copy( \d+)?\))$/i;

/** A flag, or a code point with its marks, skin tone and joined parts. Hermes has no Intl.Segmenter. */
const GRAPHEME =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200d.)*/gsu;

/** Shortens `name` between two characters where `suffix` would take it past `maxLength`. */
function appendNameSuffix(name: string, suffix: string, maxLength: number): string {
  let stem = '';
  for (const grapheme of name.match(GRAPHEME) ?? []) {
    if (stem.length + grapheme.length + suffix.length > maxLength) break;
    stem += grapheme;
  }
  return stem.trimEnd() + suffix;
}

/**
 * Names a copy of an element, a view, a canvas or a skill pack: "Shop copy", then "Shop copy 2", also
 * for a copy of a copy. An imported name that is longer than `maxLength` keeps its length.
 */
export function getCopyName(
  name: string,
  takenKeys: ReadonlySet<string>,
  maxLength: number,
): string {
  const stem = name.trim().replace(COPY_SUFFIX, '');
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const candidate = appendNameSuffix(stem, suffix, Math.max(maxLength, name.length)).trim();
    if (!takenKeys.has(getNameKey(candidate)) && !isSameName(candidate, name)) return candidate;
  }
}

/** The `takenKeys` of getCopyName, for the records among which the copy must be unique. */
export function collectNameKeys(records: Iterable<{ name: string }>): Set<string> {
  return new Set(Array.from(records, ({ name }) => getNameKey(name)));
}
