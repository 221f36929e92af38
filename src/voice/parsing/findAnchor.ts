import { isListSeparator, isWord, type Tokens } from '../token';
import { COMMAND_WORDS, LAYOUT_WORDS, type CommandWord } from '../vocabulary/commandWords';
import {
  ADVERBS,
  AUXILIARIES,
  DETERMINERS,
  DISCOURSE_MARKERS,
  NAMING_MARKERS,
  NEGATIONS,
  PRONOUNS,
  RELATIVE_PRONOUNS,
  type GrammaticalNumber,
} from '../vocabulary/functionWords';
import { RELATIONSHIP_NOUNS, VERBS, type Verb } from '../vocabulary/relationshipWords';
import { STRENGTH, TYPE_WORDS } from '../vocabulary/typeWords';
import type { Anchor, CommandAnchor, OpenClause, VerbAnchor } from './anchor';
import type { KnownNames } from './knownNames';
import { skipDeterminer } from './mention';

const MAX_TYPE_DISTANCE = 6;

interface Context {
  tokens: Tokens;
  clause: OpenClause;
  names: KnownNames;
}

function getCommandKind({ clause: { anchor } }: Context) {
  return anchor?.kind === 'command' ? anchor.word.kind : undefined;
}

/** True while the clause introduces a name, which may hold any word. */
function isNaming(context: Context): boolean {
  const kind = getCommandKind(context);
  return kind === 'add' || kind === 'rename' || kind === 'name' || kind === 'change';
}

/** True where a name must start, so that a keyword is its first word: "add process Create invoice". */
function isNameStart(context: Context, index: number): boolean {
  const { tokens, clause, names } = context;
  if (index === clause.anchor?.endIndex || NAMING_MARKERS.matchBefore(tokens, index)) return true;
  if (isWord(tokens[index - 1], 'to', 'as') && getCommandKind(context) === 'rename') return true;
  if (isWord(tokens[index - 1], 'a', 'an', 'the'))
    return !TYPE_WORDS.matchBefore(tokens, index - 1) && !names.hasNameBefore(tokens, index);

  const type = TYPE_WORDS.matchBefore(tokens, index);
  if (!type || names.hasNameBefore(tokens, index)) return false;
  const typeIndex = index - type.length;
  const phraseIndex = typeIndex - (DETERMINERS.matchBefore(tokens, typeIndex)?.length ?? 0);
  const isDefinite = isWord(tokens[phraseIndex], 'the', 'this', 'that') && !isNaming(context);
  const startsPhrase =
    phraseIndex === (clause.anchor?.endIndex ?? clause.startIndex) ||
    isListSeparator(tokens[phraseIndex - 1]) ||
    (type.value.strength === STRENGTH.full && TYPE_WORDS.matchAt(tokens, clause.startIndex));
  return !isDefinite && !!startsPhrase;
}

/** The open clause has not declared its names yet, so a repeated word stands in for a known name. */
function isRepeated({ tokens, clause }: Context, index: number, endIndex: number): boolean {
  const key = tokens[index]?.key;
  if (!key || !clause.anchor || isWord(tokens[index], 'and', 'a', 'an', 'the', 'to')) return false;
  return tokens.slice(clause.anchor.endIndex, endIndex).some((token) => token.key === key);
}

function hasTypeAhead(tokens: Tokens, startIndex: number): boolean {
  for (let index = startIndex; index < startIndex + MAX_TYPE_DISTANCE; index += 1) {
    if (TYPE_WORDS.matchAt(tokens, index)) return true;
    const command = COMMAND_WORDS.matchAt(tokens, index);
    if (isListSeparator(tokens[index]) || (command && !command.value.isAmbiguous)) return false;
  }
  return false;
}

/** True when a type, and not just a name that starts with a type word, follows. */
function isTypedAt(tokens: Tokens, index: number): boolean {
  const phraseIndex = skipDeterminer(tokens, index);
  if (phraseIndex > index) return hasTypeAhead(tokens, phraseIndex);
  const type = TYPE_WORDS.matchAt(tokens, index);
  if (!type) return false;
  const next = tokens[index + type.length];
  return type.value.strength > STRENGTH.weak || (next !== undefined && !isListSeparator(next));
}

function isKnownAt(context: Context, index: number, keywordIndex: number): boolean {
  const { tokens, names } = context;
  const phraseIndex = skipDeterminer(tokens, index);
  return (
    PRONOUNS.matchAt(tokens, index) !== undefined ||
    names.getLengthAt(tokens, index) + names.getLengthAt(tokens, phraseIndex) > 0 ||
    isRepeated(context, phraseIndex, keywordIndex)
  );
}

function isCommandPlausible(context: Context, index: number, endIndex: number, word: CommandWord) {
  const { tokens, clause } = context;
  if (index === clause.startIndex) {
    if (word.kind !== 'add' || !word.isAmbiguous) return true;
    // "New customer uses CRM" starts with a name, and "New actor Customer" with a command.
    return !isWord(tokens[index], 'new', 'at', 'had', 'model') || isTypedAt(tokens, endIndex);
  }
  const isTyped =
    isTypedAt(tokens, endIndex) ||
    RELATIONSHIP_NOUNS.matchAt(tokens, skipDeterminer(tokens, endIndex)) !== undefined;
  if (isNameStart(context, index))
    return word.kind === 'name' || (!word.isAmbiguous && word.kind === 'add' && isTyped);

  const isInPluralList =
    getCommandKind(context) === 'add' &&
    TYPE_WORDS.matchAt(tokens, skipDeterminer(tokens, clause.anchor?.endIndex))?.value.isPlural;
  const isKnown = isKnownAt(context, endIndex, index);
  if (!word.isAmbiguous) return word.kind !== 'delete' || !isInPluralList || isKnown || isTyped;

  const followsPause =
    isListSeparator(tokens[index - 1]) || !!DISCOURSE_MARKERS.matchBefore(tokens, index);
  if (word.kind === 'arrange') {
    if (LAYOUT_WORDS.matchAt(tokens, endIndex)) return true;
    return endIndex === tokens.length && (followsPause || !isWord(tokens[index], 'layout'));
  }
  if (isWord(tokens[index], 'at', 'had', 'have', 'need', 'include', 'let', 'new') && !followsPause)
    return !isWord(tokens[index], 'have', 'need', 'include') && isFullTypeAt(tokens, endIndex);
  if (word.kind === 'add' && isTyped) return true;
  if (PRONOUNS.matchAt(tokens, endIndex)) return true;
  if (!isKnown || (isInPluralList && !hasWordAhead(tokens, endIndex, 'to'))) return false;
  return followsPause || word.kind !== 'add' || isWord(tokens[index], 'make');
}

function isFullTypeAt(tokens: Tokens, index: number): boolean {
  const strength = TYPE_WORDS.matchAt(tokens, skipDeterminer(tokens, index))?.value.strength;
  return strength !== undefined && strength > STRENGTH.weak;
}

function hasWordAhead(tokens: Tokens, index: number, key: string): boolean {
  return tokens.slice(index, index + MAX_TYPE_DISTANCE).some((token) => isWord(token, key));
}

function matchCommand(context: Context, index: number): CommandAnchor | undefined {
  const { tokens } = context;
  const negationLength = NEGATIONS.matchAt(tokens, index)?.length ?? 0;
  const match = COMMAND_WORDS.matchAt(tokens, index) ?? undefined;
  const negated = negationLength > 0 && COMMAND_WORDS.matchAt(tokens, index + negationLength);
  if (!match && negated) {
    const endIndex = index + negationLength + negated.length;
    return { kind: 'command', word: { kind: 'unsupported' }, startIndex: index, endIndex };
  }
  if (!match) return undefined;
  const endIndex = index + match.length;
  if (!isCommandPlausible(context, index, endIndex, match.value)) return undefined;
  return { kind: 'command', word: match.value, startIndex: index, endIndex };
}

function isVerbPlausible(context: Context, anchor: VerbAnchor, verb: Verb): boolean {
  const { tokens, names } = context;
  const { startIndex, endIndex, isFinite } = anchor;
  if (RELATIVE_PRONOUNS.matchBefore(tokens, startIndex)) return true;
  const hasObject = isKnownAt(context, endIndex, startIndex) || isTypedAt(tokens, endIndex);
  const hasSubject =
    names.hasNameBefore(tokens, startIndex) ||
    PRONOUNS.matchBefore(tokens, startIndex) !== undefined ||
    isRepeated(context, startIndex - 1, startIndex - 1) ||
    (!isNaming(context) && TYPE_WORDS.matchBefore(tokens, startIndex) !== undefined);

  if (!isFinite && getCommandKind(context) === 'connect') return false;
  if (!isFinite) return hasObject || (hasSubject && !context.clause.anchor);
  if (isNameStart(context, startIndex)) return verb.form !== 'base' && hasObject;
  const isBareBase = verb.form === 'base' && anchor.number === 'plural';
  if (!isBareBase && !verb.isAmbiguous) return true;
  const hasPreposition = verb.prepositions.some((key) => hasWordAhead(tokens, endIndex, key));
  if (isNaming(context)) return hasSubject && (hasObject || hasPreposition);
  if (!isBareBase) return hasSubject || hasObject;
  return hasSubject ? hasObject || !context.clause.anchor : hasObject && !context.clause.anchor;
}

function matchVerb(context: Context, startIndex: number): VerbAnchor | undefined {
  const { tokens, clause } = context;
  if (startIndex === clause.anchor?.endIndex) return undefined;
  let index = startIndex;
  let number: GrammaticalNumber | undefined;
  let isNegated = false;
  for (;;) {
    const auxiliary = AUXILIARIES.matchAt(tokens, index);
    const negation = NEGATIONS.matchAt(tokens, index);
    const length = (auxiliary ?? negation ?? ADVERBS.matchAt(tokens, index))?.length ?? 0;
    const isVerb = VERBS.matchAt(tokens, index) && !VERBS.matchAt(tokens, index + length);
    if (length === 0 || (isVerb && length === 1)) break;
    number ??= negation ? 'unknown' : auxiliary?.value;
    isNegated ||= negation !== undefined;
    index += length;
  }

  const match = VERBS.matchAt(tokens, index);
  const endIndex = index + (match?.length ?? 0);
  const next = tokens[endIndex];
  if (!next || isListSeparator(next)) return undefined;
  const span = { kind: 'verb', startIndex, endIndex, isNegated } as const;
  if (!match) {
    const isCopula = isWord(tokens[index - 1], 'is', 'are', 'be') && number !== undefined;
    const isDefinition =
      TYPE_WORDS.matchAt(tokens, skipDeterminer(tokens, index)) ??
      (isWord(next, 'a', 'an') && isKnownAt(context, index, startIndex));
    return isCopula && isDefinition ? { ...span, number: 'unknown', isFinite: true } : undefined;
  }
  const { form } = match.value;
  const anchor: VerbAnchor = {
    ...span,
    verb: match.value,
    number: number ?? (form === 'participle' ? 'unknown' : form === 'base' ? 'plural' : 'singular'),
    isFinite: form !== 'participle' || number !== undefined,
  };
  return isVerbPlausible(context, anchor, match.value) ? anchor : undefined;
}

/** The first command or verb after that of `clause`. Words inside a known name are neither. */
export function findNextAnchor(
  tokens: Tokens,
  clause: OpenClause,
  names: KnownNames,
): Anchor | undefined {
  const context = { tokens, clause, names };
  for (let index = clause.anchor?.endIndex ?? clause.startIndex; index < tokens.length;) {
    const command = matchCommand(context, index);
    const verb = matchVerb(context, index);
    const isVerbFirst =
      verb &&
      (!command || verb.endIndex > command.endIndex || isAfterSubject(context, index, command));
    const anchor = isVerbFirst ? verb : command;
    const nameLength = names.getLengthAt(tokens, index);
    const phraseLength = Math.max(
      nameLength,
      DISCOURSE_MARKERS.matchAt(tokens, index)?.length ?? 0,
      NAMING_MARKERS.matchAt(tokens, index)?.length ?? 0,
    );
    const startsWithName = nameLength > 0 && matchVerb(context, index + nameLength);
    if (anchor && anchor.endIndex - index >= phraseLength && !startsWithName) return anchor;
    index += Math.max(phraseLength, 1);
  }
  return undefined;
}

/** In "CRM and Billing create Invoice", "create" is the verb of the names before it. */
function isAfterSubject({ clause }: Context, index: number, command: CommandAnchor): boolean {
  return !clause.anchor && index > clause.startIndex && !!command.word.isAmbiguous;
}
