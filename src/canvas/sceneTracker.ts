import type { Bounds } from '../geometry/bounds';
import type { EditorState } from '../stores/editor/editorStore';
import { getDiffSince } from '../stores/editor/modelChange';
import {
  createHighlightEffect,
  createLayoutEffect,
  hasMoved,
  type ChangeEffect,
  type EffectFrame,
} from './changeEffects';
import { createScene, type Scene, type ShapeChange } from './scene/scene';
import { getExtent } from './scene/shapes';

/** Opening a view may cost as much as building this many shapes. Labels beyond that follow in later frames. */
const OPENING_SHAPE_BUDGET = 400;
/** Placing one connection label costs about as much as building this many shapes. */
const SHAPES_PER_LABEL = 10;
const LABELS_PER_FRAME = 12;

function openScene({ model, activeViewId }: Pick<EditorState, 'model' | 'activeViewId'>): Scene {
  const getMaxLabelCount = (shapeCount: number) =>
    (OPENING_SHAPE_BUDGET - shapeCount) / SHAPES_PER_LABEL;
  return createScene(model, activeViewId, getMaxLabelCount);
}

/** Keeps the active view's scene in step with the editor, and runs the effects of its changes. */
export interface SceneTracker {
  getScene(): Scene;
  /** `rearranged` means that a shape was moved or removed. */
  synchronize(editor: EditorState, isMotionReduced: boolean): 'switched' | 'rearranged' | 'stable';
  /** The extents of the shapes that changed since the previous call. */
  takeDirtyAreas(): Bounds[];
  /** Also places pending labels. Undefined when neither needs another frame. */
  advanceEffects(elapsedMs: number): EffectFrame | undefined;
  /** A touch is tested against the final geometry, so the shapes must show it. */
  finishLayoutEffect(): void;
}

interface RunningEffect {
  getFrame: ChangeEffect;
  elapsedMs: number;
}

export function createSceneTracker(initialState: EditorState): SceneTracker {
  let scene = openScene(initialState);
  let appliedChange = initialState.lastChange;
  let isSceneShown = false;
  let dirtyAreas: Bounds[] = [];
  const effects = new Map<'layout' | 'highlight', RunningEffect>();

  function addDirtyAreas(changes: readonly ShapeChange[]): void {
    const shapes = changes.flatMap(({ before, after }) => [before ?? [], after ?? []].flat());
    dirtyAreas = dirtyAreas.concat(shapes.map(getExtent));
  }

  function startEffect(kind: 'layout' | 'highlight', getFrame: ChangeEffect | undefined): void {
    if (getFrame) effects.set(kind, { getFrame, elapsedMs: 0 });
  }

  return {
    getScene: () => scene,

    synchronize({ model, activeViewId, lastChange }, isMotionReduced) {
      const diff = getDiffSince(appliedChange);
      const { source } = lastChange;
      appliedChange = lastChange;
      if (activeViewId !== scene.viewId) {
        scene = openScene({ model, activeViewId });
        isSceneShown = false;
        effects.clear();
        return 'switched';
      }
      if (model === scene.model) return 'stable';
      const changes = scene.applyDiff(model, diff);
      if (changes.length === 0) return 'stable';

      addDirtyAreas(changes);
      effects.delete('layout');
      if ((source === 'layout' || source === 'agent') && !isMotionReduced)
        startEffect('layout', createLayoutEffect(scene, changes));
      if (source === 'agent' || source === 'voice')
        startEffect('highlight', createHighlightEffect(changes, isMotionReduced));
      return changes.some((change) => !change.after || hasMoved(change)) ? 'rearranged' : 'stable';
    },

    takeDirtyAreas: () => dirtyAreas.splice(0),

    advanceEffects(elapsedMs) {
      // The first frame shows the view, and spends no time on labels.
      if (isSceneShown && scene.hasPendingLabels())
        addDirtyAreas(scene.placePendingLabels(LABELS_PER_FRAME));
      isSceneShown = true;
      const combinedFrame: EffectFrame = {};
      effects.forEach((effect, kind) => {
        effect.elapsedMs += elapsedMs;
        const frame = effect.getFrame(effect.elapsedMs);
        if (frame) Object.assign(combinedFrame, frame);
        else effects.delete(kind);
      });
      return effects.size > 0 || scene.hasPendingLabels() ? combinedFrame : undefined;
    },

    finishLayoutEffect: () => void effects.delete('layout'),
  };
}
