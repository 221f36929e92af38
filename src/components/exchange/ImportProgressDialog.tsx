import { ActivityIndicator } from 'react-native';

import type { ImportProgress } from '../../stores/library/importStore';
import { useColors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog, DialogActions } from '../ui/Dialog';
import { ProgressBar } from '../ui/ProgressBar';
import { FileRow } from './FileRow';

/** `start` and `end` are about the shares of the work that are done before and after the step. */
const STEPS: Record<ImportProgress['step'], { label: string; start: number; end: number }> = {
  opening: { label: 'Opening the file…', start: 0.02, end: 0.04 },
  checking: { label: 'Checking the file…', start: 0.04, end: 0.1 },
  parsing: { label: 'Reading the model…', start: 0.1, end: 0.65 },
  building: { label: 'Building the views…', start: 0.65, end: 0.9 },
  layingOut: { label: 'Laying out a view…', start: 0.9, end: 1 },
  readingRows: { label: 'Reading the rows…', start: 0.3, end: 1 },
  comparing: { label: 'Comparing with the canvas…', start: 0.9, end: 1 },
};

interface ImportProgressDialogProps {
  fileNames: readonly string[];
  progress: ImportProgress;
  onCancel(): void;
}

export function ImportProgressDialog({ fileNames, progress, onCancel }: ImportProgressDialogProps) {
  const colors = useColors();
  const { label, start, end } = STEPS[progress.step];
  const fraction = start + (end - start) * (progress.fraction ?? 0);
  return (
    <Dialog title="Importing" onCancel={onCancel}>
      <FileRow
        fileNames={fileNames}
        trailing={<ActivityIndicator color={colors.accent} aria-hidden />}
      />
      <ProgressBar fraction={fraction} label="Import progress" />
      <AppText color="mutedText" aria-live="polite">
        {label}
      </AppText>
      <DialogActions>
        <Button label="Cancel" onPress={onCancel} />
      </DialogActions>
    </Dialog>
  );
}
