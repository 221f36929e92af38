import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog, DialogActions } from './Dialog';
import { ProgressBar } from './ProgressBar';

interface ProgressDialogProps {
  title: string;
  /** What is being done now. */
  status: string;
  /** The bar's name for screen readers. */
  barLabel: string;
  fraction: number;
  onCancel(): void;
}

export function ProgressDialog({
  title,
  status,
  barLabel,
  fraction,
  onCancel,
}: ProgressDialogProps) {
  const colors = useColors();
  return (
    <Dialog title={title} onCancel={onCancel}>
      <ProgressBar fraction={fraction} label={barLabel} />
      <View style={styles.status}>
        <ActivityIndicator color={colors.accent} aria-hidden />
        <AppText color="mutedText" aria-live="polite" style={styles.label}>
          {status}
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
