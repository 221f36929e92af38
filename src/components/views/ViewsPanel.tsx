import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEditorState } from '../../context/editorContext';
import { useSizeClass } from '../../hooks/useSizeClass';
import { formatCount } from '../../model/wording/wording';
import { canEdit } from '../../stores/editor/editorStore';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { PanelHeader } from '../ui/PanelHeader';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { OutlineList } from './OutlineList';
import { useViewActions } from './useViewActions';
import { ViewList } from './ViewList';

const TABS = [
  { value: 'views', label: 'All views' },
  { value: 'outline', label: 'Outline' },
] as const;

interface ViewsPanelProps {
  onClose(): void;
  /** Must show the inspector. */
  onShowDetails(): void;
}

export function ViewsPanel({ onClose, onShowDetails }: ViewsPanelProps) {
  const viewCount = useEditorState((state) => state.model.views.size);
  const elementCount = useEditorState((state) => state.model.elements.size);
  const isEditable = useEditorState(canEdit);
  const { addView } = useViewActions();
  const isPhone = useSizeClass() === 'phone';
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('views');
  const [query, setQuery] = useState('');
  // On a phone the panel covers the record that it leads to.
  const onNavigate = useCallback(() => {
    if (isPhone) onClose();
  }, [isPhone, onClose]);
  const listProps = { query: useDeferredValue(query), onNavigate, onShowDetails };

  async function createView(): Promise<void> {
    if (!(await addView())) return;
    setQuery('');
    onNavigate();
  }

  return (
    <View style={styles.panel}>
      <PanelHeader
        title="Views and outline"
        detail={`${formatCount(viewCount, 'view')} · ${formatCount(elementCount, 'element')}`}
        trailing={
          isEditable && (
            <IconButton
              icon="add"
              label="New view"
              color="accent"
              onPress={() => void createView()}
            />
          )
        }
        onClose={onClose}
      />
      <View style={styles.controls}>
        <SegmentedControl
          label="List"
          options={TABS}
          value={tab}
          onChange={(value) => {
            setTab(value);
            setQuery('');
          }}
        />
        <SearchField
          placeholder={tab === 'views' ? 'Search views' : 'Search the outline'}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {tab === 'views' ? <ViewList {...listProps} /> : <OutlineList {...listProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
