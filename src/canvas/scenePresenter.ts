import type { Frame, FramePresenter } from './frame';
import { LABELS_PER_FRAME } from './scene/openScene';
import type { Scene } from './scene/scene';

/** Presents a frame, and returns true when the scene needs another to be drawn whole. */
export type ScenePresenter = (frame: Omit<Frame, 'dirtyAreas'>) => boolean;

/** Labels are placed only after a frame has recorded every tile of the scene. */
export function createScenePresenter(presentFrame: FramePresenter): ScenePresenter {
  let shownScene: Scene | undefined;
  return (frame) => {
    const { scene, isCaptured } = frame;
    if (isCaptured) scene.placeLabels();
    else if (scene === shownScene) scene.placeLabels(LABELS_PER_FRAME);
    const isPartial = presentFrame({ ...frame, dirtyAreas: scene.takeDirtyAreas() }) === 'partial';
    if (!isPartial) shownScene = scene;
    return isPartial || scene.hasPendingLabels;
  };
}
