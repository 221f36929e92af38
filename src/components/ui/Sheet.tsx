import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../theme/theme';
import { FLOATING_SHADOW, RADIUS, SPACING, TRANSITION_DURATION_MS } from '../../theme/tokens';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { SheetFocusContext, useSheetKeyboard, useSheetSnapping } from './sheetKeyboard';

const MAX_SHEET_WIDTH = 520;
const ANIMATION_CONFIG = { duration: 240 };

interface SheetProps {
  /** Without a title the sheet has no header, and the content must offer a close button. */
  title?: string;
  closeLabel?: string;
  /** Must unmount the sheet. */
  onClose(): void;
  /**
   * Resting heights, such as ['45%', '90%']. With them the content fills the sheet and scrolls itself,
   * through PanelScrollView or PanelFlatList. Without them the sheet fits and scrolls its content.
   */
  heights?: readonly (string | number)[];
  /** False leaves the screen behind the sheet undimmed and usable. */
  isModal?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. See Overlay for controlled inputs. */
export function Sheet({
  title,
  closeLabel = 'Cancel',
  onClose,
  heights,
  isModal = true,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { keyboardHeight, setHasFocus } = useSheetKeyboard();
  const snapProps = useSheetSnapping(heights, keyboardHeight > 0);
  const paddingBottom = Math.max(insets.bottom, keyboardHeight);
  const marginHorizontal = Math.max((width - MAX_SHEET_WIDTH) / 2, insets.left, insets.right);

  const header = title !== undefined && (
    <View style={[styles.header, heights && styles.inset]}>
      <AppText role="heading" variant="sheetTitle" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <Button variant="link" label={closeLabel} onPress={onClose} />
    </View>
  );

  return (
    <Overlay
      isModal={isModal}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
      onDismiss={onClose}
    >
      {isModal && <Backdrop onPress={onClose} />}
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        {...snapProps}
        enableDynamicSizing={!heights}
        enablePanDownToClose
        animationConfigs={ANIMATION_CONFIG}
        topInset={insets.top + SPACING.sm}
        onClose={onClose}
        style={{ marginHorizontal }}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        handleStyle={styles.handleArea}
      >
        <SheetFocusContext value={setHasFocus}>
          {heights ? (
            <View style={[styles.fill, { paddingBottom }]}>
              {header}
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                style={[
                  styles.inset,
                  styles.content,
                  { paddingBottom: paddingBottom + SPACING.xl },
                ]}
              >
                {header}
                {children}
              </View>
            </BottomSheetScrollView>
          )}
        </SheetFocusContext>
      </BottomSheet>
    </Overlay>
  );
}

const useStyles = createStyleHook((colors) => ({
  background: {
    backgroundColor: colors.surfaceBackground,
    // A shadow does not show in the dark theme, where the header has the sheet's colour.
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    boxShadow: FLOATING_SHADOW,
  },
  handleArea: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  handle: { width: 36, height: 5, backgroundColor: colors.gridDot },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1, paddingVertical: SPACING.sm },
  inset: { paddingHorizontal: SPACING.lg },
  content: { gap: SPACING.md },
  fill: { flex: 1 },
}));
