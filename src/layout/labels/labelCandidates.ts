import type { Bounds, Point, Size } from '../../geometry/bounds';
import {
  getDistance,
  getPolylineLength,
  getSegments,
  locateOnPolyline,
  type Segment,
} from '../../geometry/polyline';
import { ANCHORS, type Anchor } from '../../model/appearance/style';
import { isSignLabel, listLabelSizes, type LabelText } from './labelSizes';

/** Between a label and the line that it lies beside. It clears the width of an arrowhead. */
export const LABEL_GAP = 5;
/** How far along the line a label at one end starts, which clears the marker there. */
const END_DISTANCE = 14;
const SAMPLE_SPACING = 12;
const MAX_SAMPLES_PER_HALF_SEGMENT = 4;
const MAX_SAMPLE_COUNT = 24;

// Costs are in units of distance along the route, from the preferred point.
const ALTERNATIVE_ANCHOR_COST = 12;
const NARROWER_SIZE_COST = 20;
/** Below the cost of covering a node, so that any free position is preferred to that. */
const MAX_DISTANCE_COST = 160;
/** Exceeds the cost of one crossing line, which therefore leaves a stated position as it is. */
const STATED_POSITION_COST = 120;

export interface LabeledLine extends LabelText {
  id: string;
  route: readonly Point[];
  /** Where a label in the middle belongs, as a fraction of the route's length. */
  labelFraction: number;
}

/** Relative to the route, so it stays valid while the route is dragged or animated. */
export interface LabelPlacement extends Size {
  /** The point on the route, as a fraction of its length. */
  fraction: number;
  /** Where the label lies, seen from that point. */
  anchor: Anchor;
}

export interface LabelCandidate {
  placement: LabelPlacement;
  point: Point;
  /** The cost of deviating from the preferred placement. */
  cost: number;
}

/** The column and row of `anchor`, each from 0 to 2. */
export function getAnchorCell(anchor: Anchor): { column: number; row: number } {
  const index = ANCHORS.indexOf(anchor);
  return { column: index % 3, row: Math.floor(index / 3) };
}

/** `point` is the point of the route at `placement.fraction`. */
export function getLabelBounds(point: Point, { anchor, width, height }: LabelPlacement): Bounds {
  const { column, row } = getAnchorCell(anchor);
  return {
    x: point.x + (column - 1) * (width / 2 + LABEL_GAP) - width / 2,
    y: point.y + (row - 1) * (height / 2 + LABEL_GAP) - height / 2,
    width,
    height,
  };
}

/** A label at one end lies beside the line, and extends away from the node. */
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

/** The anchors that suit the direction of a segment, the best first. */
function listSegmentAnchors([start, end]: Segment): Anchor[] {
  if (Math.abs(start.y - end.y) < 1) return ['top', 'bottom', 'center'];
  if (Math.abs(start.x - end.x) < 1) return ['center', 'right', 'left'];
  const isDescending = (end.x - start.x) * (end.y - start.y) > 0;
  return isDescending ? ['center', 'topRight', 'bottomLeft'] : ['center', 'topLeft', 'bottomRight'];
}

/** A sign on top of a dashed line looks like one of its dashes, so it goes beside the line. */
function listAnchors({ label }: LabeledLine, segment: Segment): Anchor[] {
  const anchors = listSegmentAnchors(segment);
  return isSignLabel(label) ? anchors.filter((anchor) => anchor !== 'center') : anchors;
}

function getPreferredFraction({ route, labelFraction, style }: LabeledLine): number {
  const { labelPosition = 'middle' } = style ?? {};
  if (labelPosition === 'middle') return labelFraction;
  const fraction = Math.min(END_DISTANCE / (getPolylineLength(route) || 1), 0.5);
  return labelPosition === 'source' ? fraction : 1 - fraction;
}

function getPreferredAnchor(line: LabeledLine, [start, end]: Segment): Anchor {
  const { labelPosition, labelAnchor = 'center' } = line.style ?? {};
  if (labelPosition === 'source') return getEndAnchor(start, end);
  if (labelPosition === 'target') return getEndAnchor(end, start);
  const [defaultAnchor = 'center'] = listAnchors(line, [start, end]);
  return labelAnchor === 'center' ? defaultAnchor : labelAnchor;
}

export function hasStatedPosition({ style = {} }: LabeledLine): boolean {
  const { labelPosition = 'middle', labelAnchor = 'center' } = style;
  return labelPosition !== 'middle' || labelAnchor !== 'center';
}

/** Where the style puts the label, or else above a horizontal segment and on top of any other. */
export function getPreferredCandidate(line: LabeledLine): LabelCandidate {
  const fraction = getPreferredFraction(line);
  const { point, segment } = locateOnPolyline(line.route, fraction);
  const [size = { width: 0, height: 0 }] = listLabelSizes(line);
  const placement = { ...size, fraction, anchor: getPreferredAnchor(line, segment) };
  return { placement, point, cost: 0 };
}

/** Distances along `route`: the middle of each segment, and points at both sides of it. */
function listSampleDistances(route: readonly Point[]): number[] {
  const distances: number[] = [];
  let start = 0;
  for (const segment of getSegments(route)) {
    const halfLength = getDistance(...segment) / 2;
    const spacing = Math.max(SAMPLE_SPACING, halfLength / (MAX_SAMPLES_PER_HALF_SEGMENT + 0.5));
    distances.push(start + halfLength);
    for (let offset = spacing; offset < halfLength; offset += spacing)
      distances.push(start + halfLength - offset, start + halfLength + offset);
    start += 2 * halfLength;
  }
  return distances;
}

/** The anchors and sizes at each point of the route, the points nearest to the preferred one first. */
export function* generateAlternatives(line: LabeledLine): Generator<LabelCandidate[]> {
  const length = getPolylineLength(line.route) || 1;
  const preferredDistance = getPreferredFraction(line) * length;
  const getOffset = (distance: number) => Math.abs(distance - preferredDistance);
  const distances = [...new Set([preferredDistance, ...listSampleDistances(line.route)])]
    .sort((first, second) => getOffset(first) - getOffset(second))
    .slice(0, MAX_SAMPLE_COUNT);
  const sizes = listLabelSizes(line);
  const baseCost = hasStatedPosition(line) ? STATED_POSITION_COST : 0;

  for (const distance of distances) {
    const fraction = distance / length;
    const { point, segment } = locateOnPolyline(line.route, fraction);
    const pointCost = baseCost + Math.min(Math.round(getOffset(distance)), MAX_DISTANCE_COST);
    yield listAnchors(line, segment).flatMap((anchor, anchorIndex) =>
      sizes.map(({ width, height }, sizeIndex) => ({
        placement: { width, height, fraction, anchor },
        point,
        cost: pointCost + anchorIndex * ALTERNATIVE_ANCHOR_COST + sizeIndex * NARROWER_SIZE_COST,
      })),
    );
  }
}
