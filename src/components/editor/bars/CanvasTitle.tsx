import { StyleSheet, View } from 'react-native';

import { useEditorState } from '../../../context/editorContext';
import { useAnchor } from '../../../hooks/useAnchor';
import { useFeedback } from '../../../hooks/useFeedback';
import { useSizeClass } from '../../../hooks/useSizeClass';
import { getRecordSummary } from '../../../model/wording/recordSummary';
import { canEdit } from '../../../stores/editor/editorStore';
import { MAX_TITLE_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { TITLE_MENU } from '../actions/actionLists';
import { useActions } from '../actions/useActions';
import { formatCanvasStatus, formatViewStatus } from './statusWording';
import { useSaveStatus } from './useSaveStatus';

/** The canvas's name and status. It opens the menu of the actions on the whole canvas. */
export function CanvasTitle({ subject }: { subject?: string }) {
  const [anchorRef, measureAnchor] = useAnchor();
  const { showMenu } = useFeedback();
  const { getMenuItems } = useActions();
  const name = useEditorState((state) => state.model.canvas.name);
  const elementCount = useEditorState((state) => state.model.elements.size);
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  const saveStatus = useSaveStatus();
  const isPhone = useSizeClass() === 'phone';
  // A phone's reader has no other place for the view's name.
  const viewName = useEditorState((state) =>
    isPhone && !canEdit(state)
      ? getRecordSummary(state.model, state.activeViewId).title
      : undefined,
  );
  const shownName = subject ?? viewName;
  const status =
    shownName === undefined
      ? formatCanvasStatus({ saveStatus, isReadOnly, elementCount, isCompact: isPhone })
      : formatViewStatus(saveStatus, shownName);

  async function openMenu(): Promise<void> {
    const anchor = await measureAnchor();
    showMenu({ anchor, items: getMenuItems(TITLE_MENU, anchor) });
  }

  return (
    <Touchable
      ref={anchorRef}
      aria-label={`${name}, ${status}. Canvas menu`}
      onPress={openMenu}
      style={styles.title}
    >
      <View style={styles.nameRow}>
        <AppText
          variant="cardTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </AppText>
        <Icon name="chevron-down" size={14} color="mutedText" />
      </View>
      <AppText
        variant="caption"
        color={saveStatus === 'failed' ? 'error' : 'mutedText'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {status}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
