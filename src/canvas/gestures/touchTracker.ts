import type { Point } from '../../geometry/bounds';
import { appendSample, getMomentum } from '../camera/momentum';
import { anchorViewport, clampZoom, toCanvasPoint } from '../camera/viewportMath';
import { isOnDragTarget } from './dragTargets';
import { isRejectedInput, revertTouch } from './palmRejection';
import type {
  CanvasEvent,
  Pointer,
  TouchInput,
  TrackerContext,
  TrackerState,
  Transition,
} from './touchTypes';

// This half of the gesture state machine runs on the UI thread. It moves the camera itself and
// passes one-pointer input on to gestureMachine.ts. A worklet is not hoisted, so order matters.

/** How far a pointer can move, in surface points, and still make a tap or a long press. */
export const TOUCH_SLOP = 8;

function getMidpoint(first: Point, second: Point): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function getSpan(first: Point, second: Point): number {
  'worklet';
  return Math.max(Math.hypot(first.x - second.x, first.y - second.y), 1);
}

/** A press ends an animation: a timing jumps to its destination, and a decay stops at once. */
function startPress({ pointer, isStylus }: TouchInput, context: TrackerContext): Transition {
  'worklet';
  const { motion, nextPressId: pressId } = context;
  const viewport = motion.kind === 'timing' ? motion.to : context.viewport;
  const anchor = toCanvasPoint(viewport, pointer);
  // The touch that stops a moving diagram was not aimed at an item, so it can only pan.
  const stopsMomentum = motion.kind === 'decay';
  const canPan = stopsMomentum || !isOnDragTarget(context.rules.dragTargets, anchor, viewport.zoom);
  const { inkPointers, selectionTargets } = context.rules;
  const isInkPointer = inkPointers === 'all' || (inkPointers === 'stylus' && isStylus);
  const canInk = isInkPointer && !isOnDragTarget(selectionTargets, anchor, viewport.zoom);
  const events: CanvasEvent[] = [];
  if (motion.kind !== 'rest')
    events.push({ type: 'animationEnd', viewport, commandId: motion.commandId });
  events.push({ type: 'press', point: pointer, pressId, isStylus, stopsMomentum, canInk });
  return {
    state: {
      mode: 'pressing',
      pressId,
      pointer,
      start: pointer,
      startViewport: viewport,
      samples: [],
      anchor,
      isStylus,
      canPan,
      canInk,
    },
    events,
  };
}

function trackDown(state: TrackerState, input: TouchInput, context: TrackerContext): Transition {
  'worklet';
  const { pointer, isStylus } = input;
  const { viewport } = context;
  if (state.mode === 'idle') return startPress(input, context);
  // A stylus cancels the gesture that a palm has started.
  if (isStylus) {
    const hasMovedCamera = state.mode !== 'pressing' && state.mode !== 'inking';
    const press = startPress(
      input,
      hasMovedCamera ? { ...context, viewport: state.startViewport } : context,
    );
    return { state: press.state, events: [...revertTouch(state, context), ...press.events] };
  }
  if (state.mode === 'pinching') return { state, events: [] };
  return {
    state: {
      mode: 'pinching',
      first: state.pointer,
      second: pointer,
      anchor: toCanvasPoint(viewport, getMidpoint(state.pointer, pointer)),
      zoomPerDistance: viewport.zoom / getSpan(state.pointer, pointer),
      startViewport: state.startViewport,
    },
    events: [{ type: 'cancel' }],
  };
}

function trackMove(state: TrackerState, pointer: Pointer, context: TrackerContext): Transition {
  'worklet';
  const { commandId } = context.motion;
  if (state.mode === 'pinching') {
    const first = state.first.id === pointer.id ? pointer : state.first;
    const second = state.second.id === pointer.id ? pointer : state.second;
    const zoom = clampZoom(state.zoomPerDistance * getSpan(first, second), context.rules.minZoom);
    const viewport = anchorViewport(state.anchor, getMidpoint(first, second), zoom);
    return {
      state: { ...state, first, second },
      events: [{ type: 'cameraTouch', viewport, commandId }],
    };
  }
  if (state.mode === 'idle' || state.pointer.id !== pointer.id) return { state, events: [] };
  if (state.mode === 'afterPinch') return { state: { ...state, pointer }, events: [] };

  if (state.mode === 'inking') {
    const points = [...state.stroke.points, toCanvasPoint(context.viewport, pointer)];
    return { state: { ...state, pointer, stroke: { ...state.stroke, points } }, events: [] };
  }
  if (state.canInk && getSpan(state.start, pointer) > TOUCH_SLOP) {
    const { pressId, anchor, isStylus, startViewport } = state;
    const stroke = { pressId, points: [anchor, toCanvasPoint(context.viewport, pointer)] };
    return {
      state: { mode: 'inking', pointer, isStylus, stroke, startViewport },
      events: [{ type: 'inkStart' }],
    };
  }

  const { panDecision } = context;
  const canPan = panDecision?.pressId === state.pressId ? panDecision.canPan : state.canPan;
  const isPanning =
    state.mode === 'panning' || (canPan && getSpan(state.start, pointer) > TOUCH_SLOP);
  if (!isPanning)
    return { state: { ...state, pointer }, events: [{ type: 'move', point: pointer }] };
  const viewport = anchorViewport(state.anchor, pointer, context.viewport.zoom);
  const samples = appendSample(state.samples, pointer);
  return {
    state: { ...state, mode: 'panning', pointer, samples },
    events: [{ type: 'cameraTouch', viewport, commandId }],
  };
}

function trackUp(state: TrackerState, pointer: Pointer): Transition {
  'worklet';
  if (state.mode === 'pinching') {
    const { first, second } = state;
    if (pointer.id !== first.id && pointer.id !== second.id) return { state, events: [] };
    const remaining = pointer.id === first.id ? second : first;
    return {
      state: { mode: 'afterPinch', pointer: remaining, startViewport: state.startViewport },
      events: [],
    };
  }
  if (state.mode === 'idle' || state.pointer.id !== pointer.id) return { state, events: [] };
  const events: CanvasEvent[] = [{ type: 'end' }];
  if (state.mode === 'pressing') events.unshift({ type: 'release', point: pointer });
  if (state.mode === 'inking') events.unshift({ type: 'inkEnd', stroke: state.stroke });
  const momentum =
    state.mode === 'panning' ? getMomentum(appendSample(state.samples, pointer)) : undefined;
  return { state: { mode: 'idle' }, events, momentum };
}

export function trackTouch(
  state: TrackerState,
  input: TouchInput,
  context: TrackerContext,
): Transition {
  'worklet';
  if (isRejectedInput(state, input)) return { state, events: [] };
  if (input.phase === 'down') return trackDown(state, input, context);
  if (input.phase === 'move') return trackMove(state, input.pointer, context);
  if (input.phase === 'up') return trackUp(state, input.pointer);
  if (state.mode === 'idle') return { state, events: [] };
  // Both systems cancel a touch once they recognize it as a palm.
  return { state: { mode: 'idle' }, events: [...revertTouch(state, context), { type: 'end' }] };
}
