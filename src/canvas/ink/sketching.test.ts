import { traceBox, traceBoxSides, tracePath } from '../../../dev/sketchStrokes';
import {
  A_CENTER,
  C_CENTER,
  createCanvasHarness,
  EMPTY_POINT,
} from '../../../test/support/canvasHarness';
import type { Point } from '../../geometry/bounds';
import type { CanvasDelegate } from '../gestures/gestureContext';
import { LONG_PRESS_DELAY_MS } from '../gestures/gestureMachine';
import { NEXT_STROKE_TIMEOUT_MS } from './inkSession';

jest.useFakeTimers();

const ORIGIN = { x: 0, y: 0, zoom: 1 };
const BOX = { x: 100, y: 300, width: 140, height: 60 };
const BOX_INTENT = { kind: 'create', center: { x: 170, y: 330 } };
const STYLUS = { isStylus: true };
const PALM = { id: 1 };
const OFFSET_POINT = { x: EMPTY_POINT.x - 30, y: EMPTY_POINT.y };

function createSketchCanvas(delegate: Partial<CanvasDelegate> = {}) {
  const onSketch = jest.fn();
  const canvas = createCanvasHarness({ delegate: { ...delegate, onSketch } });
  canvas.renderFrame();
  return {
    ...canvas,
    getIntents: () => onSketch.mock.calls.flat(),
    drawStroke(points: Point[], pointer = STYLUS) {
      points.forEach((point, index) =>
        canvas.sendTouch(index === 0 ? 'down' : 'move', point, pointer),
      );
      canvas.sendTouch('up', points.at(-1), pointer);
    },
  };
}

describe('a stylus', () => {
  it('draws while JavaScript stalls', () => {
    const canvas = createSketchCanvas();
    canvas.blockJsThreadDuring(() => canvas.drawStroke(traceBox(BOX)));
    expect(canvas.getIntents()).toEqual([BOX_INTENT]);
  });

  it('draws from a node that is not selected', () => {
    const canvas = createSketchCanvas();
    canvas.drawStroke(tracePath(A_CENTER, C_CENTER));
    expect(canvas.getIntents()).toEqual([
      { kind: 'connect', sourceId: 'A-node', targetId: 'C-node' },
    ]);
  });

  it('draws after resting for the time of a long press', () => {
    const canvas = createSketchCanvas();
    canvas.sendTouch('down', BOX, STYLUS);
    jest.advanceTimersByTime(LONG_PRESS_DELAY_MS);
    canvas.drawStroke(traceBox(BOX));
    expect(canvas.getIntents()).toEqual([BOX_INTENT]);
  });

  it('selects a node with a tap and then drags it', () => {
    const canvas = createSketchCanvas();
    canvas.drawStroke([A_CENTER]);
    canvas.renderFrame();
    canvas.drawStroke(tracePath(A_CENTER, { x: 170, y: 330 }));
    expect(canvas.getBounds('A')).toMatchObject({ x: 100, y: 300 });
  });

  it('makes one stroke when two sources report it', () => {
    const canvas = createSketchCanvas();
    const phases = [
      ['down', A_CENTER],
      ['move', C_CENTER],
      ['up', C_CENTER],
    ] as const;
    for (const [phase, point] of phases)
      for (const id of [0, 1]) canvas.sendTouch(phase, point, { id, isStylus: true });
    expect(canvas.getIntents()).toHaveLength(1);
  });

  it('pans while the canvas is being read', () => {
    const canvas = createSketchCanvas({ isPanOnly: true });
    canvas.drawStroke(tracePath(EMPTY_POINT, OFFSET_POINT));
    expect(canvas.getViewport()).toEqual({ ...ORIGIN, x: 30 });
  });
});

describe('ink without a meaning', () => {
  it('waits for the further sides of a box', () => {
    const canvas = createSketchCanvas();
    for (const side of traceBoxSides(BOX)) {
      canvas.drawStroke(side);
      jest.advanceTimersByTime(NEXT_STROKE_TIMEOUT_MS - 1);
    }
    expect(canvas.getIntents()).toEqual([BOX_INTENT]);
  });

  it('fades at the timeout', () => {
    const canvas = createSketchCanvas();
    canvas.drawStroke(tracePath(EMPTY_POINT, OFFSET_POINT));
    expect(canvas.hasLastStrokeFaded()).toBe(false);
    jest.advanceTimersByTime(NEXT_STROKE_TIMEOUT_MS);
    expect(canvas.hasLastStrokeFaded()).toBe(true);
  });

  it('does not spoil the next box', () => {
    const canvas = createSketchCanvas();
    canvas.drawStroke(tracePath(EMPTY_POINT, OFFSET_POINT));
    canvas.drawStroke(traceBox(BOX));
    expect(canvas.getIntents()).toEqual([BOX_INTENT]);
  });
});

describe('a finger', () => {
  it('pans', () => {
    const canvas = createSketchCanvas();
    canvas.dragBetween(EMPTY_POINT, OFFSET_POINT);
    expect(canvas.getViewport()).toEqual({ ...ORIGIN, x: 30 });
  });

  it('draws with isSketching', () => {
    const canvas = createSketchCanvas({ isSketching: true });
    canvas.drawStroke(traceBox(BOX), { isStylus: false });
    expect(canvas.getIntents()).toEqual([BOX_INTENT]);
  });

  it('pinches with a late second finger just after a stylus stroke', () => {
    const canvas = createSketchCanvas();
    canvas.drawStroke([EMPTY_POINT]);
    canvas.sendTouch('down', OFFSET_POINT, { id: 1 });
    jest.advanceTimersByTime(400);
    canvas.drawStroke(tracePath({ x: 770, y: 600 }, { x: 670, y: 600 }), { isStylus: false });
    expect(canvas.getViewport().zoom).toBe(2);
  });

  it('discards its ink when a second finger starts a pinch', () => {
    const canvas = createSketchCanvas({ isSketching: true });
    canvas.sendTouch('down', A_CENTER);
    canvas.sendTouch('move', C_CENTER);
    canvas.sendTouch('down', EMPTY_POINT, { id: 1 });
    canvas.sendTouch('up', C_CENTER);
    expect(canvas.getIntents()).toEqual([]);
  });
});

describe('a palm', () => {
  function restPalm(canvas: ReturnType<typeof createSketchCanvas>): void {
    canvas.sendTouch('down', EMPTY_POINT, PALM);
    canvas.sendTouch('move', OFFSET_POINT, PALM);
  }

  it('neither pans nor pinches after the stylus', () => {
    const canvas = createSketchCanvas();
    canvas.sendTouch('down', A_CENTER, STYLUS);
    restPalm(canvas);
    canvas.sendTouch('move', C_CENTER, STYLUS);
    canvas.sendTouch('up', C_CENTER, STYLUS);
    canvas.sendTouch('move', EMPTY_POINT, PALM);
    expect(canvas.getViewport()).toEqual(ORIGIN);
  });

  it('has its pan reverted when the stylus lands', () => {
    const canvas = createSketchCanvas();
    restPalm(canvas);
    canvas.drawStroke(traceBox(BOX));
    expect(canvas.getViewport()).toEqual(ORIGIN);
    expect(canvas.getIntents()).toEqual([BOX_INTENT]);
  });

  it('has its pinch reverted when the system cancels it', () => {
    const canvas = createSketchCanvas();
    restPalm(canvas);
    canvas.sendTouch('down', { x: 950, y: 650 }, { id: 2 });
    canvas.sendTouch('move', { x: 990, y: 690 }, { id: 2 });
    canvas.sendTouch('cancel', OFFSET_POINT, PALM);
    expect(canvas.getViewport()).toEqual(ORIGIN);
  });

  it('has its pinch reverted when the stylus lands', () => {
    const canvas = createSketchCanvas();
    restPalm(canvas);
    canvas.sendTouch('down', { x: 950, y: 650 }, { id: 2 });
    canvas.sendTouch('move', { x: 990, y: 690 }, { id: 2 });
    canvas.drawStroke(traceBox(BOX));
    expect(canvas.getViewport()).toEqual(ORIGIN);
    expect(canvas.getIntents()).toEqual([BOX_INTENT]);
  });

  it('has its drag of a node discarded when the stylus lands', () => {
    const canvas = createSketchCanvas();
    const bounds = canvas.getBounds('A');
    canvas.sendTouch('down', A_CENTER, PALM);
    canvas.sendTouch('move', EMPTY_POINT, PALM);
    canvas.drawStroke(traceBox(BOX));
    canvas.sendTouch('up', EMPTY_POINT, PALM);
    expect(canvas.getBounds('A')).toEqual(bounds);
  });

  it('leaves the stroke intact when the system cancels it', () => {
    const canvas = createSketchCanvas();
    restPalm(canvas);
    canvas.sendTouch('down', A_CENTER, STYLUS);
    canvas.sendTouch('cancel', OFFSET_POINT, PALM);
    canvas.sendTouch('move', C_CENTER, STYLUS);
    canvas.sendTouch('up', C_CENTER, STYLUS);
    expect(canvas.getIntents()).toEqual([
      { kind: 'connect', sourceId: 'A-node', targetId: 'C-node' },
    ]);
  });
});
