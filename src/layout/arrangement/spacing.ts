import type { Bounds } from '../../geometry/bounds';
import { NODE_FONT_SIZE } from '../../model/appearance/fontSizes';
import { listLabelSizes } from '../labels/labelSizes';
import { getWrappedSize, measureText } from '../labels/textMetrics';
import type { LayoutEdge, LayoutNode } from '../layoutGraph';

/** Holds an arrowhead at each end and three parallel segments between them. */
export const CONNECTED_GAP = 60;
const UNCONNECTED_GAP = 20;
/** Added for each unit of `segmentsPerGap`. It is two tracks, because central gaps exceed the mean. */
const GAP_PER_SEGMENT = 20;
const MAX_GAP = 180;

const LINE_HEIGHT = 16;
const MAX_NAME_LINE_COUNT = 3;
const NAME_MARGIN = 24;
const GLYPH_WIDTH = 40;
const LABEL_MARGIN = 36;

function getCellDistance(first: Bounds, second: Bounds): number {
  return Math.abs(first.x - second.x) + Math.abs(first.y - second.y);
}

/** The gap between columns and between rows. It grows with the mean number of routes per gap. */
export function getBaseGap(edges: readonly LayoutEdge[], cellCount: number): number {
  if (edges.length === 0) return UNCONNECTED_GAP;
  const routeLength = edges.reduce(
    (sum, { source, target }) => sum + Math.max(0, getCellDistance(source.cells, target.cells) - 1),
    0,
  );
  const segmentsPerGap = Math.floor(routeLength / (2 * cellCount));
  return Math.min(MAX_GAP, CONNECTED_GAP + GAP_PER_SEGMENT * segmentsPerGap);
}

/** The gap that a column needs before it for the labels between it and the previous column. */
export function getLabelGaps(edges: readonly LayoutEdge[]): Map<number, number> {
  const gaps = new Map<number, number>();
  for (const { connection, source, target, label } of edges) {
    const [left, right] = source.cells.x < target.cells.x ? [source, target] : [target, source];
    const column = right.cells.x;
    if (!label || left.cells.x + left.cells.width !== column) continue;
    const [size] = listLabelSizes({ label, style: connection.style });
    const gap = Math.min(MAX_GAP, (size?.width ?? 0) + LABEL_MARGIN);
    gaps.set(column, Math.max(gaps.get(column) ?? 0, gap));
  }
  return gaps;
}

/** The room above the children for the name of `container`, at its current width. */
export function getHeaderHeight({ name, width }: LayoutNode): number {
  const { lineCount } = getWrappedSize(measureText(name), NODE_FONT_SIZE, width - GLYPH_WIDTH);
  return NAME_MARGIN + LINE_HEIGHT * Math.min(lineCount, MAX_NAME_LINE_COUNT);
}
