import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface GroupHeadingProps {
  title: string;
  count: number;
  leading: ReactNode;
  isExpanded: boolean;
  onPress(): void;
}

/** The row that folds and unfolds a group in a panel's list. */
export function GroupHeading({ title, count, leading, isExpanded, onPress }: GroupHeadingProps) {
  return (
    <Touchable
      aria-label={`${title}, ${count}`}
      aria-expanded={isExpanded}
      style={styles.row}
      onPress={onPress}
    >
      {leading}
      <AppText variant="emphasis" style={styles.title}>
        {title}
      </AppText>
      <Badge label={String(count)} />
      <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={16} color="mutedText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
