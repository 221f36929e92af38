import { getCenter } from '../../geometry/bounds';
import { ELEMENT_DEFINITIONS, isJunctionType, type ElementType } from '../../notation/elementTypes';
import { getDefaultSize } from '../defaults';
import type { Draft } from './draft';
import { FREE_MAX_ELEMENT_COUNT, isElementTypeLocked } from '../limits';
import type { Element, Relationship } from '../records';
import type { Rejection } from './rejection';
import { getValidTypes } from './relationshipValidity';
import { changeNodeBounds } from './geometryCommands';
import { changeRelationshipType } from './relationshipCommands';
import {
  mergeFields,
  rejectMissingRecord,
  validateNewId,
  validateTexts,
  type CommandHandler,
} from './validation';

function validateUnlocked(draft: Draft, elementType: ElementType): Rejection | undefined {
  return isElementTypeLocked(elementType, draft.tier)
    ? { code: 'elementTypeLocked', elementType }
    : undefined;
}

function validateElementCount(draft: Draft): Rejection | undefined {
  const isFull = draft.tier === 'free' && draft.elements.size >= FREE_MAX_ELEMENT_COUNT;
  return isFull
    ? { code: 'elementLimitReached', maxElementCount: FREE_MAX_ELEMENT_COUNT }
    : undefined;
}

export const createElement: CommandHandler<'createElement'> = (
  draft,
  { id, elementType, fields = {} },
) => {
  const rejection =
    validateNewId(draft, id) ??
    validateUnlocked(draft, elementType) ??
    validateElementCount(draft) ??
    validateTexts(fields);
  if (rejection) return rejection;

  const { label } = ELEMENT_DEFINITIONS[elementType];
  const element: Element = { id, type: elementType, name: label, description: '', properties: [] };
  draft.elements.put(mergeFields(element, fields, label));
};

export const updateElement: CommandHandler<'updateElement'> = (draft, { id, fields }) => {
  const element = draft.elements.get(id);
  if (!element) return rejectMissingRecord(id);
  const rejection = validateTexts(fields, element);
  if (rejection) return rejection;

  draft.elements.put(mergeFields(element, fields, ELEMENT_DEFINITIONS[element.type].label));
};

function getValidRelationships(draft: Draft, elementId: string): Relationship[] {
  return draft.relationships
    .findReferrers(elementId)
    .filter((relationship) => getValidTypes(draft, relationship).includes(relationship.type));
}

/** For a change to or from a junction, which is too small for a name and for nested nodes. */
function resetNodes(draft: Draft, elementId: string, elementType: ElementType): void {
  const size = getDefaultSize(elementType);
  for (const { id } of draft.nodes.findReferrers(elementId)) {
    const parentId = draft.nodes.get(id)?.parentId;
    for (const child of draft.nodes.findReferrers(id)) draft.nodes.put({ ...child, parentId });
  }
  changeNodeBounds(draft, draft.nodes.findReferrers(elementId), (node) => {
    const center = getCenter(node);
    return { x: center.x - size.width / 2, y: center.y - size.height / 2, ...size };
  });
}

export const changeElementType: CommandHandler<'changeElementType'> = (
  draft,
  { id, elementType, shouldConvertRelationships },
) => {
  const element = draft.elements.get(id);
  if (!element) return rejectMissingRecord(id);
  const rejection = validateUnlocked(draft, elementType);
  if (rejection) return rejection;

  const validBefore = getValidRelationships(draft, id);
  const hasDefaultName = element.name === ELEMENT_DEFINITIONS[element.type].label;
  const name = hasDefaultName ? ELEMENT_DEFINITIONS[elementType].label : element.name;
  draft.elements.put({ ...element, type: elementType, name });
  const validAfter = new Set(getValidRelationships(draft, id));
  const invalidated = validBefore.filter((relationship) => !validAfter.has(relationship));

  if (invalidated.length > 0 && !shouldConvertRelationships) {
    draft.elements.put(element);
    return {
      code: 'relationshipsWouldBeInvalid',
      relationshipIds: invalidated.map((relationship) => relationship.id),
    };
  }
  for (const relationship of invalidated)
    draft.relationships.put(changeRelationshipType(relationship, 'association'));
  if (isJunctionType(element.type) !== isJunctionType(elementType))
    resetNodes(draft, id, elementType);
};
