import type { Point } from '../../geometry/bounds';
import { getDistance } from '../../geometry/polyline';
import type { Marker } from '../../notation/relationshipTypes';
import type { LineNotation } from '../scene/lineNotation';
import type { Painter, Stroke } from './painter';

/** In stroke widths. The round caps add one width to each dash. */
const DASH_PATTERNS = { solid: undefined, dashed: [3.6, 3.4], dotted: [0.7, 2.5] };
const DOT_RADIUS = 3.5;
/** A shorter segment has no reliable direction for a marker. */
const MIN_DIRECTION_LENGTH = 3;

/** The distance back from the tip, and the distance to the side. */
interface MarkerOffset {
  back: number;
  side: number;
}

interface MarkerFigure {
  outline: readonly MarkerOffset[];
  paint: 'open' | 'hollow' | 'filled';
  /** How far from the tip the line stops. */
  lineInset: number;
}

function createArrow(length: number, halfWidth: number, paint: MarkerFigure['paint']) {
  const outline = [
    { back: length, side: halfWidth },
    { back: 0, side: 0 },
    { back: length, side: -halfWidth },
  ];
  return { outline, paint, lineInset: paint === 'open' ? 0 : length };
}

function createDiamond(paint: MarkerFigure['paint']): MarkerFigure {
  return {
    outline: [
      { back: 0, side: 0 },
      { back: 8, side: 4.5 },
      { back: 16, side: 0 },
      { back: 8, side: -4.5 },
    ],
    paint,
    lineInset: 16,
  };
}

const MARKER_FIGURES: Record<Exclude<Marker, 'none' | 'dot'>, MarkerFigure> = {
  filledArrow: createArrow(10, 4.5, 'filled'),
  hollowTriangle: createArrow(12, 6.5, 'hollow'),
  openArrow: createArrow(9, 5, 'open'),
  smallOpenArrow: createArrow(6, 3.5, 'open'),
  halfArrow: {
    outline: [
      { back: 10, side: 6 },
      { back: 0, side: 0 },
    ],
    paint: 'open',
    lineInset: 0,
  },
  filledDiamond: createDiamond('filled'),
  hollowDiamond: createDiamond('hollow'),
};

/** `direction` is the unit vector from `tip` along the line. */
function getMarkerPoint(tip: Point, direction: Point, back: number, side: number): Point {
  return {
    x: tip.x + direction.x * back - direction.y * side,
    y: tip.y + direction.y * back + direction.x * side,
  };
}

/** Draws the marker at the start of `route`, and returns the part of the route that remains visible. */
function drawStartMarker(
  painter: Painter,
  route: readonly Point[],
  marker: Marker,
  stroke: Stroke,
): readonly Point[] {
  const tip = route[0];
  if (!tip || marker === 'none') return route;
  const nextIndex = route.findIndex((point) => getDistance(tip, point) >= MIN_DIRECTION_LENGTH);
  const next = route[nextIndex];
  if (!next) return route;

  const length = getDistance(tip, next);
  const direction = { x: (next.x - tip.x) / length, y: (next.y - tip.y) / length };
  if (marker === 'dot') {
    painter.drawCircle(getMarkerPoint(tip, direction, DOT_RADIUS, 0), DOT_RADIUS, {
      fill: stroke.color,
    });
    return route;
  }
  const { outline, paint, lineInset } = MARKER_FIGURES[marker];
  const points = outline.map(({ back, side }) => getMarkerPoint(tip, direction, back, side));
  if (paint === 'open') painter.drawPolyline(points, stroke);
  else painter.drawPolygon(points, { stroke, fill: paint === 'filled' ? stroke.color : undefined });
  return [getMarkerPoint(tip, direction, Math.min(lineInset, length), 0)].concat(
    route.slice(nextIndex),
  );
}

/** The line and both markers. */
export function drawRelationshipLine(
  painter: Painter,
  route: readonly Point[],
  { sourceMarker, targetMarker, lineStyle }: LineNotation,
  stroke: Stroke,
): void {
  const fromSource = drawStartMarker(painter, route, sourceMarker, stroke);
  const fromTarget = drawStartMarker(painter, fromSource.slice().reverse(), targetMarker, stroke);
  const dash = DASH_PATTERNS[lineStyle]?.map((length) => length * stroke.width);
  painter.drawPolyline(fromTarget, { color: stroke.color, width: stroke.width, dash });
}
