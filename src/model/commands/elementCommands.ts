import { getCenter } from '../../geometry/bounds';
import { ELEMENT_DEFINITIONS, isJunctionType, type ElementType } from '../../notation/elementTypes';
import { isToolDefaultFill } from '../appearance/toolDefaultFills';
import { getDefaultSize } from '../defaults';
import type { Draft } from './draft';
import { FREE_MAX_ELEMENT_COUNT, isElementTypeLocked } from '../limits';
import type { Element, Relationship } from '../records';
import type { Rejection } from './rejection';
import { convertToAssociations } from './associationConversion';
import {
  collectJoinedRelationships,
  createJunctionReader,
  createValidityTest,
  isAllowedFromJunctionSources,
  isRelationshipAllowed,
} from './relationshipValidity';
import { changeNodeBounds } from './geometryCommands';
import { updateRepeatedName } from './nodeLabels';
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

/** Applies the tier's limits to the addition of one element of each of `types`. */
export function validateNewElements(
  draft: Draft,
  types: readonly ElementType[],
): Rejection | undefined {
  const rejection = types.map((type) => validateUnlocked(draft, type)).find(Boolean);
  if (rejection || draft.tier !== 'free' || types.length === 0) return rejection;
  return draft.elements.size + types.length > FREE_MAX_ELEMENT_COUNT
    ? { code: 'elementLimitReached', maxElementCount: FREE_MAX_ELEMENT_COUNT }
    : undefined;
}

export const createElement: CommandHandler<'createElement'> = (
  draft,
  { id, elementType, fields = {} },
) => {
  const rejection =
    validateNewId(draft, id) ?? validateNewElements(draft, [elementType]) ?? validateTexts(fields);
  if (rejection) return rejection;

  const { label } = ELEMENT_DEFINITIONS[elementType];
  const element: Element = { id, type: elementType, name: label, description: '', properties: [] };
  draft.elements.putRecord(mergeFields(element, fields, label));
};

export const updateElement: CommandHandler<'updateElement'> = (draft, { id, fields }) => {
  const element = draft.elements.get(id);
  if (!element) return rejectMissingRecord(id);
  const rejection = validateTexts(fields, element);
  if (rejection) return rejection;

  const updated = mergeFields(element, fields, ELEMENT_DEFINITIONS[element.type].label);
  draft.elements.putRecord(updated);
  if (updated.name === element.name) return;
  for (const node of draft.nodes.findReferrers(id)) {
    const relabeled = updateRepeatedName(node, element.name, updated.name);
    if (relabeled !== node) draft.nodes.putRecord(relabeled);
  }
};

/**
 * An imported relationship can fail one test and pass another, such as a flow that the table allows
 * and Lintel does not create. It counts as invalidated when it fails a test that it used to pass.
 */
function createValidityTests(draft: Draft): ((relationship: Relationship) => boolean)[] {
  const junctions = createJunctionReader(draft);
  return [
    createValidityTest(draft),
    (relationship) => isRelationshipAllowed(draft, relationship),
    (relationship) => isAllowedFromJunctionSources(draft, relationship, junctions),
  ];
}

/** Puts `changed` in the draft, and returns the ids of the relationships that its type invalidates. */
function putRetypedElement(draft: Draft, changed: Element): string[] {
  const attached = draft.relationships.findReferrers(changed.id);
  const previousTests = createValidityTests(draft);
  const candidates = collectJoinedRelationships(draft, attached).map((relationship) => ({
    relationship,
    previousResults: previousTests.map((isValid) => isValid(relationship)),
  }));
  draft.elements.putRecord(changed);
  const tests = createValidityTests(draft);
  return candidates
    .filter(({ relationship, previousResults }) =>
      tests.some((isValid, index) => previousResults[index] && !isValid(relationship)),
    )
    .map(({ relationship }) => relationship.id);
}

/** Files state even the default fill of a layer, which would misstate the layer of the new type. */
function clearDefaultFills(draft: Draft, element: Element, elementType: ElementType): void {
  for (const node of draft.nodes.findReferrers(element.id)) {
    const hex = node.style?.fillColor?.hex;
    if (isToolDefaultFill(hex, element.type) && !isToolDefaultFill(hex, elementType))
      draft.nodes.putRecord({ ...node, style: { ...node.style, fillColor: undefined } });
  }
}

/** For a change to or from a junction, which is too small for a name and for nested nodes. */
function resetNodes(draft: Draft, elementId: string, elementType: ElementType): void {
  const size = getDefaultSize(elementType);
  for (const { id } of draft.nodes.findReferrers(elementId)) {
    const parentId = draft.nodes.get(id)?.parentId;
    for (const child of draft.nodes.findReferrers(id))
      draft.nodes.putRecord({ ...child, parentId });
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

  const hasDefaultName = element.name === ELEMENT_DEFINITIONS[element.type].label;
  const name = hasDefaultName ? ELEMENT_DEFINITIONS[elementType].label : element.name;
  const invalidIds = putRetypedElement(draft, { ...element, type: elementType, name });

  if (invalidIds.length > 0 && !shouldConvertRelationships) {
    draft.elements.putRecord(element);
    return {
      code: 'relationshipsWouldBeInvalid',
      relationshipIds: invalidIds,
    };
  }
  convertToAssociations(draft, { ids: invalidIds });
  clearDefaultFills(draft, element, elementType);
  if (isJunctionType(element.type) !== isJunctionType(elementType))
    resetNodes(draft, id, elementType);
};
