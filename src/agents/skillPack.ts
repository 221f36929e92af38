import { z } from 'zod';

import { getNameKey } from '../model/identity';
import { TOOL_NAMES } from './tools/toolNames';

export const SKILL_PACK_LIMITS = {
  nameLength: 60,
  descriptionLength: 240,
  roleLength: 40,
  promptLength: 8000,
  agentCount: 6,
  suggestionCount: 4,
  suggestionLength: 160,
};

function createTextSchema(maxLength: number) {
  return z
    .string({ error: 'Must be text.' })
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

function describeUnknownTool(input: unknown): string {
  return typeof input === 'string' ? `Lintel has no tool “${input}”.` : 'Must be a tool name.';
}

const AGENT_SCHEMA = z.object(
  {
    role: createTextSchema(SKILL_PACK_LIMITS.roleLength).min(1, 'Enter a role.'),
    systemPrompt: createTextSchema(SKILL_PACK_LIMITS.promptLength).min(1, 'Enter instructions.'),
    tools: z
      .array(z.enum(TOOL_NAMES, { error: ({ input }) => describeUnknownTool(input) }), {
        error: 'Must be a list of tool names.',
      })
      .min(1, 'Choose at least one tool.')
      .transform((names) => TOOL_NAMES.filter((name) => names.includes(name))),
  },
  { error: 'Must be an object.' },
);

/** The rules of a pack, for the editor, for imported files and for stored rows. */
const SKILL_PACK_CONTENT_SCHEMA = z.object({
  name: createTextSchema(SKILL_PACK_LIMITS.nameLength).min(1, 'Enter a name.'),
  description: createTextSchema(SKILL_PACK_LIMITS.descriptionLength).default(''),
  suggestions: z
    .array(createTextSchema(SKILL_PACK_LIMITS.suggestionLength), { error: 'Must be a list.' })
    .transform((suggestions) => suggestions.filter(Boolean))
    .refine(
      (suggestions) => suggestions.length <= SKILL_PACK_LIMITS.suggestionCount,
      `Use at most ${SKILL_PACK_LIMITS.suggestionCount} suggestions.`,
    )
    .default([]),
  agents: z
    .array(AGENT_SCHEMA, { error: 'Must be a list of agents.' })
    .min(1, 'Add at least one agent.')
    .max(SKILL_PACK_LIMITS.agentCount, `Use at most ${SKILL_PACK_LIMITS.agentCount} agents.`)
    .superRefine((agents, context) => {
      const roles = agents.map(({ role }) => getNameKey(role));
      roles.forEach((role, index) => {
        if (role && roles.indexOf(role) < index) {
          const message = 'Another agent has this role.';
          context.addIssue({ code: 'custom', path: [index, 'role'], message });
        }
      });
    }),
});

export type Agent = z.output<typeof AGENT_SCHEMA>;

export type SkillPackContent = z.output<typeof SKILL_PACK_CONTENT_SCHEMA>;

export interface SkillPack extends SkillPackContent {
  id: string;
  bundled: boolean;
}

export type SkillPackValidation =
  | { isOk: true; content: SkillPackContent }
  /** Keys are paths such as `agents[0].role`. */
  | { isOk: false; errorsByPath: ReadonlyMap<string, string> };

export function validateSkillPack(input: unknown): SkillPackValidation {
  const { data, error } = SKILL_PACK_CONTENT_SCHEMA.safeParse(input);
  if (data) return { isOk: true, content: data };
  const errors = error.issues.map(
    ({ path, message }) => [z.core.toDotPath(path), message] as const,
  );
  return { isOk: false, errorsByPath: new Map(errors) };
}
