import type { Command, ConceptFields } from '../commands/command';
import type { Model } from '../records';

/** The canvas, element, relationship or view with this id. */
export function findPropertyOwner(model: Model, id: string) {
  if (id === model.canvas.id) return model.canvas;
  return model.elements.get(id) ?? model.relationships.get(id) ?? model.views.get(id);
}

/** The command that sets `fields` on the canvas or on a record of any table. */
export function buildUpdateCommand(model: Model, id: string, fields: ConceptFields): Command {
  if (id === model.canvas.id) return { type: 'updateCanvas', fields };
  if (model.elements.has(id)) return { type: 'updateElement', id, fields };
  if (model.relationships.has(id)) return { type: 'updateRelationship', id, fields };
  if (model.views.has(id)) return { type: 'updateView', id, fields };
  const { name, description } = fields;
  return { type: 'updateViewItem', id, fields: { label: name, description } };
}
