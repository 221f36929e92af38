import { getAttachedRelationships } from '../../model/queries/queries';
import type { Element, Model, Relationship } from '../../model/records';
import type { MatrixQuery } from '../../model/savedTable';
import { getAllowedTypes } from '../../notation/relationshipTable';
import type { RelationshipType } from '../../notation/relationshipTypes';
import { listElements } from '../elements';
import { DerivationGraph, isUndirected, type DerivationStep } from './derivationGraph';

export type MatrixCell = 'direct' | 'indirect' | undefined;

interface MatrixRow {
  element: Element;
  /** One per column. */
  cells: readonly MatrixCell[];
  /** The number of cells that are direct or indirect. */
  total: number;
}

interface MatrixColumn {
  element: Element;
  total: number;
}

export interface CellEnds {
  sourceId: string;
  targetId: string;
}

export interface Matrix {
  rows: readonly MatrixRow[];
  columns: readonly MatrixColumn[];
}

/** The other end of a relationship that leads away from `sourceId`. An undirected one leads both ways. */
function getTargetId(relationship: Relationship, sourceId: string): string | undefined {
  if (relationship.sourceId === sourceId) return relationship.targetId;
  return isUndirected(relationship) ? relationship.sourceId : undefined;
}

/** The relationships that make the cell from `sourceId` to `targetId` direct. */
export function findDirectRelationships(
  model: Model,
  { type, sourceId, targetId }: CellEnds & { type: RelationshipType },
): Relationship[] {
  return getAttachedRelationships(model, sourceId).filter(
    (other) => other.type === type && getTargetId(other, sourceId) === targetId,
  );
}

/** The shortest chain that explains an indirect cell. */
export function findIndirectPath(
  model: Model,
  query: MatrixQuery,
  { sourceId, targetId }: CellEnds,
): DerivationStep[] {
  return new DerivationGraph(model, query).findPath(sourceId, targetId);
}

/** Rows and columns are in order of name. Nothing is derived that the relationship table forbids. */
export function buildMatrix(model: Model, query: MatrixQuery): Matrix {
  const { sourceType, relationshipType, targetType } = query;
  const columns = listElements(model, [targetType]).map((element, index) => ({
    element,
    index,
    total: 0,
  }));
  const columnsById = new Map(columns.map((column) => [column.element.id, column]));
  const isDerived =
    query.isIndirectShown && getAllowedTypes(sourceType, targetType).includes(relationshipType);
  const graph = isDerived ? new DerivationGraph(model, query) : undefined;

  const rows = listElements(model, [sourceType]).map((element) => {
    const cells = new Array<MatrixCell>(columns.length).fill(undefined);
    let total = 0;
    const fillCell = (targetId: string | undefined, cell: MatrixCell) => {
      const column = targetId === undefined ? undefined : columnsById.get(targetId);
      if (!column || cells[column.index]) return;
      cells[column.index] = cell;
      column.total++;
      total++;
    };
    for (const relationship of getAttachedRelationships(model, element.id))
      if (relationship.type === relationshipType)
        fillCell(getTargetId(relationship, element.id), 'direct');
    for (const targetId of graph?.findTargetIds(element.id) ?? []) fillCell(targetId, 'indirect');
    return { element, cells, total };
  });
  return { rows, columns };
}
