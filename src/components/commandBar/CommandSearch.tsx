import { Fragment, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';

import { useEditorState } from '../../context/editorContext';
import { canEdit } from '../../stores/editor/editorStore';
import { SPACING } from '../../theme/tokens';
import type { ActionId } from '../editor/actions/actionTable';
import { usePanelState } from '../editor/workspace/usePanelState';
import { useWorkspace } from '../editor/workspace/workspaceContext';
import { useJumpToRecord } from '../records/useJumpToRecord';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { PlanPreview } from '../voice/PlanPreview';
import { listCommandResults, type CommandResult } from './commandResults';
import { CommandRow } from './CommandRow';
import { useActionEntries } from './useActionEntries';
import { useRowScrolling } from './useRowScrolling';
import { useSentence } from './useSentence';

const SENTENCE_HINT = 'Or type a sentence, such as “the web shop serves the customer”.';

export interface CommandSearchProps {
  actionIds: readonly ActionId[];
  onClose(): void;
}

export function CommandSearch({ actionIds, onClose }: CommandSearchProps) {
  const { openPanel, closeTable } = useWorkspace().getInitialState();
  const model = useEditorState((state) => state.model);
  const isEditable = useEditorState(canEdit);
  // The text outlasts a bar that was closed without running anything.
  const [text, setText] = usePanelState('commandBar.text', '');
  const [highlightedIndex, setHighlightedIndex] = useState(0);
  const { listRef, handleListLayout, handleRowLayout, centerRow } = useRowScrolling();
  const entries = useActionEntries(actionIds);
  const { steps, canBuild, isBuilding, editStep, buildSentence } = useSentence(text, clearAndClose);
  const jumpToRecord = useJumpToRecord({
    onNavigate: closeTable,
    onShowDetails: () => openPanel('inspector'),
  });
  const results = useMemo(
    () => listCommandResults(text, { model, entries, canBuild }),
    [text, model, entries, canBuild],
  );

  function clearAndClose(): void {
    setText('');
    onClose();
  }

  function runResult(result: CommandResult | undefined): void {
    if (!result) return;
    if (result.kind === 'sentence') return void buildSentence();
    // The bar closes first, because an action can open a sheet in its place.
    clearAndClose();
    if (result.kind === 'action') result.entry.onPress();
    else jumpToRecord(result.recordId);
  }

  function highlightRow(index: number): void {
    setHighlightedIndex(index);
    centerRow(index);
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key } = event.nativeEvent;
    if (key === 'Escape') onClose();
    if ((key !== 'ArrowDown' && key !== 'ArrowUp') || results.length === 0) return;
    event.preventDefault();
    const step = key === 'ArrowDown' ? 1 : -1;
    highlightRow((highlightedIndex + step + results.length) % results.length);
  }

  const preview = (
    <View style={styles.preview}>
      <PlanPreview steps={steps} onEditStep={editStep} />
    </View>
  );
  const hasNoResults = results.length === 0;
  return (
    <>
      <View style={styles.header}>
        <SearchField
          placeholder="Action, view or element"
          value={text}
          autoFocus
          selectTextOnFocus
          disableFullscreenUI
          returnKeyType="go"
          blurOnSubmit={false}
          style={styles.field}
          onChangeText={(nextText) => {
            setText(nextText);
            highlightRow(0);
          }}
          onKeyPress={handleKeyPress}
          onSubmitEditing={() => runResult(results[highlightedIndex])}
        />
        <Button variant="link" label="Cancel" onPress={onClose} />
      </View>
      <Divider />
      <ScrollView
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        onLayout={handleListLayout}
      >
        {results.map((result, index) => (
          <Fragment key={index}>
            <CommandRow
              {...{ result, isBuilding }}
              isSelected={index === highlightedIndex}
              onLayout={(event) => handleRowLayout(index, event)}
              onPress={() => runResult(result)}
            />
            {result.kind === 'sentence' && preview}
          </Fragment>
        ))}
        {hasNoResults && steps.length > 0 && preview}
        {hasNoResults && steps.length === 0 && (
          <EmptyState
            icon="search-outline"
            title="Nothing matches"
            detail="Check the spelling, or use fewer words."
          />
        )}
      </ScrollView>
      {isEditable && steps.length === 0 && (
        <>
          <Divider />
          <AppText variant="caption" color="mutedText" style={styles.hint}>
            {SENTENCE_HINT}
          </AppText>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  field: { flex: 1 },
  list: { padding: SPACING.sm },
  preview: { gap: SPACING.md, padding: SPACING.sm },
  hint: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
