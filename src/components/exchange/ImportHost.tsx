import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import { useFeedback } from '../../hooks/useFeedback';
import { useOpenReview } from '../review/useOpenReview';
import { ImportFailureDialog } from './ImportFailureDialog';
import { ImportProgressDialog } from './ImportProgressDialog';
import { ImportReportDialog } from './ImportReportDialog';
import { SameModelDialog } from './SameModelDialog';

/** Shows the current import above every screen. */
export function ImportHost() {
  const navigation = useNavigation();
  const { openUpgrade } = useFeedback();
  const openReview = useOpenReview();
  const { job, pickAndImport, pickAndMerge, chooseTarget, dismissJob } = useStore(
    useStores().imports,
  );

  useEffect(() => {
    if (job?.status.code !== 'compared') return;
    const { update } = job.status;
    dismissJob();
    navigation.navigate('Editor', { canvasId: update.canvasId }, { pop: true });
    openReview({ kind: 'update', ...update });
  }, [job, dismissJob, navigation, openReview]);

  if (!job) return null;
  const { status, targetId } = job;
  if (status.code === 'compared') return null;
  const fileNames = job.files.map(({ name }) => name);
  const dismissBefore = (action: () => void) => () => {
    dismissJob();
    action();
  };

  if (status.code === 'working')
    return <ImportProgressDialog fileNames={fileNames} progress={status} onCancel={dismissJob} />;
  if (status.code === 'alreadyHere') {
    return (
      <SameModelDialog
        fileNames={fileNames}
        canvasIds={status.canvasIds}
        onUpdate={chooseTarget}
        onAddSeparately={() => chooseTarget(undefined)}
        onCancel={dismissJob}
      />
    );
  }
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
      onPickAnother={dismissBefore(() => (targetId ? pickAndMerge(targetId) : pickAndImport()))}
      onUpgrade={dismissBefore(openUpgrade)}
    />
  );
}
