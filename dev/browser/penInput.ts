import type { CDPSession } from 'playwright-core';

import type { Point } from '../../src/geometry/bounds';

/** Real pen events, in window coordinates. */
export function createPenInput(session: CDPSession) {
  async function dispatchPen(
    type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
    { x, y }: Point,
  ) {
    const isDown = type !== 'mouseReleased';
    await session.send('Input.dispatchMouseEvent', {
      type,
      x,
      y,
      pointerType: 'pen',
      button: 'left',
      buttons: isDown ? 1 : 0,
      force: isDown ? 0.5 : 0,
      clickCount: type === 'mouseMoved' ? 0 : 1,
    });
  }

  /** Leaves the pen down. Chromium would merge moves that are queued together. */
  async function startStroke(points: readonly Point[]) {
    for (const [index, point] of points.entries())
      await dispatchPen(index === 0 ? 'mousePressed' : 'mouseMoved', point);
  }

  const liftAt = (point: Point) => dispatchPen('mouseReleased', point);

  return { startStroke, liftAt };
}
