import { expandBounds, type Point, type Size } from '../../geometry/bounds';
import type { PropertyLegend } from '../../model/appearance/propertyColoring';
import { SPACING } from '../../theme/tokens';
import { NO_VALUE_HEX } from '../scene/nodeShape';
import type { Painter, PortableDrawing, TextStyle } from './painter';
import { getThemedFill } from './styles/fillPalette';

const WIDTH = 168;
const PADDING = 10;
const ROW_HEIGHT = 20;
const SWATCH_SIZE = 12;

export function getLegendRows(legend: PropertyLegend): PropertyLegend['entries'] {
  const { entries, omittedValueCount } = legend;
  const value = omittedValueCount > 0 ? `${omittedValueCount} more, or none` : 'No value';
  return [...entries, { value, hex: NO_VALUE_HEX }];
}

export function createLegendDrawing(legend: PropertyLegend, origin: Point): PortableDrawing {
  const rows = getLegendRows(legend);
  const bounds = { ...origin, width: WIDTH, height: (rows.length + 1) * ROW_HEIGHT + 2 * PADDING };
  const left = origin.x + PADDING;

  function drawText(painter: Painter, text: string, rowIndex: number, indent: number) {
    const style: TextStyle = {
      color: painter.colors.primaryText,
      fontSize: 12,
      weight: rowIndex === 0 ? 'bold' : 'regular',
      align: 'left',
      verticalAlign: 'middle',
    };
    const y = origin.y + PADDING + rowIndex * ROW_HEIGHT;
    const box = { x: left + indent, y, width: WIDTH - 2 * PADDING - indent, height: ROW_HEIGHT };
    painter.layOutText(text, style, [box]).draw();
  }

  return {
    bounds,
    draw(painter) {
      const { surfaceBackground, border, mutedText } = painter.colors;
      painter.drawRectangle(expandBounds(bounds, -0.5), 12, {
        fill: surfaceBackground,
        stroke: { color: border, width: 1 },
      });
      drawText(painter, legend.propertyName, 0, 0);
      rows.forEach(({ value, hex }, index) => {
        const y = origin.y + PADDING + (index + 1) * ROW_HEIGHT + (ROW_HEIGHT - SWATCH_SIZE) / 2;
        painter.drawRectangle({ x: left, y, width: SWATCH_SIZE, height: SWATCH_SIZE }, 3, {
          fill: getThemedFill(hex, painter.colors).fill,
          stroke: { color: mutedText, width: 0.75 },
        });
        drawText(painter, value, index + 1, SWATCH_SIZE + 8);
      });
    },
  };
}

/** The size of the legend's card on screen with its margin, which a fitted view keeps clear of. */
export function getLegendClearance(legend: PropertyLegend): Size {
  return expandBounds(createLegendDrawing(legend, { x: 0, y: 0 }).bounds, SPACING.md / 2);
}
