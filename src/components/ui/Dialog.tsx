import { Portal } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { RADIUS, SPACING, TRANSITION_DURATION_MS } from '../../theme/tokens';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Card } from './Card';

/** An `entering` animation would hide the content for its first frame, and defeat autoFocus. */
const FADE_IN = {
  animationName: { from: { opacity: 0 } },
  animationDuration: TRANSITION_DURATION_MS,
};

interface DialogProps {
  title: string;
  /** Called by Android's back button. A tap outside does nothing, so typed text is not lost. */
  onCancel(): void;
  children: ReactNode;
}

/** A centred modal card that is open while it is mounted. Like Sheet, it renders in a portal. */
export function Dialog({ title, onCancel, children }: DialogProps) {
  useHardwareBack(onCancel);
  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
        <Backdrop />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SafeAreaView style={styles.center}>
            <Animated.View style={[styles.frame, FADE_IN]}>
              <Card isFloating style={styles.card}>
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}
                >
                  <AppText role="heading" variant="sectionTitle">
                    {title}
                  </AppText>
                  {children}
                </ScrollView>
              </Card>
            </Animated.View>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

export function DialogActions({ children }: { children: ReactNode }) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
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
