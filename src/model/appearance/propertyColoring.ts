import { FILL_COLORS } from './fillColors';
import type { Model } from '../records';
import { sortByText } from '../queries/sorting';
import { getViewElements } from '../queries/viewElements';

export interface PropertyLegend {
  propertyName: string;
  /** In alphabetical order. */
  entries: { value: string; hex: string }[];
  /** The number of rarer values for which no distinct colour is left. */
  omittedValueCount: number;
}

/** The distinct texts that are not blank, the most frequent first and ties in alphabetical order. */
export function rankByFrequency(texts: readonly string[]): string[] {
  const counts = new Map<string, number>();
  for (const text of texts) {
    if (text.trim() !== '') counts.set(text, (counts.get(text) ?? 0) + 1);
  }
  return sortByText(counts, ([text]) => text)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([text]) => text);
}

/** The names of the properties that have a value on an element of the view, the most used first. */
export function getColorablePropertyNames(model: Model, viewId: string): string[] {
  return rankByFrequency(
    getViewElements(model, viewId).flatMap(({ properties }) =>
      properties.filter(({ value }) => value.trim() !== '').map(({ name }) => name),
    ),
  );
}

/** Undefined when the view is not coloured by a property. A repeated property counts by its first value. */
export function getPropertyLegend(model: Model, viewId: string): PropertyLegend | undefined {
  const propertyName = model.views.get(viewId)?.colorPropertyName;
  if (propertyName === undefined) return undefined;

  const values = rankByFrequency(
    getViewElements(model, viewId).map(
      ({ properties }) => properties.find(({ name }) => name === propertyName)?.value ?? '',
    ),
  );
  const coloredValues = sortByText(values.slice(0, FILL_COLORS.length), (value) => value);
  const entries = FILL_COLORS.flatMap(({ hex }, index) => {
    const value = coloredValues[index];
    return value === undefined ? [] : [{ value, hex }];
  });
  return { propertyName, entries, omittedValueCount: values.length - entries.length };
}
