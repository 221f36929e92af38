import { useRef } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { createStyleHook } from '../../theme/theme';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { useWorkspace } from '../editor/workspace/workspaceContext';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { DraggableTile } from './DraggableTile';
import type { PaletteGroup } from './paletteGroups';

/** How much of the preceding tabs stays in sight when the row scrolls to the open one. */
const TAB_SCROLL_MARGIN = 84;

interface PaletteTrayProps {
  groups: readonly PaletteGroup[];
  openTitle: string | undefined;
  isFolded: boolean;
  onOpenTitleChange(title: string): void;
  onFoldedChange(isFolded: boolean): void;
}

/** A phone's palette: a row of layers above a row of tiles, which folds away. */
export function PaletteTray({
  groups,
  openTitle,
  isFolded,
  onOpenTitleChange,
  onFoldedChange,
}: PaletteTrayProps) {
  const styles = useStyles();
  const { openSheet, openPanel } = useWorkspace().getInitialState();
  const openGroup = isFolded
    ? undefined
    : (groups.find(({ title }) => title === openTitle) ?? groups[0]);

  const tabsRef = useRef<ScrollView>(null);

  function scrollToTab({ nativeEvent }: LayoutChangeEvent): void {
    tabsRef.current?.scrollTo({
      x: Math.max(nativeEvent.layout.x - TAB_SCROLL_MARGIN, 0),
      animated: false,
    });
  }

  function showGroup(title: string): void {
    onOpenTitleChange(title);
    onFoldedChange(false);
  }

  return (
    <>
      <View style={styles.layerRow}>
        <IconButton icon="mic-outline" label="Voice" isActive onPress={() => openPanel('voice')} />
        <ScrollView
          ref={tabsRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          role="tablist"
          style={styles.tabs}
        >
          {groups.map((group) => {
            const isOpen = group === openGroup;
            return (
              <Touchable
                key={group.title}
                role="tab"
                onLayout={isOpen ? scrollToTab : undefined}
                aria-label={`${group.title} elements`}
                aria-selected={isOpen}
                onPress={() => showGroup(group.title)}
                style={styles.tab}
              >
                <View style={[styles.pill, isOpen && styles.openPill]}>
                  <AppText
                    variant="label"
                    color={isOpen ? 'surfaceBackground' : 'mutedText'}
                    style={styles.tabLabel}
                  >
                    {/* A viewpoint's name would be wider than the row. */}
                    {group.layer ? group.title : 'Viewpoint'}
                  </AppText>
                </View>
              </Touchable>
            );
          })}
        </ScrollView>
        <IconButton
          icon="search-outline"
          label="Search the palette"
          color="mutedText"
          onPress={() => openSheet({ kind: 'paletteSearch' })}
        />
        <IconButton
          icon={isFolded ? 'chevron-up-outline' : 'chevron-down-outline'}
          label={isFolded ? 'Unfold the palette' : 'Fold the palette'}
          color="mutedText"
          onPress={() => onFoldedChange(!isFolded)}
        />
      </View>
      <ScrollView
        key={openGroup?.title}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tiles}
      >
        {openGroup?.types.map((type) => (
          <DraggableTile key={type} type={type} hasFullLabel={!openGroup.layer} scrollAxis="x" />
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  layerRow: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs + 2,
  },
  tabs: { borderRightWidth: 1, borderRightColor: colors.border },
  tab: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.pill },
  openPill: { backgroundColor: colors.primaryText },
  tabLabel: { fontFamily: FONT_FAMILIES.semibold },
  tiles: { paddingHorizontal: SPACING.sm, gap: SPACING.xs },
}));
