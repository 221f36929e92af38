import { useEffect, useRef, useState } from 'react';

import { useEditorState } from '../../context/editorContext';
import { getCenter } from '../../geometry/bounds';
import { useFeedback } from '../../hooks/useFeedback';
import { formatCount } from '../../model/wording/wording';
import { canEdit } from '../../stores/editor/editorStore';
import { getOmittedPhrases } from '../../voice/plan';
import { useCanvasHandle } from '../editor/canvasHandleContext';
import { usePlan } from '../voice/usePlan';

const SEVERAL_WORDS = /\S\s+\S/;

/** The voice builder's plan for `text`, when it has several words and the canvas is being edited. */
export function useSentence(text: string, onBuilt: () => void) {
  const canvasHandle = useCanvasHandle();
  const { showToast } = useFeedback();
  const isSentence = useEditorState(canEdit) && SEVERAL_WORDS.test(text);
  const { plan, canBuild, editStep, buildPlan } = usePlan(isSentence ? text : '');
  const [isBuilding, setIsBuilding] = useState(false);
  const controllerRef = useRef<AbortController>(undefined);

  // Closing the bar cancels the build, including a long layout.
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function buildSentence(): Promise<void> {
    const visibleBounds = canvasHandle.current?.getVisibleBounds();
    if (isBuilding || !visibleBounds) return;
    controllerRef.current = new AbortController();
    setIsBuilding(true);
    const builtPlan = await buildPlan({
      near: getCenter(visibleBounds),
      signal: controllerRef.current.signal,
    });
    setIsBuilding(false);
    if (!builtPlan) return;
    onBuilt();
    const omittedPhrases = getOmittedPhrases(builtPlan);
    if (omittedPhrases.length > 0)
      showToast({
        tone: 'warning',
        title: `Built, with ${formatCount(omittedPhrases.length, 'phrase')} left out`,
        detail: omittedPhrases.join(' · '),
      });
  }

  return { steps: plan.steps, canBuild, isBuilding, editStep, buildSentence };
}
