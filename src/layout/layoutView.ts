import { pickBounds } from '../geometry/bounds';
import type { Command } from '../model/commands/command';
import type { Model } from '../model/records';
import { swapChildren } from './arrangement/childSwapping';
import { arrangeGrid } from './arrangement/gridArrangement';
import { arrangeLayered } from './arrangement/layeredArrangement';
import { listMovedNodes, listSubtrees, readLayoutGraph } from './layoutGraph';
import {
  runTask,
  runTaskInSlices,
  type PausableTask,
  type TaskControls,
} from '../tasks/pausableTask';
import { nestParts } from './partNesting';
import { layOutSelection } from './selectionLayout';
import { layOutWholeView } from './wholeViewLayout';

export interface LayoutOptions {
  /** `nested` puts parts inside their wholes first. `connectors` reroutes without moving nodes. */
  algorithm: 'layered' | 'nested' | 'grid' | 'connectors';
  /** The nodes to lay out, with their descendants. Absent for the whole view. */
  nodeIds?: readonly string[];
}

const LAYERED_ARRANGEMENT = { arrangeSiblings: arrangeLayered, refineNested: swapChildren };
const ARRANGEMENTS = {
  layered: LAYERED_ARRANGEMENT,
  nested: LAYERED_ARRANGEMENT,
  grid: { arrangeSiblings: arrangeGrid },
  connectors: undefined,
};

export function* layOutView(
  model: Model,
  viewId: string,
  { algorithm, nodeIds }: LayoutOptions,
): PausableTask<Command> {
  const graph = readLayoutGraph(model, viewId);
  yield 0;
  const selection =
    nodeIds && new Set(listSubtrees(nodeIds.flatMap((id) => graph.nodesById.get(id) ?? [])));
  if (algorithm === 'nested') nestParts(graph, selection);
  const connections = selection
    ? yield* layOutSelection(model, graph, selection, ARRANGEMENTS[algorithm])
    : yield* layOutWholeView(graph, ARRANGEMENTS[algorithm], model.canvas);
  const nodes = listMovedNodes(model, graph).map((node) => ({
    id: node.id,
    ...pickBounds(node),
    ...(algorithm === 'nested' && { parentId: node.parent?.id }),
  }));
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
