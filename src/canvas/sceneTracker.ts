import type { EditorState } from '../stores/editor/editorStore';
import { getDiffSince } from '../stores/editor/modelChange';
import {
  createHighlightEffect,
  createLayoutEffect,
  hasMoved,
  type ChangeEffect,
  type EffectFrame,
} from './changeEffects';
import { LABELS_PER_FRAME, openScene } from './scene/openScene';
import type { Scene } from './scene/scene';

/** Keeps the active view's scene in step with the editor, and runs the effects of its changes. */
export interface SceneTracker {
  getScene(): Scene;
  /** `rearranged` means that a shape was moved or removed. */
  updateScene(editor: EditorState, isMotionReduced: boolean): 'switched' | 'rearranged' | 'stable';
  /** Undefined when no effect is running. */
  advanceEffects(elapsedMs: number): EffectFrame | undefined;
  /** A touch is tested against the final geometry, so the shapes must show it. */
  finishLayoutEffect(): void;
}

interface RunningEffect {
  getFrame: ChangeEffect;
  elapsedMs: number;
}

export function createSceneTracker(initialState: EditorState): SceneTracker {
  let scene = openScene(initialState.model, initialState.activeViewId);
  let appliedChange = initialState.lastChange;
  const effects = new Map<'layout' | 'highlight', RunningEffect>();

  function startEffect(kind: 'layout' | 'highlight', getFrame: ChangeEffect | undefined): void {
    if (getFrame) effects.set(kind, { getFrame, elapsedMs: 0 });
  }

  return {
    getScene: () => scene,

    updateScene({ model, activeViewId, lastChange }, isMotionReduced) {
      const diff = getDiffSince(appliedChange);
      const { source } = lastChange;
      appliedChange = lastChange;
      if (activeViewId !== scene.viewId) {
        scene = openScene(model, activeViewId);
        effects.clear();
        return 'switched';
      }
      if (model === scene.model) return 'stable';
      const changes = scene.applyDiff(model, diff, LABELS_PER_FRAME);
      if (!changes) {
        scene = openScene(model, activeViewId, scene);
        effects.clear();
        return 'rearranged';
      }
      if (changes.length === 0) return 'stable';

      effects.delete('layout');
      if ((source === 'layout' || source === 'agent') && !isMotionReduced)
        startEffect('layout', createLayoutEffect(scene, changes));
      if (source === 'agent' || source === 'voice')
        startEffect('highlight', createHighlightEffect(changes, isMotionReduced));
      return changes.some((change) => !change.after || hasMoved(change)) ? 'rearranged' : 'stable';
    },

    advanceEffects(elapsedMs) {
      const combinedFrame: EffectFrame = {};
      effects.forEach((effect, kind) => {
        effect.elapsedMs += elapsedMs;
        const frame = effect.getFrame(effect.elapsedMs);
        if (frame) Object.assign(combinedFrame, frame);
        else effects.delete(kind);
      });
      return effects.size > 0 ? combinedFrame : undefined;
    },

    finishLayoutEffect: () => void effects.delete('layout'),
  };
}
