import type { ToolDefinition } from '../../services/modelClient';
import { createElementTool, deleteElementTool, updateElementTool } from './elementTools';
import { addNoteTool, colorElementsTool } from './illustrationTools';
import { submitPlanTool } from './planTool';
import { checkModelTool, describeModelTool, findElementsTool } from './readingTools';
import { createRelationshipTool, deleteRelationshipTool } from './relationshipTools';
import type { Tool } from './tool';
import type { ToolName } from './toolNames';
import { addToViewTool, createViewTool, layoutTool, removeFromViewTool } from './viewTools';

export const TOOLS: Record<ToolName, Tool> = {
  describe_model: describeModelTool,
  find_elements: findElementsTool,
  check_model: checkModelTool,
  create_element: createElementTool,
  update_element: updateElementTool,
  delete_element: deleteElementTool,
  create_relationship: createRelationshipTool,
  delete_relationship: deleteRelationshipTool,
  create_view: createViewTool,
  add_to_view: addToViewTool,
  remove_from_view: removeFromViewTool,
  layout: layoutTool,
  color_elements: colorElementsTool,
  add_note: addNoteTool,
  submit_plan: submitPlanTool,
};

export function getToolDefinition(name: ToolName): ToolDefinition {
  return { name, description: TOOLS[name].description, parameters: TOOLS[name].getParameters() };
}
