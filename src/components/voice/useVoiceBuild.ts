import { useDeferredValue, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import { useEditor, useEditorState } from '../../context/editorContext';
import type { Point } from '../../geometry/bounds';
import { useFeedback } from '../../hooks/useFeedback';
import { formatCount } from '../../model/wording';
import { buildInEditor, planInEditor } from '../../stores/voiceBuild';
import { describeStep } from '../../voice/describeStep';

/** The sheet stays open this long, so that the second tap of a double tap lands on nothing below it. */
const BUILD_DELAY_MS = 300;

export interface VoiceBuildCallbacks {
  onClose(): void;
  /** Called after `onClose` when the transcript went to the chat. */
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
  const { showToast } = useFeedback();
  const editor = useEditor();
  const model = useEditorState((state) => state.model);
  const tier = useEditorState((state) => state.tier);
  const selectedIds = useEditorState((state) => state.selectedIds);
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  const activeProvider = useStore(providers, (state) => state.activeProvider);
  const provider = tier === 'pro' ? activeProvider : undefined;
  const [isBuilding, setIsBuilding] = useState(false);

  const previewedText = useDeferredValue(provider ? '' : transcript);
  const { steps } = useMemo(
    () => planInEditor({ model, tier, selectedIds }, previewedText),
    [model, tier, selectedIds, previewedText],
  );
  const hasWork = provider
    ? transcript.trim() !== ''
    : steps.some(({ kind }) => kind !== 'problem');

  function buildWithParser() {
    const plan = buildInEditor(editor, transcript, callbacks.getPlacementPoint());
    const problems = plan.steps.filter(({ kind }) => kind === 'problem').map(describeStep);
    if (problems.length === 0) return;
    showToast({
      tone: 'warning',
      title: `Built, with ${formatCount(problems.length, 'phrase')} left out`,
      detail: problems[0]?.title,
    });
  }

  const buildTranscript = useEffectEvent(() => {
    if (provider) void chats.getState().sendMessage(model.canvas.id, transcript.trim());
    else buildWithParser();
    clearTranscript();
    callbacks.onClose();
    if (provider) callbacks.onSentToAgent();
  });

  useEffect(() => {
    if (!isBuilding) return;
    const timer = setTimeout(() => buildTranscript(), BUILD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isBuilding]);

  return {
    provider,
    steps,
    canBuild: hasWork && !isReadOnly,
    isBuilding,
    startBuild: () => setIsBuilding(true),
  };
}
