import type { Command } from '../commands/command';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '../limits';
import { getConceptId } from '../queries/queries';
import type { Model } from '../records';

/** The `name` of a note, a group or a plain line is its label. */
export type TextField = 'name' | 'description';

export function getItemText(model: Model, itemId: string, field: TextField): string {
  const conceptId = getConceptId(model, itemId) ?? '';
  const concept = model.elements.get(conceptId) ?? model.relationships.get(conceptId);
  if (concept) return concept[field];
  const item = model.nodes.get(itemId) ?? model.connections.get(itemId);
  return (field === 'name' ? item?.label : item?.description) ?? '';
}

export function isMultilineText(model: Model, itemId: string, field: TextField): boolean {
  return field === 'description' || model.nodes.get(itemId)?.kind === 'note';
}

/** An imported text over the limit can be edited as long as it does not grow. */
export function getMaxTextLength(model: Model, itemId: string, field: TextField): number {
  const limit = isMultilineText(model, itemId, field) ? MAX_DESCRIPTION_LENGTH : MAX_NAME_LENGTH;
  return Math.max(limit, getItemText(model, itemId, field).length);
}

/** No commands when the text is unchanged, so that opening an editor leaves no undo step. */
export function buildSetTextCommands(
  model: Model,
  itemId: string,
  field: TextField,
  text: string,
): Command[] {
  if (text === getItemText(model, itemId, field)) return [];
  const id = getConceptId(model, itemId);
  if (id === undefined) {
    const fields = field === 'name' ? { label: text.trim() } : { description: text };
    return [{ type: 'updateViewItem', id: itemId, fields }];
  }
  const type = model.elements.has(id) ? 'updateElement' : 'updateRelationship';
  return [{ type, id, fields: { [field]: text } }];
}
