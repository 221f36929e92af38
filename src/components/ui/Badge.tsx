import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { FONT_FAMILIES, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  isAccented?: boolean;
  /** For a badge that lies on a picture. */
  isOutlined?: boolean;
}

export function Badge({ label, isAccented, isOutlined }: BadgeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isAccented && styles.accented, isOutlined && styles.outlined]}>
      <AppText variant="tag" color={isAccented ? 'accent' : 'mutedText'} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    paddingHorizontal: SPACING.sm + 1,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.insetBackground,
  },
  accented: { backgroundColor: colors.accentBackground },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceBackground,
  },
  label: { fontFamily: FONT_FAMILIES.bold, letterSpacing: 0.3, textTransform: 'uppercase' },
}));
