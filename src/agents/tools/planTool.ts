import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../../model/limits';
import { truncateText } from '../../model/wording/wording';
import type { AssignedStep } from '../chat';
import { isSameName } from '../../model/identity';
import { MAX_STEP_COUNT } from '../team';
import { defineTool } from './tool';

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
  run({ steps }, { batch, specialistRoles }) {
    batch.plan = steps.map(({ title, role, instruction }, index): AssignedStep => {
      // A planner that invents a role tends to repeat it, so the first specialist takes the step.
      const agentRole =
        specialistRoles.find((name) => isSameName(name, role)) ?? specialistRoles[0] ?? role;
      const status = index < MAX_STEP_COUNT ? 'pending' : 'skipped';
      return { title: truncateText(title, MAX_NAME_LENGTH), agentRole, instruction, status };
    });
    return 'The plan was accepted.';
  },
});
