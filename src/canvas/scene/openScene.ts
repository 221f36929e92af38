import type { Model } from '../../model/records';
import { createScene, type Scene } from './scene';

/** Opening a view may cost as much as building this many shapes. Labels beyond that follow in later frames. */
const OPENING_SHAPE_BUDGET = 400;
/** Placing one connection label costs about as much as building this many shapes. */
const SHAPES_PER_LABEL = 10;
export const LABELS_PER_FRAME = 16;

/** Creates a scene for display. A small view has its labels placed before the first frame. */
export function openScene(model: Model, viewId: string, previous?: Scene): Scene {
  const scene = createScene(model, viewId, previous);
  const maxLabelCount = (OPENING_SHAPE_BUDGET - scene.shapes.size) / SHAPES_PER_LABEL;
  if (maxLabelCount > 0) scene.listShapes(maxLabelCount);
  return scene;
}
