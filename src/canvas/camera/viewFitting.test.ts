import { fitView } from './viewFitting';
import { toSurfacePoint } from './viewportMath';

const AREA = { x: 0, y: 0, width: 1040, height: 740 };

/** The surface positions of the top-left and bottom-right corners of fitted content. */
function getFittedCorners(width, height, obstacles) {
  const viewport = fitView({ x: 0, y: 0, width, height }, AREA, obstacles);
  return [
    toSurfacePoint(viewport, { x: 0, y: 0 }),
    toSurfacePoint(viewport, { x: width, y: height }),
  ];
}

it('fits a view that needs a zoom of 1%', () => {
  expect(fitView({ x: 0, y: 0, width: 100_000, height: 100 }, AREA, {}).zoom).toBe(0.01);
});

it('fits a wide view below the legend', () => {
  const [topLeft] = getFittedCorners(2000, 1160, { legendSize: { width: 180, height: 120 } });

  expect(topLeft).toEqual({ x: 20, y: 140 });
});

it('fits a tall view beside the legend', () => {
  const [, bottomRight] = getFittedCorners(820, 700, { legendSize: { width: 180, height: 120 } });

  expect(bottomRight).toEqual({ x: 840, y: 720 });
});

it('moves a small view clear of the reserved strip, with room for a connect handle', () => {
  const [, bottomRight] = getFittedCorners(600, 100, { reservedWidth: 280 });

  expect(bottomRight.x).toBe(700);
});

it('moves a view clear of the reserved strip when no handle fits beside it', () => {
  const [, bottomRight] = getFittedCorners(720, 100, { reservedWidth: 280 });

  expect(bottomRight.x).toBe(740);
});

it('lets a large view use the reserved strip', () => {
  const [, bottomRight] = getFittedCorners(2000, 100, { reservedWidth: 280 });

  expect(bottomRight.x).toBe(1020);
});
