import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../model/wording/wording';
import { createStyleHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const MAX_LISTED_COUNT = 3;

interface FileRowProps {
  fileNames: readonly string[];
  trailing?: ReactNode;
}

export function FileRow({ fileNames, trailing }: FileRowProps) {
  const styles = useStyles();
  const unlistedCount = fileNames.length - MAX_LISTED_COUNT;
  return (
    <View style={styles.row}>
      <Icon
        name={fileNames.length > 1 ? 'documents-outline' : 'document-text-outline'}
        color="mutedText"
      />
      <View style={styles.names}>
        {fileNames.slice(0, MAX_LISTED_COUNT).map((name, index) => (
          <AppText key={index} variant="emphasis" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </AppText>
        ))}
        {unlistedCount > 0 && (
          <AppText variant="caption" color="mutedText">
            and {formatCount(unlistedCount, 'other')}
          </AppText>
        )}
      </View>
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
  names: { flex: 1 },
}));
