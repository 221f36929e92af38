import type { ElementType } from '../notation/elementTypes';
import type { Tokens } from './token';
import type { Pronoun } from './vocabulary/functionWords';
import type { Meanings } from './vocabulary/meanings';
import type { TypeWord } from './vocabulary/typeWords';

/** The words that refer to one element, new or existing. */
export interface Mention {
  /** All words as spoken. */
  tokens: Tokens;
  /** The words after the determiner, which may be an existing name as a whole: "Customer service". */
  phraseTokens: Tokens;
  /** The name of a new element. Empty for "a business actor". */
  nameTokens: Tokens;
  /** The stated type. */
  typeWord?: TypeWord;
  /** The types that the words suggest when none is stated, the most likely first. */
  likelyTypes?: readonly ElementType[];
  /** The number that the determiner states: "three roles". */
  count?: number;
  pronoun?: Pronoun;
  /** True when the type is that of the previous element: "another called Shipping". */
  repeatsType?: boolean;
  /** True when the name comes from a list without commas that could be divided in another way. */
  hasGuessedBoundary?: boolean;
}

export type Mentions = readonly Mention[];

export type ArrangeAlgorithm = 'layered' | 'grid';

/** Relates each subject to each object. The speaker's "we" is an empty list. */
export interface Relation {
  subjects: Mentions;
  objects: Mentions;
  meanings: Meanings;
  name?: string;
  /** True for "the flow from A to B", and false for "the flow between A and B". */
  hasDirection?: boolean;
  /** The verb as spoken, with which a problem quotes one pair. */
  verbText?: string;
  /** True for an everyday verb, which is no evidence that its subject and object are elements. */
  isAmbiguous?: boolean;
}

export type OmissionReason =
  | 'notUnderstood'
  | 'question'
  | 'negated'
  | 'retracted'
  | 'ignoredDetail'
  | 'unclearName'
  | 'unclearTarget';

export type Statement =
  /** `isCommand` is true for "add …", and false for "we have …". */
  | { kind: 'add'; mentions: Mentions; isCommand?: boolean }
  | { kind: 'delete' | 'removeFromView'; mentions: Mentions }
  /** A `Mention` object that occurs in several relations is one element. */
  | { kind: 'relate'; relations: readonly Relation[] }
  /** Relates each element of the previous list to the next. */
  | { kind: 'chain'; meanings: Meanings }
  | { kind: 'disconnect'; relation: Relation }
  | { kind: 'rename'; mention: Mention; nameTokens: Tokens }
  | { kind: 'changeType'; mention: Mention; elementType: ElementType }
  | { kind: 'setProperty'; mentions: Mentions; name: string; value: string }
  | { kind: 'describe'; mention: Mention; description: string }
  | { kind: 'addView'; name: string }
  | { kind: 'addNote'; text: string }
  | { kind: 'arrange'; algorithm: ArrangeAlgorithm }
  /** "Scratch that" withdraws what precedes it. "Sorry" and "I mean" are not `isCertain` to. */
  | { kind: 'retract'; isCertain: boolean }
  | { kind: 'omit'; reason: OmissionReason };

export interface Clause {
  text: string;
  statement: Statement;
}

export function createOmission(reason: OmissionReason): Statement {
  return { kind: 'omit', reason };
}

export function createNameMention(tokens: Tokens): Mention {
  return { tokens, phraseTokens: tokens, nameTokens: tokens };
}

export function createPronounMention(pronoun: Pronoun, tokens: Tokens = []): Mention {
  return { ...createNameMention(tokens), pronoun };
}

export function isDestructive({ kind }: Statement): boolean {
  return kind === 'delete' || kind === 'disconnect' || kind === 'removeFromView';
}

export function getMentions(statement: Statement): Mentions {
  if ('mentions' in statement) return statement.mentions;
  if ('mention' in statement) return [statement.mention];
  const relations = 'relation' in statement ? [statement.relation] : [];
  const ends = ('relations' in statement ? statement.relations : relations).flatMap(
    ({ subjects, objects }) => [...subjects, ...objects],
  );
  return [...new Set(ends)];
}
