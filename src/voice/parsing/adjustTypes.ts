import type { Mention } from '../statement';
import { isWord, type Tokens } from '../token';
import { DEFINITE_ARTICLES } from '../vocabulary/functionWords';
import { HEAD_NOUNS } from '../vocabulary/nameWords';
import { STRENGTH } from '../vocabulary/typeWords';
import { hasDeterminer, hasExplicitType } from './mention';

function endsCompound(tokens: Tokens): boolean {
  return HEAD_NOUNS.matchAll(tokens) !== undefined && !tokens[0]?.isCapitalized;
}

/** In "it serves Service Desk" and "it reads the data lake" the type word belongs to the name. */
export function dropAccidentalType(mention: Mention): Mention {
  const { tokens, phraseTokens, typeWord, typePosition } = mention;
  const isAccidental =
    typePosition === 'before' &&
    typeWord?.strength === STRENGTH.weak &&
    mention.nameTokens.length > 0 &&
    mention.nameTokens.length < phraseTokens.length &&
    (phraseTokens[0]?.isCapitalized || endsCompound(mention.nameTokens)) &&
    (!hasExplicitType(mention) || DEFINITE_ARTICLES.matchAt(tokens, 0));
  return isAccidental ? { tokens, phraseTokens, nameTokens: phraseTokens } : mention;
}

function isUnnamedType(mention: Mention | undefined): boolean {
  return mention?.typeWord !== undefined && mention.nameTokens.length === 0;
}

/** Passes a type to its neighbour: "two actors, one called Alice …", "Billing, an app". */
export function shareTypes(mentions: readonly Mention[]): Mention[] {
  const shared: Mention[] = [];
  for (const mention of mentions) {
    const previous = shared.at(-1);
    const isBareName =
      previous && !previous.typeWord && !previous.pronoun && !hasDeterminer(previous);
    if (mention.repeatsType && previous?.typeWord) {
      if (isUnnamedType(previous) && previous.typeWord.isPlural) shared.pop();
      shared.push({ ...mention, typeWord: previous.typeWord, typePosition: 'before' });
    } else if (isBareName && isUnnamedType(mention) && isWord(mention.tokens[0], 'a', 'an')) {
      shared.splice(-1, 1, { ...previous, typeWord: mention.typeWord, typePosition: 'before' });
    } else {
      shared.push(mention);
    }
  }
  return shared;
}
