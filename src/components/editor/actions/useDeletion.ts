import { useEditor } from '../../../context/editorContext';
import { useExecute } from '../../../hooks/useExecute';
import { useFeedback } from '../../../hooks/useFeedback';
import { useOperation } from '../../../hooks/useOperation';
import { planDeletion } from '../../../model/editing/deletion';
import { getConceptId } from '../../../model/queries/queries';

export function useDeletion() {
  const editor = useEditor();
  const runOperation = useOperation();
  const execute = useExecute();
  const { showToast } = useFeedback();

  return {
    /** `ids` are records of any table. Asks first when more than those would go. */
    async deleteFromModel(ids: readonly string[]): Promise<void> {
      await runOperation((model, activeViewId) => planDeletion(model, activeViewId, ids));
    },

    /** `itemIds` are nodes and connections. Their elements and relationships stay in the model. */
    removeFromView(itemIds: readonly string[]): void {
      const hasConcepts = itemIds.some((id) => getConceptId(editor.getState().model, id));
      const { stepId } = execute([{ type: 'deleteRecords', ids: itemIds }]);
      if (stepId && hasConcepts)
        showToast({
          tone: 'info',
          title: 'Removed from this view',
          detail: 'The model still has it. Find brings it back.',
        });
    },
  };
}
