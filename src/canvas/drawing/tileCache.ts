import type { SkPicture } from '@shopify/react-native-skia';

import {
  containsBounds,
  expandBounds,
  getCenter,
  isOverlapping,
  type Bounds,
} from '../../geometry/bounds';

const MIN_TILE_SIZE = 640;
/** More than a view of 5,000 nodes covers. A larger area gets larger tiles. */
const MAX_TILE_COUNT = 768;
/** Tiles more than this many tiles outside the requested area are dropped. */
const RETAINED_TILE_COUNT = 4;

interface Tile {
  bounds: Bounds;
  /** Undefined for a tile without shapes, and before the first recording. */
  picture: SkPicture | undefined;
  /** A `stale` tile shows its previous picture until it is recorded again. */
  state: 'missing' | 'stale' | 'current';
}

interface TileRequest {
  area: Bounds;
  /** The part of `area` that is on screen, which is recorded first. */
  visibleArea: Bounds;
  recordTile(bounds: Bounds): SkPicture | undefined;
  /** Asked after each tile. */
  isOutOfTime(): boolean;
}

/** Pictures of the static scene on a square grid. */
export interface TileCache {
  /** Records the tiles that are not current while time remains. The pictures stay valid until the next call. */
  getPictures(request: TileRequest): { pictures: SkPicture[]; isComplete: boolean };
  invalidateAreas(areas: readonly Bounds[]): void;
  invalidateAll(): void;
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

/** Visible tiles first, the stale before the missing, and then from the centre outwards. */
function sortByPriority(tiles: readonly Tile[], visibleArea: Bounds): Tile[] {
  const center = getCenter(visibleArea);
  return tiles
    .map((tile) => {
      const { x, y } = getCenter(tile.bounds);
      const visibleRank = tile.state === 'stale' ? 0 : 1;
      const rank = isOverlapping(tile.bounds, visibleArea) ? visibleRank : 2;
      return { tile, rank, distance: Math.hypot(x - center.x, y - center.y) };
    })
    .sort((first, second) => first.rank - second.rank || first.distance - second.distance)
    .map(({ tile }) => tile);
}

export function createTileCache(): TileCache {
  const tiles = new Map<string, Tile>();

  function removeTiles(shouldRemove: (bounds: Bounds) => boolean): void {
    tiles.forEach(({ bounds, picture }, key) => {
      if (!shouldRemove(bounds)) return;
      // A frame that contains this picture holds its own reference to it.
      picture?.dispose();
      tiles.delete(key);
    });
  }

  function markStale(isStale: (bounds: Bounds) => boolean): void {
    tiles.forEach((tile) => {
      if (tile.state === 'current' && isStale(tile.bounds)) tile.state = 'stale';
    });
  }

  function listTiles(requestedArea: Bounds): Tile[] {
    const tileSize = getTileSize(requestedArea);
    const area = alignToTiles(requestedArea, tileSize);
    const retainedArea = expandBounds(area, RETAINED_TILE_COUNT * tileSize);
    removeTiles((bounds) => bounds.width !== tileSize || !containsBounds(retainedArea, bounds));
    const areaTiles: Tile[] = [];
    for (let y = area.y; y < area.y + area.height; y += tileSize) {
      for (let x = area.x; x < area.x + area.width; x += tileSize) {
        const key = `${x} ${y}`;
        const bounds = { x, y, width: tileSize, height: tileSize };
        const tile = tiles.get(key) ?? { bounds, picture: undefined, state: 'missing' };
        tiles.set(key, tile);
        areaTiles.push(tile);
      }
    }
    return areaTiles;
  }

  return {
    getPictures({ area, visibleArea, recordTile, isOutOfTime }) {
      const areaTiles = listTiles(area);
      const outdatedTiles = areaTiles.filter(({ state }) => state !== 'current');
      for (const tile of sortByPriority(outdatedTiles, visibleArea)) {
        tile.picture?.dispose();
        tile.picture = recordTile(tile.bounds);
        tile.state = 'current';
        if (isOutOfTime()) break;
      }
      return {
        pictures: areaTiles.flatMap(({ picture }) => picture ?? []),
        isComplete: outdatedTiles.every(({ state }) => state === 'current'),
      };
    },

    invalidateAreas(areas) {
      if (areas.length > 0)
        markStale((bounds) => areas.some((area) => isOverlapping(area, bounds)));
    },

    invalidateAll: () => markStale(() => true),
    clear: () => removeTiles(() => true),
  };
}
