import isDeepEqual from 'fast-deep-equal';

import { getCenter, getUnionBounds, isOverlapping } from '../../geometry/bounds';
import type { CanvasLayout } from '../canvasController';
import { getLabelAnchor } from '../canvasStatus';
import { buildGhostShapes } from '../scene/ghostShapes';
import type { CanvasParts } from './canvasParts';

/** Adapts the scene, the gestures and the camera to changes that do not come from a touch. */
export function createViewFollower(parts: CanvasParts) {
  const { editor, state, scenes, cameraCommands, gestures, taps } = parts;
  let handledReveal = editor.getState().revealRequest;

  function buildGhosts(): void {
    const { ghostModel } = state.delegate;
    state.ghosts = ghostModel && buildGhostShapes(scenes.getScene(), ghostModel);
  }

  function openView(): void {
    parts.ink.clearStrokes();
    buildGhosts();
    cameraCommands.restoreViewport();
    if (state.layout.isMeasured) cameraCommands.storeViewport();
  }

  /** The diagram never moves under a finger, so a request waits for the touch to end. */
  function followRevealRequest(): void {
    const { revealRequest } = editor.getState();
    if (revealRequest === handledReveal || state.touchPhase !== 'none') return;
    handledReveal = revealRequest;
    cameraCommands.revealItems(revealRequest?.ids ?? []);
  }

  function followGhostModel(): void {
    buildGhosts();
    const bounds = state.ghosts && getUnionBounds(state.ghosts.map((shape) => shape.bounds));
    if (bounds && !state.delegate.marks && state.touchPhase === 'none')
      cameraCommands.revealBounds(bounds);
  }

  function followEditor(): void {
    const previousLegend = scenes.getScene().legend;
    const outcome = scenes.updateScene(editor.getState(), state.delegate.isMotionReduced);
    // A drag's preview was computed from shapes that no longer exist.
    if (outcome !== 'stable') gestures.cancel();
    const sourceId = taps.getConnectingSourceId();
    if (sourceId !== undefined && !isDeepEqual(editor.getState().selectedIds, [sourceId]))
      taps.setConnectingSourceId(undefined);
    if (outcome === 'switched') openView();
    else if (state.touchPhase === 'none') cameraCommands.followLegend(previousLegend);
    followRevealRequest();
  }

  function followLayout(layout: CanvasLayout): void {
    const previous = state.layout;
    const previousBounds = parts.getVisibleBounds();
    const wasFitted = cameraCommands.isFitted();
    state.layout = layout;
    const scene = scenes.getScene();
    const selection = scene.getBounds(editor.getState().selectedIds);
    const wasSelectionVisible = selection && isOverlapping(selection, previousBounds);
    const hasAreaChanged = !isDeepEqual(previous.visibleArea, layout.visibleArea);
    const content =
      getLabelAnchor(scene, layout.editedId) ??
      (hasAreaChanged && wasSelectionVisible ? selection : undefined);
    const canMoveCamera =
      state.touchPhase !== 'movingCamera' &&
      state.touchPhase !== 'inking' &&
      gestures.getState().name === 'idle';
    // Only a rotation or a resized window changes the width. Panels change the visible area.
    if (previous.isMeasured && previous.size.width !== layout.size.width)
      cameraCommands.centerOn(getCenter(previousBounds));
    if (layout.isMeasured && !previous.isMeasured) openView();
    else if (canMoveCamera && content) cameraCommands.keepVisible(content);
    else if (canMoveCamera && hasAreaChanged && wasFitted) cameraCommands.zoomToFit();
  }

  return { openView, followEditor, followGhostModel, followLayout, followRevealRequest };
}
