import { getLayer } from '../../notation/elementTypes';
import { isListSeparator, isWord } from '../token';
import {
  ADVERBS,
  AUXILIARIES,
  NEGATIONS,
  PRONOUNS,
  RELATIVE_PRONOUNS,
  type GrammaticalNumber,
} from '../vocabulary/functionWords';
import { VERBS, type Verb } from '../vocabulary/relationshipWords';
import { TYPE_WORDS } from '../vocabulary/typeWords';
import type { VerbAnchor } from './anchor';
import { skipDeterminer } from './mention';
import {
  getAddedType,
  hasWordAhead,
  isKnownAt,
  isNameStart,
  isNaming,
  isRepeated,
  isTypedAt,
  type ScanContext,
} from './scanContext';

const NUMBER_BY_FORM: Record<Verb['form'], GrammaticalNumber> = {
  base: 'plural',
  thirdPerson: 'singular',
  participle: 'unknown',
};

/** Reads "is also", "should" or "does not" up to the verb. `number` is undefined without an auxiliary. */
function readAuxiliaries({ tokens, clause, commandKind }: ScanContext, startIndex: number) {
  let verbIndex = startIndex;
  let number: GrammaticalNumber | undefined;
  let isUnsupported = false;
  // "to" precedes a verb only in "I want A to serve B".
  const allowsInfinitive = commandKind === 'add' || !clause.anchor;
  if (isWord(tokens[startIndex], 'to') && !allowsInfinitive) return { verbIndex, isUnsupported };
  for (;;) {
    const negation = NEGATIONS.matchAt(tokens, verbIndex);
    const auxiliary = AUXILIARIES.matchAt(tokens, verbIndex);
    const length = (negation ?? auxiliary ?? ADVERBS.matchAt(tokens, verbIndex))?.length ?? 0;
    // "gets" is an auxiliary in "gets used by", and the verb in "gets orders from".
    const isMainVerb =
      (VERBS.matchAt(tokens, verbIndex)?.length ?? 0) >= length &&
      !VERBS.matchAt(tokens, verbIndex + length);
    if (length === 0 || isMainVerb) return { verbIndex, number, isUnsupported };
    number ??= negation ? 'unknown' : auxiliary?.value;
    isUnsupported ||= negation !== undefined;
    verbIndex += length;
  }
}

function hasSubjectBefore(context: ScanContext, index: number): boolean {
  const { tokens, clause, names } = context;
  return (
    names.hasNameBefore(tokens, index) ||
    PRONOUNS.matchBefore(tokens, index) !== undefined ||
    isRepeated(context, index - 1) ||
    (!isNaming(context) && TYPE_WORDS.matchBefore(tokens, index) !== undefined) ||
    (clause.anchor?.kind === 'verb' && isWord(tokens[index - 1], 'and'))
  );
}

/** A requirement or a goal is often named by a sentence: "Data is stored in the EU". */
function isNamedBySentence(context: ScanContext): boolean {
  return getAddedType(context)?.types.some((type) => getLayer(type) === 'motivation') ?? false;
}

/** The more likely a word is to be part of a name, the more it needs elements around it. */
function isVerbPlausible(context: ScanContext, anchor: VerbAnchor, verb: Verb): boolean {
  const { tokens, clause, commandKind } = context;
  const { startIndex, endIndex } = anchor;
  if (RELATIVE_PRONOUNS.matchBefore(tokens, startIndex)) return true;
  if (verb.form === 'base' && startIndex === clause.startIndex) return false;
  if (verb.construction === 'reciprocal') return hasSubjectBefore(context, startIndex);
  const hasSubject = hasSubjectBefore(context, startIndex);
  const hasObject = isKnownAt(context, endIndex) || isTypedAt(tokens, endIndex);

  if (!anchor.isFinite) {
    if (commandKind === 'connect' || commandKind === 'disconnect') return false;
    const mayBeAdjective = verb.isAmbiguous || isWord(tokens[startIndex - 1], 'the', 'an');
    const isInName = mayBeAdjective && isNameStart(context, startIndex);
    return (hasObject && !isInName) || (hasSubject && !clause.anchor);
  }
  if (isNameStart(context, startIndex))
    return verb.form !== 'base' && !verb.isAmbiguous && hasObject;
  if (verb.form !== 'base' && !verb.isAmbiguous)
    return hasSubject || hasObject || !isNamedBySentence(context);

  const hasTransfer = hasWordAhead(tokens, endIndex, verb.prepositions);
  if (isNaming(context)) return hasSubject && (hasObject || hasTransfer);
  if (verb.form !== 'base' || !clause.anchor) return hasSubject || hasObject;
  return hasSubject && (hasObject || hasTransfer);
}

/** "is" before a type or a known name: "CRM is an app", "Gold customer is a Customer". */
function isDefinition(context: ScanContext, objectIndex: number): boolean {
  const { tokens } = context;
  if (!isWord(tokens[objectIndex - 1], 'is', 'are', 'be')) return false;
  if (TYPE_WORDS.matchAt(tokens, skipDeterminer(tokens, objectIndex))) return true;
  return isWord(tokens[objectIndex], 'a', 'an') && isKnownAt(context, objectIndex);
}

/** "pays" in "tenant pays landlord". Without an anchor these words would join the name before them. */
function matchUnknownVerb(context: ScanContext, startIndex: number): VerbAnchor | undefined {
  const { tokens, names } = context;
  const endIndex = startIndex + 1;
  const isVerb =
    /[a-z]{2}[^su]s$/.test(tokens[startIndex]?.key ?? '') &&
    !tokens[startIndex]?.isCapitalized &&
    !TYPE_WORDS.matchAt(tokens, startIndex) &&
    names.getLengthAt(tokens, startIndex) === 0 &&
    !isRepeated(context, startIndex) &&
    !isNameStart(context, startIndex - 1) &&
    hasSubjectBefore(context, startIndex) &&
    isKnownAt(context, endIndex);
  if (!isVerb) return undefined;
  return {
    kind: 'verb',
    startIndex,
    endIndex,
    number: 'singular',
    isFinite: true,
    isUnsupported: true,
  };
}

/** The verb, with its auxiliaries, that starts at `startIndex`. */
export function matchVerb(context: ScanContext, startIndex: number): VerbAnchor | undefined {
  const { tokens, clause, names } = context;
  if (startIndex === clause.anchor?.endIndex) return undefined;
  const { verbIndex, number, isUnsupported } = readAuxiliaries(context, startIndex);
  const match = VERBS.matchAt(tokens, verbIndex);
  const endIndex = verbIndex + (match?.length ?? 0);
  const lacksObject = endIndex >= tokens.length || isListSeparator(tokens[endIndex]);
  if (lacksObject && match?.value.construction !== 'reciprocal') return undefined;

  const span = { kind: 'verb', startIndex, endIndex, isUnsupported } as const;
  if (!match) {
    if (number !== undefined)
      return isDefinition(context, verbIndex) ? { ...span, number, isFinite: true } : undefined;
    return matchUnknownVerb(context, startIndex);
  }
  if (names.getLengthAt(tokens, verbIndex) > match.length) return undefined;
  const verb = match.value;
  const anchor: VerbAnchor = {
    ...span,
    verb,
    number: number ?? NUMBER_BY_FORM[verb.form],
    isFinite: verb.form !== 'participle' || number !== undefined,
  };
  return isVerbPlausible(context, anchor, verb) ? anchor : undefined;
}
