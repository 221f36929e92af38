import { setTimeout } from 'node:timers/promises';
import type { CDPSession } from 'playwright-core';

import type { Point } from '../../src/geometry/bounds';

const MOVE_STEP_COUNT = 8;
const LONG_PRESS_DURATION_MS = 900;

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Real touch events, in window coordinates. */
export function createTouchInput(session: CDPSession) {
  let isFingerDown = false;

  async function dispatchTouches(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    isFingerDown = points.length > 0;
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  }

  async function moveFingers(paths: [from: Point, to: Point][]) {
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      await dispatchTouches(
        'touchMove',
        paths.map(([from, to]) => interpolatePoint(from, to, step / MOVE_STEP_COUNT)),
      );
    }
  }

  /** All events are queued at once, so a slow machine does not stretch a tap into a long press. */
  async function tapAt(point: Point, tapCount = 1) {
    await Promise.all(
      Array.from({ length: tapCount }, () => [
        dispatchTouches('touchStart', [point]),
        dispatchTouches('touchEnd', []),
      ]).flat(),
    );
  }

  return {
    dispatchTouches,
    moveFingers,
    tapAt,

    async liftFingers() {
      if (isFingerDown) await dispatchTouches('touchEnd', []);
    },

    doubleTapAt: (point: Point) => tapAt(point, 2),

    async longPressAt(point: Point) {
      await dispatchTouches('touchStart', [point]);
      await setTimeout(LONG_PRESS_DURATION_MS);
      await dispatchTouches('touchEnd', []);
    },

    async dragBetween(from: Point, to: Point, { isAfterLongPress = false } = {}) {
      const start = dispatchTouches('touchStart', [from]);
      if (isAfterLongPress) await start.then(() => setTimeout(LONG_PRESS_DURATION_MS));
      await Promise.all([start, moveFingers([[from, to]])]);
      await dispatchTouches('touchEnd', []);
    },

    async dragTwoFingers(first: [from: Point, to: Point], second: [from: Point, to: Point]) {
      await dispatchTouches('touchStart', [first[0], second[0]]);
      await moveFingers([first, second]);
      await dispatchTouches('touchEnd', []);
    },
  };
}
