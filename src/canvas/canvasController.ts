import type { Bounds, Point, Size } from '../geometry/bounds';
import type { ScrollStep } from '../services/hardwareInput';
import type { EditorStore } from '../stores/editor/editorStore';
import type { CameraCommand } from './camera/cameraMotion';
import { toCanvasPoint } from './camera/viewportMath';
import type { DiagramCanvasHandle } from './canvasContract';
import { createCanvasParts, type CanvasState } from './controller/canvasParts';
import { createFrameRenderer } from './controller/frameRenderer';
import { createStatusPublisher } from './controller/statusPublisher';
import { dispatchTouchEvent } from './controller/touchEvents';
import { createViewFollower } from './controller/viewFollower';
import type { FramePresenter } from './frame';
import { createFrameLoop } from './frameLoop';
import type { CanvasDelegate } from './gestures/gestureContext';
import type { CanvasEvent, PanDecision, TouchRules } from './gestures/touchTypes';
import { findContainersAt } from './scene/hitTesting';
import { createScenePresenter, type ScenePresenter } from './scenePresenter';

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
  const state: CanvasState = {
    delegate: initialDelegate,
    layout: initialLayout,
    touchPhase: 'none',
    ghosts: undefined,
    isCapturing: false,
  };
  let presentScene: ScenePresenter | undefined;
  const parts = createCanvasParts(editor, host, state, publishChanges);
  const { scenes, camera, cameraCommands, gestures, taps, ink, getVisibleBounds } = parts;
  const { status, publishStatus } = createStatusPublisher(parts);
  const follower = createViewFollower(parts);
  const renderFrame = createFrameRenderer(parts, host.sendTouchRules);
  const frames = createFrameLoop(
    (elapsedMs) => !!presentScene && renderFrame(presentScene, elapsedMs),
  );
  const touchCallbacks = { onChange: publishChanges, onTouchEnd: follower.followRevealRequest };

  /** Updates the status at once, and the picture in the next frame. */
  function publishChanges(): void {
    publishStatus();
    if (presentScene) frames.requestFrame();
  }

  function setConnectingSourceId(sourceId: string | undefined): void {
    taps.setConnectingSourceId(sourceId);
    publishChanges();
  }

  function handleEditorChange(): void {
    follower.followEditor();
    publishChanges();
  }

  return {
    status,
    handleEvent: (event: CanvasEvent) => dispatchTouchEvent(parts, touchCallbacks, event),
    handleScroll(step: ScrollStep): void {
      if (state.touchPhase !== 'none') return;
      cameraCommands.applyScroll(step);
      publishChanges();
    },
    setLayout(layout: CanvasLayout): void {
      follower.followLayout(layout);
      publishChanges();
    },
    setIsCapturing(isCapturing: boolean): void {
      state.isCapturing = isCapturing;
      publishChanges();
    },
    setDelegate(delegate: CanvasDelegate): void {
      const hasModeChanged = MODE_KEYS.some((key) => delegate[key] !== state.delegate[key]);
      const hasNewGhosts = delegate.ghostModel !== state.delegate.ghostModel;
      state.delegate = delegate;
      if (hasNewGhosts) follower.followGhostModel();
      if (hasNewGhosts || hasModeChanged) publishChanges();
    },

    /** Follows the editor and presents frames until the returned function is called. */
    start(onFrame: FramePresenter): () => void {
      presentScene = createScenePresenter(onFrame);
      const unsubscribe = editor.subscribe(handleEditorChange);
      handleEditorChange();
      follower.openView();
      return () => {
        unsubscribe();
        presentScene = undefined;
        gestures.cancel();
        ink.pauseTimeout();
        frames.stop();
      };
    },

    toCanvasPoint: (point: Point) => toCanvasPoint(camera.getViewport(), point),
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
