import type { SkPicture } from '@shopify/react-native-skia';
import isDeepEqual from 'fast-deep-equal';

import {
  EMPTY_BOUNDS,
  expandBounds,
  getUnionBounds,
  isOverlapping,
  type Bounds,
} from '../../geometry/bounds';
import type { ThemeColors } from '../../theme/colors';
import type { Frame } from '../frame';
import type { Marks } from '../marks';
import type { Scene } from '../scene/scene';
import { getExtent, type Shape } from '../scene/shapes';
import type { DrawingKit } from './drawingKit';
import { drawGhosts } from './drawGhosts';
import { drawMarkedShape, drawMarks } from './drawMarks';
import { drawOverlay } from './drawOverlay';
import { drawShape } from './drawShape';
import { getMinFontSize, skipSmallText } from './legibleText';
import type { Painter } from './painter';
import { drawPictureAt } from './pictures';
import { alignToTiles, createTileCache, type TileRecording } from './tileCache';

/** Surface points that are recorded beyond each edge, so the UI thread can pan ahead of this one. */
const OVERSCAN = 160;
/** With the picture that exceeds it and the rest of the frame, a task stays under 50 ms. */
export const TILE_BUDGET_MS = 20;
/** A recording can pause only between pictures, and most of its time goes to laying out text. */
const SHAPES_PER_PICTURE = { withText: 24, withBars: 256 };

/** A view of at most this many shapes draws its text down to half of MIN_LABEL_SCALE. */
const MAX_SMALL_VIEW_SHAPE_COUNT = 600;

export interface FrameRecorder {
  /**
   * The picture is in canvas coordinates, and the caller disposes of it. Undefined when the previous
   * picture shows this frame too, as it does during a pan that reaches no new tile.
   */
  recordFrame(frame: Frame): SkPicture | undefined;
  /** False when the last picture lacks tiles or has stale ones, which further frames record. */
  isComplete(): boolean;
  dispose(): void;
}

function getFrameMinFontSize({ scene, zoom }: Frame): number {
  return getMinFontSize(scene.shapes.size <= MAX_SMALL_VIEW_SHAPE_COUNT ? 2 * zoom : zoom);
}

/** A `minFontSize` above 0 means a zoom at which a glyph or a marker is at most 5 points wide. */
function reduceDetail(painter: Painter, minFontSize: number): Painter {
  if (minFontSize === 0) return painter;
  return { ...skipSmallText(painter, minFontSize), isDetailOmitted: true };
}

/** The part of `area` that can contain shapes. Without this, zooming out would change the tile size. */
function clipToShapes(area: Bounds, { shapes: { outerBox } }: Scene): Bounds {
  const x = Math.max(area.x, outerBox.minX);
  const y = Math.max(area.y, outerBox.minY);
  const width = Math.min(area.x + area.width, outerBox.maxX) - x;
  const height = Math.min(area.y + area.height, outerBox.maxY) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : EMPTY_BOUNDS;
}

function getMissingIds(ids: ReadonlySet<string>, otherIds: ReadonlySet<string>): string[] {
  return [...ids].filter((id) => !otherIds.has(id));
}

/** Everything but the scene and the marks that decides what the frame's picture shows. */
function getPictureInputs({ scene, marks, dirtyAreas, surfaceBounds, ...overlay }: Frame) {
  return { ...overlay, area: alignToTiles(expandBounds(surfaceBounds, OVERSCAN / overlay.zoom)) };
}

/** A frame stops recording tiles after `budgetMs`, unless it is captured. */
export function createFrameRecorder(
  kit: DrawingKit,
  colors: ThemeColors,
  budgetMs = Infinity,
): FrameRecorder {
  const tiles = createTileCache();
  let recordedScene: Scene | undefined;
  let recordedMarks: Marks | undefined;
  let recordedInputs: ReturnType<typeof getPictureInputs> | undefined;
  let isComplete = true;
  let minFontSize = 0;
  /** The shapes that the tiles leave out, because the frame draws its own version of them. */
  let replacedIds: ReadonlySet<string> = new Set();
  let editedId: string | undefined;
  let translated: { shapes: readonly Shape[]; picture: SkPicture } | undefined;

  function recordShapes(
    { scene, marks }: Frame,
    shapes: readonly Shape[],
    bounds: Bounds,
  ): SkPicture {
    return kit.recordPicture(
      {
        bounds,
        draw(fullPainter, canvas) {
          const painter = reduceDetail(fullPainter, minFontSize);
          // Without antialiasing, neighbouring clips share no pixel and leave no seam.
          canvas.clipRect(bounds, kit.api.ClipOp.Intersect, false);
          for (const shape of shapes) {
            const shown = shape.id === editedId ? { ...shape, label: '' } : shape;
            if (marks) drawMarkedShape(painter, shown, scene.model, marks);
            else drawShape(painter, shown);
          }
        },
      },
      colors,
    );
  }

  function* recordTile(frame: Frame, bounds: Bounds): TileRecording {
    let shapes = frame.scene.findShapes(bounds);
    if (replacedIds.size > 0) shapes = shapes.filter(({ id }) => !replacedIds.has(id));
    const batchSize = minFontSize === 0 ? SHAPES_PER_PICTURE.withText : SHAPES_PER_PICTURE.withBars;
    for (let start = 0; start < shapes.length; start += batchSize)
      yield recordShapes(frame, shapes.slice(start, start + batchSize), bounds);
  }

  function isRecorded({ scene, marks }: Frame): boolean {
    return scene === recordedScene && marks === recordedMarks;
  }

  function invalidateTiles(frame: Frame): void {
    if (frame.scene.viewId !== recordedScene?.viewId) tiles.clear();
    else if (!isRecorded(frame) || getFrameMinFontSize(frame) !== minFontSize)
      tiles.invalidateAll();
    minFontSize = getFrameMinFontSize(frame);
    const replacedShapes = [...(frame.shapes ?? []), ...(frame.translated?.shapes ?? [])];
    const nextReplacedIds = new Set(replacedShapes.map(({ id }) => id));
    const changedIds = [
      ...getMissingIds(replacedIds, nextReplacedIds),
      ...getMissingIds(nextReplacedIds, replacedIds),
      ...(frame.editedId === editedId ? [] : [editedId, frame.editedId]),
    ];
    const changedShapes = changedIds.flatMap((id) => frame.scene.shapes.get(id) ?? []);
    tiles.invalidateAreas([...frame.dirtyAreas, ...changedShapes.map(getExtent)]);
    recordedScene = frame.scene;
    recordedMarks = frame.marks;
    replacedIds = nextReplacedIds;
    editedId = frame.editedId;
  }

  function recordTranslatedShapes(frame: Frame): void {
    const shapes = frame.translated?.shapes;
    if (shapes === translated?.shapes) return;
    translated?.picture.dispose();
    const bounds = shapes && getUnionBounds(shapes.map(getExtent));
    translated = bounds && { shapes, picture: recordShapes(frame, shapes, bounds) };
  }

  return {
    recordFrame(frame) {
      const inputs = getPictureInputs(frame);
      const isSceneUnchanged = isRecorded(frame) && frame.dirtyAreas.length === 0;
      if (isComplete && isSceneUnchanged && isDeepEqual(inputs, recordedInputs)) return undefined;
      recordedInputs = inputs;
      const deadlineMs = frame.isCaptured ? Infinity : performance.now() + budgetMs;
      invalidateTiles(frame);
      recordTranslatedShapes(frame);
      const { area } = inputs;
      const tileResult = tiles.getPictures({
        area: clipToShapes(area, frame.scene),
        visibleArea: frame.surfaceBounds,
        recordTile: (bounds) => recordTile(frame, bounds),
        isOutOfTime: () => performance.now() > deadlineMs,
      });
      isComplete = tileResult.isComplete;

      return kit.recordPicture(
        {
          bounds: area,
          draw(fullPainter, canvas) {
            const painter = reduceDetail(fullPainter, minFontSize);
            for (const picture of tileResult.pictures) canvas.drawPicture(picture);
            if (translated && frame.translated)
              drawPictureAt(canvas, translated.picture, frame.translated.offset);
            for (const shape of frame.shapes ?? []) {
              if (isOverlapping(shape.bounds, area)) drawShape(painter, shape);
            }
            drawOverlay(painter, frame, area);
            drawGhosts(painter, frame);
            drawMarks(fullPainter, frame, area);
          },
        },
        colors,
      );
    },

    isComplete: () => isComplete,

    dispose() {
      tiles.clear();
      translated?.picture.dispose();
      translated = undefined;
    },
  };
}
