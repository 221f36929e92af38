import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAnchor } from '../../hooks/useAnchor';
import { useFeedback } from '../../hooks/useFeedback';
import type { MenuItem } from '../../stores/app/feedbackStore';
import { createStyleHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  /** Read by screen readers, before the value. */
  label: string;
  valueLabel: string;
  /** A sample of the value, such as its colour. */
  leading?: ReactNode;
  getItems(): readonly MenuItem[];
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows the current choice and opens a menu of the others. */
export function SelectField({
  label,
  valueLabel,
  leading,
  getItems,
  disabled,
  style,
}: SelectFieldProps) {
  const styles = useStyles();
  const [anchorRef, measureAnchor] = useAnchor();
  const { showMenu } = useFeedback();
  return (
    <Touchable
      ref={anchorRef}
      aria-label={`${label}: ${valueLabel}`}
      disabled={disabled}
      style={[styles.frame, style]}
      onPress={async () => showMenu({ anchor: await measureAnchor(), items: getItems() })}
    >
      {leading}
      <AppText numberOfLines={1} style={styles.value}>
        {valueLabel}
      </AppText>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceBackground,
  },
  value: { flex: 1 },
}));
