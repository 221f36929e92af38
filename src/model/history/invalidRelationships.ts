import { createValidityTest } from '../commands/relationshipValidity';
import { getAttachedRelationships } from '../queries/queries';
import type { Model } from '../records';
import type { RecordDiff } from './diff';

/** Returns a test of whether an id is that of an invalid relationship in `model`. */
function createInvalidityTest(model: Model): (relationshipId: string) => boolean {
  const isValid = createValidityTest(model);
  return (relationshipId) => {
    const relationship = model.relationships.get(relationshipId);
    return !!relationship && !isValid(relationship);
  };
}

export function isRelationshipInvalid(model: Model, relationshipId: string): boolean {
  return createInvalidityTest(model)(relationshipId);
}

/** The relationships that are invalid in `after` only. `diff` leads from `before` to `after`. */
export function findInvalidatedIds(before: Model, after: Model, diff: RecordDiff): string[] {
  const attached = diff.elements
    .filter((change) => change.before?.type !== change.after?.type)
    .flatMap(({ id }) => getAttachedRelationships(after, id));
  const candidateIds = new Set([...diff.relationships, ...attached].map(({ id }) => id));
  const isInvalidAfter = createInvalidityTest(after);
  const isInvalidBefore = createInvalidityTest(before);
  return [...candidateIds].filter((id) => isInvalidAfter(id) && !isInvalidBefore(id));
}
