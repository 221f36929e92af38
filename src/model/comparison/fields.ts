import type { Style } from '../appearance/style';
import type { Canvas, ModelRecord, Property, PropertyDefinition } from '../records';
import { findChangedKeys, isSameValue } from './isSameValue';
import { isPropertyOrderChanged } from './ordering';

/**
 * The unit in which records are compared and merged: a record key, a group of keys such as
 * `position`, `property:` or `definition:` and a property name, `style:` and a style key, or one of
 * ORDER_FIELDS.
 */
export type Field = string;

export type ComparedRecord = ModelRecord | Canvas;

const PROPERTY_PREFIX = 'property:';
export const DEFINITION_PREFIX = 'definition:';
const STYLE_PREFIX = 'style:';

/** Of the canvas, of a view's nodes and connections, and of any record with properties. */
const ORDER_FIELDS: readonly Field[] = [
  'viewOrder',
  'stacking',
  'connectionStacking',
  'propertyOrder',
];

/** Keys whose values only make sense together. */
const KEYS_BY_FIELD: Partial<Record<Field, string[]>> = {
  name: ['name', 'nameTranslations'],
  description: ['description', 'descriptionTranslations'],
  label: ['label', 'labelTranslations'],
  ends: ['sourceId', 'targetId'],
  position: ['x', 'y', 'parentId'],
  size: ['width', 'height'],
  route: ['joints', 'sourceAttachment', 'targetAttachment'],
};

const FIELDS_BY_KEY = new Map(
  Object.entries(KEYS_BY_FIELD).flatMap(([field, keys = []]) => keys.map((key) => [key, field])),
);

/** Settings of this device's copy, numbers that every import assigns anew, and what `findRedefinedNames` compares. */
const UNCOMPARED_KEYS = new Set([
  'id',
  'exchangeId',
  'originalFormat',
  'snapToGrid',
  'gridSize',
  'savedTables',
  'categoryColors',
  'propertyDefinitions',
  'hasDerivedId',
  'sortIndex',
  'zIndex',
]);

/** What an absent key means. One format writes these values out, and another omits them. */
const DEFAULT_VALUES: Partial<Record<string, unknown>> = {
  accessType: 'access',
  influenceModifier: '',
  isDirected: false,
};

function getValue(record: object | undefined, key: string): unknown {
  return (record as Record<string, unknown> | undefined)?.[key];
}

export function getProperties(record: ComparedRecord): readonly Property[] {
  return ('properties' in record && record.properties) || [];
}

function getStyle(record: ComparedRecord): Style | undefined {
  return 'style' in record ? record.style : undefined;
}

export function getPropertyName(field: Field): string | undefined {
  return field.startsWith(PROPERTY_PREFIX) ? field.slice(PROPERTY_PREFIX.length) : undefined;
}

export function getDefinitionName(field: Field): string | undefined {
  return field.startsWith(DEFINITION_PREFIX) ? field.slice(DEFINITION_PREFIX.length) : undefined;
}

export function getNamedDefinitions(record: ComparedRecord, name: string): PropertyDefinition[] {
  const definitions = 'propertyDefinitions' in record ? record.propertyDefinitions : [];
  return definitions.filter((definition) => definition.name === name);
}

export function isStyleField(field: Field): boolean {
  return field.startsWith(STYLE_PREFIX);
}

/** An imported record can have several properties of one name. */
export function getNamedProperties(record: ComparedRecord, name: string): Property[] {
  return getProperties(record).filter((property) => property.name === name);
}

/** False for an absent value and for an empty text or list. An order always has a value. */
export function hasFieldValue(record: ComparedRecord | undefined, field: Field): boolean {
  if (!record) return false;
  if (ORDER_FIELDS.includes(field)) return true;
  const name = getPropertyName(field);
  if (name !== undefined) return getNamedProperties(record, name).length > 0;
  const definedName = getDefinitionName(field);
  if (definedName !== undefined) return getNamedDefinitions(record, definedName).length > 0;
  const values = isStyleField(field)
    ? [getValue(getStyle(record), field.slice(STYLE_PREFIX.length))]
    : (KEYS_BY_FIELD[field] ?? [field]).map((key) => getValue(record, key));
  return values.flat().some((value) => value !== undefined && value !== '');
}

/** A property's definition is not compared, because every export numbers the definitions anew. */
function findChangedPropertyNames(before: ComparedRecord, after: ComparedRecord): string[] {
  const getValues = (record: ComparedRecord, name: string) =>
    getNamedProperties(record, name).map(({ value, valueTranslations }) => [
      value,
      valueTranslations,
    ]);
  const properties = [...getProperties(after), ...getProperties(before)];
  return [...new Set(properties.map(({ name }) => name))].filter(
    (name) => !isSameValue(getValues(before, name), getValues(after, name)),
  );
}

function findChangedPropertyFields(before: ComparedRecord, after: ComparedRecord): Field[] {
  const fields = findChangedPropertyNames(before, after).map((name) => PROPERTY_PREFIX + name);
  const isReordered = isPropertyOrderChanged(getProperties(before), getProperties(after));
  return isReordered ? [...fields, 'propertyOrder'] : fields;
}

function isDefaultInBoth(before: ComparedRecord, after: ComparedRecord, key: string): boolean {
  const fallback = DEFAULT_VALUES[key];
  return (
    fallback !== undefined &&
    (getValue(before, key) ?? fallback) === (getValue(after, key) ?? fallback)
  );
}

function getKeyFields(before: ComparedRecord, after: ComparedRecord, key: string): Field[] {
  if (key === 'properties') return findChangedPropertyFields(before, after);
  if (key === 'style')
    return findChangedKeys(getStyle(before) ?? {}, getStyle(after) ?? {}).map(
      (styleKey) => STYLE_PREFIX + styleKey,
    );
  if (UNCOMPARED_KEYS.has(key) || isDefaultInBoth(before, after, key)) return [];
  return [FIELDS_BY_KEY.get(key) ?? key];
}

export function findChangedFields(before: ComparedRecord, after: ComparedRecord): Field[] {
  const keys = findChangedKeys(before, after);
  const firstKey = keys[0];
  if (firstKey === undefined) return keys;
  if (keys.length === 1) return getKeyFields(before, after, firstKey);
  return [...new Set(keys.flatMap((key) => getKeyFields(before, after, key)))];
}

function copyKeys<Item extends object>(target: Item, source: object | undefined, keys: string[]) {
  const entries = Object.entries({
    ...target,
    ...Object.fromEntries(keys.map((key) => [key, getValue(source, key)])),
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined)) as Item;
}

/** The properties of that name take the index of the first one that they replace, or go last. */
function copyProperties(target: ComparedRecord, source: ComparedRecord, name: string): Property[] {
  const properties = getProperties(target);
  const others = properties.filter((property) => property.name !== name);
  const firstIndex = properties.findIndex((property) => property.name === name);
  const index = firstIndex === -1 ? others.length : firstIndex;
  return [...others.slice(0, index), ...getNamedProperties(source, name), ...others.slice(index)];
}

/** `target` with the value that `source` has in `field`. */
export function copyField<Item extends ComparedRecord>(
  target: Item,
  source: Item,
  field: Field,
): Item {
  const name = getPropertyName(field);
  if (name !== undefined) {
    const copy = { ...target, properties: copyProperties(target, source, name) };
    const hasSourceProperties = findChangedPropertyFields(copy, source).length === 0;
    return hasSourceProperties ? copyKeys(target, source, ['properties']) : copy;
  }
  if (!isStyleField(field)) return copyKeys(target, source, KEYS_BY_FIELD[field] ?? [field]);
  const keys = [field.slice(STYLE_PREFIX.length)];
  const style = copyKeys(getStyle(target) ?? {}, getStyle(source), keys);
  return copyKeys(target, Object.keys(style).length > 0 ? { style } : undefined, ['style']);
}
