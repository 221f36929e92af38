import { getHeatMap, type HeatMap } from '../../analysis/heatMaps/heatMap';
import { getViewConnections, getViewNodes } from '../../model/queries/queries';
import type { Model, ViewConnection, ViewNode } from '../../model/records';
import { createConnectionShape, orderByDependency } from './connectionShape';
import { createNodeShape } from './nodeShape';
import type { Shape } from './shapes';
import { ViewLabels } from './viewLabels';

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
  const getShape = (id: string) => shapes.get(id) ?? otherShapes.get(id);
  for (const node of nodes) {
    const shape = createNodeShape(model, node, heatMap);
    const previous = otherShapes.get(node.id);
    shape.sharedFontSize = previous?.kind === 'node' ? previous.sharedFontSize : undefined;
    shapes.set(node.id, shape);
  }
  for (const connection of orderByDependency(connections)) {
    const shape = createConnectionShape(model, connection, getShape);
    if (!shape) continue;
    if (heatMap) shape.isOnHeatMap = true;
    const previous = otherShapes.get(shape.id);
    shape.labelPlacement = previous?.kind === 'connection' ? previous.labelPlacement : undefined;
    shapes.set(shape.id, shape);
  }
  return shapes;
}

/** A caller that updates the shapes later keeps `labels`, and can leave connection labels pending in it. */
export function buildViewShapes(
  model: Model,
  viewId: string,
  labels = new ViewLabels(),
  getMaxLabelCount = (_shapeCount: number) => Infinity,
): Map<string, Shape> {
  const shapes = buildShapes(
    { model, heatMap: getHeatMap(model, viewId), shapes: new Map() },
    getViewNodes(model, viewId),
    getViewConnections(model, viewId),
  );
  for (const shape of labels.update(shapes, [...shapes.keys()], getMaxLabelCount(shapes.size)))
    shapes.set(shape.id, shape);
  return shapes;
}
