import {
  TABLE_NAMES,
  type Model,
  type ModelRecord,
  type TableName,
  type ViewNode,
} from '../records';
import { findChangedFields, type ComparedRecord, type Field } from './fields';
import { findRestackedViewIds, isViewOrderChanged } from './ordering';

export interface RecordReference {
  table: TableName | 'canvas';
  id: string;
}

/** The canvas's own id differs between two copies of a model. No record id has a space at its end. */
export const CANVAS_REFERENCE: RecordReference = { table: 'canvas', id: 'canvas ' };

/** An added or deleted record, or one changed field. */
export type Difference = RecordReference &
  ({ kind: 'added' | 'deleted'; field?: undefined } | { kind: 'changed'; field: Field });

export function getComparedRecord(
  model: Model,
  { table, id }: RecordReference,
): ComparedRecord | undefined {
  return table === 'canvas' ? model.canvas : model[table].get(id);
}

export interface ComparisonOptions {
  /** The values of other records that both models have are not compared. */
  comparedIds?: ReadonlySet<string>;
  /** Compares the stacking of connections only among those of one source, as Archi's format holds it. */
  isStackedPerSource?: boolean;
}

/** The node with its position measured from its parent, so that moving a container is one change. */
function toRelativeNode(model: Model, node: ViewNode): ViewNode {
  const parent = model.nodes.get(node.parentId);
  return parent ? { ...node, x: node.x - parent.x, y: node.y - parent.y } : node;
}

function findChangedNodeFields(before: Model, after: Model, previous: ViewNode, node: ViewNode) {
  if (previous.parentId === undefined && node.parentId === undefined)
    return previous === node ? [] : findChangedFields(previous, node);
  return findChangedFields(toRelativeNode(before, previous), toRelativeNode(after, node));
}

function findTableDifferences(
  before: Model,
  after: Model,
  table: TableName,
  comparedIds: ReadonlySet<string> | undefined,
): Difference[] {
  const differences: Difference[] = [];
  const previousRecords: ReadonlyMap<string, ModelRecord> = before[table];
  const records: ReadonlyMap<string, ModelRecord> = after[table];
  if (previousRecords === records) return differences;

  const isNodeTable = table === 'nodes';
  let addedCount = 0;
  records.forEach((record, id) => {
    const previous = previousRecords.get(id);
    if (!previous) {
      addedCount += 1;
      differences.push({ table, id, kind: 'added' });
    } else if ((previous !== record || isNodeTable) && (!comparedIds || comparedIds.has(id))) {
      const fields = isNodeTable
        ? findChangedNodeFields(before, after, previous as ViewNode, record as ViewNode)
        : findChangedFields(previous, record);
      if (fields.length === 0) return;
      for (const field of fields) differences.push({ table, id, kind: 'changed', field });
    }
  });
  if (records.size - addedCount === previousRecords.size) return differences;
  previousRecords.forEach((_, id) => {
    if (!records.has(id)) differences.push({ table, id, kind: 'deleted' });
  });
  return differences;
}

function findStackingDifferences(
  before: Model,
  after: Model,
  { comparedIds, isStackedPerSource }: ComparisonOptions,
): Difference[] {
  const isCompared = (viewId: string) => !comparedIds || comparedIds.has(viewId);
  if (comparedIds && ![...after.views.keys()].some(isCompared)) return [];
  const createDifferences = (field: Field, viewIds: string[]) =>
    viewIds
      .filter(isCompared)
      .map((id): Difference => ({ table: 'views', id, kind: 'changed', field }));
  const groupKey = isStackedPerSource ? 'sourceId' : 'viewId';
  return [
    ...createDifferences('stacking', findRestackedViewIds(before.nodes, after.nodes, 'parentId')),
    ...createDifferences(
      'connectionStacking',
      findRestackedViewIds(before.connections, after.connections, groupKey),
    ),
  ];
}

/**
 * Compares two models by identifier and by value. An order counts as one field, whatever numbers
 * express it.
 */
export function findDifferences(
  before: Model,
  after: Model,
  options: ComparisonOptions = {},
): Difference[] {
  const canvasFields = findChangedFields(before.canvas, after.canvas);
  if (isViewOrderChanged(before, after)) canvasFields.push('viewOrder');
  return canvasFields
    .map((field): Difference => ({ ...CANVAS_REFERENCE, kind: 'changed', field }))
    .concat(
      ...TABLE_NAMES.map((table) =>
        findTableDifferences(before, after, table, options.comparedIds),
      ),
      findStackingDifferences(before, after, options),
    );
}

/** Equal for two differences of the same record and field, or of the same record's existence. */
export function getDifferenceKey({ id, field }: Pick<Difference, 'id' | 'field'>): string {
  return `${id}\n${field}`;
}
