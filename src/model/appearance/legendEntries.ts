import { ELEMENT_DEFINITIONS, isElementType, type ElementType } from '../../notation/elementTypes';
import { LAYERS } from '../../notation/layers';
import { RELATIONSHIP_DEFINITIONS, type RelationshipType } from '../../notation/relationshipTypes';
import { getViewConnections } from '../queries/queries';
import { sortByText } from '../queries/sorting';
import { getViewElements } from '../queries/viewElements';
import type { Element, Model, Relationship } from '../records';
import type { LegendOptions } from './style';

export interface LegendEntry {
  type: ElementType | RelationshipType;
  label: string;
  /** The image of a specialization. */
  imageId?: string;
}

function createEntry(
  model: Model,
  { type, specializationId }: Element | Relationship,
  options: LegendOptions,
): LegendEntry | undefined {
  const specialization = model.specializations.get(specializationId);
  if (specialization) {
    const isListed = isElementType(type)
      ? options.hasElementSpecializations
      : options.hasRelationshipSpecializations;
    return isListed
      ? { type, label: specialization.name, imageId: specialization.imageId }
      : undefined;
  }
  const isListed = isElementType(type) ? options.hasElements : options.hasRelationships;
  const { label } = isElementType(type)
    ? ELEMENT_DEFINITIONS[type]
    : RELATIONSHIP_DEFINITIONS[type];
  return isListed ? { type, label } : undefined;
}

function getRank({ type }: LegendEntry, { sortOrder }: LegendOptions): number {
  if (!isElementType(type)) return LAYERS.length;
  return sortOrder === 'name' ? 0 : LAYERS.indexOf(ELEMENT_DEFINITIONS[type].layer);
}

/** Each type and specialization on the view once, with the relationships last. `conceptIds` limits them to those concepts. */
export function getLegendEntries(
  model: Model,
  viewId: string,
  options: LegendOptions,
  conceptIds?: ReadonlySet<string>,
): LegendEntry[] {
  const relationships = getViewConnections(model, viewId).flatMap(
    ({ relationshipId }) => model.relationships.get(relationshipId) ?? [],
  );
  const entries = new Map<string, LegendEntry>();
  for (const concept of [...getViewElements(model, viewId), ...relationships]) {
    if (conceptIds && !conceptIds.has(concept.id)) continue;
    const entry = createEntry(model, concept, options);
    if (entry) entries.set(`${entry.type} ${entry.label}`, entry);
  }
  return sortByText(entries.values(), ({ label }) => label).sort(
    (first, second) => getRank(first, options) - getRank(second, options),
  );
}
