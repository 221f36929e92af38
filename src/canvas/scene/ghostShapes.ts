import { getHeatMap } from '../../analysis/heatMaps/heatMap';
import { getViewConnections, getViewNodes } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import { buildShapes } from './buildShapes';
import type { Scene } from './scene';
import { compareStacking, isDrawn, type Shape } from './shapes';

/** The shapes that `model` has on the scene's view, and that the scene lacks. */
export function buildGhostShapes({ viewId, shapes }: Scene, model: Model): Shape[] {
  const isNew = ({ id }: { id: string }) => !shapes.has(id);
  const ghosts = buildShapes(
    { model, heatMap: getHeatMap(model, viewId), shapes },
    getViewNodes(model, viewId).filter(isNew),
    getViewConnections(model, viewId).filter(isNew),
  );
  return [...ghosts.values()].filter(isDrawn).sort(compareStacking);
}
