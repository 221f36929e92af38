import { toSurfacePoint } from '../../src/canvas/camera/viewportMath';
import { translatePoint, type Point } from '../../src/geometry/bounds';
import type { AppDriver } from './appDriver';
import { createCanvasDriver } from './canvasDriver';

/** Strokes in canvas coordinates, by pen or by finger. */
export function createSketchDriver(app: AppDriver, pointer: 'pen' | 'finger') {
  const canvas = createCanvasDriver(app);

  async function drawWindowStroke(points: Point[], onBeforeLift?: () => Promise<void>) {
    const end = points.at(-1);
    if (!end) throw new RangeError('points must not be empty');
    if (pointer === 'pen') await app.pen.startStroke(points);
    else
      for (const [index, point] of points.entries())
        await app.touch.dispatchTouches(index === 0 ? 'touchStart' : 'touchMove', [point]);
    await onBeforeLift?.();
    await (pointer === 'pen' ? app.pen.liftAt(end) : app.touch.dispatchTouches('touchEnd', []));
  }

  async function drawStrokes(strokes: Point[][], onBeforeLift?: () => Promise<void>) {
    const { viewport, origin } = await canvas.readSnapshot();
    const toWindowPoint = (point: Point) => translatePoint(toSurfacePoint(viewport, point), origin);
    for (const stroke of strokes) await drawWindowStroke(stroke.map(toWindowPoint), onBeforeLift);
  }

  return {
    drawStrokes,
    drawStroke: (stroke: Point[], onBeforeLift?: () => Promise<void>) =>
      drawStrokes([stroke], onBeforeLift),
  };
}

/** Taps a type or a button in the row beside what was just added. */
export async function tapInTypeRow(app: AppDriver, label: string): Promise<void> {
  await app.page.getByTestId('type-row').getByLabel(label, { exact: true }).tap();
}
