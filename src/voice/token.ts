export interface Token {
  /** A quoted token holds a whole name and never matches the vocabulary. A comma can be any separator. */
  kind: 'word' | 'comma' | 'quoted';
  /** As written. Empty for the verb of a contraction, whose first token holds all of it. */
  text: string;
  /** `text` as `normalizeText` returns it. Empty for a comma. */
  key: string;
  /** True when a capital letter marks the word as part of a name. */
  isCapitalized: boolean;
  /** The position in the transcript. Undefined for a word that was not spoken as such. */
  index?: number;
}

export type Tokens = readonly Token[];

const IGNORED_CHARACTERS = /[\s\u0300-\u036f.,;:!?'‘’"“”()[\]_/–—-]/g;

const CONTRACTION_PATTERN =
  /\b(it|that|there|which|who|what|here|i|we|they|you)['’](s|re|m|ve|ll|d)\b/gi;
const EXPANSIONS: Record<string, string> = {
  s: 'is',
  re: 'are',
  m: 'am',
  ve: 'have',
  ll: 'will',
  d: 'would',
};

export function expandContractions(text: string): string {
  return text.replace(
    CONTRACTION_PATTERN,
    (_, word: string, suffix: string) => `${word} ${EXPANSIONS[suffix.toLowerCase()]}`,
  );
}

/** Ignores case, accents, spacing, punctuation, contractions, and British against American spelling. */
export function normalizeText(text: string): string {
  return expandContractions(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/([a-z]{3})is(e|ing|ation)/g, '$1iz$2')
    .replace(/&/g, 'and')
    .replace(IGNORED_CHARACTERS, '');
}

export function createWordTokens(phrase: string): Tokens {
  return phrase
    .split(' ')
    .map((text) => ({ kind: 'word', text, key: normalizeText(text), isCapitalized: false }));
}

export function joinKeys(tokens: Tokens): string {
  return tokens.map(({ key }) => key).join('');
}

export function joinTexts(tokens: Tokens): string {
  return tokens
    .map(({ kind, text }) => (kind === 'comma' || text === '' ? text : ` ${text}`))
    .join('')
    .trim();
}

/** Like `joinTexts`, with the quotation marks restored, so that the result parses as `tokens` did. */
export function formatPhrase(tokens: Tokens): string {
  return joinTexts(
    tokens.map((token) =>
      token.kind === 'quoted' ? { ...token, text: `"${token.text}"` } : token,
    ),
  );
}

export function isWord(token: Token | undefined, ...keys: string[]): boolean {
  return token?.kind === 'word' && keys.includes(token.key);
}

/** A dash, slash or colon, which separates words as a comma does, but also occurs inside names. */
export function isSymbol(token: Token | undefined): boolean {
  return token?.kind === 'comma' && token.text !== ',';
}

/** A comma or a spoken "and". An ampersand always belongs to a name. */
export function isListSeparator(token: Token | undefined): boolean {
  return token?.kind === 'comma' || (isWord(token, 'and') && token?.text !== '&');
}
