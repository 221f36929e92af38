import { getComparedRecord, type RecordReference } from '../comparison/differences';
import { getProperties } from '../comparison/fields';
import { isSameValue } from '../comparison/isSameValue';
import {
  compareZIndexes,
  listPropertyKeys,
  ORDERED_TABLES,
  sortRecords,
} from '../comparison/ordering';
import { getSortedViews, getViewConnections, getViewNodes } from '../queries/queries';
import { appendToGroup } from '../queries/references';
import type { Model, ModelRecord, ViewNode } from '../records';
import { putRecord, type WorkingModel } from './workingModel';

export interface OrderSources {
  /** Decides the order of the records that both sides have. */
  primary: Model;
  secondary: Model;
  /** Still in the result, but about to be deleted. */
  deletedIds: ReadonlySet<string>;
}

/** The ids that only `ids` has, by the shared id that precedes them. */
function collectRuns(ids: readonly string[], otherIds: ReadonlySet<string>) {
  const runsByAnchorId = new Map<string | undefined, string[]>();
  let anchorId: string | undefined;
  for (const id of ids) {
    if (otherIds.has(id)) anchorId = id;
    else appendToGroup(runsByAnchorId, anchorId, id);
  }
  return runsByAnchorId;
}

/**
 * The shared ids in the order of `primaryIds`, each followed by what follows it in only one list.
 * Two such runs are ordered by id, so that it does not matter which side is merged into which.
 */
function mergeSequences(primaryIds: readonly string[], secondaryIds: readonly string[]): string[] {
  const secondarySet = new Set(secondaryIds);
  const runs = [
    collectRuns(primaryIds, secondarySet),
    collectRuns(secondaryIds, new Set(primaryIds)),
  ];
  const compareRuns = ([first = '']: string[], [second = '']: string[]) =>
    first < second ? -1 : 1;
  const listIdsAfterAnchor = (anchorId?: string) =>
    runs
      .map((runsById) => runsById.get(anchorId) ?? [])
      .sort(compareRuns)
      .flat();
  return [
    ...listIdsAfterAnchor(),
    ...primaryIds
      .filter((id) => secondarySet.has(id))
      .flatMap((id) => [id, ...listIdsAfterAnchor(id)]),
  ];
}

/** Numbers the views anew. */
export function mergeViewOrder(
  result: WorkingModel,
  { primary, secondary, deletedIds }: OrderSources,
): void {
  const listIds = (model: Model) =>
    getSortedViews(model)
      .map(({ id }) => id)
      .filter((id) => result.views.has(id) && !deletedIds.has(id));
  const [primaryIds, secondaryIds] = [listIds(primary), listIds(secondary)];
  // The views of another model go after ours, so that the canvas keeps its first view.
  const isOtherModel = !secondaryIds.some((id) => primary.views.has(id));
  const ids = isOtherModel
    ? [...primaryIds, ...secondaryIds]
    : mergeSequences(primaryIds, secondaryIds);
  ids
    .flatMap((id) => result.views.get(id) ?? [])
    .forEach((view, sortIndex) => result.views.set(view.id, { ...view, sortIndex }));
}

function groupSiblingIds(result: WorkingModel, nodes: readonly ViewNode[]) {
  const idsByParentId = new Map<string | undefined, string[]>();
  for (const { id, parentId } of nodes) {
    const merged = result.nodes.get(id);
    const keptParentId = result.nodes.has(parentId) ? parentId : undefined;
    if (merged && merged.parentId === keptParentId) appendToGroup(idsByParentId, keptParentId, id);
  }
  return idsByParentId;
}

/** Numbers the view's nodes anew. */
export function mergeStacking(
  result: WorkingModel,
  viewId: string,
  { primary, secondary, deletedIds }: OrderSources,
): void {
  const listNodes = (model: Model) =>
    getViewNodes(model, viewId)
      .sort(compareZIndexes)
      .filter(({ id }) => !deletedIds.has(id));
  const primaryIds = groupSiblingIds(result, listNodes(primary));
  const secondaryIds = groupSiblingIds(result, listNodes(secondary));
  let zIndex = 0;

  function numberChildren(parentId: string | undefined): void {
    const ids = mergeSequences(primaryIds.get(parentId) ?? [], secondaryIds.get(parentId) ?? []);
    for (const node of ids.flatMap((id) => result.nodes.get(id) ?? [])) {
      if (node.zIndex !== zIndex) result.nodes.set(node.id, { ...node, zIndex });
      zIndex += 1;
      numberChildren(node.id);
    }
  }

  numberChildren(undefined);
}

/** Numbers the view's connections anew. */
export function mergeConnectionStacking(
  result: WorkingModel,
  viewId: string,
  { primary, secondary, deletedIds }: OrderSources,
): void {
  const listConnections = (model: Model) =>
    getViewConnections(model, viewId)
      .filter(({ id }) => result.connections.has(id) && !deletedIds.has(id))
      .sort(compareZIndexes);
  const [primaryConnections, secondaryConnections] = [
    listConnections(primary),
    listConnections(secondary),
  ];
  const firstZIndex = primaryConnections[0]?.zIndex ?? secondaryConnections[0]?.zIndex ?? 0;
  mergeSequences(
    primaryConnections.map(({ id }) => id),
    secondaryConnections.map(({ id }) => id),
  )
    .flatMap((id) => result.connections.get(id) ?? [])
    .forEach((connection, index) => {
      const zIndex = firstZIndex + index;
      if (connection.zIndex !== zIndex)
        result.connections.set(connection.id, { ...connection, zIndex });
    });
}

export function mergePropertyOrder(
  result: WorkingModel,
  reference: RecordReference,
  { primary, secondary }: OrderSources,
): void {
  const listProperties = (model: Model) => {
    const record = getComparedRecord(model, reference);
    return record ? getProperties(record) : [];
  };
  const merged = listProperties(result);
  if (merged.length < 2) return;
  const propertiesByKey = new Map(
    listPropertyKeys(merged).map((key, index) => [key, merged[index]]),
  );
  const listKeys = (model: Model) =>
    listPropertyKeys(listProperties(model)).filter((key) => propertiesByKey.has(key));
  const properties = mergeSequences(listKeys(primary), listKeys(secondary)).flatMap(
    (key) => propertiesByKey.get(key) ?? [],
  );

  const { table, id } = reference;
  if (table === 'canvas') result.canvas = { ...result.canvas, properties };
  const record = table !== 'canvas' && result[table].get(id);
  if (record) putRecord(result, table, { ...record, properties });
}

/** `model` with its records in the order of `theirs`, and then those that `theirs` lacks. */
export function takeRecordOrder(model: Model, theirs: Model): Model {
  const tables = ORDERED_TABLES.map((table) => {
    const sorted = sortRecords<ModelRecord>(model[table], theirs[table].keys());
    return [
      table,
      isSameValue([...sorted.keys()], [...model[table].keys()]) ? model[table] : sorted,
    ];
  });
  return { ...model, ...(Object.fromEntries(tables) as Partial<Model>) };
}
