import type { PausableTask } from '../../tasks/pausableTask';
import {
  findDifferences,
  getDifferenceKey,
  type Difference,
} from '../../model/comparison/differences';
import type { BaseUncertainty } from '../../model/merge/planMerge';
import type { Model } from '../../model/records';
import type { ContentFilter } from './contentFilter';
import { compareBases, type ComparedBase } from './evidence';
import { keepDefinitions } from './keepDefinitions';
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

interface RankedBase extends ComparedBase {
  base: BaseCandidate;
  /** In the list of bases, so a smaller one is newer. */
  index: number;
}

/** The likeliest base of a file, and what the merge must ask because another is possible too. */
interface BaseChoice extends BaseUncertainty {
  base: BaseCandidate;
}

/** The likeliest of `bases`, which are the newest first, and the others that `target` does not rule out. */
function* rankBases(
  target: Model,
  bases: readonly BaseCandidate[],
  compareWith: (base: Model) => Difference[],
): PausableTask<{ likeliest?: RankedBase; alternatives: RankedBase[] }> {
  let likeliest: RankedBase | undefined;
  let alternatives: RankedBase[] = [];
  for (const [index, base] of bases.entries()) {
    yield index / bases.length;
    const { model } = base;
    const newerBase = bases[index - 1];
    if (newerBase && findDifferences(newerBase.model, model).length === 0) continue;
    const next = { base, index, model, differences: bases.length > 1 ? compareWith(model) : [] };
    if (!likeliest) likeliest = next;
    else if (compareBases(target, next, likeliest).isLikelier) {
      alternatives = [...alternatives, likeliest].filter(
        (alternative) => !compareBases(target, next, alternative).isDecisive,
      );
      likeliest = next;
    } else if (!compareBases(target, likeliest, next).isDecisive) alternatives.push(next);
  }
  return { likeliest, alternatives };
}

/** The edits from `base` to the newer `alternative` that the file lacks. If it started from `alternative`, it undid them. */
function findMissingEdits(base: RankedBase, alternative: RankedBase): Difference[] {
  const editedKeys = new Set(findDifferences(base.model, alternative.model).map(getDifferenceKey));
  return alternative.differences.filter((difference) =>
    editedKeys.has(getDifferenceKey(difference)),
  );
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
): PausableTask<BaseChoice | undefined> {
  const bases = candidates.filter(
    ({ model }) =>
      getModelKey(model.canvas) === getModelKey(theirs.canvas) &&
      sharesElements(model, theirs) &&
      sharesElements(model, ours),
  );
  const { likeliest, alternatives } = yield* rankBases(theirs, bases, (base) =>
    findDifferences(filterContent(base), keepDefinitions(keepLanguages(theirs, base), base)),
  );
  if (!likeliest) return undefined;

  const { base, model, index } = likeliest;
  if (base.origin === 'merge') {
    const { likeliest: previous } = yield* rankBases(model, bases.slice(index + 1), (earlier) =>
      findDifferences(earlier, model),
    );
    const otherBases = bases.filter((other) => other !== base);
    if (previous && isMergeUndone(ours, model, previous.model))
      return yield* findBase(ours, theirs, otherBases, filterContent);
  }
  return {
    base,
    alternativeBases: alternatives.map((alternative) => alternative.model),
    possibleDifferences: alternatives
      .filter((alternative) => alternative.index < index)
      .flatMap((alternative) => findMissingEdits(likeliest, alternative)),
  };
}
