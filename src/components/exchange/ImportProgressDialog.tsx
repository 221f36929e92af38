import { ActivityIndicator } from 'react-native';

import type { ImportProgress } from '../../stores/library/importStore';
import { useColors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog, DialogActions } from '../ui/Dialog';
import { ProgressBar } from '../ui/ProgressBar';
import { FileRow } from './FileRow';

/** `fraction` is about the share of the work that precedes the step. */
const STEPS: Record<ImportProgress['step'], { label: string; fraction: number }> = {
  opening: { label: 'Opening the file…', fraction: 0.05 },
  checking: { label: 'Checking the file…', fraction: 0.1 },
  parsing: { label: 'Reading the model…', fraction: 0.3 },
  building: { label: 'Building the views…', fraction: 0.75 },
  layingOut: { label: 'Laying out a view…', fraction: 0.9 },
};

interface ImportProgressDialogProps {
  fileName: string;
  step: ImportProgress['step'];
  onCancel(): void;
}

export function ImportProgressDialog({ fileName, step, onCancel }: ImportProgressDialogProps) {
  const colors = useColors();
  const { label, fraction } = STEPS[step];
  return (
    <Dialog title="Importing" onCancel={onCancel}>
      <FileRow
        fileName={fileName}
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
