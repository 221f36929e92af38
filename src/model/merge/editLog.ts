import { filterByKind } from '../comparison/changes';
import { getComparedRecord, getDifferenceKey, type Difference } from '../comparison/differences';
import type { Field } from '../comparison/fields';
import { findTableName } from '../queries/queries';
import { getReferenceIds } from '../queries/references';
import type { Element, Model } from '../records';

/** What one side of a merge did since the base. */
export interface EditLog {
  addedIds: ReadonlySet<string>;
  deletedIds: ReadonlySet<string>;
  /** The records that this side added or edited, and all that those cannot exist without. */
  neededIds: ReadonlySet<string>;
  /** True when this side set the field, which it did for every field of a record that it added. */
  hasChanged(difference: Difference): boolean;
}

const WEAK_REFERENCE_FIELDS = ['folderId', 'specializationId'] as const;

/** The folder and the specialization of `record`, or with `field` only the one that it holds. */
export function getWeakReferenceIds(
  record: Pick<Element, 'id' | 'folderId' | 'specializationId'>,
  field?: Field,
): string[] {
  return WEAK_REFERENCE_FIELDS.filter((key) => field === undefined || key === field).flatMap(
    (key) => record[key] ?? [],
  );
}

function collectIds(differences: readonly Difference[], kind: Difference['kind']): Set<string> {
  return new Set(filterByKind(differences, kind).map(({ id }) => id));
}

function getUsedIds(model: Model, difference: Difference): string[] {
  const { id, kind, field } = difference;
  if (kind === 'deleted' || field === 'connectionStacking') return [];
  // A route follows the nodes at its ends, so it changes without anybody editing the connection.
  const connection = model.connections.get(id);
  if (connection && (field === 'route' || field === 'archi')) return [connection.viewId];
  return [id, ...getWeakReferenceIds(getComparedRecord(model, difference) ?? { id }, field)];
}

function collectNeededIds(model: Model, differences: readonly Difference[]): Set<string> {
  const ids = new Set(differences.flatMap((difference) => getUsedIds(model, difference)));
  for (const id of ids) {
    const table = findTableName(model, id);
    const record = table && model[table].get(id);
    for (const referenceId of record ? getReferenceIds(record) : []) ids.add(referenceId);
  }
  return ids;
}

/** `differences` lead from the base to `model`. */
export function createEditLog(model: Model, differences: readonly Difference[]): EditLog {
  const addedIds = collectIds(differences, 'added');
  const fieldKeys = new Set(filterByKind(differences, 'changed').map(getDifferenceKey));
  return {
    addedIds,
    deletedIds: collectIds(differences, 'deleted'),
    neededIds: collectNeededIds(model, differences),
    hasChanged: (difference) =>
      addedIds.has(difference.id) || fieldKeys.has(getDifferenceKey(difference)),
  };
}
