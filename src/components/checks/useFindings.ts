import { useSyncExternalStore } from 'react';

import { useEditor } from '../../context/editorContext';
import type { Finding } from '../../model/checks/finding';
import type { EditorStore } from '../../stores/editor/editorStore';
import {
  createFindingsStore,
  type FindingsState,
  type FindingsStore,
} from '../../stores/editor/findingsStore';

const storesByEditor = new WeakMap<EditorStore, FindingsStore>();

function getFindingsStore(editor: EditorStore): FindingsStore {
  const store = storesByEditor.get(editor) ?? createFindingsStore(editor);
  storesByEditor.set(editor, store);
  return store;
}

/** The open canvas's findings, which follow an edit after a short pause. All callers share one run. */
export function useFindings(): Finding[] {
  const store = getFindingsStore(useEditor());
  return useSyncExternalStore(store.subscribe, () => store.getState().findings);
}

export function useFindingsStatus(): FindingsState['status'] {
  const store = getFindingsStore(useEditor());
  return useSyncExternalStore(store.subscribe, () => store.getState().status);
}
