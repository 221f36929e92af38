import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import { useSizeClass } from '../../hooks/useSizeClass';
import { SPACING, TRANSITION_DURATION_MS } from '../../theme/tokens';
import { Notice } from '../ui/Notice';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;
/** Clears the header, so that Undo and Back stay reachable. */
const TOP_OFFSET = 72;
/** Covers the whole of the header's second row, and clears the title of a raised sheet. */
const PHONE_TOP_OFFSET = 56;

export function ToastHost() {
  const { feedback } = useStores();
  const toast = useStore(feedback, (state) => state.toast);
  const { dismissToast } = feedback.getState();
  const insets = useSafeAreaInsets();
  const topOffset = useSizeClass() === 'phone' ? PHONE_TOP_OFFSET : TOP_OFFSET;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.detail].filter(Boolean).join('. '),
    );
    const timer = setTimeout(
      dismissToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  const action = toast?.action && {
    label: toast.action.label,
    onPress() {
      dismissToast();
      toast.action?.onPress();
    },
  };

  return (
    <View style={[styles.host, { top: insets.top + topOffset }]}>
      {toast && (
        <Animated.View
          key={toast.title}
          entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
          exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
          style={styles.toast}
        >
          <Notice {...toast} action={action} isFloating />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { width: '100%', maxWidth: 420 },
});
