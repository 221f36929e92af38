import { appendToGroup } from '../queries/references';
import { TABLE_NAMES, type Model, type PropertyDefinition } from '../records';
import { getProperties, type ComparedRecord } from './fields';
import { isSameValue } from './isSameValue';

/** An exchange export writes each specialization as a property of this name. */
const SPECIALIZATION_PROPERTY_NAME = 'Specialization';

/** True for the definition that an export generates for a property without one. */
export function isImplicit({ type, description, nameTranslations }: PropertyDefinition): boolean {
  return type === 'string' && description === '' && !nameTranslations?.others.length;
}

/** What the explicit definitions of each name say, without the ids, which every export assigns anew. */
function getContentsByName({ canvas }: Model): Map<string, unknown[]> {
  const contentsByName = new Map<string, unknown[]>();
  for (const { name } of canvas.propertyDefinitions) contentsByName.set(name, []);
  for (const definition of canvas.propertyDefinitions.filter((item) => !isImplicit(item))) {
    const { name, type, description, nameTranslations, descriptionTranslations } = definition;
    const languages = [nameTranslations?.others ?? [], descriptionTranslations?.others ?? []];
    appendToGroup(contentsByName, name, [type, description, languages]);
  }
  return contentsByName;
}

function deleteUsedNames(names: Set<string>, model: Model): void {
  function visitRecord(record: ComparedRecord): void {
    for (const { name } of getProperties(record)) names.delete(name);
  }

  if (model.specializations.size > 0) names.delete(SPECIALIZATION_PROPERTY_NAME);
  visitRecord(model.canvas);
  for (const table of TABLE_NAMES) if (names.size > 0) model[table].forEach(visitRecord);
}

/**
 * The names of the properties whose definitions differ. An implicit definition that only one model
 * has counts only when neither uses the property, because it otherwise comes and goes with the values.
 */
export function findRedefinedNames(before: Model, after: Model): string[] {
  if (before.canvas.propertyDefinitions === after.canvas.propertyDefinitions) return [];
  const [previous, next] = [getContentsByName(before), getContentsByName(after)];
  const names = [...new Set([...next.keys(), ...previous.keys()])];
  const unusedNames = new Set(names.filter((name) => previous.has(name) !== next.has(name)));
  deleteUsedNames(unusedNames, before);
  deleteUsedNames(unusedNames, after);
  return names.filter(
    (name) => unusedNames.has(name) || !isSameValue(previous.get(name) ?? [], next.get(name) ?? []),
  );
}
