import { expandBounds, getCenter, type Bounds } from '../../../geometry/bounds';
import { DEFAULT_LEGEND } from '../../../model/appearance/styleDefaults';
import { ELEMENT_DEFINITIONS, isElementType } from '../../../notation/elementTypes';
import { getGlyph } from '../../../notation/glyphs';
import { getRelationshipLine } from '../../scene/lineNotation';
import type { NodeShape, ShapeLegendEntry } from '../../scene/shapes';
import { drawGlyph } from '../drawGlyph';
import { drawRelationshipLine } from '../drawRelationshipLine';
import type { Painter, TextStyle } from '../painter';
import type { NodeStyle } from '../styles/nodeStyles';
import { drawImage } from './drawImages';
import { insetBounds, PADDING } from './labelBoxes';

const ROW_HEIGHT = 22;
/** The row height below which a legend that overflows its note adds a column. */
const MIN_ROW_HEIGHT = 16;
const SAMPLE_WIDTH = 26;
const MAX_FONT_SIZE = 12;

/** The glyph of an element type or the line of a relationship type, centred in `area`. */
export function drawLegendSample(
  painter: Painter,
  { type, image }: ShapeLegendEntry,
  area: Bounds,
  color: string,
  isColored: boolean,
) {
  const { x, y } = getCenter(area);
  const tile = expandBounds({ x, y, width: 0, height: 0 }, area.height / 2 - 1.5);
  if (image) return drawImage(painter, image, expandBounds(tile, -1));
  if (!isElementType(type)) {
    const route = [area.x, area.x + area.width].map((endX) => ({ x: endX, y }));
    const stroke = { color, width: 1.1 };
    return drawRelationshipLine(painter, route, getRelationshipLine({ type }), stroke);
  }
  const { layer, glyph } = ELEMENT_DEFINITIONS[type];
  const { fill, stroke } = painter.colors.layers[layer];
  if (isColored) painter.drawRectangle(tile, 4, { fill });
  const glyphArea = expandBounds(tile, -2);
  drawGlyph(painter, getGlyph(glyph), glyphArea, glyphArea.width, isColored ? stroke : color);
}

/** The rows of a legend note, in columns that share its width. */
export function drawLegendEntries(
  painter: Painter,
  shape: NodeShape,
  entries: readonly ShapeLegendEntry[],
  style: NodeStyle,
): void {
  const { rowsPerColumn, colorScheme } = shape.style?.legend ?? DEFAULT_LEGEND;
  const area = insetBounds(shape.bounds, PADDING, PADDING, PADDING, PADDING);
  const fittingRowCount = Math.floor(area.height / MIN_ROW_HEIGHT);
  const rowCount = Math.max(Math.min(rowsPerColumn, fittingRowCount, entries.length), 1);
  const width = area.width / Math.ceil(entries.length / rowCount);
  const height = Math.min(ROW_HEIGHT, area.height / rowCount);
  const textStyle: TextStyle = {
    ...style.label,
    fontSize: Math.min(style.label.fontSize, MAX_FONT_SIZE),
    align: 'left',
    verticalAlign: 'middle',
  };
  entries.forEach((entry, index) => {
    const x = area.x + Math.floor(index / rowCount) * width;
    const row = { x, y: area.y + (index % rowCount) * height, width, height };
    const sampleArea = { ...row, width: SAMPLE_WIDTH };
    drawLegendSample(painter, entry, sampleArea, style.label.color, colorScheme !== 'none');
    painter
      .layOutText(entry.label, textStyle, [insetBounds(row, 0, 2, 0, SAMPLE_WIDTH + 4)])
      .draw();
  });
}
