import { useMemo, useState, type ReactElement } from 'react';

import { useEditorState } from '../../context/editorContext';
import type { FolderMember } from '../../model/folders/folderSections';
import { listMembers, type MemberTree } from '../../model/folders/memberTree';
import type { FolderRowItem, MemberRowItem } from '../../model/folders/treeRows';
import type { MenuItem } from '../../stores/app/feedbackStore';
import { canEdit } from '../../stores/editor/editorStore';
import { MenuButton } from '../ui/MenuButton';
import { MoveSheet } from './folders/MoveSheet';
import { SelectionBar } from './folders/SelectionBar';
import { useFolderActions } from './folders/useFolderActions';
import { CheckMark, GroupCheckbox } from '../ui/Checkbox';
import { FolderRow } from './tree/FolderRow';
import { RowList } from './tree/RowList';
import { toggleIds } from './tree/toggleIds';
import type { TreeRowProps } from './tree/TreeRow';
import { useTreeRows } from './tree/useTreeRows';

export interface MemberRowProps<Member> {
  item: MemberRowItem<Member>;
  /** The menu items that move the member. Empty unless the canvas is being edited. */
  moveItems: readonly MenuItem[];
  /** While several members are being selected, these replace the row's own props. */
  checkboxProps?: Partial<TreeRowProps>;
}

interface BrowseTreeProps<Member> {
  tree: MemberTree<Member>;
  query: string;
  stateKey: string;
  /** The keys of a member's folders and then its id. The list keeps that member in sight. */
  focusedKeys: readonly string[];
  renderMember(props: MemberRowProps<Member>): ReactElement;
  /** The first items of a folder's menu. */
  getFolderItems?(tree: MemberTree<Member>): MenuItem[];
  emptyState: ReactElement;
  footer?: ReactElement;
}

/** A folder tree whose folders can be edited, and whose members can be moved alone or together. */
export function BrowseTree<Member extends FolderMember>(props: BrowseTreeProps<Member>) {
  const { tree, query, focusedKeys, renderMember, getFolderItems } = props;
  const isEditable = useEditorState(canEdit);
  const { rows, setExpanded } = useTreeRows(tree, props);
  const { getFolderEditItems } = useFolderActions();
  const [selectedIds, setSelectedIds] = useState<readonly string[]>();
  const [movedIds, setMovedIds] = useState<readonly string[]>();
  const selection = useMemo(
    () => (isEditable && selectedIds ? new Set(selectedIds) : undefined),
    [isEditable, selectedIds],
  );
  const toggleSelection = (ids: readonly string[]) =>
    setSelectedIds((previous = []) => toggleIds(previous, ids));

  function renderFolderRow(item: FolderRowItem<Member>) {
    const { key, tree: subtree, isExpanded } = item;
    const { folder, name } = subtree;
    const onToggle = () => setExpanded(key, !isExpanded);
    if (selection) {
      const ids = listMembers(subtree).map(({ id }) => id);
      const checkboxProps = { ids, selectedIds: selection, onToggle: toggleSelection };
      const accessory = <GroupCheckbox label={`All in ${name}`} {...checkboxProps} />;
      return <FolderRow {...{ item, onToggle, accessory }} />;
    }
    const expandFolder = () => setExpanded(key, true);
    const onMove = () => setMovedIds([key]);
    const getMenuItems = () => [
      ...(getFolderItems?.(subtree) ?? []),
      ...(isEditable && folder ? getFolderEditItems(folder, { expandFolder, onMove }) : []),
    ];
    const hasMenu = folder && (isEditable || getFolderItems);
    const accessory = isEditable && folder && (
      <MenuButton label={`Actions for folder ${name}`} color="mutedText" getItems={getMenuItems} />
    );
    return <FolderRow {...{ item, onToggle, accessory }} {...(hasMenu && { getMenuItems })} />;
  }

  function renderMemberRow(item: MemberRowItem<Member>) {
    const ids = [item.key];
    const moveItems: MenuItem[] = [
      { label: 'Move to folder', icon: 'folder-outline', onPress: () => setMovedIds(ids) },
      {
        label: 'Select more',
        icon: 'checkmark-done-outline',
        onPress: () => setSelectedIds(ids),
      },
    ];
    const checkboxProps = selection && {
      role: 'checkbox' as const,
      'aria-checked': selection.has(item.key),
      trailing: <CheckMark state={selection.has(item.key)} />,
      isActive: undefined,
      accessory: undefined,
      getMenuItems: undefined,
      onPress: () => toggleSelection(ids),
    };
    return renderMember({ item, moveItems: isEditable ? moveItems : [], checkboxProps });
  }

  return (
    <>
      <RowList
        rows={rows}
        query={query}
        focusedKey={focusedKeys.at(-1)}
        offsetKey={`${props.stateKey}.offset`}
        renderItem={({ item }) =>
          item.kind === 'folder' ? renderFolderRow(item) : renderMemberRow(item)
        }
        ListEmptyComponent={props.emptyState}
        ListFooterComponent={props.footer}
      />
      {selection && (
        <SelectionBar
          selectedCount={selection.size}
          onMove={() => setMovedIds([...selection])}
          onCancel={() => setSelectedIds(undefined)}
        />
      )}
      {isEditable && movedIds && (
        <MoveSheet
          tree={tree}
          ids={movedIds}
          onMoved={() => setSelectedIds(undefined)}
          onClose={() => setMovedIds(undefined)}
        />
      )}
    </>
  );
}
