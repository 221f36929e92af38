import type { Bounds } from '../../geometry/bounds';
import type { CellTable } from './cellTable';
import {
  createLine,
  getDetourCost,
  getFrameCost,
  getShapeCost,
  sumConflictCosts,
  updateLine,
  type LinkLine,
} from './placementCost';
import type { Component, Vertex } from './siblingGraph';

/** Counting crossings takes time in proportion to the link count, for every move. */
const MAX_LINK_COUNT_FOR_CONFLICTS = 120;

export interface VertexMove {
  vertex: Vertex;
  x: number;
  y: number;
  /** The vertex at the destination, which takes the cells of `vertex` in exchange. */
  swappedVertex: Vertex | undefined;
}

export interface PlacementScore {
  cost: number;
  conflictCost: number;
}

/** Applies the move and turns it into its inverse, so a second call undoes the first. */
function togglePositions(move: VertexMove): void {
  const { vertex, swappedVertex, x, y } = move;
  move.x = vertex.x;
  move.y = vertex.y;
  vertex.x = x;
  vertex.y = y;
  if (!swappedVertex) return;
  swappedVertex.x = move.x;
  swappedVertex.y = move.y;
}

/** The vertices of a component in their cells, with the cost of that placement. */
export class CellPlacement {
  private readonly lines: LinkLine[];
  private readonly conflictLines: LinkLine[];
  private readonly linesByVertex = new Map<Vertex, LinkLine[]>();

  constructor(
    readonly component: Component,
    readonly table: CellTable,
    private readonly frame: Bounds,
  ) {
    this.lines = component.links.map(createLine);
    this.conflictLines = this.lines.length <= MAX_LINK_COUNT_FOR_CONFLICTS ? this.lines : [];
    for (const vertex of component.vertices) this.linesByVertex.set(vertex, []);
    for (const line of this.lines) {
      line.conflictCost = sumConflictCosts(line, this.conflictLines);
      this.getLines(line.link.source).push(line);
      this.getLines(line.link.target).push(line);
    }
    this.refreshCosts();
  }

  getLines(vertex: Vertex): LinkLine[] {
    return this.linesByVertex.get(vertex) ?? [];
  }

  /** A move also blocks and frees the lines of other vertices, whose costs it does not update. */
  refreshCosts(lines: readonly LinkLine[] = this.lines): void {
    for (const line of lines) line.cost = getShapeCost(line.link) + getDetourCost(line, this.table);
  }

  getScore(): PlacementScore {
    this.refreshCosts();
    const conflictCost = this.lines.reduce((sum, line) => sum + line.conflictCost / 2, 0);
    let cost = conflictCost;
    for (const line of this.lines) cost += line.cost;
    for (const vertex of this.component.vertices) cost += getFrameCost(this.frame, vertex, vertex);
    return { cost, conflictCost };
  }

  /** Applies `move`, which must be possible, unless it raises the cost by more than `tolerance`. */
  tryMove(move: VertexMove, tolerance: number): void {
    const { vertex, swappedVertex } = move;
    const lines = swappedVertex ? this.listSwapLines(vertex, swappedVertex) : this.getLines(vertex);
    let remainingTolerance = tolerance + this.getMaxGain(move, lines);
    if (remainingTolerance < 0) return;

    this.toggleMove(move, lines);
    // getDetourCost is faster than sumConflictCosts, so it is subtracted first.
    for (const line of lines) remainingTolerance -= getDetourCost(line, this.table);
    let hasConflict = false;
    for (const line of lines) {
      const conflictCost =
        remainingTolerance < 0
          ? 0
          : sumConflictCosts(line, this.conflictLines, 0, remainingTolerance);
      remainingTolerance -= conflictCost;
      if (remainingTolerance < 0) return this.toggleMove(move, lines);
      hasConflict ||= conflictCost > 0 || line.conflictCost > 0;
    }
    if (hasConflict) this.updateConflictCosts(move, lines);
    this.refreshCosts(lines);
  }

  /**
   * What `move` saves if it causes no detour or conflict. Most moves fail on this bound, which needs
   * no update of the table or the lines.
   */
  private getMaxGain(move: VertexMove, lines: readonly LinkLine[]): number {
    const { vertex, swappedVertex } = move;
    let gain = swappedVertex
      ? 0
      : getFrameCost(this.frame, vertex, vertex) - getFrameCost(this.frame, vertex, move);
    togglePositions(move);
    for (const line of lines) gain += line.cost + line.conflictCost - getShapeCost(line.link);
    togglePositions(move);
    return gain;
  }

  private listSwapLines(vertex: Vertex, swappedVertex: Vertex): LinkLine[] {
    const lines = this.getLines(vertex).slice();
    for (const line of this.getLines(swappedVertex))
      if (line.link.source !== vertex && line.link.target !== vertex) lines.push(line);
    return lines;
  }

  /** Withdraws the conflicts that `lines` had before the applied `move`, and adds the new ones. */
  private updateConflictCosts(move: VertexMove, lines: readonly LinkLine[]): void {
    this.toggleMove(move, lines);
    for (const line of lines)
      if (line.conflictCost > 0) sumConflictCosts(line, this.conflictLines, -1);
    this.toggleMove(move, lines);
    const costs = lines.map((line) => sumConflictCosts(line, this.conflictLines, 1));
    lines.forEach((line, index) => (line.conflictCost = costs[index] ?? 0));
  }

  private toggleMove(move: VertexMove, lines: readonly LinkLine[]): void {
    if (!move.swappedVertex) this.table.removeVertex(move.vertex);
    togglePositions(move);
    this.table.addVertex(move.vertex);
    if (move.swappedVertex) this.table.addVertex(move.swappedVertex);
    for (const line of lines) updateLine(line);
  }
}
