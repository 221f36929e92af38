import { findChangedFields } from '../../model/comparison/fields';
import { FOLDER_SECTIONS, type FolderMember } from '../../model/folders/folderSections';
import { getFolderPath, getFolderSection } from '../../model/folders/folderTree';
import { renameRecords } from '../../model/merge/renameRecords';
import { collectReferencedIds } from '../../model/queries/references';
import type { Folder, Model } from '../../model/records';
import { getFolderCopyId } from '../archi/write/arrangeFolders';

/** The id of the original folder, by the id of each copy that an Archi export of `base` can make. */
function mapCopyIds({ folders }: Model): Map<string, string> {
  const copiedIds = [...folders.keys()].filter((id) => !getFolderSection(folders, id));
  return new Map(
    copiedIds.flatMap((id) =>
      FOLDER_SECTIONS.map((section) => [getFolderCopyId(folders, id, section), id] as const),
    ),
  );
}

/** The ids of the folders that hold a record, directly or in a subfolder. */
function collectOccupiedIds({ folders, elements, relationships, views }: Model): Set<string> {
  const memberFolderIds = [elements, relationships, views].flatMap((members) => [
    ...collectReferencedIds<FolderMember>(members, ({ folderId }) => folderId),
  ]);
  return new Set(memberFolderIds.flatMap((id) => getFolderPath(folders, id)).map(({ id }) => id));
}

/**
 * An Archi export nests each top-level folder of `base` that holds a record in a section folder, and copies it for each
 * further section. Returns `model` with both reverted. A copy that no longer equals its original in
 * `model` stays a separate folder.
 */
export function collapseFolderCopies(model: Model, base: Model): Model {
  const originalIdsByCopyId = mapCopyIds(base);
  if (originalIdsByCopyId.size === 0) return model;
  const nestedIds = collectOccupiedIds(model);
  originalIdsByCopyId.forEach((originalId, copyId) => {
    if (model.folders.has(copyId)) nestedIds.add(originalId);
  });
  const collapsedIds = new Map<string, string>();
  const folders = new Map<string, Folder>();

  function getParentId({ parentId }: Folder, baseId: string): string | undefined {
    const baseFolder = base.folders.get(baseId);
    const isNestedByExport =
      baseFolder &&
      !baseFolder.parentId &&
      nestedIds.has(baseId) &&
      model.folders.get(parentId)?.section;
    return isNestedByExport ? undefined : parentId && (collapsedIds.get(parentId) ?? parentId);
  }

  function isSameFolder(copy: Folder, original: Folder): boolean {
    return (
      getParentId(copy, original.id) === getParentId(original, original.id) &&
      findChangedFields({ ...copy, parentId: original.parentId }, original).length === 0
    );
  }

  // An import lists a folder before its subfolders.
  for (const folder of model.folders.values()) {
    const original = model.folders.get(originalIdsByCopyId.get(folder.id));
    if (original && isSameFolder(folder, original)) collapsedIds.set(folder.id, original.id);
    else folders.set(folder.id, { ...folder, parentId: getParentId(folder, folder.id) });
  }
  return renameRecords({ ...model, folders }, collapsedIds);
}
