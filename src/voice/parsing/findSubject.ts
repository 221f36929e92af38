import { getMentionName } from '../naming';
import { getMentions, type Mention, type Statement } from '../statement';
import { isWord, joinKeys, normalizeText, type Tokens } from '../token';
import { RELATIVE_PRONOUNS } from '../vocabulary/functionWords';
import { RELATIONSHIP_NOUNS } from '../vocabulary/relationshipWords';

import type { OpenClause, VerbAnchor } from './anchor';
import { skipLeadingDiscourse, trimTrailingDiscourse } from './discourse';
import type { KnownNames } from './knownNames';
import { hasDeterminer, hasExplicitType, isKnownMention } from './mention';
import { parseClause } from './parseClause';
import { isKnownList } from './parseRelation';
import { parseSubjects } from './parseSentence';
import { followsPause } from './scanContext';

const MAX_SUBJECT_TOKEN_COUNT = 24;

/** The evidence for one division of the words between two anchors. The highest sum is taken. */
const SCORES = {
  completeClause: 6,
  clauseWithNewElement: 5,
  clauseWithUnnamedElement: 3,
  knownSubject: 5.5,
  knownSubjectWithTypeWord: 5.25,
  typedSubject: 3,
  subjectOfParticiple: 3,
  impliedSubject: 1,
  pause: 2,
  numberMismatch: -3,
};

/** The name keys that `statement` introduces. */
export function getDeclaredKeys(statement: Statement | undefined, names: KnownNames): string[] {
  if (!statement) return [];
  if (statement.kind === 'rename') return [joinKeys(statement.nameTokens)];
  return getMentions(statement)
    .filter((mention) => mention.typeWord && !names.has(mention.phraseTokens))
    .map((mention) => normalizeText(getMentionName(mention)));
}

function scoreClause(statement: Statement | undefined, names: KnownNames): number {
  if (!statement) return SCORES.completeClause;
  if (statement.kind === 'unknown') return 0;
  const last = getMentions(statement).at(-1);
  if (!last || isKnownMention(last, names)) return SCORES.completeClause;
  if (!last.typeWord) return 0;
  if (last.nameTokens.length === 0)
    return hasDeterminer(last) ? SCORES.clauseWithUnnamedElement : 0;
  return statement.kind === 'add' ? SCORES.completeClause : SCORES.clauseWithNewElement;
}

function scoreSubjects(subjects: readonly Mention[], verb: VerbAnchor, names: KnownNames): number {
  const isPlural = subjects.length > 1 || subjects[0]?.pronoun === 'lastGroup';
  const isMismatch = verb.number === (isPlural ? 'singular' : 'plural');
  const scores = subjects.map((mention) => {
    // The type word may instead end the name before it: "payment service | order service".
    const isExact = names.has(mention.phraseTokens) || mention.typePosition !== 'before';
    if (isKnownMention(mention, names))
      return isExact ? SCORES.knownSubject : SCORES.knownSubjectWithTypeWord;
    return hasExplicitType(mention) ? SCORES.typedSubject : 0;
  });
  return Math.min(SCORES.knownSubject, ...scores) + (isMismatch ? SCORES.numberMismatch : 0);
}

function scoreDivision(
  tokens: Tokens,
  clause: OpenClause,
  subjectIndex: number,
  verb: VerbAnchor,
  names: KnownNames,
): number {
  const statement = parseClause(tokens, clause, subjectIndex, names);
  const clauseScore = scoreClause(statement, names);
  if (subjectIndex === verb.startIndex)
    return clauseScore + (verb.isFinite ? SCORES.impliedSubject : SCORES.subjectOfParticiple);

  const hasAnchorlessPrefix = !clause.anchor && statement !== undefined;
  // "Legacy CRM serves …" must not be read as "CRM serves …".
  if (hasAnchorlessPrefix && clauseScore === 0) {
    const isPreamble =
      tokens[subjectIndex - 1]?.kind === 'comma' || isWord(tokens[subjectIndex], 'the');
    if (!isPreamble) return -Infinity;
  }
  const scope = names.withKeys(getDeclaredKeys(statement, names));
  const subject = trimTrailingDiscourse(tokens.slice(subjectIndex, verb.startIndex), scope);
  const subjects = parseSubjects(subject, scope);
  const pauseScore = followsPause(tokens, subjectIndex) && statement ? SCORES.pause : 0;
  return clauseScore + scoreSubjects(subjects, verb, scope) + pauseScore;
}

/**
 * The index at which `clause` ends and the subject of `verb` starts. Speech marks no such boundary:
 * in "add data object customer crm reads customer" it is before "crm".
 */
export function findSubjectIndex(
  tokens: Tokens,
  clause: OpenClause,
  verb: VerbAnchor,
  names: KnownNames,
): number {
  const bodyIndex = clause.anchor?.endIndex ?? clause.startIndex;
  const body = tokens.slice(bodyIndex, verb.startIndex);
  if (!clause.anchor && isKnownList(body, names)) return bodyIndex;
  const lastIndex = body.findLastIndex(({ kind }) => kind !== 'comma');
  if (RELATIVE_PRONOUNS.matchAt(body, lastIndex)) return bodyIndex + lastIndex;
  if (isWord(body[lastIndex], 'and', 'but')) return verb.startIndex;

  let best = { index: bodyIndex, score: -Infinity };
  const firstIndex = Math.max(bodyIndex, verb.startIndex - MAX_SUBJECT_TOKEN_COUNT);
  for (let index = firstIndex; index <= verb.startIndex; index += 1) {
    if (index < verb.startIndex && skipLeadingDiscourse(tokens, index, names) > index) continue;
    if (index === verb.startIndex && !clause.anchor) continue;
    const score = scoreDivision(tokens, clause, index, verb, names);
    if (score > best.score) best = { index, score };
  }
  return best.index;
}

/**
 * True when the verb belongs to `clause` and states nothing itself: "don't let CRM serve Sales",
 * "delete the app that serves Sales".
 */
export function isSubordinate(
  tokens: Tokens,
  { anchor }: OpenClause,
  subjectIndex: number,
  verb: VerbAnchor,
): boolean {
  if (anchor?.kind !== 'command') return false;
  if (anchor.word.kind === 'unsupported') return !followsPause(tokens, subjectIndex);
  const hasOwnSubject =
    subjectIndex > anchor.endIndex &&
    subjectIndex < verb.startIndex &&
    !RELATIVE_PRONOUNS.matchAt(tokens, subjectIndex) &&
    !RELATIONSHIP_NOUNS.matchBefore(tokens, subjectIndex);
  return anchor.word.kind === 'delete' && !hasOwnSubject;
}
