import { useEffect, useState } from 'react';

import { useStores } from '../../context/appContext';
import type { EditorStore } from '../../stores/editorStore';
import { useSaveCanvas } from './useSaveCanvas';

type OpenCanvasState =
  { status: 'loading' | 'unreadable' } | { status: 'open'; editor: EditorStore };

/** Keeps the canvas loaded while the component is mounted, and saves it on unmount. */
export function useOpenCanvas(canvasId: string): OpenCanvasState {
  const { library } = useStores();
  const saveCanvas = useSaveCanvas(canvasId);
  const [state, setState] = useState<OpenCanvasState>({ status: 'loading' });

  useEffect(() => {
    let isMounted = true;
    let releaseCanvas: (() => void) | undefined;
    library
      .getState()
      .openCanvas(canvasId)
      .then(
        (editor) => {
          if (!isMounted) return;
          releaseCanvas = library.getState().retainCanvas(canvasId);
          setState({ status: 'open', editor });
        },
        () => setState({ status: 'unreadable' }),
      );
    return () => {
      isMounted = false;
      void saveCanvas().then(releaseCanvas);
    };
  }, [library, canvasId, saveCanvas]);

  return state;
}
