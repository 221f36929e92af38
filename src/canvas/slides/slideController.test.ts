import { createHeadlessUiThread } from '../../../dev/headlessUiThread';
import { buildModel } from '../../../test/support/modelBuilder';
import { getFirstView } from '../../model/queries/queries';
import { createSlideController } from './slideController';
import { HOLD_DURATION_MS } from './slideGestures';

const SIZE = { width: 1000, height: 800 };
/** The only node is 140 x 60 at the origin. */
const FITTED = { x: -180, y: -170, zoom: 2 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openSlide(overrides = {}) {
  const model = buildModel({ elements: { Shop: { type: 'Node', x: 0, y: 0 } } });
  const props = {
    model,
    viewId: getFirstView(model).id,
    index: 1,
    slideCount: 3,
    size: SIZE,
    area: { x: 0, y: 0, ...SIZE },
    isPointerOn: false,
    isMotionReduced: false,
    onSwipe: jest.fn(),
    onTap: jest.fn(),
    onPointerMove: jest.fn(),
    ...overrides,
  };
  const slide = createHeadlessUiThread((host) => createSlideController(host, props));
  slide.controller.start(() => undefined);

  /** About the centre, from a span of 200. */
  function pinchTo(span) {
    const sendFingers = (phase, width) =>
      [-1, 1].forEach((side, id) =>
        slide.sendTouch(phase, { x: 500 + (side * width) / 2, y: 400 }, { id }),
      );
    sendFingers('down', 200);
    sendFingers('move', span);
    sendFingers('up', span);
    slide.runFrame();
  }

  const getPointerXs = () => props.onPointerMove.mock.calls.map(([point]) => point?.x);
  return { ...slide, props, pinchTo, getPointerXs };
}

it('centres a small view, enlarged to twice its size', () => {
  expect(openSlide().getViewport()).toEqual(FITTED);
});

it('fits the view again after a rotation', () => {
  const { controller, props, getViewport } = openSlide();
  const size = { width: 800, height: 1000 };

  controller.setProps({ ...props, size, area: { x: 0, y: 0, ...size } });

  expect(getViewport()).toEqual({ x: -130, y: -220, zoom: 2 });
});

it('reports a tap', () => {
  const { tapAt, props } = openSlide();

  tapAt({ x: 500, y: 400 });

  expect(props.onTap).toHaveBeenCalledTimes(1);
});

describe('a drag on a fitted view', () => {
  it.each([
    ['to the left asks for the next view', { x: 400, y: 400 }, [['next']]],
    ['to the right asks for the previous view', { x: 600, y: 400 }, [['previous']]],
    ['over a short distance asks for none', { x: 460, y: 400 }, []],
    ['downwards asks for none', { x: 400, y: 700 }, []],
  ])('%s', (_, end, expectedCalls) => {
    const { dragBetween, props } = openSlide();

    dragBetween({ x: 500, y: 400 }, end);

    expect(props.onSwipe.mock.calls).toEqual(expectedCalls);
  });

  it.each([
    ['moves the view with the finger', 1, -130],
    ['meets resistance on the last view', 2, -167.5],
  ])('%s', (_, index, expectedX) => {
    const { sendTouch, getViewport } = openSlide({ index });

    sendTouch('down', { x: 500, y: 400 });
    sendTouch('move', { x: 400, y: 400 });

    expect(getViewport().x).toBe(expectedX);
  });

  it('returns the view to the centre when no other follows', () => {
    const { dragBetween, runFrame, getViewport } = openSlide({ index: 2 });

    dragBetween({ x: 500, y: 400 }, { x: 200, y: 400 });
    runFrame();

    expect(getViewport()).toEqual(FITTED);
  });
});

describe('after a pinch', () => {
  it('a drag pans instead of changing the view', () => {
    const { pinchTo, dragBetween, getViewport, props } = openSlide();
    pinchTo(400);

    dragBetween({ x: 500, y: 400 }, { x: 300, y: 400 });

    expect(getViewport()).toEqual({ x: -5, y: -70, zoom: 4 });
    expect(props.onSwipe).not.toHaveBeenCalled();
  });

  it('the view is never smaller than fitted', () => {
    const { pinchTo, getViewport } = openSlide();

    pinchTo(50);

    expect(getViewport()).toEqual(FITTED);
  });
});

describe('the pointer', () => {
  it.each([
    ['a pencil', { isStylus: true }],
    ['a finger while Pointer is on', { isPointerOn: true }],
    ['a finger that has rested', { restMs: HOLD_DURATION_MS }],
  ])('follows %s, without moving a view that is zoomed in', (_, options) => {
    const { isStylus = false, isPointerOn = false, restMs = 0 } = options;
    const { pinchTo, sendTouch, getViewport, getPointerXs, props } = openSlide({ isPointerOn });
    pinchTo(400);
    props.onPointerMove.mockClear();

    sendTouch('down', { x: 500, y: 400 }, { isStylus });
    jest.advanceTimersByTime(restMs);
    sendTouch('move', { x: 200, y: 400 }, { isStylus });
    sendTouch('up', { x: 200, y: 400 }, { isStylus });

    expect(getPointerXs()).toEqual([500, 200, undefined]);
    expect(getViewport()).toEqual({ x: -55, y: -70, zoom: 4 });
  });

  it('does not appear during a slow swipe', () => {
    const { sendTouch, getPointerXs } = openSlide();

    sendTouch('down', { x: 500, y: 400 });
    sendTouch('move', { x: 470, y: 400 });
    jest.advanceTimersByTime(HOLD_DURATION_MS);

    expect(getPointerXs()).toEqual([]);
  });
});
