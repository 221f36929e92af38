import { useEditor } from '../../context/editorContext';
import { useExecute } from '../../hooks/useExecute';
import { useOperation } from '../../hooks/useOperation';
import { useUndoToast } from '../../hooks/useUndoToast';
import { addRoutingCommands } from '../../layout/showOnView';
import type { Finding } from '../../model/checks/finding';
import { planDeletion } from '../../model/editing/deletion';
import { getRecordSummary } from '../../model/wording/recordSummary';
import { RULE_DESCRIPTIONS } from './ruleDescriptions';

/** Applies a finding's fix and reports it in a toast with Undo. */
export function useFix(): (finding: Finding) => Promise<void> {
  const editor = useEditor();
  const execute = useExecute();
  const runOperation = useOperation();
  const showUndoToast = useUndoToast();
  return async ({ rule, recordIds: [recordId], fix }) => {
    if (!fix || recordId === undefined) return;
    const { model: checkedModel, revealRecord } = editor.getState();
    // An empty view can still be the target of links, which its deletion must announce.
    const isApplied =
      rule === 'empty-view'
        ? await runOperation((model, viewId) => planDeletion(model, viewId, [recordId]))
        : execute(addRoutingCommands(checkedModel, fix.commands)).stepId !== undefined;
    const step = editor.getState().history.undoSteps.at(-1);
    if (!isApplied || !step) return;
    if (rule === 'unused-relationship') revealRecord(recordId);
    showUndoToast(step.id, {
      tone: 'success',
      title: RULE_DESCRIPTIONS[rule].fixedTitle ?? 'Issue fixed',
      detail: getRecordSummary(checkedModel, recordId).title,
    });
  };
}
