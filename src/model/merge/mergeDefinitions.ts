import { deriveId } from '../ids';
import type { PropertyDefinition } from '../records';
import type { Sides } from './planMerge';

type Definitions = readonly PropertyDefinition[];

/** `definitions`, then those of `others` with a new name, under ids that are free. */
function appendDefinitions(definitions: Definitions, others: Definitions): Definitions {
  const names = new Set(definitions.map(({ name }) => name));
  const ids = new Set(definitions.map(({ id }) => id));
  const added = others
    .filter(({ name }) => !names.has(name))
    .map((item) => (ids.has(item.id) ? { ...item, id: deriveId(item.id, item.name) } : item));
  return [...definitions, ...added];
}

/** True for the definition that an export generates for a property without one. */
function isImplicit({ type, description, nameTranslations }: PropertyDefinition): boolean {
  return type === 'string' && description === '' && !nameTranslations?.others.length;
}

/** No definition loses its type or texts, which some tools do not write. */
export function mergeDefinitions({ ours, theirs, takesFileOrder }: Sides): Definitions {
  const [own, incoming] = [ours.canvas.propertyDefinitions, theirs.canvas.propertyDefinitions];
  if (!takesFileOrder || theirs.canvas.originalFormat === 'archi')
    return appendDefinitions(own, incoming);

  const explicit = own.filter((definition) => !isImplicit(definition));
  const ordered = incoming.map((definition) => {
    const sameNameDefinitions = explicit.filter(({ name }) => name === definition.name);
    const kept =
      sameNameDefinitions.find(({ id }) => id === definition.id) ?? sameNameDefinitions[0];
    return kept && isImplicit(definition) ? { ...kept, id: definition.id } : definition;
  });
  return appendDefinitions(ordered, explicit);
}
