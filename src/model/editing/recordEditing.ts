import type { Command, ConceptFields } from '../commands/command';
import type { Color } from '../appearance/style';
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

/** Sets the fill of each node among `ids` and keeps the rest of its style. Undefined clears the fill. */
export function buildFillCommands(
  model: Model,
  ids: readonly string[],
  fillColor: Color | undefined,
): Command[] {
  return ids.flatMap((id): Command[] => {
    const node = model.nodes.get(id);
    if (!node) return [];
    const { fillColor: previousFillColor, ...otherStyle } = node.style ?? {};
    if (previousFillColor?.hex === fillColor?.hex) return [];
    const style = fillColor ? { ...otherStyle, fillColor } : otherStyle;
    const fields = { style: Object.keys(style).length > 0 ? style : undefined };
    return [{ type: 'updateViewItem', id, fields }];
  });
}
