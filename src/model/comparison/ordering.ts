import type { IdMap } from '../ids';
import { getSortedViews } from '../queries/queries';
import { appendToGroup } from '../queries/references';
import type { Model, Property, ViewConnection, ViewNode } from '../records';

/** A file lists these in the order of their table. The others have a `sortIndex` or a `zIndex`. */
export const ORDERED_TABLES = ['elements', 'relationships', 'folders', 'specializations'] as const;

/** A new table with the records of `ids` in that order, and then the others in their own. */
export function sortRecords<Item>(records: IdMap<Item>, ids: Iterable<string>): Map<string, Item> {
  const sorted = new Map<string, Item>();
  for (const id of ids) {
    const record = records.get(id);
    if (record) sorted.set(id, record);
  }
  if (sorted.size < records.size) records.forEach((record, id) => sorted.set(id, record));
  return sorted;
}

export function compareZIndexes(first: { zIndex: number }, second: { zIndex: number }): number {
  return first.zIndex - second.zIndex;
}

function isAscending(numbers: readonly number[]): boolean {
  return numbers.every((number, index) => number >= (numbers[index - 1] ?? number));
}

/** True when the views that both models have are in another order. */
export function isViewOrderChanged(before: Model, after: Model): boolean {
  return !isAscending(
    getSortedViews(after).flatMap(({ id }) => before.views.get(id)?.sortIndex ?? []),
  );
}

/** A key per property, which tells several of one name apart by their order. */
export function listPropertyKeys(properties: readonly Property[]): string[] {
  const countsByName = new Map<string, number>();
  return properties.map(({ name }) => {
    const count = countsByName.get(name) ?? 0;
    countsByName.set(name, count + 1);
    return `${count} ${name}`;
  });
}

/** True when the properties that both lists have are in another order. */
export function isPropertyOrderChanged(before: readonly Property[], after: readonly Property[]) {
  const indexesByKey = new Map(listPropertyKeys(before).map((key, index) => [key, index]));
  return !isAscending(listPropertyKeys(after).flatMap((key) => indexesByKey.get(key) ?? []));
}

/**
 * Those of `viewIds` on which items are stacked in another order. Only items that have the same `groupKey`
 * value as each other, in both tables, are compared.
 */
export function findRestackedViewIds<Item extends ViewNode | ViewConnection>(
  before: IdMap<Item>,
  after: IdMap<Item>,
  viewIds: readonly string[],
  groupKey: keyof Item,
): string[] {
  if (viewIds.length === 0) return [];
  const itemsByViewId = new Map(viewIds.map((id): [string, Item[]] => [id, []]));
  after.forEach((item) => itemsByViewId.get(item.viewId)?.push(item));

  function isRestacked(items: Item[]): boolean {
    const zIndexesByGroup = new Map<unknown, number[]>();
    for (const item of items.sort(compareZIndexes)) {
      const previous = before.get(item.id);
      if (previous && previous[groupKey] === item[groupKey])
        appendToGroup(zIndexesByGroup, item[groupKey], previous.zIndex);
    }
    return ![...zIndexesByGroup.values()].every(isAscending);
  }

  return [...itemsByViewId].filter(([, items]) => isRestacked(items)).map(([viewId]) => viewId);
}
