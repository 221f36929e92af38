import { memo } from 'react';
import { View } from 'react-native';

import { ViewThumbnail } from '../../canvas/ViewThumbnail';
import { useEditorState } from '../../context/editorContext';
import type { Model, View as ViewRecord } from '../../model/records';
import { formatViewSize, getRecordSummary } from '../../model/wording/recordSummary';
import type { MenuItem } from '../../stores/app/feedbackStore';
import { canEdit } from '../../stores/editor/editorStore';
import { createStyleHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { JumpCallbacks } from '../records/useJumpToRecord';
import { AppText } from '../ui/AppText';
import { MenuButton } from '../ui/MenuButton';
import { Touchable } from '../ui/Touchable';
import { useViewActions } from './useViewActions';

const THUMBNAIL_SIZE = { width: 72, height: 54 };

interface ViewRowProps extends JumpCallbacks {
  model: Model;
  view: ViewRecord;
  height: number;
}

export const ViewRow = memo(function ViewRow(props: ViewRowProps) {
  const { model, view, height, onNavigate, onShowDetails } = props;
  const styles = useStyles();
  const isActive = useEditorState((state) => state.activeViewId === view.id);
  const isEditable = useEditorState(canEdit);
  const setActiveView = useEditorState((state) => state.setActiveView);
  const setSelection = useEditorState((state) => state.setSelection);
  const { renameView, duplicateView, deleteView } = useViewActions();
  const { title } = getRecordSummary(model, view.id);
  const detail = [formatViewSize(model, view.id), view.viewpoint].filter(Boolean).join(' · ');
  const isOnlyView = model.views.size === 1;

  function openView(): void {
    setActiveView(view.id);
    onNavigate();
  }

  function showDetails(): void {
    setActiveView(view.id);
    setSelection([]);
    onShowDetails();
  }

  function getMenuItems(): MenuItem[] {
    const isDisabled = !isEditable;
    return [
      { label: 'View details', icon: 'information-circle-outline', onPress: showDetails },
      { label: 'Rename', icon: 'pencil-outline', isDisabled, onPress: () => renameView(view) },
      { label: 'Duplicate', icon: 'copy-outline', isDisabled, onPress: () => duplicateView(view) },
      {
        label: 'Delete',
        detail: isOnlyView ? 'A canvas needs one view' : undefined,
        icon: 'trash-outline',
        isDestructive: true,
        isDisabled: isDisabled || isOnlyView,
        hasDividerAbove: true,
        onPress: () => deleteView(view),
      },
    ];
  }

  return (
    <View style={[styles.row, { height }, isActive && styles.active]}>
      <Touchable
        aria-label={`Open view ${title}`}
        aria-selected={isActive}
        accessibilityHint={detail}
        style={styles.opener}
        onPress={openView}
      >
        <View style={[styles.thumbnail, isActive && styles.activeThumbnail]}>
          <ViewThumbnail model={model} viewId={view.id} {...THUMBNAIL_SIZE} />
        </View>
        <View style={styles.texts}>
          <AppText variant="emphasis" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="mutedText" numberOfLines={1}>
            {detail}
          </AppText>
        </View>
      </Touchable>
      <MenuButton label={`Actions for view ${title}`} color="mutedText" getItems={getMenuItems} />
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  active: { backgroundColor: colors.accentBackground },
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  thumbnail: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.canvasBackground,
    pointerEvents: 'none',
  },
  activeThumbnail: { borderColor: colors.accent },
  texts: { flex: 1, gap: 2 },
}));
