import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { EditorState, EditorStore } from '../stores/editor/editorStore';

export const EditorContext = createContext<EditorStore | undefined>(undefined);

/** The store of the canvas that is open in the editor. */
export function useEditor(): EditorStore {
  const editor = use(EditorContext);
  if (!editor) throw new Error('EditorContext has no provider above this component');
  return editor;
}

export function useEditorState<Selection>(selector: (state: EditorState) => Selection): Selection {
  return useStore(useEditor(), selector);
}
