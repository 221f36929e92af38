import type { Point } from '../../geometry/bounds';
import type { Viewport } from '../../model/records';
import { appendSample, type PointerSample } from '../camera/momentum';
import { anchorViewport, clampZoom, toCanvasPoint } from '../camera/viewportMath';

// This half of the gesture state machine runs on the UI thread. It moves the camera itself and
// passes one-pointer input on to gestureMachine.ts. A worklet is not hoisted, so order matters.

/** How far a pointer can move, in surface points, and still make a tap or a long press. */
export const TOUCH_SLOP = 8;

export interface Pointer extends PointerSample {
  id: number;
}

export interface TouchInput {
  phase: 'down' | 'move' | 'up' | 'cancel';
  pointer: Pointer;
  isStylus: boolean;
}

/** Points are in surface coordinates. `end` follows once every tracked pointer is lifted. */
export type CanvasEvent =
  | { type: 'press'; point: Point; pressId: number }
  | { type: 'move' | 'release'; point: Point }
  | { type: 'camera'; viewport: Viewport }
  | { type: 'panEnd'; samples: PointerSample[] }
  | { type: 'cancel' | 'end' };

/** `anchor` is the canvas point that stays under the pointer, or between the two. */
export type TrackerState =
  | { mode: 'idle' }
  | {
      mode: 'pressing' | 'panning';
      pointer: Pointer;
      start: Point;
      /** The pointer's latest positions in a pan. */
      samples: PointerSample[];
      anchor: Point;
      isStylus: boolean;
    }
  | { mode: 'pinching'; first: Pointer; second: Pointer; anchor: Point; zoomPerDistance: number }
  | { mode: 'afterPinch'; pointer: Pointer };

export interface TrackerContext {
  viewport: Viewport;
  /** The id for a press that this input starts. */
  nextPressId: number;
  /** True once hit testing has found that the current press has nothing to drag. */
  canPan: boolean;
}

export interface Transition {
  state: TrackerState;
  events: CanvasEvent[];
}

function getMidpoint(first: Point, second: Point): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function getSpan(first: Point, second: Point): number {
  'worklet';
  return Math.max(Math.hypot(first.x - second.x, first.y - second.y), 1);
}

function trackDown(state: TrackerState, input: TouchInput, context: TrackerContext): Transition {
  'worklet';
  const { pointer, isStylus } = input;
  const { viewport } = context;
  if ('isStylus' in state && state.isStylus) return { state, events: [] };
  // A stylus takes over from whatever a resting hand has started.
  if (state.mode === 'idle' || isStylus) {
    const anchor = toCanvasPoint(viewport, pointer);
    const press: CanvasEvent = { type: 'press', point: pointer, pressId: context.nextPressId };
    return {
      state: { mode: 'pressing', pointer, start: pointer, samples: [], anchor, isStylus },
      events: state.mode === 'idle' ? [press] : [{ type: 'cancel' }, press],
    };
  }
  if (state.mode === 'pinching') return { state, events: [] };
  return {
    state: {
      mode: 'pinching',
      first: state.pointer,
      second: pointer,
      anchor: toCanvasPoint(viewport, getMidpoint(state.pointer, pointer)),
      zoomPerDistance: viewport.zoom / getSpan(state.pointer, pointer),
    },
    events: [{ type: 'cancel' }],
  };
}

function trackMove(state: TrackerState, pointer: Pointer, context: TrackerContext): Transition {
  'worklet';
  if (state.mode === 'pinching') {
    const first = state.first.id === pointer.id ? pointer : state.first;
    const second = state.second.id === pointer.id ? pointer : state.second;
    const zoom = clampZoom(state.zoomPerDistance * getSpan(first, second));
    const viewport = anchorViewport(state.anchor, getMidpoint(first, second), zoom);
    return { state: { ...state, first, second }, events: [{ type: 'camera', viewport }] };
  }
  if (state.mode === 'idle' || state.pointer.id !== pointer.id) return { state, events: [] };
  if (state.mode === 'afterPinch') return { state: { ...state, pointer }, events: [] };

  const isPanning =
    state.mode === 'panning' || (context.canPan && getSpan(state.start, pointer) > TOUCH_SLOP);
  if (!isPanning)
    return { state: { ...state, pointer }, events: [{ type: 'move', point: pointer }] };
  const viewport = anchorViewport(state.anchor, pointer, context.viewport.zoom);
  const samples = appendSample(state.samples, pointer);
  return {
    state: { ...state, mode: 'panning', pointer, samples },
    events: [{ type: 'camera', viewport }],
  };
}

function trackUp(state: TrackerState, pointer: Pointer): Transition {
  'worklet';
  if (state.mode === 'pinching') {
    const { first, second } = state;
    if (pointer.id !== first.id && pointer.id !== second.id) return { state, events: [] };
    const remaining = pointer.id === first.id ? second : first;
    return { state: { mode: 'afterPinch', pointer: remaining }, events: [] };
  }
  if (state.mode === 'idle' || state.pointer.id !== pointer.id) return { state, events: [] };
  const events: CanvasEvent[] = [];
  if (state.mode === 'pressing') events.push({ type: 'release', point: pointer });
  if (state.mode === 'panning')
    events.push({ type: 'panEnd', samples: appendSample(state.samples, pointer) });
  return { state: { mode: 'idle' }, events: [...events, { type: 'end' }] };
}

export function trackTouch(
  state: TrackerState,
  input: TouchInput,
  context: TrackerContext,
): Transition {
  'worklet';
  if (input.phase === 'down') return trackDown(state, input, context);
  if (input.phase === 'move') return trackMove(state, input.pointer, context);
  if (input.phase === 'up') return trackUp(state, input.pointer);
  const events: CanvasEvent[] = state.mode === 'idle' ? [] : [{ type: 'cancel' }, { type: 'end' }];
  return { state: { mode: 'idle' }, events };
}
