import { getNameKey } from '../../model/identity';
import { getElementDisplayName, getElementNodes } from '../../model/queries/queries';
import type { Element, Model } from '../../model/records';
import type { FieldColumnKind, TableColumn } from '../../model/savedTable';
import { ELEMENT_DEFINITIONS } from '../../notation/elementTypes';

const FIELD_TITLES: Record<FieldColumnKind, string> = {
  name: 'Name',
  type: 'Type',
  description: 'Description',
  viewCount: 'Views',
};

const IDENTIFIER_NAME_PATTERN =
  /(^|[\s_-])(id|code|no|nr|number|version|port|phone|year|level)\.?$/i;

export function getColumnTitle(column: TableColumn): string {
  return column.kind === 'property' ? column.name : FIELD_TITLES[column.kind];
}

/** Equal for columns that show the same cells. */
export function getColumnKey(column: TableColumn): string {
  return column.kind === 'property' ? `property ${getNameKey(column.name)}` : column.kind;
}

/** False for a property whose name says that its numbers identify something, such as "CMDB ID". */
export function canHoldAmounts(column: TableColumn): boolean {
  return column.kind === 'property' && !IDENTIFIER_NAME_PATTERN.test(column.name.trim());
}

/** A repeated property counts by its first value, which is the one that `setProperties` sets. */
export function createPropertyReader(propertyName: string): (element: Element) => string {
  const key = getNameKey(propertyName);
  const matchesByName = new Map<string, boolean>();
  const isMatch = ({ name }: { name: string }) => {
    if (!matchesByName.has(name)) matchesByName.set(name, getNameKey(name) === key);
    return matchesByName.get(name);
  };
  return ({ properties }) => properties.find(isMatch)?.value ?? '';
}

/** The function that gives an element's text in `column`. */
export function createCellReader(
  model: Pick<Model, 'nodes'>,
  column: TableColumn,
): (element: Element) => string {
  switch (column.kind) {
    case 'name':
      return getElementDisplayName;
    case 'type':
      return ({ type }) => ELEMENT_DEFINITIONS[type].label;
    case 'description':
      return ({ description }) => description;
    case 'viewCount':
      return ({ id }) =>
        String(new Set(getElementNodes(model, id).map((node) => node.viewId)).size);
    case 'property':
      return createPropertyReader(column.name);
  }
}
