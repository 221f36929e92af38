import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import { useEditor, useEditorState } from '../../context/editorContext';
import { getCenter, type Point } from '../../geometry/bounds';
import { useFeedback } from '../../hooks/useFeedback';
import { useSizeClass } from '../../hooks/useSizeClass';
import { formatCount } from '../../model/wording/wording';
import { canEdit } from '../../stores/editor/editorStore';
import { getOmittedPhrases, getRemainingText } from '../../voice/plan';
import { useCanvasHandle } from '../editor/canvasHandleContext';
import { useGhosts } from './useGhosts';
import { usePlan } from './usePlan';

/** Without it, the second tap of a double tap would reach the palette, the chat or a dialog. */
const BUILD_DELAY_MS = 300;

export interface VoiceBuildCallbacks {
  onClose(): void;
  /** Called instead of `onClose` when the transcript went to the chat. Must unmount the builder. */
  onSentToAgent(): void;
}

/** The center of the visible area when a dictation began. The camera follows the ghosts, so they must not follow it. */
function usePlacementPoint(isBlank: boolean): () => Point {
  const canvasHandle = useCanvasHandle();
  const activeViewId = useEditorState((state) => state.activeViewId);
  const pointRef = useRef<Point>(undefined);
  useEffect(() => {
    pointRef.current = undefined;
  }, [isBlank, activeViewId]);
  return () => {
    pointRef.current ??= canvasHandle.current
      ? getCenter(canvasHandle.current.getVisibleBounds())
      : { x: 0, y: 0 };
    return pointRef.current;
  };
}

/** The live preview of `transcript`, and Build: by the agent where there is one, else by the parser. */
export function useVoiceBuild(transcript: string, callbacks: VoiceBuildCallbacks) {
  const { providers, chats } = useStores();
  const { showToast } = useFeedback();
  const editor = useEditor();
  const { setVoiceTranscript } = editor.getInitialState();
  const isPro = useEditorState((state) => state.tier === 'pro');
  const isEditable = useEditorState(canEdit);
  const provider = useStore(providers, (state) => (isPro ? state.activeProvider : undefined));
  const [isBuilding, setIsBuilding] = useState(false);
  const isBlank = transcript.trim() === '';
  const { plan, canBuild, editStep, buildPlan } = usePlan(provider ? '' : transcript);
  const getPlacementPoint = usePlacementPoint(isBlank);
  useGhosts(useSizeClass() === 'phone' ? undefined : plan, getPlacementPoint);

  function sendToAgent() {
    void chats.getState().sendMessage(editor.getState().model.canvas.id, transcript.trim());
    setVoiceTranscript('');
    callbacks.onSentToAgent();
  }

  async function buildWithParser(signal: AbortSignal) {
    const builtPlan = await buildPlan({ near: getPlacementPoint(), signal });
    if (!builtPlan) return setIsBuilding(false);
    const omittedPhrases = getOmittedPhrases(builtPlan);
    setVoiceTranscript(getRemainingText(builtPlan, transcript, editor.getState().voiceTranscript));
    callbacks.onClose();
    if (omittedPhrases.length === 0) return;
    showToast({
      tone: 'warning',
      title: `Built, with ${formatCount(omittedPhrases.length, 'phrase')} left out`,
      detail: 'Open Voice to correct what was left out.',
    });
  }

  const buildTranscript = useEffectEvent((signal: AbortSignal) =>
    provider ? sendToAgent() : buildWithParser(signal),
  );

  // Closing the builder cancels the build, including a long layout.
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
    steps: plan.steps,
    editStep,
    canBuild: provider ? isEditable && !isBlank : canBuild,
    isBuilding,
    startBuild: () => setIsBuilding(true),
  };
}
