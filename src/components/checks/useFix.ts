import { useEditor } from '../../context/editorContext';
import { useExecute } from '../../hooks/useExecute';
import { useUndoToast } from '../../hooks/useUndoToast';
import { addRoutingCommands } from '../../layout/showOnView';
import type { Finding } from '../../model/checks/finding';
import { getRecordSummary } from '../../model/wording/recordSummary';
import { RULE_DESCRIPTIONS } from './ruleDescriptions';

/** Applies a finding's fix and reports it in a toast with Undo. */
export function useFix(): (finding: Finding) => void {
  const editor = useEditor();
  const execute = useExecute();
  const showUndoToast = useUndoToast();
  return ({ rule, recordIds: [recordId], fix }) => {
    if (!fix || recordId === undefined) return;
    const { model, revealRecord } = editor.getState();
    const { stepId } = execute(addRoutingCommands(model, fix.commands));
    if (stepId === undefined) return;
    if (rule === 'unused-relationship') revealRecord(recordId);
    showUndoToast(stepId, {
      tone: 'success',
      title: RULE_DESCRIPTIONS[rule].fixedTitle ?? 'Issue fixed',
      detail: getRecordSummary(model, recordId).title,
    });
  };
}
