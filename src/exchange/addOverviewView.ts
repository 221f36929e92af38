import { runSubtask, type PausableTask } from '../tasks/pausableTask';
import { layOutView } from '../layout/layoutView';
import { applyCommands } from '../model/commands/applyCommands';
import type { Command } from '../model/commands/command';
import { DEFAULT_VIEW_NAME, GROUP_SIZE } from '../model/defaults';
import type { Model } from '../model/records';
import { createIdAllocator, listModelIds } from './identifiers';

/** Of elements plus relationships. Beyond it, routing the connectors would stall an import on a phone. */
const MAX_LAYERED_CONCEPT_COUNT = 500;

const COMMANDS_PER_STEP = 250;

function* applyAll(model: Model, commands: Command[]): PausableTask<Model> {
  let result = model;
  for (let start = 0; start < commands.length; start += COMMANDS_PER_STEP) {
    yield start / commands.length;
    result = applyCommands(result, commands.slice(start, start + COMMANDS_PER_STEP), 'pro').model;
  }
  return result;
}

/** Draws all elements and relationships on the empty view `viewId`, laid out. */
export function* createOverviewTask(model: Model, viewId: string): PausableTask<Model> {
  const ids = createIdAllocator(() => listModelIds(model));
  const itemIds = new Map<string, string>();
  const nodeCommands = [...model.elements.keys()].map((elementId, index): Command => {
    const id = ids.generateUniqueId(`${elementId}-node`);
    itemIds.set(elementId, id);
    return {
      type: 'createNode',
      id,
      viewId,
      content: { kind: 'element', elementId },
      // Side by side, because a Grouping takes in the nodes that it covers.
      position: { x: index * GROUP_SIZE.width, y: 0 },
    };
  });
  const connectionCommands = [...model.relationships.values()].flatMap(
    (relationship): Command[] => {
      const sourceId = itemIds.get(relationship.sourceId);
      const targetId = itemIds.get(relationship.targetId);
      if (!sourceId || !targetId) return [];
      const relationshipId = relationship.id;
      const id = ids.generateUniqueId(`${relationshipId}-connection`);
      itemIds.set(relationshipId, id);
      return [{ type: 'createConnection', id, viewId, relationshipId, sourceId, targetId }];
    },
  );

  const unconnected = yield* runSubtask(applyAll(model, nodeCommands), 0, 0.2);
  const connected = yield* runSubtask(applyAll(unconnected, connectionCommands), 0.2, 0.4);
  // A layout of the nodes alone has no connectors to route, and leaves them straight.
  const layoutTask =
    model.elements.size + model.relationships.size > MAX_LAYERED_CONCEPT_COUNT
      ? layOutView(unconnected, viewId, { algorithm: 'grid' })
      : layOutView(connected, viewId, { algorithm: 'layered' });
  const layout = yield* runSubtask(layoutTask, 0.4, 0.9);
  return yield* runSubtask(applyAll(connected, [layout]), 0.9, 1);
}

/** Gives a model without views one laid-out view of all its elements. */
export function* addOverviewView(model: Model): PausableTask<Model> {
  const id = createIdAllocator(() => listModelIds(model)).generateUniqueId('id-view');
  const fields = { name: DEFAULT_VIEW_NAME };
  return yield* createOverviewTask(
    yield* applyAll(model, [{ type: 'createView', id, fields }]),
    id,
  );
}
