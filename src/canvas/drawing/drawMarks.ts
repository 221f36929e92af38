import { expandBounds, type Bounds, type Point } from '../../geometry/bounds';
import { locateOnPolyline } from '../../geometry/polyline';
import type { Model } from '../../model/records';
import type { Frame } from '../frame';
import { findMark, type Mark, type Marks } from '../marks';
import type { Shape } from '../scene/shapes';
import { dimPainter } from './dimPainter';
import { drawShape } from './drawShape';
import type { Painter } from './painter';

const OUTLINE_MARGIN = 5;
const BADGE_RADIUS = 11;
const BADGE_FONT_SIZE = 14;
/** Marks keep their size on screen down to this zoom, below which they would cover their nodes. */
const MIN_CONSTANT_SIZE_ZOOM = 0.5;

/** Draws the shape dimmed, or a connection in its mark's tone, where `marks` ask for that. */
export function drawMarkedShape(
  painter: Painter,
  shape: Shape,
  model: Model,
  marks: Marks | undefined,
): void {
  const mark = marks && findMark(marks, model, shape.id);
  const isDimmed = mark ? mark.isDimmed : marks?.isRestDimmed;
  const tintedShape =
    mark && shape.kind === 'connection'
      ? { ...shape, style: { ...shape.style, lineColor: { hex: painter.colors[mark.tone] } } }
      : shape;
  drawShape(isDimmed ? dimPainter(painter) : painter, tintedShape);
}

function drawOutline(painter: Painter, bounds: Bounds, mark: Mark, unit: number): void {
  const dash = mark.outline === 'dashed' ? [5 * unit, 5 * unit] : undefined;
  painter.drawRectangle(expandBounds(bounds, OUTLINE_MARGIN * unit), 7 * unit, {
    stroke: { color: painter.colors[mark.tone], width: 2.5 * unit, dash },
  });
}

function drawBadge(painter: Painter, center: Point, text: string, color: string, unit: number) {
  const { canvasBackground } = painter.colors;
  const radius = BADGE_RADIUS * unit;
  painter.drawCircle(center, radius, {
    fill: color,
    stroke: { color: canvasBackground, width: 1.5 * unit },
  });
  const box = expandBounds({ ...center, width: 0, height: 0 }, radius);
  const fontSize = Math.round(BADGE_FONT_SIZE * unit);
  painter
    .layOutText(
      text,
      {
        color: canvasBackground,
        fontSize,
        weight: 'bold',
        align: 'center',
        verticalAlign: 'middle',
      },
      [box],
    )
    .draw();
}

function getBadgeCenter(shape: Shape): Point {
  if (shape.kind === 'node') return { x: shape.bounds.x, y: shape.bounds.y };
  return locateOnPolyline(shape.route, shape.label ? 0.3 : 0.5).point;
}

/** The outlines and badges of the marked shapes in `area`, and of the marked ghosts. */
export function drawMarks(
  painter: Painter,
  { scene, marks, zoom, ghosts = [] }: Frame,
  area: Bounds,
): void {
  if (!marks) return;
  const unit = 1 / Math.max(zoom, MIN_CONSTANT_SIZE_ZOOM);
  const markedShapes = [...scene.findUnsortedShapes(area), ...ghosts].flatMap((shape) => {
    const mark = findMark(marks, scene.model, shape.id);
    return mark ? { shape, mark } : [];
  });
  for (const { shape, mark } of markedShapes) {
    if (mark.outline && shape.kind === 'node') drawOutline(painter, shape.bounds, mark, unit);
  }
  for (const { shape, mark } of markedShapes) {
    if (mark.badge)
      drawBadge(painter, getBadgeCenter(shape), mark.badge, painter.colors[mark.tone], unit);
  }
}
