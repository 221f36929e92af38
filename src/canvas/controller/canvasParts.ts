import type { Bounds } from '../../geometry/bounds';
import type { EditorStore } from '../../stores/editor/editorStore';
import { createCamera } from '../camera/camera';
import { createCameraCommands } from '../camera/cameraCommands';
import { toCanvasBounds, toCanvasPoint } from '../camera/viewportMath';
import type { CanvasHost, CanvasLayout } from '../canvasController';
import type { CanvasDelegate, GestureContext } from '../gestures/gestureContext';
import { createGestureMachine } from '../gestures/gestureMachine';
import { createTapHandler } from '../gestures/tapHandler';
import { createInkSession } from '../ink/inkSession';
import type { Shape } from '../scene/shapes';
import { createSceneTracker } from '../sceneTracker';

/** The mutable state that the controller's jobs share. */
export interface CanvasState {
  delegate: CanvasDelegate;
  layout: CanvasLayout;
  touchPhase: 'none' | 'touching' | 'inking' | 'movingCamera';
  ghosts: readonly Shape[] | undefined;
  isCapturing: boolean;
}

export type CanvasParts = ReturnType<typeof createCanvasParts>;

/** The scene, the camera and the gesture handlers, joined. They call `onChange` after a visible change. */
export function createCanvasParts(
  editor: EditorStore,
  host: CanvasHost,
  state: CanvasState,
  onChange: () => void,
) {
  const scenes = createSceneTracker(editor.getState());
  const camera = createCamera(host.moveCamera);
  const taps = createTapHandler(getContext, onChange);
  const gestures = createGestureMachine(
    {
      getContext,
      toCanvasPoint: (point) => toCanvasPoint(camera.getViewport(), point),
      sendPanDecision: host.sendPanDecision,
      onStateChange: onChange,
    },
    taps,
  );
  const cameraCommands = createCameraCommands(camera, {
    getContext,
    getVisibleArea: () => state.layout.visibleArea,
    getReservedWidth: () => state.layout.reservedWidth,
    getGhosts: () => state.ghosts ?? [],
    requestFrame: onChange,
  });

  function getVisibleBounds(): Bounds {
    return toCanvasBounds(camera.getTarget(), state.layout.visibleArea);
  }

  function getContext(): GestureContext {
    return {
      scene: scenes.getScene(),
      zoom: camera.getViewport().zoom,
      visibleBounds: getVisibleBounds(),
      editor: editor.getState(),
      delegate: state.delegate,
    };
  }

  /** False while the selection is being dragged, connected or renamed. */
  function isSelectionIdle(): boolean {
    return (
      gestures.getState().name !== 'dragging' &&
      taps.getConnectingSourceId() === undefined &&
      state.layout.editedId === undefined
    );
  }

  return {
    editor,
    state,
    scenes,
    camera,
    cameraCommands,
    taps,
    gestures,
    ink: createInkSession(getContext, host.fadeStrokes),
    getContext,
    getVisibleBounds,
    isSelectionIdle,
  };
}
