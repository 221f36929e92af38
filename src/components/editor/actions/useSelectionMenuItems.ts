import { useEditor } from '../../../context/editorContext';
import { useExecute } from '../../../hooks/useExecute';
import { buildPlacementCommands } from '../../../layout/placement';
import { findHiddenNeighbourIds } from '../../../model/editing/relatedElements';
import { getConceptId, getViewNodes } from '../../../model/queries/queries';
import { formatCount } from '../../../model/wording/wording';
import type { MenuItem } from '../../../stores/app/feedbackStore';
import { useCanvasHandle } from '../canvasHandleContext';
import { useClipboard } from './useClipboard';
import { useConnecting } from '../connecting/useConnecting';
import { useDeletion } from './useDeletion';
import { useWorkspace } from '../workspace/workspaceContext';

type OptionalItem = MenuItem | false | undefined;

/** Drops the items that do not apply, and puts a divider between the sections that remain. */
function joinSections(sections: OptionalItem[][]): MenuItem[] {
  return sections
    .map((section) => section.flatMap((item) => item || []))
    .filter((section) => section.length > 0)
    .flatMap((section, sectionIndex) =>
      section.map((item, index) => ({ ...item, hasDividerAbove: sectionIndex > 0 && index === 0 })),
    );
}

/** The menus behind the selection menu's buttons, for the selection at the time of the call. */
export function useSelectionMenuItems() {
  const editor = useEditor();
  const workspace = useWorkspace();
  const execute = useExecute();
  const canvasHandle = useCanvasHandle();
  const { copySelection } = useClipboard();
  const { changeRelationshipType } = useConnecting();
  const { deleteFromModel, removeFromView } = useDeletion();

  function addRelatedElements(elementIds: readonly string[]): void {
    const { model, activeViewId, selectedIds, requestReveal } = editor.getState();
    const { diff } = execute(buildPlacementCommands(model, activeViewId, elementIds));
    requestReveal([...selectedIds, ...diff.nodes.map(({ id }) => id)]);
  }

  function getSingleItemSection(itemId: string): OptionalItem[] {
    const { model } = editor.getState();
    const connection = model.connections.get(itemId);
    const relationship = model.relationships.get(connection?.relationshipId ?? '');
    return [
      {
        label: 'Edit description',
        icon: 'document-text-outline',
        onPress: () => workspace.getState().startTextEdit(itemId, 'description'),
      },
      relationship && {
        label: 'Change type',
        icon: 'shuffle-outline',
        onPress: () => changeRelationshipType(relationship),
      },
      !!connection?.joints.length && {
        label: 'Remove joints',
        icon: 'remove-outline',
        onPress: () => execute([{ type: 'setJoints', connectionId: itemId, joints: [] }]),
      },
      {
        label: 'Connect to…',
        icon: 'git-commit-outline',
        onPress: () => canvasHandle.current?.startConnecting(itemId),
      },
    ];
  }

  function getRemovalItems(): MenuItem[] {
    const { selectedIds } = editor.getState();
    return [
      {
        label: 'Remove from view',
        icon: 'eye-off-outline',
        onPress: () => removeFromView(selectedIds),
      },
      {
        label: 'Delete from model',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => void deleteFromModel(selectedIds),
      },
    ];
  }

  function getOverflowItems(): MenuItem[] {
    const { model, activeViewId, selectedIds, setSelection } = editor.getState();
    const nodeIds = selectedIds.filter((id) => model.nodes.has(id));
    const hasNodes = nodeIds.length > 0;
    const neighbourIds = findHiddenNeighbourIds(model, activeViewId, nodeIds);
    const [firstId = ''] = selectedIds;
    const reorderNodes = (placement: 'front' | 'back') =>
      execute([{ type: 'reorderNodes', ids: nodeIds, placement }]);

    return joinSections([
      [
        ...(selectedIds.length === 1 ? getSingleItemSection(firstId) : []),
        neighbourIds.length > 0 && {
          label: 'Add related',
          detail: `${formatCount(neighbourIds.length, 'element')} not on this view`,
          icon: 'git-network-outline',
          onPress: () => addRelatedElements(neighbourIds),
        },
      ],
      [
        hasNodes && { label: 'Copy', icon: 'clipboard-outline', onPress: copySelection },
        {
          label: 'Select more',
          icon: 'add-circle-outline',
          onPress: () => workspace.setState({ isAddingToSelection: true }),
        },
        {
          label: 'Select all',
          icon: 'apps-outline',
          onPress: () => setSelection(getViewNodes(model, activeViewId).map(({ id }) => id)),
        },
      ],
      [
        hasNodes && {
          label: 'Bring to front',
          icon: 'arrow-up-circle-outline',
          onPress: () => reorderNodes('front'),
        },
        hasNodes && {
          label: 'Send to back',
          icon: 'arrow-down-circle-outline',
          onPress: () => reorderNodes('back'),
        },
      ],
      selectedIds.some((id) => getConceptId(model, id)) ? getRemovalItems() : [],
    ]);
  }

  return { getOverflowItems, getRemovalItems };
}
