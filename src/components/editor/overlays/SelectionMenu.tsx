import { Portal, PortalHost } from '@gorhom/portal';
import { StyleSheet } from 'react-native';

import { useEditorState } from '../../../context/editorContext';
import { useAnchor } from '../../../hooks/useAnchor';
import { useExecute } from '../../../hooks/useExecute';
import { useFeedback } from '../../../hooks/useFeedback';
import { useSizeClass } from '../../../hooks/useSizeClass';
import { getOutermostNodes } from '../../../model/editing/arrangement';
import { planDeletion } from '../../../model/editing/deletion';
import { SPACING } from '../../../theme/tokens';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { MenuButton } from '../../ui/MenuButton';
import { getArrangeMenuItems } from '../actions/arrangeMenuItems';
import { useClipboard } from '../actions/useClipboard';
import { useConnecting } from '../connecting/useConnecting';
import { useDeletion } from '../actions/useDeletion';
import { useSelectionMenuItems } from '../actions/useSelectionMenuItems';
import { useWorkspace, useWorkspaceState } from '../workspace/workspaceContext';

const DOCK_NAME = 'selectionMenuDock';

function EditingButtons() {
  const execute = useExecute();
  const { showMenu } = useFeedback();
  const { startTextEdit } = useWorkspace().getInitialState();
  const model = useEditorState((state) => state.model);
  const activeViewId = useEditorState((state) => state.activeViewId);
  const selectedIds = useEditorState((state) => state.selectedIds);
  const [deleteRef, measureDeleteButton] = useAnchor();
  const { duplicateSelection } = useClipboard();
  const { reverseRelationship } = useConnecting();
  const { deleteFromModel } = useDeletion();
  const { getOverflowItems, getRemovalItems } = useSelectionMenuItems();

  const singleId = selectedIds.length === 1 ? selectedIds[0] : undefined;
  const connection = model.connections.get(singleId ?? '');
  const relationship = model.relationships.get(connection?.relationshipId ?? '');
  const nodes = getOutermostNodes(model, selectedIds);

  /** What other views also show can leave this view alone, so the user chooses. */
  async function deleteSelection(): Promise<void> {
    if (planDeletion(model, activeViewId, selectedIds).otherViewCount === 0)
      return deleteFromModel(selectedIds);
    showMenu({ anchor: await measureDeleteButton(), items: getRemovalItems() });
  }

  return (
    <>
      {singleId !== undefined && (
        <IconButton
          icon="pencil"
          label={connection ? 'Edit label' : 'Rename'}
          onPress={() => startTextEdit(singleId, 'name')}
        />
      )}
      {relationship && (
        <IconButton
          icon="swap-horizontal"
          label="Reverse"
          onPress={() => reverseRelationship(relationship)}
        />
      )}
      {nodes.length > 1 && (
        <MenuButton
          icon="grid-outline"
          label="Arrange"
          getItems={() => getArrangeMenuItems(model, nodes, execute)}
        />
      )}
      {nodes.length > 0 && (
        <IconButton icon="copy-outline" label="Duplicate" onPress={duplicateSelection} />
      )}
      <IconButton
        ref={deleteRef}
        icon="trash-outline"
        label="Delete"
        color="error"
        onPress={() => void deleteSelection()}
      />
      <MenuButton label="More actions" getItems={getOverflowItems} />
    </>
  );
}

function SelectionCard() {
  const { openPanel } = useWorkspace().getInitialState();
  const isInspectorOpen = useWorkspaceState((state) => state.panels.at(-1) === 'inspector');
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  const hasNodes = useEditorState(({ model, selectedIds }) =>
    selectedIds.some((id) => model.nodes.has(id)),
  );
  const { copySelection } = useClipboard();
  if (isReadOnly && isInspectorOpen && !hasNodes) return null;

  return (
    <Card isFloating role="toolbar" aria-label="Selection" style={styles.menu}>
      {!isInspectorOpen && (
        <IconButton
          icon="information-circle-outline"
          label="Details"
          onPress={() => openPanel('inspector')}
        />
      )}
      {!isReadOnly && <EditingButtons />}
      {isReadOnly && hasNodes && (
        <IconButton icon="clipboard-outline" label="Copy" onPress={copySelection} />
      )}
    </Card>
  );
}

/** Floats next to the selection. On a phone it would hide whole nodes there, so it is docked. */
export function SelectionMenu() {
  if (useSizeClass() !== 'phone') return <SelectionCard />;
  return (
    <Portal hostName={DOCK_NAME}>
      <SelectionCard />
    </Portal>
  );
}

export function SelectionMenuDock() {
  return <PortalHost name={DOCK_NAME} />;
}

const styles = StyleSheet.create({
  menu: { flexDirection: 'row', paddingHorizontal: SPACING.xs, paddingVertical: 2 },
});
