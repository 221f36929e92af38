import { CANVAS_REFERENCE } from '../../model/comparison/differences';
import { getMemberSection, type FolderMember } from '../../model/folders/folderSections';
import { findTableName, getViewConnections, getViewNodes } from '../../model/queries/queries';
import { getReferenceIds } from '../../model/queries/references';
import {
  getTable,
  mapTables,
  type Model,
  type OrganizationItem,
  type TableName,
  type Tables,
} from '../../model/records';

/** Converting this many records takes about 0.2 s without a JIT. */
const EXCERPT_RECORD_COUNT = 500;

function listOrganizedIds(items: readonly OrganizationItem[]): string[] {
  return items.flatMap(({ recordId, children }) => [
    ...(recordId === undefined ? [] : [recordId]),
    ...listOrganizedIds(children),
  ]);
}

/** Whether an Archi export includes a generated view depends on all of its items. */
function listGeneratedItemIds(model: Model): string[] {
  return [...model.views.values()]
    .filter(({ archi }) => archi?.generatedChecksum !== undefined)
    .flatMap(({ id }) => [...getViewNodes(model, id), ...getViewConnections(model, id)])
    .map(({ id }) => id);
}

/**
 * The records that the conversion of the canvas, its folders and its specializations depends on.
 * An exchange file derives the last two from their members, of which one per kind is enough.
 */
function listStructureIds(model: Model): string[] {
  const { canvas, folders, specializations, views, elements, relationships } = model;
  const sampleIds = new Map<string, string>();
  for (const members of [elements, relationships, views]) {
    members.forEach((member: FolderMember & { specializationId?: string }) => {
      const { id, folderId, specializationId } = member;
      // An import lays out a view for a file that has none, so one view is always included.
      if (folderId !== undefined || specializationId !== undefined || members === views)
        sampleIds.set(`${getMemberSection(member)} ${folderId} ${specializationId}`, id);
    });
  }
  const otherItems = [...folders.values()].flatMap((folder) => folder.otherItems ?? []);
  return [
    ...folders.keys(),
    ...specializations.keys(),
    ...listGeneratedItemIds(model),
    ...sampleIds.values(),
    ...listOrganizedIds([...canvas.organizations.flat(), ...otherItems]),
  ];
}

/** `startIds` and the ids of all records that those refer to, directly or not. */
export function collectReferenceClosure(model: Model, startIds: readonly string[]): Set<string> {
  const ids = new Set(startIds);
  for (const id of ids) {
    const table = findTableName(model, id);
    const record = table && model[table].get(id);
    if (!record) continue;
    for (const referenceId of getReferenceIds(record)) ids.add(referenceId);
    if ('conceptId' in record && record.conceptId) ids.add(record.conceptId);
    if ('additionalViewIds' in record)
      record.additionalViewIds?.forEach((viewId) => ids.add(viewId));
  }
  return ids;
}

/** The records of `ids`, in that order, without the images, whose bytes no comparison reads. */
export function createExcerpt(model: Model, ids: ReadonlySet<string>): Model {
  const tables = mapTables<Tables>(<Table extends TableName>(table: Table) => {
    const records = new Map();
    for (const id of ids) {
      const record = getTable(model, table).get(id);
      if (record) records.set(id, record);
    }
    return records as Tables[Table];
  });
  return { canvas: model.canvas, ...tables, images: new Map() };
}

/** A sound part of a model, in which the records of `sampleIds` convert as they do in the whole. */
interface ExcerptPlan {
  ids: Set<string>;
  sampleIds: Set<string>;
}

/** One or more excerpts that together hold `sampleIds`. Each holds the canvas and all folders. */
export function planExcerpts(
  model: Model,
  sampleIds: ReadonlySet<string>,
  { comparesViewOrder }: { comparesViewOrder: boolean },
): ExcerptPlan[] {
  const structureIds = collectReferenceClosure(model, listStructureIds(model));
  const maxSize = structureIds.size + Math.max(EXCERPT_RECORD_COUNT, structureIds.size);
  // The default style of a node depends on whether it has a child.
  const childIdsByParentId = new Map<string, string>();
  model.nodes.forEach(({ parentId }, id) => parentId && childIdsByParentId.set(parentId, id));

  const createPlan = (): ExcerptPlan => ({ ids: new Set(structureIds), sampleIds: new Set() });
  let plan = createPlan();
  const plans = [plan];
  for (const sampleId of sampleIds) {
    if (plan.ids.size >= maxSize) {
      plan = createPlan();
      plans.push(plan);
    }
    plan.sampleIds.add(sampleId);
    // The canvas stands for the order of the views too.
    const startIds =
      comparesViewOrder && sampleId === CANVAS_REFERENCE.id
        ? [...model.views.keys()]
        : [childIdsByParentId.get(sampleId) ?? sampleId];
    for (const id of collectReferenceClosure(model, startIds)) plan.ids.add(id);
  }
  return plans;
}
