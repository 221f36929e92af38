export const NON_ASCII_CHARACTER = /[^\x00-\x7f]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lower case without accents. Unicode normalisation is slow on Hermes, so ASCII text skips it. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  return NON_ASCII_CHARACTER.test(lowerCaseText)
    ? lowerCaseText.normalize('NFD').replace(COMBINING_MARKS, '')
    : lowerCaseText;
}

/** The matcher is true when each term of `query` occurs in one of its texts. A blank query matches all. */
export function createTextMatcher(query: string): (...texts: string[]) => boolean {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) return () => true;
  return (...texts) => {
    const foldedText = foldText(texts.join('\n'));
    return terms.every((term) => foldedText.includes(term));
  };
}
