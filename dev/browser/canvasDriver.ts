import { setTimeout } from 'node:timers/promises';

import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/canvas/gestures/tapHandler';
import type { Bounds } from '../../src/geometry/bounds';
import type { Automation } from '../AutomationBridge';
import { createCanvasGestures, type CanvasSnapshot } from '../canvasGestures';
import type { AppDriver } from './appDriver';

declare const lintel: Automation;

const MEASUREMENT_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 100;

/** Real touches on the open canvas, which must be the most recently changed one. */
export function createCanvasDriver(app: AppDriver) {
  async function measureByTestId(testId: string): Promise<Bounds> {
    const locator = app.page.getByTestId(testId).filter({ visible: true }).last();
    const bounds = await locator.boundingBox();
    if (!bounds) throw new Error(`the view with testID ${testId} has no bounding box`);
    return bounds;
  }

  /** The canvas stores a viewport as soon as it has been laid out. */
  async function readSnapshot(): Promise<CanvasSnapshot> {
    const deadline = Date.now() + MEASUREMENT_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const origin = await measureByTestId('diagram-canvas');
      const area = await measureByTestId('diagram-visible-area');
      const model = await app.readModel();
      const { viewId, viewport } = await app.page.evaluate(async (canvasId) => {
        const editor = await lintel.stores.library.getState().openCanvas(canvasId);
        const { activeViewId, viewports } = editor.getState();
        return { viewId: activeViewId, viewport: viewports.get(activeViewId) };
      }, model.canvas.id);
      const visibleArea = { ...area, x: area.x - origin.x, y: area.y - origin.y };
      if (viewport) return { model, viewId, viewport, visibleArea, origin };
      await setTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(`the canvas stored no viewport within ${MEASUREMENT_TIMEOUT_MS} ms`);
  }

  return createCanvasGestures({
    ...app.touch,
    readSnapshot,
    // The page's own clock keeps this timer behind the canvas's, however slow the machine is.
    waitForDoubleTapTimeout: () =>
      app.page.evaluate(
        (timeoutMs) =>
          new Promise<void>((resolve) =>
            requestAnimationFrame(() => window.setTimeout(resolve, timeoutMs)),
          ),
        DOUBLE_TAP_TIMEOUT_MS,
      ),
  });
}
