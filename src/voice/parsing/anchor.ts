import type { CommandWord } from '../vocabulary/commandWords';
import type { GrammaticalNumber } from '../vocabulary/functionWords';
import type { Verb } from '../vocabulary/relationshipWords';

interface Span {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

export interface CommandAnchor extends Span {
  kind: 'command';
  word: CommandWord;
}

/** The span includes the auxiliaries. Without `verb` it is the "is" of "CRM is an app". */
export interface VerbAnchor extends Span {
  kind: 'verb';
  verb?: Verb;
  number: GrammaticalNumber;
  /** False for a participle without an auxiliary, which describes the words before it. */
  isFinite: boolean;
  /** True for a negated verb, and for one that the vocabulary lacks. */
  isUnsupported: boolean;
}

/** The command or verb of a clause. Each clause has at most one. */
export type Anchor = CommandAnchor | VerbAnchor;

/** The clause that is being read, whose end is not known yet. */
export interface OpenClause {
  startIndex: number;
  anchor?: Anchor;
}

/** Marks a clause as one that builds nothing. */
export function createUnsupportedAnchor(startIndex: number, endIndex: number): CommandAnchor {
  return {
    kind: 'command',
    word: { kind: 'unsupported', certainty: 'certain' },
    startIndex,
    endIndex,
  };
}
