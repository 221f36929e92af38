import { useEffect, useState } from 'react';

import { useStores } from '../../context/appContext';
import { logError } from '../../logging/log';
import { loadVersion } from '../../storage/versions/versionRepository';
import { createEditorStore, type EditorStore } from '../../stores/editor/editorStore';

type VersionEditorState =
  { status: 'loading' | 'unreadable' } | { status: 'open'; editor: EditorStore };

/** A read-only editor of a version, at the view that the canvas shows. Nothing saves it. */
export function useVersionEditor(canvasId: string, sequence: number): VersionEditorState {
  const { database, library } = useStores();
  const [state, setState] = useState<VersionEditorState>({ status: 'loading' });

  useEffect(() => {
    async function openVersion(): Promise<void> {
      const model = await loadVersion(database, { canvasId, sequence });
      const { tier, activeViewId } = (await library.getState().openCanvas(canvasId)).getState();
      const access = { tier, isReadOnly: true };
      const editor = createEditorStore(model, access, { activeViewId, isReading: true });
      setState({ status: 'open', editor });
    }
    openVersion().catch((error: unknown) => {
      logError('Opening a version failed', error);
      setState({ status: 'unreadable' });
    });
  }, [database, library, canvasId, sequence]);

  return state;
}
