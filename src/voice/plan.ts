import type { Command } from '../model/commands/command';
import type { Operation } from '../model/editing/operation';
import type { Element, Relationship } from '../model/records';
import type { Rejection } from '../model/commands/rejection';
import type { ElementType } from '../notation/elementTypes';
import type { ArrangeAlgorithm } from './statement';

export type Problem =
  | { code: 'notUnderstood' }
  | { code: 'retracted' }
  | { code: 'unclearName' }
  | { code: 'ignoredDetail' }
  | { code: 'missingType'; name: string }
  | { code: 'unknownName'; name: string; suggestion?: string }
  | { code: 'ambiguousName'; name: string; types: readonly ElementType[] }
  | { code: 'noAntecedent' }
  | { code: 'sameElement'; name: string }
  | { code: 'notConnected'; names: readonly [string, string] }
  | { code: 'tooManyRelationships'; maxCount: number }
  | { code: 'transcriptTooLong'; maxLength: number }
  | { code: 'rejected'; rejection: Rejection };

interface RelationshipSummary {
  relationship: Relationship;
  source: Element;
  target: Element;
}

/** One row of the preview. */
export type PlanStep =
  | { kind: 'addElement'; element: Element; isGuessed?: boolean; similarName?: string }
  | { kind: 'matchLoosely'; element: Element; spokenName: string }
  | { kind: 'reuseElement'; element: Element }
  | { kind: 'renameElement'; element: Element; previousName: string }
  | { kind: 'changeType'; element: Element; previousType: ElementType; convertedCount: number }
  | { kind: 'deleteElement'; element: Element; relationshipCount: number }
  | ({ kind: 'addRelationship' | 'reuseRelationship' | 'deleteRelationship' } & RelationshipSummary)
  | { kind: 'arrange'; algorithm: ArrangeAlgorithm }
  | { kind: 'problem'; phrase: string; problem: Problem };

export interface Plan {
  steps: PlanStep[];
  /** Changes to elements and relationships. Positions are computed only when the plan is built. */
  commands: Command[];
  /** The operations among `commands`, whose consequences the user confirms before the build. */
  operations: Operation[];
  /** The elements that the active view must show afterwards. */
  visibleElementIds: Set<string>;
}
