import { expandBounds } from '../../geometry/bounds';
import { applyOpacity } from './colorMath';
import type { Painter, TextLayout } from './painter';

const BACKGROUND_OPACITY = 0.92;

/** Keeps text readable over a line, a symbol or an image. */
export function drawBackedText(painter: Painter, text: TextLayout, backgroundHex: string): void {
  const fill = applyOpacity(backgroundHex, BACKGROUND_OPACITY);
  painter.drawRectangle(expandBounds(text.bounds, 1.5), 3, { fill });
  text.draw();
}
