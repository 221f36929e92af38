import { useDeferredValue, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import { useEditor, useEditorState } from '../../context/editorContext';
import type { Point } from '../../geometry/bounds';
import { useFeedback } from '../../hooks/useFeedback';
import { getConfirmation } from '../../model/wording/confirmation';
import { formatCount } from '../../model/wording/wording';
import { buildInEditor, planInEditor } from '../../stores/voice/voiceBuild';
import { describeStep } from '../../voice/describeStep';

/** Without it, the second tap of a double tap would reach the palette, the chat or a dialog. */
const BUILD_DELAY_MS = 300;

export interface VoiceBuildCallbacks {
  onClose(): void;
  /** Called instead of `onClose` when the transcript went to the chat. Must unmount the sheet. */
  onSentToAgent(): void;
  /** The canvas point around which new elements are placed. */
  getPlacementPoint(): Point;
}

/** The live preview of `transcript`, and Build: by the agent where there is one, else by the parser. */
export function useVoiceBuild(
  transcript: string,
  clearTranscript: () => void,
  callbacks: VoiceBuildCallbacks,
) {
  const { providers, chats } = useStores();
  const { requestConfirmation, showToast } = useFeedback();
  const editor = useEditor();
  const model = useEditorState((state) => state.model);
  const tier = useEditorState((state) => state.tier);
  const activeViewId = useEditorState((state) => state.activeViewId);
  const selectedIds = useEditorState((state) => state.selectedIds);
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  const activeProvider = useStore(providers, (state) => state.activeProvider);
  const provider = tier === 'pro' ? activeProvider : undefined;
  const [isBuilding, setIsBuilding] = useState(false);

  const previewedText = useDeferredValue(provider ? '' : transcript);
  const { steps } = useMemo(
    () => planInEditor({ model, tier, activeViewId, selectedIds }, previewedText),
    [model, tier, activeViewId, selectedIds, previewedText],
  );
  const hasWork = provider
    ? transcript.trim() !== ''
    : steps.some(({ kind }) => kind !== 'problem' && kind !== 'matchLoosely');

  function sendToAgent() {
    void chats.getState().sendMessage(model.canvas.id, transcript.trim());
    clearTranscript();
    callbacks.onSentToAgent();
  }

  async function buildWithParser(signal: AbortSignal) {
    const plan = planInEditor(editor.getState(), transcript);
    const question = getConfirmation(editor.getState().model, plan.operations);
    const isConfirmed = !question || (await requestConfirmation(question));
    if (!isConfirmed || signal.aborted) return setIsBuilding(false);

    await buildInEditor(editor, plan, { near: callbacks.getPlacementPoint(), signal });
    if (signal.aborted) return;
    clearTranscript();
    callbacks.onClose();
    const problems = plan.steps.filter(({ kind }) => kind === 'problem').map(describeStep);
    if (problems.length === 0) return;
    showToast({
      tone: 'warning',
      title: `Built, with ${formatCount(problems.length, 'phrase')} left out`,
      detail: problems[0]?.title,
    });
  }

  const buildTranscript = useEffectEvent((signal: AbortSignal) =>
    provider ? sendToAgent() : buildWithParser(signal),
  );

  // Closing the sheet cancels the build, including a long layout.
  useEffect(() => {
    if (!isBuilding) return;
    const controller = new AbortController();
    const timer = setTimeout(() => void buildTranscript(controller.signal), BUILD_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [isBuilding]);

  return {
    provider,
    steps,
    canBuild: hasWork && !isReadOnly,
    isBuilding,
    startBuild: () => setIsBuilding(true),
  };
}
