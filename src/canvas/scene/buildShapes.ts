import type { HeatMap } from '../../analysis/heatMaps/heatMap';
import type { Model, ViewConnection, ViewNode } from '../../model/records';
import { createConnectionShape, orderByDependency } from './connectionShape';
import { createNodeShape } from './nodeShape';
import type { Shape } from './shapes';

export interface ShapeSource {
  model: Model;
  heatMap: HeatMap | undefined;
  /** The shapes of the view's other items, on which a connection can end. */
  shapes: Pick<ReadonlyMap<string, Shape>, 'get'>;
}

/**
 * The given records can differ from those in `source.model`, as they do during a drag. A shape keeps
 * the label placement and shared font size of its version in `source.shapes`.
 */
export function buildShapes(
  { model, heatMap, shapes: otherShapes }: ShapeSource,
  nodes: readonly ViewNode[],
  connections: readonly ViewConnection[],
): Map<string, Shape> {
  const shapes = new Map<string, Shape>();
  const getShape = (id: string | undefined) =>
    id === undefined ? undefined : (shapes.get(id) ?? otherShapes.get(id));
  for (const node of nodes) {
    const shape = createNodeShape(model, node, heatMap);
    const previous = otherShapes.get(node.id);
    shape.sharedFontSize = previous?.kind === 'node' ? previous.sharedFontSize : undefined;
    shapes.set(node.id, shape);
  }
  for (const connection of orderByDependency(connections)) {
    const shape = createConnectionShape(model, connection, heatMap, getShape);
    if (!shape) continue;
    const previous = otherShapes.get(shape.id);
    shape.labelPlacement = previous?.kind === 'connection' ? previous.labelPlacement : undefined;
    shapes.set(shape.id, shape);
  }
  return shapes;
}
