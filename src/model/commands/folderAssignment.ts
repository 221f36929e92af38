import { defineTableIndex } from '../collections/tableIndex';
import { getMemberSection, type FolderMember } from '../folders/folderSections';
import { createSectionFolder, getFolderPath, getFolderSection } from '../folders/folderTree';
import { getSpecialization } from '../folders/specializations';
import type { RecordChange } from '../history/diff';
import type { FolderSection, Model } from '../records';
import { hasRecord, type Draft } from './draft';
import { putMember } from './folderCommands';

/** One group per pair of section and folder. */
const getLocationIndex = defineTableIndex<FolderMember>((member) => [
  `${getMemberSection(member)} ${member.folderId}`,
]);

/** The top-level folder in which an imported model has all its records of the section. */
function findCommonFolderId(model: Model, section: FolderSection): string | undefined {
  if (!model.canvas.originalFormat) return undefined;
  const folderIds = new Set<string | undefined>();
  for (const members of [model.elements, model.relationships, model.views]) {
    for (const [member] of getLocationIndex(members).values()) {
      if (member && getMemberSection(member) === section) folderIds.add(member.folderId);
    }
  }
  const [topLevelId, ...otherIds] = new Set(
    [...folderIds].map((id) => getFolderPath(model.folders, id)[0]?.id),
  );
  return otherIds.length === 0 ? topLevelId : undefined;
}

/** Adds the standard folder to a model that has the others. Undefined stands for the top level. */
function chooseFolderId(model: Model, draft: Draft, section: FolderSection): string | undefined {
  const standardFolders = draft.folders.getAll().filter((folder) => folder.section);
  const standardId = standardFolders.find((folder) => folder.section === section)?.id;
  if (standardId) return standardId;

  const commonId = findCommonFolderId(model, section);
  if (commonId && draft.folders.get(commonId) && !getFolderSection(draft.folders, commonId))
    return commonId;
  const folder = createSectionFolder(section);
  if (standardFolders.length === 0 || hasRecord(draft, folder.id)) return undefined;
  draft.folders.putRecord(folder);
  return folder.id;
}

function needsFolder(draft: Draft, member: FolderMember, isNew: boolean): boolean {
  const [topLevelFolder] = getFolderPath(draft.folders, member.folderId);
  if (!topLevelFolder) return isNew;
  return (
    topLevelFolder.section !== undefined && topLevelFolder.section !== getMemberSection(member)
  );
}

/**
 * Runs after a batch's commands, so that none of them has to know of folders. Puts each new or
 * retyped record into a folder that may hold it, and removes a specialization of another type.
 */
export function assignFolders(model: Model, draft: Draft): void {
  if (draft.folders.size === 0 && draft.specializations.size === 0) return;
  const folderIdsBySection = new Map<FolderSection, string | undefined>();
  const changes: RecordChange<FolderMember>[] = [
    ...draft.elements.getChanges(),
    ...draft.relationships.getChanges(),
    ...draft.views.getChanges(),
  ];

  for (const { before, after } of changes) {
    if (!after) continue;
    let member = after;
    if ('type' in member && member.specializationId && !getSpecialization(draft, member))
      member = { ...member, specializationId: undefined };
    if (draft.folders.size > 0 && needsFolder(draft, member, !before)) {
      const section = getMemberSection(member);
      if (!folderIdsBySection.has(section))
        folderIdsBySection.set(section, chooseFolderId(model, draft, section));
      const folderId = folderIdsBySection.get(section);
      if (folderId !== member.folderId) member = { ...member, folderId };
    }
    if (member !== after) putMember(draft, member);
  }
}
