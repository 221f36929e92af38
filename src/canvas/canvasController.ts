import isDeepEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import {
  containsBounds,
  getCenter,
  getUnionBounds,
  isOverlapping,
  type Bounds,
  type Point,
  type Size,
} from '../geometry/bounds';
import type { ScrollStep } from '../services/hardwareInput';
import type { EditorStore } from '../stores/editor/editorStore';
import { createCamera } from './camera/camera';
import { createCameraCommands } from './camera/cameraCommands';
import type { CameraCommand } from './camera/cameraMotion';
import { getEdgeScrollVelocity } from './camera/edgeScrolling';
import { toCanvasBounds, toCanvasPoint } from './camera/viewportMath';
import type { DiagramCanvasHandle } from './canvasContract';
import { getLabelAnchor, type CanvasStatus } from './canvasStatus';
import type { FramePresenter } from './frame';
import { createFrameLoop } from './frameLoop';
import type { CanvasDelegate, GestureContext } from './gestures/gestureContext';
import { createGestureMachine } from './gestures/gestureMachine';
import { getHandles } from './gestures/handles';
import { createTapHandler } from './gestures/tapHandler';
import { createTouchRulesPublisher } from './gestures/touchRules';
import type { CanvasEvent, PanDecision, TouchRules } from './gestures/touchTypes';
import { createInkSession } from './ink/inkSession';
import { getMenuCenter, getTypeRowCenter } from './menuPlacement';
import { buildGhostShapes } from './scene/ghostShapes';
import { findContainersAt } from './scene/hitTesting';
import type { Shape } from './scene/shapes';
import { createSceneTracker } from './sceneTracker';

/** After a stalled frame, edge scrolling continues instead of leaping. */
const MAX_SCROLL_STEP_MS = 32;
const MODE_KEYS = [
  'isAddingToSelection',
  'isPanOnly',
  'isSketching',
  'marks',
  'hasMinimap',
] as const;

/** The controller's outputs to the UI thread. */
export interface CanvasHost {
  moveCamera(command: CameraCommand): void;
  sendTouchRules(rules: TouchRules): void;
  sendPanDecision(decision: PanDecision): void;
  fadeStrokes(firstPressId: number, lastPressId: number): void;
}

export interface CanvasLayout {
  size: Size;
  /** The uncovered part of the surface. */
  visibleArea: Bounds;
  /** False while `size` is an estimate. */
  isMeasured: boolean;
  reservedWidth?: number;
  editedId?: string;
  typeRowId?: string;
}

export type CanvasController = ReturnType<typeof createCanvasController>;

/** The canvas without React or Skia: it turns touches and editor changes into commands and frames. */
export function createCanvasController(
  editor: EditorStore,
  host: CanvasHost,
  initialDelegate: CanvasDelegate,
  initialLayout: CanvasLayout,
) {
  let delegate = initialDelegate;
  let layout = initialLayout;
  let presentFrame: FramePresenter | undefined;
  let touchPhase: 'none' | 'touching' | 'inking' | 'movingCamera' = 'none';
  let isInteracting = false;
  let ghosts: readonly Shape[] | undefined;
  let isCapturing = false;
  let handledReveal = editor.getState().revealRequest;
  const status = createStore<CanvasStatus>(() => ({}));
  const scenes = createSceneTracker(editor.getState());
  const camera = createCamera(host.moveCamera);
  const publishTouchRules = createTouchRulesPublisher(host.sendTouchRules);
  const { requestFrame, stop: stopFrames } = createFrameLoop(renderFrame);
  const taps = createTapHandler(getContext, refresh);
  const ink = createInkSession(getContext, host.fadeStrokes);
  const convertPoint = (point: Point) => toCanvasPoint(camera.getViewport(), point);
  const getVisibleBounds = () => toCanvasBounds(camera.getTarget(), layout.visibleArea);
  const gestures = createGestureMachine(
    {
      getContext,
      toCanvasPoint: convertPoint,
      sendPanDecision: host.sendPanDecision,
      onStateChange: refresh,
    },
    taps,
  );
  const cameraCommands = createCameraCommands(camera, {
    getContext,
    getVisibleArea: () => layout.visibleArea,
    getReservedWidth: () => layout.reservedWidth,
    getGhosts: () => ghosts ?? [],
    requestFrame: refresh,
  });

  function getContext(): GestureContext {
    const { zoom } = camera.getViewport();
    const visibleBounds = getVisibleBounds();
    return { scene: scenes.getScene(), zoom, visibleBounds, editor: editor.getState(), delegate };
  }

  function isSelectionIdle(): boolean {
    const isConnecting = taps.getConnectingSourceId() !== undefined;
    return (
      gestures.getState().name !== 'dragging' && !isConnecting && layout.editedId === undefined
    );
  }

  function getMinimapContent(): Bounds | undefined {
    const content = delegate.hasMinimap ? cameraCommands.getContentBounds() : undefined;
    return content && !containsBounds(getVisibleBounds(), content) ? content : undefined;
  }

  function reportInteraction(): void {
    const wasInteracting = isInteracting;
    isInteracting = touchPhase !== 'none' || taps.isAwaitingSecondTap();
    if (isInteracting !== wasInteracting) delegate.onInteractionChange(isInteracting);
  }

  function refresh(): void {
    reportInteraction();
    const scene = scenes.getScene();
    const { typeRowId } = layout;
    const isGestureActive =
      touchPhase === 'inking' ||
      touchPhase === 'movingCamera' ||
      gestures.getState().name === 'dragging';
    const context = { ...getContext(), zoom: camera.getTarget().zoom };
    const nextStatus = {
      menuCenter: isSelectionIdle() && !isGestureActive ? getMenuCenter(context) : undefined,
      typeRowCenter:
        typeRowId !== undefined && !isGestureActive
          ? getTypeRowCenter(context, typeRowId)
          : undefined,
      editorAnchor: getLabelAnchor(scene, layout.editedId),
      legend: scene.legend,
      minimapContent: getMinimapContent(),
    };
    if (!isDeepEqual(nextStatus, status.getState())) status.setState(nextStatus);
    if (presentFrame) requestFrame();
  }

  /** Returns true while the pointer of a drag is near an edge. */
  function scrollAtEdge(elapsedMs: number): boolean {
    const state = gestures.getState();
    if (state.name !== 'dragging') return false;
    const velocity = getEdgeScrollVelocity(
      state.pointer,
      state.press.surfacePoint,
      layout.visibleArea,
    );
    if (velocity.x === 0 && velocity.y === 0) return false;
    const stepMs = Math.min(elapsedMs, MAX_SCROLL_STEP_MS);
    const origin = convertPoint({ x: velocity.x * stepMs, y: velocity.y * stepMs });
    camera.jumpTo({ ...camera.getViewport(), ...origin });
    gestures.move(state.pointer);
    return true;
  }

  function renderFrame(elapsedMs: number): boolean {
    const isScrolling = scrollAtEdge(elapsedMs);
    const effectFrame = scenes.advanceEffects(elapsedMs);
    const context = getContext();
    const gesture = gestures.getState();
    const preview = gesture.name === 'dragging' ? gesture.preview : undefined;
    const connectingSourceId = taps.getConnectingSourceId();
    const isSelectionHidden =
      isCapturing || !!preview?.outlines || connectingSourceId !== undefined;
    const hasHandles = isSelectionIdle() && !effectFrame?.shapes && !delegate.isPanOnly;
    const handles = hasHandles ? getHandles(context) : [];
    const isPanOnly =
      delegate.isPanOnly || context.editor.isReadOnly || connectingSourceId !== undefined;
    const inkPointers = delegate.isSketching ? 'all' : 'stylus';
    if (touchPhase === 'none')
      publishTouchRules({
        scene: context.scene,
        handles,
        isPanOnly,
        minZoom: cameraCommands.getMinZoom(),
        inkPointers: isPanOnly || !delegate.onSketch ? 'none' : inkPointers,
        // A stroke from the node that was just sketched connects it.
        selectedIds: context.editor.selectedIds.filter((id) => id !== layout.typeRowId),
      });
    const presentation = presentFrame?.({
      ...effectFrame,
      ...preview,
      scene: context.scene,
      dirtyAreas: context.scene.takeDirtyAreas(),
      surfaceBounds: toCanvasBounds(camera.getViewport(), { x: 0, y: 0, ...layout.size }),
      zoom: context.zoom,
      selectedIds: isSelectionHidden ? [] : context.editor.selectedIds,
      handles: isCapturing ? [] : handles,
      marks: delegate.marks,
      ghosts,
      connectingSourceId,
      editedId: layout.editedId,
      isCaptured: isCapturing,
    });
    const isUnfinished = presentation === 'partial' || context.scene.hasPendingLabels;
    return isScrolling || effectFrame !== undefined || isUnfinished;
  }

  function setConnectingSourceId(sourceId: string | undefined): void {
    taps.setConnectingSourceId(sourceId);
    refresh();
  }

  /** The diagram never moves under a finger, so a request waits for the touch to end. */
  function handleRevealRequest(): void {
    const { revealRequest } = editor.getState();
    if (revealRequest === handledReveal || touchPhase !== 'none') return;
    handledReveal = revealRequest;
    cameraCommands.revealItems(revealRequest?.ids ?? []);
  }

  function updateGhosts(): void {
    ghosts = delegate.ghostModel && buildGhostShapes(scenes.getScene(), delegate.ghostModel);
    const bounds = ghosts && getUnionBounds(ghosts.map((shape) => shape.bounds));
    if (bounds && !delegate.marks && touchPhase === 'none') cameraCommands.revealBounds(bounds);
    refresh();
  }

  function openView(): void {
    ink.clearStrokes();
    ghosts = delegate.ghostModel && buildGhostShapes(scenes.getScene(), delegate.ghostModel);
    cameraCommands.restoreViewport();
    if (layout.isMeasured) cameraCommands.storeViewport();
  }

  function handleEditorChange(): void {
    const previousLegend = scenes.getScene().legend;
    const outcome = scenes.synchronize(editor.getState(), delegate.isMotionReduced);
    // A drag's preview was computed from shapes that no longer exist.
    if (outcome !== 'stable') gestures.cancel();
    const sourceId = taps.getConnectingSourceId();
    if (sourceId !== undefined && !isDeepEqual(editor.getState().selectedIds, [sourceId]))
      taps.setConnectingSourceId(undefined);
    if (outcome === 'switched') openView();
    else if (touchPhase === 'none') cameraCommands.followLegend(previousLegend);
    handleRevealRequest();
    refresh();
  }

  function handleEvent(event: CanvasEvent): void {
    switch (event.type) {
      case 'press':
        touchPhase = 'touching';
        ink.pauseTimeout();
        if (event.stopsMomentum) return;
        // The UI thread may not have received the last command before this press.
        camera.finishAnimation();
        scenes.finishLayoutEffect();
        return gestures.press(event.point, event.pressId, event.canInk);
      case 'inkStart':
        touchPhase = 'inking';
        gestures.cancel();
        return refresh();
      case 'inkEnd':
        touchPhase = 'touching';
        return ink.addStroke(event.stroke);
      case 'move':
        return gestures.move(event.point);
      case 'release':
        return gestures.release(event.point);
      case 'cancel':
        return gestures.cancel();
      case 'cameraTouch':
        touchPhase = 'movingCamera';
        camera.followReport({ ...event, isAnimating: false });
        gestures.cancel();
        return refresh();
      case 'animationFrame':
        camera.followReport({ ...event, isAnimating: true });
        return refresh();
      case 'animationEnd':
        camera.followReport({ ...event, isAnimating: false });
        cameraCommands.storeViewport();
        return refresh();
      case 'end':
        touchPhase = 'none';
        ink.restartTimeout();
        cameraCommands.storeViewport();
        handleRevealRequest();
        return refresh();
    }
  }

  function setLayout(nextLayout: CanvasLayout): void {
    const previous = layout;
    const previousBounds = getVisibleBounds();
    const wasFitted = cameraCommands.isFitted();
    layout = nextLayout;
    const scene = scenes.getScene();
    const selection = scene.getBounds(editor.getState().selectedIds);
    const wasSelectionVisible = selection && isOverlapping(selection, previousBounds);
    const hasAreaChanged = !isDeepEqual(previous.visibleArea, layout.visibleArea);
    const content =
      getLabelAnchor(scene, layout.editedId) ??
      (hasAreaChanged && wasSelectionVisible ? selection : undefined);
    const canMoveCamera =
      touchPhase !== 'movingCamera' &&
      touchPhase !== 'inking' &&
      gestures.getState().name === 'idle';
    // Only a rotation or a resized window changes the width. Panels change the visible area.
    if (previous.isMeasured && previous.size.width !== layout.size.width)
      cameraCommands.centerOn(getCenter(previousBounds));
    if (layout.isMeasured && !previous.isMeasured) openView();
    else if (canMoveCamera && content) cameraCommands.keepVisible(content);
    else if (canMoveCamera && hasAreaChanged && wasFitted) cameraCommands.zoomToFit();
    refresh();
  }

  return {
    status,
    handleEvent,
    handleScroll(step: ScrollStep): void {
      if (touchPhase !== 'none') return;
      cameraCommands.applyScroll(step);
      refresh();
    },
    setLayout,
    setIsCapturing(nextIsCapturing: boolean): void {
      isCapturing = nextIsCapturing;
      refresh();
    },
    setDelegate(nextDelegate: CanvasDelegate): void {
      const hasModeChanged = MODE_KEYS.some((key) => nextDelegate[key] !== delegate[key]);
      const hasNewGhosts = nextDelegate.ghostModel !== delegate.ghostModel;
      delegate = nextDelegate;
      if (hasNewGhosts) updateGhosts();
      if (hasModeChanged) refresh();
    },

    /** Follows the editor and presents frames until the returned function is called. */
    start(onFrame: FramePresenter): () => void {
      presentFrame = onFrame;
      const unsubscribe = editor.subscribe(handleEditorChange);
      handleEditorChange();
      openView();
      return () => {
        unsubscribe();
        presentFrame = undefined;
        gestures.cancel();
        ink.pauseTimeout();
        stopFrames();
      };
    },

    toCanvasPoint: convertPoint,
    centerOn: cameraCommands.centerOn,

    actions: {
      zoomToFit: cameraCommands.zoomToFit,
      setZoom: cameraCommands.setZoom,
      getVisibleBounds,
      findContainerAt: (point) => findContainersAt(scenes.getScene(), point)[0]?.id,
      startConnecting: setConnectingSourceId,
      cancelConnecting: () => setConnectingSourceId(undefined),
    } satisfies Omit<DiagramCanvasHandle, 'captureScreen' | 'toCanvasPoint'>,
  };
}
