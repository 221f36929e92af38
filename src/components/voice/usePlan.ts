import { useDeferredValue, useMemo, useState } from 'react';

import { useEditor, useEditorState } from '../../context/editorContext';
import { useFeedback } from '../../hooks/useFeedback';
import { canEdit } from '../../stores/editor/editorStore';
import { buildInEditor, planInEditor, type BuildControls } from '../../stores/voice/voiceBuild';
import { hasEffect, type StepEdit, type StepEdits } from '../../voice/plan';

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
    /** Plans `text` anew, because `plan` may lag behind the last word. */
    buildPlan: (controls: BuildControls) =>
      buildInEditor(editor, text, { ...controls, edits, requestConfirmation }),
    canBuild: isEditable && plan.steps.some(hasEffect),

    editStep(key: string, edit: StepEdit): void {
      setEdits((previous) => new Map(previous).set(key, { ...previous.get(key), ...edit }));
    },
  };
}
