import { useIsFocused } from '@react-navigation/native';

import { useKeyHandler } from '../../hooks/useKeyHandler';
import type { KeyEvent } from '../../services/hardwareInput';
import { matchesShortcut } from '../../stores/keyboard/shortcut';
import type { ActionId } from '../editor/actions/actionTable';
import { useActions } from '../editor/actions/useActions';
import { useWorkspace } from '../editor/workspace/workspaceContext';

/** Holding any other key runs its action once. */
const REPEATING_KEY = /^(Arrow.+|Tab|[z+-])$/;

/** Runs the action of each shortcut among `actionIds`, while this screen is on top. */
export function useShortcuts(actionIds: readonly ActionId[]): void {
  const { table, getStatus, runAction } = useActions();
  const workspace = useWorkspace();

  function handleKey(event: KeyEvent): boolean {
    // Both are set a moment before their field or overlay takes the keys.
    const { isEditingText, sheet } = workspace.getState();
    if (isEditingText || sheet) return false;

    for (const id of actionIds) {
      const { shortcut } = table[id];
      if (!shortcut || !matchesShortcut(event, shortcut) || !getStatus(id).isAvailable) continue;
      if (event.phase === 'down' || REPEATING_KEY.test(shortcut.key)) runAction(id);
      return true;
    }
    return false;
  }

  useKeyHandler({ layer: 'screen', handleKey }, useIsFocused());
}
