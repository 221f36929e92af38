import { Keyboard } from 'react-native';

import { useEditor } from '../../context/editorContext';
import { getAppearances } from '../../model/wording/recordSummary';
import { useWorkspace } from '../editor/workspace/workspaceContext';

export interface JumpCallbacks {
  /** Called after a jump to a view or to an item on one. */
  onNavigate(): void;
  /** Must show the inspector, which is the only place for a record that is in no view. */
  onShowDetails(): void;
}

export function useJumpToRecord(callbacks: JumpCallbacks): (recordId: string) => void {
  const editor = useEditor();
  const { closeTable } = useWorkspace().getInitialState();
  return (recordId) => {
    const { model, revealRecord } = editor.getState();
    Keyboard.dismiss();
    revealRecord(recordId);
    if (!model.views.has(recordId) && getAppearances(model, recordId).length === 0)
      return callbacks.onShowDetails();
    closeTable();
    callbacks.onNavigate();
  };
}
