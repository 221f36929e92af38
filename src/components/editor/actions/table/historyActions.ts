import { useStores } from '../../../../context/appContext';
import { useEditor } from '../../../../context/editorContext';
import { moveInHistory } from '../../../../stores/editor/undoFeedback';
import type { Action } from '../action';

export function useHistoryActions() {
  const editor = useEditor();
  const { feedback } = useStores();
  return {
    undo: {
      title: 'Undo',
      icon: 'arrow-undo-outline',
      shortcut: { key: 'z', hasCommand: true },
      isEdit: true,
      isEnabled: ({ history }) => history.undoSteps.length > 0,
      run: ({ workspace }) =>
        moveInHistory(editor, feedback, 'undo', { isDiagramShown: !workspace.openTable }),
    },
    redo: {
      title: 'Redo',
      icon: 'arrow-redo-outline',
      shortcut: { key: 'z', hasCommand: true, hasShift: true },
      isEdit: true,
      isEnabled: ({ history }) => history.redoSteps.length > 0,
      run: ({ workspace }) =>
        moveInHistory(editor, feedback, 'redo', { isDiagramShown: !workspace.openTable }),
    },
  } satisfies Record<string, Action>;
}
