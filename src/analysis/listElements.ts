import { getElementDisplayName } from '../model/queries/queries';
import { sortByText } from '../model/queries/sorting';
import type { Element, Model } from '../model/records';
import { isJunctionType, type ElementType } from '../notation/elementTypes';

/** The elements of `types` in order of name. Empty `types` stand for all except the junctions. */
export function listElements(
  { elements }: Pick<Model, 'elements'>,
  types: readonly ElementType[],
): Element[] {
  const matches = [...elements.values()].filter(({ type }) =>
    types.length === 0 ? !isJunctionType(type) : types.includes(type),
  );
  return sortByText(matches, getElementDisplayName);
}
