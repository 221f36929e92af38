import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

export function KeyCaps({ labels }: { labels: readonly string[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {labels.map((label) => (
        <View key={label} style={styles.cap}>
          <AppText variant="label" color="mutedText">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.xs },
  cap: {
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.border,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceBackground,
  },
}));
