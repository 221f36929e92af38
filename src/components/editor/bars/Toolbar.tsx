import { View } from 'react-native';

import { isRunning } from '../../../agents/chat';
import { useEditorState } from '../../../context/editorContext';
import { useAnchor } from '../../../hooks/useAnchor';
import { useFeedback } from '../../../hooks/useFeedback';
import { useSizeClass } from '../../../hooks/useSizeClass';
import type { MenuItem } from '../../../stores/app/feedbackStore';
import { createStyleHook } from '../../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/tokens';
import { useChatEntry } from '../../chat/useChat';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Touchable } from '../../ui/Touchable';
import { useCanvasHandle } from '../canvasHandleContext';
import { useChecksSummary } from './useChecksSummary';
import type { ToolbarAction, ToolbarActions } from '../actions/useToolbarActions';
import { useWorkspace } from '../workspace/workspaceContext';

function ToolbarButton({ action, hasLabel }: { action: ToolbarAction; hasLabel?: boolean }) {
  const styles = useStyles();
  const [anchorRef, measureAnchor] = useAnchor();
  const color = action.isActive ? 'accent' : 'primaryText';
  return (
    <Touchable
      ref={anchorRef}
      aria-label={action.label}
      aria-selected={action.isActive}
      disabled={action.isDisabled}
      onPress={async () => action.run(await measureAnchor())}
      style={[styles.button, hasLabel && styles.labelled, action.isActive && styles.active]}
    >
      <Icon name={action.icon} size={22} color={color} />
      {hasLabel && (
        <AppText variant="label" color={color}>
          {action.label}
        </AppText>
      )}
    </Touchable>
  );
}

export function Separator() {
  return <View style={useStyles().separator} />;
}

export function Toolbar({ actions }: { actions: ToolbarActions }) {
  const styles = useStyles();
  const hasLabels = useSizeClass() === 'wide';
  const { chat } = actions;
  const isAgentWorking = useChatEntry((entry) => entry.chat !== undefined && isRunning(entry.chat));
  return (
    <View role="toolbar" style={styles.toolbar}>
      <ToolbarButton action={actions.undo} />
      <ToolbarButton action={actions.redo} />
      <Separator />
      <ToolbarButton action={actions.snap} hasLabel={hasLabels} />
      <ToolbarButton action={actions.layout} hasLabel={hasLabels} />
      <Separator />
      <ToolbarButton action={actions.find} />
      <ToolbarButton action={actions.save} />
      <ToolbarButton action={actions.share} />
      <Separator />
      <ToolbarButton action={actions.voice} hasLabel={hasLabels} />
      <Button
        aria-label={chat.label}
        label={isAgentWorking && !chat.isActive ? 'Working…' : chat.label}
        icon={chat.icon}
        variant={chat.isActive ? 'tinted' : 'primary'}
        aria-selected={chat.isActive}
        onPress={() => chat.run(undefined)}
        style={styles.chatButton}
      />
    </View>
  );
}

/** Undo and Redo, with the other actions and the tablet's footer in a menu. */
export function PhoneToolbar({ actions }: { actions: ToolbarActions }) {
  const styles = useStyles();
  const [anchorRef, measureAnchor] = useAnchor();
  const { showMenu } = useFeedback();
  const { openPanel } = useWorkspace().getInitialState();
  const canvasHandle = useCanvasHandle();
  const viewName = useEditorState((state) => state.model.views.get(state.activeViewId)?.name);
  const checks = useChecksSummary();

  async function showMoreMenu(): Promise<void> {
    const anchor = await measureAnchor();
    const toItem = ({ label, icon, isDisabled, isLocked, run }: ToolbarAction): MenuItem => ({
      label,
      icon,
      isDisabled,
      isLocked,
      onPress: () => run(anchor),
    });
    const items: MenuItem[] = [
      {
        label: 'Views',
        detail: viewName,
        icon: 'layers-outline',
        onPress: () => openPanel('views'),
      },
      {
        label: 'Model checks',
        detail: checks.text,
        icon: checks.icon,
        onPress: () => openPanel('checks'),
      },
      toItem(actions.find),
      {
        label: 'Zoom to fit',
        icon: 'scan-outline',
        onPress: () => canvasHandle.current?.zoomToFit(),
      },
      { ...toItem(actions.snap), isChecked: actions.snap.isActive, hasDividerAbove: true },
      toItem(actions.layout),
      toItem(actions.voice),
      { ...toItem(actions.chat), icon: 'sparkles-outline' },
      { ...toItem(actions.save), hasDividerAbove: true },
      toItem(actions.share),
    ];
    showMenu({ anchor, items });
  }

  return (
    <View role="toolbar" style={styles.toolbar}>
      <ToolbarButton action={actions.undo} />
      <ToolbarButton action={actions.redo} />
      <IconButton ref={anchorRef} icon="ellipsis-horizontal" label="More" onPress={showMoreMenu} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    borderRadius: RADIUS.lg,
  },
  labelled: { paddingHorizontal: SPACING.md },
  active: { backgroundColor: colors.accentBackground },
  separator: {
    width: 1,
    height: 24,
    marginHorizontal: SPACING.xs + 2,
    backgroundColor: colors.border,
  },
  chatButton: { marginLeft: SPACING.sm },
}));
