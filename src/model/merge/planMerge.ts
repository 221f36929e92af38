import {
  assignFieldDifference,
  collectChanges,
  filterByKind,
  groupDependents,
  groupDifferences,
  sortChanges,
  type Change,
  type ModelPair,
} from '../comparison/changes';
import {
  findDifferences,
  getComparedRecord,
  getDifferenceKey,
  type Difference,
} from '../comparison/differences';
import { hasFieldValue } from '../comparison/fields';
import type { Model } from '../records';
import { createEditLog, type EditLog } from './editLog';

export interface Sides {
  ours: Model;
  theirs: Model;
  /**
   * When true, any accepted change also brings the order in which the file lists its records and
   * property definitions. That order shows only in an export, so it is no change of its own.
   */
  takesFileOrder?: boolean;
}

/** Makes a conflict of everything whose result depends on which version the file started from. */
export interface BaseUncertainty {
  /** The other versions that it can have started from. What differs here from any counts as changed here. */
  alternativeBases?: readonly Model[];
  /** What the file changed if it started from one of those. Counts only where `ours` differs from the base. */
  possibleDifferences?: readonly Difference[];
}

interface MergeInput extends Sides, BaseUncertainty {
  /** The version that both sides started from. */
  base?: Model;
  /**
   * What the file changed in `base`, or without one in `ours`. By default every difference, which
   * includes what the file's format drops or rewrites.
   */
  fileDifferences?: readonly Difference[];
  /** Count as changes of the file, except in a field that was changed or a record that was deleted here. */
  impliedDifferences?: readonly Difference[];
}

/** Each change and conflict leads from `ours` to `theirs`: accepting it takes the file's side. */
export interface MergePlan extends Sides, Pick<MergeInput, 'base'> {
  /** True when the file can also have started from another version than `base`. */
  isBaseUncertain?: boolean;
  /** Made in the file only. */
  changes: Change[];
  /** An `added` conflict was deleted here and used in the file, and a `deleted` one the reverse. */
  conflicts: Change[];
  /** The changes made here since `base`. */
  localChangeCount: number;
}

type Candidates = Pick<MergePlan, 'changes' | 'conflicts'>;

function partitionItems<Item>(items: readonly Item[], isMatch: (item: Item) => boolean) {
  return [items.filter(isMatch), items.filter((item) => !isMatch(item))] as const;
}

function groupFieldChanges(models: ModelPair, differences: readonly Difference[]): Change[] {
  return collectChanges(differences, (difference) => assignFieldDifference(models, difference));
}

/** One conflict per field, except that a view's layout is decided as a whole. */
function groupFieldConflicts(models: ModelPair, differences: readonly Difference[]): Change[] {
  return collectChanges(differences, (difference) => {
    const assignment = assignFieldDifference(models, difference);
    const field = assignment.subject.id === difference.id ? difference.field : 'ends';
    const suffix = assignment.kind === 'layout' ? '' : field;
    return { ...assignment, key: `conflict ${assignment.key} ${suffix}` };
  });
}

/** A new section folder takes its members along, because they were only moved to follow it. */
function groupChanges(
  models: ModelPair,
  additions: readonly Change[],
  fields: readonly Difference[],
): Change[] {
  const sectionAdditions = new Map(
    additions
      .filter(({ subject }) => models.after.folders.get(subject.id)?.section)
      .map((addition): [string | undefined, Change] => [addition.subject.id, addition]),
  );
  const ownFields = fields.filter((difference) => {
    const member = difference.field === 'folderId' && getComparedRecord(models.after, difference);
    const addition = member && 'folderId' in member && sectionAdditions.get(member.folderId);
    if (addition) addition.differences.push(difference);
    return !addition;
  });
  return [...additions, ...groupFieldChanges(models, ownFields)];
}

function isNeeded(change: Change, log: EditLog): boolean {
  return change.differences.some(({ id }) => log.neededIds.has(id));
}

function planThreeWay(
  models: ModelPair,
  differences: readonly Difference[],
  local: EditLog,
  incoming: EditLog,
): Candidates {
  const [contestedFields, fields] = partitionItems(
    filterByKind(differences, 'changed').filter(incoming.hasChanged),
    local.hasChanged,
  );

  // A new record never takes one along that the other side deleted, which needs a decision.
  const [additions, localDeletions] = partitionItems(
    groupDependents(
      models.after,
      filterByKind(differences, 'added'),
      (owner, dependent) => !incoming.addedIds.has(owner.id) || incoming.addedIds.has(dependent.id),
    ),
    ({ subject }) => incoming.addedIds.has(subject.id) && !local.deletedIds.has(subject.id),
  );
  const [contestedDeletions, deletions] = partitionItems(
    groupDependents(models.before, filterByKind(differences, 'deleted'), (owner) =>
      incoming.deletedIds.has(owner.id),
    ).filter(({ subject }) => incoming.deletedIds.has(subject.id)),
    (change) => isNeeded(change, local),
  );
  const restorations = localDeletions.filter(
    (change) => local.deletedIds.has(change.subject.id) && isNeeded(change, incoming),
  );

  return {
    changes: [...groupChanges(models, additions, fields), ...deletions],
    conflicts: [
      ...restorations,
      ...groupFieldConflicts(models, contestedFields),
      ...contestedDeletions,
    ],
  };
}

/** Additions are taken, differing values are conflicts, and nothing is deleted. */
function planTwoWay(
  models: ModelPair,
  differences: readonly Difference[],
  incoming: EditLog,
): Candidates {
  const hasValue = (model: Model, difference: Difference) =>
    hasFieldValue(getComparedRecord(model, difference), difference.field ?? '');
  const [contestedFields, fields] = partitionItems(
    filterByKind(differences, 'changed')
      .filter(incoming.hasChanged)
      .filter((difference) => hasValue(models.after, difference)),
    (difference) => hasValue(models.before, difference),
  );
  const additions = filterByKind(differences, 'added').filter(({ id }) =>
    incoming.addedIds.has(id),
  );
  return {
    changes: groupChanges(models, groupDependents(models.after, additions), fields),
    conflicts: groupFieldConflicts(models, contestedFields),
  };
}

/** Sorts the differences between two models into the file's changes and conflicts. */
export function planMerge({
  ours,
  theirs,
  base,
  takesFileOrder = base !== undefined,
  fileDifferences = findDifferences(base ?? ours, theirs),
  impliedDifferences = [],
  alternativeBases = [],
  possibleDifferences = [],
}: MergeInput): MergePlan {
  const models = { before: ours, after: theirs };
  const localDifferences = base ? findDifferences(base, ours) : [];
  const localKeys = new Set(localDifferences.map(getDifferenceKey));
  const local = createEditLog(
    ours,
    localDifferences.concat(
      alternativeBases.flatMap((alternative) => findDifferences(alternative, ours)),
    ),
  );
  const incomingDifferences = [
    ...fileDifferences,
    ...possibleDifferences.filter((difference) => localKeys.has(getDifferenceKey(difference))),
    ...impliedDifferences.filter(
      (difference) => !local.hasChanged(difference) && !local.deletedIds.has(difference.id),
    ),
  ];
  const comparedIds = new Set(incomingDifferences.map(({ id }) => id));
  const differences = findDifferences(ours, theirs, { comparedIds });
  const incoming = createEditLog(theirs, incomingDifferences);
  const { changes, conflicts } = base
    ? planThreeWay(models, differences, local, incoming)
    : planTwoWay(models, differences, incoming);
  return {
    ours,
    theirs,
    base,
    isBaseUncertain: alternativeBases.length > 0,
    takesFileOrder,
    changes: sortChanges(changes),
    conflicts: sortChanges(conflicts),
    localChangeCount: groupDifferences({ before: base ?? ours, after: ours }, localDifferences)
      .length,
  };
}
