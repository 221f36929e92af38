import { useEditor } from '../../context/editorContext';
import { useOperation } from '../../hooks/useOperation';
import { useUndoToast } from '../../hooks/useUndoToast';
import { planElementMerge } from '../../model/editing/elementMerge';
import { getAttachedRelationships } from '../../model/queries/queries';
import { describeLocation, quoteRecordTitle } from '../../model/wording/recordSummary';
import { formatCount } from '../../model/wording/wording';
import type { MenuItem } from '../../stores/app/feedbackStore';

/**
 * Returns a function that lists the elements as a menu. Choosing one merges the others into it,
 * after `onChoose`.
 */
export function useElementMerge(): (ids: readonly string[], onChoose?: () => void) => MenuItem[] {
  const editor = useEditor();
  const runOperation = useOperation();
  const showUndoToast = useUndoToast();

  async function mergeInto(keptId: string, ids: readonly string[]): Promise<void> {
    const duplicateIds = ids.filter((id) => id !== keptId);
    const isApplied = await runOperation((model, viewId) =>
      planElementMerge(model, viewId, keptId, duplicateIds),
    );
    const { model, history } = editor.getState();
    const step = history.undoSteps.at(-1);
    if (!isApplied || !step) return;
    showUndoToast(step.id, {
      tone: 'success',
      title: `Merged into ${quoteRecordTitle(model, keptId)}`,
      detail: 'It has the relationships, shapes, descriptions and properties of all.',
    });
  }

  return (ids, onChoose) => {
    const { model } = editor.getState();
    return ids
      .map((id) => ({ id, relationshipCount: getAttachedRelationships(model, id).length }))
      .sort((first, second) => second.relationshipCount - first.relationshipCount)
      .map(({ id, relationshipCount }) => ({
        label: `Keep ${quoteRecordTitle(model, id)}`,
        detail: `${formatCount(relationshipCount, 'relationship')} · ${describeLocation(model, id)}`,
        onPress() {
          onChoose?.();
          void mergeInto(id, ids);
        },
      }));
  };
}
