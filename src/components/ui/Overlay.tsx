import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useKeyHandler } from '../../hooks/useKeyHandler';
import type { KeyEvent } from '../../services/hardwareInput';

/** The open overlays of one provider, the topmost last. */
function createOverlayStack() {
  return createStore<readonly { id: string; isModal: boolean }[]>(() => []);
}

const OverlayStackContext = createContext<ReturnType<typeof createOverlayStack> | null>(null);

/** Only iOS honours aria-modal, so on Android the covered views hide themselves from TalkBack. */
function getCoverageProps(isCovered: boolean) {
  return {
    // A change of the flattening would re-parent the native views and drop their focus.
    collapsable: false,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  } as const;
}

/** Renders the overlays of its descendants above `children`, with the contexts that it has itself. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [stack] = useState(createOverlayStack);
  const isCovered = useStore(stack, (overlays) => overlays.some(({ isModal }) => isModal));
  return (
    <OverlayStackContext value={stack}>
      <PortalProvider>
        <View {...getCoverageProps(isCovered)} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

interface OverlayProps extends ComponentProps<typeof Animated.View> {
  isModal?: boolean;
  /** Called by Android's back button, the Escape key and VoiceOver's escape gesture. */
  onDismiss(): void;
  /** Gets the other keys of a hardware keyboard, and returns true for one that it used. */
  onKey?(event: KeyEvent): boolean;
}

/**
 * A layer that fills the nearest OverlayProvider. It renders there one commit later, so a
 * controlled input must keep its state inside `children` or its caret jumps.
 */
export function Overlay({ isModal = true, onDismiss, onKey, ...props }: OverlayProps) {
  const id = useId();
  const stack = use(OverlayStackContext);
  if (!stack) throw new Error('OverlayProvider is not mounted above this component');
  const isCovered = useStore(stack, (overlays) => {
    const index = overlays.findIndex((overlay) => overlay.id === id);
    return index >= 0 && overlays.slice(index + 1).some((above) => above.isModal);
  });
  useHardwareBack(onDismiss);
  useKeyHandler({
    layer: isModal ? 'modal' : 'overlay',
    handleKey(event) {
      if (event.code !== 'Escape') return onKey?.(event) ?? false;
      if (event.phase === 'down') onDismiss();
      return true;
    },
  });

  useEffect(() => {
    // The keyboard of an input behind the overlay would cover it.
    if (isModal) Keyboard.dismiss();
    stack.setState((overlays) => [...overlays, { id, isModal }], true);
    return () => stack.setState((overlays) => overlays.filter((other) => other.id !== id), true);
  }, [stack, id, isModal]);

  return (
    <Portal>
      {/* The host renders its portals as a list. Without a key, one would inherit another's state. */}
      <Animated.View
        key={id}
        {...getCoverageProps(isCovered)}
        aria-modal={isModal && !isCovered}
        onAccessibilityEscape={onDismiss}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
        {...props}
      />
    </Portal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
