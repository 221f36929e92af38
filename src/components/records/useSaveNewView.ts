import { useEffect, useRef, useState } from 'react';

import { useEditor } from '../../context/editorContext';
import { useExecute } from '../../hooks/useExecute';
import { useUndoToast } from '../../hooks/useUndoToast';
import { runTaskInSlices, type PausableTask } from '../../tasks/pausableTask';
import type { Command } from '../../model/commands/command';
import { createId } from '../../model/ids';
import type { Model } from '../../model/records';

type ViewBuilder = (model: Model, viewId: string) => Command[] | PausableTask<Command[]>;

/** Saves a generated view and opens it. Unmounting cancels a layout that is still running. */
export function useSaveNewView(toastTitle: string, onSaved: () => void) {
  const editor = useEditor();
  const execute = useExecute();
  const showUndoToast = useUndoToast();
  const [isSaving, setIsSaving] = useState(false);
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function runLayout(task: PausableTask<Command[]>): Promise<Command[] | undefined> {
    controllerRef.current = new AbortController();
    setIsSaving(true);
    const { signal } = controllerRef.current;
    return runTaskInSlices(task, { signal }).finally(() => setIsSaving(false));
  }

  async function saveView(buildView: ViewBuilder): Promise<void> {
    const { model, setActiveView } = editor.getState();
    const viewId = createId();
    const built = buildView(model, viewId);
    const commands = Array.isArray(built) ? built : await runLayout(built);
    if (!commands) return;
    const { stepId, model: edited } = execute(commands, 'user', { isAtomic: true });
    if (stepId === undefined) return;
    onSaved();
    setActiveView(viewId);
    const detail = edited.views.get(viewId)?.name;
    showUndoToast(stepId, { tone: 'success', title: toastTitle, detail });
  }

  return { isSaving, saveView };
}
