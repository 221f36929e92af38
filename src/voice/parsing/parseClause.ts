import { UNKNOWN_STATEMENT, type Mention, type Relation, type Statement } from '../statement';
import { isWord, type Tokens } from '../token';
import { LAYOUT_WORDS } from '../vocabulary/commandWords';
import { NAMING_MARKERS } from '../vocabulary/functionWords';
import { LINKING_WORDS } from '../vocabulary/nameWords';
import { RELATIONSHIP_NOUNS, USUAL } from '../vocabulary/relationshipWords';
import { STRENGTH, TYPE_WORDS } from '../vocabulary/typeWords';
import type { CommandAnchor, OpenClause } from './anchor';
import { trimTrailingDiscourse } from './discourse';
import type { KnownNames } from './knownNames';
import {
  createPronounMention,
  hasExplicitType,
  isKnownMention,
  parseMention,
  parseTypeOnly,
  skipDeterminer,
} from './mention';
import { parseMentionList, parseNameList } from './mentionList';
import {
  parseEnds,
  parseNamedEnds,
  parseNounRelation,
  parseReferences,
  splitAtPreposition,
} from './parseRelation';
import { parseSentence } from './parseSentence';

/** Enough for a list of 60 names. It bounds the work on text that has no clause boundaries. */
const MAX_CLAUSE_TOKEN_COUNT = 200;

function toStatement(kind: 'relate' | 'disconnect', relation: Relation | undefined): Statement {
  return relation ? { kind, ...relation } : UNKNOWN_STATEMENT;
}

/** "Billing as an app and Customer as an actor". */
function parseAsDeclarations(body: Tokens, names: KnownNames): Statement | undefined {
  const mentions: Mention[] = [];
  for (let rest = body; rest.length > 0;) {
    // "capability Software as a Service" is one name.
    const startsWithType =
      (TYPE_WORDS.matchAt(rest, skipDeterminer(rest))?.value.strength ?? 0) > STRENGTH.weak;
    const asIndex = rest.findIndex((token, index) => index > 0 && isWord(token, 'as'));
    const typeIndex = skipDeterminer(rest, asIndex + 1);
    const type = TYPE_WORDS.matchAt(rest, typeIndex);
    if (asIndex === -1 || !type || startsWithType) return undefined;
    mentions.push(...parseNameList(rest.slice(0, asIndex), type.value, names));
    rest = rest.slice(typeIndex + type.length);
  }
  return { kind: 'add', mentions };
}

/** "make Billing an application service". */
function parseTypeChange(body: Tokens, names: KnownNames): Statement | undefined {
  const articleIndex = body.findLastIndex((token) => isWord(token, 'a', 'an'));
  const typeWord = articleIndex > 0 ? parseTypeOnly(body.slice(articleIndex)) : undefined;
  const [elementType] = typeWord?.types ?? [];
  const isInto = isWord(body[articleIndex - 1], 'into');
  const mention = parseMention(body.slice(0, articleIndex - (isInto ? 1 : 0)), names);
  if (!elementType || !(mention.pronoun ?? names.has(mention.phraseTokens))) return undefined;
  return { kind: 'changeType', mention, elementType };
}

function parseAdd(body: Tokens, names: KnownNames): Statement {
  const relation = parseNounRelation(body, names);
  if (relation) return toStatement('relate', relation);
  return (
    parseAsDeclarations(body, names) ??
    parseTypeChange(body, names) ?? {
      kind: 'add',
      mentions: parseMentionList(body, names, 'declaration'),
    }
  );
}

/** "the CRM Salesforce". */
function splitAfterName(body: Tokens, names: KnownNames): [Tokens, Tokens] | undefined {
  const looseIndex = skipDeterminer(body);
  const endIndex = looseIndex + (isWord(body[0], 'it') ? 1 : names.getLengthAt(body, looseIndex));
  const rest = body.slice(endIndex);
  const hasNewName = endIndex > looseIndex && LINKING_WORDS.skipForward(rest) < rest.length;
  return hasNewName ? [body.slice(0, endIndex), rest] : undefined;
}

/** "Billing to Invoicing". With `allowsType`, also "Billing to an application service". */
function parseRename(body: Tokens, names: KnownNames, allowsType: boolean): Statement {
  const sides =
    splitAtPreposition(body, ['to', 'into', 'as', '2', 'two', 'too'], names) ??
    (allowsType ? undefined : splitAfterName(body, names));
  if (!sides) return UNKNOWN_STATEMENT;
  const [subject, replacement] = sides;
  // "Billing's name" matches Billing, because a name tolerates a final s.
  const isPossessive = isWord(subject.at(-1), 'name') && !names.has(subject);
  const mention = parseMention(isPossessive ? subject.slice(0, -1) : subject, names);
  const [elementType] = (allowsType && parseTypeOnly(replacement)?.types) || [];
  if (elementType) return { kind: 'changeType', mention, elementType };
  return { kind: 'rename', mention, nameTokens: replacement };
}

function parseArrange(clauseTokens: Tokens, body: Tokens): Statement {
  if (LAYOUT_WORDS.skipForward(body) < body.length) return UNKNOWN_STATEMENT;
  const isGrid = clauseTokens.some((token) => isWord(token, 'grid'));
  return { kind: 'arrange', algorithm: isGrid ? 'grid' : 'layered' };
}

function parseCommand(tokens: Tokens, anchor: CommandAnchor, names: KnownNames): Statement {
  const { kind, meanings = USUAL } = anchor.word;
  const body = tokens.slice(anchor.endIndex + (tokens[anchor.endIndex]?.kind === 'comma' ? 1 : 0));
  if (kind === 'retract') return { kind };
  if (body.length === 0 && kind !== 'arrange') return UNKNOWN_STATEMENT;
  switch (kind) {
    case 'add':
      return parseAdd(body, names);
    case 'connect': {
      const isTransfer = meanings[0]?.type === 'flow';
      return toStatement(
        'relate',
        (isTransfer ? parseNamedEnds : parseEnds)(body, meanings, names),
      );
    }
    case 'disconnect':
      return toStatement('disconnect', parseEnds(body, USUAL, names));
    case 'delete': {
      const relation = parseNounRelation(body, names);
      if (relation) return toStatement('disconnect', relation);
      return { kind: 'delete', mentions: parseReferences(body, names) };
    }
    case 'rename':
    case 'change':
      return parseRename(body, names, kind === 'change');
    case 'name': {
      const nameTokens = body.slice(NAMING_MARKERS.skipForward(body));
      return { kind: 'rename', mention: createPronounMention('last'), nameTokens };
    }
    case 'arrange':
      return parseArrange(tokens.slice(anchor.startIndex), body);
    case 'unsupported':
      return UNKNOWN_STATEMENT;
  }
}

/** Without a command or a verb, only a clearly typed element counts: "business actor Customer". */
function parseFragment(tokens: Tokens, names: KnownNames): Statement {
  const relation = parseNounRelation(tokens, names);
  if (relation) return toStatement('relate', relation);
  const mentions = parseMentionList(tokens, names, 'declaration');
  const first = parseMention(tokens, names);
  const [head] = mentions;
  const isDeclaration =
    head !== undefined &&
    head.nameTokens.length > 0 &&
    !isWord(tokens[0], 'the', 'this', 'that', 'my', 'our') &&
    (hasExplicitType(first) || hasExplicitType(head) || head.typeWord?.strength === STRENGTH.full);
  const startsWithKnownName = head && isKnownMention(head, names) && !head.typeWord;
  return isDeclaration && !startsWithKnownName ? { kind: 'add', mentions } : UNKNOWN_STATEMENT;
}

/** True for what precedes the sentence in "make CRM serve Sales" or "add a link where CRM …". */
function introducesSentence(body: Tokens): boolean {
  const noun = body.slice(
    skipDeterminer(body),
    isWord(body.at(-1), 'where', 'that') ? -1 : undefined,
  );
  return body.length === 0 || RELATIONSHIP_NOUNS.matchAll(noun) === USUAL;
}

/** Parses `clause` as ending at `endIndex`. Undefined when it holds only politeness. */
export function parseClause(
  sentence: Tokens,
  { startIndex, anchor }: OpenClause,
  endIndex: number,
  names: KnownNames,
): Statement | undefined {
  if (endIndex - startIndex > MAX_CLAUSE_TOKEN_COUNT) return UNKNOWN_STATEMENT;
  const bodyIndex = anchor?.endIndex ?? startIndex;
  const body = trimTrailingDiscourse(sentence.slice(bodyIndex, endIndex), names);
  if (!anchor) return body.length === 0 ? undefined : parseFragment(body, names);
  if (anchor.kind === 'command') {
    const isIntroduction = anchor.word.kind === 'add' && endIndex < sentence.length;
    if (isIntroduction && introducesSentence(body)) return undefined;
    const tokens = [...sentence.slice(anchor.startIndex, bodyIndex), ...body];
    const offset = { startIndex: 0, endIndex: bodyIndex - anchor.startIndex };
    return parseCommand(tokens, { ...anchor, ...offset }, names);
  }
  const subject = trimTrailingDiscourse(sentence.slice(startIndex, anchor.startIndex), names);
  return parseSentence(subject, anchor, body, names);
}
