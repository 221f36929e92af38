import type { ElementType } from '../notation/elementTypes';
import type { Tokens } from './token';
import type { Pronoun } from './vocabulary/functionWords';
import type { Meaning } from './vocabulary/relationshipWords';
import type { TypeWord } from './vocabulary/typeWords';

/** The words that refer to one element, new or existing. */
export interface Mention {
  /** All words as spoken. */
  tokens: Tokens;
  /** The words after the determiner, which may be an existing name as a whole: "Customer service". */
  phraseTokens: Tokens;
  /** The words without determiner and type. Empty for "a business actor". */
  nameTokens: Tokens;
  typeWord?: TypeWord;
  typePosition?: 'before' | 'after';
  /** The number that the determiner states: "three roles". */
  count?: number;
  pronoun?: Pronoun;
  /** True when the type is that of the previous element: "another called Shipping". */
  repeatsType?: boolean;
  /** True when the name runs on into other words, and its end cannot be told. */
  hasUnclearName?: boolean;
  /** True when the name comes from a list without commas that could be divided in another way. */
  isGuessed?: boolean;
}

export type ArrangeAlgorithm = 'layered' | 'grid';

export interface Relation {
  subjects: readonly Mention[];
  objects: readonly Mention[];
  meanings: readonly Meaning[];
  name?: string;
  /** Trailing words that the relationship does not express: "via the portal". */
  ignoredText?: string;
}

export type Statement =
  | { kind: 'add'; mentions: readonly Mention[] }
  | { kind: 'delete'; mentions: readonly Mention[] }
  | ({ kind: 'relate' } & Relation)
  | ({ kind: 'disconnect' } & Relation)
  | { kind: 'rename'; mention: Mention; nameTokens: Tokens }
  | { kind: 'changeType'; mention: Mention; elementType: ElementType }
  | { kind: 'arrange'; algorithm: ArrangeAlgorithm }
  /** "No wait" or "scratch that", which withdraws the clause before it. */
  | { kind: 'retract' }
  | { kind: 'unknown' };

export interface Clause {
  text: string;
  statement: Statement;
}

export const UNKNOWN_STATEMENT: Statement = { kind: 'unknown' };

export function getMentions(statement: Statement): readonly Mention[] {
  if ('mentions' in statement) return statement.mentions;
  if ('subjects' in statement) return [...statement.subjects, ...statement.objects];
  return 'mention' in statement ? [statement.mention] : [];
}
