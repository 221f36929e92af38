import { REFERENCE_FIELDS } from '../queries/references';
import {
  getTable,
  mapTables,
  type Model,
  type ModelRecord,
  type OrganizationItem,
  type TableName,
  type Tables,
} from '../records';

const ID_FIELDS = new Set([
  'id',
  ...REFERENCE_FIELDS,
  'folderId',
  'specializationId',
  'conceptId',
  'recordId',
]);

/** The tables whose ids a node or a connection can hold. */
const DIAGRAM_TABLES = ['elements', 'relationships', 'views', 'nodes', 'connections'] as const;

/** `model` with each id that `newIds` lists replaced, in its record and wherever it is referred to. */
export function renameRecords(model: Model, newIds: ReadonlyMap<string, string>): Model {
  if (newIds.size === 0) return model;
  const getId = (id: string) => newIds.get(id) ?? id;

  function renameFields<Item extends object>(item: Item): Item {
    let renamed = item;
    for (const key in item) {
      const newId = ID_FIELDS.has(key) ? newIds.get(item[key] as string) : undefined;
      if (newId !== undefined) renamed = { ...renamed, [key]: newId };
    }
    return renamed;
  }

  function renameItem(item: OrganizationItem): OrganizationItem {
    return { ...renameFields(item), children: item.children.map(renameItem) };
  }

  function renameRecord(record: ModelRecord): ModelRecord {
    const renamed = renameFields(record);
    if ('additionalViewIds' in renamed)
      return { ...renamed, additionalViewIds: renamed.additionalViewIds?.map(getId) };
    if ('otherItems' in renamed)
      return { ...renamed, otherItems: renamed.otherItems?.map(renameItem) };
    return renamed;
  }

  const organizations = model.canvas.organizations.map((tree) => tree.map(renameItem));
  const oldIds = [...newIds.keys()];
  const isDiagramAffected = DIAGRAM_TABLES.some((table) =>
    oldIds.some((id) => model[table].has(id)),
  );
  return {
    ...model,
    canvas: { ...model.canvas, organizations },
    ...mapTables<Tables>(<Table extends TableName>(table: Table) => {
      const isViewItemTable = table === 'nodes' || table === 'connections';
      if (isViewItemTable && !isDiagramAffected) return model[table];
      const records = new Map<string, ModelRecord>();
      getTable(model, table).forEach((record, id) => records.set(getId(id), renameRecord(record)));
      return records as Tables[Table];
    }),
  };
}
