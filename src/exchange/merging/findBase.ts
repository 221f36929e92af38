import type { PausableTask } from '../../tasks/pausableTask';
import { findDifferences, getDifferenceKey } from '../../model/comparison/differences';
import type { Model } from '../../model/records';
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

/** The candidate with the fewest differences from `theirs`, and of several the first. */
function* findClosest(
  theirs: Model,
  bases: readonly BaseCandidate[],
): PausableTask<BaseCandidate | undefined> {
  if (bases.length <= 1) return bases[0];
  const distances: number[] = [];
  for (const { model } of bases) {
    yield distances.length / bases.length;
    distances.push(findDifferences(model, keepLanguages(theirs, model)).length);
  }
  return bases[distances.indexOf(Math.min(...distances))];
}

/**
 * The version that `theirs` most likely started from. `candidates` are the newest first. A merge
 * that was undone is no base, or its changes would count as reverted here and never be offered again.
 */
export function* findBase(
  ours: Model,
  theirs: Model,
  candidates: readonly BaseCandidate[],
): PausableTask<BaseCandidate | undefined> {
  const bases = candidates.filter(
    ({ model }) =>
      getModelKey(model.canvas) === getModelKey(theirs.canvas) &&
      sharesElements(model, theirs) &&
      sharesElements(model, ours),
  );
  const closest = yield* findClosest(theirs, bases);
  if (closest?.origin !== 'merge') return closest;
  const previous = yield* findClosest(closest.model, bases.slice(bases.indexOf(closest) + 1));
  if (!previous || !isMergeUndone(ours, closest.model, previous.model)) return closest;
  const otherBases = bases.filter((base) => base !== closest);
  return yield* findBase(ours, theirs, otherBases);
}
