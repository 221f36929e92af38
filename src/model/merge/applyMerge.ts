import { applyCommands } from '../commands/applyCommands';
import { deleteRecords } from '../commands/deleteRecords';
import { createDraft, getDraftDiff } from '../commands/draft';
import { applyReplacements, findReplacements } from '../commands/replaceContent';
import { filterByKind, type Change } from '../comparison/changes';
import { getComparedRecord, type Difference } from '../comparison/differences';
import { copyField } from '../comparison/fields';
import { applyDiff, compareModels } from '../history/diff';
import { findInvalidatedIds, isRelationshipInvalid } from '../history/invalidRelationships';
import { findTableName } from '../queries/queries';
import { getReferenceIds } from '../queries/references';
import type { Model, ViewConnection } from '../records';
import { arrangeViews } from './arrangeViews';
import { getWeakReferenceIds } from './editLog';
import { mergeDefinitions } from './mergeDefinitions';
import { takeRecordOrder } from './mergeOrder';
import type { Sides } from './planMerge';
import { clearOptionalReferences, matchConnectionEnds } from './repairMerge';
import { createWorkingModel, putRecord, type WorkingModel } from './workingModel';

export interface MergeResult {
  model: Model;
  /** Relationships that became associations, because the two sides together made their type invalid. */
  convertedIds: string[];
  /** Drawn by one side, for a relationship that the other reconnected to an element that the view lacks. */
  removedConnections: ViewConnection[];
}

function addRecords(result: WorkingModel, theirs: Model, additions: readonly Difference[]): void {
  for (const { table, id } of additions) {
    const record = table === 'canvas' ? undefined : theirs[table].get(id);
    if (table !== 'canvas' && record) putRecord(result, table, record);
  }
}

/** Returns false, and keeps our value, when the file's value refers to a record that was not accepted. */
function takeField(result: WorkingModel, theirs: Model, difference: Difference): boolean {
  const { table, id, field = '' } = difference;
  if (table === 'canvas') {
    result.canvas = copyField(result.canvas, theirs.canvas, field);
    return true;
  }
  const record = result[table].get(id);
  const source = theirs[table].get(id);
  if (!record || !source) return false;
  const changed = copyField(record, source, field);
  const isResolved = (referenceId: string) =>
    findTableName(result, referenceId) ?? theirs.folders.get(referenceId)?.section;
  const referenceIds = [...getReferenceIds(changed), ...getWeakReferenceIds(changed, field)];
  if (!referenceIds.every(isResolved)) return false;
  putRecord(result, table, changed);
  return true;
}

/** True for an added record that refers to one that was not accepted, or that was deleted here. */
function isOrphaned(result: WorkingModel, addition: Difference): boolean {
  const record = getComparedRecord(result, addition);
  return !!record && getReferenceIds(record).some((id) => !findTableName(result, id));
}

/** A canvas needs one view, so a deletion that would take the last one is left out. */
function keepOneView(ours: Model, changes: readonly Change[]): readonly Change[] {
  const filterViews = (kind: Change['kind']) =>
    changes.filter((change) => change.kind === kind && change.subject.table === 'views');
  const deletions = filterViews('deleted');
  const isViewLeft = ours.views.size + filterViews('added').length > deletions.length;
  return isViewLeft ? changes : changes.filter((change) => change !== deletions[0]);
}

/** `result` without `deletedIds` and their dependents, in tables that share the storage and indexes of `ours`. */
function commitResult(ours: Model, result: WorkingModel, deletedIds: readonly string[]): Model {
  const { canvas, images } = result;
  const draft = createDraft({ ...ours, canvas }, 'pro');
  applyReplacements(draft, findReplacements(draft, result));
  deleteRecords(draft, { ids: deletedIds });
  return { ...applyDiff(ours, getDraftDiff(ours, draft)), images };
}

/** A relationship that is invalid on one side already is kept as it is, like any imported one. */
function convertInvalidated(model: Model, { ours, theirs }: Sides) {
  const { elements, relationships } = model;
  const conceptDiff = compareModels(ours, { ...ours, elements, relationships });
  const ids = findInvalidatedIds(ours, model, conceptDiff).filter(
    (id) => !isRelationshipInvalid(theirs, id),
  );
  const converted = applyCommands(model, [{ type: 'convertToAssociations', ids }], 'pro');
  return { model: converted.model, convertedIds: ids };
}

/** `ours` with the changes. Its references all resolve, but a relationship's type may have become invalid. */
export function combineChanges(sides: Sides, changes: readonly Change[]): Model {
  const { ours, theirs } = sides;
  if (changes.length === 0) return ours;
  const differences = keepOneView(ours, changes).flatMap((change) => change.differences);
  const additions = filterByKind(differences, 'added');
  const deletions = filterByKind(differences, 'deleted');

  const result = createWorkingModel({
    ...ours,
    canvas: { ...ours.canvas, propertyDefinitions: mergeDefinitions(sides, differences) },
    images: new Map([...theirs.images, ...ours.images]),
  });
  addRecords(result, theirs, additions);
  const takenFields = filterByKind(differences, 'changed').filter((difference) =>
    takeField(result, theirs, difference),
  );
  for (const { table, id } of deletions) if (table === 'folders') result.folders.delete(id);
  clearOptionalReferences(result, theirs);
  arrangeViews(result, sides, [...additions, ...takenFields, ...deletions]);

  const deletedIds = [
    ...deletions.filter((deletion) => getComparedRecord(result, deletion)),
    ...additions.filter((addition) => isOrphaned(result, addition)),
  ].map(({ id }) => id);
  const mismatchedIds = matchConnectionEnds(result, sides, new Set(deletedIds));
  const model = commitResult(ours, result, [...deletedIds, ...mismatchedIds]);
  return sides.takesFileOrder ? takeRecordOrder(model, theirs) : model;
}

/** The connections that `model` lacks, although `changes` delete neither them nor what they refer to. */
function findRemovedConnections(model: Model, { ours, theirs }: Sides, changes: readonly Change[]) {
  const differences = changes.flatMap((change) => change.differences);
  const deletedIds = new Set(filterByKind(differences, 'deleted').map(({ id }) => id));
  const added = filterByKind(differences, 'added').flatMap(
    ({ id }) => theirs.connections.get(id) ?? [],
  );
  return [...ours.connections.values(), ...added].filter(
    (connection) =>
      !model.connections.has(connection.id) &&
      !deletedIds.has(connection.id) &&
      getReferenceIds(connection).every((id) => findTableName(model, id)),
  );
}

/** `ours` with the accepted changes and conflicts. The result is sound, whichever are accepted. */
export function applyMerge(sides: Sides, acceptedChanges: readonly Change[]): MergeResult {
  const combined = combineChanges(sides, acceptedChanges);
  const removedConnections = findRemovedConnections(combined, sides, acceptedChanges);
  return { ...convertInvalidated(combined, sides), removedConnections };
}
