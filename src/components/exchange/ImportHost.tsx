import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from '../../context/appContext';
import { useFeedback } from '../../hooks/useFeedback';
import { ImportFailureDialog } from './ImportFailureDialog';
import { ImportProgressDialog } from './ImportProgressDialog';
import { ImportReportDialog } from './ImportReportDialog';

/** Shows the current import above every screen, and imports files opened from other apps. */
export function ImportHost() {
  const navigation = useNavigation();
  const { files } = useServices();
  const { openUpgrade } = useFeedback();
  const { job, importFile, pickAndImport, dismissJob } = useStore(useStores().imports);
  // The limits that apply to a launching file are known only once the tier and library have loaded.
  const isLibraryLoaded = useStore(useStores().library, (state) => state.status !== 'loading');

  useEffect(
    () => (isLibraryLoaded ? files.subscribeToOpenedFiles(importFile) : undefined),
    [isLibraryLoaded, files, importFile],
  );

  if (!job) return null;
  const { file, status } = job;
  const dismissBefore = (action: () => void) => () => {
    dismissJob();
    action();
  };

  if (status.code === 'working')
    return <ImportProgressDialog fileName={file.name} step={status.step} onCancel={dismissJob} />;
  if (status.code === 'imported') {
    return (
      <ImportReportDialog
        canvasName={status.canvasName}
        report={status.report}
        onClose={dismissJob}
        onOpenCanvas={dismissBefore(() =>
          navigation.navigate('Editor', { canvasId: status.canvasId }),
        )}
      />
    );
  }
  return (
    <ImportFailureDialog
      fileName={file.name}
      failure={status}
      onClose={dismissJob}
      onPickAnother={dismissBefore(pickAndImport)}
      onUpgrade={dismissBefore(openUpgrade)}
    />
  );
}
