import { isSpecializationOf } from '../folders/specializations';
import { isSameName } from '../identity';
import type { Specialization } from '../records';
import type { Draft } from './draft';
import { putMember } from './folderCommands';
import type { Rejection } from './rejection';
import {
  rejectMissingRecord,
  validateNewId,
  validateTexts,
  type CommandHandler,
} from './validation';

/** Archi and the exchange format know a specialization by its type and name. */
function validateName(
  draft: Draft,
  { id, name, conceptType }: Specialization,
  previous?: Specialization,
): Rejection | undefined {
  if (name === '') return { code: 'blankSpecializationName' };
  const isTaken = draft.specializations
    .getAll()
    .some(
      (other) =>
        other.id !== id && isSpecializationOf(other, conceptType) && isSameName(other.name, name),
    );
  return isTaken ? { code: 'duplicateSpecialization', name } : validateTexts({ name }, previous);
}

export const createSpecialization: CommandHandler<'createSpecialization'> = (
  draft,
  { id, conceptType, name },
) => {
  const specialization = { id, conceptType, name: name.trim() };
  const rejection = validateNewId(draft, id) ?? validateName(draft, specialization);
  if (rejection) return rejection;

  draft.specializations.putRecord(specialization);
};

export const renameSpecialization: CommandHandler<'renameSpecialization'> = (
  draft,
  { id, name },
) => {
  const previous = draft.specializations.get(id);
  if (!previous) return rejectMissingRecord(id);
  const renamed = { ...previous, name: name.trim() };
  const rejection = validateName(draft, renamed, previous);
  if (rejection) return rejection;

  draft.specializations.putRecord(renamed);
};

export const setSpecialization: CommandHandler<'setSpecialization'> = (
  draft,
  { ids, specializationId },
) => {
  const findConcept = (id: string) => draft.elements.get(id) ?? draft.relationships.get(id);
  const missingId = ids.find((id) => !findConcept(id));
  if (missingId !== undefined) return rejectMissingRecord(missingId);
  const concepts = ids.flatMap((id) => findConcept(id) ?? []);
  if (specializationId !== undefined) {
    const specialization = draft.specializations.get(specializationId);
    if (!specialization) return rejectMissingRecord(specializationId);
    if (!concepts.every(({ type }) => isSpecializationOf(specialization, type)))
      return { code: 'wrongSpecializationType' };
  }

  for (const concept of concepts) {
    if (concept.specializationId !== specializationId)
      putMember(draft, { ...concept, specializationId });
  }
};

export function removeSpecializationUses(
  draft: Draft,
  specializationIds: ReadonlySet<string | undefined>,
): void {
  if (specializationIds.size === 0) return;
  for (const concept of [...draft.elements.getAll(), ...draft.relationships.getAll()]) {
    if (specializationIds.has(concept.specializationId))
      putMember(draft, { ...concept, specializationId: undefined });
  }
}
