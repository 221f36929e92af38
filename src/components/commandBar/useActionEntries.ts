import { useState } from 'react';

import { useEditor } from '../../context/editorContext';
import { COMMAND_BAR_MENUS, COMMAND_BAR_SUGGESTIONS } from '../editor/actions/actionLists';
import type { ActionId } from '../editor/actions/actionTable';
import { useActions } from '../editor/actions/useActions';
import { useWorkspace } from '../editor/workspace/workspaceContext';
import type { ActionEntry } from './commandResults';

/** The actions that were enabled when the bar opened, and the items of their menus. */
export function useActionEntries(actionIds: readonly ActionId[]): ActionEntry[] {
  const { table, getStatus, runAction } = useActions();
  const editor = useEditor();
  const workspace = useWorkspace();

  function listEntries(id: ActionId): ActionEntry[] {
    const action = table[id];
    const { title, icon, isEnabled, isActive, isLocked, isDestructive } = getStatus(id);
    if (!isEnabled || action.isKeyOnly) return [];
    const state = { ...editor.getState(), workspace: workspace.getState() };
    const hasListedItems = 'getMenuItems' in action && COMMAND_BAR_MENUS.includes(id);
    const menuItems = hasListedItems ? action.getMenuItems(state, undefined) : [];
    return [
      {
        label: title,
        shortcut: action.shortcut,
        isChecked: isActive,
        onPress: () => runAction(id),
        ...{ icon, isLocked, isDestructive },
      },
      ...menuItems
        .filter(({ isDisabled, hasSubmenu }) => !isDisabled && !hasSubmenu)
        .map((item) => ({ icon, ...item, menuTitle: title })),
    ];
  }

  const [entries] = useState(() => {
    const suggestedIds = COMMAND_BAR_SUGGESTIONS.filter((id) => actionIds.includes(id));
    return [...new Set([...suggestedIds, ...actionIds])].flatMap(listEntries);
  });
  return entries;
}
