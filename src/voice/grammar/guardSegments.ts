import { createOmission, getMentions, isDestructive, type Statement } from '../statement';
import { isListSeparator, isSymbol, isWord } from '../token';
import type { KnownNames } from './knownNames';
import type { ClauseSegment } from './segmentSentence';
import { followsPause, type Sentence } from './sentence';

// Words that the grammar lacks can change the meaning of the clause beside them. A wrong element is
// worse than a phrase left out, so such a clause is left out with them.

function hasImpliedSubject(statement: Statement): boolean {
  return getMentions(statement)[0]?.pronoun?.startsWith('previous') ?? false;
}

/** True when `segment` may be the rest of the unknown words before it: "we hope that | CRM serves Sales". */
function continuesUnknownWords(
  sentence: Sentence,
  { statement, startIndex }: ClauseSegment,
): boolean {
  if (statement.kind === 'omit' || hasImpliedSubject(statement)) return true;
  if (followsPause(sentence, startIndex) && !isDestructive(statement)) return false;
  if (isListSeparator(sentence.tokens[startIndex - 1])) return false;
  const { wordClass } = sentence.words[startIndex] ?? {};
  const followsCommand = sentence.words[startIndex - 1]?.wordClass === 'command';
  return (
    isDestructive(statement) ||
    followsCommand ||
    (wordClass === 'content' && statement.kind !== 'add')
  );
}

/** True when `next` may restrict the deletion before it: "delete the app | that serves Sales". */
function restrictsDeletion(
  { tokens }: Sentence,
  previous: ClauseSegment,
  next: ClauseSegment,
): boolean {
  if (!isDestructive(previous.statement) || isWord(tokens[next.startIndex], 'because'))
    return false;
  const isAdjacent = previous.endIndex === next.startIndex;
  return next.statement.kind === 'omit' || (isAdjacent && hasImpliedSubject(next.statement));
}

/**
 * True when the deletion `next` may be no command: after an omission ("when CRM fails, | delete the
 * order"), or as the second of two verbs ("users can edit and | delete orders").
 */
function governsDeletion(
  { tokens, words }: Sentence,
  previous: ClauseSegment,
  next: ClauseSegment,
): boolean {
  if (!isDestructive(next.statement)) return false;
  // "Don't delete CRM, delete Billing".
  if (previous.statement.kind === 'omit') return previous.statement.reason !== 'negated';
  const verbIndex = next.startIndex - 2;
  const word = words[verbIndex];
  if (!word || word.isNoun || tokens[verbIndex]?.isCapitalized) return false;
  return (
    isWord(tokens[verbIndex + 1], 'and') && (word.isActivityVerb || word.wordClass === 'command')
  );
}

/** True when the unknown words of `next` may belong to the new name that ends `previous`. */
function mayExtendName(
  { tokens, words }: Sentence,
  previous: ClauseSegment,
  next: ClauseSegment,
  names: KnownNames,
): boolean {
  if (!next.isUnknown || previous.endIndex !== next.startIndex) return false;
  const lastToken = tokens[previous.endIndex - 1];
  const [mention, repetition] = getMentions(previous.statement).filter(
    ({ nameTokens }) => nameTokens.at(-1)?.key === lastToken?.key,
  );
  const endsWithDescription =
    !mention &&
    previous.statement.kind === 'add' &&
    words[next.startIndex]?.wordClass === 'content';
  if (endsWithDescription) return true;
  if (
    !mention ||
    repetition ||
    mention.pronoun ||
    lastToken?.kind === 'quoted' ||
    names.hasName(mention.nameTokens)
  )
    return false;
  const [last, following] = [words[previous.endIndex - 1], words[next.startIndex]];
  const startsRemark = ['terminator', 'subject', 'conjunction', 'adverb', 'preposition'].includes(
    following?.wordClass ?? '',
  );
  return (
    !startsRemark &&
    !last?.closesName &&
    !(lastToken?.isCapitalized && !tokens[next.startIndex]?.isCapitalized)
  );
}

/** True when a dash, slash or colon joins the unknown words of `next` to `previous`: "Order - archive". */
function isJoinedBySymbol(
  { tokens, words }: Sentence,
  previous: ClauseSegment,
  next: ClauseSegment,
): boolean {
  return (
    next.isUnknown === true &&
    previous.statement.kind !== 'omit' &&
    next.startIndex <= previous.endIndex + 1 &&
    isSymbol(tokens[previous.endIndex]) &&
    words[previous.endIndex + 1]?.wordClass !== 'subject'
  );
}

function mergeSegments(
  first: ClauseSegment,
  second: ClauseSegment,
  statement: Statement,
): ClauseSegment {
  return { statement, startIndex: first.startIndex, endIndex: second.endIndex, isUnknown: true };
}

/** `segments`, with each clause that an adjacent omission makes doubtful merged into it. */
export function guardSegments(
  sentence: Sentence,
  segments: readonly ClauseSegment[],
  names: KnownNames,
): ClauseSegment[] {
  const guarded: ClauseSegment[] = [];
  for (const segment of segments) {
    const previous = guarded.at(-1);
    let statement: Statement | undefined;
    if (!previous || segment.statement.kind === 'retract') statement = undefined;
    else if (previous.isUnknown && continuesUnknownWords(sentence, segment))
      statement = previous.statement;
    else if (
      restrictsDeletion(sentence, previous, segment) ||
      governsDeletion(sentence, previous, segment)
    )
      statement = createOmission('unclearTarget');
    else if (mayExtendName(sentence, previous, segment, names))
      statement = createOmission('unclearName');
    else if (isJoinedBySymbol(sentence, previous, segment))
      statement = createOmission('unclearName');
    if (previous && statement) guarded.splice(-1, 1, mergeSegments(previous, segment, statement));
    else guarded.push(segment);
  }
  return guarded;
}
