import { useEditor } from '../context/editorContext';
import { runOperation, type OperationPlanner } from '../stores/editor/runOperation';
import { useShowRejection } from './useExecute';
import { useFeedback } from './useFeedback';

/**
 * Runs an operation on the open canvas: a dialog for its consequences, and a toast for a rejection.
 * Resolves with true when it was applied.
 */
export function useOperation(): (planOperation: OperationPlanner) => Promise<boolean> {
  const editor = useEditor();
  const showRejection = useShowRejection();
  const { requestConfirmation } = useFeedback();
  return async (planOperation) => {
    const outcome = await runOperation(editor, planOperation, requestConfirmation);
    if (outcome.status === 'rejected') showRejection(outcome.rejection);
    return outcome.status === 'applied';
  };
}
