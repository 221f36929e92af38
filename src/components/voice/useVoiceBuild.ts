import { useDeferredValue, useMemo, useRef } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import { useEditor, useEditorState } from '../../context/editorContext';
import type { Point } from '../../geometry/bounds';
import { useFeedback } from '../../hooks/useFeedback';
import { formatCount } from '../../model/wording';
import { buildInEditor, planInEditor } from '../../stores/voiceBuild';
import { describeStep } from '../../voice/describeStep';

export interface VoiceBuildCallbacks {
  onClose(): void;
  /** Called after `onClose` when the transcript went to the chat. */
  onSentToAgent(): void;
  /** The canvas point around which new elements are placed. */
  getPlacementPoint(): Point;
}

/** The live preview of `transcript`, and Build: by the agent where there is one, else by the parser. */
export function useVoiceBuild(transcript: string, callbacks: VoiceBuildCallbacks) {
  const { providers, chats } = useStores();
  const { showToast } = useFeedback();
  const editor = useEditor();
  const model = useEditorState((state) => state.model);
  const tier = useEditorState((state) => state.tier);
  const selectedIds = useEditorState((state) => state.selectedIds);
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  const activeProvider = useStore(providers, (state) => state.activeProvider);
  const provider = tier === 'pro' ? activeProvider : undefined;
  const hasBuilt = useRef(false);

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

  function buildTranscript() {
    if (hasBuilt.current) return;
    hasBuilt.current = true;
    if (provider) void chats.getState().sendMessage(model.canvas.id, transcript.trim());
    else buildWithParser();
    callbacks.onClose();
    if (provider) callbacks.onSentToAgent();
  }

  return { provider, steps, canBuild: hasWork && !isReadOnly, buildTranscript };
}
