import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';

interface LayoutProgressCardProps {
  title: string;
  fraction: number;
  onCancel(): void;
}

export function LayoutProgressCard({ title, fraction, onCancel }: LayoutProgressCardProps) {
  const styles = useStyles();
  return (
    <Card isFloating style={styles.card}>
      <View style={styles.status}>
        <AppText variant="emphasis" aria-live="polite">
          {title}
        </AppText>
        <ProgressBar fraction={fraction} label="Layout progress" />
      </View>
      <Button label="Cancel" variant="tinted" onPress={onCancel} />
    </Card>
  );
}

const useStyles = createStyleHook(() => ({
  card: {
    width: 320,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  status: { flex: 1, gap: SPACING.sm },
}));
