import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import { useFeedback } from '../../hooks/useFeedback';
import { ImportFailureDialog } from './ImportFailureDialog';
import { ImportProgressDialog } from './ImportProgressDialog';
import { ImportReportDialog } from './ImportReportDialog';

/** Shows the current import above every screen. */
export function ImportHost() {
  const navigation = useNavigation();
  const { openUpgrade } = useFeedback();
  const { job, pickAndImport, dismissJob } = useStore(useStores().imports);

  if (!job) return null;
  const { status } = job;
  const fileNames = job.files.map(({ name }) => name);
  const dismissBefore = (action: () => void) => () => {
    dismissJob();
    action();
  };

  if (status.code === 'working')
    return <ImportProgressDialog fileNames={fileNames} progress={status} onCancel={dismissJob} />;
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
      fileNames={fileNames}
      failure={status}
      onClose={dismissJob}
      onPickAnother={dismissBefore(pickAndImport)}
      onUpgrade={dismissBefore(openUpgrade)}
    />
  );
}
