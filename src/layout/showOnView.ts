import type { Point } from '../geometry/bounds';
import { applyCommands } from '../model/commands/applyCommands';
import type { Command } from '../model/commands/command';
import { getViewNodes } from '../model/queries/queries';
import type { Model, ViewConnection } from '../model/records';
import { readLayoutGraph } from './layoutGraph';
import {
  runTask,
  runTaskInSlices,
  type PausableTask,
  type TaskControls,
} from '../tasks/pausableTask';
import { layOutView } from './layoutView';
import { buildPlacementCommands } from './placement';
import { routeConnections } from './routing/routeConnections';

interface ShowOptions {
  /** Where elements without a related node go. */
  near?: Point;
}

function isUnrouted({ joints, sourceAttachment, targetAttachment }: ViewConnection): boolean {
  return joints.length === 0 && !sourceAttachment && !targetAttachment;
}

/** Routes the connections that `after` has gained on the view. Nothing else changes. */
export function* routeAdditions(
  before: Model,
  after: Model,
  viewId: string,
): PausableTask<Command[]> {
  const graph = readLayoutGraph(after, viewId);
  const added = graph.connections.filter(
    (connection) => !before.connections.has(connection.id) && isUnrouted(connection),
  );
  if (added.length === 0) return [];
  return [{ type: 'setGeometry', nodes: [], connections: yield* routeConnections(graph, added) }];
}

/** Lays the view out when all its nodes are new in `after`, and otherwise routes its new connections. */
export function* tidyAdditions(
  before: Model,
  after: Model,
  viewId: string,
): PausableTask<Command[]> {
  const nodes = getViewNodes(after, viewId);
  const areAllNodesNew = nodes.length > 1 && nodes.every(({ id }) => !before.nodes.has(id));
  return areAllNodesNew
    ? [yield* layOutView(after, viewId, { algorithm: 'layered' })]
    : yield* routeAdditions(before, after, viewId);
}

/** The tier limits only elements, and the caller's own run of the commands enforces it. */
function previewCommands(model: Model, commands: readonly Command[]) {
  return applyCommands(model, commands, 'pro');
}

/** `commands`, then the routes of the connections that they add to any view. */
export function addRoutingCommands(model: Model, commands: readonly Command[]): Command[] {
  const { model: edited, diff } = previewCommands(model, commands);
  const viewIds = new Set(diff.connections.flatMap(({ after }) => after?.viewId ?? []));
  const routing = [...viewIds].flatMap((viewId) => runTask(routeAdditions(model, edited, viewId)));
  return [...commands, ...routing];
}

function* showConcepts(
  model: Model,
  viewId: string,
  conceptIds: readonly string[],
  options: ShowOptions,
): PausableTask<Command[]> {
  const placement = buildPlacementCommands(model, viewId, conceptIds, options);
  const placed = previewCommands(model, placement).model;
  return [...placement, ...(yield* tidyAdditions(model, placed, viewId))];
}

/**
 * Shows elements and relationships that `model` already holds on a view. An empty view is laid out.
 * On any other, the new nodes are placed and the new connections routed, and nothing else moves.
 */
export function buildShowCommands(
  model: Model,
  viewId: string,
  conceptIds: readonly string[],
  options: ShowOptions = {},
): Command[] {
  return runTask(showConcepts(model, viewId, conceptIds, options));
}

/** Like buildShowCommands, without blocking the event loop. Resolves with undefined when cancelled. */
export function buildShowCommandsAsync(
  model: Model,
  viewId: string,
  conceptIds: readonly string[],
  options: ShowOptions & TaskControls = {},
): Promise<Command[] | undefined> {
  return runTaskInSlices(showConcepts(model, viewId, conceptIds, options), options);
}
