import { WHITE } from '../canvas/drawing/colorMath';
import { drawShape } from '../canvas/drawing/drawShape';
import { createLegendDrawing } from '../canvas/drawing/legendDrawing';
import type { PortableDrawing } from '../canvas/drawing/painter';
import { getDrawnShapes } from '../canvas/drawing/viewImages';
import { getExtent, type Shape } from '../canvas/scene/shapes';
import {
  EMPTY_BOUNDS,
  expandBounds,
  getUnionBounds,
  isOverlapping,
  type Bounds,
} from '../geometry/bounds';
import { getHeatMap } from '../analysis/heatMaps/heatMap';
import { getConceptId } from '../model/queries/queries';
import type { Model } from '../model/records';
import { LIGHT_COLORS, type ThemeColors } from '../theme/colors';

const MARGIN = 16;

/** Published pictures use a white background in both themes. */
export const PAPER_COLORS: ThemeColors = { ...LIGHT_COLORS, canvasBackground: WHITE };

export interface ShapesDrawing extends PortableDrawing {
  /** The elements and relationships that are drawn. */
  conceptIds: ReadonlySet<string>;
}

/** The shapes of a view, or those that reach into `area`. Undefined when there are none. */
export function createShapesDrawing(
  model: Model,
  viewId: string,
  area?: Bounds,
): ShapesDrawing | undefined {
  const shapes = getDrawnShapes(model, viewId).filter(
    (shape) => !area || isOverlapping(getExtent(shape), area),
  );
  const content = getUnionBounds(shapes.map(getExtent));
  if (!content) return undefined;
  return {
    bounds: area ?? content,
    conceptIds: new Set(shapes.flatMap(({ id }) => getConceptId(model, id) ?? [])),
    draw: (painter) => shapes.forEach((shape) => drawShape(painter, shape)),
  };
}

/** The margin around the `shapes` of a view, and its colour legend on the right. */
export function createMarginAndLegend(
  model: Model,
  viewId: string,
  shapes: readonly Shape[],
): PortableDrawing {
  const content = getUnionBounds(shapes.map(getExtent)) ?? EMPTY_BOUNDS;
  const legend = shapes.length > 0 ? getHeatMap(model, viewId)?.legend : undefined;
  const legendDrawing =
    legend && createLegendDrawing(legend, { x: content.x + content.width, y: content.y + MARGIN });
  const union = getUnionBounds([content, legendDrawing?.bounds ?? content]) ?? content;
  return { bounds: expandBounds(union, MARGIN), draw: (painter) => legendDrawing?.draw(painter) };
}

/** A whole view with its margin and legend. An empty view is only the margin. */
export function createViewDrawing(model: Model, viewId: string): PortableDrawing {
  const shapes = getDrawnShapes(model, viewId);
  const marginAndLegend = createMarginAndLegend(model, viewId, shapes);
  return {
    bounds: marginAndLegend.bounds,
    draw(painter) {
      for (const shape of shapes) drawShape(painter, shape);
      marginAndLegend.draw(painter);
    },
  };
}
