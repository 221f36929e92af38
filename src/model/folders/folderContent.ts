import { getSortedViews } from '../queries/queries';
import { appendToGroup } from '../queries/references';
import type { Folder, Model } from '../records';
import type { FolderMember } from './folderSections';

export type FolderTables = Pick<Model, 'folders' | 'elements' | 'relationships' | 'views'>;

/** By folder id. The key undefined stands for the top level. */
export interface FolderContents {
  subfolders: ReadonlyMap<string | undefined, readonly Folder[]>;
  members: ReadonlyMap<string | undefined, readonly FolderMember[]>;
}

/** In the model's order: elements, relationships, then views. Costs one pass over them. */
export function groupByFolder(model: FolderTables): FolderContents {
  const subfolders = new Map<string | undefined, Folder[]>();
  const members = new Map<string | undefined, FolderMember[]>();
  for (const folder of model.folders.values()) appendToGroup(subfolders, folder.parentId, folder);
  for (const records of [
    model.elements.values(),
    model.relationships.values(),
    getSortedViews(model),
  ]) {
    for (const member of records)
      appendToGroup(members, model.folders.get(member.folderId)?.id, member);
  }
  return { subfolders, members };
}

/** The ids of the folder, of its descendants and of the records in all of them. */
export function collectFolderContentIds(model: Model, folderId: string): string[] {
  const { subfolders, members } = groupByFolder(model);
  const folderIds = new Set([folderId]);
  for (const id of folderIds) {
    for (const subfolder of subfolders.get(id) ?? []) folderIds.add(subfolder.id);
  }
  return [...folderIds].flatMap((id) => [
    id,
    ...(members.get(id) ?? []).map((member) => member.id),
  ]);
}
