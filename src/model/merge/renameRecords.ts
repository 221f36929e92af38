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

const ID_FIELDS = [
  'id',
  ...REFERENCE_FIELDS,
  'folderId',
  'specializationId',
  'conceptId',
  'recordId',
] as const;

type IdFields = { [Field in (typeof ID_FIELDS)[number]]?: string };

/** `model` with each id that `newIds` lists replaced, in its record and wherever it is referred to. */
export function renameRecords(model: Model, newIds: ReadonlyMap<string, string>): Model {
  if (newIds.size === 0) return model;
  const getId = (id: string) => newIds.get(id) ?? id;

  function renameFields<Item extends IdFields>(item: Item): Item {
    const renamed: IdFields = {};
    for (const field of ID_FIELDS) {
      const id = item[field];
      if (id !== undefined) renamed[field] = getId(id);
    }
    return { ...item, ...renamed };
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
  return {
    ...model,
    canvas: { ...model.canvas, organizations },
    ...mapTables<Tables>(<Table extends TableName>(table: Table) => {
      const records = [...getTable(model, table).values()].map(renameRecord);
      return new Map(records.map((record) => [record.id, record])) as Tables[Table];
    }),
  };
}
