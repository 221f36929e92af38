import type { Bounds, Point, Size } from '../../geometry/bounds';
import { getDistance, getSegments, locateOnPolyline } from '../../geometry/polyline';
import { ANCHORS, TEXT_ALIGNMENTS, TEXT_POSITIONS } from '../../model/appearance/style';
import type { Anchor, TextAlignment, TextPosition } from '../../model/appearance/style';
import { CONNECTION_FONT_SIZE, getFontSize } from './fontSizes';
import type { ConnectionShape } from './shapes';

/** The room for a label that is drawn outside its shape, at the default font size. */
export const OUTER_LABEL_SIZE = { width: 150, height: 44 };
const MIN_LABEL_WIDTH = 72;
const LABEL_WIDTH_STEP = 8;
const LABEL_GAP = 4;
const LINE_HEIGHT = 14;
const MAX_LINE_COUNT = 12;
/** How far along the line a label at one end starts, which clears the marker there. */
const END_DISTANCE = 14;

/** The box that a connection's label can fill, and the side of it that faces the line. */
export interface LabelPlacement {
  box: Bounds;
  align: TextAlignment;
  verticalAlign: TextPosition;
}

type LabeledRoute = Pick<ConnectionShape, 'route' | 'label' | 'labelFraction' | 'style'>;

function getFraction({ route, labelFraction, style }: LabeledRoute): number {
  const { labelPosition = 'middle' } = style ?? {};
  if (labelPosition === 'middle') return labelFraction;
  const length = getSegments(route).reduce((sum, segment) => sum + getDistance(...segment), 0);
  const fraction = Math.min(END_DISTANCE / (length || 1), 0.5);
  return labelPosition === 'source' ? fraction : 1 - fraction;
}

/** The point on the line that its label belongs to. */
export function getLabelPoint(shape: LabeledRoute): Point {
  return locateOnPolyline(shape.route, getFraction(shape)).point;
}

/** A label at one end lies beside the line, and grows away from the node. */
function getEndAnchor(end: Point, inner: Point): Anchor {
  const isRightward = inner.x > end.x;
  const isDownward = inner.y > end.y;
  if (Math.abs(inner.x - end.x) >= Math.abs(inner.y - end.y)) {
    if (inner.y < end.y - 1) return isRightward ? 'bottomRight' : 'bottomLeft';
    return isRightward ? 'topRight' : 'topLeft';
  }
  if (inner.x > end.x + 1) return isDownward ? 'bottomLeft' : 'topLeft';
  return isDownward ? 'bottomRight' : 'topRight';
}

function getMaxSize({ label, style }: LabeledRoute): Size {
  const scale = Math.max(getFontSize(style?.font, CONNECTION_FONT_SIZE) / CONNECTION_FONT_SIZE, 1);
  const lineCount = label.split('\n', MAX_LINE_COUNT).length;
  const height = Math.max(OUTER_LABEL_SIZE.height, (lineCount + 1) * LINE_HEIGHT);
  return { width: OUTER_LABEL_SIZE.width * scale, height: height * scale };
}

function placeAtAnchor(point: Point, { width, height }: Size, anchor: Anchor): LabelPlacement {
  const column = ANCHORS.indexOf(anchor) % 3;
  const row = Math.floor(ANCHORS.indexOf(anchor) / 3);
  const getOffset = (index: number, length: number) =>
    (index - 1) * (length / 2 + LABEL_GAP) - length / 2;
  return {
    box: {
      x: point.x + getOffset(column, width),
      y: point.y + getOffset(row, height),
      width,
      height,
    },
    align: TEXT_ALIGNMENTS[2 - column] ?? 'center',
    verticalAlign: TEXT_POSITIONS[2 - row] ?? 'middle',
  };
}

/**
 * The only rule for where a connection's label is. Unless the style says otherwise, it sits above
 * a horizontal segment and on top of any other.
 */
export function placeConnectionLabel(shape: LabeledRoute): LabelPlacement {
  const { labelPosition, labelAnchor = 'center' } = shape.style ?? {};
  const { point, segment } = locateOnPolyline(shape.route, getFraction(shape));
  const [start, end] = segment;
  const size = getMaxSize(shape);
  if (labelPosition === 'source') return placeAtAnchor(point, size, getEndAnchor(start, end));
  if (labelPosition === 'target') return placeAtAnchor(point, size, getEndAnchor(end, start));
  if (labelAnchor !== 'center' || Math.abs(start.y - end.y) >= 1)
    return placeAtAnchor(point, size, labelAnchor);

  // Whole steps let the label keep its cached layout while the segment is dragged longer.
  const freeWidth = (Math.floor(getDistance(start, end) / LABEL_WIDTH_STEP) - 1) * LABEL_WIDTH_STEP;
  const width = Math.min(Math.max(freeWidth, MIN_LABEL_WIDTH), size.width);
  return placeAtAnchor(point, { ...size, width }, 'top');
}
