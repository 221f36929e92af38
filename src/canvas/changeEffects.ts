import isDeepEqual from 'fast-deep-equal';

import type { Bounds, Point } from '../geometry/bounds';
import { interpolatePoint } from '../geometry/polyline';
import { getEasedProgress } from './easing';
import type { Scene, ShapeChange } from './scene/scene';
import { compareStacking, isContainerShape, isDrawn, type Shape } from './scene/shapes';

const LAYOUT_DURATION_MS = 420;
const HIGHLIGHT_DURATION_MS = 2400;
const HIGHLIGHT_FADE_MS = 800;
/** Every frame redraws each affected shape, so a larger change is applied at once. */
const MAX_ANIMATED_SHAPE_COUNT = 400;

export interface EffectFrame {
  /** Drawn instead of the scene's shapes with the same ids. */
  shapes?: readonly Shape[];
  highlight?: { ids: readonly string[]; opacity: number };
}

/** Returns the frame at `elapsedMs`, or undefined once the effect is over. */
export type ChangeEffect = (elapsedMs: number) => EffectFrame | undefined;

function interpolateBounds(from: Bounds, to: Bounds, fraction: number): Bounds {
  return {
    ...interpolatePoint(from, to, fraction),
    width: from.width + (to.width - from.width) * fraction,
    height: from.height + (to.height - from.height) * fraction,
  };
}

/** The route with fewer points repeats some, so that both routes can be interpolated point by point. */
function interpolateRoute(from: readonly Point[], to: readonly Point[], fraction: number): Point[] {
  const pointCount = Math.max(from.length, to.length);
  return Array.from({ length: pointCount }, (_, index) => index / (pointCount - 1)).flatMap(
    (position) => {
      const start = from[Math.round(position * (from.length - 1))];
      const end = to[Math.round(position * (to.length - 1))];
      return start && end ? [interpolatePoint(start, end, fraction)] : [];
    },
  );
}

function interpolateShape(from: Shape, to: Shape, fraction: number): Shape {
  const bounds = interpolateBounds(from.bounds, to.bounds, fraction);
  return from.kind === 'connection' && to.kind === 'connection'
    ? { ...to, bounds, route: interpolateRoute(from.route, to.route, fraction) }
    : { ...to, bounds };
}

export function hasMoved({ before, after }: ShapeChange): boolean {
  return !!before && !!after && !isDeepEqual(before.bounds, after.bounds);
}

/** Interpolates the shapes from their old geometry to the new. `scene` already has the new. */
export function createLayoutEffect(
  scene: Scene,
  changes: readonly ShapeChange[],
): ChangeEffect | undefined {
  if (!changes.some(hasMoved) || changes.length > MAX_ANIMATED_SHAPE_COUNT) return undefined;
  const previousShapes = new Map(changes.map(({ id, before }) => [id, before]));
  const changedShapes = changes.flatMap(({ after }) => after ?? []);
  // An animated container is drawn above the static scene, so what lies on it must be too.
  const coveredShapes = changedShapes
    .filter(isContainerShape)
    .flatMap(({ bounds }) => scene.findUnsortedShapes(bounds));
  const moves = [...new Set([...changedShapes, ...coveredShapes])]
    .sort(compareStacking)
    .map((to) => ({ from: previousShapes.get(to.id) ?? to, to }));
  if (moves.length > MAX_ANIMATED_SHAPE_COUNT) return undefined;
  return (elapsedMs) => {
    const progress = getEasedProgress(elapsedMs, LAYOUT_DURATION_MS);
    if (progress === 1) return undefined;
    return { shapes: moves.map(({ from, to }) => interpolateShape(from, to, progress)) };
  };
}

function hasNewContent({ before, after }: ShapeChange): boolean {
  return !!after && isDrawn(after) && before?.label !== after.label;
}

/** Marks the items that were added or renamed. */
export function createHighlightEffect(
  changes: readonly ShapeChange[],
  isMotionReduced: boolean,
): ChangeEffect | undefined {
  const ids = changes.filter(hasNewContent).map(({ id }) => id);
  if (ids.length === 0 || ids.length > MAX_ANIMATED_SHAPE_COUNT) return undefined;
  return (elapsedMs) => {
    const remainingMs = HIGHLIGHT_DURATION_MS - elapsedMs;
    const opacity = isMotionReduced ? 1 : Math.min(remainingMs / HIGHLIGHT_FADE_MS, 1);
    return remainingMs > 0 ? { highlight: { ids, opacity } } : undefined;
  };
}
