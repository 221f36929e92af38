import isEqual from 'fast-deep-equal';

import { isSameName } from '../model/identity';
import { collectNameKeys, getCopyName } from '../model/wording/copyName';
import { SKILL_PACK_LIMITS, type Agent, type SkillPack, type SkillPackContent } from './skillPack';
import type { ToolName } from './tools/toolNames';

/** A new agent starts with reading tools only. */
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

/** A copy whose name differs from those of `packs`. */
export function copySkillPack(
  pack: SkillPackContent,
  packs: readonly SkillPackContent[],
): SkillPackContent {
  const { description, suggestions, agents } = pack;
  const name = getCopyName(pack.name, collectNameKeys(packs), SKILL_PACK_LIMITS.nameLength);
  return { name, description, suggestions, agents };
}

export function findEqualPack(
  content: SkillPackContent,
  packs: readonly SkillPack[],
): SkillPack | undefined {
  return packs.find((pack) => isEqual(pack, { ...pack, ...content }));
}

/** `content`, named as a copy when one of `packs` has its name. */
export function nameImportedPack(
  content: SkillPackContent,
  packs: readonly SkillPackContent[],
): SkillPackContent {
  const isNameTaken = packs.some(({ name }) => isSameName(name, content.name));
  return isNameTaken ? copySkillPack(content, packs) : content;
}

export function toggleTool(tools: readonly ToolName[], name: ToolName): ToolName[] {
  return tools.includes(name) ? tools.filter((other) => other !== name) : [...tools, name];
}
