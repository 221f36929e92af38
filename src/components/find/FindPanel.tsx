import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEditor, useEditorState } from '../../context/editorContext';
import { formatCount } from '../../model/wording/wording';
import { SPACING } from '../../theme/tokens';
import { RestoringList } from '../editor/workspace/RestoringList';
import { usePanelState } from '../editor/workspace/usePanelState';
import { useJumpToRecord, type JumpCallbacks } from '../records/useJumpToRecord';
import { EmptyState } from '../ui/EmptyState';
import { PanelHeader } from '../ui/PanelHeader';
import { SearchField } from '../ui/SearchField';
import { findRecords } from '../../model/queries/findRecords';
import { FindResultRow } from './FindResultRow';

interface FindPanelProps extends JumpCallbacks {
  onClose(): void;
}

export function FindPanel({ onClose, ...callbacks }: FindPanelProps) {
  const editor = useEditor();
  const jumpToRecord = useJumpToRecord(callbacks);
  const model = useDeferredValue(useEditorState((state) => state.model));
  const [typedQuery, setTypedQuery] = usePanelState('find.query', '');
  const [visitedId, setVisitedId] = usePanelState<string | undefined>('find.visitedId', undefined);
  const query = useDeferredValue(typedQuery);
  const results = useMemo(() => findRecords(model, query), [model, query]);
  const hasQuery = query.trim() !== '';

  function revealResult(recordId: string): void {
    setVisitedId(recordId);
    jumpToRecord(recordId);
  }

  function revealFirstResult(): void {
    const [result] = findRecords(editor.getState().model, typedQuery);
    if (result) revealResult(result.recordId);
  }

  return (
    <View style={styles.panel}>
      <PanelHeader
        title="Find"
        detail={hasQuery ? formatCount(results.length, 'result') : 'In all views'}
        onClose={onClose}
      />
      <SearchField
        placeholder="Name, type or description"
        value={typedQuery}
        autoFocus={typedQuery === ''}
        style={styles.search}
        onChangeText={setTypedQuery}
        onSubmitEditing={revealFirstResult}
      />
      <RestoringList
        stateKey="find.offset"
        data={results}
        keyExtractor={(result) => result.recordId}
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <FindResultRow
            {...item}
            model={model}
            query={query}
            isSelected={item.recordId === visitedId}
            onPress={() => revealResult(item.recordId)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={hasQuery ? 'Nothing matches' : 'Find anything'}
            detail={
              hasQuery
                ? 'Check the spelling, or use fewer words.'
                : 'Elements, relationships, views and notes, also by a property or in another language. Tap a result to go there.'
            }
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  content: { paddingBottom: SPACING.lg },
});
