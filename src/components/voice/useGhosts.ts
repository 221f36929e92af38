import { useEffect, useEffectEvent } from 'react';

import { useEditor } from '../../context/editorContext';
import type { Point } from '../../geometry/bounds';
import { logRejection } from '../../logging/log';
import { buildGhostModel } from '../../stores/voice/voiceBuild';
import { hasEffect, type Plan } from '../../voice/plan';
import { useWorkspace } from '../editor/workspace/workspaceContext';

/** Shorter than the interval between a recognizer's results, and longer than that between keystrokes. */
const GHOST_DELAY_MS = 150;

/** Shows what `plan` adds as ghosts on the canvas. */
export function useGhosts(plan: Plan | undefined, getPlacementPoint: () => Point): void {
  const editor = useEditor();
  const workspace = useWorkspace();

  const showGhosts = useEffectEvent(async (shownPlan: Plan, signal: AbortSignal) => {
    const ghostModel = await buildGhostModel(editor.getState(), shownPlan, {
      near: getPlacementPoint(),
      signal,
    });
    if (!signal.aborted) workspace.setState({ ghostModel });
  });

  useEffect(() => {
    if (!plan?.steps.some(hasEffect)) return workspace.setState({ ghostModel: undefined });
    const controller = new AbortController();
    const timer = setTimeout(
      () =>
        void showGhosts(plan, controller.signal).catch(logRejection('Placing the ghosts failed')),
      GHOST_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [plan, workspace]);

  useEffect(() => () => workspace.setState({ ghostModel: undefined }), [workspace]);
}
