import { createStyleHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import type { ColorName } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  isActive?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'primaryText',
  isActive,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isActive && styles.active, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={isActive ? 'accent' : color} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
  },
  active: { backgroundColor: colors.accentBackground },
}));
