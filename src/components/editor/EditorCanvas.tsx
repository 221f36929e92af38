import { Keyboard } from 'react-native';

import type { Insets } from '../../canvas/canvasContract';
import { DiagramCanvas } from '../../canvas/DiagramCanvas';
import { useEditor, useEditorState } from '../../context/editorContext';
import { useCanvasHandle } from './canvasHandleContext';
import { InlineEditor } from './overlays/InlineEditor';
import { SelectionMenu } from './overlays/SelectionMenu';
import { useConnecting } from './connecting/useConnecting';
import { useWorkspace, useWorkspaceState } from './workspace/workspaceContext';

/** The diagram, with its gestures bound to the editor's pickers and modes. */
export function EditorCanvas({ coveredInsets }: { coveredInsets: Insets }) {
  const editor = useEditor();
  const workspace = useWorkspace();
  const { startTextEdit, finishTextEdit, openSheet, openPanel } = workspace.getInitialState();
  const canvasHandle = useCanvasHandle();
  const { connectItems, reconnectEnd, offerNestingRelationship } = useConnecting();
  const isAddingToSelection = useWorkspaceState((state) => state.isAddingToSelection);
  const editedId = useWorkspaceState((state) =>
    state.isEditingText ? state.draft?.itemId : undefined,
  );
  const editedField = useWorkspaceState((state) => state.draft?.field);
  const isBusy = useWorkspaceState(
    (state) =>
      state.isEditingText ||
      state.isConnecting ||
      state.isAddingToSelection ||
      state.sheet !== undefined,
  );
  const hasSelection = useEditorState(({ model, selectedIds }) =>
    selectedIds.some((id) => model.nodes.has(id) || model.connections.has(id)),
  );

  function handleDoubleTap(itemId: string): void {
    const { model, isReadOnly, setActiveView } = editor.getState();
    const referencedViewId = model.nodes.get(itemId)?.referencedViewId;
    if (referencedViewId !== undefined) setActiveView(referencedViewId);
    else if (isReadOnly) openPanel('inspector');
    else if (!isAddingToSelection) startTextEdit(itemId, 'name');
  }

  function handleTap(itemId: string | undefined): void {
    const { isEditingText, draft } = workspace.getState();
    if (isEditingText && itemId === draft?.itemId) return;
    finishTextEdit();
    Keyboard.dismiss();
  }

  return (
    <DiagramCanvas
      ref={canvasHandle}
      coveredInsets={coveredInsets}
      isAddingToSelection={isAddingToSelection}
      selectionMenu={hasSelection && !isBusy ? <SelectionMenu /> : undefined}
      inlineEditor={
        editedId && editedField
          ? {
              itemId: editedId,
              content: (
                <InlineEditor
                  key={`${editedId} ${editedField}`}
                  itemId={editedId}
                  field={editedField}
                />
              ),
            }
          : undefined
      }
      onDoubleTap={handleDoubleTap}
      onTap={handleTap}
      onConnectingChange={(isConnecting) => {
        if (isConnecting) finishTextEdit();
        workspace.setState({ isConnecting });
      }}
      onConnect={connectItems}
      onConnectToEmpty={(sourceId, center) => openSheet({ kind: 'quickAdd', sourceId, center })}
      onReconnect={reconnectEnd}
      onNest={(nodeIds, parentId) => offerNestingRelationship(nodeIds, parentId)}
      onZoomChange={(zoom) => workspace.setState({ zoom })}
    />
  );
}
