import { defineDerivedValue, type TableUpdate } from '../../model/collections/derivedValues';
import { getNameKey } from '../../model/identity';
import { countTexts, rankByFrequency } from '../../model/queries/sorting';
import { getViewElements } from '../../model/queries/viewElements';
import type { Element, Model } from '../../model/records';
import { createPropertyReader } from '../tables/columns';
import { createValueParser, keepsParser, type ValueParser } from '../values/valueParser';

/** One property across the whole model, so that every view reads and colours it alike. */
export interface PropertyValues {
  parser: ValueParser;
  /** The trimmed value. Empty for an element without one, and for a missing element. */
  getText(elementId: string | undefined): string;
  /** How many elements have each text that is not blank. */
  getTextCounts(): ReadonlyMap<string, number>;
  /** The name keys of those texts. */
  getValueKeys(): ReadonlySet<string>;
}

/** Reads all of `elements` only without `parser`, and on the first call of `getTextCounts`. */
function readPropertyValues(
  elements: Model['elements'],
  name: string,
  parser?: ValueParser,
): PropertyValues {
  const readText = createPropertyReader(name);
  const listTexts = () => Array.from(elements.values(), (element) => readText(element).trim());
  let textCounts: ReadonlyMap<string, number> | undefined;
  let valueKeys: ReadonlySet<string> | undefined;
  const getTextCounts = () => (textCounts ??= countTexts(listTexts()));
  return {
    parser: parser ?? createValueParser(listTexts()),
    getText(elementId) {
      const element = elements.get(elementId);
      return element ? readText(element).trim() : '';
    },
    getTextCounts,
    getValueKeys: () => (valueKeys ??= new Set(Array.from(getTextCounts().keys(), getNameKey))),
  };
}

/** Undefined when the edit can change the property's notation, so that it is read anew. */
function updatePropertyValues(
  name: string,
  values: PropertyValues,
  { table, changes }: TableUpdate<Element>,
): PropertyValues | undefined {
  const updated = readPropertyValues(table, name, values.parser);
  const changedIds = [...changes.keys()].filter((id) => values.getText(id) !== updated.getText(id));
  if (changedIds.length === 0) return values;
  const isParserKept = changedIds.every((id) =>
    keepsParser(values.parser, values.getText(id), updated.getText(id)),
  );
  return isParserKept ? updated : undefined;
}

/** The values that have been read, by property name. */
const getValueCache = defineDerivedValue<Element, Map<string, PropertyValues>>({
  create: () => new Map(),
  update(cache, tableUpdate) {
    const updatedCache = new Map<string, PropertyValues>();
    cache.forEach((values, name) => {
      const updated = updatePropertyValues(name, values, tableUpdate);
      if (updated) updatedCache.set(name, updated);
    });
    return updatedCache;
  },
});

/** The same object for as long as no edit changes the property on any element. */
export function getPropertyValues(model: Model, propertyName: string): PropertyValues {
  const cache = getValueCache(model.elements);
  const values = cache.get(propertyName) ?? readPropertyValues(model.elements, propertyName);
  cache.set(propertyName, values);
  return values;
}

/** The most frequent spelling of each of `texts`, by name key. */
export function getSpellingsByKey(texts: readonly string[]): Map<string, string> {
  const spellings = new Map<string, string>();
  for (const text of rankByFrequency(texts)) {
    if (!spellings.has(getNameKey(text))) spellings.set(getNameKey(text), text);
  }
  return spellings;
}

/** The names of the properties that have a value on an element of the view, the most used first. */
export function getColorablePropertyNames(model: Model, viewId: string): string[] {
  const names = getViewElements(model, viewId).flatMap(({ properties }) =>
    properties.filter(({ value }) => value.trim() !== '').map(({ name }) => name),
  );
  return [...getSpellingsByKey(names).values()];
}
