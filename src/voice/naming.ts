import { ELEMENT_DEFINITIONS } from '../notation/elementTypes';
import type { Mention } from './statement';
import { joinTexts, type Token, type Tokens } from './token';
import { PROPER_SPELLINGS } from './vocabulary/nameWords';

const ADDRESS_PATTERN = /@|:\/\/|^www\./;

/** True for a quoted text, a word with a capital, and an email or web address. */
function hasFixedCase({ kind, text }: Token): boolean {
  return kind === 'quoted' || text !== text.toLowerCase() || ADDRESS_PATTERN.test(text);
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The text of a note or a description, with an initial capital. */
export function formatSentence(tokens: Tokens): string {
  const text = joinTexts(tokens.at(-1)?.kind === 'comma' ? tokens.slice(0, -1) : tokens);
  return tokens[0] && hasFixedCase(tokens[0]) ? text : capitalizeText(text);
}

/** Keeps the speaker's capitals. A name gets an initial one, and its known acronyms. */
export function formatName(tokens: Tokens): string {
  return joinTexts(
    tokens.map((token, index) => {
      const { text } = token;
      if (hasFixedCase(token)) return token;
      const isCapital = index === 0 || (text.length === 1 && index === tokens.length - 1);
      const plainText = isCapital ? capitalizeText(text) : text;
      return { ...token, text: PROPER_SPELLINGS.matchAll([token]) ?? plainText };
    }),
  );
}

/** The name of a new element for `mention`. An unnamed one is named after its type. */
export function getMentionName({ nameTokens, phraseTokens, typeWord }: Mention): string {
  const [type] = typeWord?.types ?? [];
  if (!typeWord || !type) return formatName(nameTokens);
  if (nameTokens.length === 0) {
    const isOwnName = typeWord.isDescriptive && !typeWord.isPlural;
    return isOwnName ? formatName(phraseTokens) : ELEMENT_DEFINITIONS[type].label;
  }
  // A bare number makes a poor name, so "node 1" stays whole.
  const isNumbered = /^\d+$/.test(joinTexts(nameTokens)) && phraseTokens.length === 2;
  return formatName(isNumbered ? phraseTokens : nameTokens);
}
