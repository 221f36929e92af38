import { CORE_BEHAVIOR } from '../../notation/elementGroups';
import { isListSeparator, isWord, type Token } from '../token';
import { COMMAND_WORDS, LAYOUT_WORDS } from '../vocabulary/commandWords';
import { NAMING_MARKERS, NEGATIONS, PRONOUNS } from '../vocabulary/functionWords';
import { RELATIONSHIP_NOUNS } from '../vocabulary/relationshipWords';
import { STRENGTH, TYPE_WORDS } from '../vocabulary/typeWords';
import { createUnsupportedAnchor, type CommandAnchor } from './anchor';
import { skipDeterminer } from './mention';
import { matchRelationshipNoun } from './parseRelation';
import {
  followsPause,
  getAddedType,
  hasWordAhead,
  isKnownAt,
  isNameStart,
  isTypedAt,
  type ScanContext,
} from './scanContext';

/** True inside "add processes create order and delete order", where an item can start with a verb. */
function isInNameList(context: ScanContext): boolean {
  return getAddedType(context)?.isPlural ?? false;
}

/** True at the start of an item of a list of behaviours that has not reached its "and" yet. */
function startsActivityName(context: ScanContext, index: number): boolean {
  const { tokens, clause } = context;
  const [type] = getAddedType(context)?.types ?? [];
  const isListOpen = !tokens
    .slice(clause.startIndex, index - 1)
    .some((token) => isWord(token, 'and'));
  const isBehavior = CORE_BEHAVIOR.some((behavior) => behavior === type);
  return isInNameList(context) && isBehavior && isListSeparator(tokens[index - 1]) && isListOpen;
}

function isArrangePlausible({ tokens }: ScanContext, command: CommandAnchor): boolean {
  const { startIndex, endIndex } = command;
  if (LAYOUT_WORDS.matchAt(tokens, endIndex)) return true;
  // "Store layout" is a name.
  const isNoun = tokens[startIndex]?.key === 'layout' && !followsPause(tokens, startIndex);
  return endIndex === tokens.length && !isNoun;
}

function isAdditionPlausible(context: ScanContext, command: CommandAnchor): boolean {
  const { tokens, clause } = context;
  const { startIndex, endIndex, word } = command;
  const isFirst = startIndex === clause.startIndex;
  const isAfterPause = isFirst || followsPause(tokens, startIndex);
  const isTyped = isTypedAt(tokens, endIndex) || !!matchRelationshipNoun(tokens, endIndex);
  if (word.certainty === 'doubtful') {
    const type = TYPE_WORDS.matchAt(tokens, skipDeterminer(tokens, endIndex));
    const isSurelyTyped =
      !!type &&
      (type.value.strength > STRENGTH.weak ||
        !!NAMING_MARKERS.matchAt(tokens, skipDeterminer(tokens, endIndex) + type.length));
    return isAfterPause ? isTyped : isSurelyTyped && !!clause.anchor;
  }
  if (isFirst || isTyped) return true;
  if (isAfterPause && isWord(tokens[endIndex], 'a', 'an')) return true;
  if (isInNameList(context)) return false;
  const isNamedBeforeType = isAfterPause && isTypedLater(context, endIndex);
  return isNamedBeforeType || (isAfterPause && isKnownAt(context, endIndex));
}

/** "create Billing app": the type follows a name of up to three words. */
function isTypedLater({ tokens }: ScanContext, index: number): boolean {
  return [1, 2, 3].some((offset) => TYPE_WORDS.matchAt(tokens, index + offset));
}

function isCommandPlausible(context: ScanContext, command: CommandAnchor): boolean {
  const { tokens, clause } = context;
  const { startIndex, endIndex, word } = command;
  const isCertain = word.certainty === 'certain';
  const isFirst = startIndex === clause.startIndex;
  if (!isFirst && isNameStart(context, startIndex))
    return (
      word.kind === 'name' || (isCertain && word.kind === 'add' && isTypedAt(tokens, endIndex))
    );

  if (startsActivityName(context, startIndex))
    return (
      isTypedAt(tokens, endIndex) || (word.kind !== 'add' && !!PRONOUNS.matchAt(tokens, endIndex))
    );
  if (word.kind === 'add') return isCertain || isAdditionPlausible(context, command);
  if (isFirst || isCertain) return true;
  if (word.certainty === 'doubtful') return false;
  if (word.kind === 'arrange') return isArrangePlausible(context, command);

  if (PRONOUNS.matchAt(tokens, endIndex)) return true;
  const hasObject = isKnownAt(context, endIndex) || isTypedAt(tokens, endIndex);
  if (word.kind === 'connect' || word.kind === 'change')
    return hasObject && hasWordAhead(tokens, endIndex, ['to', 'with', 'into', 'and']);
  return hasObject && followsPause(tokens, startIndex) && !isInNameList(context);
}

/** The "and" of "connect A to B and C to D" stands for the command again. */
function matchRepeatedCommand(context: ScanContext, index: number): CommandAnchor | undefined {
  const {
    tokens,
    clause: { anchor },
    names,
  } = context;
  if (anchor?.kind !== 'command' || !isListSeparator(tokens[index])) return undefined;
  if (anchor.word.kind !== 'connect' && anchor.word.kind !== 'rename') return undefined;
  const looseIndex = skipDeterminer(tokens, index + 1);
  const nameLength = names.getLengthAt(tokens, looseIndex);
  const isPreposition = (token: Token | undefined) => isWord(token, 'to', 'with');
  const isRepeated =
    nameLength > 0 &&
    isPreposition(tokens[looseIndex + nameLength]) &&
    !RELATIONSHIP_NOUNS.matchAt(tokens, skipDeterminer(tokens, looseIndex + nameLength + 1)) &&
    tokens.slice(anchor.endIndex, index).some(isPreposition);
  return isRepeated ? { ...anchor, startIndex: index, endIndex: index + 1 } : undefined;
}

/** The command at `startIndex`. A negated one is unsupported, so "don't delete CRM" builds nothing. */
export function matchCommand(context: ScanContext, startIndex: number): CommandAnchor | undefined {
  const { tokens } = context;
  const match = COMMAND_WORDS.matchAt(tokens, startIndex);
  if (match) {
    const endIndex = startIndex + match.length;
    const command: CommandAnchor = { kind: 'command', word: match.value, startIndex, endIndex };
    return isCommandPlausible(context, command) ? command : undefined;
  }
  const negatedIndex = NEGATIONS.skipForward(tokens, startIndex);
  const negated = COMMAND_WORDS.matchAt(tokens, negatedIndex);
  if (!negated) return matchRepeatedCommand(context, startIndex);
  return createUnsupportedAnchor(startIndex, negatedIndex + negated.length);
}
