import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isChecked: boolean;
  icon?: IconName;
}

/** A pill that switches an option on and off. */
export function Chip({ label, isChecked, icon, ...props }: ChipProps) {
  const styles = useStyles();
  const color = isChecked ? 'accent' : 'mutedText';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, isChecked && styles.checked]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceBackground,
  },
  checked: { borderColor: 'transparent', backgroundColor: colors.accentBackground },
  label: { fontFamily: FONT_FAMILIES.semibold },
}));
