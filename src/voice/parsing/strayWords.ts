import { CORE_BEHAVIOR } from '../../notation/elementGroups';
import { getLayer, type ElementType } from '../../notation/elementTypes';
import { UNKNOWN_STATEMENT, type Clause, type Mention } from '../statement';
import { isWord, joinTexts, type Token, type Tokens } from '../token';
import {
  ACTION_VERBS,
  NAME_TERMINATORS,
  SENTENCE_TERMINATORS,
  SENTENCE_WORDS,
} from '../vocabulary/nameWords';
import { createPhraseSet } from '../vocabulary/phraseTable';
import type { KnownNames } from './knownNames';
import { isKnownMention } from './mention';

// A name runs up to the next command or verb, so it absorbs any words that the grammar lacks.

const QUANTIFIERS = createPhraseSet(
  'no, all, any, every, many, more, several, lots of, eleven, twelve, fifteen, twenty, fifty',
);

/** How much of a sentence the names of a type usually hold. */
function getNameStyle(type: ElementType): 'noun' | 'activity' | 'sentence' {
  const layer = getLayer(type);
  if (layer === 'motivation' || type.endsWith('Event')) return 'sentence';
  const isActivity =
    CORE_BEHAVIOR.includes(type) || layer === 'strategy' || layer === 'implementation';
  return isActivity ? 'activity' : 'noun';
}

/** A capital marks a word as part of the name, except in "I". */
function isUnmarked(token: Token | undefined): boolean {
  return token?.kind === 'word' && (!token.isCapitalized || /^I(['’]|$)/.test(token.text));
}

/** The index of the first word that is surely not part of the name, or the length of `tokens`. */
function findNameEnd(tokens: Tokens, terminators = NAME_TERMINATORS): number {
  const index = tokens.findIndex(
    (token, other) => other > 0 && isUnmarked(token) && terminators.matchAt(tokens, other),
  );
  if (index === -1) return tokens.length;
  return index > 1 && isWord(tokens[index - 1], 'and', 'but', 'so') ? index - 1 : index;
}

/** The index of a word that a noun phrase does not hold: the "the" of "Billing fix the rest". */
function findSentenceWord(tokens: Tokens): number {
  return tokens.findIndex((token, index) => {
    if (index === 0 || index === tokens.length - 1 || !isUnmarked(token)) return false;
    if (!isWord(token, 'a', 'an', 'the')) return !!SENTENCE_WORDS.matchAt(tokens, index);
    // A service or an app can be named after its task: "Report a fault".
    const isTaskName = index === 1 && token.key !== 'the';
    return !isTaskName && !isWord(tokens[index - 1], 'of', 'as', 'in', 'on', 'for');
  });
}

/** True for the words before the type in "a problem with the server" and "no server". */
function isDescription(tokens: Tokens): boolean {
  // The verb of "a check the stock process" takes an article, and the "A" of "plan A" is a letter.
  const innerTokens = tokens.slice(ACTION_VERBS.matchAt(tokens, 0) ? 2 : 1);
  const hasDeterminer = innerTokens.some(
    (token) =>
      isUnmarked(token) &&
      (isWord(token, 'the', 'this', 'my', 'our', 'an') ||
        (isWord(token, 'a') && token !== tokens.at(-1))),
  );
  return hasDeterminer || !!QUANTIFIERS.matchAll(tokens) || findNameEnd(tokens) < tokens.length;
}

/** The token count of the name in `mention`, or undefined when its end cannot be told. */
function getNameLength({ nameTokens, typeWord, typePosition }: Mention): number | undefined {
  if (typePosition === 'after') return isDescription(nameTokens) ? undefined : nameTokens.length;
  const [type] = typeWord?.types ?? [];
  const style = type && getNameStyle(type);
  if (style === 'sentence') return findNameEnd(nameTokens, SENTENCE_TERMINATORS);
  const name = nameTokens.slice(0, findNameEnd(nameTokens));
  const wordIndex = style === 'noun' ? findSentenceWord(name) : -1;
  if (wordIndex === -1) return name.length;
  const andIndex = name.slice(0, wordIndex).findLastIndex((token) => isWord(token, 'and'));
  if (andIndex > 0) return andIndex;
  return wordIndex === 1 ? wordIndex : undefined;
}

/** `clause` without the words that follow its new names, then those words as unknown clauses. */
export function separateStrayWords(clause: Clause, names: KnownNames): Clause[] {
  const strayClauses: Clause[] = [];

  function trimName(tokens: Tokens, nameLength: number): Tokens {
    const text = joinTexts(tokens.slice(nameLength));
    if (text) strayClauses.push({ text, statement: UNKNOWN_STATEMENT });
    return tokens.slice(0, nameLength);
  }

  function trimMention(mention: Mention): Mention {
    if (!mention.typeWord || isKnownMention(mention, names)) return mention;
    const nameLength = getNameLength(mention);
    if (nameLength === undefined) return { ...mention, hasUnclearName: true };
    if (nameLength === mention.nameTokens.length) return mention;
    const tokens = trimName(mention.nameTokens, nameLength);
    return { ...mention, tokens, phraseTokens: tokens, nameTokens: tokens };
  }

  let { statement } = clause;
  if (statement.kind === 'add')
    statement = { ...statement, mentions: statement.mentions.map(trimMention) };
  if (statement.kind === 'relate') {
    const subjects = statement.subjects.map(trimMention);
    statement = { ...statement, subjects, objects: statement.objects.map(trimMention) };
  }
  if (statement.kind === 'rename') {
    const { nameTokens } = statement;
    statement = { ...statement, nameTokens: trimName(nameTokens, findNameEnd(nameTokens)) };
  }
  return [{ ...clause, statement }, ...strayClauses];
}
