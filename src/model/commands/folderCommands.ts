import { getMemberSection, type FolderMember } from '../folders/folderSections';
import { getFolderPath, getFolderSection } from '../folders/folderTree';
import { MAX_FOLDER_DEPTH } from '../limits';
import type { Folder } from '../records';
import type { Draft } from './draft';
import type { Rejection } from './rejection';
import {
  mergeFields,
  rejectMissingRecord,
  validateNewId,
  validateTexts,
  type CommandHandler,
} from './validation';

const DEFAULT_FOLDER_NAME = 'New folder';

function findMember(draft: Draft, id: string): FolderMember | undefined {
  return draft.elements.get(id) ?? draft.relationships.get(id) ?? draft.views.get(id);
}

export function putMember(draft: Draft, member: FolderMember): void {
  if (!('type' in member)) draft.views.putRecord(member);
  else if ('sourceId' in member) draft.relationships.putRecord(member);
  else draft.elements.putRecord(member);
}

function getAllMembers(draft: Draft): FolderMember[] {
  return [...draft.elements.getAll(), ...draft.relationships.getAll(), ...draft.views.getAll()];
}

function validateFolderExists(draft: Draft, id: string | undefined): Rejection | undefined {
  return id === undefined || draft.folders.get(id) ? undefined : rejectMissingRecord(id);
}

/** `height` is the number of levels that are put into the folder `parentId`. */
function validateDepth(draft: Draft, parentId: string | undefined, height: number) {
  const isTooDeep = getFolderPath(draft.folders, parentId).length + height > MAX_FOLDER_DEPTH;
  return isTooDeep ? ({ code: 'folderTooDeep', maxDepth: MAX_FOLDER_DEPTH } as const) : undefined;
}

export const createFolder: CommandHandler<'createFolder'> = (
  draft,
  { id, parentId, fields = {} },
) => {
  const rejection =
    validateNewId(draft, id) ??
    validateFolderExists(draft, parentId) ??
    validateDepth(draft, parentId, 1) ??
    validateTexts(fields);
  if (rejection) return rejection;

  const folder: Folder = {
    id,
    parentId,
    name: DEFAULT_FOLDER_NAME,
    description: '',
    properties: [],
  };
  draft.folders.putRecord(mergeFields(folder, fields, DEFAULT_FOLDER_NAME));
};

export const updateFolder: CommandHandler<'updateFolder'> = (draft, { id, fields }) => {
  const folder = draft.folders.get(id);
  if (!folder) return rejectMissingRecord(id);
  const rejection = validateTexts(fields, folder);
  if (rejection) return rejection;

  draft.folders.putRecord(mergeFields(folder, fields, folder.name));
};

/** The level below `folder` of the folder itself, which is 1, and of each of its descendants. */
function getSubtreeLevels(draft: Draft, folder: Folder): Map<string | undefined, number> {
  const levels = new Map([[folder.id, 1]]);
  for (const [id, level] of levels) {
    for (const child of draft.folders.findReferrers(id)) levels.set(child.id, level + 1);
  }
  return levels;
}

function validateMembers(draft: Draft, members: FolderMember[], folderId: string | undefined) {
  const section = getFolderSection(draft.folders, folderId);
  const isFitting = !section || members.every((member) => getMemberSection(member) === section);
  return isFitting ? undefined : ({ code: 'wrongFolderSection', section } as const);
}

function validateFolderMove(
  draft: Draft,
  folder: Folder,
  parentId: string | undefined,
): Rejection | undefined {
  if (folder.parentId === parentId) return undefined;
  if (folder.section) return { code: 'standardFolder' };
  const levels = getSubtreeLevels(draft, folder);
  if (levels.has(parentId)) return { code: 'folderCycle' };
  const height = [...levels.values()].reduce((deepest, level) => Math.max(deepest, level));
  const members = getAllMembers(draft).filter(({ folderId }) => levels.has(folderId));
  return validateDepth(draft, parentId, height) ?? validateMembers(draft, members, parentId);
}

export const moveToFolder: CommandHandler<'moveToFolder'> = (draft, { ids, folderId }) => {
  const folders = ids.flatMap((id) => draft.folders.get(id) ?? []);
  const members = ids.flatMap((id) => findMember(draft, id) ?? []);
  const missingId = ids.find((id) => !draft.folders.get(id) && !findMember(draft, id));
  if (missingId !== undefined) return rejectMissingRecord(missingId);
  const rejection =
    validateFolderExists(draft, folderId) ??
    validateMembers(draft, members, folderId) ??
    folders.map((folder) => validateFolderMove(draft, folder, folderId)).find(Boolean);
  if (rejection) return rejection;

  for (const folder of folders) {
    if (folder.parentId !== folderId) draft.folders.putRecord({ ...folder, parentId: folderId });
  }
  for (const member of members) {
    if (member.folderId !== folderId) putMember(draft, { ...member, folderId });
  }
};

/** Moves the subfolders and records of `folderIds` to the nearest ancestor that is not one of them. */
export function emptyFolders(draft: Draft, folderIds: ReadonlySet<string | undefined>): void {
  if (folderIds.size === 0) return;
  const findRemainingId = (id: string | undefined) =>
    getFolderPath(draft.folders, id)
      .filter((folder) => !folderIds.has(folder.id))
      .at(-1)?.id;

  for (const member of getAllMembers(draft)) {
    if (folderIds.has(member.folderId))
      putMember(draft, { ...member, folderId: findRemainingId(member.folderId) });
  }
  for (const folder of draft.folders.getAll()) {
    if (folderIds.has(folder.parentId))
      draft.folders.putRecord({ ...folder, parentId: findRemainingId(folder.parentId) });
  }
}
