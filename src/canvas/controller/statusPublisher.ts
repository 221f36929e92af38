import isDeepEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import { containsBounds, type Bounds } from '../../geometry/bounds';
import { getLabelAnchor, type CanvasStatus } from '../canvasStatus';
import { getMenuCenter, getTypeRowCenter } from '../menuPlacement';
import type { CanvasParts } from './canvasParts';

function getMinimapContent(parts: CanvasParts): Bounds | undefined {
  const { state, cameraCommands, getVisibleBounds } = parts;
  const content = state.delegate.hasMinimap ? cameraCommands.getContentBounds() : undefined;
  return content && !containsBounds(getVisibleBounds(), content) ? content : undefined;
}

function getStatus(parts: CanvasParts): CanvasStatus {
  const { touchPhase, layout } = parts.state;
  const isGestureActive =
    touchPhase === 'inking' ||
    touchPhase === 'movingCamera' ||
    parts.gestures.getState().name === 'dragging';
  const context = { ...parts.getContext(), zoom: parts.camera.getTarget().zoom };
  return {
    menuCenter: parts.isSelectionIdle() && !isGestureActive ? getMenuCenter(context) : undefined,
    typeRowCenter:
      layout.typeRowId !== undefined && !isGestureActive
        ? getTypeRowCenter(context, layout.typeRowId)
        : undefined,
    editorAnchor: getLabelAnchor(context.scene, layout.editedId),
    legend: context.scene.legend,
    minimapContent: getMinimapContent(parts),
  };
}

/** Tells React what has changed: through `status`, and through the delegate's `onInteractionChange`. */
export function createStatusPublisher(parts: CanvasParts) {
  const status = createStore<CanvasStatus>(() => ({}));
  let isInteracting = false;

  function publishStatus(): void {
    const wasInteracting = isInteracting;
    isInteracting = parts.state.touchPhase !== 'none' || parts.taps.isAwaitingSecondTap();
    if (isInteracting !== wasInteracting) parts.state.delegate.onInteractionChange(isInteracting);
    const nextStatus = getStatus(parts);
    if (!isDeepEqual(nextStatus, status.getState())) status.setState(nextStatus);
  }

  return { status, publishStatus };
}
