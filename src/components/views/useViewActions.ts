import { useEditor } from '../../context/editorContext';
import { useExecute } from '../../hooks/useExecute';
import { useFeedback } from '../../hooks/useFeedback';
import { createId } from '../../model/ids';
import { MAX_NAME_LENGTH } from '../../model/limits';
import { getViewNodes } from '../../model/queries/queries';
import type { View } from '../../model/records';
import { getNewViewName, getViewCopyName } from '../../model/queries/viewList';

export function useViewActions() {
  const editor = useEditor();
  const execute = useExecute();
  const { requestText, requestConfirmation } = useFeedback();

  function requestName(title: string, confirmLabel: string, initialValue: string) {
    const maxLength = MAX_NAME_LENGTH;
    return requestText({ title, label: 'View name', initialValue, confirmLabel, maxLength });
  }

  return {
    /** Resolves with true when a view was added and opened. */
    async addView(): Promise<boolean> {
      const name = await requestName('New view', 'Create', getNewViewName(editor.getState().model));
      if (name === undefined) return false;
      const id = createId();
      const { stepId } = execute([{ type: 'createView', id, fields: { name } }]);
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
      const isEmpty = getViewNodes(editor.getState().model, view.id).length === 0;
      const isConfirmed =
        isEmpty ||
        (await requestConfirmation({
          title: `Delete “${view.name}”?`,
          message:
            'Its layout, notes and groups are deleted. Its elements and relationships stay in the model.',
          confirmLabel: 'Delete view',
          isDestructive: true,
        }));
      if (isConfirmed) execute([{ type: 'deleteRecords', ids: [view.id] }]);
    },
  };
}
