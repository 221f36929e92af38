import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSizeClass } from '../../hooks/useSizeClass';
import { createStyleHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { WindowControlsSpacer } from '../shell/WindowControlsSpacer';
import { AppText } from '../ui/AppText';

/** Of the header and of a phone's footer, without the safe area. */
export const SLIDE_BAR_HEIGHT = 68;

/** The view's title, and `children` after it. A touch beside them reaches the view. */
export function SlideHeader({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isPhone = useSizeClass() === 'phone';
  const frame = {
    minHeight: insets.top + SLIDE_BAR_HEIGHT,
    paddingTop: insets.top,
    paddingLeft: insets.left + (isPhone ? SPACING.lg : SPACING.xl),
    paddingRight: insets.right + SPACING.sm,
  };
  return (
    <View style={[styles.header, frame]}>
      <WindowControlsSpacer />
      <View style={styles.title}>
        <AppText role="heading" variant={isPhone ? 'sectionTitle' : 'pageTitle'} numberOfLines={2}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    backgroundColor: colors.canvasBackground,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, pointerEvents: 'none' },
}));
