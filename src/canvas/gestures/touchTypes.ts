import type { Point } from '../../geometry/bounds';
import type { Viewport } from '../../model/records';
import type { CameraMotion } from '../camera/cameraMotion';
import type { Momentum, PointerSample } from '../camera/momentum';
import type { DragTargets } from './dragTargets';

export interface Pointer extends PointerSample {
  id: number;
}

export interface TouchInput {
  phase: 'down' | 'move' | 'up' | 'cancel';
  pointer: Pointer;
  isStylus: boolean;
}

/** Sent to the UI thread before a touch, so that the tracker never waits for JavaScript. */
export interface TouchRules {
  /** A drag that starts anywhere else pans. */
  dragTargets: DragTargets;
  minZoom: number;
  /** Which pointers draw ink instead of panning or dragging. */
  inkPointers: 'none' | 'stylus' | 'all';
  /** The selected nodes and the handles, which those pointers still drag. */
  selectionTargets: DragTargets;
}

/** The result of hit testing or of a long press. It overrides `dragTargets` for one press. */
export interface PanDecision {
  pressId: number;
  canPan: boolean;
}

/** Unlike other points of an event, `points` are in canvas coordinates. */
export interface TrackedStroke {
  pressId: number;
  points: Point[];
}

/** From the UI thread to JavaScript. Points are in surface coordinates. `end` follows once every tracked pointer is lifted. */
export type CanvasEvent =
  | {
      type: 'press';
      point: Point;
      pressId: number;
      isStylus: boolean;
      stopsMomentum: boolean;
      canInk: boolean;
    }
  | { type: 'inkStart' }
  | { type: 'inkEnd'; stroke: TrackedStroke }
  | { type: 'move' | 'release'; point: Point }
  | {
      type: 'cameraTouch' | 'animationFrame' | 'animationEnd';
      viewport: Viewport;
      commandId: number;
    }
  | { type: 'cancel' | 'end' };

/**
 * `anchor` is the canvas point that stays under the pointer, or between the two. `startViewport` is
 * restored when the touch turns out to be a palm.
 */
export type TrackerState =
  | { mode: 'idle' }
  | {
      mode: 'pressing' | 'panning';
      pressId: number;
      pointer: Pointer;
      start: Pointer;
      startViewport: Viewport;
      /** The pointer's latest positions in a pan. */
      samples: PointerSample[];
      anchor: Point;
      isStylus: boolean;
      /** Holds until a `PanDecision` arrives. */
      canPan: boolean;
      canInk: boolean;
    }
  | {
      mode: 'inking';
      pointer: Pointer;
      isStylus: boolean;
      stroke: TrackedStroke;
      startViewport: Viewport;
    }
  | {
      mode: 'pinching';
      first: Pointer;
      second: Pointer;
      anchor: Point;
      zoomPerDistance: number;
      startViewport: Viewport;
    }
  | { mode: 'afterPinch'; pointer: Pointer; startViewport: Viewport };

export interface TrackerContext {
  motion: CameraMotion;
  viewport: Viewport;
  /** The id for a press that this input starts. */
  nextPressId: number;
  rules: TouchRules;
  panDecision: PanDecision | undefined;
}

export interface Transition {
  state: TrackerState;
  /** The camera comes to rest at the `viewport` of an event that has one. */
  events: CanvasEvent[];
  momentum?: Momentum;
}
