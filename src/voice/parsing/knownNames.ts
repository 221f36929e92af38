import { getKeyVariants, type LooseIndex } from '../looseNames';
import { joinKeys, type Tokens } from '../token';

const MAX_NAME_TOKEN_COUNT = 20;

/** The names of the model's elements and those that the transcript has introduced so far. */
export class KnownNames {
  constructor(
    private readonly index: LooseIndex,
    private readonly declaredKeys: ReadonlySet<string> = new Set(),
  ) {}

  withKeys(keys: readonly string[]): KnownNames {
    if (keys.length === 0) return this;
    return new KnownNames(this.index, new Set([...this.declaredKeys, ...keys]));
  }

  has(tokens: Tokens): boolean {
    return tokens.length > 0 && this.hasKey(joinKeys(tokens));
  }

  /** The token count of the longest name that starts at `startIndex`, or 0. */
  getLengthAt(tokens: Tokens, startIndex: number): number {
    let longestLength = 0;
    let key = '';
    for (let length = 1; length <= MAX_NAME_TOKEN_COUNT; length += 1) {
      const token = tokens[startIndex + length - 1];
      key += token?.key ?? '';
      if (!token || key === '') break;
      if (token.kind !== 'comma' && this.hasKey(key)) longestLength = length;
    }
    return longestLength;
  }

  /** True when a name ends just before `endIndex`. */
  hasNameBefore(tokens: Tokens, endIndex: number): boolean {
    let key = '';
    for (let length = 1; length <= MAX_NAME_TOKEN_COUNT; length += 1) {
      key = (tokens[endIndex - length]?.key ?? '') + key;
      if (length > endIndex || key === '') break;
      if (this.hasKey(key)) return true;
    }
    return false;
  }

  private hasKey(key: string): boolean {
    return getKeyVariants(key).some(
      (variant) => this.index.has(variant) || this.declaredKeys.has(variant),
    );
  }
}
