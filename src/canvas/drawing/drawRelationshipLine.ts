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

/** Returns the distance from `tip` at which the line stops. */
function drawMarker(
  painter: Painter,
  marker: Exclude<Marker, 'none'>,
  tip: Point,
  direction: Point,
  stroke: Stroke,
): number {
  if (marker === 'dot') {
    const center = getMarkerPoint(tip, direction, DOT_RADIUS, 0);
    painter.drawCircle(center, DOT_RADIUS, { fill: stroke.color });
    return 0;
  }
  const { outline, paint, lineInset } = MARKER_FIGURES[marker];
  const points = outline.map(({ back, side }) => getMarkerPoint(tip, direction, back, side));
  if (paint === 'open') painter.drawPolyline(points, stroke);
  else painter.drawPolygon(points, { stroke, fill: paint === 'filled' ? stroke.color : undefined });
  return lineInset;
}

/** Draws the marker at the start of `route`, and removes the part of `route` that it covers. */
function drawStartMarker(painter: Painter, route: Point[], marker: Marker, stroke: Stroke): void {
  const tip = route[0];
  if (!tip || marker === 'none') return;
  for (let index = 1; index < route.length; index += 1) {
    const next = route[index] ?? tip;
    const length = getDistance(tip, next);
    if (length < MIN_DIRECTION_LENGTH) continue;
    const direction = { x: (next.x - tip.x) / length, y: (next.y - tip.y) / length };
    const lineInset = Math.min(drawMarker(painter, marker, tip, direction, stroke), length);
    if (lineInset > 0) route.splice(0, index, getMarkerPoint(tip, direction, lineInset, 0));
    return;
  }
}

/** The line and both markers. */
export function drawRelationshipLine(
  painter: Painter,
  route: readonly Point[],
  { sourceMarker, targetMarker, lineStyle }: LineNotation,
  stroke: Stroke,
): void {
  if (painter.isDetailOmitted) return painter.drawPolyline(route, stroke);
  const points = route.slice();
  drawStartMarker(painter, points, sourceMarker, stroke);
  drawStartMarker(painter, points.reverse(), targetMarker, stroke);
  const dash = DASH_PATTERNS[lineStyle]?.map((length) => length * stroke.width);
  painter.drawPolyline(points, dash ? { color: stroke.color, width: stroke.width, dash } : stroke);
}
