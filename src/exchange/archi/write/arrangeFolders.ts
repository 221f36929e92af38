import {
  FOLDER_SECTIONS,
  getMemberSection,
  type FolderMember,
} from '../../../model/folders/folderSections';
import { createFolderLookup, createSectionFolder } from '../../../model/folders/folderTree';
import { deriveId } from '../../../model/ids';
import { getSortedViews } from '../../../model/queries/queries';
import type { Folder, FolderSection, Model } from '../../../model/records';
import { isUntouchedGeneratedView } from '../generatedView';

export interface FolderBranch {
  folder: Folder;
  subfolders: FolderBranch[];
  members: FolderMember[];
}

/** The id of the copy of a folder in `section`. A merge may have added an earlier copy to `folders`. */
export function getFolderCopyId(
  folders: Model['folders'],
  folderId: string,
  section: FolderSection,
): string {
  const id = deriveId(folderId, section);
  return folders.has(id) ? getFolderCopyId(folders, id, section) : id;
}

/**
 * Archi requires each record to be within the standard top-level folder of its section. Any other
 * top-level folder is therefore repeated inside the standard folder of each section that it holds.
 */
export function arrangeFolders(model: Model): FolderBranch[] {
  const { getSection, findSectionFolder } = createFolderLookup(model.folders);
  const roots: FolderBranch[] = [];
  /** By folder id, then by section. The first branch of a folder has the folder's id. */
  const branches = new Map<string, Map<FolderSection | undefined, FolderBranch>>();

  function getBranch(folder: Folder, section: FolderSection | undefined): FolderBranch {
    const branchesBySection = branches.get(folder.id) ?? new Map();
    const existing = branchesBySection.get(section);
    if (existing) return existing;

    const isCopy = section && branchesBySection.size > 0;
    const id = isCopy ? getFolderCopyId(model.folders, folder.id, section) : folder.id;
    const branch: FolderBranch = { folder: { ...folder, id }, subfolders: [], members: [] };
    branches.set(folder.id, branchesBySection.set(section, branch));
    const parent = model.folders.get(folder.parentId);
    if (parent) getBranch(parent, section).subfolders.push(branch);
    else if (section && !folder.section) getSectionBranch(section).subfolders.push(branch);
    else roots.push(branch);
    return branch;
  }

  const sectionFolders = new Map<FolderSection, Folder>();
  function getSectionBranch(section: FolderSection): FolderBranch {
    const folder =
      sectionFolders.get(section) ?? findSectionFolder(section) ?? createSectionFolder(section);
    sectionFolders.set(section, folder);
    return getBranch(folder, section);
  }

  for (const folder of model.folders.values()) {
    const section = getSection(folder.id);
    if (section) getBranch(folder, section);
  }
  FOLDER_SECTIONS.forEach(getSectionBranch);

  const views = getSortedViews(model).filter((view) => !isUntouchedGeneratedView(model, view));
  for (const members of [model.elements.values(), model.relationships.values(), views]) {
    for (const member of members) {
      const section = getMemberSection(member);
      const folder = model.folders.get(member.folderId);
      const isFitting = folder && (getSection(folder.id) ?? section) === section;
      (isFitting ? getBranch(folder, section) : getSectionBranch(section)).members.push(member);
    }
  }

  /** A folder without records joins the first branch of its parent. */
  function placeFolder(folder: Folder): FolderSection | undefined {
    const placed = branches.get(folder.id);
    if (placed) return [...placed.keys()][0];
    const parent = model.folders.get(folder.parentId);
    const section = parent && placeFolder(parent);
    getBranch(folder, section);
    return section;
  }
  for (const folder of model.folders.values()) placeFolder(folder);
  return roots;
}
