import type { LooseIndex } from '../looseNames';
import { UNKNOWN_STATEMENT, type Clause } from '../statement';
import { isWord, joinTexts, type Tokens } from '../token';
import { CLAUSE_BREAKS } from '../vocabulary/functionWords';
import { VERBS } from '../vocabulary/relationshipWords';
import { createUnsupportedAnchor, type OpenClause } from './anchor';
import { skipLeadingDiscourse, trimTrailingDiscourse } from './discourse';
import { findNextAnchor } from './findAnchor';
import { findSubjectIndex, getDeclaredKeys, isSubordinate } from './findSubject';
import { KnownNames } from './knownNames';
import { parseClause } from './parseClause';
import { separateStrayWords } from './strayWords';
import { tokenize } from './tokenize';

/** "then", or "and it" and "which" before a verb that the vocabulary lacks. */
function isClauseBreak(tokens: Tokens, index: number): boolean {
  const token = tokens[index];
  const isPronoun = isWord(token, 'it', 'they') && token?.text !== 'IT';
  if (isWord(token, 'which') || (isPronoun && isWord(tokens[index - 1], 'and')))
    return !isWord(tokens[index + 2], 'called', 'named');
  const match = CLAUSE_BREAKS.matchAt(tokens, index);
  return (
    match !== undefined && VERBS.matchAt(tokens, index + match.length)?.value.form !== 'thirdPerson'
  );
}

function splitAtClauseBreaks(tokens: Tokens): Tokens[] {
  const startIndexes = [
    0,
    ...tokens.flatMap((_, index) => (isClauseBreak(tokens, index) ? index : [])),
  ];
  return startIndexes.map((startIndex, position) =>
    tokens.slice(startIndex, startIndexes[position + 1]),
  );
}

/**
 * Reads the clauses of `transcript` from left to right. Each command or verb anchors one clause, and
 * the names that earlier clauses introduce help to find the boundaries of later ones.
 */
export function parseTranscript(transcript: string, looseIndex: LooseIndex): Clause[] {
  const clauses: Clause[] = [];
  let names = new KnownNames(looseIndex);

  function closeClause(tokens: Tokens, clause: OpenClause, endIndex: number) {
    const statement = parseClause(tokens, clause, endIndex, names);
    if (!statement) return;
    const text = joinTexts(trimTrailingDiscourse(tokens.slice(clause.startIndex, endIndex), names));
    if (statement.kind === 'retract') {
      const retracted = clauses.pop();
      clauses.push(
        retracted
          ? { text: `${retracted.text}, ${text}`, statement }
          : { text, statement: UNKNOWN_STATEMENT },
      );
      return;
    }
    const parts = separateStrayWords({ text, statement }, names);
    clauses.push(...parts);
    names = names.withKeys(parts.flatMap((part) => getDeclaredKeys(part.statement, names)));
  }

  for (const tokens of tokenize(transcript).flatMap(splitAtClauseBreaks)) {
    let clause: OpenClause = { startIndex: skipLeadingDiscourse(tokens, 0, names) };
    for (let anchor; (anchor = findNextAnchor(tokens, clause, names));) {
      const startIndex: number =
        anchor.kind === 'command'
          ? anchor.startIndex
          : findSubjectIndex(tokens, clause, anchor, names);
      if (anchor.kind === 'verb' && isSubordinate(tokens, clause, startIndex, anchor)) {
        const { startIndex: clauseIndex } = clause;
        clause = {
          startIndex: clauseIndex,
          anchor: createUnsupportedAnchor(clauseIndex, anchor.endIndex),
        };
        continue;
      }
      closeClause(tokens, clause, startIndex);
      clause = { startIndex, anchor };
    }
    closeClause(tokens, clause, tokens.length);
  }
  return clauses;
}
