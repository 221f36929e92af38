import { findDifferences } from '../../model/comparison/differences';
import { findTableName } from '../../model/queries/queries';
import { appendToGroup, getReferenceIds } from '../../model/queries/references';
import {
  getTable,
  mapTables,
  type Model,
  type OrganizationItem,
  type TableName,
  type Tables,
} from '../../model/records';

/** Converting this many records takes about 0.2 s without a JIT. A view is never split. */
const EXCERPT_RECORD_COUNT = 500;

function listOrganizedIds(items: readonly OrganizationItem[]): string[] {
  return items.flatMap(({ recordId, children }) => [
    ...(recordId === undefined ? [] : [recordId]),
    ...listOrganizedIds(children),
  ]);
}

/**
 * The records that the conversion of the canvas, its folders and its specializations depends on.
 * An exchange file derives the last two from their members, of which one per kind is enough.
 */
function listStructureIds(model: Model): string[] {
  const { canvas, folders, specializations, views, elements, relationships } = model;
  const sampleIds = new Map<string, string>();
  for (const concepts of [elements, relationships]) {
    concepts.forEach(({ type, folderId, specializationId }, id) =>
      sampleIds.set(`${type} ${folderId} ${specializationId}`, id),
    );
  }
  const otherItems = [...folders.values()].flatMap((folder) => folder.otherItems ?? []);
  return [
    ...folders.keys(),
    ...specializations.keys(),
    ...views.keys(),
    ...sampleIds.values(),
    ...listOrganizedIds([...canvas.organizations.flat(), ...otherItems]),
  ];
}

/** One group per view in which anything differs, with all its items, then one per other differing record. */
function groupDifferingIds(model: Model, other: Model): string[][] {
  const ids = new Set(
    findDifferences(model, other).map(
      ({ id }) => (model.nodes.get(id) ?? model.connections.get(id))?.viewId ?? id,
    ),
  );
  const itemIdsByViewId = new Map<string, string[]>();
  for (const items of [model.nodes, model.connections]) {
    items.forEach(({ viewId }, id) => {
      if (ids.has(viewId)) appendToGroup(itemIdsByViewId, viewId, id);
    });
  }
  return [...itemIdsByViewId.values(), ...[...ids].map((id) => [id])];
}

/** `startIds` and the ids of all records that those refer to, directly or not. */
function collectReferenceClosure(model: Model, startIds: readonly string[]): Set<string> {
  const ids = new Set(startIds);
  for (const id of ids) {
    const table = findTableName(model, id);
    const record = table && model[table].get(id);
    if (!record) continue;
    for (const referenceId of getReferenceIds(record)) ids.add(referenceId);
    if ('conceptId' in record && record.conceptId) ids.add(record.conceptId);
  }
  return ids;
}

/**
 * The record ids of one or more sound parts of `model`. Together they hold every record that
 * `other` lacks or has with other values.
 */
export function planExcerpts(model: Model, other: Model): Set<string>[] {
  const structureIds = collectReferenceClosure(model, listStructureIds(model));
  const coveredIds = new Set(structureIds);
  let excerptIds = new Set(structureIds);
  const excerpts = [excerptIds];
  for (const groupIds of groupDifferingIds(model, other)) {
    if (groupIds.every((id) => coveredIds.has(id))) continue;
    if (excerptIds.size - structureIds.size >= Math.max(EXCERPT_RECORD_COUNT, structureIds.size)) {
      excerptIds = new Set(structureIds);
      excerpts.push(excerptIds);
    }
    for (const id of collectReferenceClosure(model, groupIds)) {
      excerptIds.add(id);
      coveredIds.add(id);
    }
  }
  return excerpts;
}

/** The records of `ids`, without the images, whose bytes no comparison reads. */
export function createExcerpt(model: Model, ids: ReadonlySet<string>): Model {
  const tables = mapTables<Tables>(<Table extends TableName>(table: Table) => {
    const records = new Map();
    getTable(model, table).forEach((record, id) => {
      if (ids.has(id)) records.set(id, record);
    });
    return records as Tables[Table];
  });
  return { canvas: model.canvas, ...tables, images: new Map() };
}
