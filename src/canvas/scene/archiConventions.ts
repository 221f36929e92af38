import type { Point } from '../../geometry/bounds';
import { getDistance, getSegments } from '../../geometry/polyline';
import type { Model } from '../../model/records';

/** Archi's default font on Windows, for which most authors size their boxes. */
export const ARCHI_POINT_SIZE = 9;

/**
 * An author arranges a view around where Archi puts the ends and labels of connectors, and around
 * its font size. A canvas from Archi follows those rules, for the shapes added in Lintel too.
 */
export function followsArchiConventions(model: Model): boolean {
  return model.canvas.originalFormat === 'archi';
}

/**
 * The middle of a route, as a fraction of its length. For Archi that is its middle joint or the
 * middle of its middle segment, and authors add joints to move a label.
 */
export function getMiddleFraction(model: Model, route: readonly Point[]): number {
  if (!followsArchiConventions(model)) return 0.5;
  const lengths = getSegments(route).map((segment) => getDistance(...segment));
  const getWeight = (index: number) => Math.min(Math.max(lengths.length / 2 - index, 0), 1);
  const totalLength = lengths.reduce((sum, length) => sum + length, 0);
  const middleLength = lengths.reduce((sum, length, index) => sum + length * getWeight(index), 0);
  return totalLength > 0 ? middleLength / totalLength : 0.5;
}
