import { getElementDisplayName } from '../model/queries/queries';
import { sortByText } from '../model/queries/sorting';
import type { Element, Model } from '../model/records';
import { isJunctionType, type ElementType } from '../notation/elementTypes';

/** Empty `types` stand for all except the junctions. */
export function filterElements(
  { elements }: Pick<Model, 'elements'>,
  types: readonly ElementType[],
): Element[] {
  return [...elements.values()].filter(({ type }) =>
    types.length === 0 ? !isJunctionType(type) : types.includes(type),
  );
}

/** The elements of `types` in order of name. */
export function listElements(
  model: Pick<Model, 'elements'>,
  types: readonly ElementType[],
): Element[] {
  return sortByText(filterElements(model, types), getElementDisplayName);
}

/** The types that the model uses, except the junctions, the most frequent first. */
export function countElementsByType(model: Model): Map<ElementType, number> {
  const counts = new Map<ElementType, number>();
  for (const { type } of filterElements(model, [])) counts.set(type, (counts.get(type) ?? 0) + 1);
  return new Map([...counts].sort(([, first], [, second]) => second - first));
}
