import { getCenter } from '../../../geometry/bounds';
import { ELEMENT_DEFINITIONS } from '../../../notation/elementTypes';
import { getGlyph, type Glyph } from '../../../notation/glyphs';
import type { NodeShape } from '../../scene/shapes';
import { ensureContrast, isGrayColor } from '../colorMath';
import type { Painter } from '../painter';
import { getNodeStyle, type NodeStyle } from '../styles/nodeStyles';
import { drawNote, drawTabbedBox } from './drawAnnotations';
import { drawBox } from './drawBox';
import { drawImageFigure } from './drawImages';
import { drawSymbol } from './drawSymbol';

const MIN_JUNCTION_CONTRAST = 2;
const VIEW_GLYPH: Glyph = {
  stroke: 'M10 3L18 7L10 11L2 7ZM2 10.5L10 14.5L18 10.5M2 14L10 18L18 14',
};

function drawJunction(painter: Painter, { nodeType, bounds, style }: NodeShape): void {
  const { connectorStroke, canvasBackground } = painter.colors;
  const hex = style?.fillColor?.hex;
  // Tools state black or white for a junction that has no colour of its own.
  const color =
    hex && !isGrayColor(hex)
      ? ensureContrast(hex, canvasBackground, MIN_JUNCTION_CONTRAST)
      : connectorStroke;
  painter.drawCircle(getCenter(bounds), Math.min(bounds.width, bounds.height) / 2, {
    fill: nodeType === 'AndJunction' ? color : canvasBackground,
    stroke: { color, width: 1.5 },
  });
}

/** A sketch's stick figure, with its label below it. */
function drawActor(painter: Painter, shape: NodeShape, style: NodeStyle): void {
  const label = { ...style.label, align: 'center', verticalAlign: 'bottom' } as const;
  drawSymbol(painter, shape, { ...style, label }, 'actor');
}

export function drawNode(painter: Painter, shape: NodeShape): void {
  const { nodeType } = shape;
  if (nodeType === 'AndJunction' || nodeType === 'OrJunction') return drawJunction(painter, shape);
  const style = getNodeStyle(shape, painter.colors);
  if (style.figure === 'image') return drawImageFigure(painter, shape, style);
  if (style.figure === 'actor') return drawActor(painter, shape, style);
  if (nodeType === 'note') return drawNote(painter, shape, style);
  if (nodeType === 'viewReference') return drawBox(painter, shape, style, 'square', VIEW_GLYPH);

  const isSymbol = style.figure === 'symbol';
  if (isSymbol && (nodeType === 'group' || nodeType === 'Grouping'))
    return drawTabbedBox(painter, shape, style);
  if (nodeType === 'group') return drawBox(painter, shape, style, 'square');
  const { corner, glyph } = ELEMENT_DEFINITIONS[nodeType];
  if (isSymbol) drawSymbol(painter, shape, style, glyph);
  else drawBox(painter, shape, style, corner, getGlyph(glyph));
}
