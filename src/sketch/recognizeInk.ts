import { getUnionBounds, type Bounds, type Point } from '../geometry/bounds';
import { getDistance } from '../geometry/polyline';
import { getStrokeLength, type InkStroke } from './ink';
import { isScribble } from './isScribble';
import { recognizeBox } from './recognizeBox';

/** In screen points. A smaller stroke counts as a tap. */
const MIN_INK_SIZE = 12;
/** The distance between a stroke's ends as a fraction of its length. One right angle gives 0.71. */
const MIN_LINE_STRAIGHTNESS = 0.68;

export type InkShape =
  | { kind: 'box'; bounds: Bounds }
  | { kind: 'line'; start: Point; end: Point }
  | { kind: 'scribble' }
  | { kind: 'none' };

function recognizeOpenStroke(stroke: InkStroke): InkShape {
  if (isScribble(stroke)) return { kind: 'scribble' };
  const start = stroke[0];
  const end = stroke.at(-1);
  return start && end && getDistance(start, end) >= MIN_LINE_STRAIGHTNESS * getStrokeLength(stroke)
    ? { kind: 'line', start, end }
    : { kind: 'none' };
}

/** The shape of `strokes`, given in screen points. Only a box can have several strokes. */
export function recognizeInk(strokes: readonly InkStroke[]): InkShape {
  const inkBounds = getUnionBounds(strokes.flat());
  if (!inkBounds || Math.max(inkBounds.width, inkBounds.height) < MIN_INK_SIZE)
    return { kind: 'none' };
  const bounds = recognizeBox(strokes);
  if (bounds) return { kind: 'box', bounds };
  const [stroke] = strokes;
  return stroke && strokes.length === 1 ? recognizeOpenStroke(stroke) : { kind: 'none' };
}
