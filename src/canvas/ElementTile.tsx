import { ELEMENT_DEFINITIONS, type ElementType } from '../notation/elementTypes';
import { getGlyph } from '../notation/glyphs';
import { drawGlyph } from './drawing/drawGlyph';
import type { Painter } from './drawing/painter';
import { DrawnImage } from './DrawnImage';

const GLYPH_FRACTION = 0.6;
const CORNER_FRACTION = 0.18;

/** The type's glyph in its layer's stroke colour, on a tile of the layer's fill colour. */
export function ElementTile({ type, size = 44 }: { type: ElementType; size?: number }) {
  const bounds = { x: 0, y: 0, width: size, height: size };

  function drawTile(painter: Painter) {
    const { layer, glyph } = ELEMENT_DEFINITIONS[type];
    const { fill, stroke } = painter.colors.layers[layer];
    const margin = (size * (1 - GLYPH_FRACTION)) / 2;
    painter.drawRectangle(bounds, size * CORNER_FRACTION, { fill });
    drawGlyph(painter, getGlyph(glyph), { x: margin, y: margin }, size * GLYPH_FRACTION, stroke);
  }

  return <DrawnImage cacheKey={type} drawing={{ bounds, draw: drawTile }} />;
}
