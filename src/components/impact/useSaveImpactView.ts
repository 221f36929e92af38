import { useEffect, useRef, useState } from 'react';

import { traceImpact, type Impact } from '../../analysis/impact/traceImpact';
import { useEditor } from '../../context/editorContext';
import { useExecute } from '../../hooks/useExecute';
import { useUndoToast } from '../../hooks/useUndoToast';
import { buildImpactView } from '../../layout/impactView';
import { runTaskInSlices } from '../../layout/layoutTask';
import { createId } from '../../model/ids';

/** Saves an impact as a new view and opens it. Unmounting cancels a layout that is still running. */
export function useSaveImpactView(onSaved: () => void) {
  const editor = useEditor();
  const execute = useExecute();
  const showUndoToast = useUndoToast();
  const [isSaving, setIsSaving] = useState(false);
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function saveView({ subjectId, rule }: Impact): Promise<void> {
    const { model, setActiveView } = editor.getState();
    const viewId = createId();
    const task = buildImpactView(model, viewId, traceImpact(model, subjectId, rule));
    controllerRef.current = new AbortController();
    setIsSaving(true);
    const commands = await runTaskInSlices(task, { signal: controllerRef.current.signal }).finally(
      () => setIsSaving(false),
    );
    if (!commands) return;
    const { stepId, model: edited } = execute(commands, 'user', { isAtomic: true });
    if (stepId === undefined) return;
    onSaved();
    setActiveView(viewId);
    const detail = edited.views.get(viewId)?.name;
    showUndoToast(stepId, { tone: 'success', title: 'Saved as a view', detail });
  }

  return { isSaving, saveView };
}
