import type { BBox } from 'rbush';

import { EMPTY_BOUNDS, expandBounds, getUnionBounds, type Bounds } from '../../geometry/bounds';
import { toIndexBox } from '../../geometry/indexBox';
import { getPolylineLength } from '../../geometry/polyline';
import { hasStatedPosition, LABEL_GAP, type LabeledLine } from './labelCandidates';
import {
  createLabelObstacle,
  getNodeExtent,
  listNodeObstacles,
  listRouteObstacles,
  MARKER_LENGTH,
  type LabelObstacle,
  type ObstacleNode,
} from './labelObstacles';
import { listLabelSizes } from './labelSizes';
import type { LabelResult } from './placeLabel';

/** A node or a drawn connection, with or without a label. */
export type LabelLayoutItem = ObstacleNode | LabeledLine;

export interface Label {
  line: LabeledLine;
  /** A label avoids those with a lower value, and ignores the others. */
  priority: number;
  /** Contains the label's obstacle at any placement. Computed on first use. */
  range: BBox | undefined;
  isQueued: boolean;
  placed: PlacedLabel | undefined;
}

/** Its box is the area that the label searched. */
export interface PlacedLabel extends BBox {
  label: Label;
  result: LabelResult;
  obstacle: LabelObstacle;
}

/** The cached obstacles and label of an item. */
export interface LayoutEntry {
  item: LabelLayoutItem;
  /** Contains `obstacles`. */
  box: BBox;
  /** Listed on first use, because most items are near no label. */
  obstacles: LabelObstacle[] | undefined;
  label: Label | undefined;
}

function getRouteBounds({ route }: LabeledLine): Bounds {
  return getUnionBounds(route) ?? EMPTY_BOUNDS;
}

/** Stated positions go first, and then the shortest routes, which have the fewest alternatives. */
function createLabel(line: LabeledLine): Label {
  const priority = hasStatedPosition(line) ? 0 : getPolylineLength(line.route);
  return { line, priority, range: undefined, isQueued: false, placed: undefined };
}

export function compareLabels(first: Label, second: Label): number {
  return first.priority - second.priority || (first.line.id < second.line.id ? -1 : 1);
}

export function createLayoutEntry(item: LabelLayoutItem): LayoutEntry {
  const isLine = 'route' in item;
  const extent = isLine ? expandBounds(getRouteBounds(item), MARKER_LENGTH) : getNodeExtent(item);
  const label = isLine && item.label !== '' ? createLabel(item) : undefined;
  return { item, box: toIndexBox(extent), obstacles: undefined, label };
}

export function getObstacles(entry: LayoutEntry): LabelObstacle[] {
  const { item } = entry;
  entry.obstacles ??=
    'route' in item ? listRouteObstacles(item.id, item.route) : listNodeObstacles(item);
  return entry.obstacles;
}

export function getLabelRange(label: Label): BBox {
  if (label.range) return label.range;
  const sizes = listLabelSizes(label.line);
  const marginX = Math.max(...sizes.map(({ width }) => width)) + LABEL_GAP;
  const marginY = Math.max(...sizes.map(({ height }) => height)) + LABEL_GAP;
  const { x, y, width, height } = getRouteBounds(label.line);
  label.range = createLabelObstacle(label.line.id, {
    x: x - marginX,
    y: y - marginY,
    width: width + 2 * marginX,
    height: height + 2 * marginY,
  });
  return label.range;
}
