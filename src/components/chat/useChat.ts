import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import { useEditorState } from '../../context/editorContext';
import { selectChatEntry, type ChatEntry } from '../../stores/agents/chatDataStore';

export function useCanvasId(): string {
  return useEditorState((state) => state.model.canvas.id);
}

/** Selects from the chat of the canvas that is open in the editor. */
export function useChatEntry<Selection>(selector: (entry: ChatEntry) => Selection): Selection {
  const canvasId = useCanvasId();
  return useStore(useStores().chatData, (state) => selector(selectChatEntry(state, canvasId)));
}
