import { Keyboard, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { DiagramCanvas } from '../../canvas/DiagramCanvas';
import { useStores } from '../../context/appContext';
import { useEditor, useEditorState } from '../../context/editorContext';
import { canEdit } from '../../stores/editor/editorStore';
import { isPanelShown } from '../../stores/editor/workspaceStore';
import { SPACING } from '../../theme/tokens';
import { useGapOverlay } from '../gaps/useGapAnalysis';
import { useImpactMarks, useImpactPreparation } from '../impact/useImpact';
import { getSelectedElementId } from './actions/table/selectionQueries';
import { useCanvasHandle } from './canvasHandleContext';
import { InlineEditor } from './overlays/InlineEditor';
import { DockedOnPhone, SelectionMenu } from './overlays/SelectionMenu';
import { useConnecting } from './connecting/useConnecting';
import { TypeRowCard } from './sketching/TypeRowCard';
import { useQuickAdd } from './sketching/useQuickAdd';
import { useSketching } from './sketching/useSketching';
import { useWorkspace, useWorkspaceState } from './workspace/workspaceContext';
import type { WorkspaceLayout } from './workspace/workspaceLayout';

/** The diagram, with its gestures bound to the editor's pickers and modes. */
export function EditorCanvas({ layout }: { layout: WorkspaceLayout }) {
  const editor = useEditor();
  const workspace = useWorkspace();
  const { startTextEdit, finishTextEdit, openPanel } = workspace.getInitialState();
  const canvasHandle = useCanvasHandle();
  const { connectItems, reconnectEnd, offerNestingRelationship } = useConnecting();
  const { addElement } = useQuickAdd();
  const applySketch = useSketching();
  useImpactPreparation();
  const impactMarks = useImpactMarks();
  const gapOverlay = useGapOverlay();
  const marks = gapOverlay?.marks ?? impactMarks;
  const isEditable = useEditorState(canEdit);
  const isInspectorShown = useWorkspaceState((state) => isPanelShown(state, 'inspector'));
  const isShiftHeld = useStore(useStores().keyboard, (state) => state.hasShift);
  const isAddingToSelection =
    useWorkspaceState((state) => state.isAddingToSelection) || isShiftHeld;
  const ghostModel = useWorkspaceState((state) => state.ghostModel) ?? gapOverlay?.ghostModel;
  const editedId = useWorkspaceState((state) =>
    state.isEditingText ? state.draft?.itemId : undefined,
  );
  const editedField = useWorkspaceState((state) => state.draft?.field);
  // A change of type replaces the default name, so the editor starts again.
  const editedType = useEditorState(
    ({ model }) => model.elements.get(model.nodes.get(editedId)?.elementId)?.type,
  );
  const isSketching = useWorkspaceState((state) => state.isSketching);
  const typeRow = useWorkspaceState((state) => state.typeRow);
  const typeRowId = typeRow?.node?.id ?? typeRow?.connection?.id;
  const { left, right } = layout.coveredInsets;
  const visibleWidth = useWindowDimensions().width - left - right;
  const isBusy = useWorkspaceState(
    (state) =>
      state.isEditingText ||
      state.isConnecting ||
      state.isAddingToSelection ||
      state.typeRow !== undefined ||
      state.sheet !== undefined,
  );
  const hasSelection = useEditorState(({ model, selectedIds }) =>
    selectedIds.some((id) => model.nodes.has(id) || model.connections.has(id)),
  );

  const isMarkSelected = useEditorState((state) => {
    const elementId = getSelectedElementId(state);
    return elementId !== undefined && !!marks?.byId.has(elementId);
  });
  const isSelectionExplained = isMarkSelected || (!isEditable && isInspectorShown);

  /** Returns false when the item is no link to a view. */
  function followViewLink(itemId: string): boolean {
    const { model, setActiveView } = editor.getState();
    const viewId = model.nodes.get(itemId)?.referencedViewId;
    if (viewId !== undefined) setActiveView(viewId);
    return viewId !== undefined;
  }

  /** The chat and an analysis stay, because each refers to what a tap beside it selects. */
  function readItem(itemId: string): void {
    const isPanelKept = !!marks || isPanelShown(workspace.getState(), 'chat');
    if (!followViewLink(itemId) && !isPanelKept) openPanel('inspector');
  }

  function handleDoubleTap(itemId: string): void {
    if (!isEditable) readItem(itemId);
    else if (!followViewLink(itemId)) startTextEdit(itemId, 'name');
  }

  function handleTap(itemId: string | undefined): void {
    const { isEditingText, draft } = workspace.getState();
    if (isEditingText && itemId === draft?.itemId) return;
    finishTextEdit();
    workspace.setState({ typeRow: undefined });
    Keyboard.dismiss();
    if (!isEditable && itemId !== undefined && !isAddingToSelection) readItem(itemId);
  }

  return (
    <DiagramCanvas
      ref={canvasHandle}
      coveredInsets={layout.coveredInsets}
      reservedWidth={layout.reservedWidth}
      marks={marks}
      ghostModel={ghostModel}
      isPanOnly={!isEditable}
      hasMinimap={!isEditable && !layout.sheetPanel}
      isAddingToSelection={isAddingToSelection}
      selectionMenu={
        hasSelection && !isBusy && !isSelectionExplained ? <SelectionMenu /> : undefined
      }
      inlineEditor={
        editedId && editedField
          ? {
              itemId: editedId,
              content: (
                <InlineEditor
                  key={`${editedId} ${editedField} ${editedType}`}
                  itemId={editedId}
                  field={editedField}
                />
              ),
            }
          : undefined
      }
      typeRow={
        typeRow && typeRowId
          ? {
              itemId: typeRowId,
              content: (
                <DockedOnPhone>
                  <TypeRowCard row={typeRow} maxWidth={visibleWidth - 2 * SPACING.lg} />
                </DockedOnPhone>
              ),
            }
          : undefined
      }
      isSketching={isSketching}
      onSketch={applySketch}
      onDoubleTap={handleDoubleTap}
      onTap={handleTap}
      onConnectingChange={(isConnecting) => {
        if (isConnecting) finishTextEdit();
        workspace.setState({ isConnecting });
      }}
      onInteractionChange={(isInteracting) => workspace.setState({ isInteracting })}
      onConnect={connectItems}
      onConnectToEmpty={(sourceId, center) => addElement(center, { sourceId })}
      onReconnect={reconnectEnd}
      onNest={(nodeIds, parentId) => offerNestingRelationship(nodeIds, parentId)}
      onZoomChange={(zoom) => workspace.setState({ zoom })}
    />
  );
}
