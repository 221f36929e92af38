import { rankByFrequency } from '../appearance/propertyColoring';
import type { Model, Property } from '../records';
import { createTextMatcher } from '../queries/textSearch';

const MAX_SUGGESTION_COUNT = 4;

/** A renamed property no longer belongs to its imported definition. Other languages are kept. */
function mergeProperty(previous: Property, name: string, value: string): Property {
  if (name === previous.name) return { ...previous, value };
  const { valueTranslations } = previous;
  return { name, value, ...(valueTranslations && { valueTranslations }) };
}

/** Replaces `previous` with the entered name and value, or appends them when it is not in the list. */
export function setProperty(
  properties: readonly Property[],
  previous: Property | undefined,
  entered: Pick<Property, 'name' | 'value'>,
): Property[] {
  const name = entered.name === previous?.name ? entered.name : entered.name.trim();
  const value = entered.value === previous?.value ? entered.value : entered.value.trim();
  if (!previous || !properties.includes(previous)) return [...properties, { name, value }];
  return properties.map((property) =>
    property === previous ? mergeProperty(previous, name, value) : property,
  );
}

export function collectProperties(model: Model): Property[] {
  const { canvas, elements, relationships, views } = model;
  return [canvas, ...elements.values(), ...relationships.values(), ...views.values()].flatMap(
    (record) => record.properties,
  );
}

/** The most used of `texts` that complete `typedText`, which keeps the spelling alike across a model. */
export function getSuggestions(texts: readonly string[], typedText: string): string[] {
  const matches = createTextMatcher(typedText);
  return rankByFrequency(texts)
    .filter((text) => text !== typedText && matches(text))
    .slice(0, MAX_SUGGESTION_COUNT);
}
