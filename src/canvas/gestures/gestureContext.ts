import type { Bounds, Point } from '../../geometry/bounds';
import type { Segment } from '../../geometry/polyline';
import type { HapticsService } from '../../services/haptics';
import type { EditorState } from '../../stores/editor/editorStore';
import type { ShowUndoToast } from '../../stores/editor/undoFeedback';
import type { DiagramCanvasProps } from '../canvasContract';
import type { Scene } from '../scene/scene';
import type { Shape } from '../scene/shapes';

/** Everything outside the canvas that a gesture reads or calls. */
export type CanvasDelegate = Omit<
  DiagramCanvasProps,
  'ref' | 'coveredInsets' | 'selectionMenu' | 'inlineEditor' | 'typeRow'
> &
  HapticsService &
  Pick<EditorState, 'execute'> & { showUndoToast: ShowUndoToast; isMotionReduced: boolean };

export interface GestureContext {
  scene: Scene;
  zoom: number;
  /** The uncovered part of the view, in canvas coordinates. */
  visibleBounds: Bounds;
  editor: EditorState;
  delegate: CanvasDelegate;
}

/** What is drawn above the static scene, in canvas coordinates, while the model stays unchanged. */
export interface Preview {
  /** Drawn instead of the scene's shapes with the same ids. */
  shapes?: readonly Shape[];
  /** Like `shapes`, but recorded once: the array keeps its identity while the offset changes. */
  translated?: { shapes: readonly Shape[]; offset: Point };
  outlines?: readonly Bounds[];
  /** The item that a drop would nest into or connect to. */
  targetId?: string;
  guides?: readonly Segment[];
  selectionRectangle?: Bounds;
  rubberBand?: Segment;
  activeJoint?: Point;
}

/** One kind of drag. Dropping the object without `commit` cancels it. */
export interface Drag {
  update(canvasPoint: Point): Preview;
  /** Applies the result of the last `update`. */
  commit(): void;
}
