import type { Command } from '../commands/command';
import { collectFolderContentIds } from '../folders/folderContent';
import { isSpecializationOf } from '../folders/specializations';
import { isSameName } from '../identity';
import { createId } from '../ids';
import type { Element, Model, Relationship } from '../records';
import { planDeletion } from './deletion';
import { listConsequences, type Operation } from './operation';

/** Deletes a folder with everything in it. `planDeletion` of a folder alone keeps its content. */
export function planFolderContentDeletion(
  model: Model,
  activeViewId: string,
  folderId: string,
): Operation {
  const ids = collectFolderContentIds(model, folderId);
  const { commands, consequences } = planDeletion(model, activeViewId, ids);
  return {
    intent: { kind: 'delete', recordIds: [folderId] },
    commands,
    consequences: [
      ...listConsequences({ folderContentDeleted: ids.filter((id) => id !== folderId) }),
      ...consequences.filter(({ kind }) => kind !== 'viewContentDeleted'),
    ],
  };
}

/** Gives `concept` the specialization of this name, which is added if its type has none. A blank name removes it. */
export function buildSpecializeCommands(
  model: Model,
  concept: Element | Relationship,
  name: string,
): Command[] {
  const ids = [concept.id];
  if (name.trim() === '') return [{ type: 'setSpecialization', ids, specializationId: undefined }];
  const existing = [...model.specializations.values()].find(
    (other) => isSpecializationOf(other, concept.type) && isSameName(other.name, name),
  );
  if (existing) return [{ type: 'setSpecialization', ids, specializationId: existing.id }];

  const id = createId();
  return [
    { type: 'createSpecialization', id, conceptType: concept.type, name },
    { type: 'setSpecialization', ids, specializationId: id },
  ];
}
