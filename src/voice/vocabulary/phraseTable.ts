import { normalizeText, type Tokens } from '../token';

export interface Match<Value> {
  value: Value;
  /** The number of tokens matched. */
  length: number;
}

const NO_MATCHES: readonly never[] = [];
const MAX_PHRASE_LENGTH = 4;

/** The vocabulary lists its phrases in comma-separated strings. */
export function splitPhrases(phrases: string): string[] {
  return phrases.split(',').flatMap((phrase) => phrase.trim() || []);
}

/** Finds the longest phrase at a position. Spacing is ignored: "lay out" matches "layout". */
export class PhraseTable<Value> {
  private readonly valuesByKey = new Map<string, Value>();
  private readonly keyPrefixes = new Set<string>();

  /** The first entry for a phrase takes precedence. */
  constructor(entries: readonly (readonly [phrases: string, value: Value])[]) {
    for (const [phrases, value] of entries) {
      for (const key of splitPhrases(phrases).map(normalizeText)) {
        if (!this.valuesByKey.has(key)) this.valuesByKey.set(key, value);
        for (let length = 1; length <= key.length; length += 1)
          this.keyPrefixes.add(key.slice(0, length));
      }
    }
  }

  /** Every phrase that starts at `startIndex`, the shortest first. */
  findMatchesAt(tokens: Tokens, startIndex: number): readonly Match<Value>[] {
    if (!this.keyPrefixes.has(tokens[startIndex]?.key ?? '')) return NO_MATCHES;
    const matches: Match<Value>[] = [];
    let key = '';
    for (let index = startIndex; ; index += 1) {
      const token = tokens[index];
      if (token?.kind !== 'word') return matches;
      key += token.key;
      if (!this.keyPrefixes.has(key)) return matches;
      const value = this.valuesByKey.get(key);
      if (value !== undefined) matches.push({ value, length: index - startIndex + 1 });
    }
  }

  matchAt(tokens: Tokens, startIndex: number): Match<Value> | undefined {
    const matches = this.findMatchesAt(tokens, startIndex);
    return matches[matches.length - 1];
  }

  /** `endIndex` is exclusive. */
  matchBefore(tokens: Tokens, endIndex = tokens.length): Match<Value> | undefined {
    let match: Match<Value> | undefined;
    let key = '';
    for (let length = 1; length <= MAX_PHRASE_LENGTH; length += 1) {
      const token = tokens[endIndex - length];
      if (token?.kind !== 'word') break;
      key = token.key + key;
      const value = this.valuesByKey.get(key);
      if (value !== undefined) match = { value, length };
    }
    return match;
  }

  matchAll(tokens: Tokens): Value | undefined {
    const match = this.matchAt(tokens, 0);
    return match?.length === tokens.length ? match.value : undefined;
  }

  /** The index after all consecutive phrases from `startIndex`. */
  skipForward(tokens: Tokens, startIndex = 0): number {
    let index = startIndex;
    for (let match; (match = this.matchAt(tokens, index));) index += match.length;
    return index;
  }
}

export function createPhraseSet(phrases: string): PhraseTable<true> {
  return new PhraseTable([[phrases, true]]);
}

/** Every phrase of `firstPhrases` followed by every phrase of `secondPhrases`. */
export function combinePhrases(firstPhrases: string, secondPhrases: string): string {
  return splitPhrases(firstPhrases)
    .flatMap((first) => splitPhrases(secondPhrases).map((second) => `${first} ${second}`))
    .join(',');
}
