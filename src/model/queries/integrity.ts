import { TABLE_NAMES, type Model } from '../records';
import { REFERENCE_FIELDS, type Referrer } from './references';

/** The references whose target is missing from the model. A sound model has none. */
export function findDanglingReferences(model: Model): { recordId: string; missingId: string }[] {
  const ids = new Set(TABLE_NAMES.flatMap((table) => [...model[table].keys()]));
  const references: { recordId: string; missingId: string }[] = [];
  for (const table of TABLE_NAMES) {
    model[table].forEach((record: Referrer) => {
      for (const field of REFERENCE_FIELDS) {
        const id = record[field];
        if (id !== undefined && !ids.has(id))
          references.push({ recordId: record.id, missingId: id });
      }
    });
  }
  return references;
}

/** The records whose parent is missing or fails `canContain`, and one record of each parent cycle. */
export function findRecordsWithInvalidParent<Item extends { id: string; parentId?: string }>(
  records: ReadonlyMap<string, Item>,
  canContain: (parent: Item, child: Item) => boolean,
): Item[] {
  const invalidRecords: Item[] = [];
  /** For each visited record, the record from which the walk that first reached it started. */
  const walkOrigins = new Map<Item, Item>();
  records.forEach((origin) => {
    let record = origin;
    while (record.parentId !== undefined && !walkOrigins.has(record)) {
      walkOrigins.set(record, origin);
      const parent = records.get(record.parentId);
      if (!parent || !canContain(parent, record) || walkOrigins.get(parent) === origin)
        return void invalidRecords.push(record);
      record = parent;
    }
  });
  return invalidRecords;
}
