import type { SkPicture } from '@shopify/react-native-skia';

import { containsBounds, expandBounds, isOverlapping, type Bounds } from '../../geometry/bounds';

const TILE_SIZE = 640;
/** Tiles this far outside the requested area are dropped. */
const RETENTION_MARGIN = 4 * TILE_SIZE;

/** Pictures of the static scene on a square grid. A tile without shapes has no picture. */
export interface TileCache {
  /** Records the tiles of `area` that are missing. The pictures stay valid until the next call. */
  getPictures(area: Bounds, recordTile: (bounds: Bounds) => SkPicture | undefined): SkPicture[];
  invalidate(areas: readonly Bounds[]): void;
  clear(): void;
}

/** The smallest area of whole tiles that contains `bounds`. */
export function alignToTiles({ x, y, width, height }: Bounds): Bounds {
  const left = Math.floor(x / TILE_SIZE) * TILE_SIZE;
  const top = Math.floor(y / TILE_SIZE) * TILE_SIZE;
  return {
    x: left,
    y: top,
    width: Math.ceil((x + width) / TILE_SIZE) * TILE_SIZE - left,
    height: Math.ceil((y + height) / TILE_SIZE) * TILE_SIZE - top,
  };
}

export function createTileCache(): TileCache {
  const tiles = new Map<string, { bounds: Bounds; picture: SkPicture | undefined }>();

  function removeTiles(shouldRemove: (bounds: Bounds) => boolean): void {
    tiles.forEach(({ bounds, picture }, key) => {
      if (!shouldRemove(bounds)) return;
      // A frame that contains this picture holds its own reference to it.
      picture?.dispose();
      tiles.delete(key);
    });
  }

  return {
    getPictures(area, recordTile) {
      const pictures: SkPicture[] = [];
      for (let y = area.y; y < area.y + area.height; y += TILE_SIZE) {
        for (let x = area.x; x < area.x + area.width; x += TILE_SIZE) {
          const key = `${x} ${y}`;
          const bounds = { x, y, width: TILE_SIZE, height: TILE_SIZE };
          const tile = tiles.get(key) ?? { bounds, picture: recordTile(bounds) };
          tiles.set(key, tile);
          if (tile.picture) pictures.push(tile.picture);
        }
      }
      const retainedArea = expandBounds(area, RETENTION_MARGIN);
      removeTiles((bounds) => !containsBounds(retainedArea, bounds));
      return pictures;
    },

    invalidate(areas) {
      if (areas.length > 0)
        removeTiles((bounds) => areas.some((area) => isOverlapping(area, bounds)));
    },

    clear: () => removeTiles(() => true),
  };
}
