import { CORE_BEHAVIOR } from '../../notation/elementGroups';
import { getLayer } from '../../notation/elementTypes';
import { isWord, type Tokens } from '../token';
import { NUMBER_WORDS } from '../vocabulary/functionWords';
import { PARTICLES } from '../vocabulary/nameWords';
import { STRENGTH, TYPE_WORDS, type TypeWord } from '../vocabulary/typeWords';
import type { WordClass } from '../vocabulary/wordClasses';
import { matchAny, matchAnyWords, type Input, type Parse, type Rule } from './rule';
import type { Word } from './sentence';

/**
 * How much of a sentence a name may hold. `untyped` has no stated type to announce it, `noun` is the
 * name of a thing, `activity` of a behavior, and `sentence` of a goal, a requirement or an event.
 */
export type NameStyle = 'untyped' | 'noun' | 'activity' | 'sentence';

const NEVER = Infinity;

/** The cost of one word of a name. */
const WORD_COSTS: Record<WordClass, Record<NameStyle, number>> = {
  content: { untyped: 1, noun: 1, activity: 1, sentence: 1.2 },
  fullType: { untyped: 5, noun: 4, activity: 4, sentence: 4 },
  nounOrVerb: { untyped: 2.5, noun: 2.5, activity: 2, sentence: 2 },
  verb: { untyped: 8, noun: 6, activity: 6, sentence: 4.5 },
  command: { untyped: NEVER, noun: 8, activity: 7, sentence: 7 },
  of: { untyped: 2.5, noun: 1.5, activity: 1.5, sentence: 1.2 },
  preposition: { untyped: NEVER, noun: 4.5, activity: 2.5, sentence: 1.5 },
  conjunction: { untyped: NEVER, noun: 2.5, activity: 2.5, sentence: 3 },
  determiner: { untyped: NEVER, noun: NEVER, activity: 3, sentence: 2.5 },
  auxiliary: { untyped: NEVER, noun: NEVER, activity: 6, sentence: 1.5 },
  pronoun: { untyped: NEVER, noun: NEVER, activity: NEVER, sentence: 4 },
  adverb: { untyped: NEVER, noun: NEVER, activity: NEVER, sentence: 3 },
  subject: { untyped: NEVER, noun: NEVER, activity: NEVER, sentence: NEVER },
  terminator: { untyped: NEVER, noun: NEVER, activity: NEVER, sentence: NEVER },
};

/** After a stated type a name must start, so its first word may be a keyword: "process Add item". */
const FIRST_WORD_CLASSES: Record<NameStyle, readonly WordClass[]> = {
  untyped: ['nounOrVerb'],
  noun: ['nounOrVerb', 'fullType', 'command'],
  activity: ['nounOrVerb', 'fullType', 'command', 'auxiliary'],
  sentence: ['nounOrVerb', 'fullType', 'command', 'auxiliary', 'subject', 'adverb', 'determiner'],
};

const LAST_WORD_CLASSES: readonly WordClass[] = ['content', 'nounOrVerb', 'verb', 'command'];
const MAX_WORD_COUNTS = { untyped: 6, noun: 14, activity: 14, sentence: 16 };
const KEYWORD_START_COST = 1.5;
const KNOWN_NOUN_DISCOUNT = 0.6;

/** The cost of `word` continuing a name that `previous` seems to end. */
function getBoundaryCost(previous: Word, word: Word, startsWithVerb: boolean): number {
  if (word.isHeadNoun || previous.isBound || (word.wordClass !== 'content' && !word.isNoun))
    return 0;
  if (word.isSibling) return 3;
  if (previous.closesName) return word.isNoun || word.isActivityVerb ? 3 : 1.5;
  return startsWithVerb && word.isActivityVerb && !word.isNoun ? 3 : 0;
}

function getWordCost(input: Input, style: NameStyle, startIndex: number, index: number): number {
  const { tokens, words } = input;
  const [first, previous, word] = [words[startIndex], words[index - 1], words[index]];
  if (!first || !word) return NEVER;
  // The letter of "plan A" is no article.
  const mayBeArticle =
    style === 'sentence' || previous?.isActivityVerb || previous?.wordClass === 'of';
  if (isWord(tokens[index], 'a') && style !== 'untyped' && !mayBeArticle)
    return index === startIndex ? 3 : 4;
  if (isWord(tokens[index - 1], 'a') && index > startIndex + 2 && style === 'noun') return NEVER;
  const classCost = WORD_COSTS[word.wordClass][style];
  if (index === startIndex || !previous) {
    if (style === 'untyped' && NUMBER_WORDS.includes(tokens[index]?.key ?? '')) return 4;
    if (
      style === 'untyped' &&
      TYPE_WORDS.matchAt(tokens, index)?.value.strength === STRENGTH.strong
    )
      return 4;
    // "called on call rota".
    const isNamed = isWord(tokens[index - 1], 'called', 'named');
    if (isNamed && word.wordClass === 'preposition') return KEYWORD_START_COST;
    if (FIRST_WORD_CLASSES[style].includes(word.wordClass)) return KEYWORD_START_COST;
    return word.wordClass === 'content' || word.wordClass === 'verb' ? classCost : NEVER;
  }
  if (tokens[index]?.key === tokens[index - 1]?.key) return NEVER;
  // A word with a final s that no table knows is likely to be a verb.
  const followsUnknownVerb =
    previous.isUnknownPlural && !word.isHeadNoun && word.wordClass !== 'of';
  if (followsUnknownVerb && style === 'untyped') return NEVER;
  // A number after a noun ends the name or counts the next: "a firewall two servers".
  if (
    NUMBER_WORDS.includes(tokens[index - 1]?.key ?? '') &&
    index > startIndex + 1 &&
    style !== 'sentence'
  )
    return 6;
  // "Head of the board", "Check the stock".
  const isAfterVerb = index === startIndex + 1 && first.isActivityVerb;
  const isAfterOf =
    previous.wordClass === 'of' && (style !== 'untyped' || words[index - 2]?.isNoun);
  if (word.wordClass === 'determiner' && (isAfterOf || isAfterVerb)) return 1;
  if (isAfterVerb && PARTICLES.matchAt(tokens, index)) return 2;
  // The "check" of "receive order check stock" starts another name, as the word after it shows.
  const followsInnerVerb =
    first.isActivityVerb && previous.isActivityVerb && index > startIndex + 2;
  const verbCost = followsInnerVerb && previous.isNoun && !word.isHeadNoun ? 3 : 0;
  return classCost + verbCost + getBoundaryCost(previous, word, first.isActivityVerb);
}

function canEndName({ tokens, words }: Input, startIndex: number, index: number): boolean {
  const word = words[index];
  if (!word || word.isBound) return false;
  // "order" in "… and order a pizza" and "hides" in "CRM hides Billing" are verbs with an object.
  const [previous, next] = [words[index - 1], words[index + 1]];
  const isCoordinatedVerb =
    word.isActivityVerb &&
    previous?.wordClass === 'conjunction' &&
    next?.wordClass === 'determiner';
  const isUnknownVerb =
    word.isUnknownPlural && tokens[index - 1]?.isCapitalized && tokens[index + 1]?.isCapitalized;
  if (isCoordinatedVerb || (isUnknownVerb && index > startIndex)) return false;
  const isParticle = index === startIndex + 1 && PARTICLES.matchAt(tokens, index) !== undefined;
  const isLetter = isWord(tokens[index], 'a') && words[index - 2]?.wordClass !== 'conjunction';
  return LAST_WORD_CLASSES.includes(word.wordClass) || isParticle || isLetter;
}

/** True for "crm built last year": words after the end of a noun phrase that lead to no other noun. */
function isRunOn(words: readonly Word[]): boolean {
  const last = words.at(-1);
  if (!last || last.isNoun || last.isHeadNoun || words.some(({ wordClass }) => wordClass === 'of'))
    return false;
  // "SAP HANA" continues a product's name by one word.
  const isEdition = words.length === 2 && words[0]?.isProduct && !last.isPastParticiple;
  return (
    !isEdition &&
    words
      .slice(0, -1)
      .some((word, index) => word.closesName || (index > 0 && word.isPastParticiple))
  );
}

function createNewNameRule(style: NameStyle): Rule<Tokens> {
  return (input, startIndex) => {
    const { tokens, words } = input;
    const first = tokens[startIndex];
    if (first?.kind === 'quoted') return [{ value: [first], endIndex: startIndex + 1, cost: 0 }];
    const parses: Parse<Tokens>[] = [];
    let cost = 0;
    for (let index = startIndex; index < startIndex + MAX_WORD_COUNTS[style]; index += 1) {
      cost += getWordCost(input, style, startIndex, index);
      if (cost === NEVER) break;
      if (!canEndName(input, startIndex, index)) continue;
      if (style === 'untyped' && isRunOn(words.slice(startIndex, index + 1))) continue;
      const discount = words[index]?.isNoun || words[index]?.isHeadNoun ? KNOWN_NOUN_DISCOUNT : 0;
      const endIndex = index + 1;
      parses.push({ value: tokens.slice(startIndex, endIndex), endIndex, cost: cost - discount });
    }
    return parses;
  };
}

/** The name of an element in the model or earlier in the transcript, whatever its words. */
export const KNOWN_NAME = matchAny<Tokens>(({ tokens, names }, startIndex) =>
  names
    .findEndIndexes(tokens, startIndex)
    .map((endIndex) => ({ value: tokens.slice(startIndex, endIndex), endIndex, cost: 0 })),
);

export const NEW_NAMES: Record<NameStyle, Rule<Tokens>> = {
  untyped: matchAnyWords(createNewNameRule('untyped')),
  noun: matchAnyWords(createNewNameRule('noun')),
  activity: matchAnyWords(createNewNameRule('activity')),
  sentence: matchAnyWords(createNewNameRule('sentence')),
};

export function getNameStyle({ types: [type] }: TypeWord): NameStyle {
  if (!type) return 'noun';
  const layer = getLayer(type);
  if (type.endsWith('Event') || (layer === 'motivation' && type !== 'Stakeholder'))
    return 'sentence';
  const isActivity =
    CORE_BEHAVIOR.includes(type) || layer === 'strategy' || layer === 'implementation';
  return isActivity ? 'activity' : 'noun';
}
