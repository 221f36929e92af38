import { CommandBar } from '../commandBar/CommandBar';
import type { ActionId } from '../editor/actions/actionTable';
import { useActions } from '../editor/actions/useActions';
import { useWorkspace, useWorkspaceState } from '../editor/workspace/workspaceContext';
import { useShortcuts } from './useShortcuts';

/** The shortcuts and the command bar, for `actionIds` or else for the whole action table. */
export function KeyboardCommands({ actionIds }: { actionIds?: readonly ActionId[] }) {
  const { table } = useActions();
  const { closeSheet } = useWorkspace().getInitialState();
  const isBarOpen = useWorkspaceState(({ sheet }) => sheet?.kind === 'commandBar');
  const offeredIds = actionIds ?? (Object.keys(table) as ActionId[]);
  useShortcuts(offeredIds);
  return isBarOpen ? <CommandBar actionIds={offeredIds} onClose={closeSheet} /> : null;
}
