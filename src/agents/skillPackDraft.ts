import { truncateText } from '../model/wording/wording';
import { SKILL_PACK_LIMITS, type Agent, type SkillPackContent } from './skillPack';
import type { ToolName } from './tools/toolNames';

const COPY_SUFFIX = ' copy';

/** A new agent can only read, until its author gives it more. */
export const BLANK_AGENT: Agent = {
  role: '',
  systemPrompt: '',
  tools: ['describe_model', 'find_elements'],
};

export const BLANK_SKILL_PACK: SkillPackContent = {
  name: '',
  description: '',
  suggestions: [],
  agents: [BLANK_AGENT],
};

export function copySkillPack(pack: SkillPackContent): SkillPackContent {
  const { name, description, suggestions, agents } = pack;
  const stem = truncateText(name, SKILL_PACK_LIMITS.nameLength - COPY_SUFFIX.length);
  return { name: `${stem}${COPY_SUFFIX}`, description, suggestions, agents };
}

export function toggleTool(tools: readonly ToolName[], name: ToolName): ToolName[] {
  return tools.includes(name) ? tools.filter((other) => other !== name) : [...tools, name];
}
