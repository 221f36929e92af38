import { callTool, createElement } from '../../dev/fakeLlm/scriptedReply';
import { runCalls } from '../../test/support/toolCalls';
import { TOOL_NAMES } from './tools/toolNames';
import { getToolDefinition, TOOLS } from './tools/toolRegistry';
import { ToolError, type ToolContext } from './tools/tool';

/** `String()` throws for this value, which JSON can hold. */
const UNPRINTABLE = { toString: 1 };

it('refuses a call whose type is an object, and runs the next call', async () => {
  const harness = await runCalls([
    callTool('create_element', { type: UNPRINTABLE, name: 'ERP' }),
    createElement('ApplicationComponent', 'CRM'),
  ]);

  expect(harness.getToolResults()[0]).toContain('Invalid arguments');
  expect(harness.getElementNames()).toEqual(['Billing', 'Invoicing', 'Server', 'CRM']);
});

const PARAMETERS = TOOL_NAMES.flatMap((toolName) =>
  Object.keys(getToolDefinition(toolName).parameters.properties ?? {}).map(
    (parameterName) => [toolName, parameterName] as const,
  ),
);

it.each(PARAMETERS)('%s refuses an object as %s', async (toolName, parameterName) => {
  const result = TOOLS[toolName].run({ [parameterName]: UNPRINTABLE }, {} as ToolContext);

  await expect(result).rejects.toBeInstanceOf(ToolError);
});
