import { expandBounds } from '../../geometry/bounds';
import type { Frame } from '../frame';
import { findMark } from '../marks';
import { dimPainter } from './dimPainter';
import { drawMarkedShape } from './drawMarks';
import { drawShape } from './drawShape';
import type { Painter } from './painter';

const GHOST_STRENGTH = 0.65;
const OUTLINE_MARGIN = 4;

/** Draws each ghost dimmed, and each node in a dashed outline. A marked ghost is drawn with its mark instead. */
export function drawGhosts(painter: Painter, { ghosts = [], zoom, marks, scene }: Frame): void {
  const dimmedPainter = dimPainter(painter, GHOST_STRENGTH);
  const unit = 1 / zoom;
  const stroke = { color: painter.colors.accent, width: 1.5 * unit, dash: [5 * unit, 4 * unit] };
  for (const shape of ghosts) {
    if (marks && findMark(marks, scene.model, shape.id)) {
      drawMarkedShape(painter, shape, scene.model, marks);
      continue;
    }
    drawShape(dimmedPainter, shape);
    if (shape.kind === 'node')
      painter.drawRectangle(expandBounds(shape.bounds, OUTLINE_MARGIN), 2 * OUTLINE_MARGIN, {
        stroke,
      });
  }
}
