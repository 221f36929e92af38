import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { SPACING, TRANSITION_DURATION_MS } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';

interface FloatingBarProps {
  icon: IconName;
  text: string;
  /** The bar's buttons. */
  children: ReactNode;
}

/** One line above the canvas that says what a tap will do now. */
export function FloatingBar({ icon, text, children }: FloatingBarProps) {
  return (
    <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)} style={styles.frame}>
      <Card isFloating style={styles.bar}>
        <Icon name={icon} color="accent" />
        <AppText aria-live="polite" variant="label" style={styles.text}>
          {text}
        </AppText>
        {children}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: 2,
  },
  text: { flexShrink: 1, paddingVertical: SPACING.xs },
});
