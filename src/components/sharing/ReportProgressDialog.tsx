import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog, DialogActions } from '../ui/Dialog';
import { ProgressBar } from '../ui/ProgressBar';
import type { ReportProgress } from './useReport';

/** The conversion to PDF reports no progress, so it has the rest of the bar. */
const DRAWING_SHARE = 0.8;

interface ReportProgressDialogProps {
  progress: ReportProgress;
  onCancel(): void;
}

export function ReportProgressDialog({ progress, onCancel }: ReportProgressDialogProps) {
  const colors = useColors();
  const isDrawing = progress.step === 'drawing';
  return (
    <Dialog title="Making the report" onCancel={onCancel}>
      <ProgressBar
        fraction={(isDrawing ? progress.fraction : 1) * DRAWING_SHARE}
        label="Report progress"
      />
      <View style={styles.status}>
        <ActivityIndicator color={colors.accent} aria-hidden />
        <AppText color="mutedText" aria-live="polite" style={styles.label}>
          {isDrawing ? 'Drawing the views…' : 'Laying out the pages…'}
        </AppText>
      </View>
      <DialogActions>
        <Button label="Cancel" onPress={onCancel} />
      </DialogActions>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
