/** In the order in which the skill pack screens list them. Stored packs hold these names. */
export const TOOL_NAMES = [
  'describe_model',
  'find_elements',
  'trace_impact',
  'query_table',
  'query_matrix',
  'check_model',
  'fix_findings',
  'create_element',
  'update_element',
  'merge_elements',
  'delete_element',
  'create_relationship',
  'delete_relationship',
  'move_to_folder',
  'create_view',
  'create_impact_view',
  'update_view',
  'delete_view',
  'add_to_view',
  'remove_from_view',
  'layout',
  'group_elements',
  'color_elements',
  'add_note',
  'submit_plan',
] as const;

export type ToolName = (typeof TOOL_NAMES)[number];

const SMALL_CONTEXT_TOOL_NAMES: readonly ToolName[] = [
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
  'layout',
  'submit_plan',
];

/** A list that is no longer than `SMALL_CONTEXT_TOOL_NAMES` is kept whole. */
export function selectSmallContextTools(names: readonly ToolName[]): ToolName[] {
  const isShort = names.length <= SMALL_CONTEXT_TOOL_NAMES.length;
  return names.filter((name) => isShort || SMALL_CONTEXT_TOOL_NAMES.includes(name));
}
