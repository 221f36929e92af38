import type { ToolDefinition } from '../../services/modelClient';
import { groupElementsTool, layoutTool } from './arrangementTools';
import { checkModelTool, fixFindingsTool } from './checkTools';
import {
  createElementTool,
  deleteElementTool,
  mergeElementsTool,
  updateElementTool,
} from './elementTools';
import { moveToFolderTool } from './folderTool';
import { addNoteTool, colorElementsTool } from './illustrationTools';
import { createImpactViewTool, traceImpactTool } from './impactTools';
import { submitPlanTool } from './planTool';
import { describeModelTool, findElementsTool } from './readingTools';
import { createRelationshipTool, deleteRelationshipTool } from './relationshipTools';
import { queryMatrixTool, queryTableTool } from './tableTools';
import type { Tool } from './tool';
import { TOOL_NAMES, type ToolName } from './toolNames';
import {
  addToViewTool,
  createViewTool,
  deleteViewTool,
  removeFromViewTool,
  updateViewTool,
} from './viewTools';

export const TOOLS: Record<ToolName, Tool> = {
  describe_model: describeModelTool,
  find_elements: findElementsTool,
  trace_impact: traceImpactTool,
  query_table: queryTableTool,
  query_matrix: queryMatrixTool,
  check_model: checkModelTool,
  fix_findings: fixFindingsTool,
  create_element: createElementTool,
  update_element: updateElementTool,
  merge_elements: mergeElementsTool,
  delete_element: deleteElementTool,
  create_relationship: createRelationshipTool,
  delete_relationship: deleteRelationshipTool,
  move_to_folder: moveToFolderTool,
  create_view: createViewTool,
  create_impact_view: createImpactViewTool,
  update_view: updateViewTool,
  delete_view: deleteViewTool,
  add_to_view: addToViewTool,
  remove_from_view: removeFromViewTool,
  layout: layoutTool,
  group_elements: groupElementsTool,
  color_elements: colorElementsTool,
  add_note: addNoteTool,
  submit_plan: submitPlanTool,
};

export function findTool(name: string): Tool | undefined {
  const toolName = TOOL_NAMES.find((other) => other === name);
  return toolName && TOOLS[toolName];
}

/** False for an editing tool and for an unknown `name`. */
export function isReadingTool(name: string): boolean {
  return findTool(name)?.isEditing === false;
}

export function getToolDefinition(name: ToolName): ToolDefinition {
  return { name, description: TOOLS[name].description, parameters: TOOLS[name].getParameters() };
}
