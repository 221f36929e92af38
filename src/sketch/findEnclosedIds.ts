import {
  containsBounds,
  containsPoint,
  getArea,
  getCenter,
  getOverlapArea,
  type Bounds,
  type Point,
} from '../geometry/bounds';
import { getSegments, intersectsSegment } from '../geometry/polyline';
import type { InkStroke } from './ink';
import { getCore, type SketchNode, type SketchView } from './sketchView';

/** Three sides of a square make 0.75 turns around its centre. */
const MIN_TURN_COUNT = 0.82;
/** How much of a node's area must lie within the bounds of the loop. */
const MIN_COVERED_FRACTION = 0.7;

/** How many turns `stroke` makes around `center`, in either direction. */
function countTurns(stroke: InkStroke, center: Point): number {
  const getAngle = ({ x, y }: Point) => Math.atan2(y - center.y, x - center.x);
  const totalAngle = getSegments(stroke).reduce((sum, [start, end]) => {
    const step = getAngle(end) - getAngle(start);
    return sum + Math.atan2(Math.sin(step), Math.cos(step));
  }, 0);
  return Math.abs(totalAngle) / (2 * Math.PI);
}

function isEnclosed(
  { bounds }: SketchNode,
  strokes: readonly InkStroke[],
  inkBounds: Bounds,
): boolean {
  if (containsBounds(bounds, inkBounds) || !containsPoint(inkBounds, getCenter(bounds)))
    return false;
  if (getOverlapArea(bounds, inkBounds) < MIN_COVERED_FRACTION * getArea(bounds)) return false;
  const core = getCore(bounds);
  if (strokes.flatMap(getSegments).some((segment) => intersectsSegment(core, segment)))
    return false;
  const turnCount = strokes.reduce((sum, stroke) => sum + countTurns(stroke, getCenter(bounds)), 0);
  return turnCount >= MIN_TURN_COUNT;
}

/** The outermost nodes that `strokes` go around. */
export function findEnclosedIds(
  strokes: readonly InkStroke[],
  inkBounds: Bounds,
  view: SketchView,
): string[] {
  const nodes = view.nodes.filter((node) => isEnclosed(node, strokes, inkBounds));
  const containers = nodes.filter(({ isContainer }) => isContainer);
  const isNested = (node: SketchNode) =>
    containers.some(
      ({ bounds }) => getArea(bounds) > getArea(node.bounds) && containsBounds(bounds, node.bounds),
    );
  return nodes.filter((node) => !isNested(node)).map(({ id }) => id);
}
