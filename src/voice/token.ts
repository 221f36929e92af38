export interface Token {
  /** A quoted token holds a whole name and never matches the vocabulary. */
  kind: 'word' | 'comma' | 'quoted';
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

/** Ignores case, accents, spacing, punctuation, and British against American spelling. */
export function normalizeText(text: string): string {
  return text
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
    .map(({ kind, text }) => (kind === 'comma' ? text : ` ${text}`))
    .join('')
    .trim();
}

export function isWord(token: Token | undefined, ...keys: string[]): boolean {
  return token?.kind === 'word' && keys.includes(token.key);
}

/** A comma or a spoken "and". An ampersand always belongs to a name. */
export function isListSeparator(token: Token | undefined): boolean {
  return token?.kind === 'comma' || (isWord(token, 'and') && token?.text !== '&');
}
