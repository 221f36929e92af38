import type { SkPicture } from '@shopify/react-native-skia';

import {
  containsBounds,
  expandBounds,
  getCenter,
  isOverlapping,
  type Bounds,
} from '../../geometry/bounds';

/** A shape is drawn once for each tile that it touches, and an edit records whole tiles again. */
const MIN_TILE_SIZE = 1024;
/** The tile size doubles until an area needs at most about this many. 5,000 nodes need fewer. */
const MAX_TILE_COUNT = 300;
/** Tiles more than this many tiles outside the requested area are dropped. */
const RETAINED_TILE_COUNT = 3;

/** Records the pictures of a tile from bottom to top, one for each call of `next`. */
export type TileRecording = Iterator<SkPicture, void, void>;

interface Tile {
  bounds: Bounds;
  /** From bottom to top. */
  pictures: SkPicture[];
  /** A `stale` tile shows its previous pictures until it is recorded again. */
  state: 'missing' | 'stale' | 'current';
  /** A recording that ran out of time, and its pictures so far. */
  pending: { recording: TileRecording; pictures: SkPicture[] } | undefined;
}

interface TileRequest {
  area: Bounds;
  /** The part of `area` that is on screen, which is recorded first. */
  visibleArea: Bounds;
  recordTile(bounds: Bounds): TileRecording;
  /** Called after each picture. */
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

/** A frame that contains one of `pictures` holds its own reference to it. */
function disposePictures(pictures: readonly SkPicture[]): void {
  for (const picture of pictures) picture.dispose();
}

function discardPendingRecording(tile: Tile): void {
  if (tile.pending) disposePictures(tile.pending.pictures);
  tile.pending = undefined;
}

/** Starts or resumes the recording of `tile`. Returns false when time ran out before its end. */
function updateTile(tile: Tile, { recordTile, isOutOfTime }: TileRequest): boolean {
  tile.pending ??= { recording: recordTile(tile.bounds), pictures: [] };
  const { recording, pictures } = tile.pending;
  for (let step = recording.next(); !step.done; step = recording.next()) {
    pictures.push(step.value);
    if (isOutOfTime()) return false;
  }
  disposePictures(tile.pictures);
  tile.pictures = pictures;
  tile.state = 'current';
  tile.pending = undefined;
  return true;
}

export function createTileCache(): TileCache {
  const tiles = new Map<string, Tile>();

  function removeTiles(shouldRemove: (bounds: Bounds) => boolean): void {
    tiles.forEach((tile, key) => {
      if (!shouldRemove(tile.bounds)) return;
      disposePictures(tile.pictures);
      discardPendingRecording(tile);
      tiles.delete(key);
    });
  }

  function markStale(isStale: (bounds: Bounds) => boolean): void {
    tiles.forEach((tile) => {
      if (!isStale(tile.bounds)) return;
      discardPendingRecording(tile);
      if (tile.state === 'current') tile.state = 'stale';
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
        const tile = tiles.get(key) ?? {
          bounds,
          pictures: [],
          state: 'missing',
          pending: undefined,
        };
        tiles.set(key, tile);
        areaTiles.push(tile);
      }
    }
    return areaTiles;
  }

  return {
    getPictures(request) {
      const areaTiles = listTiles(request.area);
      const outdatedTiles = areaTiles.filter(({ state }) => state !== 'current');
      for (const tile of sortByPriority(outdatedTiles, request.visibleArea)) {
        if (!updateTile(tile, request)) break;
      }
      return {
        pictures: areaTiles.flatMap(({ pictures }) => pictures),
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
