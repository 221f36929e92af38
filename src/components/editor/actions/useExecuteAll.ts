import { useEditor } from '../../../context/editorContext';
import { useShowRejection } from '../../../hooks/useExecute';
import type { Command } from '../../../model/commands/command';

/** All-or-nothing execution, for a batch that is only meaningful whole. A rejection shows a toast. */
export function useExecuteAll() {
  const editor = useEditor();
  const showRejection = useShowRejection();

  function executeAll(commands: readonly Command[]): boolean {
    const { rejections } = editor.getState().execute(commands, 'user', { isAtomic: true });
    const rejection = rejections.find(Boolean);
    if (rejection) showRejection(rejection);
    return !rejection;
  }

  return { executeAll };
}
