import { describeRefusal } from '../../exchange/refusal';
import { FREE_MAX_CANVAS_COUNT, FREE_MAX_ELEMENT_COUNT } from '../../model/limits';
import { formatCount } from '../../model/wording/wording';
import type { ImportOutcome } from '../../stores/library/importStore';
import { Button } from '../ui/Button';
import { Dialog, DialogActions } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { FileRow } from './FileRow';

type ImportFailure = Exclude<ImportOutcome, { code: 'imported' | 'alreadyHere' | 'compared' }>;

function describeFailure(
  failure: ImportFailure,
  fileCount: number,
): { title: string; cause: string; advice: string } {
  switch (failure.code) {
    case 'refused':
      return {
        title: fileCount > 1 ? "Can't import these files" : "Can't import this file",
        ...describeRefusal(failure.refusal),
      };
    case 'canvasLimitReached':
      return {
        title: 'No room for another canvas',
        cause: `The free tier holds ${FREE_MAX_CANVAS_COUNT} canvases.`,
        advice: 'Delete one, then open the file again. Pro has no limit.',
      };
    case 'elementLimitExceeded': {
      const { excessElementCount } = failure;
      const elementCount = FREE_MAX_ELEMENT_COUNT + excessElementCount;
      return {
        title: 'Too large for the free tier',
        cause: `This model is ${formatCount(excessElementCount, 'element')} over the limit of ${FREE_MAX_ELEMENT_COUNT}.`,
        advice: `It has ${formatCount(elementCount, 'element')}, so nothing was imported. Pro has no limit.`,
      };
    }
  }
}

interface ImportFailureDialogProps {
  fileNames: readonly string[];
  failure: ImportFailure;
  onClose(): void;
  onPickAnother(): void;
  onUpgrade(): void;
}

export function ImportFailureDialog({
  fileNames,
  failure,
  onClose,
  onPickAnother,
  onUpgrade,
}: ImportFailureDialogProps) {
  const { title, cause, advice } = describeFailure(failure, fileNames.length);
  const isRefused = failure.code === 'refused';
  return (
    <Dialog title={title} onCancel={onClose}>
      <FileRow fileNames={fileNames} />
      <Notice tone={isRefused ? 'error' : 'warning'} title={cause} detail={advice} />
      <DialogActions>
        <Button label="Close" onPress={onClose} />
        {isRefused ? (
          <Button label="Choose again" variant="primary" onPress={onPickAnother} />
        ) : (
          <Button label="See Pro" variant="primary" onPress={onUpgrade} />
        )}
      </DialogActions>
    </Dialog>
  );
}
