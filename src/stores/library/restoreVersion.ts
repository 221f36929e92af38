import { dryRunCommands } from '../../model/commands/applyCommands';
import type { Rejection } from '../../model/commands/rejection';
import { isDiffEmpty } from '../../model/history/diff';
import type { Model } from '../../model/records';
import type { LibraryStore } from './libraryStore';

export type RestoreResult =
  | { code: 'restored'; stepId: string }
  | { code: 'unchanged' | 'saveFailed' }
  | { code: 'rejected'; rejection: Rejection };

/** A comparison would miss what it does not list, such as a saved table or the order of properties. */
function isAlreadyRestored(model: Model, content: Model): boolean {
  const { diff, rejections } = dryRunCommands(model, [{ type: 'replaceContent', content }], 'pro');
  return isDiffEmpty(diff) && !rejections.some(Boolean);
}

/** Makes the canvas equal to `content` in one undo step, once its current state is a saved version. */
export async function restoreVersion(
  library: LibraryStore,
  canvasId: string,
  content: Model,
): Promise<RestoreResult> {
  const editor = await library.getState().openCanvas(canvasId);
  const { model, isReadOnly } = editor.getState();
  if (isReadOnly) return { code: 'rejected', rejection: { code: 'readOnly' } };
  if (isAlreadyRestored(model, content)) return { code: 'unchanged' };

  const isSaved = await library.getState().saveVersion(canvasId, { kind: 'beforeRestore' });
  if (!isSaved) return { code: 'saveFailed' };
  // An agent can edit while the version is written, and that edit needs a version too.
  if (editor.getState().model !== model) return restoreVersion(library, canvasId, content);

  const { stepId, rejections } = editor.getState().execute([{ type: 'replaceContent', content }]);
  const [rejection] = rejections;
  if (rejection) return { code: 'rejected', rejection };
  return stepId === undefined ? { code: 'unchanged' } : { code: 'restored', stepId };
}
