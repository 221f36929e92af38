import { createNameMention, type Mention, type Mentions } from '../statement';
import { isListSeparator, isWord, type Tokens } from '../token';
import { ACTIVITY_VERBS } from '../vocabulary/actionVerbs';
import { DETERMINERS, NAMING_MARKERS, TYPE_ADJECTIVES } from '../vocabulary/functionWords';
import { FIXED_COMPOUNDS, HEAD_NOUNS, TYPE_WORD_COMPOUNDS } from '../vocabulary/nameWords';
import { ACTOR_TYPES, findNounTypes } from '../vocabulary/nounTypes';
import { STRENGTH, TYPE_WORDS, type TypeWord } from '../vocabulary/typeWords';
import { splitNameList } from './nameLists';
import { getNameStyle, NEW_NAMES, type NameStyle } from './nameRules';
import {
  addCost,
  matchAnyWords,
  matchList,
  matchOptional,
  matchSequence,
  matchTable,
  type Rule,
} from './rule';

/** A command declares its names, so its type words are types. In a description they are often names. */
export type Register = 'command' | 'description';

/** The cost of reading a word as a type, by its `strength`. */
const TYPE_COSTS = { [STRENGTH.full]: 0, [STRENGTH.strong]: 0.4, [STRENGTH.weak]: 0.9 };
const CAPITALIZED_TYPE_COST = 1.5;

/** The value is the stated number, or 0. */
export const DETERMINER = matchAnyWords(matchOptional(matchTable(DETERMINERS)));

export const TYPE = matchAnyWords<TypeWord>(({ tokens }, startIndex) => {
  const first = tokens[startIndex];
  // The type of "app Event Store" is not "app event".
  const startsName =
    (!first?.isCapitalized && tokens[startIndex + 1]?.isCapitalized) ||
    (isWord(first, 'app', 'application') && TYPE_WORD_COMPOUNDS.matchAt(tokens, startIndex + 1));
  const matches = TYPE_WORDS.findMatchesAt(tokens, startIndex);
  const match = matches.at(startsName ? 0 : -1);
  if (!match) return [];
  const cost =
    TYPE_COSTS[match.value.strength] + (first?.isCapitalized ? CAPITALIZED_TYPE_COST : 0);
  return [{ value: match.value, endIndex: startIndex + match.length, cost }];
});

export const SEPARATOR = matchAnyWords(
  matchSequence([',', '[and]'], () => true),
  matchSequence(
    ['and, and also, and then, as well as, along with, together with, plus'],
    () => true,
  ),
);

/** "Buyer, Seller and Broker" as one run of tokens, which `splitNameList` divides. */
function createNameListRule(style: NameStyle): Rule<Tokens> {
  const item = matchSequence(['[the, our, to]', NEW_NAMES[style]], (_, tokens) => tokens);
  const nextItem = matchAnyWords(
    matchSequence([',', '[and]', item], (_, tokens) => tokens, 0.5),
    matchSequence(['and', item], (_, tokens) => tokens, 0.5),
    matchSequence(['[the, our]', NEW_NAMES[style]], (_, tokens) => tokens, 1.5),
  );
  return matchAnyWords(matchList(item, nextItem));
}

const NAME_LISTS: Record<NameStyle, Rule<Tokens>> = {
  untyped: createNameListRule('untyped'),
  noun: createNameListRule('noun'),
  activity: createNameListRule('activity'),
  sentence: createNameListRule('sentence'),
};

/** A type, then `connector`, then one name or, after a plural, a list, in the style of that type. */
export function matchTypeThenNames(
  type: Rule<TypeWord>,
  connector: Rule<unknown>,
): Rule<{ typeWord: TypeWord; nameTokens: Tokens }> {
  return (input, startIndex) =>
    type(input, startIndex).flatMap(({ value: typeWord, endIndex, cost }) => {
      const names = (typeWord.isPlural ? NAME_LISTS : NEW_NAMES)[getNameStyle(typeWord)];
      return connector(input, endIndex).flatMap((link) =>
        names(input, link.endIndex).map((name) => ({
          value: { typeWord, nameTokens: name.value },
          endIndex: name.endIndex,
          cost: cost + link.cost + name.cost,
        })),
      );
    });
}

export function createTypedMentions(
  typeWord: TypeWord,
  nameTokens: Tokens,
  count?: number,
): Mention[] {
  const isOneSentence = getNameStyle(typeWord) === 'sentence' && !nameTokens.some(isListSeparator);
  const mentions =
    typeWord.isPlural && !isOneSentence
      ? splitNameList(nameTokens, count || undefined)
      : [
          createNameMention(
            nameTokens.slice(typeWord.isPlural && isWord(nameTokens[0], 'to') ? 1 : 0),
          ),
        ];
  return mentions.map((mention) => ({ ...mention, typeWord }));
}

/** Records all spoken words on a single mention. Those of a list belong to no one name. */
function addSpokenWords(mentions: Mentions, tokens: Tokens): Mentions {
  const [mention, other] = mentions;
  if (!mention || other) return mentions;
  const phraseTokens = tokens.slice(DETERMINERS.matchAt(tokens, 0)?.length ?? 0);
  return [{ ...mention, tokens, phraseTokens }];
}

/** "an external business actor": the words before the type are dropped. */
export const QUALIFIED_TYPE = matchAnyWords(
  matchSequence([`[${TYPE_ADJECTIVES}]`, TYPE], ([typeWord]) => typeWord),
  matchSequence([NEW_NAMES.untyped, TYPE], ([, typeWord]) => typeWord, 1),
);

const NAMING_MARKER = matchSequence(
  ['[on the canvas, on there, to the canvas, to the diagram]', NAMING_MARKERS, '[the, like]'],
  () => true,
  -2,
);

/** "a role for the buyer", "the goal of reducing costs", "a requirement that …". */
const NAME_CONNECTOR = matchAnyWords(
  matchSequence(['[involved, here, in scope, in total]', '[,]'], () => true),
  matchSequence([',', 'the, our'], () => true),
  matchSequence(['for, of, to, that, like, saying, that says', '[the, our]'], () => true, 1.5),
);

/** The cost of reading the first half of a noun as a type: "the product catalogue", "service owners". */
function getCompoundCost(
  { tokens, phraseTokens, nameTokens, typeWord }: Mention,
  register: Register,
): number {
  const isAdjacent = TYPE_WORDS.matchBefore(phraseTokens, phraseTokens.length - nameTokens.length);
  // The "contract" of "sign contract, create account" ends a name.
  const isAfterComma = phraseTokens.at(-nameTokens.length - 1)?.kind === 'comma';
  if (isAfterComma && typeWord?.strength === STRENGTH.weak && tokens.length === phraseTokens.length)
    return Infinity;
  const hasConnector = phraseTokens
    .slice(0, -nameTokens.length)
    .some((token) => isWord(token, 'for', 'of', 'to', 'that'));
  if (typeWord && hasConnector && !isAdjacent) {
    // "an app for drivers" is not named Drivers.
    const isActorMention =
      findNounTypes(nameTokens)?.[0] === 'BusinessActor' &&
      !typeWord.types.some((type) => ACTOR_TYPES.includes(type));
    const isNounPhrase = register === 'description' && getNameStyle(typeWord) === 'noun';
    return isActorMention || isNounPhrase ? Infinity : 0;
  }
  if (!isAdjacent || typeWord?.strength === STRENGTH.full || nameTokens[0]?.isCapitalized) return 0;
  const hasDeterminer = tokens.length > phraseTokens.length;
  const isHeadNoun = HEAD_NOUNS.matchAll(nameTokens) !== undefined;
  if (typeWord?.strength === STRENGTH.strong)
    return isHeadNoun && (hasDeterminer || register === 'description') ? Infinity : 0;
  const isNoun = isHeadNoun || findNounTypes(nameTokens) !== undefined;
  // "the process handle claim".
  const isActivity =
    typeWord &&
    getNameStyle(typeWord) !== 'noun' &&
    nameTokens.length > 1 &&
    ACTIVITY_VERBS.matchAt(nameTokens, 0);
  if (register === 'description') return (hasDeterminer || isNoun) && !isActivity ? Infinity : 0;
  if (isHeadNoun && hasDeterminer) return Infinity;
  return isHeadNoun || (isNoun && typeWord?.isDescriptive) ? 3 : 0;
}

/** "a server called Atlas", "business roles Buyer and Seller". */
export function createTypeFirstRule(register: Register): Rule<Mentions> {
  const adjacent = matchSequence(
    [DETERMINER, `[${TYPE_ADJECTIVES}]`, matchTypeThenNames(TYPE, NAME_CONNECTOR)],
    ([count, { typeWord, nameTokens }], tokens) => {
      const mentions = addSpokenWords(createTypedMentions(typeWord, nameTokens, count), tokens);
      // "customers of the bank" and "servers in Dublin" name no list.
      const isPluralNoun = register === 'description' && typeWord.isPlural && mentions.length === 1;
      const hasCountMismatch = count && typeWord.isPlural !== count > 1;
      return isPluralNoun || hasCountMismatch ? undefined : mentions;
    },
    ([first, second]) => (first && !second ? getCompoundCost(first, register) : 0),
  );
  const named = matchSequence(
    [DETERMINER, matchTypeThenNames(QUALIFIED_TYPE, NAMING_MARKER)],
    ([count, { typeWord, nameTokens }], tokens) =>
      addSpokenWords(createTypedMentions(typeWord, nameTokens, count), tokens),
  );
  return matchAnyWords(register === 'command' ? adjacent : addCost(adjacent, 1), named);
}

/** In a description, "the payments app" and "the order process" are whole names. */
function isTypeStated(typeWord: TypeWord, nameTokens: Tokens): boolean {
  if (typeWord.strength !== STRENGTH.strong) return typeWord.strength === STRENGTH.full;
  const isTitleCase = /^[A-Z][a-z]/.test(nameTokens[0]?.text ?? '');
  return isTitleCase || !typeWord.types.includes('ApplicationComponent');
}

/** "the Billing app", "the Buyer and Seller roles". */
export function createTypeLastRule(register: Register): Rule<Mentions> {
  const name =
    register === 'description'
      ? NEW_NAMES.untyped
      : addCost(NEW_NAMES.noun, (_, { words }, startIndex) =>
          words[startIndex]?.wordClass === 'command' ? 4 : 0,
        );
  return matchSequence(
    [DETERMINER, name, TYPE],
    ([count, nameTokens, typeWord], tokens) => {
      if (DETERMINERS.matchAll(nameTokens)) return undefined;
      if (register === 'description' && !isTypeStated(typeWord, nameTokens)) return undefined;
      const hasConjunction = nameTokens.some(
        (token, index) => isWord(token, 'and') && !FIXED_COMPOUNDS.matchAt(nameTokens, index - 1),
      );
      if (hasConjunction && typeWord.isPlural)
        return createTypedMentions(typeWord, nameTokens, count);
      // "a CRM and billing system" is as likely to be two elements.
      if (hasConjunction && typeWord.isDescriptive) return undefined;
      const [mention] = addSpokenWords([{ ...createNameMention(nameTokens), typeWord }], tokens);
      const isNameWord =
        typeWord.isDescriptive ||
        (typeWord.strength === STRENGTH.weak && tokens.at(-1)?.isCapitalized);
      return mention && [isNameWord ? { ...mention, nameTokens: mention.phraseTokens } : mention];
    },
    // "a product launch event" names the type last, and "product Launch event" names it first.
    ([mention]) => (mention && mention.tokens.length > mention.phraseTokens.length ? 0.3 : 0.9),
  );
}

const MAX_UNNAMED_COUNT = 10;

/** "a business actor", "two servers". */
export function createUnnamedRule(register: Register): Rule<Mentions> {
  return matchSequence(
    [DETERMINER, `[${TYPE_ADJECTIVES}]`, TYPE],
    ([count, typeWord], tokens) => {
      const isOwnName = register === 'description' && !isTypeStated(typeWord, []);
      if (isOwnName || (count ?? 0) > MAX_UNNAMED_COUNT) return undefined;
      return addSpokenWords(
        [{ ...createNameMention([]), typeWord, count: count || undefined }],
        tokens,
      );
    },
    ([mention]) => (mention && mention.tokens.length > mention.phraseTokens.length ? 1.5 : 6),
  );
}
