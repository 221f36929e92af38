import type { Command } from '../model/commands/command';
import type { Rejection } from '../model/commands/rejection';
import type { Operation } from '../model/editing/operation';
import type { Element, Relationship } from '../model/records';
import type { ElementType } from '../notation/elementTypes';
import type { RelationshipType } from '../notation/relationshipTypes';
import type { ArrangeAlgorithm, OmissionReason } from './statement';

export type Problem =
  | { code: OmissionReason }
  | { code: 'missingType'; name: string }
  | { code: 'unknownName'; name: string; suggestion?: string }
  | { code: 'ambiguousName'; name: string; types: readonly ElementType[]; isShared: boolean }
  | { code: 'noAntecedent' }
  | { code: 'notOnView'; name: string }
  | { code: 'sameElement'; name: string }
  | { code: 'notConnected'; names: readonly [string, string] }
  | { code: 'tooManyRelationships'; maxCount: number }
  | { code: 'transcriptTooLong'; maxLength: number }
  | { code: 'rejected'; rejection: Rejection };

export interface RelationshipSummary {
  relationship: Relationship;
  source: Element;
  target: Element;
}

type StepContent =
  | {
      kind: 'addElement';
      element: Element;
      /** The types that the words allow, when the speaker stated none. The first is the guess. */
      guessedTypes?: readonly ElementType[];
      hasGuessedBoundary?: boolean;
      similarName?: string;
    }
  | { kind: 'matchLoosely'; element: Element; spokenName: string }
  | { kind: 'reuseElement' | 'removeFromView'; element: Element }
  | { kind: 'renameElement'; element: Element; previousName: string }
  | { kind: 'changeType'; element: Element; previousType: ElementType; convertedCount: number }
  | { kind: 'setProperty'; element: Element; name: string; value: string }
  | { kind: 'describe'; element: Element; description: string; isReplacement: boolean }
  | { kind: 'deleteElement'; element: Element; relationshipCount: number }
  | ({ kind: 'addRelationship'; validTypes: readonly RelationshipType[] } & RelationshipSummary)
  | ({ kind: 'reuseRelationship' | 'deleteRelationship' } & RelationshipSummary)
  | { kind: 'addView'; name: string; isExisting: boolean }
  | { kind: 'addNote'; text: string }
  | { kind: 'arrange'; algorithm: ArrangeAlgorithm }
  | { kind: 'problem'; phrase: string; problem: Problem };

/** One row of the preview. */
export type PlanStep = StepContent & {
  /** Identifies the row while the transcript grows. A row without one cannot be edited. */
  key?: string;
  isDropped?: boolean;
};

/** What the user changed in one row of the preview. */
export interface StepEdit {
  name?: string;
  elementType?: ElementType;
  relationshipType?: RelationshipType;
  /** The row as it was when the user dropped it. */
  droppedStep?: PlanStep;
}

/** By `PlanStep.key`. */
export type StepEdits = ReadonlyMap<string, StepEdit>;

export interface ViewAdditions {
  /** The elements and relationships that the view must show afterwards. */
  conceptIds: Set<string>;
  noteTexts: string[];
  algorithm?: ArrangeAlgorithm;
}

export interface Plan {
  steps: PlanStep[];
  /** Changes to the model. Positions are computed only when the plan is built. */
  commands: Command[];
  /** The operations among `commands`, whose consequences the user confirms before the build. */
  operations: Operation[];
  additionsByViewId: Map<string, ViewAdditions>;
  /** The view that is active afterwards. */
  viewId: string;
}

export function hasEffect({ kind, isDropped }: PlanStep): boolean {
  return kind !== 'problem' && kind !== 'matchLoosely' && !isDropped;
}

/** The phrases that were left out and that the speaker did not take back. */
export function getOmittedPhrases({ steps }: Plan): string[] {
  const phrases = steps.flatMap((step) =>
    step.kind === 'problem' && step.problem.code !== 'retracted' ? step.phrase : [],
  );
  return [...new Set(phrases)];
}

/** The transcript after `plan` was built from `builtText`. Text that was entered during the build stays. */
export function getRemainingText(plan: Plan, builtText: string, currentText: string): string {
  if (!currentText.startsWith(builtText)) return currentText;
  const addedText = currentText.slice(builtText.length).replace(/^[\s.,]+/, '');
  return [...getOmittedPhrases(plan), addedText].filter(Boolean).join('\n');
}
