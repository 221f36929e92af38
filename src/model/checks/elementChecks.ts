import { ELEMENT_DEFINITIONS, isJunctionType } from '../../notation/elementTypes';
import { getElementKey } from '../identity';
import { getAttachedRelationships, getElementDisplayName } from '../queries/queries';
import type { Element, Model } from '../records';
import { appendToGroup, collectReferencedIds } from '../queries/references';
import type { Finding } from './finding';

export function findDuplicateElements(model: Model): Finding[] {
  const elementsByKey = new Map<string, Element[]>();
  for (const element of model.elements.values()) {
    if (element.name.trim() !== '' && !isJunctionType(element.type))
      appendToGroup(elementsByKey, getElementKey(element), element);
  }
  return [...elementsByKey.values()].flatMap((elements): Finding[] => {
    const [first, second] = elements;
    if (!first || !second) return [];
    const typeLabel = ELEMENT_DEFINITIONS[first.type].label.toLowerCase();
    const message = `${elements.length} elements of type ${typeLabel} are named “${first.name.trim()}”. Merge them, or rename them.`;
    return [{ rule: 'duplicate-element', recordIds: elements.map(({ id }) => id), message }];
  });
}

export function findUnusedElements(model: Model): Finding[] {
  const drawnIds = collectReferencedIds(model.nodes, ({ elementId }) => elementId);
  return [...model.elements.values()]
    .filter(({ id }) => !drawnIds.has(id))
    .map((element) => ({
      rule: 'unused-element',
      recordIds: [element.id],
      message: `“${getElementDisplayName(element)}” is in the model, but no view shows it.`,
      // With relationships, deleting it would also change other elements, so no fix is clear.
      fix:
        getAttachedRelationships(model, element.id).length > 0
          ? undefined
          : {
              label: 'Delete from model',
              commands: [{ type: 'deleteRecords', ids: [element.id] }],
            },
    }));
}
