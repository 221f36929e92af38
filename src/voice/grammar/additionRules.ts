import { formatName } from '../naming';
import { createNameMention, getMentions, type Mentions, type Statement } from '../statement';
import { isWord } from '../token';
import { CANVAS_NOUNS, DEFINITE_ARTICLES, NAMING_MARKERS } from '../vocabulary/functionWords';
import { CONTAINS, reverseMeanings, DEFAULT_MEANINGS } from '../vocabulary/meanings';
import { combinePhrases } from '../vocabulary/phraseTable';
import { STRENGTH } from '../vocabulary/typeWords';
import { createRelateStatement } from './clauseRules';
import { ADD, IT, NEW_NAME } from './commandParts';
import { DECLARATIONS, MENTIONS } from './mentionRules';
import { KNOWN_NAME } from './nameRules';
import { FREE_TEXT } from './remarkRules';
import { matchAny, matchList, matchSequence, matchWhere, type Input } from './rule';
import { precedesType } from './sentence';
import { DETERMINER, TYPE } from './typedMentionRules';

/** "Billing as an app". */
const TYPED_BY_AS = matchSequence(
  [MENTIONS, 'as', DETERMINER, TYPE],
  ([mentions, , typeWord]): Mentions => mentions.map((mention) => ({ ...mention, typeWord })),
);

/** These verbs also start the name of a process, so inside a sentence they need an article or a leading type. */
function getAdditionCost(statement: Statement, input: Input, startIndex: number): number {
  const verb = input.tokens[startIndex];
  const [first] = getMentions(statement);
  if (
    isWord(verb, 'at', 'had', 'new', 'have', 'get', 'make', 'place', 'build', 'include') &&
    !first?.typeWord
  )
    return Infinity;
  const isAnnounced =
    first && (first.tokens.length > first.nameTokens.length || first.typeWord?.isPlural);
  return input.isFirstClause || isAnnounced || isWord(verb, 'add') ? 0 : 6;
}

/** Without a verb, only a clearly typed element counts: "business actor Customer", "a server called Atlas". */
function isDeclaration([{ tokens, phraseTokens, nameTokens, typeWord } = IT]: Mentions): boolean {
  if (!typeWord || nameTokens.length === 0 || DEFINITE_ARTICLES.matchAt(tokens, 0)) return false;
  if (typeWord.strength === STRENGTH.full) return true;
  const isIntroduced =
    tokens.length > phraseTokens.length || tokens.some((token) => isWord(token, 'called', 'named'));
  const isTypeFirst = tokens.at(-1) === nameTokens.at(-1) && tokens.length > nameTokens.length;
  return isTypeFirst && (typeWord.strength === STRENGTH.strong || isIntroduced);
}

export const ADDITIONS = matchAny<Statement>(
  matchSequence(
    [ADD, `[,]`, `[${combinePhrases('to the, on the', CANVAS_NOUNS)}]`, DECLARATIONS],
    ([, mentions], tokens): Statement => ({
      kind: 'add',
      mentions,
      isCommand: !isWord(tokens[0], 'i', 'we') || mentions.some(({ typeWord }) => typeWord),
    }),
    getAdditionCost,
  ),
  matchSequence(
    [
      ADD,
      matchList(
        TYPED_BY_AS,
        matchSequence(['and', TYPED_BY_AS], ([mentions]) => mentions),
      ),
    ],
    ([, mentions]) => ({ kind: 'add', mentions, isCommand: true }),
  ),
  matchSequence(
    ['add, put', DECLARATIONS, 'to, in, into, inside, under', '[the]', KNOWN_NAME],
    ([parts, tokens]) =>
      createRelateStatement(parts, reverseMeanings([...CONTAINS, ...DEFAULT_MEANINGS]), [
        createNameMention(tokens),
      ]),
    3.5,
  ),
  matchWhere(
    precedesType,
    matchSequence(
      [DECLARATIONS],
      ([mentions]) =>
        isDeclaration(mentions) ? { kind: 'add', mentions, isCommand: true } : undefined,
      2.5,
    ),
  ),
  matchSequence(
    [ADD, DETERMINER, 'view, diagram', `[${NAMING_MARKERS}, for, for the]`, NEW_NAME],
    ([, , tokens]) => ({ kind: 'addView', name: formatName(tokens) }),
    -2,
  ),
  matchSequence(
    [
      ADD,
      DETERMINER,
      'note, comment, sticky note',
      '[saying, that says, which says, reading, with the text, that, saying that]',
      '[,]',
      FREE_TEXT,
    ],
    ([, , text]) => ({ kind: 'addNote', text }),
    -3,
  ),
);
