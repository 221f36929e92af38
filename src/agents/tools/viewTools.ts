import { z } from 'zod';

import { computeLayoutAsync } from '../../layout/layoutView';
import { createId } from '../../model/ids';
import { getViewElements } from '../../model/queries/viewElements';
import { formatCount } from '../../model/wording/wording';
import { VIEWPOINT_NAMES } from '../../notation/viewpoints';
import { quoteText } from '../modelText';
import {
  ELEMENT_REFERENCE,
  findViewByName,
  resolveElement,
  resolveView,
  VIEW_REFERENCE,
} from './lookup';
import { createKeywordSchema, defineTool, ToolError } from './tool';

const ELEMENTS_ON_VIEW = z.object({
  elements: z.array(ELEMENT_REFERENCE),
  view: VIEW_REFERENCE.optional(),
});

export const layoutTool = defineTool({
  label: 'Arrange views',
  description:
    'Rearranges a whole view. layered stacks the layers and follows the relationships; nested puts parts inside their wholes, for capability maps; grid suits catalogues.',
  isEditing: true,
  schema: z.object({
    algorithm: createKeywordSchema(['layered', 'nested', 'grid']),
    view: VIEW_REFERENCE.optional(),
  }),
  async run({ algorithm, view: viewName }, { workspace, signal }) {
    const view = resolveView(workspace, viewName);
    workspace.switchView(view.id);
    const command = await computeLayoutAsync(workspace.model, view.id, { algorithm, signal });
    if (!command) throw new ToolError('The layout was cancelled.');

    workspace.applyCommands([command]);
    const elementCount = getViewElements(workspace.model, view.id).length;
    workspace.arrangement = { algorithm, elementCount };
    workspace.arrangedViewIds.add(view.id);
    return `Arranged view ${quoteText(view.name)} (${algorithm}).`;
  },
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
  run(fields, { workspace }) {
    const existing = findViewByName(workspace.model, fields.name);
    const id = existing?.id ?? createId();
    if (!existing) workspace.applyCommands([{ type: 'createView', id, fields }]);
    workspace.switchView(id);
    return `${existing ? 'Reused the existing' : 'Created'} view ${quoteText(fields.name)}.`;
  },
});

export const addToViewTool = defineTool({
  label: 'Show elements on a view',
  description: 'Shows existing elements on a view, with the relationships between them.',
  isEditing: true,
  schema: ELEMENTS_ON_VIEW,
  run({ elements: references, view: viewName }, { workspace }) {
    const view = resolveView(workspace, viewName);
    const elements = references.map((reference) => resolveElement(workspace.model, reference));
    if (view.id !== workspace.viewId) workspace.switchView(view.id);
    for (const { id } of elements) workspace.queueElement(id);
    return `Showed ${formatCount(elements.length, 'element')} on view ${quoteText(view.name)}.`;
  },
});

export const removeFromViewTool = defineTool({
  label: 'Hide elements from a view',
  description: 'Removes elements from one view. They stay in the model and on other views.',
  isEditing: true,
  schema: ELEMENTS_ON_VIEW,
  run({ elements: references, view: viewName }, { workspace }) {
    const view = resolveView(workspace, viewName);
    const elements = references.map((reference) => resolveElement(workspace.model, reference));
    workspace.switchView(view.id);
    const ids = elements.flatMap(({ id }) => workspace.findNodes(id)).map(({ id }) => id);
    workspace.applyCommands([{ type: 'deleteRecords', ids }]);
    return `Removed ${formatCount(ids.length, 'element')} from view ${quoteText(view.name)}.`;
  },
});
