import type { Rejection } from '../../../model/commands/rejection';
import type { ElementType } from '../../../notation/elementTypes';
import type { RelationshipType } from '../../../notation/relationshipTypes';

export type RowFault =
  | { code: 'extraCells' | 'missingName' | 'missingType' | 'missingEnd' }
  | { code: 'unknownElementType' | 'unknownRelationshipType' | 'unknownEnd'; text: string }
  | { code: 'unknownId' | 'foreignId' | 'otherEnds'; text: string }
  | { code: 'ambiguousName'; text: string; elementCount: number }
  | { code: 'otherType'; type: ElementType | RelationshipType }
  | { code: 'conflictingRow'; rowNumber: number; label: string }
  | { code: 'conflictingColumns'; label: string }
  | { code: 'rejected'; rejection: Rejection };

export interface FieldChange {
  label: string;
  before: string;
  after: string;
}

export type RowResult =
  | { status: 'refused'; fault: RowFault }
  | {
      status: 'added' | 'changed' | 'unchanged';
      type: ElementType | RelationshipType;
      changes: readonly FieldChange[];
      /** The name of an element that keeps it, which can be spelled otherwise than in the row. */
      title?: string;
      /** The ends that a relationship's row adds as elements. */
      addedEndNames?: readonly string[];
    };

export type RowStatus = RowResult['status'];

export type RowOutcome = RowResult & { rowNumber: number; title: string };

/** Ends the planning of one row. `planRows` records it and goes on with the next. */
export class RowFaultError extends Error {
  constructor(readonly fault: RowFault) {
    super(`the row was refused with code ${fault.code}`);
  }
}
