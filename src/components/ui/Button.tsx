import { ActivityIndicator } from 'react-native';

import { createStyleHook, useColors } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText, type ColorName } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  primary: 'accentForeground',
  secondary: 'primaryText',
  tinted: 'accent',
  link: 'accent',
  plain: 'primaryText',
  destructive: 'errorForeground',
} satisfies Record<string, ColorName>;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof CONTENT_COLORS;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'secondary',
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator size="small" color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant="emphasis" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm - 2,
    borderRadius: RADIUS.lg,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.surfaceBackground,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tinted: { backgroundColor: colors.accentBackground },
  link: { paddingHorizontal: 0 },
  plain: { paddingHorizontal: SPACING.md },
  destructive: { backgroundColor: colors.error },
}));
