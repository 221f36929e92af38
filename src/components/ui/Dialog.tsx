import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import type { KeyEvent } from '../../services/hardwareInput';
import { CONFIRM_SHORTCUT, matchesShortcut } from '../../stores/keyboard/shortcut';
import { RADIUS, SPACING, TRANSITION_DURATION_MS } from '../../theme/tokens';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Card } from './Card';
import { Overlay } from './Overlay';

/** An `entering` animation would hide the content for its first frame, and defeat autoFocus. */
const FADE_IN = {
  animationName: { from: { opacity: 0 } },
  animationDuration: TRANSITION_DURATION_MS,
};

interface DialogProps {
  title: string;
  /** Called by Android's back button. A tap outside does nothing, so typed text is not lost. */
  onCancel(): void;
  /** Called by a hardware keyboard's shortcut for confirming. */
  onConfirm?(): void;
  children: ReactNode;
}

/** A centred modal card that is open while it is mounted. See Overlay for controlled inputs. */
export function Dialog({ title, onCancel, onConfirm, children }: DialogProps) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const margins = {
    marginTop: insets.top,
    marginLeft: insets.left,
    marginRight: insets.right,
    marginBottom: Math.max(insets.bottom, keyboardHeight),
  };

  function handleKey(event: KeyEvent): boolean {
    if (!onConfirm || event.phase !== 'down' || !matchesShortcut(event, CONFIRM_SHORTCUT))
      return false;
    onConfirm();
    return true;
  }

  return (
    <Overlay role="dialog" aria-label={title} onDismiss={onCancel} onKey={handleKey}>
      <Backdrop />
      <View style={[styles.center, margins]}>
        <Animated.View style={[styles.frame, FADE_IN]}>
          <Card isFloating style={styles.card}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <AppText role="heading" variant="sectionTitle">
                {title}
              </AppText>
              {children}
            </ScrollView>
          </Card>
        </Animated.View>
      </View>
    </Overlay>
  );
}

export function DialogActions({ children }: { children: ReactNode }) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  frame: { width: '100%', maxWidth: 420, flexShrink: 1 },
  card: { borderRadius: RADIUS.xl, flexShrink: 1 },
  content: { padding: SPACING.xl, gap: SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
