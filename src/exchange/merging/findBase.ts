import type { PausableTask } from '../../tasks/pausableTask';
import {
  findDifferences,
  getComparedRecord,
  getDifferenceKey,
  type Difference,
} from '../../model/comparison/differences';
import { isStyleField } from '../../model/comparison/fields';
import type { Model } from '../../model/records';
import type { ContentFilter } from './contentFilter';
import { keepLanguages } from './keepLanguages';
import { getModelKey, sharesElements } from './matchIds';

/** A version that the other side may have started from. */
export interface BaseCandidate {
  /** Unless `origin` is `export`, a model with an `originalFormat` is exactly what a file of that format gave. */
  model: Model;
  origin: 'import' | 'export' | 'merge';
}

/** True when `ours` has none of the changes that led from `previous` to the merged file. */
function isMergeUndone(ours: Model, merged: Model, previous: Model): boolean {
  const changes = findDifferences(previous, merged);
  const missingKeys = new Set(findDifferences(ours, merged).map(getDifferenceKey));
  return changes.length > 0 && changes.every((change) => missingKeys.has(getDifferenceKey(change)));
}

interface Comparison {
  base: BaseCandidate;
  differences: readonly Difference[];
}

/**
 * A format can rewrite several fields of every record, which must favour neither base. So the changed
 * fields of records that `rival` lacks do not count, and all style fields of one record count once.
 */
function countDifferences({ differences }: Comparison, rival: Comparison): number {
  const restyledIds = new Set<string>();
  let count = 0;
  for (const difference of differences) {
    const { id, field } = difference;
    if (field !== undefined && !getComparedRecord(rival.base.model, difference)) continue;
    if (field !== undefined && isStyleField(field)) restyledIds.add(id);
    else count += 1;
  }
  return count + restyledIds.size;
}

/** A tie of two exports goes to `earlier`, so that an edit between them is a conflict and not overwritten. */
function isEarlierCloser(earlier: Comparison, later: Comparison): boolean {
  const excess = countDifferences(earlier, later) - countDifferences(later, earlier);
  const areExports = earlier.base.origin === 'export' && later.base.origin === 'export';
  return excess < 0 || (excess === 0 && areExports);
}

/** The candidate with the fewest differences by `compareWith`. `bases` are the newest first. */
function* findClosest(
  bases: readonly BaseCandidate[],
  compareWith: (base: Model) => Difference[],
): PausableTask<BaseCandidate | undefined> {
  if (bases.length <= 1) return bases[0];
  let closest: Comparison | undefined;
  for (const [index, base] of bases.entries()) {
    yield index / bases.length;
    const next = { base, differences: compareWith(base.model) };
    if (!closest || isEarlierCloser(next, closest)) closest = next;
  }
  return closest?.base;
}

/**
 * The version that `theirs` most likely started from. `candidates` are the newest first. A merge
 * that was undone is no base, or its changes would count as reverted here and never be offered again.
 */
export function* findBase(
  ours: Model,
  theirs: Model,
  candidates: readonly BaseCandidate[],
  filterContent: ContentFilter,
): PausableTask<BaseCandidate | undefined> {
  const bases = candidates.filter(
    ({ model }) =>
      getModelKey(model.canvas) === getModelKey(theirs.canvas) &&
      sharesElements(model, theirs) &&
      sharesElements(model, ours),
  );
  const closest = yield* findClosest(bases, (base) =>
    findDifferences(filterContent(base), keepLanguages(theirs, base)),
  );
  if (closest?.origin !== 'merge') return closest;
  const earlierBases = bases.slice(bases.indexOf(closest) + 1);
  const previous = yield* findClosest(earlierBases, (base) => findDifferences(base, closest.model));
  if (!previous || !isMergeUndone(ours, closest.model, previous.model)) return closest;
  const otherBases = bases.filter((base) => base !== closest);
  return yield* findBase(ours, theirs, otherBases, filterContent);
}
