import { isListSeparator, isWord, type Tokens } from '../token';
import { COMMAND_WORDS, type CommandKind } from '../vocabulary/commandWords';
import {
  DETERMINERS,
  DISCOURSE_MARKERS,
  NAMING_MARKERS,
  PRONOUNS,
} from '../vocabulary/functionWords';
import { LINKING_WORDS } from '../vocabulary/nameWords';
import { STRENGTH, TYPE_WORDS, type TypeWord } from '../vocabulary/typeWords';
import type { OpenClause } from './anchor';
import type { KnownNames } from './knownNames';
import { skipDeterminer } from './mention';

// A keyword can also be a word of a name. These predicates read the evidence around it.

const LOOKAHEAD_TOKEN_COUNT = 6;
const NAMING_COMMAND_KINDS: readonly (CommandKind | undefined)[] = [
  'add',
  'rename',
  'name',
  'change',
];

export interface ScanContext {
  tokens: Tokens;
  clause: OpenClause;
  names: KnownNames;
  /** What the open clause does, if a command anchors it. "Add a flow from …" connects. */
  commandKind?: CommandKind;
}

/** True while the clause introduces a name, which may hold any word. */
export function isNaming({ commandKind }: ScanContext): boolean {
  return NAMING_COMMAND_KINDS.includes(commandKind);
}

/** The type that directly follows an add command. */
export function getAddedType({ tokens, clause, commandKind }: ScanContext): TypeWord | undefined {
  if (commandKind !== 'add') return undefined;
  return TYPE_WORDS.matchAt(tokens, skipDeterminer(tokens, clause.anchor?.endIndex))?.value;
}

export function followsPause(tokens: Tokens, index: number): boolean {
  return isListSeparator(tokens[index - 1]) || !!DISCOURSE_MARKERS.matchBefore(tokens, index);
}

function followsLeadingType(context: ScanContext, index: number): boolean {
  const { tokens, clause } = context;
  const type = TYPE_WORDS.matchBefore(tokens, index);
  if (!type || type.value.isDescriptive) return false;
  const typeIndex = index - type.length;
  const phraseIndex = typeIndex - (DETERMINERS.matchBefore(tokens, typeIndex)?.length ?? 0);
  // "The process triggers …" refers to an element without naming it.
  if (isWord(tokens[phraseIndex], 'the', 'this', 'that') && !isNaming(context)) return false;
  const bodyIndex = clause.anchor?.endIndex ?? clause.startIndex;
  return phraseIndex === bodyIndex || isListSeparator(tokens[phraseIndex - 1]);
}

/** True where a name must start, so that a keyword is its first word: "add process Create invoice". */
export function isNameStart(context: ScanContext, index: number): boolean {
  const { tokens, clause, names, commandKind } = context;
  if (index === clause.anchor?.endIndex || NAMING_MARKERS.matchBefore(tokens, index)) return true;
  if (commandKind === 'rename' && isWord(tokens[index - 1], 'to', 'as')) return true;
  if (!isNaming(context) && names.hasNameBefore(tokens, index)) return false;
  if (!isWord(tokens[index - 1], 'a', 'an', 'the')) return followsLeadingType(context, index);
  // In "add node A", "a" is the name.
  const isName =
    TYPE_WORDS.matchBefore(tokens, index - 1) ?? NAMING_MARKERS.matchBefore(tokens, index - 1);
  return !isName && !names.hasNameBefore(tokens, index) && !isRepeated(context, index - 1);
}

/** The open clause has not declared its names yet, so a repeated word stands in for a known name. */
export function isRepeated({ tokens, clause }: ScanContext, index: number): boolean {
  const key = tokens[index]?.key;
  if (!key || !clause.anchor) return false;
  const firstIndex = tokens.findIndex(
    (token, other) => other >= (clause.anchor?.endIndex ?? 0) && token.key === key,
  );
  const isName = key === 'a' ? TYPE_WORDS.matchBefore(tokens, firstIndex) : true;
  return firstIndex < index && !!isName && (key === 'a' || !LINKING_WORDS.matchAt(tokens, index));
}

/** True when a pronoun or a name that has occurred before starts at `index`. */
export function isKnownAt(context: ScanContext, index: number): boolean {
  const { tokens, names } = context;
  const phraseIndex = skipDeterminer(tokens, index);
  return (
    PRONOUNS.matchAt(tokens, index) !== undefined ||
    names.getLengthAt(tokens, index) + names.getLengthAt(tokens, phraseIndex) > 0 ||
    isRepeated(context, phraseIndex)
  );
}

function hasTypeAhead(tokens: Tokens, startIndex: number): boolean {
  for (let index = startIndex; index < startIndex + LOOKAHEAD_TOKEN_COUNT; index += 1) {
    if (TYPE_WORDS.matchAt(tokens, index)) return true;
    const command = COMMAND_WORDS.matchAt(tokens, index);
    if (isListSeparator(tokens[index]) || command?.value.certainty === 'certain') return false;
  }
  return false;
}

/** True when a typed element, and not just a name that ends with a type word, starts at `index`. */
export function isTypedAt(tokens: Tokens, index: number): boolean {
  const phraseIndex = skipDeterminer(tokens, index);
  if (phraseIndex > index) return hasTypeAhead(tokens, phraseIndex);
  const type = TYPE_WORDS.matchAt(tokens, index);
  if (!type) return false;
  const next = tokens[index + type.length];
  return type.value.strength > STRENGTH.weak || (next !== undefined && !isListSeparator(next));
}

export function hasWordAhead(tokens: Tokens, index: number, keys: readonly string[]): boolean {
  return tokens.slice(index, index + LOOKAHEAD_TOKEN_COUNT).some((token) => isWord(token, ...keys));
}
