import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import { Notice } from '../ui/Notice';

/** Shown for as long as the imported canvas cannot be saved. */
export function UnsavedImportNotice() {
  const { imports, library } = useStores();
  const status = useStore(imports, (state) => state.job?.status);
  const hasSaveFailed = useStore(
    library,
    ({ summaries }) =>
      status?.code === 'imported' && summaries.get(status.canvasId)?.saveStatus === 'failed',
  );
  if (!hasSaveFailed) return null;
  return (
    <Notice
      tone="error"
      title="Not saved yet"
      detail="Lintel keeps trying. Keep the file until the canvas is saved, and check the free storage space."
      action={{ label: 'Retry', onPress: library.getState().saveAllCanvases }}
    />
  );
}
