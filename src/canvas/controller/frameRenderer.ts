import { getEdgeScrollVelocity } from '../camera/edgeScrolling';
import { toCanvasBounds, toCanvasPoint } from '../camera/viewportMath';
import { getHandles, type Handle } from '../gestures/handles';
import { createTouchRulesPublisher } from '../gestures/touchRules';
import type { TouchRules } from '../gestures/touchTypes';
import type { ScenePresenter } from '../scenePresenter';
import type { CanvasParts } from './canvasParts';

/** Limits the `elapsedMs` of one scroll step, so that a stalled frame causes no jump. */
const MAX_SCROLL_STEP_MS = 32;

/** Returns true while the pointer of a drag is near an edge. */
function scrollAtEdge({ gestures, camera, state }: CanvasParts, elapsedMs: number): boolean {
  const gesture = gestures.getState();
  if (gesture.name !== 'dragging') return false;
  const { pointer, press } = gesture;
  const velocity = getEdgeScrollVelocity(pointer, press.surfacePoint, state.layout.visibleArea);
  if (velocity.x === 0 && velocity.y === 0) return false;
  const stepMs = Math.min(elapsedMs, MAX_SCROLL_STEP_MS);
  const viewport = camera.getViewport();
  const origin = toCanvasPoint(viewport, { x: velocity.x * stepMs, y: velocity.y * stepMs });
  camera.jumpTo({ ...viewport, ...origin });
  gestures.move(pointer);
  return true;
}

/** The returned function presents one frame, and returns true when another must follow. */
export function createFrameRenderer(
  parts: CanvasParts,
  sendTouchRules: (rules: TouchRules) => void,
) {
  const { state, scenes, camera, gestures, taps } = parts;
  const publishRules = createTouchRulesPublisher(sendTouchRules);

  function publishTouchRules(handles: readonly Handle[]): void {
    const { scene, editor, delegate } = parts.getContext();
    const isPanOnly =
      delegate.isPanOnly || editor.isReadOnly || taps.getConnectingSourceId() !== undefined;
    const inkPointers = delegate.isSketching ? 'all' : 'stylus';
    publishRules({
      scene,
      handles,
      isPanOnly,
      minZoom: parts.cameraCommands.getMinZoom(),
      inkPointers: isPanOnly || !delegate.onSketch ? 'none' : inkPointers,
      // A stroke from the node that was just sketched connects it.
      selectedIds: editor.selectedIds.filter((id) => id !== state.layout.typeRowId),
    });
  }

  return function renderFrame(presentScene: ScenePresenter, elapsedMs: number): boolean {
    const isScrolling = scrollAtEdge(parts, elapsedMs);
    const effectFrame = scenes.advanceEffects(elapsedMs);
    const context = parts.getContext();
    const { scene, delegate } = context;
    const { isCapturing, layout } = state;
    const gesture = gestures.getState();
    const preview = gesture.name === 'dragging' ? gesture.preview : undefined;
    const connectingSourceId = taps.getConnectingSourceId();
    const isSelectionHidden =
      isCapturing || !!preview?.outlines || connectingSourceId !== undefined;
    const hasHandles = parts.isSelectionIdle() && !effectFrame?.shapes && !delegate.isPanOnly;
    const handles = hasHandles ? getHandles(context) : [];
    if (state.touchPhase === 'none') publishTouchRules(handles);
    const isUnfinished = presentScene({
      ...effectFrame,
      ...preview,
      scene,
      surfaceBounds: toCanvasBounds(camera.getViewport(), { x: 0, y: 0, ...layout.size }),
      zoom: context.zoom,
      selectedIds: isSelectionHidden ? [] : context.editor.selectedIds,
      handles: isCapturing ? [] : handles,
      marks: delegate.marks,
      ghosts: state.ghosts,
      connectingSourceId,
      editedId: layout.editedId,
      isCaptured: isCapturing,
    });
    return isScrolling || effectFrame !== undefined || isUnfinished;
  };
}
