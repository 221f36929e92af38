import { z } from 'zod';

import type { Command } from '../../model/commands/command';
import { getMemberSection, type FolderMember } from '../../model/folders/folderSections';
import { createFolderLookup, getFolderDisplayName } from '../../model/folders/folderTree';
import { isSameName } from '../../model/identity';
import { createId } from '../../model/ids';
import type { Model } from '../../model/records';
import { formatCount } from '../../model/wording/wording';
import { FOLDER_SEPARATOR, formatFolder } from '../modelText';
import { ELEMENT_REFERENCE, resolveElement, resolveView } from './lookup';
import { defineTool, ToolError } from './tool';

function findFolderId(model: Model, parentId: string | undefined, name: string) {
  return [...model.folders.values()].find(
    (folder) => folder.parentId === parentId && isSameName(getFolderDisplayName(folder), name),
  )?.id;
}

/** The standard top-level folder that may hold all `members`, if the model has one. */
function findSectionFolderId(model: Model, members: readonly FolderMember[]): string | undefined {
  const [section, ...otherSections] = new Set(members.map(getMemberSection));
  if (!section || otherSections.length > 0) return undefined;
  return createFolderLookup(model.folders).findSectionFolder(section)?.id;
}

export const moveToFolderTool = defineTool({
  label: 'Move to folders',
  description: 'Files elements and views in a folder, which is created if it is missing.',
  isEditing: true,
  schema: z.object({
    folder: z.string().describe(`A path, such as Application${FOLDER_SEPARATOR}Legacy`),
    elements: z.array(ELEMENT_REFERENCE).optional(),
    views: z.array(z.string()).optional(),
  }),
  run({ folder, elements = [], views = [] }, { batch }) {
    const { model } = batch;
    const members = [
      ...elements.map((reference) => resolveElement(model, reference)),
      ...views.map((reference) => resolveView(batch, reference)),
    ];
    const names = folder.split(FOLDER_SEPARATOR).filter((name) => name.trim() !== '');
    const [firstName] = names;
    if (!firstName) throw new ToolError('The folder has no name.');

    const isTopLevel = findFolderId(model, undefined, firstName) !== undefined;
    let folderId = isTopLevel ? undefined : findSectionFolderId(model, members);
    const commands: Command[] = [];
    for (const name of names) {
      const existingId = findFolderId(model, folderId, name);
      const id = existingId ?? createId();
      if (!existingId)
        commands.push({ type: 'createFolder', id, parentId: folderId, fields: { name } });
      folderId = id;
    }
    const ids = members.map(({ id }) => id);
    batch.applyCommands([...commands, { type: 'moveToFolder', ids, folderId }]);
    return `Moved ${formatCount(ids.length, 'item')} to folder ${formatFolder(batch.model, folderId)}.`;
  },
});
