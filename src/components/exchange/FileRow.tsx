import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function FileRow({ fileName, trailing }: { fileName: string; trailing?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name="document-text-outline" color="mutedText" />
      <AppText variant="emphasis" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
        {fileName}
      </AppText>
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.insetBackground,
  },
  name: { flex: 1 },
}));
