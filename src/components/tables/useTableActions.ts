import { useEditor } from '../../context/editorContext';
import { useExecute } from '../../hooks/useExecute';
import { useFeedback } from '../../hooks/useFeedback';
import { useUndoToast } from '../../hooks/useUndoToast';
import { createId } from '../../model/ids';
import { MAX_NAME_LENGTH } from '../../model/limits';
import type { SavedTable } from '../../model/savedTable';
import { collectNameKeys, getCopyName } from '../../model/wording/copyName';
import { canEdit } from '../../stores/editor/editorStore';
import { useWorkspace } from '../editor/workspace/workspaceContext';

export function useTableActions() {
  const editor = useEditor();
  const workspace = useWorkspace();
  const execute = useExecute();
  const showUndoToast = useUndoToast();
  const { requestText } = useFeedback();

  /** Shows a new or changed definition. It is saved while editing, and a draft while reading. */
  function applyTable(table: SavedTable): void {
    editor.getState().textInput?.commit();
    const isSaved =
      canEdit(editor.getState()) &&
      !execute([{ type: 'saveTable', table }]).rejections.some(Boolean);
    workspace.getState().showTable({ id: table.id, draft: isSaved ? undefined : table });
  }

  return {
    applyTable,

    async renameTable(table: SavedTable): Promise<void> {
      const name = await requestText({
        title: `Rename ${table.kind}`,
        label: 'Name',
        initialValue: table.name,
        confirmLabel: 'Rename',
        maxLength: MAX_NAME_LENGTH,
        blankError: `Enter a name for the ${table.kind}.`,
      });
      if (name === undefined) return;
      if (workspace.getState().openTable?.id === table.id) applyTable({ ...table, name });
      else execute([{ type: 'saveTable', table: { ...table, name } }]);
    },

    duplicateTable(table: SavedTable): void {
      const takenKeys = collectNameKeys(editor.getState().model.canvas.savedTables ?? []);
      const name = getCopyName(table.name, takenKeys, MAX_NAME_LENGTH);
      applyTable({ ...table, id: createId(), name });
    },

    deleteTable({ id, kind, name }: SavedTable): void {
      const { stepId } = execute([{ type: 'deleteTable', id }]);
      if (!stepId) return;
      if (workspace.getState().openTable?.id === id) workspace.getState().closeTable();
      showUndoToast(stepId, {
        tone: 'info',
        title: `Deleted the ${kind} “${name}”`,
        detail: 'Its elements and relationships stay in the model.',
      });
    },
  };
}
