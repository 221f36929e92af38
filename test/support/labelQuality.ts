import { buildViewShapes } from '../../src/canvas/scene/scene';
import { getLabelBox } from '../../src/canvas/scene/labelPosition';
import { isContainerShape, isDrawn } from '../../src/canvas/scene/shapes';
import { isOverlapping, type Bounds } from '../../src/geometry/bounds';
import { listRouteObstacles } from '../../src/layout/labels/labelObstacles';
import type { Model } from '../../src/model/records';

/** How many of the view's connection labels, as the canvas draws them, cover something. */
export function measureLabelQuality(model: Model, viewId: string) {
  const shapes = [...buildViewShapes(model, viewId).values()].filter(isDrawn);
  const connections = shapes.filter((shape) => shape.kind === 'connection');
  const labels = connections.filter(({ label }) => label).map((shape) => getLabelBox(shape).box);
  const markers = connections
    .flatMap(({ id, route }) => listRouteObstacles(id, route))
    .filter(({ kind }) => kind === 'marker');
  const leaves = shapes.filter((shape) => shape.kind === 'node' && !isContainerShape(shape));
  const countLabelsOn = (areas: readonly Bounds[]) =>
    labels.filter((label) => areas.some((area) => area !== label && isOverlapping(area, label)))
      .length;
  return {
    labelCount: labels.length,
    labelOverlapCount: countLabelsOn(labels),
    labelOnMarkerCount: countLabelsOn(markers.map(({ bounds }) => bounds)),
    labelOnNodeCount: countLabelsOn(leaves.map(({ bounds }) => bounds)),
  };
}
