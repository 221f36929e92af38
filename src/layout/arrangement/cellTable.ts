import { listRingOffsets } from '../ringSearch';
import type { Vertex } from './siblingGraph';

const KEYS_PER_ROW = 2 ** 15;

/** Which vertex covers which cell. The table has no bounds. */
export class CellTable {
  private readonly occupants = new Map<number, Vertex | undefined>();

  getOccupant(x: number, y: number): Vertex | undefined {
    return this.occupants.get(y * KEYS_PER_ROW + x);
  }

  /** True when `vertex` at this position is in its band and covers no other vertex. */
  canPlace(vertex: Vertex, x: number, y: number): boolean {
    if (y < vertex.minY || y > vertex.maxY) return false;
    for (let row = y; row < y + vertex.height; row++) {
      for (let column = x; column < x + vertex.width; column++) {
        const occupant = this.getOccupant(column, row);
        if (occupant && occupant !== vertex) return false;
      }
    }
    return true;
  }

  addVertex(vertex: Vertex): void {
    this.fillCells(vertex, vertex);
  }

  removeVertex(vertex: Vertex): void {
    this.fillCells(vertex, undefined);
  }

  /** Moves `vertex` to the nearest position at which it can be placed, and adds it there. */
  addAtNearestFreeCell(vertex: Vertex): void {
    for (let radius = 0; ; radius++) {
      const offset = listRingOffsets(radius).find(({ x, y }) =>
        this.canPlace(vertex, vertex.x + x, vertex.y + y),
      );
      if (!offset) continue;
      vertex.x += offset.x;
      vertex.y += offset.y;
      return this.addVertex(vertex);
    }
  }

  private fillCells({ x, y, width, height }: Vertex, occupant: Vertex | undefined): void {
    for (let row = y; row < y + height; row++) {
      for (let column = x; column < x + width; column++)
        this.occupants.set(row * KEYS_PER_ROW + column, occupant);
    }
  }
}
