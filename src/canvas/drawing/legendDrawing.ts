import { NO_VALUE_HEX, type PropertyLegend } from '../../analysis/heatMaps/heatMap';
import { expandBounds, type Point, type Size } from '../../geometry/bounds';
import { measureTextWidth } from '../../model/appearance/textWidth';
import { formatCount } from '../../model/wording/wording';
import { SPACING } from '../../theme/tokens';
import type { Painter, PortableDrawing, TextStyle } from './painter';
import { getThemedFill } from './styles/fillPalette';

const MIN_WIDTH = 120;
const MAX_WIDTH = 220;
const FONT_SIZE = 12;
const MAX_SCREEN_ENTRY_COUNT = 12;
const PADDING = 10;
const ROW_HEIGHT = 20;
const SWATCH_SIZE = 12;
const LABEL_INDENT = SWATCH_SIZE + 8;

interface LegendRow {
  label: string;
  /** Absent for a row without a swatch. */
  hex?: string;
}

/** The legend's own entries, and the one for elements without a value. */
export function getLegendRows({ entries }: PropertyLegend): PropertyLegend['entries'] {
  return [...entries, { label: 'No value', hex: NO_VALUE_HEX }];
}

function getShownRows(legend: PropertyLegend, maxEntryCount: number): LegendRow[] {
  const rows = getLegendRows({ ...legend, entries: legend.entries.slice(0, maxEntryCount) });
  const omittedCount = legend.entries.length - maxEntryCount;
  return omittedCount > 0 ? [...rows, { label: formatCount(omittedCount, 'more value') }] : rows;
}

function getCardWidth(title: string, rows: readonly LegendRow[]): number {
  const contentWidth = rows.reduce(
    (width, { label }) =>
      Math.max(width, LABEL_INDENT + measureTextWidth(label, 'regular') * FONT_SIZE),
    measureTextWidth(title, 'bold') * FONT_SIZE,
  );
  // The third padding is slack, so that rounding never truncates the widest row.
  return Math.min(Math.max(Math.ceil(contentWidth) + 3 * PADDING, MIN_WIDTH), MAX_WIDTH);
}

export function createLegendDrawing(
  legend: PropertyLegend,
  origin: Point,
  maxEntryCount = Infinity,
): PortableDrawing {
  const rows = getShownRows(legend, maxEntryCount);
  const width = getCardWidth(legend.propertyName, rows);
  const bounds = { ...origin, width, height: (rows.length + 1) * ROW_HEIGHT + 2 * PADDING };
  const left = origin.x + PADDING;

  function drawText(painter: Painter, text: string, rowIndex: number, indent: number) {
    const style: TextStyle = {
      color: painter.colors.primaryText,
      fontSize: FONT_SIZE,
      weight: rowIndex === 0 ? 'bold' : 'regular',
      align: 'left',
      verticalAlign: 'middle',
    };
    const y = origin.y + PADDING + rowIndex * ROW_HEIGHT;
    const box = { x: left + indent, y, width: width - 2 * PADDING - indent, height: ROW_HEIGHT };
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
      rows.forEach(({ label, hex }, index) => {
        drawText(painter, label, index + 1, hex ? LABEL_INDENT : 0);
        if (!hex) return;
        const y = origin.y + PADDING + (index + 1) * ROW_HEIGHT + (ROW_HEIGHT - SWATCH_SIZE) / 2;
        painter.drawRectangle({ x: left, y, width: SWATCH_SIZE, height: SWATCH_SIZE }, 3, {
          fill: getThemedFill(hex, painter.colors).fill,
          stroke: { color: mutedText, width: 0.75 },
        });
      });
    },
  };
}

/** The card on the canvas, which must leave room for the diagram. Print lists every entry. */
export function createScreenLegendDrawing(legend: PropertyLegend): PortableDrawing {
  return createLegendDrawing(legend, { x: 0, y: 0 }, MAX_SCREEN_ENTRY_COUNT);
}

/** The size of the legend's card on screen with its margin, which a fitted view keeps clear of. */
export function getLegendClearance(legend: PropertyLegend): Size {
  return expandBounds(createScreenLegendDrawing(legend).bounds, SPACING.md / 2);
}
