import {
  TABLE_NAMES,
  type Model,
  type ModelRecord,
  type TableName,
  type ViewNode,
} from '../records';
import { findRedefinedNames } from './definitions';
import { DEFINITION_PREFIX, findChangedFields, type ComparedRecord, type Field } from './fields';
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

interface ComparisonOptions {
  /** The values of other records that both models have are not compared. */
  comparedIds?: ReadonlySet<string>;
  /** Compares the stacking of connections only among those of one source, as Archi's format holds it. */
  isStackedPerSource?: boolean;
}

type Records = ReadonlyMap<string, ModelRecord & { viewId?: string; zIndex?: number }>;

/** The node with its position measured from its parent, so that moving a container is one change. */
function toRelativeNode(node: ViewNode, parent: ViewNode | undefined): ViewNode {
  return parent ? { ...node, x: node.x - parent.x, y: node.y - parent.y } : node;
}

function findChangedNodeFields(before: Model, after: Model, previous: ViewNode, node: ViewNode) {
  const previousParent = before.nodes.get(previous.parentId);
  const parent = after.nodes.get(node.parentId);
  if (previousParent?.x === parent?.x && previousParent?.y === parent?.y)
    return previous === node ? [] : findChangedFields(previous, node);
  return findChangedFields(toRelativeNode(previous, previousParent), toRelativeNode(node, parent));
}

/** `count` ids of `previousRecords` are missing from `records`. */
function findDeletedIds(previousRecords: Records, records: Records, count: number): string[] {
  const ids: string[] = [];
  for (const id of count > 0 ? previousRecords.keys() : []) {
    if (!records.has(id) && ids.push(id) === count) break;
  }
  return ids;
}

function findStackingDifferences(
  before: Model,
  after: Model,
  table: TableName,
  viewIds: readonly string[],
  isStackedPerSource = false,
): Difference[] {
  const groupKey = isStackedPerSource ? 'sourceId' : 'viewId';
  const [field, restackedIds] =
    table === 'nodes'
      ? ['stacking', findRestackedViewIds(before.nodes, after.nodes, viewIds, 'parentId')]
      : [
          'connectionStacking',
          findRestackedViewIds(before.connections, after.connections, viewIds, groupKey),
        ];
  return restackedIds.map((id) => ({ table: 'views', id, kind: 'changed', field }));
}

function findTableDifferences(
  before: Model,
  after: Model,
  table: TableName,
  { comparedIds, isStackedPerSource }: ComparisonOptions,
): Difference[] {
  const differences: Difference[] = [];
  const previousRecords: Records = before[table];
  const records: Records = after[table];
  if (previousRecords === records) return differences;

  const isNodeTable = table === 'nodes';
  const renumberedViewIds = new Set<string | undefined>();
  let addedCount = 0;
  records.forEach((record, id) => {
    const previous = previousRecords.get(id);
    if (!previous) {
      addedCount += 1;
      differences.push({ table, id, kind: 'added' });
      return;
    }
    // An unchanged node can lie in a parent that moved.
    if (previous === record && !isNodeTable) return;
    if (previous.zIndex !== record.zIndex) renumberedViewIds.add(record.viewId);
    if (comparedIds && !comparedIds.has(id)) return;
    const fields = isNodeTable
      ? findChangedNodeFields(before, after, previous as ViewNode, record as ViewNode)
      : findChangedFields(previous, record);
    if (fields.length > 0)
      fields.forEach((field) => differences.push({ table, id, kind: 'changed', field }));
  });

  const deletedCount = previousRecords.size + addedCount - records.size;
  const viewIds = [...renumberedViewIds].filter(
    (id): id is string => id !== undefined && (!comparedIds || comparedIds.has(id)),
  );
  return differences.concat(
    findDeletedIds(previousRecords, records, deletedCount).map((id) => ({
      table,
      id,
      kind: 'deleted',
    })),
    findStackingDifferences(before, after, table, viewIds, isStackedPerSource),
  );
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
  const canvasFields = [
    ...findChangedFields(before.canvas, after.canvas),
    ...findRedefinedNames(before, after).map((name) => DEFINITION_PREFIX + name),
  ];
  if (isViewOrderChanged(before, after)) canvasFields.push('viewOrder');
  return canvasFields
    .map((field): Difference => ({ ...CANVAS_REFERENCE, kind: 'changed', field }))
    .concat(...TABLE_NAMES.map((table) => findTableDifferences(before, after, table, options)));
}

/** Equal for two differences of the same record and field, or of the same record's existence. */
export function getDifferenceKey({ id, field }: Pick<Difference, 'id' | 'field'>): string {
  return `${id}\n${field}`;
}
