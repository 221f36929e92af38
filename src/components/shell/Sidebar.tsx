import { CommonActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { PAGES, type PageName } from '../../navigation/routes';
import { createStyleHook } from '../../theme/theme';
import { FONT_FAMILIES, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Brand } from './Brand';
import { WindowControlsSpacer } from './WindowControlsSpacer';

export const SIDEBAR_WIDTH = 280;

export const Sidebar = memo(function Sidebar({ activePage }: { activePage: PageName }) {
  const styles = useStyles();
  const navigation = useNavigation();

  /** The canvas list stays at the bottom of the stack, so that Back leads to it. */
  function openPage(name: PageName) {
    if (name === activePage) return;
    navigation.dispatch((state) => {
      const routes = [...state.routes.slice(0, 1), ...(name === 'CanvasList' ? [] : [{ name }])];
      return CommonActions.reset({ index: routes.length - 1, routes } as Parameters<
        typeof CommonActions.reset
      >[0]);
    });
  }

  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.sidebar}>
      <WindowControlsSpacer />
      <View style={styles.brand}>
        <Brand isFullWidth />
      </View>
      <ScrollView role="tablist" contentContainerStyle={styles.items}>
        {PAGES.map(({ name, title, icon }) => {
          const isActive = name === activePage;
          const color = isActive ? 'accent' : 'primaryText';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={title}
              aria-selected={isActive}
              onPress={() => openPage(name)}
              style={[styles.item, isActive && styles.activeItem]}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
              <AppText color={color} style={[styles.itemLabel, isActive && styles.activeLabel]}>
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
      <View style={styles.footer}>
        <Icon name="shield-checkmark-outline" size={16} color="mutedText" />
        <AppText variant="caption" color="mutedText">
          No account. No tracking.
        </AppText>
      </View>
    </SafeAreaView>
  );
});

const useStyles = createStyleHook((colors) => ({
  sidebar: {
    width: SIDEBAR_WIDTH,
    backgroundColor: colors.surfaceBackground,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  brand: { padding: SPACING.lg + SPACING.xs },
  items: { paddingHorizontal: SPACING.md, gap: SPACING.xs },
  item: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.lg,
  },
  activeItem: { backgroundColor: colors.accentBackground },
  itemLabel: { flex: 1, fontFamily: FONT_FAMILIES.medium },
  activeLabel: { fontFamily: FONT_FAMILIES.semibold },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
}));
