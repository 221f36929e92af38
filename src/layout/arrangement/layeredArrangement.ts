import type { LayoutEdge, LayoutNode } from '../layoutGraph';
import { runSubtask, type PausableTask } from '../../tasks/pausableTask';
import { annealPlacement, refinePlacement } from './annealing';
import { assignBandRows } from './bandRows';
import { CellPlacement, type PlacementScore } from './cellPlacement';
import { CellTable } from './cellTable';
import { measureChains, orderChains } from './chains';
import { fitIntoFrame } from './frame';
import { packComponents } from './packing';
import { createRandom, type Random } from './random';
import { findComponents, type Component, type Vertex } from './siblingGraph';
import { buildStressModel, placeByStress, type StressModel } from './stressPlacement';
import { tryPlacingAsTree } from './treePlacement';

const RANDOM_SEED = 1;
/** A placement with crossings is retried from another random start, unless the graph is large. */
const MAX_ATTEMPT_COUNT = 2;
const MAX_LINK_COUNT_FOR_RETRY = 60;
// The progress at the end of each phase.
const STRESS_MODEL_END = 0.1;
const STRESS_END = 0.2;
const ANNEALING_END = 0.8;

/** Large and well-connected vertices choose their cells first. */
function compareByPriority(first: Vertex, second: Vertex): number {
  return (
    second.width * second.height - first.width * first.height ||
    second.links.length - first.links.length
  );
}

function* attemptPlacement(
  component: Component,
  stressModel: StressModel,
  random: Random,
): PausableTask<PlacementScore> {
  yield* runSubtask(placeByStress(stressModel, random), 0, STRESS_END);
  const frame = fitIntoFrame([...stressModel.particles.values()]);
  orderChains(component.vertices);
  const table = new CellTable();
  for (const vertex of [...component.vertices].sort(compareByPriority)) {
    table.addAtNearestFreeCell(vertex);
    yield STRESS_END;
  }
  const placement = new CellPlacement(component, table, frame);
  yield* runSubtask(annealPlacement(placement, random), STRESS_END, ANNEALING_END);
  yield* runSubtask(refinePlacement(placement), ANNEALING_END, 1);
  return placement.getScore();
}

function storeCells({ vertices }: Component): void {
  for (const { node, x, y, width, height } of vertices) node.cells = { x, y, width, height };
}

/** Stores the best of several placements in the `cells` of the component's nodes. */
function* placeComponent(component: Component): PausableTask {
  yield 0;
  measureChains(component.vertices);
  yield 0;
  if (tryPlacingAsTree(component)) return storeCells(component);

  assignBandRows(component.vertices);
  const stressModel = yield* runSubtask(buildStressModel(component), 0, STRESS_MODEL_END);
  const random = createRandom(RANDOM_SEED);
  const attemptCount = component.links.length <= MAX_LINK_COUNT_FOR_RETRY ? MAX_ATTEMPT_COUNT : 1;
  const getProgress = (attempt: number) =>
    STRESS_MODEL_END + ((1 - STRESS_MODEL_END) * attempt) / attemptCount;
  let bestCost = Infinity;
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const { cost, conflictCost } = yield* runSubtask(
      attemptPlacement(component, stressModel, random),
      getProgress(attempt),
      getProgress(attempt + 1),
    );
    if (cost >= bestCost) continue;
    bestCost = cost;
    storeCells(component);
    if (conflictCost === 0) return;
  }
}

/** Gives each sibling its cells: connected nodes close together and in line, and bands in order. */
export function* arrangeLayered(
  siblings: readonly LayoutNode[],
  edges: readonly LayoutEdge[],
): PausableTask {
  const components = findComponents(siblings, edges);
  let placedCount = 0;
  for (const component of components) {
    const start = placedCount / siblings.length;
    placedCount += component.vertices.length;
    if (component.links.length > 0)
      yield* runSubtask(placeComponent(component), start, placedCount / siblings.length);
  }
  yield* runSubtask(packComponents(components), 1, 1);
}
