import { Keyboard } from 'react-native';

import { useEditor, useEditorState } from '../../context/editorContext';
import { getViewDisplayName } from '../../model/queries/queries';
import type { View } from '../../model/records';
import { formatViewSize } from '../../model/wording/recordSummary';
import type { MenuItem } from '../../stores/app/feedbackStore';
import { canEdit } from '../../stores/editor/editorStore';
import { useWorkspaceState } from '../editor/workspace/workspaceContext';
import type { JumpCallbacks } from '../records/useJumpToRecord';
import { MenuButton } from '../ui/MenuButton';
import type { MemberRowProps } from './BrowseTree';
import { RowThumbnail } from './RowThumbnail';
import { TreeRow } from './tree/TreeRow';
import { useViewActions } from './useViewActions';

export function ViewRow(props: MemberRowProps<View> & JumpCallbacks) {
  const { item, moveItems, checkboxProps, onNavigate, onShowDetails } = props;
  const view = item.member;
  const editor = useEditor();
  const isDiagramShown = useWorkspaceState((state) => state.openTable === undefined);
  const isActive = useEditorState((state) => state.activeViewId === view.id) && isDiagramShown;
  const isEditable = useEditorState(canEdit);
  const { renameView, duplicateView, deleteView } = useViewActions();
  const { setActiveView, setSelection } = editor.getInitialState();
  const name = getViewDisplayName(view);

  function openView(): void {
    Keyboard.dismiss();
    setActiveView(view.id);
    onNavigate();
  }

  function showDetails(): void {
    setActiveView(view.id);
    setSelection([]);
    onShowDetails();
  }

  function getMenuItems(): MenuItem[] {
    const { model } = editor.getState();
    const detailsItem: MenuItem = {
      label: 'View details',
      detail: [formatViewSize(model, view.id), view.viewpoint].filter(Boolean).join(' · '),
      icon: 'information-circle-outline',
      onPress: showDetails,
    };
    if (!isEditable) return [detailsItem];
    const isOnlyView = model.views.size === 1;
    return [
      detailsItem,
      { label: 'Rename', icon: 'pencil-outline', onPress: () => renameView(view) },
      { label: 'Duplicate', icon: 'copy-outline', onPress: () => duplicateView(view) },
      ...moveItems,
      {
        label: 'Delete',
        detail: isOnlyView ? 'A canvas needs one view' : undefined,
        icon: 'trash-outline',
        isDestructive: true,
        isDisabled: isOnlyView,
        hasDividerAbove: true,
        onPress: () => deleteView(view),
      },
    ];
  }

  return (
    <TreeRow
      aria-label={checkboxProps ? name : `Open view ${name}`}
      depth={item.depth}
      title={name}
      leading={<RowThumbnail viewId={view.id} />}
      isActive={isActive}
      accessory={
        isEditable && (
          <MenuButton
            label={`Actions for view ${name}`}
            color="mutedText"
            getItems={getMenuItems}
          />
        )
      }
      getMenuItems={getMenuItems}
      onPress={openView}
      {...checkboxProps}
    />
  );
}
