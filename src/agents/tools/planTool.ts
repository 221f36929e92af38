import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../../model/limits';
import { truncateText } from '../../model/wording/wording';
import type { PlanStep } from '../chat';
import { isSameName } from '../../model/identity';
import { quoteText } from '../modelText';
import { MAX_STEP_COUNT } from '../team';
import { defineTool, ToolError } from './tool';

export const submitPlanTool = defineTool({
  label: 'Plan for the team',
  description: 'Hands the steps to the specialists, who do them in order.',
  isEditing: false,
  schema: z.object({
    steps: z.array(
      z.object({
        title: z.string().describe('Up to six words, shown to the user'),
        role: z.string().describe('The specialist who does the step'),
        instruction: z.string().describe('What to do, with the names involved'),
      }),
    ),
  }),
  run({ steps }, { workspace, specialistRoles }) {
    workspace.plan = steps.map(({ title, role, instruction }, index): PlanStep => {
      const agentRole = specialistRoles.find((name) => isSameName(name, role));
      if (!agentRole)
        throw new ToolError(`${quoteText(role)} is not one of: ${specialistRoles.join(', ')}.`);
      const status = index < MAX_STEP_COUNT ? 'pending' : 'skipped';
      return { title: truncateText(title, MAX_NAME_LENGTH), agentRole, instruction, status };
    });
    return 'The plan was accepted.';
  },
});
