import { isJunctionType, type ElementType } from '../../notation/elementTypes';
import { COMMON_TYPES, NEIGHBOR_TYPES } from '../../notation/neighborTypes';
import { getViewpointTypes } from '../../notation/viewpoints';
import { isElementTypeLocked, type Tier } from '../limits';
import { getViewNodes } from '../queries/queries';
import type { Model } from '../records';
import { getRelatableTypes } from './relatedElements';

const LIKELY_TYPE_COUNT = 5;

/** The types of the view's elements, from the last one added to the first. */
function getRecentTypes(model: Model, viewId: string): ElementType[] {
  return getViewNodes(model, viewId)
    .flatMap(({ elementId }) => model.elements.get(elementId)?.type ?? [])
    .reverse();
}

function rankTypes(recentTypes: ElementType[], sourceType: ElementType | undefined): ElementType[] {
  if (!sourceType) return recentTypes;
  const { specificTypes } = getRelatableTypes(sourceType);
  return [
    ...(NEIGHBOR_TYPES[sourceType] ?? []),
    ...recentTypes.filter((type) => specificTypes.includes(type)),
    ...specificTypes,
  ];
}

/**
 * The types to offer for a new element, the most likely first: the last used, or what an element
 * of `sourceType` usually leads to. The viewpoint's types come before all others.
 */
export function getLikelyTypes(
  model: Model,
  viewId: string,
  tier: Tier,
  sourceType?: ElementType,
): ElementType[] {
  const viewpointTypes = getViewpointTypes(model.views.get(viewId)?.viewpoint) ?? new Set();
  const rankedTypes = [...rankTypes(getRecentTypes(model, viewId), sourceType), ...COMMON_TYPES];
  const types = new Set([
    ...rankedTypes.filter((type) => viewpointTypes.has(type)),
    ...viewpointTypes,
    ...rankedTypes,
  ]);
  return [...types]
    .filter((type) => !isJunctionType(type) && type !== 'Grouping')
    .filter((type) => !isElementTypeLocked(type, tier))
    .slice(0, LIKELY_TYPE_COUNT);
}
