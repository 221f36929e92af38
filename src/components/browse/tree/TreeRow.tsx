import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnchor } from '../../../hooks/useAnchor';
import { useFeedback } from '../../../hooks/useFeedback';
import { useTextScale } from '../../../hooks/useTextScale';
import type { MenuItem } from '../../../stores/app/feedbackStore';
import { createStyleHook } from '../../../theme/theme';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

const INDENT_WIDTH = 16;
/** Deeper rows would leave no room for their names. */
const MAX_INDENTED_DEPTH = 5;

/** All rows have this height, so that a list can scroll to any row without measuring. */
export function useTreeRowHeight(): number {
  return Math.ceil(MIN_TOUCH_SIZE * useTextScale());
}

export interface TreeRowProps extends Omit<TouchableProps, 'children' | 'style' | 'ref'> {
  depth?: number;
  leading: ReactNode;
  title: string;
  /** A second line. Without it the title can take two. */
  detail?: ReactNode;
  /** Inside the row's touch target. */
  trailing?: ReactNode;
  /** Controls of their own at the end of the row. */
  accessory?: ReactNode;
  isActive?: boolean;
  isTitleStrong?: boolean;
  /** A long press opens these, and so does a tap on a row without `onPress`. */
  getMenuItems?(): readonly MenuItem[];
}

export function TreeRow({
  depth = 0,
  leading,
  title,
  detail,
  trailing,
  accessory,
  isActive,
  isTitleStrong,
  getMenuItems,
  ...props
}: TreeRowProps) {
  const styles = useStyles();
  const height = useTreeRowHeight();
  const [anchorRef, measureAnchor] = useAnchor();
  const { showMenu } = useFeedback();
  const openMenu =
    getMenuItems &&
    (async () => showMenu({ anchor: await measureAnchor(), items: getMenuItems() }));
  const paddingLeft = SPACING.sm + Math.min(depth, MAX_INDENTED_DEPTH) * INDENT_WIDTH;

  return (
    <View style={[styles.row, { height }, isActive && styles.active]}>
      <Touchable
        ref={anchorRef}
        aria-label={title}
        aria-selected={isActive}
        style={[styles.target, { paddingLeft }]}
        onPress={openMenu}
        onLongPress={openMenu}
        {...props}
      >
        {leading}
        <View style={styles.texts}>
          <AppText
            variant={isActive ? 'emphasis' : 'body'}
            color={isActive ? 'accent' : 'primaryText'}
            numberOfLines={detail ? 1 : 2}
            style={[styles.title, isTitleStrong && styles.strongTitle]}
          >
            {title}
          </AppText>
          {!!detail && (
            <AppText variant="caption" color="mutedText" numberOfLines={1}>
              {detail}
            </AppText>
          )}
        </View>
        {trailing}
      </Touchable>
      {accessory}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  active: { backgroundColor: colors.accentBackground },
  target: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  texts: { flex: 1 },
  title: { lineHeight: 18 },
  strongTitle: { fontFamily: FONT_FAMILIES.medium },
}));
