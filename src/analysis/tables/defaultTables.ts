import { isSameValue } from '../../model/comparison/isSameValue';
import { getNameKey } from '../../model/identity';
import { createId } from '../../model/ids';
import type { Model } from '../../model/records';
import type { SavedElementTable, TableColumn } from '../../model/savedTable';
import type { ElementType } from '../../notation/elementTypes';
import { countElementsByType, filterElements } from '../elements';
import { formatTableTypes } from '../tableWording';

const DEFAULT_PROPERTY_COUNT = 4;

/** A column for each property that an element of `types` has, the most used first. */
export function listPropertyColumns(model: Model, types: readonly ElementType[]): TableColumn[] {
  const usesByKey = new Map<string, { name: string; count: number }>();
  for (const { properties } of filterElements(model, types)) {
    for (const { name } of properties) {
      const key = getNameKey(name);
      const use = usesByKey.get(key) ?? { name: name.trim(), count: 0 };
      use.count++;
      if (key !== '') usesByKey.set(key, use);
    }
  }
  return [...usesByKey.values()]
    .sort((first, second) => second.count - first.count)
    .map(({ name }) => ({ kind: 'property', name }));
}

function getDefaultColumns(model: Model, types: readonly ElementType[]): TableColumn[] {
  const typeColumns: TableColumn[] = types.length === 1 ? [] : [{ kind: 'type' }];
  const properties = listPropertyColumns(model, types).slice(0, DEFAULT_PROPERTY_COUNT);
  const details: TableColumn[] = properties.length > 0 ? properties : [{ kind: 'description' }];
  return [{ kind: 'name' }, ...typeColumns, ...details, { kind: 'viewCount' }];
}

/** Without `type`, a table of the model's most frequent type. */
export function createTable(model: Model, type?: ElementType): SavedElementTable {
  const [frequentType = 'ApplicationComponent'] = countElementsByType(model).keys();
  const elementTypes = [type ?? frequentType];
  return {
    id: createId(),
    kind: 'table',
    name: formatTableTypes(elementTypes),
    elementTypes,
    columns: getDefaultColumns(model, elementTypes),
  };
}

/** The name and the columns follow the types for as long as the user has not changed them. */
export function changeElementTypes(
  model: Model,
  table: SavedElementTable,
  elementTypes: readonly ElementType[],
): SavedElementTable {
  const hasDefaultName = table.name === formatTableTypes(table.elementTypes);
  const hasDefaultColumns =
    !table.filters?.length &&
    isSameValue(table.columns, getDefaultColumns(model, table.elementTypes));
  return {
    ...table,
    elementTypes,
    name: hasDefaultName ? formatTableTypes(elementTypes) : table.name,
    columns: hasDefaultColumns ? getDefaultColumns(model, elementTypes) : table.columns,
  };
}
