import { useStore } from 'zustand';

import { useStores } from '../../../context/appContext';
import { useEditorState } from '../../../context/editorContext';
import type { SaveStatus } from '../../../stores/library/canvasSession';

export function useSaveStatus(): SaveStatus {
  const canvasId = useEditorState((state) => state.model.canvas.id);
  return useStore(
    useStores().library,
    (state) => state.summaries.get(canvasId)?.saveStatus ?? 'saved',
  );
}
