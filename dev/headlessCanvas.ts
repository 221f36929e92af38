import { DEFAULT_VIEWPORT } from '../src/canvas/camera/camera';
import { createCanvasController, type CanvasLayout } from '../src/canvas/canvasController';
import type { FramePresenter } from '../src/canvas/frame';
import type { CanvasDelegate } from '../src/canvas/gestures/gestureContext';
import { getFirstView } from '../src/model/queries/queries';
import type { Model, Viewport } from '../src/model/records';
import { createEditorStore, type EditorStore } from '../src/stores/editor/editorStore';
import { createHeadlessUiThread } from './headlessUiThread';

const SIZE = { width: 1194, height: 774 };

export const HEADLESS_LAYOUT: CanvasLayout = {
  size: SIZE,
  visibleArea: { x: 0, y: 0, ...SIZE },
  isMeasured: true,
};

interface HeadlessOptions {
  viewport?: Viewport;
  isReadOnly?: boolean;
  delegate?: Partial<CanvasDelegate>;
  onFrame?: FramePresenter;
}

const ignoreCall = () => undefined;

export function createHeadlessDelegate(editor: EditorStore): CanvasDelegate {
  return {
    isAddingToSelection: false,
    isMotionReduced: true,
    execute: editor.getState().execute,
    playFeedback: ignoreCall,
    showUndoToast: ignoreCall,
    onTap: ignoreCall,
    onDoubleTap: ignoreCall,
    onInteractionChange: ignoreCall,
    onConnectingChange: ignoreCall,
    onConnect: ignoreCall,
    onConnectToEmpty: ignoreCall,
    onReconnect: ignoreCall,
    onNest: ignoreCall,
    onZoomChange: ignoreCall,
  };
}

/** Both halves of the gesture state machine and a real editor store, with no screen. */
export function createHeadlessCanvas(model: Model, options: HeadlessOptions = {}) {
  const { viewport: initialViewport = DEFAULT_VIEWPORT, isReadOnly = false } = options;
  const editor = createEditorStore(model, { tier: 'pro', isReadOnly });
  editor.getState().setViewport(getFirstView(model).id, initialViewport);

  const uiThread = createHeadlessUiThread(
    (host) =>
      createCanvasController(
        editor,
        host,
        { ...createHeadlessDelegate(editor), ...options.delegate },
        HEADLESS_LAYOUT,
      ),
    initialViewport,
  );
  uiThread.controller.start(options.onFrame ?? (() => 'complete'));
  return { editor, ...uiThread };
}
