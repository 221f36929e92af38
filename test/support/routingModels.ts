import type { Point } from '../../src/geometry/bounds';
import type { Model } from '../../src/model/records';
import { buildModel } from './modelBuilder';

function listBlockNodes(prefix: string, origin: Point) {
  return Array.from({ length: 9 }, (_, index) => [
    `${prefix}${index}`,
    { type: 'Node', x: origin.x + (index % 3) * 140, y: origin.y + Math.floor(index / 3) * 60 },
  ]);
}

/**
 * 200 scattered nodes "S0" to "S199", and two 3 x 3 blocks of touching nodes, "A0" to "A8" and "B0"
 * to "B8". "A4" and "B4" are enclosed. One flow joins `sourceId` and `targetId`.
 */
export function buildScatteredModel(sourceId: string, targetId: string): Model {
  const scattered = Array.from({ length: 200 }, (_, index) => [
    `S${index}`,
    { type: 'Node', x: index * 60, y: ((index * 73) % 200) * 80 },
  ]);
  const blocks = [
    ...listBlockNodes('A', { x: 12400, y: 8000 }),
    ...listBlockNodes('B', { x: -800, y: 4000 }),
  ];
  return buildModel({
    elements: Object.fromEntries([...scattered, ...blocks]),
    relationships: [[sourceId, 'flow', targetId]],
  });
}

/** "Hub" flows to "Spoke0" and so on, which stand in rows of 50. "Extra" is not connected. */
export function buildHubModel(spokeCount: number): Model {
  const spokes = Array.from({ length: spokeCount }, (_, index) => `Spoke${index}`);
  const nodes = ['Hub', ...spokes, 'Extra'].map((name, index) => [
    name,
    { type: 'Node', x: (index % 50) * 220, y: Math.floor(index / 50) * 120 },
  ]);
  return buildModel({
    elements: Object.fromEntries(nodes),
    relationships: spokes.map((name) => ['Hub', 'flow', name]),
  });
}
