import type { Rejection } from '../../model/commands/rejection';
import { findDifferences } from '../../model/comparison/differences';
import type { Model } from '../../model/records';
import type { LibraryStore } from './libraryStore';

export type RestoreResult =
  | { code: 'restored'; stepId: string }
  | { code: 'unchanged' | 'saveFailed' }
  | { code: 'rejected'; rejection: Rejection };

/** Makes the canvas equal to `content` in one undo step, once its current state is a saved version. */
export async function restoreVersion(
  library: LibraryStore,
  canvasId: string,
  content: Model,
): Promise<RestoreResult> {
  const editor = await library.getState().openCanvas(canvasId);
  const { model, isReadOnly } = editor.getState();
  if (isReadOnly) return { code: 'rejected', rejection: { code: 'readOnly' } };
  if (findDifferences(model, content).length === 0) return { code: 'unchanged' };

  const isSaved = await library.getState().saveVersion(canvasId, { kind: 'beforeRestore' });
  if (!isSaved) return { code: 'saveFailed' };
  // An agent can edit while the version is written, and that edit needs a version too.
  if (editor.getState().model !== model) return restoreVersion(library, canvasId, content);

  const { stepId, rejections } = editor.getState().execute([{ type: 'replaceContent', content }]);
  const [rejection] = rejections;
  if (rejection) return { code: 'rejected', rejection };
  return stepId === undefined ? { code: 'unchanged' } : { code: 'restored', stepId };
}
