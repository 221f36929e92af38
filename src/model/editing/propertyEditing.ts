import type { Command } from '../commands/command';
import { isSameName } from '../identity';
import type { Model, Property } from '../records';
import { rankByFrequency } from '../queries/sorting';
import { createTextMatcher } from '../queries/textSearch';
import { buildUpdateCommand, findPropertyOwner } from './recordEditing';

const MAX_SUGGESTION_COUNT = 4;

/** A renamed property no longer belongs to its imported definition. Other languages are kept. */
function mergeProperty(previous: Property, name: string, value: string): Property {
  if (name === previous.name) return { ...previous, value };
  const { valueTranslations } = previous;
  return { name, value, ...(valueTranslations && { valueTranslations }) };
}

function getProperties(model: Model, ownerId: string): readonly Property[] {
  return findPropertyOwner(model, ownerId)?.properties ?? [];
}

interface PropertyEntry extends Pick<Property, 'name' | 'value'> {
  /** The property being edited. Without it, the entry sets the property of its name. */
  previous?: Property;
}

/** The property, other than the one being edited, that already has the name of `entry`. */
export function findPropertyWithSameName(
  properties: readonly Property[],
  { name, previous }: Omit<PropertyEntry, 'value'>,
): Property | undefined {
  if (previous && isSameName(previous.name, name)) return undefined;
  return properties.find((property) => isSameName(property.name, name));
}

function applyEntry(properties: readonly Property[], entry: PropertyEntry): Property[] {
  const previous = properties.find((property) => property === entry.previous);
  const replaced = previous ?? properties.find(({ name }) => isSameName(name, entry.name));
  const value = entry.value === replaced?.value ? entry.value : entry.value.trim();
  if (!replaced) return [...properties, { name: entry.name.trim(), value }];
  const name = previous && entry.name !== previous.name ? entry.name.trim() : replaced.name;
  return properties.map((property) =>
    property === replaced ? mergeProperty(replaced, name, value) : property,
  );
}

export function applyPropertyEntries(
  properties: readonly Property[],
  entries: readonly PropertyEntry[],
): readonly Property[] {
  return entries.reduce(applyEntry, properties);
}

/** Sets each entry on the canvas or record `ownerId`. Other properties keep their values and order. */
export function setProperties(
  model: Model,
  ownerId: string,
  entries: readonly PropertyEntry[],
): Command[] {
  if (entries.length === 0) return [];
  const properties = applyPropertyEntries(getProperties(model, ownerId), entries);
  return [buildUpdateCommand(model, ownerId, { properties })];
}

export function deleteProperty(model: Model, ownerId: string, property: Property): Command[] {
  const properties = getProperties(model, ownerId).filter((other) => other !== property);
  return [buildUpdateCommand(model, ownerId, { properties })];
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
