import { BAND_COUNT } from '../bands';
import { getLongestChain } from './chains';
import type { Vertex } from './siblingGraph';

/** Stands for no limit, and keeps row arithmetic in small integers. */
const UNBOUNDED_ROW = 10_000;
/** The free cells give routes and later moves some room. */
export const CELLS_PER_OCCUPIED_CELL = 1.3;

/** The vertices of each band that has any, from the top. */
export function groupByBand(vertices: readonly Vertex[]): Vertex[][] {
  const bands = Array.from({ length: BAND_COUNT }, (): Vertex[] => []);
  for (const vertex of vertices) bands[vertex.node.bandIndex ?? BAND_COUNT]?.push(vertex);
  return bands.filter((members) => members.length > 0);
}

export function countCells(vertices: readonly Vertex[]): number {
  return vertices.reduce((count, { width, height }) => count + width * height, 0);
}

export function clampToBand({ minY, maxY }: Vertex, y: number): number {
  return y < minY ? minY : y > maxY ? maxY : y;
}

/**
 * Gives each band of a component its own range of rows. The first band is open at the top and the
 * last at the bottom, and a vertex without a band can take any row.
 */
export function assignBandRows(vertices: readonly Vertex[]): void {
  for (const vertex of vertices) {
    vertex.minY = -UNBOUNDED_ROW;
    vertex.maxY = UNBOUNDED_ROW;
  }
  const bands = groupByBand(vertices);
  const columnCount = Math.sqrt(CELLS_PER_OCCUPIED_CELL * countCells(vertices));
  let top = 0;
  for (const members of bands) {
    const rowCount = Math.max(
      getLongestChain(members, 'y'),
      Math.ceil((CELLS_PER_OCCUPIED_CELL * countCells(members)) / columnCount),
    );
    for (const vertex of members) {
      if (members !== bands[0]) vertex.minY = top;
      if (members !== bands.at(-1)) vertex.maxY = top + rowCount - vertex.height;
    }
    top += rowCount;
  }
}
