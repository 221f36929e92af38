import {
  ELEMENT_TYPES,
  getLayer,
  isJunctionType,
  type ElementType,
} from '../../notation/elementTypes';
import { LAYERS } from '../../notation/layers';
import { getCreatableTypes } from '../../notation/relationshipRanking';
import { getViewpointTypes } from '../../notation/viewpoints';
import { getAttachedRelationships, getViewNodes } from '../queries/queries';
import type { Model } from '../records';

/** The distinct elements among `ids` that the view lacks and its viewpoint allows. */
export function selectAddableElementIds(
  model: Model,
  viewId: string,
  ids: readonly string[],
): string[] {
  const shownIds = new Set(getViewNodes(model, viewId).map(({ elementId }) => elementId));
  const allowedTypes = getViewpointTypes(model.views.get(viewId)?.viewpoint);
  return [...new Set(ids)]
    .flatMap((id) => model.elements.get(id) ?? [])
    .filter(({ id, type }) => !shownIds.has(id) && (allowedTypes?.has(type) ?? true))
    .map(({ id }) => id);
}

/** The elements related to those of `nodeIds` that can be added to the view. */
export function findRelatedElementIds(
  model: Model,
  viewId: string,
  nodeIds: readonly string[],
): string[] {
  const neighborIds = nodeIds
    .flatMap((id) => model.nodes.get(id)?.elementId ?? [])
    .flatMap((elementId) => getAttachedRelationships(model, elementId))
    .flatMap(({ sourceId, targetId }) => [sourceId, targetId]);
  return selectAddableElementIds(model, viewId, neighborIds);
}

/**
 * Splits the element types by whether a relationship other than association can join them to
 * `sourceType`, in either direction. The source's layer comes first, then the nearest layers,
 * the lower before the higher.
 */
export function getRelatableTypes(sourceType: ElementType): {
  specificTypes: ElementType[];
  associationOnlyTypes: ElementType[];
} {
  const getLayerIndex = (type: ElementType) => LAYERS.indexOf(getLayer(type));
  const sourceIndex = isJunctionType(sourceType)
    ? LAYERS.indexOf('business')
    : getLayerIndex(sourceType);
  const getDistance = (type: ElementType) => Math.abs(getLayerIndex(type) - sourceIndex);
  const isSpecific = (type: ElementType) =>
    [...getCreatableTypes(sourceType, type), ...getCreatableTypes(type, sourceType)].some(
      (relationshipType) => relationshipType !== 'association',
    );
  return {
    specificTypes: ELEMENT_TYPES.filter(isSpecific).sort(
      (first, second) =>
        getDistance(first) - getDistance(second) || getLayerIndex(second) - getLayerIndex(first),
    ),
    associationOnlyTypes: ELEMENT_TYPES.filter((type) => !isSpecific(type)),
  };
}
