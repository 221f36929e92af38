import { getNameKey } from '../../model/identity';
import type { IdMap } from '../../model/ids';
import { rankByFrequency } from '../../model/queries/sorting';
import { getViewElements } from '../../model/queries/viewElements';
import type { Model } from '../../model/records';
import { createCellReader } from '../tables/columns';
import { createValueParser, type ValueParser } from '../values/valueParser';

/** One property across the whole model, so that every view reads and colours it alike. */
export interface PropertyValues {
  /** Without the elements whose value is blank. */
  textsByElementId: IdMap<string>;
  parser: ValueParser;
}

/** Tables are immutable, so the values stay valid for as long as their table is reachable. */
const valuesByTable = new WeakMap<Model['elements'], Map<string, PropertyValues>>();

function readPropertyValues(model: Model, name: string): PropertyValues {
  const readText = createCellReader(model, { kind: 'property', name });
  const textsByElementId = new Map<string, string>();
  for (const element of model.elements.values()) {
    const text = readText(element).trim();
    if (text !== '') textsByElementId.set(element.id, text);
  }
  return { textsByElementId, parser: createValueParser([...textsByElementId.values()]) };
}

export function getPropertyValues(model: Model, propertyName: string): PropertyValues {
  const valuesByName = valuesByTable.get(model.elements) ?? new Map<string, PropertyValues>();
  const values = valuesByName.get(propertyName) ?? readPropertyValues(model, propertyName);
  valuesByTable.set(model.elements, valuesByName.set(propertyName, values));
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
