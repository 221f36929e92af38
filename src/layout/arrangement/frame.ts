import type { Bounds } from '../../geometry/bounds';
import { CELLS_PER_OCCUPIED_CELL, clampToBand, countCells, groupByBand } from './bandRows';
import { getLongestChain } from './chains';
import type { Particle } from './stressPlacement';

/** A uniform distribution is this many standard deviations wide. */
const WIDTH_PER_DEVIATION = Math.sqrt(12);

/** The centre and extent of the particles along `axis`. A large vertex counts once for each cell. */
function measureSpread(particles: readonly Particle[], axis: 'x' | 'y') {
  const cellCount = countCells(particles.map(({ vertex }) => vertex));
  const getMean = (getValue: (particle: Particle) => number) =>
    particles.reduce(
      (sum, particle) => sum + getValue(particle) * countCells([particle.vertex]),
      0,
    ) / cellCount;
  const mean = getMean((particle) => particle[axis]);
  const variance = getMean((particle) => (particle[axis] - mean) ** 2);
  const size = axis === 'x' ? 'width' : 'height';
  const squaredSize = getMean(({ vertex }) => vertex[size] ** 2);
  return { mean, extent: Math.sqrt(variance * WIDTH_PER_DEVIATION ** 2 + squaredSize) };
}

/**
 * Chooses the frame, a compact rectangle of cells with the centre and proportions of the particles,
 * and scales each vertex into it. Vertices can still overlap.
 */
export function fitIntoFrame(particles: readonly Particle[]): Bounds {
  const vertices = particles.map(({ vertex }) => vertex);
  const horizontal = measureSpread(particles, 'x');
  const vertical = measureSpread(particles, 'y');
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
    vertex.y = clampToBand(vertex, Math.floor(row - vertex.height / 2 + 0.5));
  }
  return { x, y, width, height };
}
