import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { logError } from '../../logging/log';
import { useStores } from '../../context/appContext';
import type { EditorStore } from '../../stores/editor/editorStore';
import { useSaveCanvas } from './actions/useSaveCanvas';

type OpenCanvasState =
  | { status: 'loading'; fraction?: number }
  | { status: 'unreadable' }
  | { status: 'open'; editor: EditorStore };

/** Keeps the canvas loaded while the component is mounted, and saves it when the user leaves. */
export function useOpenCanvas(canvasId: string): OpenCanvasState {
  const { library } = useStores();
  const navigation = useNavigation();
  const saveCanvas = useSaveCanvas(canvasId);
  const [state, setState] = useState<OpenCanvasState>({ status: 'loading' });

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    let releaseCanvas: (() => void) | undefined;
    library
      .getState()
      .openCanvas(canvasId, {
        signal,
        onProgress: (fraction) => setState({ status: 'loading', fraction }),
      })
      .then(
        (editor) => {
          if (signal.aborted) return;
          releaseCanvas = library.getState().retainCanvas(canvasId);
          setState({ status: 'open', editor });
        },
        (error: unknown) => {
          if (signal.aborted) return;
          logError('Opening a canvas failed', error);
          setState({ status: 'unreadable' });
        },
      );
    return () => {
      abortController.abort();
      void saveCanvas().then(releaseCanvas);
    };
  }, [library, canvasId, saveCanvas]);

  // The screen unmounts only after its exit animation.
  useEffect(() => navigation.addListener('beforeRemove', saveCanvas), [navigation, saveCanvas]);

  return state;
}
