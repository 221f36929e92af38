import { useEditor } from '../../../context/editorContext';
import { useShowRejection } from '../../../hooks/useExecute';
import { useFeedback } from '../../../hooks/useFeedback';
import { useOperation } from '../../../hooks/useOperation';
import { useUndoToast } from '../../../hooks/useUndoToast';
import type { Command } from '../../../model/commands/command';
import { planDeletion } from '../../../model/editing/deletion';
import { planFolderContentDeletion } from '../../../model/editing/folderEditing';
import { collectFolderContentIds } from '../../../model/folders/folderContent';
import { getFolderDisplayName } from '../../../model/folders/folderTree';
import { createId } from '../../../model/ids';
import { MAX_NAME_LENGTH } from '../../../model/limits';
import { findTableName } from '../../../model/queries/queries';
import type { Folder } from '../../../model/records';
import { quoteRecordTitle } from '../../../model/wording/recordSummary';
import { formatCount } from '../../../model/wording/wording';
import type { MenuItem } from '../../../stores/app/feedbackStore';
import type { OperationPlanner } from '../../../stores/editor/runOperation';

interface FolderMenuCallbacks {
  expandFolder(): void;
  onMove(): void;
}

/** Each action that changes the model is one undo step, and offers Undo in a toast. */
export function useFolderActions() {
  const editor = useEditor();
  const runOperation = useOperation();
  const showRejection = useShowRejection();
  const showUndoToast = useUndoToast();
  const { requestText } = useFeedback();

  function requestName(title: string, confirmLabel: string, initialValue = '') {
    return requestText({
      title,
      label: 'Folder name',
      initialValue,
      confirmLabel,
      maxLength: MAX_NAME_LENGTH,
      blankError: 'Enter a name for the folder.',
    });
  }

  /** Returns false when the commands were rejected. */
  function executeWithToast(commands: Command[], title: string, detail?: string): boolean {
    const { rejections, stepId } = editor.getState().execute(commands, 'user', { isAtomic: true });
    const rejection = rejections.find(Boolean);
    if (rejection) showRejection(rejection);
    else if (stepId) showUndoToast(stepId, { tone: 'success', title, detail });
    return !rejection;
  }

  /** An agent or Undo can have deleted a record since it was selected. */
  function executeMove(
    selectedIds: readonly string[],
    folderId: string | undefined,
    detail: string,
    precedingCommands: Command[] = [],
  ): boolean {
    const { model } = editor.getState();
    const ids = selectedIds.filter((id) => findTableName(model, id));
    const [onlyId] = ids.length === 1 ? ids : [];
    const subject = onlyId ? quoteRecordTitle(model, onlyId) : formatCount(ids.length, 'item');
    const commands: Command[] = [...precedingCommands, { type: 'moveToFolder', ids, folderId }];
    return executeWithToast(commands, `Moved ${subject}`, detail);
  }

  async function addFolder(parentId: string | undefined): Promise<boolean> {
    const name = await requestName('New folder', 'Create');
    if (name === undefined) return false;
    const command: Command = { type: 'createFolder', id: createId(), parentId, fields: { name } };
    return executeWithToast([command], `Added the folder “${name.trim()}”`);
  }

  async function renameFolder({ id, name: oldName }: Folder): Promise<void> {
    const name = await requestName('Rename folder', 'Rename', oldName);
    if (name !== undefined)
      executeWithToast([{ type: 'updateFolder', id, fields: { name } }], 'Renamed the folder');
  }

  async function deleteFolder(folder: Folder, planOperation: OperationPlanner): Promise<void> {
    if (!(await runOperation(planOperation))) return;
    const step = editor.getState().history.undoSteps.at(-1);
    const title = `Deleted the folder “${getFolderDisplayName(folder)}”`;
    if (step) showUndoToast(step.id, { tone: 'success', title });
  }

  function getDeletionItems(folder: Folder): MenuItem[] {
    const hasContent = collectFolderContentIds(editor.getState().model, folder.id).length > 1;
    const folderItem: MenuItem = {
      label: 'Delete folder',
      detail: hasContent ? 'Keeps what is in it' : undefined,
      icon: 'trash-outline',
      isDestructive: true,
      hasDividerAbove: true,
      onPress: () =>
        deleteFolder(folder, (model, viewId) => planDeletion(model, viewId, [folder.id])),
    };
    const contentItem: MenuItem = {
      label: 'Delete with its contents',
      icon: 'trash-bin-outline',
      isDestructive: true,
      onPress: () =>
        deleteFolder(folder, (model, viewId) =>
          planFolderContentDeletion(model, viewId, folder.id),
        ),
    };
    return hasContent ? [folderItem, contentItem] : [folderItem];
  }

  return {
    /** Resolves with true when a folder was added. */
    addFolder,

    /** `destination` is undefined for the top level. Returns false when the move was rejected. */
    moveToFolder(ids: readonly string[], destination: Folder | undefined): boolean {
      const name = destination ? `“${getFolderDisplayName(destination)}”` : 'the top level';
      return executeMove(ids, destination?.id, `To ${name}`);
    },

    async moveToNewFolder(ids: readonly string[], parentId: string | undefined): Promise<boolean> {
      const name = await requestName('New folder', 'Create and move');
      if (name === undefined) return false;
      const id = createId();
      const creation: Command = { type: 'createFolder', id, parentId, fields: { name } };
      return executeMove(ids, id, `To “${name.trim()}”`, [creation]);
    },

    getFolderEditItems(folder: Folder, { expandFolder, onMove }: FolderMenuCallbacks): MenuItem[] {
      const items: MenuItem[] = [
        {
          label: 'New folder inside',
          icon: 'add-outline',
          onPress: async () => (await addFolder(folder.id)) && expandFolder(),
        },
        { label: 'Rename', icon: 'pencil-outline', onPress: () => renameFolder(folder) },
      ];
      if (folder.section) return items;
      const moveItem: MenuItem = {
        label: 'Move to folder',
        icon: 'folder-outline',
        onPress: onMove,
      };
      return [...items, moveItem, ...getDeletionItems(folder)];
    },
  };
}
