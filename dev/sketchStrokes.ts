import { getCenter, type Bounds, type Point } from '../src/geometry/bounds';
import { getDistance, getSegments, interpolatePoint } from '../src/geometry/polyline';

const POINT_SPACING = 20;

/** A stroke through `corners`, with points as dense as a quick hand leaves them. */
export function tracePath(...corners: Point[]): Point[] {
  const points = getSegments(corners).flatMap(([start, end]) => {
    const stepCount = Math.ceil(getDistance(start, end) / POINT_SPACING);
    return Array.from({ length: stepCount }, (_, index) =>
      interpolatePoint(start, end, (index + 1) / stepCount),
    );
  });
  return [...corners.slice(0, 1), ...points];
}

function getOutline({ x, y, width, height }: Bounds): Point[] {
  return [
    { x, y },
    { x: x + width, y: y + 2 },
    { x: x + width - 2, y: y + height },
    { x: x + 2, y: y + height - 2 },
    { x: x + 1, y: y + 4 },
  ];
}

export function traceBox(bounds: Bounds): Point[] {
  return tracePath(...getOutline(bounds));
}

export function traceBoxSides(bounds: Bounds): Point[][] {
  return getSegments(getOutline(bounds)).map((side) => tracePath(...side));
}

export function traceEllipse(bounds: Bounds, turnCount = 1): Point[] {
  const pointsPerTurn = 24;
  const { x, y } = getCenter(bounds);
  return Array.from({ length: Math.round(turnCount * pointsPerTurn) + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointsPerTurn;
    return {
      x: x + (bounds.width / 2) * Math.cos(angle),
      y: y + (bounds.height / 2) * Math.sin(angle),
    };
  });
}

/** Seven passes up and down, from left to right. */
export function traceScribble({ x, y, width, height }: Bounds): Point[] {
  const passCount = 7;
  return tracePath(
    ...Array.from({ length: passCount + 1 }, (_, index) => ({
      x: x + (width * index) / passCount,
      y: y + (index % 2) * height,
    })),
  );
}
