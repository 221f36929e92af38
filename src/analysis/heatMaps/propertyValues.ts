import { defineDerivedValue, type TableUpdate } from '../../model/collections/derivedValues';
import { getNameKey } from '../../model/identity';
import type { IdMap } from '../../model/ids';
import { rankByFrequency } from '../../model/queries/sorting';
import { getViewElements } from '../../model/queries/viewElements';
import type { Element, Model } from '../../model/records';
import { createPropertyReader } from '../tables/columns';
import { createValueParser, type ValueParser } from '../values/valueParser';

/** One property across the whole model, so that every view reads and colours it alike. */
export interface PropertyValues {
  /** Without the elements whose value is blank. */
  textsByElementId: IdMap<string>;
  parser: ValueParser;
  /** The name keys of the distinct texts, the most frequent first. */
  getValueKeys(): ReadonlySet<string>;
}

function readPropertyValues(model: Model, name: string): PropertyValues {
  const readText = createPropertyReader(name);
  const textsByElementId = new Map<string, string>();
  for (const element of model.elements.values()) {
    const text = readText(element).trim();
    if (text !== '') textsByElementId.set(element.id, text);
  }
  const texts = [...textsByElementId.values()];
  let valueKeys: ReadonlySet<string> | undefined;
  return {
    textsByElementId,
    parser: createValueParser(texts),
    getValueKeys: () => (valueKeys ??= new Set(getSpellingsByKey(texts).keys())),
  };
}

function isPropertyChanged(
  name: string,
  { previousTable, changes }: TableUpdate<Element>,
): boolean {
  const readText = createPropertyReader(name);
  const getText = (element: Element | undefined) => (element ? readText(element) : '');
  return [...changes].some(([id, element]) => getText(element) !== getText(previousTable.get(id)));
}

/** The values that have been read, by property name. An edit drops those that it changes. */
const getValueCache = defineDerivedValue<Element, Map<string, PropertyValues>>({
  create: () => new Map(),
  update: (cache, tableUpdate) =>
    new Map([...cache].filter(([name]) => !isPropertyChanged(name, tableUpdate))),
});

/** The same object for as long as no edit changes the property on any element. */
export function getPropertyValues(model: Model, propertyName: string): PropertyValues {
  const cache = getValueCache(model.elements);
  const values = cache.get(propertyName) ?? readPropertyValues(model, propertyName);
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
