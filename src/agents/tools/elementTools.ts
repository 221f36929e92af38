import { z } from 'zod';

import type { Command } from '../../model/commands/command';
import { planDeletion } from '../../model/editing/deletion';
import { planElementMerge } from '../../model/editing/elementMerge';
import { ensureElement } from '../../model/editing/ensure';
import { setProperties } from '../../model/editing/propertyEditing';
import { getConvertedIds, planTypeChange } from '../../model/editing/typeChange';
import { getAttachedRelationships } from '../../model/queries/queries';
import { formatCount } from '../../model/wording/wording';
import { formatElement } from '../modelText';
import {
  applyOperation,
  checkDescriptionChange,
  checkViewChange,
  isRequestView,
} from './permissions';
import {
  ELEMENT_REFERENCE,
  ELEMENT_TYPE_SCHEMA,
  ELEMENT_TYPE_NAME,
  isNone,
  resolveElement,
  resolveElementType,
  resolveView,
} from './lookup';
import { defineTool, ToolError } from './tool';

export const createElementTool = defineTool({
  label: 'Create elements',
  description:
    'Creates an element and places it on a view. An existing element of the same type and name is reused.',
  isEditing: true,
  schema: z.object({
    type: ELEMENT_TYPE_SCHEMA,
    name: z.string(),
    description: z.string().optional(),
    view: z.string().describe('View name, or none. Default: the current view').optional(),
  }),
  run({ view: viewReference, ...request }, context) {
    const { batch } = context;
    const view =
      viewReference && isNone(viewReference) ? undefined : resolveView(batch, viewReference);
    const { id, isExisting, commands } = ensureElement(batch.model, request);
    batch.applyCommands(commands);
    if (view && !isRequestView(context, view)) checkViewChange(context, view, 'fill');
    if (view) batch.queuePlacement({ elementId: id, viewId: view.id, isDefault: !viewReference });
    const element = formatElement(batch.model, resolveElement(batch.model, id));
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
    type: ELEMENT_TYPE_NAME.optional(),
    properties: z.array(z.object({ name: z.string(), value: z.string() })).optional(),
  }),
  run({ element: reference, type, name, description, properties = [] }, context) {
    const { batch } = context;
    const element = resolveElement(batch.model, reference);
    const { id } = element;
    checkDescriptionChange(context, element.description, description);
    const elementType = type ? resolveElementType(type) : element.type;
    const commands: Command[] = [
      { type: 'updateElement', id, fields: { name, description } },
      ...setProperties(batch.model, id, properties),
    ];
    const typeChange = planTypeChange(batch.model, batch.viewId, id, elementType);
    if (elementType === element.type) batch.applyCommands(commands);
    else applyOperation(context, typeChange, commands);

    const convertedCount = getConvertedIds(typeChange).length;
    const conversion =
      convertedCount > 0
        ? ` ${formatCount(convertedCount, 'relationship')} changed to association.`
        : '';
    return `Updated ${formatElement(batch.model, resolveElement(batch.model, id))}.${conversion}`;
  },
});

export const mergeElementsTool = defineTool({
  label: 'Merge elements',
  description:
    'Merges duplicates of one type into element, which takes over their relationships, shapes, descriptions and properties.',
  isEditing: true,
  schema: z.object({ element: ELEMENT_REFERENCE, duplicates: z.array(ELEMENT_REFERENCE) }),
  run({ element: reference, duplicates }, context) {
    const { batch } = context;
    const { id } = resolveElement(batch.model, reference);
    const duplicateIds = [
      ...new Set(duplicates.map((duplicate) => resolveElement(batch.model, duplicate).id)),
    ].filter((duplicateId) => duplicateId !== id);
    if (duplicateIds.length === 0) throw new ToolError('No other element was named to merge.');

    applyOperation(context, planElementMerge(batch.model, batch.viewId, id, duplicateIds));
    const merged = formatElement(batch.model, resolveElement(batch.model, id));
    return `Merged ${formatCount(duplicateIds.length, 'element')} into ${merged}.`;
  },
});

export const deleteElementTool = defineTool({
  label: 'Delete elements',
  description: 'Deletes an element and its relationships from the model and from every view.',
  isEditing: true,
  schema: z.object({ element: ELEMENT_REFERENCE }),
  run({ element: reference }, context) {
    const { model, viewId } = context.batch;
    const element = resolveElement(model, reference);
    // Planned on baseModel, so that deleting the relationships first does not avoid the question.
    applyOperation(context, planDeletion(context.batch.baseModel, viewId, [element.id]));
    const relationshipCount = getAttachedRelationships(model, element.id).length;
    return `Deleted ${formatElement(model, element)} and ${formatCount(relationshipCount, 'relationship')}.`;
  },
});
