import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useEditor } from '../../../context/editorContext';
import type { Bounds } from '../../../geometry/bounds';
import { useFeedback } from '../../../hooks/useFeedback';
import type { MenuItem } from '../../../stores/app/feedbackStore';
import { useWorkspace } from '../workspace/workspaceContext';
import {
  buildMenuItems,
  getActionStatus,
  type Action,
  type ActionState,
  type ActionStatus,
} from './action';
import type { ActionList } from './actionLists';
import type { ActionId } from './actionTable';

export const ActionTableContext = createContext<Record<ActionId, Action> | undefined>(undefined);

export function useActions() {
  const table = use(ActionTableContext);
  if (!table) throw new Error('ActionTableContext has no provider above this component');
  const editor = useEditor();
  const workspace = useWorkspace();
  const { showMenu } = useFeedback();
  const getState = (): ActionState => ({ ...editor.getState(), workspace: workspace.getState() });

  function executeAction(action: Action, anchor: Bounds | undefined): void {
    // Text that is still being typed becomes part of the model before any action reads it.
    workspace.getState().finishTextEdit();
    const state = getState();
    if (!getActionStatus(action, state).isEnabled) return;
    if ('run' in action) action.run(state, anchor);
    else showMenu({ anchor, items: action.getMenuItems(state, anchor) });
  }

  return {
    table,
    getStatus: (id: ActionId) => getActionStatus(table[id], getState()),
    /** Does nothing while the action is unavailable or disabled. */
    runAction: (id: ActionId, anchor?: Bounds) => executeAction(table[id], anchor),
    getMenuItems: (list: ActionList, anchor?: Bounds): MenuItem[] =>
      buildMenuItems(
        list.map((section) => section.map((id) => table[id])),
        getState(),
        (action) => executeAction(action, anchor),
      ),
  };
}

/** Renders again only when a field of the status changes. */
export function useActionStatus(id: ActionId): ActionStatus {
  const editor = useEditor();
  const workspace = useWorkspace();
  const getStatus = useShallow(useActions().getStatus);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribers = [editor.subscribe(onChange), workspace.subscribe(onChange)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [editor, workspace],
  );
  return useSyncExternalStore(subscribe, () => getStatus(id));
}
