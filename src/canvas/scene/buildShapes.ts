import { getPropertyLegend, type PropertyLegend } from '../../model/appearance/propertyColoring';
import { getViewConnections, getViewNodes } from '../../model/queries/queries';
import type { Model, ViewConnection, ViewNode } from '../../model/records';
import { createConnectionShape, orderByDependency } from './connectionShape';
import { createNodeShape } from './nodeShape';
import type { Shape } from './shapes';

export interface ShapeSource {
  model: Model;
  legend: PropertyLegend | undefined;
  /** The shapes of the view's other items, on which a connection can end. */
  shapes: Pick<ReadonlyMap<string, Shape>, 'get'>;
}

/** The given records can differ from those in `source.model`, as they do during a drag. */
export function buildShapes(
  { model, legend, shapes: otherShapes }: ShapeSource,
  nodes: readonly ViewNode[],
  connections: readonly ViewConnection[],
): Map<string, Shape> {
  const shapes = new Map<string, Shape>();
  const getShape = (id: string) => shapes.get(id) ?? otherShapes.get(id);
  for (const node of nodes) shapes.set(node.id, createNodeShape(model, node, legend));
  for (const connection of orderByDependency(connections)) {
    const shape = createConnectionShape(model, connection, getShape);
    if (shape) shapes.set(shape.id, shape);
  }
  return shapes;
}

export function buildViewShapes(model: Model, viewId: string): Map<string, Shape> {
  return buildShapes(
    { model, legend: getPropertyLegend(model, viewId), shapes: new Map() },
    getViewNodes(model, viewId),
    getViewConnections(model, viewId),
  );
}
