import { z } from 'zod';

import type { Command } from '../../model/commands/command';
import { planDeletion } from '../../model/editing/deletion';
import { ensureElement } from '../../model/editing/ensure';
import { setProperties } from '../../model/editing/propertyEditing';
import { getConvertedIds, planTypeChange } from '../../model/editing/typeChange';
import { getAttachedRelationships } from '../../model/queries/queries';
import { formatCount } from '../../model/wording/wording';
import { ELEMENT_TYPES } from '../../notation/elementTypes';
import { formatElement } from '../modelText';
import { applyOperation } from './applyOperation';
import { ELEMENT_REFERENCE, resolveElement } from './lookup';
import { createKeywordSchema, defineTool, ToolError } from './tool';

const ELEMENT_TYPE = createKeywordSchema(ELEMENT_TYPES);

export const createElementTool = defineTool({
  label: 'Create elements',
  description:
    'Creates an element and places it on the current view. An existing element of the same type and name is reused.',
  isEditing: true,
  schema: z.object({ type: ELEMENT_TYPE, name: z.string(), description: z.string().optional() }),
  run(request, { workspace }) {
    const { id, isExisting, commands } = ensureElement(workspace.model, request);
    workspace.applyCommands(commands);
    workspace.queueElement(id);
    const element = formatElement(workspace.model, resolveElement(workspace.model, id));
    return isExisting ? `Reused the existing ${element}, unchanged.` : `Created ${element}.`;
  },
});

export const updateElementTool = defineTool({
  label: 'Edit elements',
  description:
    'Changes the given fields of an element. Omitted or blank fields and other properties are kept. Relationships that a new type forbids become associations, if the user agrees.',
  isEditing: true,
  schema: z.object({
    element: ELEMENT_REFERENCE,
    name: z.string().optional(),
    description: z.string().optional(),
    type: z.string().describe('An element type, as in create_element').optional(),
    properties: z.array(z.object({ name: z.string(), value: z.string() })).optional(),
  }),
  run({ element: reference, type, name, description, properties = [] }, context) {
    const { workspace } = context;
    const element = resolveElement(workspace.model, reference);
    const { id } = element;
    // The enum is left out of the schema, where a second copy would cost about 300 tokens.
    const elementType = ELEMENT_TYPE.safeParse(type ?? element.type).data;
    if (!elementType) throw new ToolError(`type must be one of: ${ELEMENT_TYPES.join(', ')}.`);

    const commands: Command[] = [
      { type: 'updateElement', id, fields: { name, description } },
      ...setProperties(workspace.model, id, properties),
    ];
    const typeChange = planTypeChange(workspace.model, workspace.viewId, id, elementType);
    if (elementType === element.type) workspace.applyCommands(commands);
    else applyOperation(context, typeChange, commands);

    const convertedCount = getConvertedIds(typeChange).length;
    const conversion =
      convertedCount > 0
        ? ` ${formatCount(convertedCount, 'relationship')} changed to association.`
        : '';
    return `Updated ${formatElement(workspace.model, resolveElement(workspace.model, id))}.${conversion}`;
  },
});

export const deleteElementTool = defineTool({
  label: 'Delete elements',
  description: 'Deletes an element and its relationships from the model and from every view.',
  isEditing: true,
  schema: z.object({ element: ELEMENT_REFERENCE }),
  run({ element: reference }, context) {
    const { model, viewId } = context.workspace;
    const element = resolveElement(model, reference);
    // Planned on baseModel, so that deleting the relationships first does not avoid the question.
    applyOperation(context, planDeletion(context.baseModel, viewId, [element.id]));
    const relationshipCount = getAttachedRelationships(model, element.id).length;
    return `Deleted ${formatElement(model, element)} and ${formatCount(relationshipCount, 'relationship')}.`;
  },
});
