import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isSelected?: boolean;
  /** The maximum line count of title and detail. 0 is unlimited. */
  lineCount?: number;
}

/** A row that is a button when it has `onPress`. */
export function ListRow({
  title,
  detail,
  leading,
  trailing,
  isSelected,
  lineCount = 2,
  style,
  ...props
}: ListRowProps) {
  const styles = useStyles();
  const rowStyle = [styles.row, isSelected && styles.selected, style];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="emphasis" numberOfLines={lineCount}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="caption" color="mutedText" numberOfLines={lineCount}>
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!props.onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={detail ? `${title}, ${detail}` : title}
      aria-selected={isSelected}
      style={rowStyle}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
  },
  selected: { backgroundColor: colors.accentBackground },
  texts: { flex: 1, gap: 2 },
}));
