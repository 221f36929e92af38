import { useEditor } from '../../context/editorContext';
import { useExecute } from '../../hooks/useExecute';
import { useFeedback } from '../../hooks/useFeedback';
import { useOperation } from '../../hooks/useOperation';
import type { Command } from '../../model/commands/command';
import { planDeletion } from '../../model/editing/deletion';
import { createId } from '../../model/ids';
import { MAX_NAME_LENGTH } from '../../model/limits';
import type { View } from '../../model/records';
import { getNewViewName, getViewCopyName } from '../../model/wording/viewNames';

export function useViewActions() {
  const editor = useEditor();
  const runOperation = useOperation();
  const execute = useExecute();
  const { requestText } = useFeedback();

  function requestName(title: string, confirmLabel: string, initialValue: string) {
    const maxLength = MAX_NAME_LENGTH;
    return requestText({
      title,
      label: 'View name',
      initialValue,
      confirmLabel,
      maxLength,
      blankError: 'Enter a name for the view.',
    });
  }

  return {
    /** Resolves with true when a view was added and opened. */
    async addView(folderId?: string): Promise<boolean> {
      const name = await requestName('New view', 'Create', getNewViewName(editor.getState().model));
      if (name === undefined) return false;
      const id = createId();
      const commands: Command[] = [{ type: 'createView', id, fields: { name } }];
      if (folderId !== undefined) commands.push({ type: 'moveToFolder', ids: [id], folderId });
      const { stepId } = execute(commands);
      editor.getState().setActiveView(id);
      return stepId !== undefined;
    },

    async renameView(view: View): Promise<void> {
      const name = await requestName('Rename view', 'Rename', view.name);
      if (name !== undefined) execute([{ type: 'updateView', id: view.id, fields: { name } }]);
    },

    duplicateView(view: View): void {
      const id = createId();
      const name = getViewCopyName(editor.getState().model, view.name);
      execute([{ type: 'duplicateView', id, sourceViewId: view.id, name }]);
      editor.getState().setActiveView(id);
    },

    async deleteView(view: View): Promise<void> {
      await runOperation((model, activeViewId) => planDeletion(model, activeViewId, [view.id]));
    },
  };
}
