import { View } from 'react-native';

import type { Bounds } from '../../geometry/bounds';
import { useAnchor } from '../../hooks/useAnchor';
import { createStyleHook } from '../../theme/theme';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface QueryChipProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  icon?: IconName;
  isActive?: boolean;
  onPress(anchor: Bounds | undefined): void;
}

/** A pill that shows one part of a table's query, and opens the choice of it. */
export function QueryChip({
  label,
  icon = 'chevron-down',
  isActive = true,
  onPress,
  ...props
}: QueryChipProps) {
  const styles = useStyles();
  const [anchorRef, measureAnchor] = useAnchor();
  const color = isActive ? 'accent' : 'mutedText';
  return (
    <Touchable
      ref={anchorRef}
      aria-label={label}
      style={styles.target}
      onPress={async () => onPress(await measureAnchor())}
      {...props}
    >
      <View style={[styles.pill, isActive && styles.active]}>
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        <Icon name={icon} size={15} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: 2,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  active: { borderColor: 'transparent', backgroundColor: colors.accentBackground },
  label: { flexShrink: 1, fontFamily: FONT_FAMILIES.semibold },
}));
