import { computeLayout } from '../layout/layoutView';
import { applyCommands } from '../model/applyCommands';
import type { Command } from '../model/command';
import { DEFAULT_VIEW_NAME } from '../model/defaults';
import type { Model } from '../model/records';
import type { IdAllocator } from './identifiers';

/** Beyond this size a layered view is unreadable, and slow to compute on a phone. */
const MAX_LAYERED_ELEMENT_COUNT = 300;

/** Gives a model without views one laid-out view of all its elements. */
export function addOverviewView(model: Model, ids: IdAllocator): Model {
  const viewId = ids.inventId('id-view');
  const commands: Command[] = [
    { type: 'createView', id: viewId, fields: { name: DEFAULT_VIEW_NAME } },
  ];

  const itemIds = new Map<string, string>();
  for (const elementId of model.elements.keys()) {
    const id = ids.inventId(`${elementId}-node`);
    const content = { kind: 'element', elementId } as const;
    itemIds.set(elementId, id);
    commands.push({ type: 'createNode', id, viewId, content, position: { x: 0, y: 0 } });
  }
  for (const relationship of model.relationships.values()) {
    const sourceId = itemIds.get(relationship.sourceId);
    const targetId = itemIds.get(relationship.targetId);
    if (!sourceId || !targetId) continue;
    const relationshipId = relationship.id;
    const id = ids.inventId(`${relationshipId}-connection`);
    itemIds.set(relationshipId, id);
    commands.push({ type: 'createConnection', id, viewId, relationshipId, sourceId, targetId });
  }

  const populated = applyCommands(model, commands, 'pro').model;
  const algorithm = model.elements.size > MAX_LAYERED_ELEMENT_COUNT ? 'grid' : 'layered';
  return applyCommands(populated, [computeLayout(populated, viewId, { algorithm })], 'pro').model;
}
