import { getKeyVariants, type LooseIndex } from '../looseNames';
import { getMentionName } from '../naming';
import { getMentions, type Statement } from '../statement';
import { joinKeys, normalizeText, type Tokens } from '../token';

const MAX_NAME_TOKEN_COUNT = 12;

/** The name keys that `statement` introduces. */
function getDeclaredKeys(statement: Statement): string[] {
  if (statement.kind === 'rename') return [joinKeys(statement.nameTokens)];
  if (statement.kind !== 'add' && statement.kind !== 'relate') return [];
  return getMentions(statement)
    .filter(({ pronoun, nameTokens }) => !pronoun && nameTokens.length > 0)
    .map((mention) => normalizeText(getMentionName(mention)));
}

/** The names of the model's elements and those that the transcript has introduced so far. */
export class KnownNames {
  constructor(
    private readonly index: LooseIndex,
    private readonly declaredKeys: ReadonlySet<string> = new Set(),
  ) {}

  addDeclarations(statement: Statement): KnownNames {
    const keys = getDeclaredKeys(statement)
      .filter((key) => !this.hasKey(key))
      .flatMap(getKeyVariants);
    if (keys.length === 0) return this;
    return new KnownNames(this.index, new Set([...this.declaredKeys, ...keys]));
  }

  hasName(tokens: Tokens): boolean {
    return tokens.length > 0 && this.hasKey(joinKeys(tokens));
  }

  /** The exclusive end index of each name that starts at `startIndex`. */
  findEndIndexes(tokens: Tokens, startIndex: number): number[] {
    const endIndexes: number[] = [];
    let key = '';
    for (let index = startIndex; index < startIndex + MAX_NAME_TOKEN_COUNT; index += 1) {
      const token = tokens[index];
      key += token?.key ?? '';
      if (!token || key === '') break;
      if (token.kind !== 'comma' && this.hasKey(key)) endIndexes.push(index + 1);
    }
    return endIndexes;
  }

  private hasKey(key: string): boolean {
    return (
      this.declaredKeys.has(key) || getKeyVariants(key).some((variant) => this.index.has(variant))
    );
  }
}
