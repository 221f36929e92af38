import type { Point } from '../../geometry/bounds';
import type { PausableTask } from '../../tasks/pausableTask';
import { clampToBand } from './bandRows';
import type { CellPlacement, VertexMove } from './cellPlacement';
import type { CellTable } from './cellTable';
import { hasMinimalCost } from './placementCost';
import type { Random } from './random';
import type { Link, Vertex } from './siblingGraph';

const MAX_SWEEP_COUNT = 22;
const SWEEPS_PER_VERTEX = 4;
/** A vertex whose lines are all ideal rarely gains from a move, so most sweeps skip it. */
const FULL_SWEEP_INTERVAL = 3;
const SWEEPS_PER_REFRESH = 4;
const VERTICES_PER_YIELD = 50;
/** Each move of a hub costs time in proportion to its lines. */
const MAX_REFINED_LINE_COUNT = 6;
const START_TEMPERATURE = 0.4;
/** How often a move starts from the vertex's own cell, or only aligns it with a neighbour. */
const LOCAL_MOVE_SHARE = 0.25;
const ALIGNING_MOVE_SHARE = 0.2;

const ADJACENT_OFFSETS = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
];
/** The adjacent offsets, which give a short straight link, are tried twice as often. */
const OFFSETS: readonly Point[] = [
  ...ADJACENT_OFFSETS,
  ...ADJACENT_OFFSETS,
  ...ADJACENT_OFFSETS.map(({ x, y }) => ({ x: x + y, y: y - x })),
  ...ADJACENT_OFFSETS.map(({ x, y }) => ({ x: 2 * x, y: 2 * y })),
];

/** The position of `vertex` at which both ends of `link` would be in the same cell. */
function getCoincidentPosition(vertex: Vertex, link: Link): Point {
  const sign = link.source === vertex ? 1 : -1;
  const neighbor = link.source === vertex ? link.target : link.source;
  return {
    x: neighbor.x + sign * (link.targetOffset.x - link.sourceOffset.x),
    y: neighbor.y + sign * (link.targetOffset.y - link.sourceOffset.y),
  };
}

/** A position near the current one, in line with a neighbour, or near a neighbour. */
function proposePosition(vertex: Vertex, random: Random): Point {
  const offset = OFFSETS[Math.floor(random() * OFFSETS.length)];
  const link = vertex.links[Math.floor(random() * vertex.links.length)];
  if (!offset || !link) return vertex;
  const choice = random() - LOCAL_MOVE_SHARE;
  if (choice < 0) return { x: vertex.x + offset.x, y: vertex.y + offset.y };

  const { x, y } = getCoincidentPosition(vertex, link);
  if (choice < ALIGNING_MOVE_SHARE / 2) return { x, y: vertex.y };
  if (choice < ALIGNING_MOVE_SHARE) return { x: vertex.x, y };
  return { x: x + offset.x, y: y + offset.y };
}

function canSwap(vertex: Vertex, swappedVertex: Vertex, x: number, y: number): boolean {
  return (
    swappedVertex.x === x &&
    swappedVertex.y === y &&
    swappedVertex.width === vertex.width &&
    swappedVertex.height === vertex.height &&
    vertex.y >= swappedVertex.minY &&
    vertex.y <= swappedVertex.maxY
  );
}

/**
 * A move to free cells or a swap with the vertex there, or undefined when neither is possible. A
 * `position` in another band gives the nearest row of the vertex's own band.
 */
function createMove(table: CellTable, vertex: Vertex, position: Point): VertexMove | undefined {
  const { x } = position;
  const y = clampToBand(vertex, position.y);
  if (x === vertex.x && y === vertex.y) return undefined;
  const occupant = table.getOccupant(x, y);
  const swappedVertex = occupant === vertex ? undefined : occupant;
  const isPossible = swappedVertex
    ? canSwap(vertex, swappedVertex, x, y)
    : table.canPlace(vertex, x, y);
  return isPossible ? { vertex, x, y, swappedVertex } : undefined;
}

/** Simulated annealing: random moves, whose tolerated cost increase falls with `temperature`. */
export function* annealPlacement(placement: CellPlacement, random: Random): PausableTask {
  const { vertices } = placement.component;
  const sweepCount = Math.min(MAX_SWEEP_COUNT, SWEEPS_PER_VERTEX * vertices.length);
  for (let sweep = 1; sweep <= sweepCount; sweep++) {
    const temperature = START_TEMPERATURE * (1 - sweep / sweepCount);
    let visitedCount = 0;
    for (const vertex of vertices) {
      if (++visitedCount % VERTICES_PER_YIELD === 0) yield (sweep - 1) / sweepCount;
      if (sweep % FULL_SWEEP_INTERVAL !== 0 && placement.getLines(vertex).every(hasMinimalCost))
        continue;
      const move = createMove(placement.table, vertex, proposePosition(vertex, random));
      if (move) placement.tryMove(move, -temperature * Math.log(random()));
    }
    if (sweep % SWEEPS_PER_REFRESH === 0) placement.refreshCosts();
    yield sweep / sweepCount;
  }
}

/** For each line that is not ideal, tries the positions aligned with or adjacent to its other end. */
export function* refinePlacement(placement: CellPlacement): PausableTask {
  const { vertices } = placement.component;
  placement.refreshCosts();
  for (const [index, vertex] of vertices.entries()) {
    for (const line of placement.getLines(vertex).slice(0, MAX_REFINED_LINE_COUNT)) {
      if (hasMinimalCost(line)) continue;
      const { x, y } = getCoincidentPosition(vertex, line.link);
      const adjacent = ADJACENT_OFFSETS.map((offset) => ({ x: x + offset.x, y: y + offset.y }));
      for (const position of [{ x, y: vertex.y }, { x: vertex.x, y }, ...adjacent]) {
        const move = createMove(placement.table, vertex, position);
        if (move) placement.tryMove(move, 0);
      }
    }
    yield index / vertices.length;
  }
}
