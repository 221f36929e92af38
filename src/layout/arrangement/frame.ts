import type { Bounds } from '../../geometry/bounds';
import { CELLS_PER_OCCUPIED_CELL, countCells, groupByBand } from './bandRows';
import { getLongestChain } from './chains';
import type { Particle } from './stressPlacement';

/** A uniform distribution is this many standard deviations wide. */
const WIDTH_PER_DEVIATION = Math.sqrt(12);

function measureSpread(values: readonly number[]): { mean: number; extent: number } {
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  const variance = values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length;
  return { mean, extent: Math.sqrt(variance * WIDTH_PER_DEVIATION ** 2 + 1) };
}

/**
 * Chooses the frame, a compact rectangle of cells with the centre and proportions of the particles,
 * and scales each vertex into it. Vertices can still overlap.
 */
export function fitIntoFrame(particles: readonly Particle[]): Bounds {
  const vertices = particles.map(({ vertex }) => vertex);
  const horizontal = measureSpread(particles.map(({ x }) => x));
  const vertical = measureSpread(particles.map(({ y }) => y));
  const area = CELLS_PER_OCCUPIED_CELL * countCells(vertices);
  const minWidth = getLongestChain(vertices, 'x');
  const minHeight = Math.max(
    getLongestChain(vertices, 'y'),
    groupByBand(vertices).reduce((sum, members) => sum + getLongestChain(members, 'y'), 0),
  );
  const proportionalHeight = Math.sqrt((area * vertical.extent) / horizontal.extent);
  const height = Math.max(minHeight, Math.round(Math.min(proportionalHeight, area / minWidth)));
  const width = Math.max(minWidth, Math.round(area / height));
  const x = Math.floor(horizontal.mean - width / 2 + 0.5);
  const y = Math.floor(vertical.mean - height / 2 + 0.5);

  for (const { vertex, ...center } of particles) {
    const column = x + width * (0.5 + (center.x - horizontal.mean) / horizontal.extent);
    const row = y + height * (0.5 + (center.y - vertical.mean) / vertical.extent);
    vertex.x = Math.floor(column - vertex.width / 2 + 0.5);
    vertex.y = Math.min(
      Math.max(Math.floor(row - vertex.height / 2 + 0.5), vertex.minY),
      vertex.maxY,
    );
  }
  return { x, y, width, height };
}
