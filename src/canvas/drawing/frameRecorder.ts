import type { SkPicture } from '@shopify/react-native-skia';

import { expandBounds, getUnionBounds, isOverlapping, type Bounds } from '../../geometry/bounds';
import type { ThemeColors } from '../../theme/colors';
import type { Frame } from '../frame';
import type { Scene } from '../scene/scene';
import { getExtent, type Shape } from '../scene/shapes';
import type { DrawingKit } from './drawingKit';
import { drawOverlay } from './drawOverlay';
import { drawShape } from './drawShape';
import { drawPictureAt } from './pictures';
import { alignToTiles, createTileCache } from './tileCache';

/** Surface points that are recorded beyond each edge, so the UI thread can pan ahead of this one. */
const OVERSCAN = 160;

export interface FrameRecorder {
  /** The picture is in canvas coordinates. The caller disposes of it. */
  recordFrame(frame: Frame): SkPicture;
  dispose(): void;
}

function getMissingIds(ids: ReadonlySet<string>, otherIds: ReadonlySet<string>): string[] {
  return [...ids].filter((id) => !otherIds.has(id));
}

export function createFrameRecorder(kit: DrawingKit, colors: ThemeColors): FrameRecorder {
  const tiles = createTileCache();
  let recordedScene: Scene | undefined;
  /** The shapes that the tiles leave out, because the frame draws its own version of them. */
  let replacedIds: ReadonlySet<string> = new Set();
  let editedId: string | undefined;
  let translated: { shapes: readonly Shape[]; picture: SkPicture } | undefined;

  function recordShapes(shapes: readonly Shape[], bounds: Bounds): SkPicture {
    return kit.recordPicture(
      {
        bounds,
        draw(painter, canvas) {
          // Without antialiasing, neighbouring clips share no pixel and leave no seam.
          canvas.clipRect(bounds, kit.api.ClipOp.Intersect, false);
          for (const shape of shapes)
            drawShape(painter, shape.id === editedId ? { ...shape, label: '' } : shape);
        },
      },
      colors,
    );
  }

  function invalidateTiles(frame: Frame): void {
    if (frame.scene !== recordedScene) tiles.clear();
    const replacedShapes = [...(frame.shapes ?? []), ...(frame.translated?.shapes ?? [])];
    const nextReplacedIds = new Set(replacedShapes.map(({ id }) => id));
    const changedIds = [
      ...getMissingIds(replacedIds, nextReplacedIds),
      ...getMissingIds(nextReplacedIds, replacedIds),
      ...(frame.editedId === editedId ? [] : [editedId, frame.editedId]),
    ];
    const changedShapes = changedIds.flatMap((id = '') => frame.scene.shapes.get(id) ?? []);
    tiles.invalidate([...frame.dirtyAreas, ...changedShapes.map(getExtent)]);
    recordedScene = frame.scene;
    replacedIds = nextReplacedIds;
    editedId = frame.editedId;
  }

  function setTranslatedShapes(shapes: readonly Shape[] | undefined): void {
    if (shapes === translated?.shapes) return;
    translated?.picture.dispose();
    const bounds = shapes && getUnionBounds(shapes.map(getExtent));
    translated = bounds && { shapes, picture: recordShapes(shapes, bounds) };
  }

  return {
    recordFrame(frame) {
      invalidateTiles(frame);
      setTranslatedShapes(frame.translated?.shapes);
      const area = alignToTiles(expandBounds(frame.surfaceBounds, OVERSCAN / frame.zoom));
      const pictures = tiles.getPictures(area, (bounds) => {
        const shapes = frame.scene.findShapes(bounds).filter(({ id }) => !replacedIds.has(id));
        return shapes.length > 0 ? recordShapes(shapes, bounds) : undefined;
      });

      return kit.recordPicture(
        {
          bounds: area,
          draw(painter, canvas) {
            for (const picture of pictures) canvas.drawPicture(picture);
            if (translated && frame.translated)
              drawPictureAt(canvas, translated.picture, frame.translated.offset);
            for (const shape of frame.shapes ?? []) {
              if (isOverlapping(shape.bounds, area)) drawShape(painter, shape);
            }
            drawOverlay(painter, frame, area);
          },
        },
        colors,
      );
    },

    dispose() {
      tiles.clear();
      setTranslatedShapes(undefined);
    },
  };
}
