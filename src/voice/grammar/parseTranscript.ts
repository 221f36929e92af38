import type { LooseIndex } from '../looseNames';
import { createOmission, isDestructive, type Clause } from '../statement';
import { formatPhrase } from '../token';
import { guardSegments } from './guardSegments';
import { KnownNames } from './knownNames';
import { segmentSentence } from './segmentSentence';
import { analyzeSentence } from './sentence';
import { QUESTION_MARK, tokenizeTranscript } from './tokenize';

/** Of a list of additions, only the last is withdrawn. */
function retractClause({ text, statement }: Clause, markerText: string): Clause[] {
  const createWithdrawal = (phrase: string) => ({
    text: `${phrase}, ${markerText}`,
    statement: createOmission('retracted'),
  });
  const [last, previous] = statement.kind === 'add' ? [...statement.mentions].reverse() : [];
  if (statement.kind !== 'add' || !last || !previous) return [createWithdrawal(text)];
  return [
    { text, statement: { ...statement, mentions: statement.mentions.slice(0, -1) } },
    createWithdrawal(formatPhrase(last.tokens)),
  ];
}

/**
 * Removes the retracted `clauses`. "Sorry" retracts only a deletion, or a clause followed by
 * another of the same kind.
 */
function applyRetractions(clauses: readonly Clause[]): Clause[] {
  const applied: Clause[] = [];
  clauses.forEach((clause, index) => {
    const { statement, text } = clause;
    const previous = applied.at(-1);
    if (statement.kind !== 'retract') {
      applied.push(clause);
    } else if (previous) {
      const isRepeated = clauses[index + 1]?.statement.kind === previous.statement.kind;
      if (statement.isCertain || isRepeated || isDestructive(previous.statement))
        applied.splice(-1, 1, ...retractClause(previous, text));
    }
  });
  return applied;
}

/** The clauses of `transcript`. The names that earlier ones introduce help to divide later ones. */
export function parseTranscript(transcript: string, looseIndex: LooseIndex): Clause[] {
  const clauses: Clause[] = [];
  let names = new KnownNames(looseIndex);
  for (const tokens of tokenizeTranscript(transcript)) {
    if (tokens.at(-1) === QUESTION_MARK) {
      clauses.push({ text: formatPhrase(tokens), statement: createOmission('question') });
      continue;
    }
    const sentence = analyzeSentence(tokens);
    const segments = segmentSentence(sentence, names, clauses.at(-1)?.statement);
    for (const { statement, startIndex, endIndex } of guardSegments(sentence, segments, names)) {
      clauses.push({ text: formatPhrase(tokens.slice(startIndex, endIndex)), statement });
      names = names.addDeclarations(statement);
    }
  }
  return applyRetractions(clauses);
}
