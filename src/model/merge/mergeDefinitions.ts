import { findRedefinedNames } from '../comparison/definitions';
import type { Difference } from '../comparison/differences';
import { getDefinitionName } from '../comparison/fields';
import { deriveId } from '../ids';
import type { PropertyDefinition } from '../records';
import type { Sides } from './planMerge';

type Definitions = readonly PropertyDefinition[];

/** `definitions`, then `added` under ids that are free. */
function appendDefinitions(definitions: Definitions, added: Definitions): Definitions {
  const ids = new Set(definitions.map(({ id }) => id));
  return definitions.concat(
    added.map((item) => (ids.has(item.id) ? { ...item, id: deriveId(item.id, item.name) } : item)),
  );
}

/** `definitions` with what `source` has for each of `names`. A replaced one keeps its id and its index. */
export function copyDefinitions(
  definitions: Definitions,
  source: Definitions,
  names: readonly string[],
): Definitions {
  const pending = source.filter(({ name }) => names.includes(name));
  const replaced = definitions.flatMap((definition) => {
    if (!names.includes(definition.name)) return [definition];
    const index = pending.findIndex(({ name }) => name === definition.name);
    return index === -1
      ? []
      : pending.splice(index, 1).map((item) => ({ ...item, id: definition.id }));
  });
  return appendDefinitions(replaced, pending);
}

/** Our definitions, with those of the file that `differences` name and those of its new properties. */
export function mergeDefinitions(
  { ours, theirs, takesFileOrder }: Sides,
  differences: readonly Difference[],
): Definitions {
  const [own, incoming] = [ours.canvas.propertyDefinitions, theirs.canvas.propertyDefinitions];
  const takenNames = differences.flatMap(({ field = '' }) => getDefinitionName(field) ?? []);
  const keptNames = findRedefinedNames(ours, theirs).filter((name) => !takenNames.includes(name));
  if (takesFileOrder && theirs.canvas.originalFormat !== 'archi')
    return copyDefinitions(incoming, own, keptNames);

  const knownNames = new Set([...keptNames, ...own.map(({ name }) => name)]);
  const newNames = incoming.map(({ name }) => name).filter((name) => !knownNames.has(name));
  return copyDefinitions(own, incoming, [...takenNames, ...newNames]);
}
