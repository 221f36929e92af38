import type { Bounds, Point } from '../geometry/bounds';
import type { PropertyLegend } from '../analysis/heatMaps/heatMap';
import { CONTAINER_HEADER_HEIGHT } from '../model/commands/containerBounds';
import { getLabelPoint } from './scene/labelPosition';
import type { Scene } from './scene/scene';
import { isContainerShape } from './scene/shapes';

/** What React renders around the drawing. It changes at the start and end of a gesture, never per frame. */
export interface CanvasStatus {
  /** Absent while the selection menu is hidden. */
  menuCenter?: Point;
  typeRowCenter?: Point;
  editorAnchor?: Bounds;
  legend?: PropertyLegend;
  /** The bounds of the whole view, while a minimap should show them. */
  minimapContent?: Bounds;
}

/** The area of the item's label, in canvas coordinates. */
export function getLabelAnchor(scene: Scene, itemId: string | undefined): Bounds | undefined {
  const shape = itemId === undefined ? undefined : scene.shapes.get(itemId);
  if (!shape) return undefined;
  if (shape.kind === 'connection') return { ...getLabelPoint(shape), width: 0, height: 0 };
  return isContainerShape(shape)
    ? { ...shape.bounds, height: CONTAINER_HEADER_HEIGHT }
    : shape.bounds;
}
