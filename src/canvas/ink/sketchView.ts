import { expandBounds, type Size } from '../../geometry/bounds';
import type { SketchView } from '../../sketch/sketchView';
import type { GestureContext } from '../gestures/gestureContext';
import { isContainerShape, type NodeShape } from '../scene/shapes';

/** An element without children counts as a container from this size. */
const MIN_EMPTY_CONTAINER_SIZE: Size = { width: 240, height: 140 };
/** In surface points. A stroke can end this far beyond the edge of the visible area. */
const VISIBLE_AREA_MARGIN = 400;

function isSketchContainer(shape: NodeShape): boolean {
  const { width, height } = shape.bounds;
  const isLarge =
    width >= MIN_EMPTY_CONTAINER_SIZE.width && height >= MIN_EMPTY_CONTAINER_SIZE.height;
  const canContain = shape.nodeType !== 'note' && shape.nodeType !== 'viewReference';
  return isContainerShape(shape) || (isLarge && canContain);
}

export function getSketchView({ scene, zoom, visibleBounds }: GestureContext): SketchView {
  const shapes = scene
    .findShapes(expandBounds(visibleBounds, VISIBLE_AREA_MARGIN / zoom))
    .reverse();
  return {
    zoom,
    nodes: shapes
      .filter((shape) => shape.kind === 'node')
      .map((shape) => ({
        id: shape.id,
        bounds: shape.bounds,
        isContainer: isSketchContainer(shape),
        isVisualGroup: shape.nodeType === 'group',
      })),
    connections: shapes.filter((shape) => shape.kind === 'connection'),
  };
}
