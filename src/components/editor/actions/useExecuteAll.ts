import { useEditor } from '../../../context/editorContext';
import { useShowRejection } from '../../../hooks/useExecute';
import { applyCommands } from '../../../model/commands/applyCommands';
import type { Command } from '../../../model/commands/command';
import type { Model } from '../../../model/records';

/** All-or-nothing execution, for a batch that is only meaningful whole. A rejection shows a toast. */
export function useExecuteAll() {
  const editor = useEditor();
  const showRejection = useShowRejection();

  /** The model that the commands would produce, or undefined when one would be rejected. */
  function previewAll(commands: readonly Command[]): Model | undefined {
    const { model, tier, isReadOnly } = editor.getState();
    const result = applyCommands(model, commands, tier);
    const rejection = isReadOnly
      ? ({ code: 'readOnly' } as const)
      : result.rejections.find(Boolean);
    if (rejection) showRejection(rejection);
    return rejection ? undefined : result.model;
  }

  function executeAll(commands: readonly Command[]): boolean {
    const { rejections } = editor.getState().execute(commands, 'user', { isAtomic: true });
    const rejection = rejections.find(Boolean);
    if (rejection) showRejection(rejection);
    return !rejection;
  }

  return { previewAll, executeAll };
}
