import type { PausableTask } from '../../tasks/pausableTask';
import { defineTableIndex } from '../collections/tableIndex';
import type { Model, ModelRecord } from '../records';

export const REFERENCE_FIELDS = [
  'viewId',
  'elementId',
  'relationshipId',
  'parentId',
  'sourceId',
  'targetId',
  'referencedViewId',
] as const;

export type Referrer = { id: string } & { [Field in (typeof REFERENCE_FIELDS)[number]]?: string };

/** The distinct ids of the records that `record` refers to. */
export function getReferenceIds(record: Referrer): string[] {
  const ids: string[] = [];
  for (const field of REFERENCE_FIELDS) {
    const id = record[field];
    if (id !== undefined && !ids.includes(id)) ids.push(id);
  }
  return ids;
}

export function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

const getReferrerIndex = defineTableIndex<ModelRecord>(getReferenceIds);

/** The records of `table` that refer to `id` through any field. */
export function findReferrers<Item extends ModelRecord>(
  table: ReadonlyMap<string, Item>,
  id: string,
): readonly Item[] {
  return (getReferrerIndex(table).get(id) ?? []) as Item[];
}

/** Creates the indexes that drawing or exporting a view uses, and yields the share that is done. */
export function* indexViewItems({ nodes, connections }: Model): PausableTask {
  for (const fraction of getReferrerIndex.prepareIndex(nodes)) yield fraction / 2;
  for (const fraction of getReferrerIndex.prepareIndex(connections)) yield (1 + fraction) / 2;
}

/** Creates the index of the relationships by their ends, and yields the share that is done. */
export function indexRelationships({ relationships }: Model): PausableTask {
  return getReferrerIndex.prepareIndex(relationships);
}

/** The values of one reference field. Cheaper than an index where only membership matters. */
export function collectReferencedIds<Item>(
  table: ReadonlyMap<string, Item>,
  getId: (record: Item) => string | undefined,
): ReadonlySet<string | undefined> {
  const ids = new Set<string | undefined>();
  table.forEach((record) => ids.add(getId(record)));
  return ids;
}
