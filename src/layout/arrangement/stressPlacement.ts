import type { PausableTask } from '../../tasks/pausableTask';
import { countCells } from './bandRows';
import type { Random } from './random';
import type { Component, Link, Vertex } from './siblingGraph';

const EPOCH_COUNT = 12;
const FINAL_STEP_SIZE = 0.2;
/** A pivot keeps its distance to all vertices, and any other vertex only to the nearest ones. */
const PIVOT_COUNT = 12;
const NEAREST_COUNT = 20;
/** The mean distance between points in a square is about half its side; the rest is free space. */
const MEAN_DISTANCE_PER_SIDE = 0.7;

/** A vertex's centre. It is kept apart from the vertex, whose coordinates are always integers. */
export interface Particle {
  vertex: Vertex;
  x: number;
  y: number;
}

/** Two particles and the distance that they should have. */
export interface StressTerm {
  first: Particle;
  second: Particle;
  distance: number;
}

export interface StressModel {
  particles: Map<Vertex, Particle>;
  terms: StressTerm[];
  links: { link: Link; source: Particle; target: Particle }[];
}

function getRadius({ width, height }: Vertex): number {
  return (width + height) / 4;
}

/** Path lengths, in cells, to the `maxCount` vertices that breadth-first search reaches first. */
function measureDistances(start: Vertex, maxCount: number): Map<Vertex, number> {
  const distances = new Map([[start, 0]]);
  distances.forEach((distance, vertex) => {
    for (const neighbor of vertex.neighbors) {
      if (distances.size > maxCount) return;
      if (!distances.has(neighbor))
        distances.set(neighbor, distance + getRadius(vertex) + getRadius(neighbor));
    }
  });
  return distances;
}

/** Paths in a dense graph are too short to give each vertex a cell, so they are stretched. */
function getDistanceScale(vertices: readonly Vertex[], start: Vertex): number {
  const distances = [...measureDistances(start, Infinity).values()];
  const meanDistance = distances.reduce((sum, distance) => sum + distance) / (vertices.length - 1);
  return Math.max(1, (MEAN_DISTANCE_PER_SIDE * Math.sqrt(countCells(vertices))) / meanDistance);
}

export function* buildStressModel({ vertices, links }: Component): PausableTask<StressModel> {
  const particles = new Map(vertices.map((vertex) => [vertex, { vertex, x: 0.5, y: 0.5 }]));
  const scale = vertices[0] ? getDistanceScale(vertices, vertices[0]) : 1;
  const pivotInterval = Math.ceil(vertices.length / PIVOT_COUNT);
  const isComplete = vertices.length <= 2 * NEAREST_COUNT;
  const finished = new Set<Vertex>();
  const terms: StressTerm[] = [];
  for (const first of particles.values()) {
    const isPivot = isComplete || finished.size % pivotInterval === 0;
    finished.add(first.vertex);
    measureDistances(first.vertex, isPivot ? Infinity : NEAREST_COUNT).forEach((length, vertex) => {
      const second = particles.get(vertex);
      if (second && second !== first && !(isComplete && finished.has(vertex)))
        terms.push({ first, second, distance: length * scale });
    });
    yield finished.size / vertices.length;
  }
  const particleLinks = links.flatMap((link) => {
    const source = particles.get(link.source);
    const target = particles.get(link.target);
    return source && target ? [{ link, source, target }] : [];
  });
  return { particles, terms, links: particleLinks };
}

function relaxTerms(terms: readonly StressTerm[], stepSize: number): void {
  for (const { first, second, distance } of terms) {
    const deltaX = first.x - second.x;
    const deltaY = first.y - second.y;
    const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY) || 1;
    const rate = stepSize / (distance * distance);
    const share = ((rate < 1 ? rate : 1) * (length - distance)) / (2 * length);
    first.x -= share * deltaX;
    first.y -= share * deltaY;
    second.x += share * deltaX;
    second.y += share * deltaY;
  }
}

function separateParticles(before: Particle, after: Particle, axis: 'x' | 'y'): void {
  const size = axis === 'x' ? 'width' : 'height';
  const overlap = (before.vertex[size] + after.vertex[size]) / 2 - (after[axis] - before[axis]);
  if (overlap <= 0) return;
  before[axis] -= overlap / 2;
  after[axis] += overlap / 2;
}

function applyConstraints({ particles, links }: StressModel): void {
  for (const { link, source, target } of links) {
    if (link.direction === 'right') separateParticles(source, target, 'x');
    if (link.direction === 'down') separateParticles(source, target, 'y');
    if (link.direction === 'up') separateParticles(target, source, 'y');
  }
  for (const particle of particles.values()) {
    const { minY, maxY, height } = particle.vertex;
    particle.y = Math.min(Math.max(particle.y, minY + height / 2), maxY + height / 2);
  }
}

/**
 * Moves the particles until their distances resemble path lengths, which untangles the graph:
 * stress minimisation by stochastic gradient descent, from a random start.
 */
export function* placeByStress(model: StressModel, random: Random): PausableTask {
  const maxDistance = model.terms.reduce((max, { distance }) => Math.max(max, distance), 1);
  for (const particle of model.particles.values()) {
    particle.x = random() * maxDistance;
    particle.y = random() * maxDistance;
  }
  const firstStepSize = maxDistance * maxDistance;
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const progress = epoch / (EPOCH_COUNT - 1);
    relaxTerms(model.terms, firstStepSize * (FINAL_STEP_SIZE / firstStepSize) ** progress);
    applyConstraints(model);
    yield progress;
  }
}
