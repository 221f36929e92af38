import type { ElementType } from '../notation/elementTypes';
import type { RelationshipType } from '../notation/relationshipTypes';

export const FIELD_COLUMN_KINDS = ['name', 'type', 'description', 'viewCount'] as const;

export type FieldColumnKind = (typeof FIELD_COLUMN_KINDS)[number];

export type TableColumn = { kind: FieldColumnKind } | { kind: 'property'; name: string };

/** A row passes when its cell meets every condition that is stated. */
export interface ColumnFilter {
  column: TableColumn;
  /** Compared as names are. An empty string stands for a blank cell. */
  values?: readonly string[];
  /** Inclusive limits, which are parsed as the column's cells are. */
  min?: string;
  max?: string;
}

export interface SortOrder {
  column: TableColumn;
  isDescending: boolean;
}

export interface TableQuery {
  /** Empty for all types except the junctions. */
  elementTypes: readonly ElementType[];
  columns: readonly TableColumn[];
  filters?: readonly ColumnFilter[];
  /** Ascending by name when absent. */
  sortOrder?: SortOrder;
}

/** The rows are the sources of the relationships, and the columns their targets. */
export interface MatrixQuery {
  sourceType: ElementType;
  relationshipType: RelationshipType;
  targetType: ElementType;
  isIndirectShown: boolean;
}

export interface SavedElementTable extends TableQuery {
  id: string;
  name: string;
  kind: 'table';
}

export interface SavedMatrix extends MatrixQuery {
  id: string;
  name: string;
  kind: 'matrix';
}

/** A query. It refers to no record, so no edit of the model invalidates it. */
export type SavedTable = SavedElementTable | SavedMatrix;
