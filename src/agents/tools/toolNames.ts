/** In the order in which the skill pack screens list them. */
export const TOOL_NAMES = [
  'describe_model',
  'find_elements',
  'check_model',
  'create_element',
  'update_element',
  'delete_element',
  'create_relationship',
  'delete_relationship',
  'create_view',
  'add_to_view',
  'remove_from_view',
  'layout',
  'color_elements',
  'add_note',
  'submit_plan',
] as const;

export type ToolName = (typeof TOOL_NAMES)[number];
