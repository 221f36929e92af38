import type { Bounds } from '../geometry/bounds';
import type { EffectFrame } from './changeEffects';
import type { Preview } from './gestures/gestureContext';
import type { Handle } from './gestures/handles';
import type { Marks } from './marks';
import type { Scene } from './scene/scene';
import type { Shape } from './scene/shapes';

/** Everything that one picture of the canvas shows. */
export interface Frame extends EffectFrame, Preview {
  scene: Scene;
  /** The extents of the shapes that changed since the previous frame. */
  dirtyAreas: readonly Bounds[];
  /** The whole surface, in canvas coordinates. */
  surfaceBounds: Bounds;
  zoom: number;
  selectedIds: readonly string[];
  handles: readonly Handle[];
  marks?: Marks;
  /** Shapes that an edit would add, drawn dimmed. */
  ghosts?: readonly Shape[];
  connectingSourceId?: string;
  /** The item whose label the inline editor replaces. */
  editedId?: string;
  /** True for a frame that is about to be captured, and so must be recorded whole. */
  isCaptured?: boolean;
}

/** Shows a frame. After `partial`, the controller presents another although nothing has changed. */
export type FramePresenter = (frame: Frame) => 'complete' | 'partial';
