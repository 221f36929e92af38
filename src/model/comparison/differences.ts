import { TABLE_NAMES, type Model, type TableName, type ViewNode } from '../records';
import { findChangedFields, type ComparedRecord, type Field } from './fields';
import { isSameValue } from './isSameValue';
import { isStackingChanged, isViewOrderChanged } from './ordering';

/** Stands for the canvas, whose own id differs between two copies of a model. No record id has a space at its end. */
const CANVAS_ID = 'canvas ';

export interface RecordReference {
  table: TableName | 'canvas';
  id: string;
}

/** An added or deleted record, or one changed field. */
export type Difference = RecordReference &
  ({ kind: 'added' | 'deleted'; field?: undefined } | { kind: 'changed'; field: Field });

export function getComparedRecord(
  model: Model,
  { table, id }: RecordReference,
): ComparedRecord | undefined {
  return table === 'canvas' ? model.canvas : model[table].get(id);
}

/** The node with its position measured from its parent, so that moving a container is one change. */
function toRelativeNode(model: Model, node: ViewNode): ViewNode {
  const parent = model.nodes.get(node.parentId);
  return parent ? { ...node, x: node.x - parent.x, y: node.y - parent.y } : node;
}

function findTableDifferences(
  before: Model,
  after: Model,
  table: TableName,
  comparedIds: ReadonlySet<string> | undefined,
): Difference[] {
  const differences: Difference[] = [];
  if (before[table] === after[table]) return differences;

  after[table].forEach((record, id) => {
    const previous = before[table].get(id);
    if (!previous) return void differences.push({ table, id, kind: 'added' });
    if (comparedIds && !comparedIds.has(id)) return;
    const isNode = 'x' in previous && 'x' in record;
    const first = isNode ? toRelativeNode(before, previous) : previous;
    const second = isNode ? toRelativeNode(after, record) : record;
    if (isSameValue(first, second)) return;
    for (const field of findChangedFields(first, second))
      differences.push({ table, id, kind: 'changed', field });
  });
  before[table].forEach((_, id) => {
    if (!after[table].has(id)) differences.push({ table, id, kind: 'deleted' });
  });
  return differences;
}

function findStackingDifferences(before: Model, after: Model): Difference[] {
  const viewIds = new Set<string>();
  if (before.nodes !== after.nodes) {
    after.nodes.forEach(({ viewId, zIndex }, id) => {
      if (zIndex !== (before.nodes.get(id)?.zIndex ?? zIndex)) viewIds.add(viewId);
    });
  }
  return [...viewIds]
    .filter((id) => isStackingChanged(before, after, id))
    .map((id) => ({ table: 'views', id, kind: 'changed', field: 'stacking' }));
}

/**
 * Compares two models by identifier and by value. The order of views and of nodes counts as the
 * field `viewOrder` of the canvas and `stacking` of a view, whatever numbers express it. With
 * `comparedIds`, the values of other records that both models have are not compared.
 */
export function findDifferences(
  before: Model,
  after: Model,
  comparedIds?: ReadonlySet<string>,
): Difference[] {
  const canvasFields = findChangedFields(before.canvas, after.canvas);
  if (isViewOrderChanged(before, after)) canvasFields.push('viewOrder');
  return [
    ...canvasFields.map((field): Difference => ({
      table: 'canvas',
      id: CANVAS_ID,
      kind: 'changed',
      field,
    })),
    ...TABLE_NAMES.flatMap((table) => findTableDifferences(before, after, table, comparedIds)),
    ...findStackingDifferences(before, after),
  ];
}
