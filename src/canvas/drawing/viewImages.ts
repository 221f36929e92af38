import { getHeatMap } from '../../analysis/heatMaps/heatMap';
import { expandBounds, getCenter, getUnionBounds, type Size } from '../../geometry/bounds';
import { runTask, type PausableTask } from '../../tasks/pausableTask';
import { getViewConnections, getViewNodes } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import type { ThemeColors } from '../../theme/colors';
import { createNodeShape } from '../scene/nodeShape';
import { openScene } from '../scene/openScene';
import { createScene } from '../scene/scene';
import {
  compareStacking,
  isContainerShape,
  isDrawn,
  type NodeShape,
  type Shape,
} from '../scene/shapes';
import type { Drawing, DrawingKit } from './drawingKit';
import { drawShape } from './drawShape';
import { getMinFontSize, skipSmallText } from './legibleText';
import type { Painter } from './painter';
import { getNodeStyle } from './styles/nodeStyles';

const MAX_THUMBNAIL_ZOOM = 0.6;
/** The thumbnail of a view with more shapes shows only its nodes. */
const MAX_THUMBNAIL_SHAPE_COUNT = 600;
/** Below this many pixels per unit, a default node is under 4 pixels high and only its colour shows. */
const MIN_FIGURE_SCALE = 1 / 16;

/** The drawn shapes of a view, from bottom to top. It pauses after each shape and each label. */
export function* buildDrawnShapes(model: Model, viewId: string): PausableTask<Shape[]> {
  const scene = createScene(model, viewId);
  for (const id of scene.shapes.listIds()) {
    scene.requestShape(id);
    yield 0;
  }
  while (scene.hasPendingLabels) {
    scene.placeLabels(1);
    yield 0.5;
  }
  return scene.listShapes().filter(isDrawn).sort(compareStacking);
}

export function getDrawnShapes(model: Model, viewId: string): Shape[] {
  return runTask(buildDrawnShapes(model, viewId));
}

/** From bottom to top. Only a small view has its connection labels. */
export function getThumbnailShapes(model: Model, viewId: string): Shape[] {
  const nodes = getViewNodes(model, viewId);
  if (nodes.length + getViewConnections(model, viewId).length <= MAX_THUMBNAIL_SHAPE_COUNT)
    return openScene(model, viewId).listShapes(0).filter(isDrawn).sort(compareStacking);
  const heatMap = getHeatMap(model, viewId);
  return nodes.map((node) => createNodeShape(model, node, heatMap)).sort(compareStacking);
}

function drawBlock(painter: Painter, shape: NodeShape): void {
  const { fill, stroke } = getNodeStyle(shape, painter.colors);
  const isContainer = isContainerShape(shape);
  painter.drawRectangle(shape.bounds, 0, { fill: isContainer ? fill : (stroke?.color ?? fill) });
}

function drawShapes(painter: Painter, shapes: readonly Shape[], scale: number): void {
  const legiblePainter = skipSmallText(painter, getMinFontSize(scale));
  const isDrawnAsBlocks = scale < MIN_FIGURE_SCALE && shapes.length > MAX_THUMBNAIL_SHAPE_COUNT;
  for (const shape of shapes) {
    if (isDrawnAsBlocks && shape.kind === 'node') drawBlock(painter, shape);
    else drawShape(legiblePainter, shape);
  }
}

export function renderImageUri(
  kit: DrawingKit,
  drawing: Drawing,
  colors: ThemeColors,
  scale: number,
): string {
  const base64 = kit.renderImage(drawing, colors, scale, (image) => image.encodeToBase64());
  return `data:image/png;base64,${base64}`;
}

export function getThumbnailZoom(content: Size, size: Size): number {
  return Math.min(size.width / content.width, size.height / content.height, MAX_THUMBNAIL_ZOOM);
}

/** The whole view, fitted and centred in `size`. Undefined for an empty view. */
export function renderThumbnailUri(
  kit: DrawingKit,
  shapes: readonly Shape[],
  { size, pixelRatio, colors }: { size: Size; pixelRatio: number; colors: ThemeColors },
): string | undefined {
  const content = getUnionBounds(shapes.map(({ bounds }) => expandBounds(bounds, 4)));
  if (!content || size.width <= 0 || size.height <= 0) return undefined;
  const zoom = getThumbnailZoom(content, size);
  const center = getCenter(content);
  const width = size.width / zoom;
  const height = size.height / zoom;
  const bounds = { x: center.x - width / 2, y: center.y - height / 2, width, height };
  const scale = zoom * pixelRatio;
  const drawing: Drawing = { bounds, draw: (painter) => drawShapes(painter, shapes, scale) };
  return renderImageUri(kit, drawing, colors, scale);
}
