import { StyleSheet } from 'react-native';

import { useEditorState } from '../../../context/editorContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { useWorkspace } from '../workspace/workspaceContext';

/** Names the active view and opens the list of views. */
export function ViewSwitcher({ chevron }: { chevron: IconName }) {
  const { togglePanel } = useWorkspace().getInitialState();
  const viewName = useEditorState((state) => state.model.views.get(state.activeViewId)?.name);
  return (
    <Touchable
      aria-label="Views"
      accessibilityHint={viewName}
      onPress={() => togglePanel('views')}
      style={styles.button}
    >
      <Icon name="layers-outline" />
      <AppText variant="label" numberOfLines={1} style={styles.name}>
        {viewName}
      </AppText>
      <Icon name={chevron} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md,
  },
  name: { flexShrink: 1 },
});
