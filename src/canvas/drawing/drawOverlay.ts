import type { IdMap } from '../../model/ids';
import {
  expandBounds,
  isOverlapping,
  translatePoint,
  type Bounds,
  type Point,
} from '../../geometry/bounds';
import type { Frame } from '../frame';
import { SELECTION_MARGIN, type Handle } from '../gestures/handles';
import type { Shape } from '../scene/shapes';
import { applyOpacity, WHITE } from './colorMath';
import { drawRelationshipLine } from './drawRelationshipLine';
import type { Painter } from './painter';
import { getConnectionStroke } from './styles/strokeStyles';

// `unit` is the length of one surface point in canvas coordinates.

const GUIDE_COLOR = '#E5489B';
const CONNECT_HANDLE_RADIUS = 14;
const PLUS_ARM_LENGTH = 5.5;

function drawOutline(painter: Painter, bounds: Bounds, unit: number): void {
  painter.drawRectangle(expandBounds(bounds, SELECTION_MARGIN * unit), 4 * unit, {
    stroke: { color: painter.colors.selectionStroke, width: 2 * unit },
  });
}

function drawSelection(painter: Painter, shape: Shape, unit: number): void {
  if (shape.kind === 'node') return drawOutline(painter, shape.bounds, unit);
  const { selectionStroke: color } = painter.colors;
  painter.drawPolyline(shape.route, { color: applyOpacity(color, 0.18), width: 7 * unit });
  const stroke = { ...getConnectionStroke(shape, painter.colors), color };
  drawRelationshipLine(painter, shape.route, shape.line, stroke);
}

function drawHighlightOutline(
  painter: Painter,
  shape: Shape,
  hex: string,
  opacity: number,
  unit: number,
) {
  if (shape.kind === 'connection') {
    const color = applyOpacity(hex, 0.3 * opacity);
    return painter.drawPolyline(shape.route, { color, width: 9 * unit });
  }
  painter.drawRectangle(expandBounds(shape.bounds, SELECTION_MARGIN * unit), 8 * unit, {
    fill: applyOpacity(hex, 0.1 * opacity),
    stroke: { color: applyOpacity(hex, opacity), width: 2.5 * unit },
  });
}

function drawRoundHandle(painter: Painter, point: Point, radius: number, unit: number): void {
  const stroke = { color: painter.colors.selectionStroke, width: (radius / 3) * unit };
  painter.drawCircle(point, radius * unit, { fill: WHITE, stroke });
}

function drawJoint(painter: Painter, point: Point, unit: number): void {
  painter.drawCircle(point, 22 * unit, {
    fill: applyOpacity(painter.colors.selectionStroke, 0.18),
  });
  drawRoundHandle(painter, point, 9.5, unit);
}

function drawConnectHandle(painter: Painter, point: Point, unit: number): void {
  const { success, canvasBackground } = painter.colors;
  const arm = PLUS_ARM_LENGTH * unit;
  painter.drawCircle(point, CONNECT_HANDLE_RADIUS * unit, {
    fill: success,
    stroke: { color: canvasBackground, width: 1.5 * unit },
  });
  for (const { x, y } of [
    { x: arm, y: 0 },
    { x: 0, y: arm },
  ]) {
    const ends = [translatePoint(point, { x: -x, y: -y }), translatePoint(point, { x, y })];
    painter.drawPolyline(ends, { color: WHITE, width: 2.2 * unit });
  }
}

function drawHandle(painter: Painter, { kind, point }: Handle, unit: number): void {
  switch (kind) {
    case 'connect':
      return drawConnectHandle(painter, point, unit);
    case 'joint':
      return drawJoint(painter, point, unit);
    case 'segment': {
      const fill = applyOpacity(painter.colors.selectionStroke, 0.7);
      return painter.drawCircle(point, 6 * unit, { fill });
    }
    case 'resize':
      return drawRoundHandle(painter, point, 6, unit);
    case 'end':
      return drawRoundHandle(painter, point, 4, unit);
  }
}

function drawDragFeedback(painter: Painter, frame: Frame, unit: number): void {
  const { selectionStroke, success } = painter.colors;
  const { outlines = [], guides = [], selectionRectangle, rubberBand, activeJoint } = frame;
  for (const guide of guides) painter.drawPolyline(guide, { color: GUIDE_COLOR, width: unit });
  for (const bounds of outlines) drawOutline(painter, bounds, unit);
  if (selectionRectangle) {
    // The margin makes the rectangle visible around the finger before it has moved.
    const isEmpty = selectionRectangle.width + selectionRectangle.height === 0;
    painter.drawRectangle(expandBounds(selectionRectangle, isEmpty ? 28 * unit : 0), 2 * unit, {
      fill: applyOpacity(selectionStroke, 0.1),
      stroke: { color: selectionStroke, width: unit },
    });
  }
  if (rubberBand) {
    painter.drawPolyline(rubberBand, { color: success, width: 2 * unit });
    drawConnectHandle(painter, rubberBand[1], unit);
  }
  if (activeJoint) drawJoint(painter, activeJoint, unit);
}

/** Highlights, the selection, its handles and the feedback of a drag, at a constant size on screen. */
export function drawOverlay(painter: Painter, frame: Frame, area: Bounds): void {
  const { accent, success } = painter.colors;
  const { highlight } = frame;
  const unit = 1 / frame.zoom;
  const previewShapes: IdMap<Shape> = new Map(frame.shapes?.map((shape) => [shape.id, shape]));
  const findVisibleShapes = (ids: readonly (string | undefined)[]) =>
    ids
      .flatMap((id) => previewShapes.get(id) ?? frame.scene.shapes.get(id) ?? [])
      .filter(({ bounds }) => isOverlapping(bounds, area));

  for (const shape of findVisibleShapes(highlight?.ids ?? []))
    drawHighlightOutline(painter, shape, accent, highlight?.opacity ?? 0, unit);
  for (const shape of findVisibleShapes([frame.targetId, frame.connectingSourceId]))
    drawHighlightOutline(painter, shape, success, 1, unit);
  for (const shape of findVisibleShapes(frame.selectedIds)) drawSelection(painter, shape, unit);
  for (const handle of frame.handles) drawHandle(painter, handle, unit);
  drawDragFeedback(painter, frame, unit);
}
