import { useEditor } from '../../../context/editorContext';
import { useExecute } from '../../../hooks/useExecute';
import { useFeedback } from '../../../hooks/useFeedback';
import { describeDeletion, planDeletion } from '../../../model/editing/deletion';
import { getConceptId } from '../../../model/queries/queries';

export function useDeletion() {
  const editor = useEditor();
  const execute = useExecute();
  const { requestConfirmation, showToast } = useFeedback();

  return {
    /** `ids` are nodes, connections, elements or relationships. Asks first when more than those would go. */
    async deleteFromModel(ids: readonly string[]): Promise<void> {
      const { model, activeViewId } = editor.getState();
      const plan = planDeletion(model, activeViewId, ids);
      const question = describeDeletion(model, plan);
      const isConfirmed =
        !question ||
        (await requestConfirmation({ ...question, confirmLabel: 'Delete', isDestructive: true }));
      if (isConfirmed) execute([{ type: 'deleteRecords', ids: plan.recordIds }]);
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
