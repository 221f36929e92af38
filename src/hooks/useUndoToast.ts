import { useCallback } from 'react';

import { useStores } from '../context/appContext';
import { useEditor } from '../context/editorContext';
import { showUndoToast, type ShowUndoToast } from '../stores/editor/undoFeedback';

export function useUndoToast(): ShowUndoToast {
  const editor = useEditor();
  const { feedback } = useStores();
  return useCallback(
    (stepId, toast) => showUndoToast(editor, feedback, stepId, toast),
    [editor, feedback],
  );
}
