import {
  ARCHITECTURE_NARRATOR,
  ENTERPRISE_ARCHITECT,
  PLANNER,
  VIEW_MANAGER,
} from './bundledAgents';
import type { Agent, SkillPack } from './skillPack';

/** Per request in Multi mode, including the planner's and the narrator's. */
export const MAX_TURN_COUNT = 8;
export const MAX_STEP_COUNT = MAX_TURN_COUNT - 2;

export interface Team {
  planner: Agent;
  specialists: readonly [Agent, ...Agent[]];
  narrator: Agent;
}

function isPlanner(agent: Agent): boolean {
  return agent.tools.includes('submit_plan');
}

/** The agent of Single mode: the first of `pack`, without `submit_plan`. */
export function getLeadAgent({ agents: [agent] }: SkillPack): Agent {
  if (!agent) throw new RangeError('pack.agents must not be empty');
  return { ...agent, tools: agent.tools.filter((name) => name !== 'submit_plan') };
}

/** The agents of Multi mode. Bundled agents take the roles that `pack` lacks. */
export function getTeam({ agents }: SkillPack): Team {
  const [first, ...others] = agents.filter((agent) => !isPlanner(agent));
  return {
    planner: agents.find(isPlanner) ?? PLANNER,
    specialists: first ? [first, ...others] : [ENTERPRISE_ARCHITECT, VIEW_MANAGER],
    narrator: ARCHITECTURE_NARRATOR,
  };
}
