import type { Point } from '../../geometry/bounds';
import { GLYPH_GRID_SIZE, type Glyph } from '../../notation/glyphs';
import type { Painter } from './painter';

/** In units of the glyph grid. */
const STROKE_WIDTH = 1.35;
const DASH = [1.4, 2.6];

export function drawGlyph(
  painter: Painter,
  glyph: Glyph,
  origin: Point,
  size: number,
  color: string,
): void {
  const scale = size / GLYPH_GRID_SIZE;
  const stroke = { color, width: STROKE_WIDTH, dash: glyph.isDashed ? DASH : undefined };
  if (glyph.stroke) painter.drawSvgPath(glyph.stroke, origin, scale, { stroke });
  if (glyph.fill) painter.drawSvgPath(glyph.fill, origin, scale, { fill: color });
}
