import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import { describeRefusal } from '../../exchange/refusal';
import { FileRow } from '../exchange/FileRow';
import { ImportProgressDialog } from '../exchange/ImportProgressDialog';
import { Button } from '../ui/Button';
import { Dialog, DialogActions } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { RowImportDialog } from './RowImportDialog';

/** Shows the current import of rows above every screen. */
export function RowImportHost() {
  const navigation = useNavigation();
  const { job, pickFile, pasteCells, updateOptions, applyRows, dismissJob } = useStore(
    useStores().rowImports,
  );
  if (!job) return null;
  const { request, status } = job;
  const isPasted = request.fileName === undefined;
  const sourceName = request.fileName ?? 'Pasted cells';

  if (status.code === 'reading') {
    return (
      <ImportProgressDialog
        fileNames={[sourceName]}
        progress={{ code: 'working', step: 'readingRows' }}
        onCancel={dismissJob}
      />
    );
  }
  if (status.code === 'refused') {
    const { cause, advice } = describeRefusal(status.refusal);
    const retry = () => {
      dismissJob();
      void (isPasted ? pasteCells : pickFile)(request);
    };
    return (
      <Dialog title="Can't import these rows" onCancel={dismissJob}>
        <FileRow fileNames={[sourceName]} />
        <Notice tone="error" title={cause} detail={advice} />
        <DialogActions>
          <Button label="Close" onPress={dismissJob} />
          <Button
            label={isPasted ? 'Paste again' : 'Choose again'}
            variant="primary"
            onPress={retry}
          />
        </DialogActions>
      </Dialog>
    );
  }

  async function applyAndOpen(): Promise<void> {
    const canvasId = await applyRows();
    if (canvasId) navigation.navigate('Editor', { canvasId });
  }

  const targetName = request.editor ? `“${status.plan.model.canvas.name}”` : 'a new canvas';
  return (
    <RowImportDialog
      subtitle={`${sourceName} into ${targetName}`}
      preview={status}
      onChangeOptions={updateOptions}
      onApply={applyAndOpen}
      onCancel={dismissJob}
    />
  );
}
