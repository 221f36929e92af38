import { z } from 'zod';

import { getColorablePropertyNames } from '../../analysis/heatMaps/propertyValues';
import { planDeletion } from '../../model/editing/deletion';
import { isSameName } from '../../model/identity';
import { createId } from '../../model/ids';
import type { Model } from '../../model/records';
import { formatCount } from '../../model/wording/wording';
import { VIEWPOINT_NAMES } from '../../notation/viewpoints';
import { findViewsByName, formatViewReference, quoteText } from '../modelText';
import { formatViewHeading } from '../viewText';
import {
  ELEMENT_REFERENCE,
  isNone,
  resolveElement,
  resolveNodes,
  resolveView,
  VIEW_REFERENCE,
} from './lookup';
import {
  applyOperation,
  checkDeletion,
  checkDescriptionChange,
  checkViewChange,
} from './permissions';
import { createKeywordSchema, defineTool, ToolError } from './tool';

const ELEMENTS_ON_VIEW = z.object({
  elements: z.array(ELEMENT_REFERENCE),
  view: VIEW_REFERENCE.optional(),
});

export const createViewTool = defineTool({
  label: 'Create views',
  description:
    'Creates an empty view, or reuses the one of that name, and makes it the current view.',
  isEditing: true,
  schema: z.object({
    name: z.string().trim(),
    viewpoint: createKeywordSchema(VIEWPOINT_NAMES).optional(),
    description: z.string().describe('The audience and the question that it answers').optional(),
  }),
  run(fields, { batch }) {
    const [existing] = findViewsByName(batch.model, fields.name);
    const id = existing?.id ?? createId();
    if (!existing) batch.applyCommands([{ type: 'createView', id, fields }]);
    batch.viewId = id;
    return `${existing ? 'Reused the existing' : 'Created'} view ${quoteText(fields.name)}.`;
  },
});

function resolveColorProperty(model: Model, viewId: string, name: string): string | undefined {
  if (isNone(name)) return undefined;
  const match = getColorablePropertyNames(model, viewId).find((other) => isSameName(other, name));
  if (match) return match;
  throw new ToolError(`No element on this view has a value for ${quoteText(name)}.`);
}

export const updateViewTool = defineTool({
  label: 'Edit views',
  description:
    'Renames or describes a view, or colours its elements by the values of a property, with a legend.',
  isEditing: true,
  schema: z.object({
    view: VIEW_REFERENCE.optional(),
    name: z.string().optional(),
    description: z.string().optional(),
    colorByProperty: z.string().describe('A property name, or none').optional(),
  }),
  run({ view: viewReference, colorByProperty, ...texts }, context) {
    const { batch } = context;
    const { id, description } = resolveView(batch, viewReference);
    checkDescriptionChange(context, description, texts.description);
    if (colorByProperty) batch.flushView(id);
    const coloring = colorByProperty && {
      colorPropertyName: resolveColorProperty(batch.model, id, colorByProperty),
    };
    batch.applyCommands([{ type: 'updateView', id, fields: { ...texts, ...coloring } }]);
    return `Updated view ${formatViewHeading(batch.model, resolveView(batch, id))}.`;
  },
});

export const deleteViewTool = defineTool({
  label: 'Delete views',
  description: 'Deletes a view. Its elements and relationships stay in the model.',
  isEditing: true,
  schema: z.object({ view: z.string().describe('View name') }),
  run({ view: viewReference }, context) {
    const { model, viewId } = context.batch;
    const view = resolveView(context.batch, viewReference);
    applyOperation(context, planDeletion(model, viewId, [view.id]));
    return `Deleted view ${formatViewReference(model, view)}.`;
  },
});

export const addToViewTool = defineTool({
  label: 'Show elements on a view',
  description:
    'Shows existing elements on a view, with the relationships between them. An empty view is then laid out for you.',
  isEditing: true,
  schema: ELEMENTS_ON_VIEW,
  run({ elements: references, view: viewReference }, context) {
    const { batch } = context;
    const view = resolveView(batch, viewReference);
    const missingElements = references
      .map((reference) => resolveElement(batch.model, reference))
      .filter(({ id }) => batch.findNodes(id, view.id).length === 0);
    if (missingElements.length > 0) checkViewChange(context, view, 'fill');
    for (const { id } of missingElements) batch.queuePlacement({ elementId: id, viewId: view.id });
    return `Added ${formatCount(missingElements.length, 'element')} to view ${formatViewReference(batch.model, view)}.`;
  },
});

export const removeFromViewTool = defineTool({
  label: 'Remove elements from a view',
  description: 'Removes elements from one view. They stay in the model and on other views.',
  isEditing: true,
  schema: ELEMENTS_ON_VIEW,
  run({ elements: references, view: viewReference }, context) {
    const { batch } = context;
    const view = resolveView(batch, viewReference);
    batch.flushView(view.id);
    const nodes = references.flatMap((reference) => resolveNodes(batch, reference, view));
    checkDeletion(context);
    batch.applyCommands([{ type: 'deleteRecords', ids: nodes.map(({ id }) => id) }]);
    return `Removed ${formatCount(nodes.length, 'element')} from view ${formatViewReference(batch.model, view)}.`;
  },
});
