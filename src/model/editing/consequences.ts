import type { RecordChange, RecordDiff } from '../history/diff';
import { findNestedAppearances } from '../queries/nestedRelationships';
import type { Model } from '../records';

export function getRemovedRecords<Item>(changes: readonly RecordChange<Item>[]): Item[] {
  return changes.flatMap(({ before, after }) => (!after && before) || []);
}

/** The ids of the records that exist before and after, and for which `isChanged` is true. */
export function getUpdatedIds<Item>(
  changes: readonly RecordChange<Item>[],
  isChanged: (before: Item, after: Item) => boolean,
): string[] {
  return changes
    .filter(({ before, after }) => before && after && isChanged(before, after))
    .map(({ id }) => id);
}

/** The views, except `activeViewId`, with a node or connection that `diff` changes or removes. */
export function getOtherViewIds(diff: RecordDiff, activeViewId: string): string[] {
  return [...diff.nodes, ...diff.connections]
    .flatMap(({ before }) => before?.viewId ?? [])
    .filter((viewId) => viewId !== activeViewId);
}

/** The views that show one of `relationshipIds` by nesting. Other ids are ignored. */
export function getNestingViewIds(model: Model, relationshipIds: readonly string[]): string[] {
  return relationshipIds
    .flatMap((id) => model.relationships.get(id) ?? [])
    .flatMap((relationship) => findNestedAppearances(model, relationship))
    .map(({ viewId }) => viewId);
}

/** The concepts that keep existing and lose their specialization. */
export function getUnspecializedIds({ elements, relationships }: RecordDiff): string[] {
  return getUpdatedIds<{ specializationId?: string }>(
    [...elements, ...relationships],
    (before, after) =>
      before.specializationId !== undefined && after.specializationId === undefined,
  );
}
