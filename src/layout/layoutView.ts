import { getUnionBounds, pickBounds, type Point } from '../geometry/bounds';
import { snapPoint, type GridSettings } from '../geometry/snapping';
import type { Command } from '../model/commands/command';
import type { Model } from '../model/records';
import { arrangeNodes, type Arrangement } from './arrangement/arrangeNodes';
import { swapChildren } from './arrangement/childSwapping';
import { arrangeGrid } from './arrangement/gridArrangement';
import { arrangeLayered } from './arrangement/layeredArrangement';
import { listSubtrees, readLayoutGraph, type LayoutGraph, type LayoutNode } from './layoutGraph';
import {
  runSubtask,
  runTask,
  runTaskInSlices,
  type LayoutTask,
  type TaskControls,
} from './layoutTask';
import { findAffectedConnections } from './routing/currentRoutes';
import { routeConnections } from './routing/routeConnections';
import { fitSelection, moveSubtrees } from './selectionFitting';

export interface LayoutOptions {
  /** `connectors` reroutes without moving nodes. */
  algorithm: 'layered' | 'grid' | 'connectors';
  /** The nodes to lay out, with their descendants. Absent for the whole view. */
  nodeIds?: readonly string[];
}

const ARRANGEMENTS = {
  layered: { arrangeSiblings: arrangeLayered, refineNested: swapChildren },
  grid: { arrangeSiblings: arrangeGrid },
  connectors: undefined,
};
/** Leaves room for routes around the outside, so that their coordinates stay positive. */
const VIEW_ORIGIN: Point = { x: 60, y: 60 };
const ARRANGEMENT_SHARE = 0.5;

function getGridStep({ snapToGrid, gridSize }: GridSettings): number {
  return snapToGrid ? gridSize : 1;
}

function* arrangeView(
  graph: LayoutGraph,
  arrangement: Arrangement,
  grid: GridSettings,
): LayoutTask {
  const roots = [...graph.nodesById.values()].filter(({ parent }) => !parent);
  yield* arrangeNodes(roots, graph.edges, arrangement, getGridStep(grid));
  moveSubtrees(roots, snapPoint(VIEW_ORIGIN, grid));
}

/** Selected nodes that have the same parent are arranged together and stay in that parent. */
function* arrangeSelection(
  graph: LayoutGraph,
  selection: ReadonlySet<LayoutNode>,
  arrangement: Arrangement,
  grid: GridSettings,
): LayoutTask {
  const roots = [...graph.nodesById.values()].filter(
    (node) => selection.has(node) && !(node.parent && selection.has(node.parent)),
  );
  const parents = [...new Set(roots.map(({ parent }) => parent))];
  for (const [index, parent] of parents.entries()) {
    const siblings = roots.filter((node) => node.parent === parent);
    const origin = getUnionBounds(siblings) ?? VIEW_ORIGIN;
    const task = arrangeNodes(siblings, graph.edges, arrangement, getGridStep(grid));
    yield* runSubtask(task, index / parents.length, (index + 1) / parents.length);
    fitSelection(graph, siblings, origin, grid);
  }
}

function hasMoved(model: Model, node: LayoutNode): boolean {
  const { x, y, width, height } = model.nodes.get(node.id) ?? node;
  return node.x !== x || node.y !== y || node.width !== width || node.height !== height;
}

function* routeAffectedConnections(model: Model, graph: LayoutGraph, nodes: readonly LayoutNode[]) {
  return yield* routeConnections(graph, yield* findAffectedConnections(model, graph, nodes));
}

export function* layOutView(
  model: Model,
  viewId: string,
  { algorithm, nodeIds }: LayoutOptions,
): LayoutTask<Command> {
  const graph = readLayoutGraph(model, viewId);
  yield 0;
  const selection =
    nodeIds && new Set(listSubtrees(nodeIds.flatMap((id) => graph.nodesById.get(id) ?? [])));
  const arrangement = ARRANGEMENTS[algorithm];
  if (arrangement) {
    const task = selection
      ? arrangeSelection(graph, selection, arrangement, model.canvas)
      : arrangeView(graph, arrangement, model.canvas);
    yield* runSubtask(task, 0, ARRANGEMENT_SHARE);
  }

  const movedNodes = [...graph.nodesById.values()].filter((node) => hasMoved(model, node));
  const routing = selection
    ? routeAffectedConnections(model, graph, [...new Set([...selection, ...movedNodes])])
    : routeConnections(graph, graph.connections);
  const connections = yield* runSubtask(routing, arrangement ? ARRANGEMENT_SHARE : 0, 1);
  const nodes = movedNodes.map((node) => ({ id: node.id, ...pickBounds(node) }));
  return { type: 'setGeometry', nodes, connections };
}

/** The command that applies the layout. The same model and options always give the same one. */
export function computeLayout(model: Model, viewId: string, options: LayoutOptions): Command {
  return runTask(layOutView(model, viewId, options));
}

/** Like computeLayout, without blocking the event loop. Resolves with undefined when cancelled. */
export function computeLayoutAsync(
  model: Model,
  viewId: string,
  options: LayoutOptions & TaskControls,
): Promise<Command | undefined> {
  return runTaskInSlices(layOutView(model, viewId, options), options);
}
