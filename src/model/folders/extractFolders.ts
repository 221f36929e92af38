import type { PausableTask } from '../../tasks/pausableTask';
import { deriveId } from '../ids';
import type { Folder, FolderSection, OrganizationItem } from '../records';
import { FOLDER_SECTIONS, SECTION_NAMES } from './folderSections';

export interface ExtractedFolders {
  /** Parents come before their subfolders. */
  folders: Map<string, Folder>;
  folderIdsByRecordId: Map<string, string>;
  /** The trees without what became folders and memberships. */
  organizations: readonly (readonly OrganizationItem[])[];
}

function isPlainReference(item: OrganizationItem): boolean {
  const { id, label, labelTranslations, description, descriptionTranslations, children } = item;
  const hasText = label || labelTranslations || description || descriptionTranslations;
  return !id && !hasText && children.length === 0;
}

/**
 * Turns the first tree of the exchange format's organizations into folders. `getSection` gives the
 * section of an element, relationship or view, and undefined for any other id. Pauses at each folder.
 */
export function* extractFoldersInSteps(
  [firstTree = [], ...otherTrees]: readonly (readonly OrganizationItem[])[],
  getSection: (recordId: string) => FolderSection | undefined,
): PausableTask<ExtractedFolders> {
  const folders = new Map<string, Folder>();
  const folderIdsByRecordId = new Map<string, string>();
  const usedSections = new Set<FolderSection>();

  /** The same path gives the same id, so that two versions of a file can be merged. */
  function deriveFolderId(name: string, parentId?: string): string {
    let id = deriveId(['folder', parentId, name].join(' '));
    while (folders.has(id)) id = deriveId(id);
    return id;
  }

  function* addFolder(
    item: OrganizationItem,
    sections: Set<FolderSection>,
    parentId?: string,
  ): PausableTask<Folder> {
    yield 0;
    const folder: Folder = {
      id: item.id ?? deriveFolderId(item.label, parentId),
      hasDerivedId: item.id ? undefined : true,
      parentId,
      name: item.label,
      nameTranslations: item.labelTranslations,
      description: item.description,
      descriptionTranslations: item.descriptionTranslations,
      properties: [],
    };
    folders.set(folder.id, folder);
    const otherItems: OrganizationItem[] = [];
    for (const child of item.children) {
      if (!child.recordId) yield* addFolder(child, sections, folder.id);
      else if (!addMember(child, child.recordId, folder.id, sections)) otherItems.push(child);
    }
    if (otherItems.length > 0) folder.otherItems = otherItems;
    return folder;
  }

  /** Returns false for an item that is not a record's first membership. */
  function addMember(
    item: OrganizationItem,
    recordId: string,
    folderId: string,
    sections: Set<FolderSection>,
  ) {
    const section = getSection(recordId);
    if (!section || !isPlainReference(item) || folderIdsByRecordId.has(recordId)) return false;
    folderIdsByRecordId.set(recordId, folderId);
    sections.add(section);
    return true;
  }

  /** The format has no sections, so a standard folder is known by its name and its content. */
  function* addTopLevelFolder(item: OrganizationItem) {
    const sections = new Set<FolderSection>();
    const folder = yield* addFolder(item, sections);
    const section = FOLDER_SECTIONS.find((candidate) => SECTION_NAMES[candidate] === folder.name);
    if (!section || usedSections.has(section) || sections.add(section).size > 1) return;
    usedSections.add(section);
    folder.section = section;
  }

  for (const item of firstTree) {
    if (!item.recordId) yield* addTopLevelFolder(item);
  }
  const otherItems = firstTree.filter((item) => item.recordId);
  const hasOtherItems = otherItems.length > 0 || otherTrees.length > 0;
  const organizations = hasOtherItems ? [otherItems, ...otherTrees] : [];
  return { folders, folderIdsByRecordId, organizations };
}

export function extractFolders(
  ...parameters: Parameters<typeof extractFoldersInSteps>
): ExtractedFolders {
  const steps = extractFoldersInSteps(...parameters);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
