import type { Point } from '../../src/geometry/bounds';
import { WINDOW_SIZES, type AppDriver } from './appDriver';

/** Real touches on a running presentation. */
export function createPresentationDriver(app: AppDriver) {
  const { width, height } = WINDOW_SIZES[app.size];
  const getPoint = (offsetX: number, offsetY = 0): Point => ({
    x: width / 2 + offsetX,
    y: height / 2 + offsetY,
  });

  return {
    getPoint,
    waitForTitle: (name: string) =>
      app.page.getByRole('heading', { name, exact: true }).last().waitFor(),
    swipeToNext: () => app.touch.dragBetween(getPoint(120), getPoint(-120)),
    swipeToPrevious: () => app.touch.dragBetween(getPoint(-120), getPoint(120)),
    pinchOpen: () =>
      app.touch.dragTwoFingers([getPoint(-40), getPoint(-100)], [getPoint(40), getPoint(100)]),
    waitForControlsToFade: () =>
      app.page.getByRole('button', { name: 'End presentation' }).waitFor({ state: 'detached' }),

    /** Waits for the controls to fade first, so that they stay for their whole duration. */
    async showControls() {
      await this.waitForControlsToFade();
      await app.touch.tapAt(getPoint(0));
      await app.page.getByRole('button', { name: 'End presentation' }).waitFor();
    },
  };
}
