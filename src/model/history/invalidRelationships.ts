import { getValidTypes } from '../commands/relationshipValidity';
import { getAttachedRelationships } from '../queries/queries';
import type { Model } from '../records';
import { applyDiff, invertDiff, type RecordDiff } from './diff';

export function isRelationshipInvalid(model: Model, relationshipId: string): boolean {
  const relationship = model.relationships.get(relationshipId);
  return !!relationship && !getValidTypes(model, relationship).includes(relationship.type);
}

/** The relationships that are invalid in `after` only. `diff` leads from `before` to `after`. */
export function findInvalidatedIds(before: Model, after: Model, diff: RecordDiff): string[] {
  const attached = diff.elements
    .filter((change) => change.before?.type !== change.after?.type)
    .flatMap(({ id }) => getAttachedRelationships(after, id));
  const candidateIds = new Set([...diff.relationships, ...attached].map(({ id }) => id));
  return [...candidateIds].filter(
    (id) => isRelationshipInvalid(after, id) && !isRelationshipInvalid(before, id),
  );
}

/** The invalid, and so imported, relationships that `diff` repaired or deleted to produce `model`. */
export function findRepairedIds(model: Model, diff: RecordDiff): string[] {
  const inverse = invertDiff(diff);
  return findInvalidatedIds(model, applyDiff(model, inverse), inverse);
}
