import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';

import type { ImpactRule } from '../../analysis/impact/impactRule';
import { formatImpactCount, getImpactTitle } from '../../analysis/impact/impactWording';
import { traceImpact, type Impact, type ImpactEntry } from '../../analysis/impact/traceImpact';
import { useEditor, useEditorState } from '../../context/editorContext';
import { useSizeClass } from '../../hooks/useSizeClass';
import { buildImpactView } from '../../layout/impactView';
import { getViewNodes } from '../../model/queries/queries';
import type { EditorState } from '../../stores/editor/editorStore';
import { SPACING } from '../../theme/tokens';
import { getSelectedElementId } from '../editor/actions/table/selectionQueries';
import { useWorkspace } from '../editor/workspace/workspaceContext';
import { useSaveNewView } from '../records/useSaveNewView';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { PanelHeader } from '../ui/PanelHeader';
import { PanelFlatList } from '../ui/PanelScrolling';
import { ImpactRow } from './ImpactRow';
import { DepthControl, DirectionControl, KindChips } from './ImpactRuleControls';
import { useImpact } from './useImpact';

function revealImpact(state: EditorState, subjectId: string, rule: ImpactRule): void {
  const impact = traceImpact(state.model, subjectId, rule);
  const nodes = getViewNodes(state.model, state.activeViewId).filter(
    ({ elementId }) => elementId === subjectId || impact.findEntry(elementId),
  );
  state.requestReveal(nodes.map(({ id }) => id));
}

function ImpactResult({ impact, onClose }: { impact: Impact; onClose(): void }) {
  const editor = useEditor();
  const { revealRecord, setSelection } = editor.getInitialState();
  const workspace = useWorkspace();
  const model = useEditorState((state) => state.model);
  const viewId = useEditorState((state) => state.activeViewId);
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  const selectedId = useEditorState(getSelectedElementId);
  const { isSaving, saveView } = useSaveNewView('Saved as a view', onClose);
  const sizeClass = useSizeClass();
  const isPhone = sizeClass === 'phone';
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const { entries } = impact;
  const shownIds = useMemo(
    () => new Set(getViewNodes(model, viewId).map(({ elementId }) => elementId)),
    [model, viewId],
  );
  const isListed = (id?: string) =>
    id !== impact.subjectId && impact.findEntry(id)?.isJunction === false;
  const absentCount = entries.length - [...shownIds].filter(isListed).length;
  const canFoldOptions = isPhone && entries.length > 0;
  const hasAllOptions = !canFoldOptions || areOptionsOpen;
  const controlProps = {
    rule: impact.rule,
    onChange(impactRule: ImpactRule) {
      setSelection([]);
      workspace.setState({ impactRule });
    },
  };

  // In a narrow window the panel covers half of the view, and with it a part of the answer.
  const { subjectId, rule } = impact;
  useEffect(() => {
    if (sizeClass !== 'wide') revealImpact(editor.getState(), subjectId, rule);
  }, [editor, sizeClass, subjectId, rule]);

  const listRef = useRef<FlatList<ImpactEntry>>(null);
  const selectedEntry = impact.findEntry(selectedId);
  const selectedIndex = selectedEntry ? entries.indexOf(selectedEntry) : -1;
  useEffect(() => {
    if (selectedIndex >= 0) listRef.current?.scrollToIndex({ index: selectedIndex });
  }, [selectedIndex]);

  function toggleOptions(): void {
    setAreOptionsOpen(!areOptionsOpen);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  const controls = (
    <View style={styles.controls}>
      {hasAllOptions && <DirectionControl {...controlProps} />}
      <DepthControl {...controlProps} />
      {hasAllOptions && <KindChips {...controlProps} />}
    </View>
  );

  return (
    <View style={styles.panel}>
      <PanelHeader
        title={getImpactTitle(model, impact)}
        detail={
          formatImpactCount(impact) + (absentCount > 0 ? `, ${absentCount} not on this view` : '')
        }
        trailing={
          canFoldOptions && (
            <IconButton
              icon={areOptionsOpen ? 'options' : 'options-outline'}
              label="Direction and kinds"
              aria-expanded={areOptionsOpen}
              onPress={toggleOptions}
            />
          )
        }
        onClose={onClose}
      />
      {!isPhone && controls}
      <PanelFlatList
        ref={listRef}
        data={entries}
        // With large text, the controls alone would fill a phone's half sheet.
        ListHeaderComponent={isPhone ? controls : undefined}
        keyExtractor={(entry) => entry.elementId}
        initialNumToRender={14}
        windowSize={5}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        renderItem={({ item }) => (
          <ImpactRow
            {...{ model, impact }}
            entry={item}
            isOnView={shownIds.has(item.elementId)}
            isSelected={item.elementId === selectedId}
            onPress={() => revealRecord(item.elementId)}
            onTrace={() => workspace.getState().showImpact(item.elementId)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="git-branch-outline"
            title="No dependencies found"
            detail="Try the other direction, or switch on more kinds of relationship."
          />
        }
      />
      {entries.length > 0 && !isReadOnly && (
        <Button
          variant="primary"
          icon="layers-outline"
          label="Save as a view"
          isBusy={isSaving}
          style={styles.save}
          onPress={() =>
            saveView((current, newViewId) =>
              buildImpactView(
                current,
                newViewId,
                traceImpact(current, impact.subjectId, impact.rule),
              ),
            )
          }
        />
      )}
    </View>
  );
}

export function ImpactPanel({ onClose }: { onClose(): void }) {
  const impact = useImpact();
  if (impact) return <ImpactResult impact={impact} onClose={onClose} />;
  return (
    <View style={styles.panel}>
      <PanelHeader title="Impact" onClose={onClose} />
      <EmptyState
        icon="trash-outline"
        title="This element was deleted"
        detail="Undo brings it back. Or select another element and tap Impact."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  controls: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  save: { marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
});
