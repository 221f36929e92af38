import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useEditor, useEditorState } from '../../../context/editorContext';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { buildReuseCommands, findReuseSuggestions } from '../../../model/editing/elementReuse';
import type { Element } from '../../../model/records';
import { canEdit } from '../../../stores/editor/editorStore';
import { SPACING } from '../../../theme/tokens';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { useCanvasHandle } from '../canvasHandleContext';
import { FloatingBar } from './FloatingBar';
import { useExecuteAll } from '../actions/useExecuteAll';
import { useWorkspace, useWorkspaceState } from '../workspace/workspaceContext';

function ConnectingBar() {
  const canvasHandle = useCanvasHandle();
  const cancelConnecting = () => canvasHandle.current?.cancelConnecting();
  useHardwareBack(cancelConnecting, useIsFocused());
  return (
    <FloatingBar icon="git-commit-outline" text="Tap the element to connect to">
      <Button variant="link" label="Cancel" onPress={cancelConnecting} style={styles.link} />
    </FloatingBar>
  );
}

function SelectingBar() {
  const workspace = useWorkspace();
  const selectedCount = useEditorState((state) => state.selectedIds.length);
  const stopSelecting = () => workspace.setState({ isAddingToSelection: false });
  useHardwareBack(stopSelecting, useIsFocused());
  return (
    <FloatingBar
      icon="add-circle-outline"
      text={`${selectedCount} selected · Tap to add or remove`}
    >
      <Button variant="link" label="Done" onPress={stopSelecting} style={styles.link} />
    </FloatingBar>
  );
}

function SketchingBar() {
  const workspace = useWorkspace();
  const stopSketching = () => workspace.setState({ isSketching: false });
  useHardwareBack(stopSketching, useIsFocused());
  return (
    <FloatingBar icon="brush-outline" text="Draw boxes and lines. Two fingers pan.">
      <Button variant="link" label="Done" onPress={stopSketching} style={styles.link} />
    </FloatingBar>
  );
}

function SuggestionBar({ nodeId, elements }: { nodeId: string; elements: readonly Element[] }) {
  const editor = useEditor();
  const { discardDraft, finishTextEdit } = useWorkspace().getInitialState();
  const { executeAll } = useExecuteAll();

  function reuseElement(elementId: string): void {
    discardDraft();
    const { model, setSelection } = editor.getState();
    if (executeAll(buildReuseCommands(model, nodeId, elementId))) setSelection([nodeId]);
  }

  function keepNewElement(): void {
    finishTextEdit();
    discardDraft();
  }

  return (
    <FloatingBar icon="link-outline" text="Use existing">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.suggestions}
        contentContainerStyle={styles.suggestionList}
      >
        {elements.map(({ id, name }) => (
          <Button
            key={id}
            variant="tinted"
            label={name}
            aria-label={`Use existing ${name}`}
            onPress={() => reuseElement(id)}
            style={styles.suggestion}
          />
        ))}
      </ScrollView>
      <IconButton
        icon="close-outline"
        label="Keep the new element"
        color="mutedText"
        onPress={keepNewElement}
      />
    </FloatingBar>
  );
}

/** The bar of the current mode, or `children` when there is none. */
export function ModeBar({ children }: { children: ReactNode }) {
  const isConnecting = useWorkspaceState((state) => state.isConnecting);
  const isAddingToSelection = useWorkspaceState((state) => state.isAddingToSelection);
  const isSketching = useWorkspaceState((state) => state.isSketching);
  const isEditingText = useWorkspaceState((state) => state.isEditingText);
  const isEditable = useEditorState(canEdit);
  const draft = useWorkspaceState((state) => state.draft);
  const model = useEditorState((state) => state.model);
  const suggestions = useMemo(
    () =>
      draft?.field === 'name' && draft.isChanged
        ? findReuseSuggestions(model, draft.itemId, draft.text)
        : [],
    [model, draft],
  );

  if (isConnecting) return <ConnectingBar />;
  if (isAddingToSelection) return <SelectingBar />;
  if (draft && suggestions.length > 0)
    return <SuggestionBar nodeId={draft.itemId} elements={suggestions} />;
  if (isSketching && isEditable) return isEditingText ? null : <SketchingBar />;
  return children;
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: SPACING.md },
  suggestions: { flexGrow: 0, flexShrink: 1000 },
  suggestionList: { gap: SPACING.xs },
  suggestion: { maxWidth: 220 },
});
