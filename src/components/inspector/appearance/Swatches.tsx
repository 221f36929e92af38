import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/tokens';
import { Icon, type IconName } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

const SWATCH_SIZE = 28;
const RING_SIZE = 38;

interface SwatchProps {
  label: string;
  hex?: string;
  /** Shown while there is no colour. */
  icon?: IconName;
  isChecked: boolean;
  onPress(): void;
}

export function ColorDot({ hex, icon }: Pick<SwatchProps, 'hex' | 'icon'>) {
  const styles = useStyles();
  return (
    <View style={[styles.dot, { backgroundColor: hex }]}>
      {!hex && icon && <Icon name={icon} size={16} color="mutedText" />}
    </View>
  );
}

export function Swatch({ label, isChecked, onPress, ...dotProps }: SwatchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.ring, isChecked && styles.checked]}>
        <ColorDot {...dotProps} />
      </View>
    </Touchable>
  );
}

/** Rows of six swatches. */
export function SwatchGrid({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // The negative margin aligns the swatches, not their larger targets, with the panel's text.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: (SWATCH_SIZE - MIN_TOUCH_SIZE) / 2,
  },
  target: {
    width: '16.66%',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  checked: { borderColor: colors.accent },
  dot: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
