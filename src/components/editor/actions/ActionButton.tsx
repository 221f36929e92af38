import { useAnchor } from '../../../hooks/useAnchor';
import { useFeedback } from '../../../hooks/useFeedback';
import { createStyleHook } from '../../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/tokens';
import { AppText, type ColorName } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Touchable } from '../../ui/Touchable';
import type { ActionStatus } from './action';
import type { ActionList } from './actionLists';
import type { ActionId } from './actionTable';
import { useActions, useActionStatus } from './useActions';

function getColor({ isActive, isDestructive }: ActionStatus): ColorName {
  if (isActive) return 'accent';
  return isDestructive ? 'error' : 'primaryText';
}

/** Renders nothing while the action is unavailable. */
export function ActionButton({ id, hasTitle }: { id: ActionId; hasTitle?: boolean }) {
  const styles = useStyles();
  const [anchorRef, measureAnchor] = useAnchor();
  const { runAction } = useActions();
  const status = useActionStatus(id);
  if (!status.isAvailable) return null;
  return (
    <Touchable
      ref={anchorRef}
      aria-label={status.title}
      aria-selected={status.isActive}
      disabled={!status.isEnabled}
      onPress={async () => runAction(id, await measureAnchor())}
      style={[styles.button, hasTitle && styles.titled, status.isActive && styles.active]}
    >
      <Icon name={status.icon} size={22} color={getColor(status)} />
      {hasTitle && (
        <AppText variant="label" color={getColor(status)}>
          {status.title}
        </AppText>
      )}
    </Touchable>
  );
}

export function ActionMenuButton({ label, list }: { label: string; list: ActionList }) {
  const [anchorRef, measureAnchor] = useAnchor();
  const { showMenu } = useFeedback();
  const { getMenuItems } = useActions();

  async function openMenu(): Promise<void> {
    const anchor = await measureAnchor();
    showMenu({ anchor, items: getMenuItems(list, anchor) });
  }

  return <IconButton ref={anchorRef} icon="ellipsis-horizontal" label={label} onPress={openMenu} />;
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    borderRadius: RADIUS.lg,
  },
  titled: { paddingHorizontal: SPACING.md },
  active: { backgroundColor: colors.accentBackground },
}));
