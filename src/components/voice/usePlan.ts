import { useDeferredValue, useMemo, useState } from 'react';

import { useEditor, useEditorState } from '../../context/editorContext';
import { useFeedback } from '../../hooks/useFeedback';
import { getConfirmation } from '../../model/wording/confirmation';
import { canEdit } from '../../stores/editor/editorStore';
import { buildInEditor, planInEditor, type BuildControls } from '../../stores/voice/voiceBuild';
import { hasEffect, type Plan, type StepEdit, type StepEdits } from '../../voice/plan';

const NO_EDITS: StepEdits = new Map();

/** The live plan for `text`, with the user's edits to its rows, and its build. Needs only the editor. */
export function usePlan(text: string) {
  const editor = useEditor();
  const { requestConfirmation } = useFeedback();
  const model = useEditorState((state) => state.model);
  const tier = useEditorState((state) => state.tier);
  const activeViewId = useEditorState((state) => state.activeViewId);
  const selectedIds = useEditorState((state) => state.selectedIds);
  const isEditable = useEditorState(canEdit);
  const [edits, setEdits] = useState(NO_EDITS);
  if (text === '' && edits !== NO_EDITS) setEdits(NO_EDITS);

  const previewedText = useDeferredValue(text);
  const plan = useMemo(
    () => planInEditor({ model, tier, activeViewId, selectedIds }, previewedText, edits),
    [model, tier, activeViewId, selectedIds, previewedText, edits],
  );

  return {
    plan,
    canBuild: isEditable && plan.steps.some(hasEffect),

    editStep(key: string, edit: StepEdit): void {
      setEdits((previous) => new Map(previous).set(key, { ...previous.get(key), ...edit }));
    },

    /** Asks what the same edit by touch would ask. Resolves with the built plan, or undefined if cancelled. */
    async buildPlan(controls: BuildControls): Promise<Plan | undefined> {
      // The preview may lag behind the last word.
      const finalPlan = planInEditor(editor.getState(), text, edits);
      const question = getConfirmation(editor.getState().model, finalPlan.operations);
      if (question && !(await requestConfirmation(question))) return undefined;
      await buildInEditor(editor, finalPlan, controls);
      return controls.signal?.aborted ? undefined : finalPlan;
    },
  };
}
