import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { LoadingState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';

const LABEL = 'Opening canvas…';

interface OpeningProgressProps {
  /** Undefined for a canvas that is too small to report progress. */
  fraction: number | undefined;
  onCancel(): void;
}

export function OpeningProgress({ fraction, onCancel }: OpeningProgressProps) {
  if (fraction === undefined) return <LoadingState label={LABEL} />;
  return (
    <View style={styles.container}>
      <AppText color="mutedText">{LABEL}</AppText>
      <View style={styles.bar}>
        <ProgressBar fraction={fraction} label="Opening progress" />
      </View>
      <Button label="Cancel" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  bar: { width: '100%', maxWidth: 280 },
});
