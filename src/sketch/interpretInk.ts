import {
  containsBounds,
  containsPoint,
  expandBounds,
  getCenter,
  getUnionBounds,
  type Bounds,
  type Point,
  type Size,
} from '../geometry/bounds';
import { getDefaultSize } from '../model/defaults';
import { findEnclosedIds } from './findEnclosedIds';
import { findScribbledIds } from './findScribbledIds';
import type { InkStroke } from './ink';
import { recognizeInk } from './recognizeInk';
import { findNodeNear, type SketchView } from './sketchView';

// Distances are in screen points.
const START_HIT_RADIUS = 8;
/** A stroke often stops short of its target. */
const END_HIT_RADIUS = 16;
/** A stroke that ends nearer than this to its source is ignored. */
const MIN_SOURCE_DISTANCE = 24;
/** A box keeps its drawn size from this multiple of DEFAULT_NODE_SIZE, on screen and on the canvas. */
const MIN_CUSTOM_SIZE_FACTOR = 2;
const DEFAULT_NODE_SIZE = getDefaultSize('BusinessActor');

/** The edit that recognized ink requests, in canvas coordinates. */
export type SketchIntent =
  | { kind: 'create'; center: Point; size?: Size }
  | { kind: 'createConnected'; sourceId: string; center: Point }
  | { kind: 'connect'; sourceId: string; targetId: string }
  | { kind: 'select' | 'remove'; ids: string[] };

function interpretBox(bounds: Bounds, { nodes, zoom }: SketchView): SketchIntent | undefined {
  const center = getCenter(bounds);
  if (nodes.some((node) => !node.isContainer && containsPoint(node.bounds, center)))
    return undefined;
  const { width, height } = bounds;
  const factor =
    Math.min(width / DEFAULT_NODE_SIZE.width, height / DEFAULT_NODE_SIZE.height) *
    Math.min(zoom, 1);
  const size = factor >= MIN_CUSTOM_SIZE_FACTOR ? { width, height } : undefined;
  return { kind: 'create', center, size };
}

/** The centre of a node of DEFAULT_NODE_SIZE whose border a line from `start` meets at `end`. */
function getCenterBeyond(start: Point, end: Point): Point {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const scale =
    Math.min(
      DEFAULT_NODE_SIZE.width / Math.abs(deltaX),
      DEFAULT_NODE_SIZE.height / Math.abs(deltaY),
    ) / 2;
  return { x: end.x + deltaX * scale, y: end.y + deltaY * scale };
}

function interpretOpenStroke(
  stroke: InkStroke,
  isLine: boolean,
  view: SketchView,
): SketchIntent | undefined {
  const [start, end] = [stroke[0], stroke.at(-1)];
  const source = start && findNodeNear(view, start, START_HIT_RADIUS);
  if (!source || !end || containsPoint(source.bounds, end)) return undefined;
  const targets = view.nodes.filter(({ bounds }) => !containsBounds(bounds, source.bounds));
  const target = findNodeNear({ ...view, nodes: targets }, end, END_HIT_RADIUS);
  if (target) return { kind: 'connect', sourceId: source.id, targetId: target.id };
  const sourceArea = expandBounds(source.bounds, MIN_SOURCE_DISTANCE / view.zoom);
  if (!isLine || containsPoint(sourceArea, end)) return undefined;
  return { kind: 'createConnected', sourceId: source.id, center: getCenterBeyond(start, end) };
}

/** The intent of `strokes`, in canvas coordinates, on `view`. Only a box can have several strokes. */
export function interpretInk(
  strokes: readonly InkStroke[],
  view: SketchView,
): SketchIntent | undefined {
  const [stroke] = strokes;
  const bounds = getUnionBounds(strokes.flat());
  if (!stroke || !bounds) return undefined;
  const { kind } = recognizeInk(
    strokes.map((points) => points.map(({ x, y }) => ({ x: x * view.zoom, y: y * view.zoom }))),
  );
  if (strokes.length > 1 && kind !== 'box') return undefined;

  const enclosedIds = findEnclosedIds(strokes, bounds, view);
  if (enclosedIds.length > 0) return { kind: 'select', ids: enclosedIds };
  if (kind === 'box') return interpretBox(bounds, view);
  if (kind !== 'scribble') return interpretOpenStroke(stroke, kind === 'line', view);
  const ids = findScribbledIds(stroke, view);
  return ids.length > 0 ? { kind: 'remove', ids } : undefined;
}
