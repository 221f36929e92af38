import { WHITE } from '../canvas/drawing/colorMath';
import { drawShape } from '../canvas/drawing/drawShape';
import { createLegendDrawing } from '../canvas/drawing/legendDrawing';
import type { PortableDrawing } from '../canvas/drawing/painter';
import { getDrawnShapes } from '../canvas/drawing/viewImages';
import { getExtent } from '../canvas/scene/shapes';
import { expandBounds, getUnionBounds, isOverlapping, type Bounds } from '../geometry/bounds';
import { getHeatMap } from '../analysis/heatMaps/heatMap';
import type { Model } from '../model/records';
import { LIGHT_COLORS, type ThemeColors } from '../theme/colors';

const MARGIN = 16;

/** Whatever is published is on white, in either theme. */
export const PAPER_COLORS: ThemeColors = { ...LIGHT_COLORS, canvasBackground: WHITE };

/** The shapes of a view, or those that reach into `area`. Undefined when there are none. */
export function createShapesDrawing(
  model: Model,
  viewId: string,
  area?: Bounds,
): PortableDrawing | undefined {
  const shapes = getDrawnShapes(model, viewId).filter(
    (shape) => !area || isOverlapping(getExtent(shape), area),
  );
  const content = getUnionBounds(shapes.map(getExtent));
  if (!content) return undefined;
  return {
    bounds: area ?? content,
    draw: (painter) => shapes.forEach((shape) => drawShape(painter, shape)),
  };
}

/** A whole view with a margin, and its colour legend on the right. An empty view is only the margin. */
export function createViewDrawing(model: Model, viewId: string): PortableDrawing {
  const shapes = createShapesDrawing(model, viewId);
  const content = shapes?.bounds ?? { x: 0, y: 0, width: 0, height: 0 };
  const legend = shapes && getHeatMap(model, viewId)?.legend;
  const legendDrawing =
    legend && createLegendDrawing(legend, { x: content.x + content.width, y: content.y + MARGIN });
  const union = getUnionBounds([content, legendDrawing?.bounds ?? content]) ?? content;
  return {
    bounds: expandBounds(union, MARGIN),
    draw(painter) {
      shapes?.draw(painter);
      legendDrawing?.draw(painter);
    },
  };
}
