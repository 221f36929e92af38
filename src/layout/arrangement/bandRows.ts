import type { Vertex } from './siblingGraph';

/** Stands for no limit, and keeps row arithmetic in small integers. */
const FAR_ROW = 10_000;
/** The free cells give routes and later moves some room. */
export const CELLS_PER_OCCUPIED_CELL = 1.35;

export function listBandIndexes(vertices: readonly Vertex[]): number[] {
  const bandIndexes = new Set(vertices.flatMap(({ node }) => node.bandIndex ?? []));
  return [...bandIndexes].sort((first, second) => first - second);
}

export function countCells(vertices: readonly Vertex[]): number {
  return vertices.reduce((count, { width, height }) => count + width * height, 0);
}

/**
 * Gives each band of a component its own range of rows. The first band is open at the top and the
 * last at the bottom, and a vertex without a band can take any row.
 */
export function assignBandRows(vertices: readonly Vertex[]): void {
  for (const vertex of vertices) {
    vertex.minY = -FAR_ROW;
    vertex.maxY = FAR_ROW;
  }
  const bandIndexes = listBandIndexes(vertices);
  const columnCount = Math.sqrt(CELLS_PER_OCCUPIED_CELL * countCells(vertices));
  let top = 0;
  for (const bandIndex of bandIndexes) {
    const members = vertices.filter(({ node }) => node.bandIndex === bandIndex);
    const rowCount = members.reduce(
      (count, { height }) => Math.max(count, height),
      Math.ceil((CELLS_PER_OCCUPIED_CELL * countCells(members)) / columnCount),
    );
    for (const vertex of members) {
      if (bandIndex !== bandIndexes[0]) vertex.minY = top;
      if (bandIndex !== bandIndexes.at(-1)) vertex.maxY = top + rowCount - vertex.height;
    }
    top += rowCount;
  }
}
