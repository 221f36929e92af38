import { getLayer, type ElementType } from '../../notation/elementTypes';
import { isListSeparator, type Tokens } from '../token';
import { ACTIVITY_VERBS } from '../vocabulary/actionVerbs';
import { CORRECTION_MARKERS } from '../vocabulary/functionWords';
import { hasPluralEnding } from '../vocabulary/inflection';
import { FIXED_COMPOUNDS, HEAD_NOUNS, MODIFIERS, PROPER_SPELLINGS } from '../vocabulary/nameWords';
import { DATA_TYPES, findNounTypes, PRODUCT_TYPES } from '../vocabulary/nounTypes';
import { createPhraseSet } from '../vocabulary/phraseTable';
import { TYPE_WORDS } from '../vocabulary/typeWords';
import { classifyWords, type WordClass } from '../vocabulary/wordClasses';

/** What the vocabulary knows about one token. */
export interface Word {
  wordClass: WordClass;
  /** True when a known noun ends here, so that a name is likely to. */
  isNoun: boolean;
  /** True when the word continues the name before it: the "gateway" of "payment gateway". */
  isHeadNoun: boolean;
  /** True when only a head noun can continue the name: "portal", "customers", "Salesforce". */
  closesName: boolean;
  /** True for the second of two nouns of one kind, which are rather list items: "orders invoices". */
  isSibling: boolean;
  /** True for "hosted" or "built", which only another noun can follow in a name. */
  isPastParticiple: boolean;
  isProduct: boolean;
  startsType: boolean;
  isActivityVerb: boolean;
  /** True for a word in lower case that ends like a plural or a verb, and is no known noun. */
  isUnknownPlural: boolean;
  /** True inside a fixed compound, where a name cannot end. */
  isBound: boolean;
}

export interface Sentence {
  tokens: Tokens;
  words: readonly Word[];
  hasCorrection: boolean;
}

const CORRECTIONS = createPhraseSet(`${CORRECTION_MARKERS}, no`);
/** The number of tokens within which a list has its "and", and a noun phrase its type. */
const LIST_LOOKAHEAD = 14;
const TYPE_LOOKAHEAD = 4;
const PAST_PARTICIPLE_PATTERN =
  /^([a-z]{2,}[^e]ed|built|bought|made|written|kept|held|went|came|got)$/;

function isPerformer(type: ElementType | undefined): boolean {
  if (!type) return false;
  return getLayer(type) === 'technology' || /Actor|Component|Service|Interface|Process/.test(type);
}

export function analyzeSentence(tokens: Tokens): Sentence {
  let compoundEndIndex = 0;
  const words = classifyWords(tokens).map((wordClass, index): Word => {
    const endIndex = index + 1;
    const compoundLength = FIXED_COMPOUNDS.matchAt(tokens, index)?.length ?? 0;
    compoundEndIndex = Math.max(compoundEndIndex, index + compoundLength);
    const types = findNounTypes(tokens, endIndex);
    const isHeadNoun = HEAD_NOUNS.matchAt(tokens, index) !== undefined;
    const isPlural = hasPluralEnding(tokens[index]?.key ?? '');
    const isProduct = PRODUCT_TYPES.matchBefore(tokens, endIndex) !== undefined;
    const isSibling =
      types !== undefined &&
      types === findNounTypes(tokens, index) &&
      (types !== DATA_TYPES || hasPluralEnding(tokens[index - 1]?.key ?? '')) &&
      !MODIFIERS.matchBefore(tokens, index);
    const isComplete =
      isHeadNoun || isPlural || isProduct || PROPER_SPELLINGS.matchAt(tokens, index) !== undefined;
    return {
      wordClass,
      isNoun: types !== undefined,
      isHeadNoun,
      isSibling,
      isPastParticiple: PAST_PARTICIPLE_PATTERN.test(tokens[index]?.text ?? '') && !isHeadNoun,
      isProduct,
      startsType: TYPE_WORDS.matchAt(tokens, index) !== undefined,
      closesName: isComplete && isPerformer(types?.[0]) && !MODIFIERS.matchAt(tokens, index),
      isActivityVerb: ACTIVITY_VERBS.matchAt(tokens, index) !== undefined,
      isUnknownPlural: isPlural && !types && !tokens[index]?.isCapitalized,
      isBound: endIndex < compoundEndIndex,
    };
  });
  return {
    tokens,
    words,
    hasCorrection: tokens.some((_, index) => CORRECTIONS.matchAt(tokens, index)),
  };
}

/** True at the start of the sentence, and after a comma, "and" or a word such as "then". */
export function followsPause({ tokens, words }: Sentence, index: number): boolean {
  const wordClass = words[index - 1]?.wordClass;
  return (
    index === 0 ||
    isListSeparator(tokens[index - 1]) ||
    wordClass === 'terminator' ||
    wordClass === 'adverb'
  );
}

/** True when only the words of names lie between `index` and a comma or "and". */
export function precedesSeparator({ tokens, words }: Sentence, index: number): boolean {
  for (let nextIndex = index + 1; nextIndex < index + LIST_LOOKAHEAD; nextIndex += 1) {
    if (isListSeparator(tokens[nextIndex])) return true;
    const wordClass = words[nextIndex]?.wordClass;
    if (!wordClass || wordClass === 'verb' || wordClass === 'auxiliary' || wordClass === 'command')
      return false;
  }
  return false;
}

export function precedesType({ words }: Sentence, index: number): boolean {
  return words.slice(index, index + TYPE_LOOKAHEAD).some(({ startsType }) => startsType);
}
