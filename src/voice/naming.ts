import { ELEMENT_DEFINITIONS } from '../notation/elementTypes';
import type { Mention } from './statement';
import { joinTexts, type Tokens } from './token';
import { PROPER_SPELLINGS } from './vocabulary/nameWords';
import { STRENGTH } from './vocabulary/typeWords';

/** Keeps the speaker's casing. A name all in lower case gets a capital and its known acronyms. */
export function formatName(tokens: Tokens): string {
  const text = joinTexts(tokens);
  if (text !== text.toLowerCase() || tokens.some(({ kind }) => kind === 'quoted')) return text;
  return joinTexts(
    tokens.map((token, index) => {
      const isCapital = index === 0 || (token.text.length === 1 && index === tokens.length - 1);
      const plainText = isCapital
        ? token.text.charAt(0).toUpperCase() + token.text.slice(1)
        : token.text;
      return { ...token, text: PROPER_SPELLINGS.matchAll([token]) ?? plainText };
    }),
  );
}

/** The name of a new element for `mention`. */
export function getMentionName({
  nameTokens,
  phraseTokens,
  typeWord,
  typePosition,
}: Mention): string {
  const [type] = typeWord?.types ?? [];
  if (!typeWord || !type) return formatName(nameTokens);
  if (nameTokens.length === 0) {
    const isOwnName = typeWord.isDescriptive && !typeWord.isPlural;
    return isOwnName ? formatName(phraseTokens) : ELEMENT_DEFINITIONS[type].label;
  }
  // A bare number makes a poor name, so "node 1" stays whole.
  if (/^\d+$/.test(joinTexts(nameTokens)) && phraseTokens.length === 2)
    return formatName(phraseTokens);
  const isNameWord =
    typeWord.isDescriptive ||
    (typeWord.strength === STRENGTH.weak && phraseTokens.at(-1)?.isCapitalized);
  return formatName(
    typePosition === 'after' && isNameWord && !typeWord.isPlural ? phraseTokens : nameTokens,
  );
}
