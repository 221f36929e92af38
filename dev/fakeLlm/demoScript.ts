import { METHOD_STEPS } from '../../src/notation/method';
import type { LlmMessage, ToolDefinition } from '../../src/services/modelClient';
import { findScenario } from './demoScenarios';
import { callTool, type ScriptedReply } from './scriptedReply';

const HELP_TEXT = `I am the scripted model, and I know only these requests:

- Model online ordering
- Add billing
- Add shipping
- Add an application component named CRM
- Delete CRM
- Build a capability map`;

/** What the script reads from the prompt of an agent turn. */
interface Turn {
  role: string;
  request: string;
  assignment: string;
  /** The elements of the current view. */
  elements: { type: string; name: string }[];
  canPlan: boolean;
  /** Undefined on the turn's first model call. */
  toolResults?: Extract<LlmMessage, { role: 'tool' }>[];
}

function readTurn(messages: readonly LlmMessage[], tools: readonly ToolDefinition[]): Turn {
  const [system = '', user = ''] = messages.map(({ text }) => text);
  const readSection = (tag: string) =>
    new RegExp(`<${tag}>\n([^]*)\n</${tag}>`).exec(user)?.[1] ?? '';
  const viewContent = readSection('model_data').split('Content of the current view').at(-1) ?? '';
  const toolResults = messages.filter((message) => message.role === 'tool');
  return {
    role: /^Your role: (.*)/.exec(system)?.[1] ?? '',
    request: readSection('request'),
    assignment: readSection('assignment'),
    elements: [...viewContent.matchAll(/^ *([A-Z]\w+) "([^"]+)"$/gm)].map(
      ([, type = '', name = '']) => ({
        type,
        name,
      }),
    ),
    canPlan: tools.some(({ name }) => name === 'submit_plan'),
    toolResults: toolResults.length > 0 ? toolResults : undefined,
  };
}

function scriptPlanner({ request, assignment, elements }: Turn): ScriptedReply {
  const roles = [...assignment.matchAll(/^- (.+?):/gm)].map(([, role]) => role);
  const scenario = roles.includes('Enterprise architect') ? findScenario(request) : undefined;
  const steps = scenario
    ? [
        ...scenario.steps.map(({ title }) => ({ title, role: 'Enterprise architect' })),
        ...(elements.length === 0 ? [{ title: 'Arrange the view', role: 'View manager' }] : []),
      ].filter(({ role }) => roles.includes(role))
    : [{ title: request, role: roles[0] }];
  return [callTool('submit_plan', { steps: steps.map((step) => ({ ...step, instruction: '' })) })];
}

function scriptArchitect({ request, assignment, toolResults }: Turn): ScriptedReply {
  const scenario = findScenario(request);
  if (!scenario) return HELP_TEXT;
  const steps = scenario.steps.filter(({ title }) => !assignment || assignment.includes(title));
  if (!toolResults) return steps.flatMap(({ calls }) => calls);
  return assignment ? (steps[0]?.report ?? 'Done.') : scenario.summary;
}

function scriptViewManager({ request, elements, toolResults }: Turn): ScriptedReply {
  if (toolResults) return 'The view now reads from the top layer down.';
  const layout = callTool('layout', { algorithm: 'layered' });
  if (!/create a view/i.test(request)) return [layout];
  const names = elements
    .filter(({ type }) => type.startsWith('Application'))
    .map(({ name }) => name);
  return [
    callTool('create_view', { name: 'Applications' }),
    callTool('add_to_view', { elements: names }),
    layout,
  ];
}

function scriptIllustrator({ elements, toolResults }: Turn): ScriptedReply {
  const name = elements.at(-1)?.name;
  if (!name) return 'This view is empty, so there is nothing to highlight yet.';
  if (toolResults) return `I highlighted **${name}** and added a legend.`;
  return [
    callTool('color_elements', { elements: [name], color: 'orange' }),
    callTool('add_note', { text: 'Orange: needs a decision', about: name }),
  ];
}

function scriptAssessor({ toolResults }: Turn): ScriptedReply {
  if (!toolResults) return [callTool('check_model')];
  const [count = '', ...findings] = (toolResults[0]?.text ?? '').split('\n');
  const items = findings.map((line) => `1. ${/": "(.*?)"/.exec(line)?.[1]}`);
  return [`### The model checks report ${count}`, ...items].join('\n');
}

function scriptNarrator({ request, assignment, elements }: Turn): ScriptedReply {
  const summary = assignment && findScenario(request)?.summary;
  const names = elements.map(({ name }) => `**${name}**`).join(', ');
  return summary || (names ? `This view shows ${names}.` : 'This view is empty.');
}

function scriptAdviser({ elements }: Turn): ScriptedReply {
  const gaps = METHOD_STEPS.filter(({ elementTypes }) =>
    elementTypes.every((type) => !elements.some((element) => element.type === type)),
  );
  const items = gaps.map(({ title, description }) => `1. **${title}.** ${description}`);
  return ['These steps are still open:', '', ...items.slice(0, 3)].join('\n');
}

const SCRIPTS_BY_ROLE = new Map([
  ['View manager', scriptViewManager],
  ['View illustrator', scriptIllustrator],
  ['Quality assessor', scriptAssessor],
  ['Architecture narrator', scriptNarrator],
  ['Method planner', scriptAdviser],
  ['Framework planner', scriptAdviser],
]);

/** Plays whichever agent the prompt names. Roles of the user's own act as the architect. */
export function getDemoReply(
  messages: readonly LlmMessage[],
  tools: readonly ToolDefinition[],
): ScriptedReply {
  const turn = readTurn(messages, tools);
  const rejection = turn.toolResults?.find(({ isError }) => isError);
  if (rejection) return `That did not go through: ${rejection.text.split('. ')[0]}`;
  return turn.canPlan
    ? scriptPlanner(turn)
    : (SCRIPTS_BY_ROLE.get(turn.role) ?? scriptArchitect)(turn);
}
