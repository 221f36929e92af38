import { useDeferredValue, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, type FlatList } from 'react-native';

import { useEditorState } from '../../context/editorContext';
import type { View as ViewRecord } from '../../model/records';
import { MAX_FONT_SCALE, SPACING } from '../../theme/tokens';
import type { JumpCallbacks } from '../records/useJumpToRecord';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { PanelFlatList } from '../ui/PanelScrolling';
import { createRecordMatcher } from '../../model/queries/findRecords';
import { getSortedViews } from '../../model/queries/queries';
import { ViewRow } from './ViewRow';

const ROW_HEIGHT = 72;

interface ViewListProps extends JumpCallbacks {
  query: string;
}

export function ViewList({ query, onNavigate, onShowDetails }: ViewListProps) {
  const model = useDeferredValue(useEditorState((state) => state.model));
  const activeViewId = useEditorState((state) => state.activeViewId);
  const { fontScale } = useWindowDimensions();
  const views = useMemo(
    () => getSortedViews(model).filter(createRecordMatcher(query)),
    [model, query],
  );
  const rowHeight = Math.ceil(ROW_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE));
  const listRef = useRef<FlatList<ViewRecord>>(null);
  const [listHeight, setListHeight] = useState(0);
  const viewCount = model.views.size;
  const activeIndex = views.findIndex((view) => view.id === activeViewId);

  // The list opens at the active view, and follows a copy, which is added at the end.
  const scrollToActiveView = useEffectEvent(() => {
    if (activeIndex >= 0)
      listRef.current?.scrollToIndex({ index: activeIndex, viewPosition: 0.2, animated: false });
  });
  useEffect(() => scrollToActiveView(), [listHeight, viewCount]);

  return (
    <PanelFlatList
      ref={listRef}
      data={views}
      keyExtractor={(view) => view.id}
      getItemLayout={(_, index) => ({ length: rowHeight, offset: rowHeight * index, index })}
      windowSize={3}
      onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
      renderItem={({ item }) => (
        <ViewRow {...{ model, onNavigate, onShowDetails }} view={item} height={rowHeight} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title="No views match"
          detail="Try part of a view's name, viewpoint or description."
        />
      }
      ListFooterComponent={
        viewCount === 1 && views.length === 1 ? (
          <AppText variant="caption" color="mutedText" style={styles.hint}>
            Each view shows a part of the same model. Add one for another audience or question, and
            reuse your elements from the outline.
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACING.lg },
});
