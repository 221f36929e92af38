import { useEffect } from 'react';
import { Dimensions, FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import type { Size } from '../../geometry/bounds';
import { useTextScale } from '../../hooks/useTextScale';
import type { Menu, MenuItem } from '../../stores/app/feedbackStore';
import { useColors } from '../../theme/theme';
import { MIN_TOUCH_SIZE, SPACING, TRANSITION_DURATION_MS } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Backdrop } from '../ui/Backdrop';
import { Card, Divider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Overlay } from '../ui/Overlay';
import { Touchable } from '../ui/Touchable';
import { getMenuPosition } from './menuPosition';
import { useMenuKeys } from './useMenuKeys';

const MENU_WIDTH = 264;
const ROW_HEIGHT = MIN_TOUCH_SIZE + 2;
const DETAILED_ROW_HEIGHT = 64;

/** The height leaves room for a divider and for a detail that wraps. */
function estimateMenuSize(items: readonly MenuItem[], textScale: number): Size {
  const height = items.reduce(
    (sum, { detail }) => sum + (detail ? DETAILED_ROW_HEIGHT : ROW_HEIGHT),
    2 * SPACING.xs,
  );
  return { width: MENU_WIDTH * textScale, height: height * textScale };
}

interface MenuRowProps {
  item: MenuItem;
  isHighlighted: boolean;
  onPress(): void;
}

function MenuRow({ item, isHighlighted, onPress }: MenuRowProps) {
  const { accentBackground } = useColors();
  const color = item.isDestructive ? 'error' : 'primaryText';
  return (
    <>
      {item.hasDividerAbove && <Divider />}
      <Touchable
        role="menuitem"
        aria-label={item.label}
        aria-checked={item.isChecked}
        disabled={item.isDisabled}
        style={[styles.row, isHighlighted && { backgroundColor: accentBackground }]}
        onPress={onPress}
      >
        {item.icon && <Icon name={item.icon} color={color} />}
        <View style={styles.texts}>
          <AppText color={color} numberOfLines={2}>
            {item.label}
          </AppText>
          {!!item.detail && (
            <AppText variant="caption" color="mutedText">
              {item.detail}
            </AppText>
          )}
        </View>
        {item.isChecked && <Icon name="checkmark" color="accent" />}
        {item.isLocked && <Icon name="lock-closed" size={14} color="mutedText" />}
        {item.hasSubmenu && <Icon name="chevron-forward" size={16} color="mutedText" />}
      </Touchable>
    </>
  );
}

function OpenMenu({ menu, onClose }: { menu: Menu; onClose(): void }) {
  const frame = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textScale = useTextScale();
  const { raisedBackground } = useColors();
  const { highlightedItem, handleKey } = useMenuKeys(menu.items, chooseItem);

  function chooseItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  // A rotation moves the anchor. A change of height alone can be the keyboard closing.
  useEffect(() => {
    const { width } = Dimensions.get('window');
    const subscription = Dimensions.addEventListener('change', ({ window }) => {
      if (window.width !== width) onClose();
    });
    return () => subscription.remove();
  }, [onClose]);

  const area = {
    x: insets.left + SPACING.sm,
    y: insets.top + SPACING.sm,
    width: frame.width - insets.left - insets.right - SPACING.lg,
    height: frame.height - insets.top - insets.bottom - SPACING.lg,
  };
  const anchor = menu.anchor ?? { x: frame.width / 2, y: frame.height / 3, width: 0, height: 0 };
  const position = getMenuPosition(anchor, estimateMenuSize(menu.items, textScale), area, frame);

  return (
    <Overlay onDismiss={onClose} onKey={handleKey}>
      <Backdrop onPress={onClose} isDimmed={false} />
      <Animated.View
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        style={[styles.menu, position]}
      >
        <Card role="menu" isFloating style={[styles.card, { backgroundColor: raisedBackground }]}>
          <FlatList
            data={menu.items}
            extraData={highlightedItem}
            initialNumToRender={30}
            renderItem={({ item }) => (
              <MenuRow
                item={item}
                isHighlighted={item === highlightedItem}
                onPress={() => chooseItem(item)}
              />
            )}
          />
        </Card>
      </Animated.View>
    </Overlay>
  );
}

export function MenuHost() {
  const { feedback } = useStores();
  const menu = useStore(feedback, (state) => state.menu);
  return menu ? <OpenMenu menu={menu} onClose={feedback.getState().closeMenu} /> : null;
}

const styles = StyleSheet.create({
  menu: { position: 'absolute' },
  card: { flexShrink: 1, paddingVertical: SPACING.xs },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
