import { deriveId } from '../ids';
import type { Folder, FolderSection } from '../records';
import { SECTION_NAMES } from './folderSections';

/** A model's folders, or those of a draft. */
interface FolderTable {
  get(id: string): Folder | undefined;
}

/** The folder and its ancestors, the top-level one first. Empty for a missing folder. */
export function getFolderPath(folders: FolderTable, folderId: string | undefined): Folder[] {
  const path: Folder[] = [];
  for (let id = folderId; id !== undefined;) {
    const folder = folders.get(id);
    if (!folder || path.includes(folder)) break;
    path.unshift(folder);
    id = folder.parentId;
  }
  return path;
}

/** The only section that the folder may hold, or undefined when it may hold any record. */
export function getFolderSection(
  folders: FolderTable,
  folderId: string | undefined,
): FolderSection | undefined {
  return getFolderPath(folders, folderId)[0]?.section;
}

/** Its id is the same in every model, so that two copies that both add it can be merged. */
export function createSectionFolder(section: FolderSection): Folder {
  const name = SECTION_NAMES[section];
  return { id: deriveId('section', section), section, name, description: '', properties: [] };
}

/** For many lookups in folders that do not change. */
export function createFolderLookup(folders: ReadonlyMap<string, Folder>) {
  const sectionsById = new Map<string | undefined, FolderSection | undefined>();
  const foldersBySection = new Map<FolderSection, Folder>();
  for (const folder of folders.values()) {
    sectionsById.set(folder.id, getFolderSection(folders, folder.id));
    if (folder.section) foldersBySection.set(folder.section, folder);
  }
  return {
    getSection: (folderId: string | undefined) => sectionsById.get(folderId),
    findSectionFolder: (section: FolderSection) => foldersBySection.get(section),
  };
}

/** An imported folder can have a blank name. */
export function getFolderDisplayName(folder: Folder): string {
  return folder.name.trim() || 'Folder';
}

/** "Views › Target state". Empty for a missing folder. */
export function formatFolderPath(folders: FolderTable, folderId: string | undefined): string {
  return getFolderPath(folders, folderId).map(getFolderDisplayName).join(' › ');
}
