import type { Tokens } from '../token';
import { DISCOURSE_MARKERS, OPENERS } from '../vocabulary/functionWords';
import { COMMAND_WORDS } from '../vocabulary/commandWords';
import { TYPE_WORDS } from '../vocabulary/typeWords';
import type { KnownNames } from './knownNames';

/** The index after the commas, politeness and transitions at `startIndex`. */
export function skipLeadingDiscourse(
  tokens: Tokens,
  startIndex: number,
  names: KnownNames,
): number {
  let index = startIndex;
  for (;;) {
    const marker = DISCOURSE_MARKERS.matchAt(tokens, index) ?? OPENERS.matchAt(tokens, index);
    const length = tokens[index]?.kind === 'comma' ? 1 : (marker?.length ?? 0);
    const commandLength = COMMAND_WORDS.matchAt(tokens, index)?.length ?? 0;
    if (length === 0 || commandLength > length || names.getLengthAt(tokens, index) >= length)
      return index;
    index += length;
  }
}

/** `tokens` without the commas, politeness and transitions at their end. */
export function trimTrailingDiscourse(tokens: Tokens, names: KnownNames): Tokens {
  let endIndex = tokens.length;
  for (;;) {
    const previous = tokens[endIndex - 1];
    const length =
      previous?.kind === 'comma' ? 1 : DISCOURSE_MARKERS.matchBefore(tokens, endIndex)?.length;
    if (!length) break;
    // In "add plateau Next" the marker is the whole name.
    const isName =
      previous?.isCapitalized && length === 1 && TYPE_WORDS.matchBefore(tokens, endIndex - 1);
    if (isName || names.hasNameBefore(tokens, endIndex)) break;
    endIndex -= length;
  }
  return tokens.slice(0, endIndex);
}
