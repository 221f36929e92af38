import { z } from 'zod';

import type { Command } from '../../model/commands/command';
import { createId } from '../../model/ids';
import { getAttachedRelationships } from '../../model/queries/queries';
import type { Property } from '../../model/records';
import { formatCount } from '../../model/wording/wording';
import { ELEMENT_TYPES } from '../../notation/elementTypes';
import { findElementsByName, formatElement } from '../modelText';
import { ELEMENT_REFERENCE, resolveElement } from './lookup';
import { createKeywordSchema, defineTool, ToolError } from './tool';

const ELEMENT_TYPE = createKeywordSchema(ELEMENT_TYPES);

/** Sets each of `changes` by name. The other properties keep their values and their order. */
function mergeProperties(properties: readonly Property[], changes: readonly Property[]) {
  const merged = [...properties];
  for (const change of changes) {
    const index = merged.findIndex(({ name }) => name === change.name);
    if (index < 0) merged.push(change);
    else merged[index] = { ...merged[index], ...change };
  }
  return merged;
}

export const createElementTool = defineTool({
  label: 'Create elements',
  description:
    'Creates an element and places it on the current view. An existing element of the same type and name is reused.',
  isEditing: true,
  schema: z.object({ type: ELEMENT_TYPE, name: z.string(), description: z.string().optional() }),
  run({ type, name, description }, { workspace }) {
    const existing = findElementsByName(workspace.model, name).find(
      (element) => element.type === type,
    );
    const id = existing?.id ?? createId();
    if (!existing) {
      workspace.applyCommands([
        { type: 'createElement', id, elementType: type, fields: { name, description } },
      ]);
    }
    workspace.queueElement(id);
    const element = formatElement(workspace.model, resolveElement(workspace.model, id));
    return existing ? `Reused the existing ${element}, unchanged.` : `Created ${element}.`;
  },
});

export const updateElementTool = defineTool({
  label: 'Edit elements',
  description:
    'Changes the given fields of an element. Omitted or blank fields and other properties are kept.',
  isEditing: true,
  schema: z.object({
    element: ELEMENT_REFERENCE,
    name: z.string().optional(),
    description: z.string().optional(),
    type: z.string().describe('An element type, as in create_element').optional(),
    properties: z.array(z.object({ name: z.string(), value: z.string() })).optional(),
  }),
  run({ element: reference, type, name, description, properties }, { workspace }) {
    const element = resolveElement(workspace.model, reference);
    const { id } = element;
    // The enum is left out of the schema, where a second copy would cost about 300 tokens.
    const elementType = ELEMENT_TYPE.safeParse(type ?? element.type).data;
    if (!elementType) throw new ToolError(`type must be one of: ${ELEMENT_TYPES.join(', ')}.`);

    const commands: Command[] = [
      {
        type: 'updateElement',
        id,
        fields: {
          name,
          description,
          properties: mergeProperties(element.properties, properties ?? []),
        },
      },
    ];
    if (elementType !== element.type) commands.push({ type: 'changeElementType', id, elementType });
    workspace.applyCommands(commands);
    return `Updated ${formatElement(workspace.model, resolveElement(workspace.model, id))}.`;
  },
});

export const deleteElementTool = defineTool({
  label: 'Delete elements',
  description: 'Deletes an element and its relationships from the model and from every view.',
  isEditing: true,
  schema: z.object({ element: ELEMENT_REFERENCE }),
  run({ element: reference }, { workspace, isDeletionDeclined }) {
    const { model } = workspace;
    const element = resolveElement(model, reference);
    if (isDeletionDeclined)
      throw new ToolError('The user chose to keep this element. Do not try to delete it again.');

    const relationshipCount = getAttachedRelationships(model, element.id).length;
    workspace.applyCommands([{ type: 'deleteRecords', ids: [element.id] }]);
    return `Deleted ${formatElement(model, element)} and ${formatCount(relationshipCount, 'relationship')}.`;
  },
});
