import type { SkPicture } from '@shopify/react-native-skia';

import { containsBounds, expandBounds, isOverlapping, type Bounds } from '../../geometry/bounds';

const MIN_TILE_SIZE = 640;
/** More than a tablet shows at 25%. A larger area gets larger tiles. */
const MAX_TILE_COUNT = 192;
/** Tiles more than this many tiles outside the requested area are dropped. */
const RETAINED_TILE_COUNT = 4;

/** Pictures of the static scene on a square grid. A tile without shapes has no picture. */
export interface TileCache {
  /** Records the tiles of `area` that are missing. The pictures stay valid until the next call. */
  getPictures(area: Bounds, recordTile: (bounds: Bounds) => SkPicture | undefined): SkPicture[];
  invalidate(areas: readonly Bounds[]): void;
  clear(): void;
}

/** The smallest area of whole tiles that contains `bounds`. */
export function alignToTiles({ x, y, width, height }: Bounds, tileSize = MIN_TILE_SIZE): Bounds {
  const left = Math.floor(x / tileSize) * tileSize;
  const top = Math.floor(y / tileSize) * tileSize;
  return {
    x: left,
    y: top,
    width: Math.ceil((x + width) / tileSize) * tileSize - left,
    height: Math.ceil((y + height) / tileSize) * tileSize - top,
  };
}

function getTileSize({ width, height }: Bounds): number {
  const scale = Math.sqrt((width * height) / MAX_TILE_COUNT) / MIN_TILE_SIZE;
  return MIN_TILE_SIZE * 2 ** Math.max(Math.ceil(Math.log2(scale)), 0);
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
    getPictures(requestedArea, recordTile) {
      const tileSize = getTileSize(requestedArea);
      const area = alignToTiles(requestedArea, tileSize);
      removeTiles((bounds) => bounds.width !== tileSize);
      const pictures: SkPicture[] = [];
      for (let y = area.y; y < area.y + area.height; y += tileSize) {
        for (let x = area.x; x < area.x + area.width; x += tileSize) {
          const key = `${x} ${y}`;
          const bounds = { x, y, width: tileSize, height: tileSize };
          const tile = tiles.get(key) ?? { bounds, picture: recordTile(bounds) };
          tiles.set(key, tile);
          if (tile.picture) pictures.push(tile.picture);
        }
      }
      const retainedArea = expandBounds(area, RETAINED_TILE_COUNT * tileSize);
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
