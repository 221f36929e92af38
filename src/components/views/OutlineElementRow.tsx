import { memo } from 'react';
import { View } from 'react-native';

import { ElementTile } from '../../canvas/ElementTile';
import { useEditorState } from '../../context/editorContext';
import { getElementDisplayName, getElementNodes } from '../../model/queries/queries';
import type { Element } from '../../model/records';
import { ELEMENT_DEFINITIONS } from '../../notation/elementTypes';
import type { EditorState } from '../../stores/editor/editorStore';
import { createStyleHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { ROW_TILE_SIZE } from '../records/RecordTile';
import { ShowOnViewButton } from '../records/ShowOnViewButton';
import { useJumpToRecord, type JumpCallbacks } from '../records/useJumpToRecord';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const PRESENCE_LABELS = {
  activeView: 'On this view',
  otherView: 'In another view',
  noView: 'Not in any view',
};

function getPresence({ model, activeViewId }: EditorState, elementId: string) {
  const nodes = getElementNodes(model, elementId);
  if (nodes.length === 0) return 'noView';
  return nodes.some((node) => node.viewId === activeViewId) ? 'activeView' : 'otherView';
}

function isElementSelected({ model, selectedIds }: EditorState, elementId: string): boolean {
  return getElementNodes(model, elementId).some((node) => selectedIds.includes(node.id));
}

interface OutlineElementRowProps extends JumpCallbacks {
  element: Element;
}

export const OutlineElementRow = memo(function OutlineElementRow(props: OutlineElementRowProps) {
  const { element, ...callbacks } = props;
  const styles = useStyles();
  const presence = useEditorState((state) => getPresence(state, element.id));
  const isSelected = useEditorState((state) => isElementSelected(state, element.id));
  const jumpToRecord = useJumpToRecord(callbacks);
  const name = getElementDisplayName(element);
  const typeLabel = ELEMENT_DEFINITIONS[element.type].label;

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        aria-label={`${name}, ${typeLabel}, ${PRESENCE_LABELS[presence]}`}
        aria-selected={isSelected}
        style={styles.opener}
        onPress={() => jumpToRecord(element.id)}
      >
        <ElementTile type={element.type} size={ROW_TILE_SIZE} />
        <View style={styles.texts}>
          <AppText numberOfLines={2}>{name}</AppText>
          <AppText variant="caption" color="mutedText" numberOfLines={1}>
            {typeLabel}
          </AppText>
          {presence === 'noView' && (
            <AppText variant="tag" color="warning">
              {PRESENCE_LABELS.noView}
            </AppText>
          )}
        </View>
      </Touchable>
      <ShowOnViewButton recordId={element.id} name={name} />
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  selected: { backgroundColor: colors.accentBackground },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs + 2,
  },
  texts: { flex: 1 },
}));
