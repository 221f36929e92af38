import { NO_VALUE_HEX, type PropertyLegend } from '../../analysis/heatMaps/heatMap';
import {
  expandBounds,
  translateBounds,
  type Bounds,
  type Point,
  type Size,
} from '../../geometry/bounds';
import { measureTextWidth } from '../../model/appearance/textWidth';
import { formatCount } from '../../model/wording/wording';
import { SPACING } from '../../theme/tokens';
import type { Painter, PortableDrawing, TextStyle } from './painter';
import { getThemedFill } from './styles/fillPalette';

const MIN_WIDTH = 120;
const MAX_WIDTH = 220;
const FONT_SIZE = 12;
const MAX_COLUMN_ENTRY_COUNT = 12;
const MAX_STRIP_ENTRY_COUNT = 8;
const MIN_COLUMN_AREA_WIDTH = 480;
const STRIP_PADDING = 6;
const PADDING = 10;
const ROW_HEIGHT = 20;
const SWATCH_SIZE = 12;
const LABEL_INDENT = SWATCH_SIZE + 6;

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

/** The boxes of the title and then of each row, relative to the card. */
interface LegendLayout extends Size {
  boxes: Bounds[];
}

function measureRows(title: string, rows: readonly LegendRow[]): number[] {
  return [
    measureTextWidth(title, 'bold') * FONT_SIZE,
    ...rows.map(({ label }) => LABEL_INDENT + measureTextWidth(label, 'regular') * FONT_SIZE),
  ];
}

function layOutColumn(rowWidths: readonly number[]): LegendLayout {
  const contentWidth = rowWidths.reduce((widest, rowWidth) => Math.max(widest, rowWidth));
  // The third padding is slack, so that rounding never truncates the widest row.
  const width = Math.min(Math.max(Math.ceil(contentWidth) + 3 * PADDING, MIN_WIDTH), MAX_WIDTH);
  const boxes = rowWidths.map((_, index) => ({
    x: PADDING,
    y: PADDING + index * ROW_HEIGHT,
    width: width - 2 * PADDING,
    height: ROW_HEIGHT,
  }));
  return { width, height: boxes.length * ROW_HEIGHT + 2 * PADDING, boxes };
}

/** Side by side, in as few lines as `width` allows. */
function layOutStrip(rowWidths: readonly number[], width: number): LegendLayout {
  let [x, y] = [PADDING, STRIP_PADDING];
  const boxes = rowWidths.map((rowWidth) => {
    const boxWidth = Math.min(Math.ceil(rowWidth) + PADDING, width - 2 * PADDING);
    if (x > PADDING && x + rowWidth > width - PADDING) [x, y] = [PADDING, y + ROW_HEIGHT];
    const box = { x, y, width: boxWidth, height: ROW_HEIGHT };
    x += boxWidth;
    return box;
  });
  return { width, height: y + ROW_HEIGHT + STRIP_PADDING, boxes };
}

function createDrawing(
  title: string,
  rows: readonly LegendRow[],
  { width, height, boxes }: LegendLayout,
  origin: Point,
): PortableDrawing {
  const bounds = { x: origin.x, y: origin.y, width, height };

  function drawRow(painter: Painter, box: Bounds, row: LegendRow | undefined): void {
    const style: TextStyle = {
      color: painter.colors.primaryText,
      fontSize: FONT_SIZE,
      weight: row ? 'regular' : 'bold',
      align: 'left',
      verticalAlign: 'middle',
    };
    const indent = row?.hex ? LABEL_INDENT : 0;
    const textBox = { ...box, x: box.x + indent, width: box.width - indent };
    painter.layOutText(row?.label ?? title, style, [textBox]).draw();
    if (!row?.hex) return;
    const y = box.y + (ROW_HEIGHT - SWATCH_SIZE) / 2;
    painter.drawRectangle({ x: box.x, y, width: SWATCH_SIZE, height: SWATCH_SIZE }, 3, {
      fill: getThemedFill(row.hex, painter.colors).fill,
      stroke: { color: painter.colors.mutedText, width: 0.75 },
    });
  }

  return {
    bounds,
    draw(painter) {
      painter.drawRectangle(expandBounds(bounds, -0.5), 12, {
        fill: painter.colors.surfaceBackground,
        stroke: { color: painter.colors.border, width: 1 },
      });
      boxes.forEach((box, index) =>
        drawRow(painter, translateBounds(box, origin), rows[index - 1]),
      );
    },
  };
}

/** The legend in print, which lists every entry. */
export function createLegendDrawing(legend: PropertyLegend, origin: Point): PortableDrawing {
  const { propertyName } = legend;
  const rows = getLegendRows(legend);
  return createDrawing(propertyName, rows, layOutColumn(measureRows(propertyName, rows)), origin);
}

/** The card on the canvas. In a narrow area a column would cover the diagram, so it is a strip along the top. */
export function createScreenLegendDrawing(
  legend: PropertyLegend,
  areaWidth: number,
  origin: Point = { x: 0, y: 0 },
): PortableDrawing {
  const isStrip = areaWidth >= MIN_WIDTH && areaWidth < MIN_COLUMN_AREA_WIDTH;
  const rows = getShownRows(legend, isStrip ? MAX_STRIP_ENTRY_COUNT : MAX_COLUMN_ENTRY_COUNT);
  const rowWidths = measureRows(legend.propertyName, rows);
  const layout = isStrip
    ? layOutStrip(rowWidths, Math.floor(areaWidth) - 2 * SPACING.md)
    : layOutColumn(rowWidths);
  return createDrawing(legend.propertyName, rows, layout, origin);
}

/** The size of the legend's card on screen with its margin, which a fitted view keeps clear of. */
export function getLegendClearance(legend: PropertyLegend, areaWidth: number): Size {
  return expandBounds(createScreenLegendDrawing(legend, areaWidth).bounds, SPACING.md / 2);
}
