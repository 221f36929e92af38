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

  /** Asks what the same edit by touch would ask. Resolves with the built plan, or undefined if nothing was built. */
  async function buildPlan(controls: BuildControls): Promise<Plan | undefined> {
    // The preview may lag behind the last word.
    const state = editor.getState();
    if (state.isReadOnly || controls.signal?.aborted) return undefined;
    const finalPlan = planInEditor(state, text, edits);
    const question = getConfirmation(state.model, finalPlan.operations);
    if (question && !(await requestConfirmation(question))) return undefined;
    const isBuilt =
      editor.getState().model === state.model && (await buildInEditor(editor, finalPlan, controls));
    // An edit during the dialog or the layout outdates `finalPlan`, so the text is planned again.
    return isBuilt ? finalPlan : buildPlan(controls);
  }

  return {
    plan,
    buildPlan,
    canBuild: isEditable && plan.steps.some(hasEffect),

    editStep(key: string, edit: StepEdit): void {
      setEdits((previous) => new Map(previous).set(key, { ...previous.get(key), ...edit }));
    },
  };
}
