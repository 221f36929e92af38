import { useEditor } from '../../context/editorContext';
import { useOperation } from '../../hooks/useOperation';
import { useUndoToast } from '../../hooks/useUndoToast';
import { planWithoutView } from '../../model/editing/operation';
import type { OperationPlanner } from '../../stores/editor/runOperation';

/** Runs an operation from a table, and offers Undo in a toast with `title`. */
export function useTableOperation(): (plan: OperationPlanner, title: string) => Promise<void> {
  const editor = useEditor();
  const runOperation = useOperation();
  const showUndoToast = useUndoToast();
  return async (planOperation, title) => {
    const isApplied = await runOperation((model) => planWithoutView(model, planOperation));
    const step = editor.getState().history.undoSteps.at(-1);
    if (isApplied && step) showUndoToast(step.id, { tone: 'info', title });
  };
}
